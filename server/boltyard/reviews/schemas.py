import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field, StrictInt

from boltyard.accounts.schemas import PublicUser
from boltyard.core.schemas import MultilineText, RequestModel, ResponseModel, replace_error_message
from boltyard.reviews.models import MAX_TEXT_LENGTH, MIN_TEXT_LENGTH, ReviewStatus


class ReviewCreation(RequestModel):
    stars: Annotated[StrictInt, Field(ge=1, le=5), replace_error_message("Choose 1 to 5 stars")]
    text: Annotated[
        MultilineText,
        Field(min_length=MIN_TEXT_LENGTH, max_length=MAX_TEXT_LENGTH),
        replace_error_message(f"Write {MIN_TEXT_LENGTH} to {MAX_TEXT_LENGTH:,} characters"),
    ]


class ReviewDetail(ResponseModel):
    id: uuid.UUID
    listing_id: uuid.UUID
    listing_title: str | None = Field(description="Null if the listing is hidden or deleted")
    author_id: uuid.UUID
    author: PublicUser
    stars: int
    text: str
    is_by_buyer: bool = Field(description="The seller named the author as the listing's buyer")
    status: ReviewStatus
    hide_reason: str | None
    created_at: datetime


class ReviewPage(ResponseModel):
    items: list[ReviewDetail]
    next_cursor: str | None


class ListingReviewPage(ReviewPage):
    rating_sum: int
    rating_count: int
    own_review: ReviewDetail | None = Field(description="The caller's review, even if hidden")
