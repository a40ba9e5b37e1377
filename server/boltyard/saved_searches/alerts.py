"""The first match notifies at once. Those that follow within ALERT_INTERVAL share one alert."""

import uuid
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import Select, exists, or_, select, update

from boltyard.chat.blocks import list_blocked_party_ids
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.listings.models import Listing, ListingStatus
from boltyard.listings.presentation import format_price
from boltyard.notifications.models import NotificationTargetType, NotificationType
from boltyard.notifications.schemas import NotificationTarget
from boltyard.notifications.service import notify_user
from boltyard.saved_searches.models import SavedSearch, SavedSearchMatch

ALERT_INTERVAL = timedelta(minutes=10)


def build_target(search_id: uuid.UUID) -> NotificationTarget:
    return NotificationTarget(type=NotificationTargetType.SAVED_SEARCH, id=str(search_id))


def select_due_searches() -> Select[SavedSearch]:
    has_pending_match = exists().where(
        SavedSearchMatch.saved_search_id == SavedSearch.id, SavedSearchMatch.is_alert_pending
    )
    has_interval_passed = or_(
        SavedSearch.last_alert_at.is_(None),
        SavedSearch.last_alert_at <= get_current_time() - ALERT_INTERVAL,
    )
    return select(SavedSearch).where(has_pending_match, has_interval_passed)


def claim_pending_listings(search: SavedSearch) -> Sequence[Listing]:
    """Clear the pending flags, and return the listings that are still of interest, newest first."""
    listing_ids = db.session.scalars(
        update(SavedSearchMatch)
        .where(SavedSearchMatch.saved_search_id == search.id, SavedSearchMatch.is_alert_pending)
        .values(is_alert_pending=False)
        .returning(SavedSearchMatch.listing_id)
    ).all()
    statement = select(Listing).where(
        Listing.id.in_(listing_ids),
        Listing.status == ListingStatus.ACTIVE,
        Listing.seller_id.not_in(list_blocked_party_ids(search.user_id)),
    )
    return db.session.scalars(statement.order_by(Listing.created_at.desc())).all()


def format_alert(search: SavedSearch, listings: Sequence[Listing]) -> tuple[str, str]:
    """Return the title and the body."""
    newest, count = listings[0], len(listings)
    if count == 1:
        return f"New match for “{search.name}”", f"{newest.title} · {format_price(newest)}"
    return f"{count} new matches for “{search.name}”", f"{newest.title} and {count - 1} more"


def send_alert(search: SavedSearch) -> None:
    """The caller holds the row lock of `search` and commits."""
    listings = claim_pending_listings(search)
    if search.is_muted or not listings:
        return
    title, body = format_alert(search, listings)
    target = build_target(search.id)
    notify_user(search.user_id, NotificationType.SAVED_SEARCH_MATCH, target, title, body)
    search.last_alert_at = get_current_time()
