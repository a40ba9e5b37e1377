"""In-app notifications. Other features call `notify_user` and `mark_target_read`."""

import uuid
from collections.abc import Sequence
from datetime import timedelta

from celery import shared_task
from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.errors import NotFoundError
from boltyard.core.pagination import fetch_newest_page
from boltyard.core.sockets import emit_after_commit
from boltyard.notifications.models import (
    GROUP_COLUMN_NAMES,
    Notification,
    NotificationTargetType,
    NotificationType,
)
from boltyard.notifications.preferences import is_muted
from boltyard.notifications.push import add_pending_pushes
from boltyard.notifications.schemas import NotificationItem, NotificationTarget

# Keeps a push below the 4 KB that APNs and FCM accept.
MAX_TEXT_LENGTH = 200
NOTIFICATION_LIFETIME = timedelta(days=90)

INSERT_STATEMENT = insert(Notification)
UPSERT_STATEMENT = (
    INSERT_STATEMENT.on_conflict_do_update(
        index_elements=GROUP_COLUMN_NAMES,
        index_where=~Notification.is_read,
        set_={
            **{name: INSERT_STATEMENT.excluded[name] for name in ("title", "body", "updated_at")},
            "event_count": Notification.event_count + 1,
        },
    )
    .returning(Notification.id, Notification.event_count)
    .execution_options(dml_strategy="raw")
)


def build_listing_target(listing_id: uuid.UUID) -> NotificationTarget:
    return NotificationTarget(type=NotificationTargetType.LISTING, id=str(listing_id))


def truncate_text(text: str) -> str:
    return text if len(text) <= MAX_TEXT_LENGTH else f"{text[: MAX_TEXT_LENGTH - 1]}…"


def notify_user(
    user_id: uuid.UUID,
    notification_type: NotificationType,
    target: NotificationTarget,
    title: str,
    body: str,
) -> None:
    """Add the notification and its pushes to the current transaction. The caller commits.

    An unread notification of the same type and target is updated instead of repeated.
    """
    if is_muted(user_id, notification_type):
        return
    content = {
        "type": notification_type,
        "title": truncate_text(title),
        "body": truncate_text(body),
        "updated_at": get_current_time(),
        "is_read": False,
    }
    values = {**content, "user_id": user_id, "target_type": target.type, "target_id": target.id}
    row = db.session.execute(UPSERT_STATEMENT, values).one()
    notification = NotificationItem(
        id=row.id, event_count=row.event_count, target=target, **content
    )
    emit_after_commit("notification:new", notification, [user_id])
    add_pending_pushes(user_id, notification)


def list_notifications(
    user_id: uuid.UUID, cursor: str | None
) -> tuple[Sequence[Notification], str | None]:
    statement = select(Notification).filter_by(user_id=user_id)
    return fetch_newest_page(statement, Notification.updated_at, Notification.id, cursor)


def count_unread(user_id: uuid.UUID) -> int:
    statement = select(func.count()).where(Notification.user_id == user_id, ~Notification.is_read)
    return db.session.scalars(statement).one()


def set_read(user_id: uuid.UUID, *conditions: ColumnElement[bool]) -> None:
    statement = update(Notification).filter_by(user_id=user_id).values(is_read=True)
    db.session.execute(statement.where(~Notification.is_read, *conditions))


def mark_target_read(user_id: uuid.UUID, target: NotificationTarget) -> None:
    """For a user who has opened `target` by another way. The caller commits."""
    set_read(user_id, Notification.target_type == target.type, Notification.target_id == target.id)


def mark_read(user_id: uuid.UUID, notification_id: uuid.UUID) -> None:
    notification = db.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError("Notification", notification_id)
    notification.is_read = True
    db.session.commit()


def mark_all_read(user_id: uuid.UUID) -> None:
    set_read(user_id)
    db.session.commit()


@shared_task
def delete_expired_notifications() -> None:
    expiry_time = get_current_time() - NOTIFICATION_LIFETIME
    db.session.execute(delete(Notification).where(Notification.updated_at <= expiry_time))
    db.session.commit()
