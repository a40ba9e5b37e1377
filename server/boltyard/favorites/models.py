import uuid

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from boltyard.core.database import Entity


class Favorite(Entity):
    __tablename__ = "favorites"
    __table_args__ = (UniqueConstraint("user_id", "listing_id"),)

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    listing_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), index=True
    )
    # The listing's lowest price since it was added, or since its currency last changed.
    lowest_price_cents: Mapped[int]
    currency: Mapped[str]


class PendingPriceChange(Entity):
    """Deleted in the transaction that stores its notifications."""

    __tablename__ = "pending_price_changes"

    listing_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("listings.id", ondelete="CASCADE"))
