"""The rules of a listing's individual fields. The app shows their messages at the field."""

import uuid
from typing import Annotated, TypeVar

from babel.numbers import is_currency
from pydantic import (
    AfterValidator,
    Field,
    StrictInt,
)

from boltyard.core.schemas import MultilineText, SingleLineText, replace_error_message
from boltyard.geo.schemas import Latitude, Longitude
from boltyard.listings.youtube import parse_video_id

MAX_PRICE_CENTS = 100_000_000
MAX_TAG_COUNT = 10
MIN_TAG_LENGTH = 2
MAX_TAG_LENGTH = 24
# Two decimals are about 1 km: the seller's area, not an address.
COORDINATE_DECIMAL_COUNT = 2

Item = TypeVar("Item")


def remove_duplicates(items: list[Item]) -> list[Item]:
    return list(dict.fromkeys(items))


def normalize_tags(values: list[str]) -> list[str]:
    tags = remove_duplicates([value.lower() for value in values if value])
    if len(tags) > MAX_TAG_COUNT:
        raise ValueError(f"Use at most {MAX_TAG_COUNT} tags")
    if not all(MIN_TAG_LENGTH <= len(tag) <= MAX_TAG_LENGTH for tag in tags):
        raise ValueError(f"Each tag needs {MIN_TAG_LENGTH} to {MAX_TAG_LENGTH} characters")
    return tags


def normalize_currency(value: str) -> str:
    if not is_currency(value.upper()):
        raise ValueError("Choose a currency such as USD, EUR or JPY")
    return value.upper()


def check_youtube_url(url: str) -> str:
    if url and parse_video_id(url) is None:
        raise ValueError("Not a valid YouTube link")
    return url


def round_coordinate(degrees: float) -> float:
    return round(degrees, COORDINATE_DECIMAL_COUNT)


Title = Annotated[
    SingleLineText,
    Field(min_length=5, max_length=80),
    replace_error_message("Enter a title of 5 to 80 characters"),
]
Description = Annotated[
    MultilineText,
    Field(max_length=5000),
    replace_error_message("Enter a description of at most 5,000 characters"),
]
# json_schema_extra publishes a limit that a validator checks, for the app's form.
PriceCents = Annotated[StrictInt, Field(json_schema_extra={"maximum": MAX_PRICE_CENTS})]
VehicleMileage = Annotated[
    StrictInt,
    Field(ge=0, le=2_000_000),
    replace_error_message("Enter a whole number from 0 to 2,000,000"),
]
Currency = Annotated[
    SingleLineText, Field(json_schema_extra={"maxLength": 3}), AfterValidator(normalize_currency)
]
YoutubeUrl = Annotated[SingleLineText, Field(max_length=500), AfterValidator(check_youtube_url)]
Tag = Annotated[
    SingleLineText,
    Field(json_schema_extra={"minLength": MIN_TAG_LENGTH, "maxLength": MAX_TAG_LENGTH}),
]
Tags = Annotated[
    list[Tag], Field(json_schema_extra={"maxItems": MAX_TAG_COUNT}), AfterValidator(normalize_tags)
]
PlaceName = Annotated[
    SingleLineText,
    Field(min_length=1, max_length=120),
    replace_error_message("Choose where the item is"),
]
RoundedLatitude = Annotated[Latitude, AfterValidator(round_coordinate)]
RoundedLongitude = Annotated[Longitude, AfterValidator(round_coordinate)]
ImageIds = Annotated[
    list[uuid.UUID],
    Field(min_length=1, max_length=10),
    replace_error_message("Add 1 to 10 photos"),
    AfterValidator(remove_duplicates),
]
