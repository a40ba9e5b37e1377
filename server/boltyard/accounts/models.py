import uuid
from datetime import datetime
from enum import StrEnum

from flask_login import UserMixin
from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from boltyard.core.database import Entity
from boltyard.core.settings import get_settings

# Shown until the last sign-up step sets a name.
DEFAULT_DISPLAY_NAME = "Boltyard member"
DELETED_DISPLAY_NAME = "Deleted user"


class Role(StrEnum):
    USER = "user"
    MODERATOR = "moderator"


class BusinessType(StrEnum):
    SHOP = "shop"
    DEALER = "dealer"
    SALVAGE_YARD = "salvage_yard"
    WORKSHOP = "workshop"
    MANUFACTURER = "manufacturer"


class CodePurpose(StrEnum):
    EMAIL_VERIFICATION = "email_verification"
    PHONE_VERIFICATION = "phone_verification"
    PASSWORD_RESET = "password_reset"


class CodeDeliveryStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class User(UserMixin, Entity):  # type: ignore[misc]
    """An address or number is unique only once verified, so a stranger cannot reserve it."""

    __tablename__ = "users"
    __table_args__ = (
        Index(
            "uq_users_verified_email", "email", unique=True, postgresql_where=text("email_verified")
        ),
        Index(
            "uq_users_verified_phone", "phone", unique=True, postgresql_where=text("phone_verified")
        ),
        CheckConstraint("phone IS NOT NULL OR NOT phone_verified", name="verified_phone_present"),
        CheckConstraint(
            "(business_name IS NULL) = (business_type IS NULL)", name="business_fields_together"
        ),
    )

    email: Mapped[str] = mapped_column(index=True)
    email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str]
    phone: Mapped[str | None]
    phone_verified: Mapped[bool] = mapped_column(default=False)
    profile_completed: Mapped[bool] = mapped_column(default=False)
    display_name: Mapped[str] = mapped_column(default=DEFAULT_DISPLAY_NAME)
    business_name: Mapped[str | None]
    business_type: Mapped[BusinessType | None]
    # No foreign key, because images refer to users and the two tables would form a cycle.
    avatar_image_id: Mapped[uuid.UUID | None]
    role: Mapped[Role] = mapped_column(default=Role.USER)
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @property
    def avatar_url(self) -> str | None:
        if self.avatar_image_id is None:
            return None
        return f"{get_settings().public_url}/images/{self.avatar_image_id}/thumbnail.jpg"

    @property
    def is_business(self) -> bool:
        return self.business_name is not None

    @property
    def is_verified(self) -> bool:
        return self.email_verified and self.phone_verified

    @property
    def is_suspended(self) -> bool:
        return self.suspended_at is not None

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


class VerificationCode(Entity):
    """A user's current code for one purpose. The row is deleted when it is used or replaced."""

    __tablename__ = "verification_codes"
    __table_args__ = (UniqueConstraint("user_id", "purpose"),)

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    purpose: Mapped[CodePurpose]
    destination: Mapped[str]
    # Null until the worker generates the code, which therefore never enters the database or broker.
    code_hash: Mapped[str | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    delivery_status: Mapped[CodeDeliveryStatus] = mapped_column(default=CodeDeliveryStatus.PENDING)
    expires_at: Mapped[datetime]


class ThrottleEvent(Entity):
    """One code send or sign-in attempt, counted against the limit that `key_hash` identifies."""

    __tablename__ = "throttle_events"

    key_hash: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class EmailChangeNotice(Entity):
    """An unsent message to a user's previous address. The row is deleted when it is sent."""

    __tablename__ = "email_change_notices"

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    destination: Mapped[str]
    expires_at: Mapped[datetime]


class ContactBan(Entity):
    """The keyed hash of an e-mail address or phone number that no account may verify."""

    __tablename__ = "contact_bans"

    contact_hash: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]
