import uuid
from typing import Annotated

from pydantic import InstanceOf, WithJsonSchema, computed_field
from werkzeug.datastructures import FileStorage

from boltyard.core.schemas import RequestModel, ResponseModel
from boltyard.core.settings import get_settings
from boltyard.media.models import ImageVariant


def build_image_url(image_id: uuid.UUID, variant: ImageVariant) -> str:
    return f"{get_settings().public_url.rstrip('/')}/images/{image_id}/{variant}.jpg"


class ImageUpload(RequestModel):
    file: Annotated[InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})]


class ImageDetail(ResponseModel):
    id: uuid.UUID
    width: int
    height: int

    @computed_field
    def url(self) -> str:
        return build_image_url(self.id, ImageVariant.LARGE)

    @computed_field
    def thumbnail_url(self) -> str:
        return build_image_url(self.id, ImageVariant.THUMBNAIL)
