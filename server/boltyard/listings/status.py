"""The only way in which a listing's status changes."""

from enum import StrEnum
from http import HTTPStatus

from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.errors import ApiError
from boltyard.listings.models import Listing, ListingStatus
from boltyard.listings.signals import listing_status_changed


class StatusAction(StrEnum):
    MARK_SOLD = "mark_sold"
    RELIST = "relist"
    HIDE = "hide"
    RESTORE_AS_ACTIVE = "restore_as_active"
    RESTORE_AS_SOLD = "restore_as_sold"
    DELETE = "delete"


# (action, current status) → next status
STATUS_TRANSITIONS = {
    (StatusAction.MARK_SOLD, ListingStatus.ACTIVE): ListingStatus.SOLD,
    (StatusAction.RELIST, ListingStatus.SOLD): ListingStatus.ACTIVE,
    (StatusAction.HIDE, ListingStatus.ACTIVE): ListingStatus.HIDDEN,
    (StatusAction.HIDE, ListingStatus.SOLD): ListingStatus.HIDDEN,
    (StatusAction.RESTORE_AS_ACTIVE, ListingStatus.HIDDEN): ListingStatus.ACTIVE,
    (StatusAction.RESTORE_AS_SOLD, ListingStatus.HIDDEN): ListingStatus.SOLD,
    (StatusAction.DELETE, ListingStatus.ACTIVE): ListingStatus.DELETED,
    (StatusAction.DELETE, ListingStatus.SOLD): ListingStatus.DELETED,
    (StatusAction.DELETE, ListingStatus.HIDDEN): ListingStatus.DELETED,
}


def set_next_status(listing: Listing, action: StatusAction) -> None:
    if (action, listing.status) not in STATUS_TRANSITIONS:
        message = f"Action {action} does not apply to a listing with status {listing.status}"
        raise ApiError(HTTPStatus.CONFLICT, "invalid_status_transition", message)
    listing.status = STATUS_TRANSITIONS[action, listing.status]
    if listing.status is ListingStatus.ACTIVE:
        listing.buyer_id = None
    listing.reserved_for_user_id = None
    listing.updated_at = get_current_time()


def apply_status_action(listing: Listing, action: StatusAction) -> None:
    """For every action but DELETE. The caller holds the listing's row lock and commits."""
    previous_status = listing.status
    set_next_status(listing, action)
    db.session.flush()
    listing_status_changed.send(listing, previous_status=previous_status)
