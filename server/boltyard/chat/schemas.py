"""Response bodies, and the payloads of the events that the server emits."""

import uuid
from datetime import datetime
from enum import StrEnum

from pydantic import Field, computed_field

from boltyard.accounts.schemas import PublicUser
from boltyard.chat.models import ConversationRole, MessageKind, OfferStatus
from boltyard.core.schemas import ResponseModel
from boltyard.core.settings import get_settings
from boltyard.listings.schemas import ListingCard
from boltyard.media.models import ImageVariant


class SendRestriction(StrEnum):
    """Why the user cannot write to a conversation. Each value is also a 403 error code."""

    RECIPIENT_BLOCKED = "recipient_blocked"
    # The recipient has blocked the user or deleted the account.
    RECIPIENT_UNAVAILABLE = "recipient_unavailable"
    LISTING_UNAVAILABLE = "listing_unavailable"


class ChatImage(ResponseModel):
    """The addresses need the bearer token of one of the conversation's members."""

    id: uuid.UUID
    width: int
    height: int

    @computed_field
    def url(self) -> str:
        return self.build_url(ImageVariant.LARGE)

    @computed_field
    def thumbnail_url(self) -> str:
        return self.build_url(ImageVariant.THUMBNAIL)

    def build_url(self, variant: ImageVariant) -> str:
        return f"{get_settings().public_url}/chat-images/{self.id}/{variant}.jpg"


class OfferDetail(ResponseModel):
    id: uuid.UUID
    sender_id: uuid.UUID
    amount_cents: int
    currency: str
    asking_price_cents: int
    status: OfferStatus
    countered_offer_id: uuid.UUID | None = Field(
        description="The offer that this one replaced, whose status is now `countered`"
    )


class ChatMessage(ResponseModel):
    """Also the payload of `message:new`."""

    id: uuid.UUID
    conversation_id: str
    sequence: int = Field(description="Counts from 1 within the conversation, without gaps")
    sender_id: uuid.UUID
    client_id: str | None
    kind: MessageKind
    text: str | None
    image: ChatImage | None
    offer: OfferDetail | None = Field(description="The current state, for the offer_* kinds")
    created_at: datetime


class MessageAck(ResponseModel):
    """The acknowledgement of `message:send`. A refusal is an ErrorResponse instead."""

    message: ChatMessage


class MessagePage(ResponseModel):
    items: list[ChatMessage] = Field(description="Newest first")
    next_cursor: str | None


class MissedMessages(ResponseModel):
    items: list[ChatMessage] = Field(description="Oldest first")
    has_more: bool


class ConversationSummary(ResponseModel):
    id: str = Field(description="`{listingId}_{buyerId}`")
    listing_id: uuid.UUID
    buyer_id: uuid.UUID
    seller_id: uuid.UUID
    role: ConversationRole = Field(description="The user's own role")
    listing: ListingCard
    counterpart: PublicUser
    last_message: ChatMessage | None = Field(description="Null before the first message")
    last_message_at: datetime | None
    last_sequence: int
    unread_count: int
    read_sequence: int
    counterpart_read_sequence: int


class ConversationDetail(ConversationSummary):
    latest_offer: OfferDetail | None
    send_restriction: SendRestriction | None
    can_make_offer: bool
    can_reserve: bool
    is_reserved_for_buyer: bool


class ConversationPage(ResponseModel):
    items: list[ConversationSummary]
    next_cursor: str | None


class InboxUnreadCount(ResponseModel):
    conversation_count: int
    message_count: int


class ConversationReadEvent(ResponseModel):
    """The payload of `conversation:read` from the server, sent to both members."""

    conversation_id: str
    user_id: uuid.UUID
    sequence: int


class TypingEvent(ResponseModel):
    """The payload of `typing` from the server."""

    conversation_id: str
    user_id: uuid.UUID


class BlockedUserPage(ResponseModel):
    items: list[PublicUser]
    next_cursor: str | None
