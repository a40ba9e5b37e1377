import uuid
from typing import Annotated

from pydantic import Field, InstanceOf, WithJsonSchema, computed_field
from werkzeug.datastructures import FileStorage

from boltyard.core.schemas import RequestModel, ResponseModel
from boltyard.core.settings import get_settings
from boltyard.media.models import ImageVariant, ImageVisibility
from boltyard.media.signed_urls import build_signed_image_url


def build_image_url(image_id: uuid.UUID, variant: ImageVariant) -> str:
    return f"{get_settings().public_url}/images/{image_id}/{variant}.jpg"


class ImageUpload(RequestModel):
    file: Annotated[InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})]


class ImageDetail(ResponseModel):
    """The URLs of a private image are signed, so the route must have checked access to it."""

    id: uuid.UUID
    width: int
    height: int
    visibility: ImageVisibility = Field(exclude=True)

    @computed_field
    def url(self) -> str:
        return self.build_url(ImageVariant.LARGE)

    @computed_field
    def thumbnail_url(self) -> str:
        return self.build_url(ImageVariant.THUMBNAIL)

    def build_url(self, variant: ImageVariant) -> str:
        if self.visibility is ImageVisibility.PRIVATE:
            return build_signed_image_url(self.id, variant)
        return build_image_url(self.id, variant)
