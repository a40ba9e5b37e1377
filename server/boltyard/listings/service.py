import uuid
from collections.abc import Sequence
from datetime import timedelta
from enum import Enum, auto
from http import HTTPStatus
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from boltyard.accounts.models import User
from boltyard.accounts.users import lock_user
from boltyard.core.database import db
from boltyard.core.errors import ApiError, NotFoundError
from boltyard.listings.content import merge_changes, write_content
from boltyard.listings.models import Listing, ListingStatus
from boltyard.listings.requests import ListingChanges, ListingContent, ListingCreation
from boltyard.listings.signals import listing_published, listing_updated, listings_deleted
from boltyard.listings.status import StatusAction, apply_status_action, set_next_status
from boltyard.media import service as media_service

# Conversations about a deleted listing show its cover for this long.
DELETED_IMAGE_RETENTION = timedelta(days=30)


class Permission(Enum):
    VIEW = auto()
    MANAGE = auto()


class Price(NamedTuple):
    cents: int
    currency: str


def is_visible_to(listing: Listing, user: User | None) -> bool:
    if listing.status is ListingStatus.HIDDEN:
        return user is not None and (user.id == listing.seller_id or user.is_moderator)
    return listing.status is not ListingStatus.DELETED


def load_listing(
    listing_id: uuid.UUID, user: User | None, permission: Permission = Permission.VIEW
) -> Listing:
    """Load a listing and check `user`'s access. MANAGE also locks the row until the commit."""
    options = [joinedload(Listing.seller, innerjoin=True), joinedload(Listing.view_counter)]
    if permission is Permission.VIEW:
        # Rows that are joined to a locking read can be stale once the lock is granted.
        options.append(joinedload(Listing.fitments))
    listing = db.session.get(
        Listing,
        listing_id,
        options=options,
        with_for_update={"of": Listing} if permission is Permission.MANAGE else None,
        populate_existing=True,
    )
    if listing is None or not is_visible_to(listing, user):
        raise NotFoundError("Listing", listing_id)
    if permission is Permission.MANAGE and (user is None or user.id != listing.seller_id):
        message = f"Only the seller can change listing {listing_id}"
        raise ApiError(HTTPStatus.FORBIDDEN, "seller_required", message)
    return listing


def find_submitted_listing(seller: User, idempotency_key: str) -> Listing | None:
    """Locks the seller's row, so that a concurrent request waits and then finds the listing."""
    lock_user(seller)
    statement = select(Listing).filter_by(seller_id=seller.id, idempotency_key=idempotency_key)
    return db.session.scalar(statement.with_for_update())


def create_listing(seller: User, creation: ListingCreation) -> Listing:
    key = creation.idempotency_key
    if key is not None and (submitted_listing := find_submitted_listing(seller, key)):
        # The seller may have edited the draft after the first response was lost.
        return replace_content(submitted_listing, creation)
    listing = Listing(seller_id=seller.id, idempotency_key=key)
    write_content(listing, creation)
    db.session.add(listing)
    db.session.flush()
    listing_published.send(listing)
    db.session.commit()
    return listing


def replace_content(listing: Listing, content: ListingContent) -> Listing:
    if listing.status is ListingStatus.HIDDEN:
        message = f"Listing {listing.id} is hidden and cannot be edited"
        raise ApiError(HTTPStatus.CONFLICT, "listing_hidden", message)
    previous_price = Price(listing.price_cents, listing.currency)
    write_content(listing, content)
    db.session.flush()
    listing_updated.send(listing, previous_price=previous_price)
    db.session.commit()
    return listing


def update_listing(listing: Listing, changes: ListingChanges) -> Listing:
    return replace_content(listing, merge_changes(listing, changes))


def change_status(listing: Listing, action: StatusAction) -> Listing:
    apply_status_action(listing, action)
    db.session.commit()
    return listing


def mark_deleted(listings: Sequence[Listing]) -> None:
    """The caller holds the listings' row locks and commits."""
    for listing in listings:
        set_next_status(listing, StatusAction.DELETE)
        # A draft that still holds the key publishes a new listing.
        listing.idempotency_key = None
        media_service.expire_images(listing.images, DELETED_IMAGE_RETENTION)
    db.session.flush()
    listings_deleted.send(listing_ids=[listing.id for listing in listings])


def delete_listing(listing: Listing) -> None:
    mark_deleted([listing])
    db.session.commit()
