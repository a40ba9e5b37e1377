"""Side effects that must not happen before the current transaction commits."""

from collections.abc import Callable

from sqlalchemy import event
from sqlalchemy.orm import Session

from boltyard.core.database import db

PENDING_CALLBACKS_KEY = "pending_callbacks"


def call_after_commit(callback: Callable[[], object]) -> None:
    """A rollback discards `callback`. It cannot use the database session."""
    db.session.info.setdefault(PENDING_CALLBACKS_KEY, []).append(callback)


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
