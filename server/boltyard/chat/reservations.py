"""After an accepted offer, the seller can reserve the listing for that buyer."""

import uuid
from http import HTTPStatus

from boltyard.accounts.models import User
from boltyard.chat.access import ConversationKey, load_member, lock_member
from boltyard.chat.delivery import append_message
from boltyard.chat.messages import authorize_message
from boltyard.chat.models import Message, MessageKind, Offer, OfferStatus
from boltyard.chat.offers import append_seller_event, find_latest_offer
from boltyard.core.database import db
from boltyard.core.errors import ApiError
from boltyard.listings.models import Listing, ListingStatus
from boltyard.listings.service import Permission, load_listing


def find_reservation_conflict(listing: Listing, latest_offer: Offer | None) -> str | None:
    """Return the error code that refuses a reservation."""
    if listing.status is not ListingStatus.ACTIVE:
        return "listing_unavailable"
    if listing.is_reserved:
        return "listing_reserved"
    if latest_offer is None or latest_offer.status is not OfferStatus.ACCEPTED:
        return "accepted_offer_required"
    return None


def reserve_listing(conversation_id: str, user: User) -> None:
    listing_id = load_member(conversation_id, user).conversation.listing_id
    listing = load_listing(listing_id, user, Permission.MANAGE)
    seller = lock_member(conversation_id, user)
    if listing.reserved_for_user_id == seller.conversation.buyer_id:
        return
    if code := find_reservation_conflict(listing, find_latest_offer(seller.conversation)):
        raise ApiError(HTTPStatus.CONFLICT, code, f"Listing {listing.id} was not reserved: {code}")
    authorize_message(seller)
    listing.reserved_for_user_id = seller.conversation.buyer_id
    append_message(seller, Message(kind=MessageKind.LISTING_RESERVED))
    db.session.commit()


def end_reservation(listing: Listing) -> None:
    """The caller holds the listing's row lock and commits."""
    if listing.reserved_for_user_id is None:
        return
    key = ConversationKey(listing.id, listing.reserved_for_user_id)
    seller = lock_member(str(key), listing.seller)
    listing.reserved_for_user_id = None
    append_seller_event(seller, Message(kind=MessageKind.LISTING_RELEASED))


def release_listing(listing_id: uuid.UUID, user: User) -> None:
    end_reservation(load_listing(listing_id, user, Permission.MANAGE))
    db.session.commit()
