import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from boltyard.core.database import Entity
from boltyard.core.receipts import Receipt, Store
from boltyard.listings.models import Listing


class PurchaseStatus(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class FeaturePurchase(Entity):
    """Created before the payment, which carries its id. The store fields come with the receipt."""

    __tablename__ = "feature_purchases"
    __table_args__ = (
        # Partial, so that submitting another user's receipt cannot block that user's grant.
        Index(
            "uq_feature_purchases_store_transaction_id",
            "store",
            "store_transaction_id",
            unique=True,
            postgresql_where=text("status = 'verified'"),
        ),
        CheckConstraint("days > 0", name="days_range"),
        CheckConstraint(
            "(store IS NULL) = (store_transaction_id IS NULL)", name="receipt_fields_together"
        ),
        CheckConstraint("status = 'pending' OR store IS NOT NULL", name="receipt_required"),
        CheckConstraint("applied_at IS NULL OR status = 'verified'", name="applied_if_verified"),
    )

    listing_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("listings.id"))
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    product_id: Mapped[str]
    days: Mapped[int]
    status: Mapped[PurchaseStatus] = mapped_column(default=PurchaseStatus.PENDING)
    store: Mapped[Store | None]
    store_transaction_id: Mapped[str | None]
    # When the days were added to the listing.
    applied_at: Mapped[datetime | None]
    # Until then, beat repeats the outstanding store call: verification or acknowledgement.
    retry_until: Mapped[datetime | None] = mapped_column(index=True)

    listing: Mapped[Listing] = relationship()

    @property
    def receipt(self) -> Receipt | None:
        if self.store is None or self.store_transaction_id is None:
            return None
        return Receipt(self.store, self.store_transaction_id, self.product_id)

    @property
    def is_credit(self) -> bool:
        return self.status is PurchaseStatus.VERIFIED and self.applied_at is None

    @property
    def featured_until(self) -> datetime | None:
        return self.listing.featured_until if self.applied_at else None
