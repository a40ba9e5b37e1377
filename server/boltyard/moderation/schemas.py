import uuid
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field, ValidationInfo, field_validator

from boltyard.accounts.schemas import PublicUser
from boltyard.core.pagination import PageQuery
from boltyard.core.schemas import (
    MultilineText,
    RequestModel,
    ResponseModel,
    SingleLineText,
    replace_error_message,
)
from boltyard.moderation.models import (
    MAX_NOTE_LENGTH,
    MAX_REASON_LENGTH,
    ModerationActionType,
    ReportReason,
    ReportTargetType,
    TargetKey,
)

RESTRICTING_ACTION_TYPES = {ModerationActionType.HIDE, ModerationActionType.SUSPEND}


class TargetRequest(RequestModel):
    target_type: ReportTargetType
    target_id: uuid.UUID

    @property
    def target_key(self) -> TargetKey:
        return TargetKey(self.target_type, self.target_id)


class ReportCreation(TargetRequest):
    reason: Annotated[ReportReason, replace_error_message("Choose a reason")]
    note: Annotated[
        MultilineText,
        Field(max_length=MAX_NOTE_LENGTH),
        replace_error_message(f"Use at most {MAX_NOTE_LENGTH} characters"),
    ] = ""
    conversation_id: str | None = Field(
        default=None,
        max_length=100,
        description="Shows moderators the reported user's latest messages in this conversation",
    )

    @field_validator("reason")
    @classmethod
    def reject_automatic_reason(cls, reason: ReportReason) -> ReportReason:
        if reason is ReportReason.FLAGGED_TERM:
            raise ValueError("Choose a reason")
        return reason


class ModerationRequest(TargetRequest):
    type: ModerationActionType
    reason: Annotated[
        SingleLineText,
        Field(max_length=MAX_REASON_LENGTH),
        replace_error_message(f"Use at most {MAX_REASON_LENGTH} characters"),
    ] = Field(default="", validate_default=True, description="Required for hide and suspend")

    @field_validator("reason")
    @classmethod
    def require_reason(cls, reason: str, info: ValidationInfo) -> str:
        if not reason and info.data.get("type") in RESTRICTING_ACTION_TYPES:
            raise ValueError("Give a reason")
        return reason


class ModerationHistoryQuery(PageQuery):
    is_in_effect: bool = Field(default=False, description="Only what can still be reversed")


class ModerationTargetState(StrEnum):
    PUBLIC = "public"
    # Hidden by a moderator or, for a user, suspended.
    RESTRICTED = "restricted"
    DELETED = "deleted"


class ModerationTarget(ResponseModel):
    """The reported content as it is now."""

    type: ReportTargetType
    id: uuid.UUID
    state: ModerationTargetState
    title: str
    text: str = Field(default="", description="A description, a review's text or an ad's link")
    thumbnail_url: str | None = None
    listing_id: uuid.UUID | None = None
    owner: PublicUser | None = None
    is_owner_suspended: bool = False


class ReportDetail(ResponseModel):
    id: uuid.UUID
    reporter: PublicUser | None = Field(description="Null for an automatic report")
    reason: ReportReason
    note: str
    quoted_messages: list[str]
    created_at: datetime


class ModerationQueueItem(ResponseModel):
    id: uuid.UUID = Field(description="The id of the target")
    target: ModerationTarget
    report_count: int
    reasons: list[ReportReason] = Field(description="Most frequent first")
    latest_reports: list[ReportDetail] = Field(description="Newest first")
    last_reported_at: datetime


class ModerationQueuePage(ResponseModel):
    items: list[ModerationQueueItem]
    next_cursor: str | None


class ModerationHistoryItem(ResponseModel):
    id: uuid.UUID
    type: ModerationActionType
    reason: str
    is_in_effect: bool
    moderator_name: str
    target: ModerationTarget
    created_at: datetime


class ModerationHistoryPage(ResponseModel):
    items: list[ModerationHistoryItem]
    next_cursor: str | None
