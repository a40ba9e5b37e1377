"""Response bodies. The request bodies are in requests.py."""

import uuid

from pydantic import Field

from boltyard.core.schemas import ResponseModel


class VehicleSuggestion(ResponseModel):
    """A make, a model, or one generation of a model."""

    make: str
    model: str | None = None
    chassis_code: str | None = None
    first_year: int | None = None
    last_year: int | None = Field(default=None, description="Null while in production.")


class VehicleSuggestionList(ResponseModel):
    items: list[VehicleSuggestion]


class BoltPatternList(ResponseModel):
    items: list[str]


class DecodedVin(ResponseModel):
    """What the VIN does not tell is null."""

    year: int | None = None
    make: str | None = None
    model: str | None = None


class SavedVehicleDetail(ResponseModel):
    id: uuid.UUID
    year: int
    make: str
    model: str
    is_selected: bool


class SavedVehicleList(ResponseModel):
    items: list[SavedVehicleDetail]
