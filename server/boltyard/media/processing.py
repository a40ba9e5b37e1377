"""Converts an uploaded photo to upright sRGB JPEG files without metadata."""

import io
from dataclasses import dataclass
from http import HTTPStatus
from typing import IO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from boltyard.core.errors import ApiError
from boltyard.media.models import ImageVariant

MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 100_000_000
MAX_THUMBNAIL_BYTE_COUNT = 25_000
# Lengths of the longer side, in pixels.
LARGE_SIZE = 1600
THUMBNAIL_SIZE = 480
LARGE_QUALITY = 82
THUMBNAIL_QUALITY = 72
# Pillow's JPEG decoder also opens MPO files.
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]

register_heif_opener(thumbnails=False)
# check_pixel_count replaces Pillow's limit, which only warns up to twice its value.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class ProcessedPhoto:
    width: int
    height: int
    files: dict[ImageVariant, bytes]


class ImageTooLargeError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "image_too_large", message)


def check_byte_count(stream: IO[bytes]) -> None:
    byte_count = stream.seek(0, io.SEEK_END)
    if byte_count > MAX_FILE_BYTE_COUNT:
        raise ImageTooLargeError(f"file has {byte_count} bytes; the limit is {MAX_FILE_BYTE_COUNT}")


def check_pixel_count(photo: Image.Image) -> None:
    pixel_count = photo.width * photo.height
    if pixel_count > MAX_PIXEL_COUNT:
        raise ImageTooLargeError(f"file has {pixel_count} pixels; the limit is {MAX_PIXEL_COUNT}")


def convert_to_srgb(photo: Image.Image) -> Image.Image:
    """Apply the embedded color profile, since the output has none. Transparency becomes white."""
    if photo.mode == "I;16":
        photo = photo.point(lambda value: value / 256)
    if photo.mode in ("RGB", "CMYK") and (profile := photo.info.get("icc_profile")):
        srgb_profile = ImageCms.createProfile("sRGB")
        converted = ImageCms.profileToProfile(
            photo, io.BytesIO(profile), srgb_profile, outputMode="RGB"
        )
        photo = converted or photo
    foreground = photo.convert("RGBA")
    # A new image carries none of the source's metadata.
    result = Image.new("RGB", photo.size, "white")
    result.paste(foreground, mask=foreground)
    return result


def decode_photo(stream: IO[bytes]) -> Image.Image:
    try:
        photo = Image.open(stream, formats=ACCEPTED_FORMATS)
        check_pixel_count(photo)
        photo.thumbnail((LARGE_SIZE, LARGE_SIZE))
        return convert_to_srgb(ImageOps.exif_transpose(photo))
    # The decoders of Pillow and libheif report corrupt data with all of these types.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError, ImageCms.PyCMSError) as error:
        message = f"file is not a complete image in one of {', '.join(ACCEPTED_FORMATS)}"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_image", message) from error


def encode_jpeg(photo: Image.Image, quality: int) -> bytes:
    buffer = io.BytesIO()
    photo.save(buffer, "JPEG", quality=quality, optimize=True)
    return buffer.getvalue()


def encode_thumbnail(photo: Image.Image, size: int = THUMBNAIL_SIZE) -> bytes:
    """Reduce `size` until the file fits MAX_THUMBNAIL_BYTE_COUNT."""
    thumbnail = photo.copy()
    thumbnail.thumbnail((size, size))
    content = encode_jpeg(thumbnail, THUMBNAIL_QUALITY)
    if len(content) <= MAX_THUMBNAIL_BYTE_COUNT:
        return content
    return encode_thumbnail(photo, size * 7 // 8)


def process_photo(stream: IO[bytes]) -> ProcessedPhoto:
    check_byte_count(stream)
    photo = decode_photo(stream)
    files = {
        ImageVariant.LARGE: encode_jpeg(photo, LARGE_QUALITY),
        ImageVariant.THUMBNAIL: encode_thumbnail(photo),
    }
    return ProcessedPhoto(photo.width, photo.height, files)
