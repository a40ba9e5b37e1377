"""A listing is hidden while it has a hide_reason or its seller is suspended."""

from boltyard.listings.models import Listing, ListingStatus
from boltyard.listings.status import StatusAction, apply_status_action
from boltyard.media.models import ImageVisibility


def set_image_visibility(listing: Listing, visibility: ImageVisibility) -> None:
    for image in listing.images:
        image.visibility = visibility


def hide_listing(listing: Listing) -> None:
    listing.status_before_hide = listing.status
    apply_status_action(listing, StatusAction.HIDE)
    set_image_visibility(listing, ImageVisibility.PRIVATE)


def restore_listing(listing: Listing) -> None:
    was_sold = listing.status_before_hide is ListingStatus.SOLD
    listing.status_before_hide = None
    action = StatusAction.RESTORE_AS_SOLD if was_sold else StatusAction.RESTORE_AS_ACTIVE
    apply_status_action(listing, action)
    set_image_visibility(listing, ImageVisibility.PUBLIC)


def update_visibility(listing: Listing) -> None:
    """`listing` is not deleted. The caller holds its row lock and its seller's, and commits."""
    must_be_hidden = listing.hide_reason is not None or listing.seller.is_suspended
    is_hidden = listing.status is ListingStatus.HIDDEN
    if must_be_hidden and not is_hidden:
        hide_listing(listing)
    elif is_hidden and not must_be_hidden:
        restore_listing(listing)
