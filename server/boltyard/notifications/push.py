"""Push tokens, and the tasks that deliver pushes to them."""

import logging
import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import DateTime, Select, Text, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import JSONB, insert

from boltyard.accounts.models import UserSession
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.integrations import (
    DeviceToken,
    PermanentDeliveryError,
    RetryableDeliveryError,
    get_integrations,
)
from boltyard.core.jobs import enqueue_after_commit, requeue_rows
from boltyard.core.transactions import commit_with_retries
from boltyard.notifications.models import PendingPush, PushToken
from boltyard.notifications.schemas import NotificationItem, PushData, PushTokenRegistration

logger = logging.getLogger(__name__)

# Longer than the gateway's timeout, so that two attempts never overlap.
RETRY_INTERVAL = timedelta(minutes=1)
PUSH_LIFETIME = timedelta(hours=6)

# The lock delays a concurrent sign-out, which would fail the insertion of a pending push.
DEVICE_PUSHES_STATEMENT = (
    select(
        func.gen_random_uuid().label("id"),
        PushToken.id.label("push_token_id"),
        bindparam("title", type_=Text).label("title"),
        bindparam("body", type_=Text).label("body"),
        bindparam("data", type_=JSONB).label("data"),
        bindparam("now", type_=DateTime(timezone=True)).label("next_attempt_at"),
    )
    .join_from(PushToken, UserSession)
    .where(UserSession.user_id == bindparam("user_id"), UserSession.expires_at > bindparam("now"))
    .with_for_update(read=True, key_share=True, of=PushToken)
)
INSERT_PUSHES_STATEMENT = (
    insert(PendingPush)
    .from_select(DEVICE_PUSHES_STATEMENT.selected_columns.keys(), DEVICE_PUSHES_STATEMENT)
    .returning(PendingPush.id)
    .execution_options(dml_strategy="raw")
)


def register_push_token(session_id: uuid.UUID, registration: PushTokenRegistration) -> None:
    """Replace the session's earlier token, and take the token from any other session."""
    has_session = PushToken.session_id == session_id
    has_token = PushToken.token == registration.token
    db.session.execute(delete(PushToken).where(has_session | has_token, ~(has_session & has_token)))
    statement = insert(PushToken).values(session_id=session_id, **registration.model_dump())
    db.session.execute(statement.on_conflict_do_nothing())
    db.session.commit()


def add_pending_pushes(user_id: uuid.UUID, notification: NotificationItem) -> None:
    """Add one push for each of the user's devices."""
    data = PushData(
        notification_id=notification.id,
        target_type=notification.target.type,
        target_id=notification.target.id,
    )
    parameters = {
        "user_id": user_id,
        "title": notification.title,
        "body": notification.body,
        "data": data.model_dump(mode="json"),
        "now": get_current_time(),
    }
    for push_id in db.session.scalars(INSERT_PUSHES_STATEMENT, parameters):
        enqueue_after_commit(deliver_push, push_id)


def select_due_pushes() -> Select[PendingPush]:
    return select(PendingPush).where(PendingPush.next_attempt_at <= get_current_time())


def claim_push(push_id: uuid.UUID) -> PendingPush | None:
    """Postpone the next attempt, so that a duplicate task skips the push and no lock is held."""
    statement = select_due_pushes().filter_by(id=push_id).with_for_update(of=PendingPush)
    if push := db.session.scalar(statement):
        push.next_attempt_at = get_current_time() + RETRY_INTERVAL
    db.session.commit()
    return push


def send_push(push: PendingPush) -> None:
    token = DeviceToken(push.push_token.token, push.push_token.platform)
    if get_integrations().push_sender.send([token], push.title, push.body, push.data):
        db.session.execute(delete(PushToken).filter_by(id=push.push_token_id))


@shared_task
def deliver_push(push_id: uuid.UUID) -> None:
    push = claim_push(push_id)
    if push is None:
        return
    try:
        send_push(push)
    except RetryableDeliveryError as error:
        logger.warning("Delivery of push %s will be retried: %s", push_id, error)
        return
    except PermanentDeliveryError as error:
        logger.error("Delivery of push %s was refused: %s", push_id, error)
    commit_with_retries(lambda: db.session.execute(delete(PendingPush).filter_by(id=push_id)))


@shared_task
def requeue_pending_pushes() -> None:
    expiry_time = get_current_time() - PUSH_LIFETIME
    db.session.execute(delete(PendingPush).where(PendingPush.created_at <= expiry_time))
    push_ids = select_due_pushes().with_only_columns(PendingPush.id)
    requeue_rows(deliver_push, push_ids.order_by(PendingPush.created_at))
