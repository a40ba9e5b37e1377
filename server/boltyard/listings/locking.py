import uuid
from collections.abc import Sequence

from sqlalchemy import ColumnElement, select

from boltyard.core.database import db
from boltyard.core.errors import NotFoundError
from boltyard.listings.models import Listing


def lock_listings(*conditions: ColumnElement[bool]) -> Sequence[Listing]:
    """Reload the matching listings, whatever their status, and lock them until the commit."""
    statement = select(Listing).where(*conditions).order_by(Listing.id)
    statement = statement.with_for_update(key_share=True)
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def lock_listing(listing_id: uuid.UUID) -> Listing:
    if listings := lock_listings(Listing.id == listing_id):
        return listings[0]
    raise NotFoundError("Listing", listing_id)
