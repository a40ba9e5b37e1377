import uuid

from boltyard.chat.service import list_listing_buyers
from boltyard.core.database import db
from boltyard.core.errors import InvalidFieldsError
from boltyard.listings.models import Listing
from boltyard.listings.status import StatusAction, apply_status_action


def require_conversation(listing: Listing, buyer_id: uuid.UUID) -> None:
    if buyer_id not in {buyer.id for buyer in list_listing_buyers(listing.id)}:
        raise InvalidFieldsError({"buyerId": "Choose someone who wrote to you about this listing"})


def mark_sold(listing: Listing, buyer_id: uuid.UUID | None) -> Listing:
    """The caller holds the listing's row lock."""
    if buyer_id is not None:
        require_conversation(listing, buyer_id)
    apply_status_action(listing, StatusAction.MARK_SOLD)
    listing.buyer_id = buyer_id
    db.session.commit()
    return listing
