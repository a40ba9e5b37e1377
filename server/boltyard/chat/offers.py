"""Offers. Every change of an offer is also a message, so catching up cannot miss it."""

import uuid
from collections.abc import Iterable
from http import HTTPStatus

from sqlalchemy import ColumnElement, select, true

from boltyard.accounts.models import User
from boltyard.chat.access import find_send_restriction, lock_member, parse_conversation_id
from boltyard.chat.delivery import append_message
from boltyard.chat.messages import authorize_message, find_sent_message
from boltyard.chat.models import (
    Conversation,
    ConversationMember,
    Message,
    MessageKind,
    Offer,
    OfferStatus,
)
from boltyard.chat.requests import OfferCreation
from boltyard.chat.schemas import SendRestriction
from boltyard.core.database import db
from boltyard.core.errors import ApiError, NotFoundError
from boltyard.listings.models import Listing, ListingStatus, PriceType
from boltyard.listings.signals import listing_status_changed, listing_updated, listings_deleted

MESSAGE_KINDS = {
    OfferStatus.ACCEPTED: MessageKind.OFFER_ACCEPTED,
    OfferStatus.DECLINED: MessageKind.OFFER_DECLINED,
    OfferStatus.WITHDRAWN: MessageKind.OFFER_WITHDRAWN,
    OfferStatus.CLOSED: MessageKind.OFFER_CLOSED,
}


def is_negotiable(listing: Listing) -> bool:
    return listing.status is ListingStatus.ACTIVE and listing.price_type is PriceType.NEGOTIABLE


def find_latest_offer(conversation: Conversation) -> Offer | None:
    statement = select(Offer).filter_by(conversation_id=conversation.id)
    return db.session.scalar(statement.order_by(Offer.sequence.desc()).limit(1))


def find_offer_conflict(listing: Listing, latest_offer: Offer | None) -> str | None:
    """Return the error code that refuses a new offer."""
    if not is_negotiable(listing):
        return "listing_not_negotiable"
    if latest_offer and latest_offer.status is OfferStatus.OPEN:
        return "offer_already_open"
    return None


def lock_negotiation(conversation_id: str, user: User) -> ConversationMember:
    """Lock the listing before the conversation, in the order of a listing's status change."""
    listing_id = parse_conversation_id(conversation_id).listing_id
    db.session.execute(select(Listing.id).filter_by(id=listing_id).with_for_update(read=True))
    return lock_member(conversation_id, user)


def lock_offer(offer_id: uuid.UUID, user: User) -> tuple[ConversationMember, Offer]:
    offer = db.session.scalar(
        select(Offer)
        .join(ConversationMember, ConversationMember.conversation_id == Offer.conversation_id)
        .where(Offer.id == offer_id, ConversationMember.user_id == user.id)
    )
    if offer is None:
        raise NotFoundError("Offer", offer_id)
    member = lock_negotiation(offer.conversation_id, user)
    db.session.refresh(offer)
    return member, offer


def change_offer_status(member: ConversationMember, offer: Offer, status: OfferStatus) -> None:
    """Only the sender withdraws an offer, and only the recipient answers it."""
    if (offer.sender_id == member.user_id) != (status is OfferStatus.WITHDRAWN):
        message = f"This member cannot change offer {offer.id} to status {status}"
        raise ApiError(HTTPStatus.FORBIDDEN, "offer_action_forbidden", message)
    if offer.status is not OfferStatus.OPEN:
        message = f"Offer {offer.id} has status {offer.status}"
        raise ApiError(HTTPStatus.CONFLICT, "offer_not_open", message)
    offer.status = status


def add_offer(
    sender: ConversationMember, creation: OfferCreation, countered_offer: Offer | None = None
) -> Message:
    conversation, listing = sender.conversation, sender.conversation.listing
    if code := find_offer_conflict(listing, find_latest_offer(conversation)):
        description = f"Conversation {conversation.id} accepts no new offer: {code}"
        raise ApiError(HTTPStatus.CONFLICT, code, description)
    authorize_message(sender)
    offer = Offer(
        conversation_id=conversation.id,
        sequence=conversation.last_sequence + 1,
        sender_id=sender.user_id,
        amount_cents=creation.amount_cents,
        currency=listing.currency,
        asking_price_cents=listing.price_cents,
        countered_offer_id=countered_offer.id if countered_offer else None,
    )
    message = Message(kind=MessageKind.OFFER_MADE, client_id=creation.client_id, offer=offer)
    append_message(sender, message)
    db.session.commit()
    return message


def make_offer(conversation_id: str, user: User, creation: OfferCreation) -> Message:
    sender = lock_negotiation(conversation_id, user)
    return find_sent_message(sender, creation.client_id) or add_offer(sender, creation)


def counter_offer(offer_id: uuid.UUID, user: User, creation: OfferCreation) -> Message:
    sender, offer = lock_offer(offer_id, user)
    if message := find_sent_message(sender, creation.client_id):
        return message
    change_offer_status(sender, offer, OfferStatus.COUNTERED)
    return add_offer(sender, creation, offer)


def resolve_offer(offer_id: uuid.UUID, user: User, status: OfferStatus) -> Message:
    """Accept, decline or withdraw."""
    member, offer = lock_offer(offer_id, user)
    change_offer_status(member, offer, status)
    authorize_message(member)
    message = Message(kind=MESSAGE_KINDS[status], offer=offer)
    append_message(member, message)
    db.session.commit()
    return message


def append_seller_event(seller: ConversationMember, message: Message) -> None:
    """Record a change of the listing. No restriction stops it, but a block stops its push."""
    restriction = find_send_restriction(seller)
    is_silent = restriction not in (None, SendRestriction.LISTING_UNAVAILABLE)
    append_message(seller, message, is_silent)


def close_offer(seller: ConversationMember, offer: Offer) -> None:
    offer.status = OfferStatus.CLOSED
    append_seller_event(seller, Message(kind=MESSAGE_KINDS[offer.status], offer=offer))


def list_open_offers(condition: ColumnElement[bool]) -> Iterable[Offer]:
    """`condition` selects the conversations."""
    statement = select(Offer).filter_by(status=OfferStatus.OPEN).join(Conversation)
    return db.session.scalars(statement.where(condition).order_by(Conversation.id)).all()


def close_open_offers(condition: ColumnElement[bool]) -> None:
    for offer in list_open_offers(condition):
        listing = db.session.get_one(Conversation, offer.conversation_id).listing
        close_offer(lock_member(offer.conversation_id, listing.seller), offer)


@listing_status_changed.connect
@listing_updated.connect
def close_invalid_offers(listing: Listing, **_arguments: object) -> None:
    """The sender of the signal holds the listing's lock, so no offer changes meanwhile."""
    is_invalid = Offer.currency != listing.currency if is_negotiable(listing) else true()
    close_open_offers((Conversation.listing_id == listing.id) & is_invalid)


@listings_deleted.connect
def close_offers_of_deleted_listings(_sender: object, listing_ids: list[uuid.UUID]) -> None:
    close_open_offers(Conversation.listing_id.in_(listing_ids))
