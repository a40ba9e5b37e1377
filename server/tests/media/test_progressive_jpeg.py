from PIL import Image

from tests.client import get_error_code
from tests.factories.media import encode_photo, post_photo


def test_progressive_jpeg_over_25_megapixels_is_refused_from_its_header(client):
    header = encode_photo(Image.new("L", (5001, 5000)), progressive=True)[:1000]

    assert get_error_code(post_photo(client, header)) == "image_too_large"


def test_small_progressive_jpeg_is_accepted(client):
    assert post_photo(client, encode_photo(progressive=True)).status_code == 201
