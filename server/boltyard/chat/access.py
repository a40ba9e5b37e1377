"""Who may read a conversation and who may write to it, on HTTP and on the socket."""

import uuid
from http import HTTPStatus
from typing import NamedTuple

from sqlalchemy import Select, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import defaultload, joinedload
from sqlalchemy.orm.attributes import set_committed_value

from boltyard.accounts.models import User
from boltyard.chat.blocks import get_blocker_ids
from boltyard.chat.models import Conversation, ConversationMember, ConversationRole
from boltyard.chat.schemas import SendRestriction
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.errors import ApiError, NotFoundError
from boltyard.listings.models import Listing, ListingStatus
from boltyard.listings.service import load_listing

# Statements that run for every message are built once, because building one is slow.
CONVERSATION_STATEMENT = (
    select(Conversation)
    .filter_by(id=bindparam("id"))
    .options(joinedload(Conversation.members), joinedload(Conversation.listing, innerjoin=True))
    .execution_options(populate_existing=True)
)
# Enough to send, read and type. The listing's other columns would double the cost of the load.
MESSAGING_STATEMENT = CONVERSATION_STATEMENT.options(
    defaultload(Conversation.listing).load_only(Listing.title, Listing.status)
)
LOCK_STATEMENT = (
    select(Conversation.id).filter_by(id=bindparam("id")).with_for_update(key_share=True)
)


class ConversationKey(NamedTuple):
    listing_id: uuid.UUID
    buyer_id: uuid.UUID

    def __str__(self) -> str:
        return f"{self.listing_id}_{self.buyer_id}"


def parse_conversation_id(conversation_id: str) -> ConversationKey:
    listing_id, _, buyer_id = conversation_id.partition("_")
    try:
        return ConversationKey(uuid.UUID(listing_id), uuid.UUID(buyer_id))
    except ValueError as error:
        raise NotFoundError("Conversation", repr(conversation_id)) from error


def find_member(
    key: ConversationKey, user: User, statement: Select[Conversation]
) -> ConversationMember | None:
    conversation = db.session.scalars(statement, {"id": str(key)}).unique().first()
    members = conversation.members if conversation else []
    for member in members:
        # The session holds rows weakly; without this reference it would load this one again.
        set_committed_value(member, "conversation", conversation)
    return next((member for member in members if member.user_id == user.id), None)


def load_contacted_listing(key: ConversationKey, user: User) -> Listing:
    """Only the buyer can start a conversation."""
    if key.buyer_id != user.id:
        raise NotFoundError("Conversation", key)
    listing = load_listing(key.listing_id, user)
    if listing.seller_id == user.id:
        message = f"The seller cannot start a conversation about listing {listing.id}"
        raise ApiError(HTTPStatus.FORBIDDEN, "own_listing", message)
    return listing


def build_member(user: User, role: ConversationRole) -> ConversationMember:
    return ConversationMember(
        user=user,
        user_id=user.id,
        role=role,
        read_sequence=0,
        unread_count=0,
        last_message_at=get_current_time(),
    )


def build_members(buyer: User, listing: Listing) -> list[ConversationMember]:
    return [
        build_member(buyer, ConversationRole.BUYER),
        build_member(listing.seller, ConversationRole.SELLER),
    ]


def build_initial_values(key: ConversationKey, listing: Listing) -> dict[str, object]:
    return {"id": str(key), "seller_id": listing.seller_id, "last_sequence": 0, **key._asdict()}


def load_member(
    conversation_id: str, user: User, statement: Select[Conversation] = CONVERSATION_STATEMENT
) -> ConversationMember:
    """Return `user`'s side. Before the first message, the buyer gets one that is not stored."""
    key = parse_conversation_id(conversation_id)
    if member := find_member(key, user, statement):
        return member
    listing = load_contacted_listing(key, user)
    conversation = Conversation(listing=listing, **build_initial_values(key, listing))
    conversation.members = build_members(user, listing)
    return conversation.members[0]


def lock_conversation(conversation_id: str) -> bool:
    """Return whether it exists. Load it afterwards: a join would read rows from before the wait."""
    return db.session.scalar(LOCK_STATEMENT, {"id": conversation_id}) is not None


def insert_conversation(key: ConversationKey, user: User) -> None:
    """Waits for a concurrent request that inserts the same conversation."""
    listing = load_contacted_listing(key, user)
    statement = (
        insert(Conversation).values(build_initial_values(key, listing)).on_conflict_do_nothing()
    )
    if conversation := db.session.scalar(statement.returning(Conversation)):
        conversation.members = build_members(user, listing)
        db.session.flush()
    else:
        lock_conversation(str(key))


def lock_member(
    conversation_id: str, user: User, statement: Select[Conversation] = CONVERSATION_STATEMENT
) -> ConversationMember:
    """Lock the conversation until the commit, and insert it if it is new.

    The caller adds a message to a new conversation, or does not commit.
    """
    key = parse_conversation_id(conversation_id)
    if not lock_conversation(str(key)):
        insert_conversation(key, user)
    return load_member(conversation_id, user, statement)


def find_send_restriction(member: ConversationMember) -> SendRestriction | None:
    conversation, counterpart = member.conversation, member.counterpart
    blocker_ids = get_blocker_ids(member.user_id, counterpart.user_id)
    if member.user_id in blocker_ids:
        return SendRestriction.RECIPIENT_BLOCKED
    # A deleted account is no longer verified.
    if blocker_ids or not counterpart.user.is_verified or counterpart.user.is_suspended:
        return SendRestriction.RECIPIENT_UNAVAILABLE
    status = conversation.listing.status
    # After a sale, those who were already talking still arrange the handover.
    if status is ListingStatus.ACTIVE or (
        status is ListingStatus.SOLD and conversation.last_sequence
    ):
        return None
    return SendRestriction.LISTING_UNAVAILABLE


def require_unrestricted(member: ConversationMember) -> None:
    if restriction := find_send_restriction(member):
        message = f"Conversation {member.conversation.id} accepts no message: {restriction}"
        raise ApiError(HTTPStatus.FORBIDDEN, restriction, message)
