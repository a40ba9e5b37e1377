"""The SQL condition of each filter. A new filter is a field of ListingFilters and an entry here."""

from sqlalchemy import (
    ColumnElement,
    Integer,
    SQLColumnExpression,
    Text,
    and_,
    any_,
    bindparam,
    case,
    func,
)

from boltyard.listings.fitment import build_fit_condition
from boltyard.listings.models import Listing, MileageUnit
from boltyard.search.criteria import Condition, Criteria
from boltyard.search.models import IS_ACTIVE, IS_FREE
from boltyard.search.requests import ListingFilters
from boltyard.vehicles.names import build_series_key, is_same_name

KM_PER_MILE = 1.609344


def convert_to_km(
    distance: SQLColumnExpression[int | None], unit: SQLColumnExpression[MileageUnit | None]
) -> ColumnElement[float]:
    return case((unit == MileageUnit.MI, KM_PER_MILE), else_=1.0) * distance


# Written as OR, this makes the planner combine two indexes and lose the sort order.
IS_IN_CURRENCY = case((IS_FREE, True), else_=Listing.currency == bindparam("currency"))

# Keyed by field of ListingFilters. A condition can use any field as a named parameter.
FILTER_CONDITIONS: dict[str, Condition] = {
    "category": Listing.category == bindparam("category"),
    "wheel_pieces": Listing.wheel_pieces == bindparam("wheel_pieces"),
    "wheel_diameter": Listing.wheel_diameter == bindparam("wheel_diameter"),
    "min_wheel_width": Listing.wheel_width >= bindparam("min_wheel_width"),
    "max_wheel_width": Listing.wheel_width <= bindparam("max_wheel_width"),
    "min_wheel_offset": Listing.wheel_offset >= bindparam("min_wheel_offset"),
    "max_wheel_offset": Listing.wheel_offset <= bindparam("max_wheel_offset"),
    "min_wheel_quantity": Listing.wheel_quantity >= bindparam("min_wheel_quantity"),
    "bolt_pattern": any_(Listing.bolt_patterns) == bindparam("bolt_pattern", type_=Text),
    "condition": Listing.condition == bindparam("condition"),
    "brand": is_same_name(Listing.brand, bindparam("brand")),
    "part_number": is_same_name(Listing.part_number, bindparam("part_number")),
    "will_ship": Listing.will_ship == bindparam("will_ship"),
    "fits_model": build_fit_condition(
        bindparam("fits_year", type_=Integer), bindparam("fits_make"), bindparam("fits_model")
    ),
    "transmission": Listing.transmission == bindparam("transmission"),
    "is_part_out": Listing.is_part_out == bindparam("is_part_out"),
    "min_year": Listing.vehicle_year >= bindparam("min_year"),
    "max_year": Listing.vehicle_year <= bindparam("max_year"),
    "make": is_same_name(Listing.vehicle_make, bindparam("make")),
    # The first word alone also matches, so that "Skyline" finds a "Skyline GT-R".
    "model": func.normalize_name(bindparam("model")).in_(
        [
            func.normalize_name(Listing.vehicle_model),
            func.normalize_name(func.split_part(Listing.vehicle_model, " ", 1)),
            build_series_key(Listing.vehicle_make, Listing.vehicle_model),
        ]
    ),
    "max_mileage": convert_to_km(Listing.vehicle_mileage, Listing.mileage_unit)
    <= convert_to_km(
        bindparam("max_mileage"), bindparam("mileage_unit", type_=Listing.mileage_unit.type)
    ),
    "price_type": Listing.price_type == bindparam("price_type"),
    "min_price_cents": and_(Listing.price_cents >= bindparam("min_price_cents"), IS_IN_CURRENCY),
    "max_price_cents": and_(Listing.price_cents <= bindparam("max_price_cents"), IS_IN_CURRENCY),
    "seller_id": Listing.seller_id == bindparam("seller_id"),
}

# A local scan has the same best plan for every value of these. Other filters can have an index.
PLAN_NEUTRAL_CONDITIONS = {
    IS_ACTIVE,
    IS_IN_CURRENCY,
    *(FILTER_CONDITIONS[name] for name in ("category", "min_price_cents", "max_price_cents")),
}


def list_applied_filters(filters: ListingFilters) -> list[str]:
    return [name for name in FILTER_CONDITIONS if getattr(filters, name) not in (None, "")]


def build_filter_criteria(filters: ListingFilters) -> Criteria:
    """Select the active listings that pass every filter. `q` and the area are not included."""
    conditions = (FILTER_CONDITIONS[name] for name in list_applied_filters(filters))
    return Criteria((IS_ACTIVE, *conditions), filters.model_dump(exclude_none=True))
