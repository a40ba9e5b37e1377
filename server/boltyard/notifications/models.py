import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from boltyard.core.database import Base, Entity
from boltyard.core.integrations import PushPlatform

# Unread notifications that agree in these columns share one row.
GROUP_COLUMN_NAMES = ("user_id", "target_type", "target_id", "type")


class NotificationType(StrEnum):
    MESSAGE = "message"
    OFFER = "offer"
    REVIEW = "review"
    MODERATION = "moderation"
    PRICE_DROP = "price_drop"
    SAVED_SEARCH_MATCH = "saved_search_match"


class NotificationTargetType(StrEnum):
    CONVERSATION = "conversation"
    LISTING = "listing"
    SAVED_SEARCH = "saved_search"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(
            "uq_notifications_unread_group",
            *GROUP_COLUMN_NAMES,
            unique=True,
            postgresql_where=text("NOT is_read"),
        ),
        Index("ix_notifications_user_id_updated_at", "user_id", "updated_at", "id"),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[NotificationType]
    target_type: Mapped[NotificationTargetType]
    target_id: Mapped[str]
    # The title, body and updated_at are those of the group's latest event.
    title: Mapped[str]
    body: Mapped[str]
    updated_at: Mapped[datetime]
    event_count: Mapped[int] = mapped_column(default=1)
    is_read: Mapped[bool] = mapped_column(default=False)

    @property
    def target(self) -> dict[str, str]:
        return {"type": self.target_type, "id": self.target_id}


class NotificationCategory(StrEnum):
    """The values are the field names of NotificationPreferences."""

    MESSAGES = "messages"
    SAVED_SEARCHES = "saved_searches"
    PRICE_DROPS = "price_drops"
    REVIEWS = "reviews"


class MutedCategory(Base):
    """A category is enabled unless it has a row."""

    __tablename__ = "muted_notification_categories"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)


class PushToken(Entity):
    __tablename__ = "push_tokens"

    session_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), unique=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[PushPlatform]


class PendingPush(Entity):
    """One push to one device. The row is deleted once it is sent, refused or expired."""

    __tablename__ = "pending_pushes"

    push_token_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("push_tokens.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    body: Mapped[str]
    data: Mapped[dict[str, str]] = mapped_column(JSONB)
    next_attempt_at: Mapped[datetime]

    push_token: Mapped[PushToken] = relationship(lazy="joined", innerjoin=True)
