import uuid
from datetime import datetime
from typing import Annotated

from pydantic import (
    AwareDatetime,
    BaseModel,
    Field,
    HttpUrl,
    UrlConstraints,
    ValidationInfo,
    computed_field,
    field_validator,
)

from boltyard.ads.models import MAX_ACTION_LABEL_LENGTH, MAX_HEADLINE_LENGTH
from boltyard.core.schemas import ResponseModel, SingleLineText
from boltyard.media.models import ImageVariant
from boltyard.media.schemas import build_image_url


class BannerCreation(BaseModel):
    headline: SingleLineText = Field(min_length=1, max_length=MAX_HEADLINE_LENGTH)
    action_label: SingleLineText = Field(min_length=1, max_length=MAX_ACTION_LABEL_LENGTH)
    url: Annotated[HttpUrl, UrlConstraints(allowed_schemes=["https"], max_length=2000)]
    starts_at: AwareDatetime
    ends_at: AwareDatetime | None

    @field_validator("ends_at")
    @classmethod
    def check_period(cls, ends_at: datetime | None, info: ValidationInfo) -> datetime | None:
        starts_at = info.data.get("starts_at")
        if ends_at and starts_at and ends_at <= starts_at:
            raise ValueError(f"must be later than the start, {starts_at:%Y-%m-%d %H:%M} UTC")
        return ends_at


class BannerDetail(ResponseModel):
    id: uuid.UUID
    headline: str
    action_label: str
    url: str
    image_id: uuid.UUID | None = Field(exclude=True)

    @computed_field
    def image_url(self) -> str | None:
        return build_image_url(self.image_id, ImageVariant.THUMBNAIL) if self.image_id else None


class BannerList(ResponseModel):
    items: list[BannerDetail]
