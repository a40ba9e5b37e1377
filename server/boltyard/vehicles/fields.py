"""The rules of the fields that describe a vehicle. The app shows their messages at the field."""

from typing import Annotated

from pydantic import AfterValidator, Field, StrictInt

from boltyard.core.clock import get_current_time
from boltyard.core.schemas import SingleLineText, replace_error_message
from boltyard.vehicles.bolt_patterns import parse_bolt_pattern

MIN_VEHICLE_YEAR = 1900


def get_max_vehicle_year() -> int:
    return get_current_time().year + 1


def check_vehicle_year(year: int) -> int:
    max_year = get_max_vehicle_year()
    if not MIN_VEHICLE_YEAR <= year <= max_year:
        raise ValueError(f"Enter a year from {MIN_VEHICLE_YEAR} to {max_year}")
    return year


def require_name(message: str) -> AfterValidator:
    def validate(name: str) -> str:
        if not any(character.isalnum() for character in name):
            raise ValueError(message)
        return name

    return AfterValidator(validate)


def normalize_bolt_pattern(text: str) -> str:
    pattern = parse_bolt_pattern(text)
    if pattern is None:
        raise ValueError("Enter a bolt pattern such as 5x114.3 or 5x4.5")
    return pattern


# json_schema_extra publishes a limit that a validator checks, for the app's form.
VehicleYear = Annotated[
    StrictInt,
    Field(json_schema_extra={"minimum": MIN_VEHICLE_YEAR}),
    AfterValidator(check_vehicle_year),
]
VehicleName = Annotated[
    SingleLineText, Field(max_length=40), replace_error_message("Use at most 40 characters")
]
Make = Annotated[VehicleName, require_name("Enter the make")]
Model = Annotated[VehicleName, require_name("Enter the model")]
BoltPattern = Annotated[
    SingleLineText, Field(max_length=20), AfterValidator(normalize_bolt_pattern)
]
