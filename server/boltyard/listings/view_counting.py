"""A listing's view count rises once per viewer and UTC day."""

from celery import shared_task
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from boltyard.accounts.hashing import compute_keyed_hash
from boltyard.accounts.models import User
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.rate_limits import get_client_address
from boltyard.listings.models import Listing, ListingStatus, ListingView, ListingViewCount


def insert_view(listing: Listing, viewer: User | None) -> bool:
    """Return False if the viewer has seen the listing today. A guest is a client address."""
    day = get_current_time().date()
    key_hash = compute_keyed_hash(day, listing.id, viewer.id if viewer else get_client_address())
    statement = insert(ListingView).values(key_hash=key_hash, day=day).on_conflict_do_nothing()
    return db.session.scalar(statement.returning(ListingView.day)) is not None


def increment_view_count(listing: Listing) -> None:
    db.session.execute(
        insert(ListingViewCount)
        .values(listing_id=listing.id, view_count=1)
        .on_conflict_do_update(
            index_elements=[ListingViewCount.listing_id],
            set_={"view_count": ListingViewCount.view_count + 1},
        )
    )


def count_view(listing: Listing, viewer: User | None) -> None:
    is_seller = viewer is not None and viewer.id == listing.seller_id
    if not is_seller and listing.status is ListingStatus.ACTIVE and insert_view(listing, viewer):
        increment_view_count(listing)
        db.session.commit()


@shared_task
def delete_expired_views() -> None:
    db.session.execute(delete(ListingView).where(ListingView.day < get_current_time().date()))
    db.session.commit()
