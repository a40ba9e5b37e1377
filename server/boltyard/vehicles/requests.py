from typing import Annotated

from pydantic import AfterValidator, Field

from boltyard.core.schemas import RequestModel, SingleLineText, replace_error_message
from boltyard.vehicles.fields import Make, Model, VehicleName, VehicleYear
from boltyard.vehicles.vin import VIN_LENGTH, normalize_vin


class VehicleSuggestionQuery(RequestModel):
    q: VehicleName = ""
    make: VehicleName = Field(default="", description="Suggest only this make's models.")


class BoltPatternQuery(RequestModel):
    q: SingleLineText = Field(default="", max_length=20)


class VinDecoding(RequestModel):
    vin: Annotated[
        SingleLineText,
        Field(max_length=40),
        replace_error_message(f"A VIN has {VIN_LENGTH} characters"),
        AfterValidator(normalize_vin),
    ]


class SavedVehicleCreation(RequestModel):
    year: VehicleYear
    make: Make
    model: Model
