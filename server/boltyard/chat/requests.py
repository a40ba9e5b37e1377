"""Request bodies, and the payloads of the events that the app emits."""

import uuid
from typing import Annotated, Self

from pydantic import Field, StrictInt, model_validator

from boltyard.chat.models import MAX_MESSAGE_LENGTH, ConversationRole
from boltyard.core.errors import InvalidFieldsError
from boltyard.core.pagination import PageQuery
from boltyard.core.schemas import MultilineText, RequestModel, replace_error_message
from boltyard.listings.fields import MAX_PRICE_CENTS

MAX_SEQUENCE = 2**31 - 1

ClientId = Annotated[
    str,
    Field(
        pattern=r"^[A-Za-z0-9_-]{1,64}$",
        description="Unique among the sender's messages. A repeat returns the first message",
    ),
]
ConversationId = Annotated[str, Field(max_length=73)]
MessageSequence = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]
MessageText = Annotated[
    MultilineText,
    Field(max_length=MAX_MESSAGE_LENGTH),
    replace_error_message(f"Use at most {MAX_MESSAGE_LENGTH:,} characters"),
]


class InboxQuery(PageQuery):
    role: ConversationRole | None = Field(default=None, description="The user's own role")


class MessageHistoryQuery(RequestModel):
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,9}$")


class MissedMessagesQuery(RequestModel):
    after_sequence: MessageSequence


class MessageCreation(RequestModel):
    """A text, a photo uploaded to POST /images, or a photo with a caption."""

    client_id: ClientId
    text: MessageText | None = None
    image_id: uuid.UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and self.image_id is None:
            raise InvalidFieldsError({"text": "Write a message"})
        return self


class MessageSendPayload(MessageCreation):
    """The payload of `message:send`."""

    conversation_id: ConversationId


class ReadMarker(RequestModel):
    sequence: MessageSequence = Field(description="Of the latest message that the user has seen")


class ConversationReadPayload(ReadMarker):
    """The payload of `conversation:read` from the app."""

    conversation_id: ConversationId


class TypingPayload(RequestModel):
    """The payload of `typing` from the app."""

    conversation_id: ConversationId


class OfferCreation(RequestModel):
    client_id: ClientId
    amount_cents: Annotated[
        StrictInt,
        Field(ge=1, le=MAX_PRICE_CENTS, description="Minor units of the listing's currency"),
        replace_error_message("Enter an amount above zero and within the price limit"),
    ]
