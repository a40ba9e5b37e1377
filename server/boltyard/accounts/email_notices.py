"""Tells an account's previous e-mail address that it was replaced, in case a stranger did it."""

import logging
import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select

from boltyard.accounts.models import EmailChangeNotice, User
from boltyard.accounts.signals import account_deleted
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.integrations import (
    PermanentDeliveryError,
    RetryableDeliveryError,
    get_integrations,
)
from boltyard.core.jobs import enqueue_after_commit, requeue_rows
from boltyard.core.settings import get_settings

logger = logging.getLogger(__name__)

RETRY_PERIOD = timedelta(days=1)
SUBJECT = "Your Boltyard e-mail address was changed"


def add_email_change_notice(user: User, previous_email: str) -> None:
    """The caller commits."""
    notice = EmailChangeNotice(
        user_id=user.id, destination=previous_email, expires_at=get_current_time() + RETRY_PERIOD
    )
    db.session.add(notice)
    db.session.flush()
    enqueue_after_commit(deliver_notice, notice.id)


def build_body() -> str:
    return (
        "Your Boltyard account now uses another e-mail address. If you changed it, there is "
        "nothing more to do.\n\n"
        f"If you didn't, write to {get_settings().contact_email} from this address right away."
    )


@shared_task
def deliver_notice(notice_id: uuid.UUID) -> None:
    """The row stays locked while it is sent, so a duplicate of this task skips it."""
    notice = db.session.get(EmailChangeNotice, notice_id, with_for_update={"skip_locked": True})
    if notice is None:
        return
    try:
        get_integrations().email_sender.send(notice.destination, SUBJECT, build_body())
    except RetryableDeliveryError as error:
        logger.warning("Delivery of notice %s will be retried: %s", notice_id, error)
        return
    except PermanentDeliveryError as error:
        logger.error("Delivery of notice %s was refused: %s", notice_id, error)
    db.session.delete(notice)
    db.session.commit()


@shared_task
def requeue_pending_notices() -> None:
    requeue_rows(deliver_notice, select(EmailChangeNotice.id))


@account_deleted.connect
def delete_pending_notices(_sender: object, user: User) -> None:
    db.session.execute(delete(EmailChangeNotice).filter_by(user_id=user.id))
