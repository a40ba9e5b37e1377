"""A price change is stored with the edit, notified by the worker and requeued by beat."""

import uuid

from celery import shared_task
from sqlalchemy import exists, select

from boltyard.chat.blocks import list_blocked_party_ids
from boltyard.core.database import db
from boltyard.core.jobs import enqueue_after_commit, requeue_rows
from boltyard.favorites.models import Favorite, PendingPriceChange
from boltyard.listings.models import Listing, ListingStatus
from boltyard.listings.presentation import format_money, format_price
from boltyard.listings.service import Price
from boltyard.listings.signals import listing_updated
from boltyard.notifications.models import NotificationType
from boltyard.notifications.service import build_listing_target, notify_user


@listing_updated.connect
def add_pending_price_change(listing: Listing, previous_price: Price) -> None:
    if previous_price == Price(listing.price_cents, listing.currency):
        return
    if db.session.scalar(select(exists().where(Favorite.listing_id == listing.id))):
        change = PendingPriceChange(id=uuid.uuid4(), listing_id=listing.id)
        db.session.add(change)
        enqueue_after_commit(process_price_change, change.id)


def notify_price_drop(favorite: Favorite, listing: Listing) -> None:
    target = build_listing_target(listing.id)
    previous_price = format_money(favorite.lowest_price_cents, favorite.currency)
    title = f"Price drop: {format_price(listing)}, was {previous_price}"
    notify_user(favorite.user_id, NotificationType.PRICE_DROP, target, title, listing.title)


def update_lowest_prices(listing: Listing) -> None:
    """Notify each new lowest price. Amounts in different currencies are not compared."""
    excluded_user_ids = {listing.seller_id, *list_blocked_party_ids(listing.seller_id)}
    is_outdated = (Favorite.currency != listing.currency) | (
        Favorite.lowest_price_cents > listing.price_cents
    )
    statement = select(Favorite).where(Favorite.listing_id == listing.id, is_outdated)
    for favorite in db.session.scalars(statement.order_by(Favorite.id).with_for_update()).all():
        if favorite.currency == listing.currency and favorite.user_id not in excluded_user_ids:
            notify_price_drop(favorite, listing)
        favorite.lowest_price_cents, favorite.currency = listing.price_cents, listing.currency


@shared_task
def process_price_change(change_id: uuid.UUID) -> None:
    """A duplicate of this task finds the row locked or deleted, and does nothing."""
    change = db.session.get(PendingPriceChange, change_id, with_for_update={"skip_locked": True})
    if change is None:
        return
    listing = db.session.get_one(Listing, change.listing_id)
    if listing.status is ListingStatus.ACTIVE:
        update_lowest_prices(listing)
    db.session.delete(change)
    db.session.commit()


@shared_task
def requeue_pending_price_changes() -> None:
    requeue_rows(process_price_change, select(PendingPriceChange.id))
