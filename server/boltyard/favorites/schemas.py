import uuid

from boltyard.core.schemas import ResponseModel
from boltyard.listings.schemas import ListingCard


class FavoriteIds(ResponseModel):
    listing_ids: list[uuid.UUID]


class FavoritePage(ResponseModel):
    items: list[ListingCard]
    next_cursor: str | None
