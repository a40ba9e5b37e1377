"""Query parameters of the search routes."""

import uuid
from enum import StrEnum
from typing import Annotated, Any, Self

from pydantic import AfterValidator, BeforeValidator, Field, model_validator
from pydantic.alias_generators import to_camel

from boltyard.core.errors import InvalidFieldsError
from boltyard.core.pagination import PAGE_SIZE, PageQuery
from boltyard.core.schemas import RequestModel, SingleLineText
from boltyard.geo.geometry import BoundingBox
from boltyard.geo.schemas import Latitude, Longitude
from boltyard.listings.attribute_fields import PartLabel
from boltyard.listings.models import (
    Category,
    MileageUnit,
    PartCondition,
    PriceType,
    Transmission,
    WheelPieces,
)
from boltyard.vehicles.fields import BoltPattern

MAX_QUERY_LENGTH = 100
MAX_NAME_LENGTH = 60
MAX_RADIUS_KM = 250

QueryText = Annotated[SingleLineText, Field(max_length=MAX_QUERY_LENGTH)]
VehicleName = Annotated[SingleLineText, Field(max_length=MAX_NAME_LENGTH)]
Year = Annotated[int, Field(ge=1900, le=2100)]
Inches = Annotated[float, Field(ge=1, le=30)]
Offset = Annotated[int, Field(ge=-150, le=150)]
Amount = Annotated[int, Field(ge=0, le=2_000_000_000)]
# To 1 cm. PostgreSQL raises an underflow error when it squares a value such as 1e-200.
ROUNDED = AfterValidator(lambda coordinate: round(coordinate, 7))


class SearchSort(StrEnum):
    NEWEST = "newest"
    NEAREST = "nearest"
    PRICE_ASC = "price_asc"
    PRICE_DESC = "price_desc"


class ValidatedQuery(RequestModel):
    def require_fields(self, names: list[str], reason: str) -> None:
        missing_names = [name for name in names if getattr(self, name) is None]
        if missing_names:
            message = f"Required with {reason}"
            raise InvalidFieldsError({to_camel(name): message for name in missing_names})

    def require_order(self, lower_name: str, upper_name: str, message: str) -> None:
        lower, upper = getattr(self, lower_name), getattr(self, upper_name)
        if lower is not None and upper is not None and lower > upper:
            raise InvalidFieldsError({to_camel(upper_name): message})


class ListingFilters(ValidatedQuery):
    """What to find. The condition of each field is in filters.py."""

    q: QueryText = ""
    category: Category | None = None
    wheel_pieces: WheelPieces | None = None
    wheel_diameter: Inches | None = None
    min_wheel_width: Inches | None = None
    max_wheel_width: Inches | None = None
    min_wheel_offset: Offset | None = None
    max_wheel_offset: Offset | None = None
    min_wheel_quantity: Amount | None = None
    bolt_pattern: BoltPattern | None = None
    condition: PartCondition | None = None
    brand: PartLabel | None = None
    part_number: PartLabel | None = None
    will_ship: bool | None = None
    fits_year: Year | None = None
    fits_make: VehicleName | None = None
    fits_model: VehicleName | None = Field(
        default=None,
        description="With fitsYear and fitsMake: parts for this vehicle, and universal parts.",
    )
    transmission: Transmission | None = None
    is_part_out: bool | None = None
    min_year: Year | None = None
    max_year: Year | None = None
    make: VehicleName | None = None
    model: VehicleName | None = None
    max_mileage: Amount | None = None
    mileage_unit: MileageUnit | None = Field(default=None, description="The unit of maxMileage.")
    price_type: PriceType | None = None
    min_price_cents: Amount | None = None
    max_price_cents: Amount | None = None
    currency: str | None = Field(
        default=None,
        pattern="^[A-Z]{3}$",
        description="A price range or price sort keeps this currency and free listings.",
    )
    seller_id: uuid.UUID | None = None

    @model_validator(mode="after")
    def validate_filters(self) -> Self:
        self.require_order("min_year", "max_year", "Can't be before the first year")
        self.require_order("min_price_cents", "max_price_cents", "Can't be below the minimum price")
        self.require_order("min_wheel_width", "max_wheel_width", "Can't be below the minimum")
        self.require_order("min_wheel_offset", "max_wheel_offset", "Can't be below the minimum")
        if self.fits_model:
            self.require_fields(["fits_year", "fits_make"], "fitsModel")
        if self.max_mileage is not None:
            self.require_fields(["mileage_unit"], "maxMileage")
        if self.min_price_cents is not None or self.max_price_cents is not None:
            self.require_fields(["currency"], "a price range")
        return self


class SearchQuery(ListingFilters):
    """What to find, where, and in which order. Without `radiusKm` the search is worldwide."""

    lat: Annotated[Latitude, ROUNDED] | None = None
    lng: Annotated[Longitude, ROUNDED] | None = None
    radius_km: float | None = Field(default=None, gt=0, le=MAX_RADIUS_KM)
    sort: SearchSort = SearchSort.NEWEST

    @property
    def is_sorted_by_price(self) -> bool:
        return self.sort in (SearchSort.PRICE_ASC, SearchSort.PRICE_DESC)

    @model_validator(mode="after")
    def validate_area_and_sort(self) -> Self:
        if self.radius_km is not None:
            self.require_fields(["lat", "lng"], "radiusKm")
        if self.sort is SearchSort.NEAREST:
            self.require_fields(["lat", "lng"], "sort=nearest")
        if self.is_sorted_by_price:
            self.require_fields(["currency"], "a price sort")
        return self


class SearchPageQuery(SearchQuery, PageQuery):
    pass


class MapPinQuery(ListingFilters):
    """A view that crosses the antimeridian has `west` greater than `east`."""

    south: Latitude
    west: Longitude
    north: Latitude
    east: Longitude

    @property
    def box(self) -> BoundingBox:
        return BoundingBox(self.south, self.west, self.north, self.east)

    @model_validator(mode="after")
    def validate_box(self) -> Self:
        self.require_order("south", "north", "Must not be less than south")
        return self


def split_at_commas(value: Any) -> Any:
    return value.split(",") if isinstance(value, str) else value


# A UUID has 36 characters.
IdListText = Annotated[str, Field(max_length=PAGE_SIZE * 37 - 1)]


class ListingCardsQuery(RequestModel):
    ids: Annotated[
        list[uuid.UUID],
        Field(max_length=PAGE_SIZE, description="Listing ids, separated by commas."),
        BeforeValidator(split_at_commas, json_schema_input_type=IdListText),
    ]


class KeywordSuggestionQuery(RequestModel):
    q: QueryText
