"""Request bodies, and the rules that relate one field to another."""

import uuid
from typing import Any

from pydantic import ConfigDict, Field, ValidationInfo, field_validator

from boltyard.core.schemas import RequestModel, SingleLineText
from boltyard.listings import attribute_fields, fields
from boltyard.listings.models import (
    Category,
    MileageUnit,
    PartCondition,
    PriceType,
    Transmission,
    WheelPieces,
)
from boltyard.vehicles.fields import VehicleName, VehicleYear

WHEEL_FIELDS = (
    "wheel_pieces",
    "wheel_diameter",
    "wheel_width",
    "wheel_offset",
    "wheel_quantity",
    "bolt_patterns",
)
VEHICLE_FIELDS = (
    "vehicle_year",
    "vehicle_make",
    "vehicle_model",
    "vehicle_mileage",
    "transmission",
    "is_part_out",
)
PART_FIELDS = (
    "condition",
    "brand",
    "part_number",
    "will_ship",
    "is_universal",
    "fitments",
    "donor_listing_id",
)
# In any other category, a field is stored with its default.
CATEGORIES_BY_FIELD = {
    **dict.fromkeys(WHEEL_FIELDS, frozenset({Category.WHEELS})),
    **dict.fromkeys(VEHICLE_FIELDS, frozenset({Category.VEHICLES})),
    **dict.fromkeys(PART_FIELDS, frozenset(Category) - {Category.VEHICLES}),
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
    vehicle_year: VehicleYear | None = None
    vehicle_make: VehicleName | None = None
    vehicle_model: VehicleName | None = None
    vehicle_mileage: fields.VehicleMileage | None = None
    mileage_unit: MileageUnit | None = None
    wheel_diameter: attribute_fields.WheelDiameter | None = None
    wheel_width: attribute_fields.WheelWidth | None = None
    wheel_offset: attribute_fields.WheelOffset | None = None
    wheel_quantity: attribute_fields.WheelQuantity | None = None
    bolt_patterns: attribute_fields.BoltPatterns = Field(default_factory=list)
    condition: PartCondition | None = None
    brand: attribute_fields.PartLabel | None = None
    part_number: attribute_fields.PartLabel | None = None
    will_ship: bool = False
    is_universal: bool = False
    fitments: attribute_fields.Fitments = Field(default_factory=list)
    donor_listing_id: uuid.UUID | None = None
    transmission: Transmission | None = None
    is_part_out: bool = False
    price_type: PriceType
    price_cents: fields.PriceCents | None = None
    currency: fields.Currency
    description: fields.Description = ""
    tags: fields.Tags = Field(default_factory=list)
    place_name: fields.PlaceName
    lat: fields.RoundedLatitude
    lng: fields.RoundedLongitude

    @field_validator(*CATEGORIES_BY_FIELD)
    @classmethod
    def check_category_field(cls, value: Any, info: ValidationInfo) -> Any:
        field_name = str(info.field_name)
        if info.data.get("category") not in CATEGORIES_BY_FIELD[field_name]:
            return cls.model_fields[field_name].get_default(call_default_factory=True)
        if not value and field_name in REQUIRED_FIELD_MESSAGES:
            raise ValueError(REQUIRED_FIELD_MESSAGES[field_name])
        return None if value == "" else value

    @field_validator("fitments")
    @classmethod
    def check_fitments(
        cls, fitments: list[attribute_fields.FitmentEntry], info: ValidationInfo
    ) -> list[attribute_fields.FitmentEntry]:
        return [] if info.data.get("is_universal") else fitments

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
    vehicle_year: VehicleYear | None = None
    vehicle_make: VehicleName | None = None
    vehicle_model: VehicleName | None = None
    vehicle_mileage: fields.VehicleMileage | None = None
    mileage_unit: MileageUnit | None = None
    wheel_diameter: attribute_fields.WheelDiameter | None = None
    wheel_width: attribute_fields.WheelWidth | None = None
    wheel_offset: attribute_fields.WheelOffset | None = None
    wheel_quantity: attribute_fields.WheelQuantity | None = None
    bolt_patterns: attribute_fields.BoltPatterns | None = None
    condition: PartCondition | None = None
    brand: attribute_fields.PartLabel | None = None
    part_number: attribute_fields.PartLabel | None = None
    will_ship: bool | None = None
    is_universal: bool | None = None
    fitments: attribute_fields.Fitments | None = None
    donor_listing_id: uuid.UUID | None = None
    transmission: Transmission | None = None
    is_part_out: bool | None = None
    price_type: PriceType | None = None
    price_cents: fields.PriceCents | None = None
    currency: fields.Currency | None = None
    description: fields.Description | None = None
    tags: fields.Tags | None = None
    place_name: fields.PlaceName | None = None
    lat: fields.RoundedLatitude | None = None
    lng: fields.RoundedLongitude | None = None
