"""Single-use codes. Callers hold the lock on the user's row."""

import hmac
from http import HTTPStatus

from sqlalchemy import delete, select

from boltyard.accounts.delivery import CODE_LIFETIME, deliver_code, hash_code
from boltyard.accounts.models import CodePurpose, User, VerificationCode
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.errors import ApiError
from boltyard.core.jobs import enqueue_after_commit

MAX_ATTEMPT_COUNT = 5


class ExpiredCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "code_expired",
            "The code expired, was used or was never requested",
            {"code": "That code has expired. Request a new one"},
        )


class ExhaustedCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "code_attempts_exceeded",
            f"The code had {MAX_ATTEMPT_COUNT} failed attempts",
            {"code": "Too many wrong tries. Request a new code"},
        )


class IncorrectCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "code_incorrect",
            "The code does not match",
            {"code": "That code isn't right. Check it and try again"},
        )


def issue_code(user: User, purpose: CodePurpose, destination: str) -> None:
    """Replace the user's code for `purpose`, and deliver the new one after the commit."""
    db.session.execute(delete(VerificationCode).filter_by(user_id=user.id, purpose=purpose))
    row = VerificationCode(
        user_id=user.id,
        purpose=purpose,
        destination=destination,
        expires_at=get_current_time() + CODE_LIFETIME,
    )
    db.session.add(row)
    db.session.flush()
    enqueue_after_commit(deliver_code, row.id)


def discard_codes(user: User) -> None:
    db.session.execute(delete(VerificationCode).filter_by(user_id=user.id))


def load_usable_code(user: User, purpose: CodePurpose) -> VerificationCode:
    """The row lock waits for a worker that has sent the code but not yet committed its hash."""
    row = db.session.scalar(
        select(VerificationCode).filter_by(user_id=user.id, purpose=purpose).with_for_update()
    )
    if row is None or row.expires_at <= get_current_time():
        raise ExpiredCodeError
    if row.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        raise ExhaustedCodeError
    return row


def consume_code(user: User, purpose: CodePurpose, code: str) -> str:
    """Delete the matching code and return the destination that it proves.

    A mismatch commits the failed attempt before raising, so call this before any other write.
    """
    row = load_usable_code(user, purpose)
    if not hmac.compare_digest(row.code_hash or "", hash_code(row, code)):
        row.failed_attempt_count += 1
        db.session.commit()
        is_exhausted = row.failed_attempt_count >= MAX_ATTEMPT_COUNT
        raise ExhaustedCodeError if is_exhausted else IncorrectCodeError
    db.session.delete(row)
    return row.destination
