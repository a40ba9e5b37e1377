import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from boltyard.core.database import Base, Entity


class SavedSearch(Entity):
    __tablename__ = "saved_searches"
    __table_args__ = (
        CheckConstraint(
            "num_nulls(lat, lng, radius_km) = 0 OR num_nonnulls(lat, lng, radius_km) = 0",
            name="area_is_complete",
        ),
        Index("ix_saved_searches_lat_lng", "lat", "lng"),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    # The fields of ListingFilters that differ from their defaults, by API name. Renaming or
    # restricting a field therefore needs a data migration; adding one does not.
    filters: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # NULL for a worldwide search.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    radius_km: Mapped[float | None]
    place_name: Mapped[str | None]
    is_muted: Mapped[bool] = mapped_column(default=False)
    last_alert_at: Mapped[datetime | None]


class SavedSearchMatch(Base):
    """A listing published since the search was last opened. Opening deletes the rows."""

    __tablename__ = "saved_search_matches"
    __table_args__ = (
        Index(
            "ix_saved_search_matches_pending",
            "saved_search_id",
            postgresql_where=text("is_alert_pending"),
        ),
    )

    saved_search_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("saved_searches.id", ondelete="CASCADE"), primary_key=True
    )
    listing_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), primary_key=True
    )
    # True for at most one of a user's searches that match the same listing.
    is_alert_pending: Mapped[bool]


class PendingListingMatch(Base):
    """A published listing that awaits matching. Deleted in the transaction that stores matches."""

    __tablename__ = "pending_listing_matches"

    listing_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), primary_key=True
    )
