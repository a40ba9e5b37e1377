"""The other member keeps each conversation, read-only, under the anonymized name."""

from sqlalchemy import delete, select
from sqlalchemy.orm import selectinload

from boltyard.accounts.models import User
from boltyard.accounts.signals import account_deleted
from boltyard.chat.delivery import build_notification_title
from boltyard.chat.models import Block, Conversation, ConversationMember
from boltyard.chat.offers import close_open_offers
from boltyard.chat.reservations import end_reservation
from boltyard.core.database import db
from boltyard.listings.models import Listing
from boltyard.notifications.account_deletion import TitleChange, replace_titles


def release_reserved_listings(buyer: User) -> None:
    contacted_ids = select(Conversation.listing_id).filter_by(buyer_id=buyer.id)
    statement = select(Listing).where(
        Listing.id.in_(contacted_ids), Listing.reserved_for_user_id == buyer.id
    )
    for listing in db.session.scalars(statement.order_by(Listing.id).with_for_update()).all():
        end_reservation(listing)


def lock_members(user: User) -> list[ConversationMember]:
    """Lock the user's conversations and return the user's side of each."""
    is_member = (Conversation.buyer_id == user.id) | (Conversation.seller_id == user.id)
    statement = (
        select(Conversation)
        .where(is_member)
        .order_by(Conversation.id)
        .with_for_update(key_share=True)
        .options(
            selectinload(Conversation.members).joinedload(ConversationMember.conversation),
            selectinload(Conversation.listing),
        )
    )
    conversations = db.session.scalars(statement).all()
    return [
        member for each in conversations for member in each.members if member.user_id == user.id
    ]


@account_deleted.connect
def leave_conversations(_sender: object, user: User) -> None:
    release_reserved_listings(user)
    replace_titles(
        TitleChange(
            member.counterpart.user_id, member.conversation_id, build_notification_title(member)
        )
        for member in lock_members(user)
    )
    # The offers about the user's own listings close when those listings are deleted.
    close_open_offers(Conversation.buyer_id == user.id)


@account_deleted.connect
def delete_blocks(_sender: object, user: User) -> None:
    is_involved = (Block.blocker_id == user.id) | (Block.blocked_id == user.id)
    db.session.execute(delete(Block).where(is_involved))
