"""Response bodies. The request bodies are in requests.py."""

import operator
import uuid
from datetime import datetime
from functools import partial
from typing import Annotated

from pydantic import Field, computed_field

from boltyard.accounts.schemas import PublicUser
from boltyard.core.schemas import ResponseModel
from boltyard.listings.models import (
    Category,
    ListingStatus,
    MileageUnit,
    PartCondition,
    PriceType,
    SocialShareStatus,
    Transmission,
    WheelPieces,
)
from boltyard.media.models import ImageVariant
from boltyard.media.schemas import ImageDetail, build_image_url
from boltyard.media.signed_urls import build_signed_image_url

# Null fields and false flags would put a feed page above its 15 KB.
OMITTED_IF_NULL = Field(exclude_if=partial(operator.is_, None))
OMITTED_IF_EMPTY = Field(exclude_if=operator.not_)


class ListingCard(ResponseModel):
    """What a list shows of a listing."""

    id: uuid.UUID
    title: str
    category: Category
    wheel_pieces: Annotated[WheelPieces | None, OMITTED_IF_NULL] = None
    wheel_diameter: Annotated[float | None, OMITTED_IF_NULL] = None
    wheel_width: Annotated[float | None, OMITTED_IF_NULL] = None
    wheel_offset: Annotated[int | None, OMITTED_IF_NULL] = None
    bolt_patterns: Annotated[list[str], OMITTED_IF_EMPTY] = Field(default_factory=list)
    condition: Annotated[PartCondition | None, OMITTED_IF_NULL] = None
    brand: Annotated[str | None, OMITTED_IF_NULL] = None
    fits_vehicle: Annotated[bool, OMITTED_IF_EMPTY] = Field(
        default=False, description="The seller says that it fits the viewer's selected vehicle."
    )
    vehicle_year: Annotated[int | None, OMITTED_IF_NULL] = None
    vehicle_make: Annotated[str | None, OMITTED_IF_NULL] = None
    vehicle_model: Annotated[str | None, OMITTED_IF_NULL] = None
    vehicle_mileage: Annotated[int | None, OMITTED_IF_NULL] = None
    mileage_unit: Annotated[MileageUnit | None, OMITTED_IF_NULL] = None
    transmission: Annotated[Transmission | None, OMITTED_IF_NULL] = None
    is_part_out: Annotated[bool, OMITTED_IF_EMPTY] = False
    price_type: PriceType
    price_cents: int
    currency: str
    place_name: str
    lat: float
    lng: float
    status: ListingStatus
    is_featured: bool
    is_reserved: Annotated[bool, OMITTED_IF_EMPTY] = False
    is_business_seller: Annotated[bool, OMITTED_IF_EMPTY] = False
    created_at: datetime
    cover_image_id: uuid.UUID | None = Field(exclude=True)

    @computed_field
    def thumbnail_url(self) -> str | None:
        return self.build_cover_url(ImageVariant.THUMBNAIL)

    @computed_field
    def cover_url(self) -> str | None:
        return self.build_cover_url(ImageVariant.LARGE)

    def build_cover_url(self, variant: ImageVariant) -> str | None:
        if self.cover_image_id is None or self.status is ListingStatus.HIDDEN:
            return None
        return build_image_url(self.cover_image_id, variant)


class AuthorizedListingCard(ListingCard):
    """If the listing is hidden, only its seller and moderators may receive this."""

    hide_reason: Annotated[str | None, OMITTED_IF_NULL] = None

    def build_cover_url(self, variant: ImageVariant) -> str | None:
        if self.cover_image_id and self.status is ListingStatus.HIDDEN:
            return build_signed_image_url(self.cover_image_id, variant)
        return super().build_cover_url(variant)


class ListingPartList(ResponseModel):
    items: list[ListingCard]


class FitmentDetail(ResponseModel):
    make: str
    model: str
    first_year: int | None
    last_year: int | None


class ListingDetail(AuthorizedListingCard):
    wheel_quantity: int | None
    part_number: str | None
    will_ship: bool
    is_universal: bool
    fitments: list[FitmentDetail]
    public_donor: ListingCard | None = Field(
        description="The vehicle from which this part comes, while that is being parted out."
    )
    description: str
    tags: list[str]
    youtube_video_id: str | None
    images: list[ImageDetail]
    seller_id: uuid.UUID
    seller: PublicUser
    featured_until: datetime | None
    view_count: int
    rating_sum: int
    rating_count: int
    social_share_status: SocialShareStatus
    updated_at: datetime
