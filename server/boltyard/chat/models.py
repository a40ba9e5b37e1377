import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from boltyard.accounts.models import User
from boltyard.core.database import Base, Entity
from boltyard.listings.models import Listing
from boltyard.media.models import Image

MAX_MESSAGE_LENGTH = 2000


class ConversationRole(StrEnum):
    BUYER = "buyer"
    SELLER = "seller"


class MessageKind(StrEnum):
    TEXT = "text"
    PHOTO = "photo"
    OFFER_MADE = "offer_made"
    OFFER_ACCEPTED = "offer_accepted"
    OFFER_DECLINED = "offer_declined"
    OFFER_WITHDRAWN = "offer_withdrawn"
    OFFER_CLOSED = "offer_closed"
    LISTING_RESERVED = "listing_reserved"
    LISTING_RELEASED = "listing_released"


class OfferStatus(StrEnum):
    OPEN = "open"
    COUNTERED = "countered"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"
    # The listing stopped taking offers before an answer.
    CLOSED = "closed"


class Conversation(Base):
    """Every write to a conversation holds this row's lock."""

    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint("id = listing_id::text || '_' || buyer_id::text", name="id_format"),
        CheckConstraint("buyer_id <> seller_id", name="members_differ"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    listing_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("listings.id"), index=True)
    buyer_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    seller_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The sequence of the latest message, and so the number of messages.
    last_sequence: Mapped[int]
    last_message_at: Mapped[datetime | None]

    listing: Mapped[Listing] = relationship()
    members: Mapped[list["ConversationMember"]] = relationship(back_populates="conversation")
    last_message: Mapped["Message | None"] = relationship(
        primaryjoin="and_(Conversation.id == foreign(Message.conversation_id),"
        " Conversation.last_sequence == foreign(Message.sequence))",
        viewonly=True,
    )


class ConversationMember(Entity):
    """One user's side of a conversation, and a row of that user's Inbox."""

    __tablename__ = "conversation_members"
    __table_args__ = (
        UniqueConstraint("conversation_id", "role"),
        Index("ix_conversation_members_inbox", "user_id", "last_message_at", "id"),
        Index("ix_conversation_members_role_inbox", "user_id", "role", "last_message_at", "id"),
        Index(
            "ix_conversation_members_unread",
            "user_id",
            "unread_count",
            postgresql_where=text("unread_count > 0"),
        ),
        CheckConstraint("read_sequence >= 0 AND unread_count >= 0", name="counter_range"),
    )

    conversation_id: Mapped[str] = mapped_column(ForeignKey("conversations.id"))
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    role: Mapped[ConversationRole]
    read_sequence: Mapped[int]
    unread_count: Mapped[int]
    # A copy of the conversation's, so that one index scan returns an Inbox page.
    last_message_at: Mapped[datetime]

    conversation: Mapped[Conversation] = relationship(back_populates="members")
    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def counterpart(self) -> "ConversationMember":
        return next(member for member in self.conversation.members if member is not self)


class Offer(Entity):
    __tablename__ = "offers"
    __table_args__ = (
        Index(
            "uq_offers_open",
            "conversation_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        UniqueConstraint("conversation_id", "sequence"),
        CheckConstraint("amount_cents BETWEEN 1 AND 100000000", name="amount_range"),
    )

    conversation_id: Mapped[str] = mapped_column(ForeignKey("conversations.id"))
    # The sequence of the message that made the offer.
    sequence: Mapped[int]
    sender_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    amount_cents: Mapped[int]
    # The listing's currency and price when the offer was made.
    currency: Mapped[str]
    asking_price_cents: Mapped[int]
    status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.OPEN)
    countered_offer_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("offers.id"))


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
        Index("uq_messages_image_id", "image_id", unique=True),
        CheckConstraint(
            f"char_length(text) BETWEEN 1 AND {MAX_MESSAGE_LENGTH}", name="text_length"
        ),
        CheckConstraint("kind <> 'text' OR text IS NOT NULL", name="text_present"),
        CheckConstraint(
            "starts_with(kind::text, 'offer_') = (offer_id IS NOT NULL)", name="offer_present"
        ),
    )

    conversation_id: Mapped[str] = mapped_column(ForeignKey("conversations.id"))
    # Counts from 1 without gaps, in commit order.
    sequence: Mapped[int]
    sender_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    # Null for a message that the server wrote.
    client_id: Mapped[str | None]
    kind: Mapped[MessageKind]
    text: Mapped[str | None]
    image_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("images.id", ondelete="SET NULL"))
    offer_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("offers.id"))

    image: Mapped[Image | None] = relationship(lazy="joined")
    offer: Mapped[Offer | None] = relationship(lazy="joined")


class Block(Entity):
    __tablename__ = "blocks"
    __table_args__ = (
        UniqueConstraint("blocker_id", "blocked_id"),
        CheckConstraint("blocker_id <> blocked_id", name="users_differ"),
    )

    blocker_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    blocked_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )

    blocked: Mapped[User] = relationship(foreign_keys=blocked_id, lazy="joined", innerjoin=True)
