import io

import factory
from PIL import Image as PillowImage

from boltyard.media.models import Image
from tests.factories.base import ModelFactory


class ImageFactory(ModelFactory):
    """An attached image row without files. `upload_photo` creates an unattached one with files."""

    class Meta:
        model = Image

    storage_path = factory.Sequence(lambda index: f"images/factory/{index}")
    width = 1600
    height = 1200
    is_attached = True


def encode_photo(photo=None, image_format="JPEG", **save_options):
    buffer = io.BytesIO()
    (photo or PillowImage.new("RGB", (80, 60), "red")).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def post_photo(client, content):
    return client.post("/images", data={"file": (io.BytesIO(content), "photo.jpg")})


def upload_photo(client, content=None):
    response = post_photo(client, content or encode_photo())
    assert response.status_code == 201, response.text
    return response.json
