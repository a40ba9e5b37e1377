"""A vehicle that is being parted out, the donor, and the listings of its parts."""

import uuid

from sqlalchemy import func, select

from boltyard.core.database import db
from boltyard.core.errors import InvalidFieldsError
from boltyard.listings.cards import CARD_STATEMENT, fetch_cards
from boltyard.listings.models import PUBLIC_STATUSES, Listing, ListingStatus
from boltyard.listings.schemas import ListingCard

MAX_PART_COUNT = 100


def check_donor(part: Listing, donor_id: uuid.UUID | None) -> None:
    """Check a new link. An existing one outlives the part-out, so that the part stays editable."""
    if donor_id is None or donor_id == part.donor_listing_id:
        return
    donor = db.session.get(Listing, donor_id)
    if donor is None or donor is part or donor.seller_id != part.seller_id or not donor.shows_parts:
        raise InvalidFieldsError({"donorListingId": "You’re no longer parting out this car"})
    if count_parts(donor) >= MAX_PART_COUNT:
        message = f"A car can have at most {MAX_PART_COUNT} parts"
        raise InvalidFieldsError({"donorListingId": message})


def count_parts(donor: Listing) -> int:
    statement = select(func.count()).where(
        Listing.donor_listing_id == donor.id, Listing.status != ListingStatus.DELETED
    )
    return db.session.scalars(statement).one()


def list_parts(donor: Listing) -> list[ListingCard]:
    """The parts for sale, then the sold ones, each newest first."""
    if not donor.shows_parts:
        return []
    return fetch_cards(
        CARD_STATEMENT.where(
            Listing.donor_listing_id == donor.id, Listing.status.in_(PUBLIC_STATUSES)
        ).order_by(Listing.status == ListingStatus.SOLD, Listing.created_at.desc())
    )
