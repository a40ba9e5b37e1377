import uuid
from datetime import datetime

from pydantic import Field, StrictBool

from boltyard.core.integrations import PushPlatform
from boltyard.core.schemas import RequestModel, ResponseModel
from boltyard.notifications.models import NotificationTargetType, NotificationType


class NotificationTarget(ResponseModel):
    """What the app opens when the notification is tapped."""

    type: NotificationTargetType
    id: str


class NotificationItem(ResponseModel):
    """Also the payload of the `notification:new` event, which repeats the id of a grown group."""

    id: uuid.UUID
    type: NotificationType
    title: str
    body: str
    target: NotificationTarget
    event_count: int = Field(description="The number of events grouped into this notification")
    is_read: bool
    updated_at: datetime


class NotificationPage(ResponseModel):
    items: list[NotificationItem]
    next_cursor: str | None


class NotificationUnreadCount(ResponseModel):
    count: int


class PushData(ResponseModel):
    """The data of a push. It is flat, because Android accepts only string values."""

    notification_id: uuid.UUID
    target_type: NotificationTargetType
    target_id: str


class NotificationPreferences(ResponseModel):
    messages: bool = Field(description="Messages and offers")
    saved_searches: bool
    price_drops: bool
    reviews: bool


class NotificationPreferenceChanges(RequestModel):
    """An omitted field keeps its value."""

    messages: StrictBool | None = None
    saved_searches: StrictBool | None = None
    price_drops: StrictBool | None = None
    reviews: StrictBool | None = None


class PushTokenRegistration(RequestModel):
    token: str = Field(max_length=1024, pattern=r"^[!-~]+$")
    platform: PushPlatform
