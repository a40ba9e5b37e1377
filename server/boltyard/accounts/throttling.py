"""Sliding-window limits for codes and passwords.

These are counted in PostgreSQL rather than with `limiter`, so that several limits are checked and
counted in one transaction, and so that losing Redis grants no further guesses.
"""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, select

from boltyard.accounts.hashing import compute_keyed_hash
from boltyard.accounts.models import ThrottleEvent
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.errors import RateLimitError
from boltyard.core.transactions import acquire_advisory_lock


@dataclass(frozen=True)
class Limit:
    """At most `max_count` events with the same `key` in any `window`."""

    max_count: int
    window: timedelta
    key: tuple[object, ...]

    @property
    def key_hash(self) -> str:
        return compute_keyed_hash(self.window, *self.key)


def get_wait_seconds(limit: Limit) -> int:
    """Return the time until `limit` allows another event, or 0 if it does now."""
    now = get_current_time()
    available_at = db.session.scalar(
        select(ThrottleEvent.expires_at)
        .where(ThrottleEvent.key_hash == limit.key_hash, ThrottleEvent.expires_at > now)
        .order_by(ThrottleEvent.expires_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    return math.ceil((available_at - now).total_seconds()) if available_at else 0


def lock_limits(limits: Sequence[Limit]) -> None:
    """Serialize concurrent requests until the transaction ends. Sorting prevents deadlocks."""
    for key_hash in sorted(limit.key_hash for limit in limits):
        acquire_advisory_lock(key_hash)


def record_event(limits: Sequence[Limit]) -> list[ThrottleEvent]:
    """Count one event against every limit, or raise RateLimitError if any is exhausted."""
    lock_limits(limits)
    if wait_seconds := max(map(get_wait_seconds, limits)):
        raise RateLimitError(wait_seconds)
    now = get_current_time()
    events = [
        ThrottleEvent(key_hash=limit.key_hash, expires_at=now + limit.window) for limit in limits
    ]
    db.session.add_all(events)
    return events


def delete_events(events: Sequence[ThrottleEvent]) -> None:
    event_ids = [event.id for event in events]
    db.session.execute(delete(ThrottleEvent).where(ThrottleEvent.id.in_(event_ids)))
