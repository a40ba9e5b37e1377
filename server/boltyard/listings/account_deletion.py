from sqlalchemy import select, update
from sqlalchemy.orm import selectinload

from boltyard.accounts.models import User
from boltyard.accounts.signals import account_deleted
from boltyard.accounts.users import lock_user
from boltyard.core.database import db
from boltyard.listings.models import Listing, ListingStatus
from boltyard.listings.service import mark_deleted
from boltyard.listings.signals import listing_published


@account_deleted.connect
def delete_seller_listings(_sender: object, user: User) -> None:
    """Conversations keep a listing's title. Its description may hold contact details."""
    statement = select(Listing).filter_by(seller_id=user.id).order_by(Listing.id).with_for_update()
    statement = statement.options(selectinload(Listing.listing_images))
    listings = db.session.scalars(statement.execution_options(populate_existing=True)).all()
    db.session.execute(update(Listing).filter_by(seller_id=user.id).values(description=""))
    mark_deleted([listing for listing in listings if listing.status is not ListingStatus.DELETED])


@listing_published.connect
def reject_deleted_seller(listing: Listing) -> None:
    """Covers a request that was authenticated just before the deletion committed."""
    lock_user(listing.seller)
