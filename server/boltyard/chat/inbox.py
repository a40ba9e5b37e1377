"""A user's conversations as the Inbox and the Chat screen show them."""

import uuid

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload, selectinload

from boltyard.chat.access import find_send_restriction
from boltyard.chat.models import Conversation, ConversationMember, ConversationRole
from boltyard.chat.offers import find_latest_offer, find_offer_conflict
from boltyard.chat.requests import InboxQuery
from boltyard.chat.reservations import find_reservation_conflict
from boltyard.chat.schemas import (
    ConversationDetail,
    ConversationPage,
    ConversationSummary,
    InboxUnreadCount,
)
from boltyard.core.database import db
from boltyard.core.pagination import fetch_newest_page
from boltyard.listings.models import Listing

INBOX_LOAD_OPTION = selectinload(ConversationMember.conversation).options(
    joinedload(Conversation.members),
    joinedload(Conversation.last_message),
    joinedload(Conversation.listing, innerjoin=True).selectinload(Listing.listing_images),
)


def build_summary(member: ConversationMember) -> ConversationSummary:
    conversation = member.conversation
    return ConversationSummary(
        id=conversation.id,
        listing_id=conversation.listing_id,
        buyer_id=conversation.buyer_id,
        seller_id=conversation.seller_id,
        role=member.role,
        listing=conversation.listing,
        counterpart=member.counterpart.user,
        last_message=conversation.last_message,
        last_message_at=conversation.last_message_at,
        last_sequence=conversation.last_sequence,
        unread_count=member.unread_count,
        read_sequence=member.read_sequence,
        counterpart_read_sequence=member.counterpart.read_sequence,
    )


def build_detail(member: ConversationMember) -> ConversationDetail:
    listing = member.conversation.listing
    offer = find_latest_offer(member.conversation)
    restriction = find_send_restriction(member)
    is_seller = member.role is ConversationRole.SELLER
    return ConversationDetail(
        **dict(build_summary(member)),
        latest_offer=offer,
        send_restriction=restriction,
        can_make_offer=not (restriction or find_offer_conflict(listing, offer)),
        can_reserve=is_seller and not (restriction or find_reservation_conflict(listing, offer)),
        is_reserved_for_buyer=listing.reserved_for_user_id == member.conversation.buyer_id,
    )


def list_conversations(user_id: uuid.UUID, query: InboxQuery) -> ConversationPage:
    statement = select(ConversationMember).filter_by(user_id=user_id).options(INBOX_LOAD_OPTION)
    if query.role is not None:
        statement = statement.filter_by(role=query.role)
    members, next_cursor = fetch_newest_page(
        statement, ConversationMember.last_message_at, ConversationMember.id, query.cursor
    )
    return ConversationPage(items=list(map(build_summary, members)), next_cursor=next_cursor)


def count_unread(user_id: uuid.UUID) -> InboxUnreadCount:
    statement = select(func.count(), func.sum(ConversationMember.unread_count)).where(
        ConversationMember.user_id == user_id, ConversationMember.unread_count > 0
    )
    conversation_count, message_count = db.session.execute(statement).one()
    return InboxUnreadCount(conversation_count=conversation_count, message_count=message_count or 0)
