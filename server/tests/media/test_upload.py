import io
import random

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.client import get_error_code, get_field_errors
from tests.factories.accounts import UserFactory
from tests.factories.media import encode_photo, post_photo, upload_photo

URL_FIELDS = ["url", "thumbnailUrl"]


def download_photo(client, url):
    return Image.open(io.BytesIO(client.get(url).data))


def create_noise_photo(size):
    return Image.frombytes("RGB", size, random.Random(1).randbytes(size[0] * size[1] * 3))


def test_large_photo_is_reduced_to_1600_pixels(client):
    image = upload_photo(client, encode_photo(Image.new("RGB", (4000, 3000))))

    assert (image["width"], image["height"]) == (1600, 1200)
    assert download_photo(client, image["url"]).size == (1600, 1200)


def test_thumbnail_of_an_incompressible_photo_is_at_most_25_kb(client):
    image = upload_photo(client, encode_photo(create_noise_photo((480, 480)), "PNG"))

    assert len(client.get(image["thumbnailUrl"]).data) <= 25_000


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
def test_photo_with_orientation_6_is_stored_upright(client, image_format):
    photo = Image.new("RGB", (128, 64), "black")
    photo.paste("white", (0, 0, 64, 64))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = upload_photo(client, encode_photo(photo, image_format, exif=exif.tobytes()))

    stored_photo = download_photo(client, image["url"]).convert("L")
    assert stored_photo.size == (image["width"], image["height"]) == (64, 128)
    assert stored_photo.getpixel((32, 10)) > 240
    assert stored_photo.getpixel((32, 118)) < 15


@pytest.mark.parametrize("url_field", URL_FIELDS)
def test_served_files_have_no_metadata(client, url_field):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (33.0, 50.0, 9.0)}
    content = encode_photo(exif=exif, comment="12 Main Street", xmp=b"<x>12 Main Street</x>")

    url = upload_photo(client, content)[url_field]

    assert not download_photo(client, url).getexif()
    assert b"Main Street" not in client.get(url).data


@pytest.mark.parametrize("image_format", ["HEIF", "PNG", "WEBP"])
def test_format_is_taken_from_the_bytes_of_a_file_named_jpg(client, image_format):
    image = upload_photo(client, encode_photo(image_format=image_format))

    assert download_photo(client, image["url"]).format == "JPEG"


def test_first_frame_of_an_mpo_is_stored(client):
    first_frame, second_frame = Image.new("RGB", (80, 60), "white"), Image.new("RGB", (80, 60))
    content = encode_photo(first_frame, "MPO", save_all=True, append_images=[second_frame])

    stored_photo = download_photo(client, upload_photo(client, content)["url"])

    assert (stored_photo.format, stored_photo.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


def test_transparency_becomes_white(client):
    image = upload_photo(client, encode_photo(Image.new("RGBA", (80, 60)), "PNG"))

    assert download_photo(client, image["url"]).getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_grayscale_keeps_its_brightness(client):
    image = upload_photo(client, encode_photo(Image.new("I;16", (3400, 60), 32768), "PNG"))

    assert download_photo(client, image["url"]).getpixel((0, 0)) == (128, 128, 128)


def test_photo_with_a_color_profile_is_stored_without_it(client):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = upload_photo(client, encode_photo(icc_profile=profile))

    stored_photo = download_photo(client, image["url"])
    assert "icc_profile" not in stored_photo.info
    assert stored_photo.getpixel((0, 0)) == pytest.approx((255, 0, 0), abs=3)


def test_photo_with_an_unreadable_color_profile_is_accepted(client):
    assert post_photo(client, encode_photo(icc_profile=b"not a profile")).status_code == 201


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
def test_truncated_file_is_refused(client, image_format):
    content = encode_photo(create_noise_photo((128, 128)), image_format)

    response = post_photo(client, content[: len(content) // 2])

    assert (response.status_code, get_error_code(response)) == (422, "invalid_image")


@pytest.mark.parametrize("content", [b"", b"<svg/>", b"%PDF-1.7"])
def test_file_that_is_not_a_photo_is_refused(client, content):
    response = post_photo(client, content)

    assert (response.status_code, get_error_code(response)) == (422, "invalid_image")


@pytest.mark.parametrize("byte_count", [20 * 1024 * 1024 + 1, 25 * 1024 * 1024])
def test_file_over_20_mb_is_refused(client, byte_count):
    assert post_photo(client, encode_photo().ljust(byte_count, b"\0")).status_code == 413


@pytest.mark.parametrize(
    ("image_format", "size"), [("JPEG", (10_001, 10_000)), ("PNG", (5001, 5000))]
)
def test_photo_over_the_pixel_limit_is_refused_from_its_header(client, image_format, size):
    header = encode_photo(Image.new("L", size), image_format)[:1000]

    response = post_photo(client, header)

    assert (response.status_code, get_error_code(response)) == (413, "image_too_large")


@pytest.mark.parametrize("form", [{}, {"file": "text"}])
def test_request_without_a_file_is_refused(client, form):
    assert list(get_field_errors(client.post("/images", data=form))) == ["file"]


def test_unverified_user_cannot_upload(create_client):
    client = create_client(UserFactory(phone_verified=False))

    assert get_error_code(post_photo(client, encode_photo())) == "verification_required"


def test_jpeg_of_48_megapixels_is_accepted(client):
    assert post_photo(client, encode_photo(Image.new("L", (8000, 6000)))).status_code == 201
