import uuid
from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field, StrictBool

from boltyard.core.schemas import RequestModel, ResponseModel, SingleLineText
from boltyard.geo.schemas import Latitude, Longitude
from boltyard.listings.fields import round_coordinate
from boltyard.search.requests import MAX_QUERY_LENGTH, MAX_RADIUS_KM, ListingFilters

MAX_PLACE_NAME_LENGTH = 200


class SavedSearchFilters(ListingFilters):
    """The keyword and filters of GET /listings."""

    model_config = ConfigDict(serialize_by_alias=True)


class SavedSearchArea(RequestModel):
    """The coordinates are rounded like a listing's."""

    model_config = ConfigDict(serialize_by_alias=True, from_attributes=True)

    lat: Annotated[Latitude, AfterValidator(round_coordinate)]
    lng: Annotated[Longitude, AfterValidator(round_coordinate)]
    radius_km: float = Field(gt=0, le=MAX_RADIUS_KM)
    place_name: SingleLineText | None = Field(default=None, max_length=MAX_PLACE_NAME_LENGTH)


class SavedSearchCreation(RequestModel):
    name: SingleLineText = Field(min_length=1, max_length=MAX_QUERY_LENGTH)
    filters: SavedSearchFilters
    area: SavedSearchArea | None = Field(default=None, description="Null for worldwide.")
    is_muted: StrictBool = False


class SavedSearchChanges(RequestModel):
    is_muted: StrictBool


class SavedSearchItem(ResponseModel):
    id: uuid.UUID
    name: str
    filters: SavedSearchFilters
    area: SavedSearchArea | None
    is_muted: bool
    new_match_count: int = Field(description="Active matches published since it was last opened.")


class SavedSearchList(ResponseModel):
    items: list[SavedSearchItem]
