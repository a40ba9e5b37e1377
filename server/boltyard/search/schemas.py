"""Response bodies. The query parameters are in requests.py."""

import uuid

from pydantic import Field

from boltyard.core.schemas import ResponseModel
from boltyard.listings.models import PriceType
from boltyard.listings.schemas import ListingCard


class SearchPage(ResponseModel):
    items: list[ListingCard]
    next_cursor: str | None
    first_partial_index: int | None = Field(
        description="The items from this index on match only some words of q."
    )
    corrected_query: str | None = Field(
        description="The text that was searched for, if a word of q was corrected or completed."
    )


class MatchCount(ResponseModel):
    count: int
    is_capped: bool = Field(description="More than `count` listings match.")


class FilterRemoval(MatchCount):
    parameters: list[str] = Field(description="The query parameters of the filter to remove.")


class WiderArea(MatchCount):
    radius_km: int | None = Field(description="Null stands for worldwide.")


class SearchCount(MatchCount):
    """When `count` is 0, the other fields name the single changes that would give results."""

    filter_removals: list[FilterRemoval] = Field(default_factory=list)
    wider_area: WiderArea | None = None


class MapPin(ResponseModel):
    id: uuid.UUID
    lat: float
    lng: float
    price_type: PriceType
    price_cents: int
    currency: str
    is_featured: bool


class MapPinList(ResponseModel):
    items: list[MapPin]
    is_capped: bool = Field(description="The view holds more matches than these newest ones.")


class SearchCardList(ResponseModel):
    items: list[ListingCard]


class KeywordSuggestionList(ResponseModel):
    items: list[str] = Field(description="Whole queries: q with its last word completed.")
