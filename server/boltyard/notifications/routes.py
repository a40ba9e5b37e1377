import uuid

from boltyard.accounts.sessions import get_current_session, get_current_user
from boltyard.core.pagination import PageQuery
from boltyard.core.rate_limits import limiter
from boltyard.core.routing import ApiBlueprint
from boltyard.notifications import preferences, push, service
from boltyard.notifications.schemas import (
    NotificationPage,
    NotificationPreferenceChanges,
    NotificationPreferences,
    NotificationUnreadCount,
    PushTokenRegistration,
)

PUSH_TOKEN_RATE_LIMIT = "120 per hour"

blueprint = ApiBlueprint("notifications", __name__)


@blueprint.add_route("GET", "/notifications")
def list_notifications(query: PageQuery) -> NotificationPage:
    items, next_cursor = service.list_notifications(get_current_user().id, query.cursor)
    return NotificationPage(items=items, next_cursor=next_cursor)


@blueprint.add_route("GET", "/notifications/unread-count")
def get_notification_unread_count() -> NotificationUnreadCount:
    return NotificationUnreadCount(count=service.count_unread(get_current_user().id))


@blueprint.add_route("POST", "/notifications/<uuid:notification_id>/read")
def mark_notification_read(notification_id: uuid.UUID) -> None:
    service.mark_read(get_current_user().id, notification_id)


@blueprint.add_route("POST", "/notifications/read-all")
def mark_all_notifications_read() -> None:
    service.mark_all_read(get_current_user().id)


@blueprint.add_route("GET", "/me/notification-preferences")
def get_notification_preferences() -> NotificationPreferences:
    return preferences.get_preferences(get_current_user().id)


@blueprint.add_route("PATCH", "/me/notification-preferences")
def update_notification_preferences(json: NotificationPreferenceChanges) -> NotificationPreferences:
    preferences.update_preferences(get_current_user().id, json)
    return preferences.get_preferences(get_current_user().id)


@blueprint.add_route("POST", "/me/push-tokens")
@limiter.limit(PUSH_TOKEN_RATE_LIMIT)
def register_push_token(json: PushTokenRegistration) -> None:
    push.register_push_token(get_current_session().id, json)
