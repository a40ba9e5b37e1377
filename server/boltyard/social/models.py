import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from boltyard.core.database import Base, Entity
from boltyard.core.integrations import SocialNetwork
from boltyard.listings.models import Listing


class NetworkShareStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    # The listing was inactive, the network no longer configured, or its cap reached for too long.
    SKIPPED = "skipped"


class NetworkShare(Entity):
    """The post of one listing on one network."""

    __tablename__ = "network_shares"
    __table_args__ = (
        UniqueConstraint("listing_id", "network"),
        Index("ix_network_shares_due_at", "due_at", postgresql_where=text("due_at IS NOT NULL")),
        Index("ix_network_shares_network_sent_at", "network", "sent_at"),
        CheckConstraint(
            "CASE WHEN status = 'sent' THEN num_nulls(remote_id, sent_at) = 0 AND due_at IS NULL"
            " ELSE num_nonnulls(remote_id, sent_at) = 0 END",
            name="sent_fields",
        ),
    )

    listing_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("listings.id", ondelete="CASCADE"))
    network: Mapped[SocialNetwork]
    status: Mapped[NetworkShareStatus] = mapped_column(default=NetworkShareStatus.PENDING)
    failure_count: Mapped[int] = mapped_column(default=0)
    # The time of the next attempt; NULL once none is left.
    due_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    # The network's identifier of the post.
    remote_id: Mapped[str | None]

    listing: Mapped[Listing] = relationship()


class PinterestToken(Base):
    """The latest tokens that descend from the configured refresh token."""

    __tablename__ = "pinterest_tokens"

    # SHA-256 of PINTEREST_REFRESH_TOKEN, so that a newly configured token supersedes this row.
    configured_token_hash: Mapped[str] = mapped_column(primary_key=True)
    access_token: Mapped[str]
    refresh_token: Mapped[str]
