"""Request bodies, and the rules that relate one field to another."""

from typing import Any

from pydantic import ConfigDict, Field, ValidationInfo, field_validator

from boltyard.core.schemas import RequestModel, SingleLineText
from boltyard.listings import fields
from boltyard.listings.models import Category, MileageUnit, PriceType, WheelPieces

# A category's own fields. They are stored as null in any other category.
CATEGORY_BY_FIELD = {
    "wheel_pieces": Category.WHEELS,
    "vehicle_year": Category.VEHICLES,
    "vehicle_make": Category.VEHICLES,
    "vehicle_model": Category.VEHICLES,
    "vehicle_mileage": Category.VEHICLES,
}
REQUIRED_FIELD_MESSAGES = {
    "wheel_pieces": "Choose 1-piece, 2-piece or 3-piece",
    "vehicle_year": "Enter the year",
    "vehicle_make": "Enter the make",
    "vehicle_model": "Enter the model",
}


class ListingContent(RequestModel):
    """Everything that a seller enters. A validator sees only the fields declared before its own."""

    model_config = ConfigDict(validate_default=True)

    image_ids: fields.ImageIds
    youtube_url: fields.YoutubeUrl | None = None
    title: fields.Title
    category: Category
    wheel_pieces: WheelPieces | None = None
    vehicle_year: fields.VehicleYear | None = None
    vehicle_make: fields.VehicleName | None = None
    vehicle_model: fields.VehicleName | None = None
    vehicle_mileage: fields.VehicleMileage | None = None
    mileage_unit: MileageUnit | None = None
    price_type: PriceType
    price_cents: fields.PriceCents | None = None
    currency: fields.Currency
    description: fields.Description = ""
    tags: fields.Tags = Field(default_factory=list)
    place_name: fields.PlaceName
    lat: fields.RoundedLatitude
    lng: fields.RoundedLongitude

    @field_validator(*CATEGORY_BY_FIELD)
    @classmethod
    def check_category_field(cls, value: Any, info: ValidationInfo) -> Any:
        field_name = str(info.field_name)
        if info.data.get("category") is not CATEGORY_BY_FIELD[field_name]:
            return None
        if not value and field_name in REQUIRED_FIELD_MESSAGES:
            raise ValueError(REQUIRED_FIELD_MESSAGES[field_name])
        return value

    @field_validator("mileage_unit")
    @classmethod
    def check_mileage_unit(
        cls, unit: MileageUnit | None, info: ValidationInfo
    ) -> MileageUnit | None:
        if info.data.get("vehicle_mileage") is None:
            return None
        if unit is None:
            raise ValueError("Choose km or mi")
        return unit

    @field_validator("price_cents")
    @classmethod
    def check_price(cls, price_cents: int | None, info: ValidationInfo) -> int:
        if info.data.get("price_type") is PriceType.FREE:
            return 0
        if price_cents is None or price_cents < 1:
            raise ValueError("Enter a price above zero, or choose Free")
        if price_cents > fields.MAX_PRICE_CENTS:
            raise ValueError("This price is above the highest that can be listed")
        return price_cents


class ListingCreation(ListingContent):
    idempotency_key: SingleLineText | None = Field(
        default=None,
        min_length=1,
        max_length=64,
        description="One value per draft. A repeated request updates the listing that it created.",
    )


class ListingChanges(RequestModel):
    """An omitted field keeps its value. The merged result must be a valid ListingContent."""

    image_ids: fields.ImageIds | None = None
    youtube_url: fields.YoutubeUrl | None = None
    title: fields.Title | None = None
    category: Category | None = None
    wheel_pieces: WheelPieces | None = None
    vehicle_year: fields.VehicleYear | None = None
    vehicle_make: fields.VehicleName | None = None
    vehicle_model: fields.VehicleName | None = None
    vehicle_mileage: fields.VehicleMileage | None = None
    mileage_unit: MileageUnit | None = None
    price_type: PriceType | None = None
    price_cents: fields.PriceCents | None = None
    currency: fields.Currency | None = None
    description: fields.Description | None = None
    tags: fields.Tags | None = None
    place_name: fields.PlaceName | None = None
    lat: fields.RoundedLatitude | None = None
    lng: fields.RoundedLongitude | None = None
