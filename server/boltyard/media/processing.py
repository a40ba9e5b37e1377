"""Converts an uploaded photo to upright sRGB JPEG files without metadata."""

import io
from contextlib import suppress
from dataclasses import dataclass
from http import HTTPStatus
from typing import IO

from PIL import Image, ImageCms, ImageOps
from PIL.JpegImagePlugin import JpegImageFile
from pillow_heif import register_heif_opener

from boltyard.core.errors import ApiError
from boltyard.media.models import ImageVariant

MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024
# Only a baseline JPEG decodes at a reduced size; other files take up to 12 bytes a pixel.
MAX_JPEG_PIXEL_COUNT = 100_000_000
MAX_OTHER_PIXEL_COUNT = 25_000_000
MAX_THUMBNAIL_BYTE_COUNT = 25_000
# Lengths of the longer side, in pixels.
LARGE_SIZE = 1600
THUMBNAIL_SIZE = 480
LARGE_QUALITY = 82
THUMBNAIL_QUALITY = 72
# Pillow's JPEG decoder also opens MPO files.
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
SRGB_PROFILE = ImageCms.createProfile("sRGB")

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
    is_reducible = isinstance(photo, JpegImageFile) and not photo.info.get("progressive")
    max_count = MAX_JPEG_PIXEL_COUNT if is_reducible else MAX_OTHER_PIXEL_COUNT
    if pixel_count > max_count:
        raise ImageTooLargeError(f"file has {pixel_count} pixels; the limit is {max_count}")


def apply_color_profile(photo: Image.Image) -> None:
    """Convert to sRGB in place. As in a browser, an unreadable profile has no effect."""
    if profile := photo.info.get("icc_profile"):
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(photo, io.BytesIO(profile), SRGB_PROFILE, inPlace=True)


def copy_onto_white(photo: Image.Image) -> Image.Image:
    """The copy has no transparency and none of the source's metadata."""
    foreground = photo.convert("RGBA")
    result = Image.new("RGB", photo.size, "white")
    result.paste(foreground, mask=foreground)
    return result


def normalize_photo(photo: Image.Image) -> Image.Image:
    if photo.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        photo = photo.point(lambda value: value / 256).convert("L")
    photo.thumbnail((LARGE_SIZE, LARGE_SIZE))
    upright_photo = ImageOps.exif_transpose(photo)
    apply_color_profile(upright_photo)
    return copy_onto_white(upright_photo)


def decode_photo(stream: IO[bytes]) -> Image.Image:
    try:
        photo = Image.open(stream, formats=ACCEPTED_FORMATS)
        check_pixel_count(photo)
        return normalize_photo(photo)
    # The decoders of Pillow and libheif report corrupt data with all of these types.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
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
