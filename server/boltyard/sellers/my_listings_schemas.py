import uuid
from datetime import datetime
from typing import Literal

from pydantic import Field

from boltyard.accounts.schemas import PublicUser
from boltyard.core.pagination import PageQuery
from boltyard.core.schemas import RequestModel, ResponseModel, SingleLineText
from boltyard.listings.schemas import AuthorizedListingCard


class MyListingQuery(PageQuery):
    status: Literal["active", "sold", "hidden"] = "active"
    q: SingleLineText = Field(default="", max_length=100)


class Sale(RequestModel):
    buyer_id: uuid.UUID | None = None


class MyListing(AuthorizedListingCard):
    view_count: int
    message_count: int
    featured_until: datetime | None
    buyer_name: str | None


class MyListingCounts(ResponseModel):
    active: int = 0
    sold: int = 0
    hidden: int = 0


class MyListingPage(ResponseModel):
    items: list[MyListing]
    next_cursor: str | None
    counts: MyListingCounts = Field(description="The listings that match q.")
    total_count: int = Field(description="The listings of all three statuses, regardless of q.")


class ListingBuyerList(ResponseModel):
    items: list[PublicUser]
