"""Publishing stores one row. The worker matches it and sends the alerts; beat requeues both."""

import uuid

from celery import shared_task
from sqlalchemy import select

from boltyard.core.database import db
from boltyard.core.jobs import enqueue_after_commit, requeue_rows
from boltyard.listings.models import Listing
from boltyard.listings.signals import listing_published
from boltyard.saved_searches.alerts import select_due_searches, send_alert
from boltyard.saved_searches.matching import store_matches
from boltyard.saved_searches.models import PendingListingMatch, SavedSearch


@listing_published.connect
def add_pending_match(listing: Listing) -> None:
    db.session.add(PendingListingMatch(listing_id=listing.id))
    enqueue_after_commit(match_listing, listing.id)


@shared_task
def match_listing(listing_id: uuid.UUID) -> None:
    """A duplicate of this task finds the row locked or deleted, and does nothing."""
    pending = db.session.get(PendingListingMatch, listing_id, with_for_update={"skip_locked": True})
    if pending is None:
        return
    for search_id in store_matches(db.session.get_one(Listing, listing_id)):
        enqueue_after_commit(deliver_alert, search_id)
    db.session.delete(pending)
    db.session.commit()


@shared_task
def deliver_alert(search_id: uuid.UUID) -> None:
    statement = select_due_searches().filter_by(id=search_id)
    if search := db.session.scalar(statement.with_for_update(key_share=True, skip_locked=True)):
        send_alert(search)
        db.session.commit()


@shared_task
def requeue_matches_and_alerts() -> None:
    requeue_rows(match_listing, select(PendingListingMatch.listing_id))
    requeue_rows(deliver_alert, select_due_searches().with_only_columns(SavedSearch.id))
