"""The tasks that generate codes and send them by e-mail or SMS."""

import logging
import secrets
import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import Select, select

from boltyard.accounts.fields import CODE_LENGTH
from boltyard.accounts.hashing import compute_keyed_hash
from boltyard.accounts.models import CodeDeliveryStatus, CodePurpose, VerificationCode
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.integrations import (
    PermanentDeliveryError,
    RetryableDeliveryError,
    get_integrations,
)
from boltyard.core.jobs import requeue_rows

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)

EMAIL_ACTIONS = {
    CodePurpose.EMAIL_VERIFICATION: "confirm your e-mail address",
    CodePurpose.PASSWORD_RESET: "reset your password",
}


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def hash_code(row: VerificationCode, code: str) -> str:
    return compute_keyed_hash(row.id, code)


def send_code(row: VerificationCode, code: str) -> None:
    headline = f"{code} is your Boltyard code"
    notice = f"It expires in {CODE_LIFETIME // timedelta(minutes=1)} minutes. Never share it."
    if row.purpose is CodePurpose.PHONE_VERIFICATION:
        get_integrations().sms_sender.send(row.destination, f"{headline}. {notice}")
        return
    body = (
        f"Enter {code} in the Boltyard app to {EMAIL_ACTIONS[row.purpose]}. {notice}\n\n"
        "If you didn't ask for this code, you can ignore this message."
    )
    get_integrations().email_sender.send(row.destination, headline, body)


def attempt_delivery(row: VerificationCode, code: str) -> CodeDeliveryStatus:
    try:
        send_code(row, code)
    except RetryableDeliveryError as error:
        logger.warning("Delivery of code %s will be retried: %s", row.id, error)
        return CodeDeliveryStatus.PENDING
    except PermanentDeliveryError as error:
        logger.error("Delivery of code %s was refused: %s", row.id, error)
        return CodeDeliveryStatus.FAILED
    return CodeDeliveryStatus.SENT


def select_pending_codes() -> Select[VerificationCode]:
    return select(VerificationCode).where(
        VerificationCode.delivery_status == CodeDeliveryStatus.PENDING,
        VerificationCode.expires_at > get_current_time(),
    )


@shared_task
def deliver_code(code_id: uuid.UUID) -> None:
    """The row stays locked while it is sent, so a duplicate of this task skips it."""
    statement = select_pending_codes().filter_by(id=code_id).with_for_update(skip_locked=True)
    row = db.session.scalar(statement)
    if row is None:
        return
    code = generate_code()
    row.code_hash = hash_code(row, code)
    row.delivery_status = attempt_delivery(row, code)
    db.session.commit()


@shared_task
def requeue_pending_codes() -> None:
    requeue_rows(deliver_code, select_pending_codes().with_only_columns(VerificationCode.id))
