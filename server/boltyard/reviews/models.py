import uuid
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from boltyard.accounts.models import User
from boltyard.core.database import Entity
from boltyard.listings.models import PUBLIC_STATUSES, Listing

MIN_TEXT_LENGTH = 10
MAX_TEXT_LENGTH = 1000


class ReviewStatus(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"


class Review(Entity):
    """The listing's rating_sum and rating_count cover exactly its visible reviews."""

    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("author_id", "listing_id"),
        Index("ix_reviews_listing_page", "listing_id", "created_at", "id"),
        Index("ix_reviews_seller_page", "seller_id", "created_at", "id"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),
        CheckConstraint(
            f"char_length(text) BETWEEN {MIN_TEXT_LENGTH} AND {MAX_TEXT_LENGTH}", name="text_length"
        ),
        CheckConstraint("author_id <> seller_id", name="author_not_seller"),
        CheckConstraint("(status = 'hidden') = (hide_reason IS NOT NULL)", name="hide_reason"),
    )

    listing_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("listings.id"))
    # A copy of the listing's, so that one index scan returns a page of a seller's reviews.
    seller_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    author_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    stars: Mapped[int]
    text: Mapped[str]
    status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.VISIBLE)
    hide_reason: Mapped[str | None]
    # Relisting clears the listing's buyer, which must not remove the mark from their review.
    was_written_as_buyer: Mapped[bool] = mapped_column(server_default=false())

    listing: Mapped[Listing] = relationship(lazy="joined", innerjoin=True)
    author: Mapped[User] = relationship(foreign_keys=author_id, lazy="joined", innerjoin=True)

    @property
    def is_by_buyer(self) -> bool:
        return self.was_written_as_buyer or self.author_id == self.listing.buyer_id

    @property
    def listing_title(self) -> str | None:
        return self.listing.title if self.listing.status in PUBLIC_STATUSES else None
