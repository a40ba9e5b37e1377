import uuid
from enum import StrEnum
from typing import NamedTuple

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from boltyard.accounts.models import User
from boltyard.core.database import Entity

MAX_NOTE_LENGTH = 500
MAX_REASON_LENGTH = 200

IS_OPEN = text("status = 'open'")
IS_IN_EFFECT = text("is_in_effect")


class ReportTargetType(StrEnum):
    LISTING = "listing"
    REVIEW = "review"
    USER = "user"
    AD = "ad"


class ReportReason(StrEnum):
    SCAM = "scam"
    STOLEN = "stolen"
    COUNTERFEIT = "counterfeit"
    PROHIBITED = "prohibited"
    MISLEADING = "misleading"
    ABUSIVE = "abusive"
    SPAM = "spam"
    OTHER = "other"
    # Only the server files reports with this reason.
    FLAGGED_TERM = "flagged_term"


class ReportStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class ModerationActionType(StrEnum):
    HIDE = "hide"
    RESTORE = "restore"
    DISMISS = "dismiss"
    SUSPEND = "suspend"
    REINSTATE = "reinstate"


class TargetKey(NamedTuple):
    target_type: ReportTargetType
    target_id: uuid.UUID


class TargetedEntity(Entity):
    """A row about a listing, review, user or ad. It outlives its target."""

    __abstract__ = True

    target_type: Mapped[ReportTargetType]
    target_id: Mapped[uuid.UUID]

    @property
    def target_key(self) -> TargetKey:
        return TargetKey(self.target_type, self.target_id)

    @classmethod
    def build_target_condition(cls, key: TargetKey) -> ColumnElement[bool]:
        return (cls.target_type == key.target_type) & (cls.target_id == key.target_id)


class Report(TargetedEntity):
    __tablename__ = "reports"
    __table_args__ = (
        Index(
            "uq_reports_open_reporter",
            "reporter_id",
            "target_type",
            "target_id",
            unique=True,
            postgresql_where=IS_OPEN,
        ),
        # Terms that a moderator has dismissed are not reported again on the next edit.
        Index(
            "uq_reports_flagged_terms",
            "target_type",
            "target_id",
            "note",
            unique=True,
            postgresql_where=text("reporter_id IS NULL"),
        ),
        Index("ix_reports_open", "created_at", "id", postgresql_where=IS_OPEN),
        Index("ix_reports_open_target", "target_id", "created_at", "id", postgresql_where=IS_OPEN),
        CheckConstraint(f"char_length(note) <= {MAX_NOTE_LENGTH}", name="note_length"),
        CheckConstraint("(reporter_id IS NULL) = (reason = 'flagged_term')", name="reporter"),
    )

    reporter_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[ReportReason]
    note: Mapped[str] = mapped_column(default="")
    # The reported user's latest messages in the conversation from which the report was filed.
    quoted_messages: Mapped[list[str]] = mapped_column(default=list)
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)

    reporter: Mapped[User | None] = relationship(lazy="joined")


class ModerationAction(TargetedEntity):
    """One entry of the history."""

    __tablename__ = "moderation_actions"
    __table_args__ = (
        Index("ix_moderation_actions_page", "created_at", "id"),
        Index("ix_moderation_actions_in_effect", "created_at", "id", postgresql_where=IS_IN_EFFECT),
        Index(
            "uq_moderation_actions_in_effect",
            "target_type",
            "target_id",
            unique=True,
            postgresql_where=IS_IN_EFFECT,
        ),
        CheckConstraint(f"char_length(reason) <= {MAX_REASON_LENGTH}", name="reason_length"),
    )

    moderator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[ModerationActionType]
    reason: Mapped[str]
    # True for a Hide or suspension that can still be reversed.
    is_in_effect: Mapped[bool]

    moderator: Mapped[User] = relationship(lazy="joined", innerjoin=True)
