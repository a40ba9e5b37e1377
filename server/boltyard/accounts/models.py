import uuid
from datetime import datetime
from enum import StrEnum

from flask_login import UserMixin
from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from boltyard.core.database import Entity

# Shown until the last sign-up step sets a name.
DEFAULT_DISPLAY_NAME = "Boltyard member"


class Role(StrEnum):
    USER = "user"
    MODERATOR = "moderator"


class BusinessType(StrEnum):
    SHOP = "shop"
    DEALER = "dealer"
    SALVAGE_YARD = "salvage_yard"
    WORKSHOP = "workshop"
    MANUFACTURER = "manufacturer"


class User(UserMixin, Entity):  # type: ignore[misc]
    __tablename__ = "users"
    __table_args__ = (
        Index(
            "uq_users_verified_phone", "phone", unique=True, postgresql_where=text("phone_verified")
        ),
        CheckConstraint("phone IS NOT NULL OR NOT phone_verified", name="verified_phone_present"),
        CheckConstraint(
            "(business_name IS NULL) = (business_type IS NULL)", name="business_fields_together"
        ),
    )

    email: Mapped[str] = mapped_column(unique=True)
    email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str]
    phone: Mapped[str | None]
    phone_verified: Mapped[bool] = mapped_column(default=False)
    profile_completed: Mapped[bool] = mapped_column(default=False)
    display_name: Mapped[str] = mapped_column(default=DEFAULT_DISPLAY_NAME)
    business_name: Mapped[str | None]
    business_type: Mapped[BusinessType | None]
    avatar_url: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.USER)

    @property
    def is_business(self) -> bool:
        return self.business_name is not None

    @property
    def is_verified(self) -> bool:
        return self.email_verified and self.phone_verified

    @property
    def is_moderator(self) -> bool:
        return self.role is Role.MODERATOR


class UserSession(Entity):
    """One sign-in on one device. Deleting the row revokes its bearer token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
