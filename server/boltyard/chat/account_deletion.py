"""The other member keeps each conversation, read-only, under the anonymized name."""

from sqlalchemy import delete, select

from boltyard.accounts.models import User
from boltyard.accounts.signals import account_deleted
from boltyard.chat.access import lock_member
from boltyard.chat.delivery import build_notification_target, build_notification_title
from boltyard.chat.models import Block, Conversation, ConversationMember, OfferStatus
from boltyard.chat.offers import close_offer, find_latest_offer
from boltyard.chat.reservations import end_reservation
from boltyard.core.database import db
from boltyard.listings.models import Listing
from boltyard.notifications.account_deletion import replace_titles


def release_reserved_listings(buyer: User) -> None:
    contacted_ids = select(Conversation.listing_id).filter_by(buyer_id=buyer.id)
    statement = select(Listing).where(
        Listing.id.in_(contacted_ids), Listing.reserved_for_user_id == buyer.id
    )
    for listing in db.session.scalars(statement.order_by(Listing.id).with_for_update()).all():
        end_reservation(listing)


def leave_conversation(conversation_id: str, user: User) -> None:
    member = lock_member(conversation_id, user)
    target = build_notification_target(conversation_id)
    replace_titles(member.counterpart.user_id, target, build_notification_title(member))
    # The offers about the user's own listings close when those listings are deleted.
    if member.conversation.buyer_id == user.id:
        offer = find_latest_offer(member.conversation)
        if offer and offer.status is OfferStatus.OPEN:
            close_offer(member.counterpart, offer)


@account_deleted.connect
def leave_conversations(_sender: object, user: User) -> None:
    release_reserved_listings(user)
    conversation_ids = select(ConversationMember.conversation_id).filter_by(user_id=user.id)
    for conversation_id in sorted(db.session.scalars(conversation_ids)):
        leave_conversation(conversation_id, user)


@account_deleted.connect
def delete_blocks(_sender: object, user: User) -> None:
    is_involved = (Block.blocker_id == user.id) | (Block.blocked_id == user.id)
    db.session.execute(delete(Block).where(is_involved))
