"""The rules of a part's optional fields. The app shows their messages at the field."""

from typing import Annotated, Self

from pydantic import AfterValidator, Field, StrictFloat, StrictInt, model_validator

from boltyard.core.schemas import RequestModel, SingleLineText, replace_error_message
from boltyard.listings.fields import remove_duplicates
from boltyard.vehicles.fields import BoltPattern, Make, Model, VehicleYear

MAX_FITMENT_COUNT = 20


class FitmentEntry(RequestModel):
    """A missing year leaves that end of the range open."""

    make: Make
    model: Model
    first_year: VehicleYear | None = None
    last_year: VehicleYear | None = None

    @model_validator(mode="after")
    def check_year_order(self) -> Self:
        if self.first_year and self.last_year and self.first_year > self.last_year:
            raise ValueError("The last year can’t be before the first year")
        return self


Fitments = Annotated[
    list[FitmentEntry],
    Field(max_length=MAX_FITMENT_COUNT),
    replace_error_message(f"List at most {MAX_FITMENT_COUNT} cars, each with a make and a model"),
]
PartLabel = Annotated[
    SingleLineText, Field(max_length=40), replace_error_message("Use at most 40 characters")
]
WheelDiameter = Annotated[
    StrictFloat,
    Field(ge=10, le=30, multiple_of=0.5),
    replace_error_message("Enter a diameter from 10 to 30 inches, such as 18"),
]
WheelWidth = Annotated[
    StrictFloat,
    Field(ge=3, le=16, multiple_of=0.25),
    replace_error_message("Enter a width from 3 to 16 inches, such as 9.5"),
]
WheelOffset = Annotated[
    StrictInt,
    Field(ge=-150, le=150),
    replace_error_message("Enter an offset from -150 to +150 mm"),
]
WheelQuantity = Annotated[
    StrictInt, Field(ge=1, le=20), replace_error_message("Enter a quantity from 1 to 20")
]
BoltPatterns = Annotated[
    list[BoltPattern],
    Field(max_length=2),
    replace_error_message("Choose at most 2 bolt patterns"),
    AfterValidator(remove_duplicates),
]
