"""Ordering among transactions, and between one and the side effects that it cannot roll back."""

import time
from collections.abc import Callable

from sqlalchemy import event, func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from boltyard.core.database import db

PENDING_CALLBACKS_KEY = "pending_callbacks"
MAX_COMMIT_ATTEMPT_COUNT = 240
COMMIT_RETRY_INTERVAL_SECONDS = 0.5


def acquire_advisory_lock(key: str) -> None:
    """Wait for any other transaction that holds `key`, and hold it until this one ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def call_after_commit(callback: Callable[[], object]) -> None:
    """A rollback discards `callback`. It cannot use the database session."""
    db.session.info.setdefault(PENDING_CALLBACKS_KEY, []).append(callback)


def commit_with_retries(write: Callable[[], object]) -> None:
    """Record a completed delivery through a database restart, so that beat does not repeat it."""
    for attempt_number in range(1, MAX_COMMIT_ATTEMPT_COUNT + 1):
        try:
            write()
            db.session.commit()
            return
        except OperationalError:
            if attempt_number == MAX_COMMIT_ATTEMPT_COUNT:
                raise
            db.session.rollback()
            time.sleep(COMMIT_RETRY_INTERVAL_SECONDS)


@event.listens_for(db.session, "after_commit")
def run_pending_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(PENDING_CALLBACKS_KEY, []):
        callback()


@event.listens_for(db.session, "after_rollback")
def discard_pending_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(PENDING_CALLBACKS_KEY, None)
