"""What other features read about conversations."""

import uuid
from collections import Counter
from collections.abc import Collection, Sequence

from sqlalchemy import func, select

from boltyard.accounts.models import User
from boltyard.chat.models import Conversation
from boltyard.core.database import db


def count_listing_messages(listing_ids: Collection[uuid.UUID]) -> Counter[uuid.UUID]:
    """Count both members' messages, offer events included. A listing without any counts 0."""
    statement = (
        select(Conversation.listing_id, func.sum(Conversation.last_sequence))
        .where(Conversation.listing_id.in_(listing_ids))
        .group_by(Conversation.listing_id)
    )
    return Counter(dict(db.session.execute(statement).all()))


def list_listing_buyers(listing_id: uuid.UUID) -> Sequence[User]:
    """Return the users who have a conversation about the listing, the latest active first."""
    statement = (
        select(User)
        .join(Conversation, Conversation.buyer_id == User.id)
        .where(Conversation.listing_id == listing_id)
        .order_by(Conversation.last_message_at.desc())
    )
    return db.session.scalars(statement).all()
