from typing import Annotated

from pydantic import Field

from boltyard.core.schemas import RequestModel, ResponseModel, SingleLineText

MAX_GEOCODE_QUERY_LENGTH = 100

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class GeocodeQuery(RequestModel):
    q: SingleLineText = Field(max_length=MAX_GEOCODE_QUERY_LENGTH)
    lat: Latitude | None = Field(default=None, description="With lng, ranks nearby towns higher")
    lng: Longitude | None = None


class ReverseGeocodeQuery(RequestModel):
    lat: Latitude
    lng: Longitude


class PlaceResponse(ResponseModel):
    """`placeName` is the town, a comma, and its state or country."""

    place_name: str
    lat: float
    lng: float


class PlaceListResponse(ResponseModel):
    items: list[PlaceResponse]
