"""Shares are created with the listing, delivered by the worker and requeued by beat."""

import uuid

from celery import shared_task
from sqlalchemy import Select, select, update

from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.integrations import get_integrations
from boltyard.core.jobs import enqueue_after_commit, requeue_rows
from boltyard.core.transactions import commit_with_retries
from boltyard.listings.models import Listing
from boltyard.listings.signals import listing_published
from boltyard.social import service
from boltyard.social.models import NetworkShare, NetworkShareStatus

OUTCOME_COLUMN_NAMES = ["status", "failure_count", "due_at", "sent_at", "remote_id"]


@listing_published.connect
def create_shares(listing: Listing) -> None:
    shares = [
        NetworkShare(
            listing_id=listing.id,
            network=network,
            status=NetworkShareStatus.PENDING,
            due_at=get_current_time(),
        )
        for network in get_integrations().social_publishers
    ]
    listing.social_share_status = service.summarize_statuses({share.status for share in shares})
    db.session.add_all(shares)
    db.session.flush()
    for share in shares:
        enqueue_after_commit(deliver_share, share.id)


def select_due_shares() -> Select[NetworkShare]:
    return select(NetworkShare).where(NetworkShare.due_at <= get_current_time())


def store_outcome(share: NetworkShare, outcome: dict[str, object]) -> None:
    """Assigns the values again, because the rollback of an earlier attempt discarded them."""
    db.session.execute(update(NetworkShare).filter_by(id=share.id).values(outcome))
    service.update_share_status(share.listing)


@shared_task
def deliver_share(share_id: uuid.UUID) -> None:
    """A duplicate of this task finds the row locked or no longer due, and does nothing."""
    statement = select_due_shares().filter_by(id=share_id).with_for_update(skip_locked=True)
    share = db.session.scalar(statement)
    if share is None:
        return
    service.attempt_share(share)
    outcome = {name: getattr(share, name) for name in OUTCOME_COLUMN_NAMES}
    commit_with_retries(lambda: store_outcome(share, outcome))


@shared_task
def requeue_due_shares() -> None:
    share_ids = select_due_shares().with_only_columns(NetworkShare.id)
    requeue_rows(deliver_share, share_ids.order_by(NetworkShare.due_at))
