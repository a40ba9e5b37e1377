import uuid
from http import HTTPStatus

from flask import Response

from boltyard.accounts.sessions import get_current_user
from boltyard.chat import blocks, inbox, messages, offers, reservations
from boltyard.chat.access import ConversationKey, load_member
from boltyard.chat.models import OfferStatus
from boltyard.chat.requests import (
    InboxQuery,
    MessageCreation,
    MessageHistoryQuery,
    MissedMessagesQuery,
    OfferCreation,
    ReadMarker,
)
from boltyard.chat.schemas import (
    BlockedUserPage,
    ChatMessage,
    ConversationDetail,
    ConversationPage,
    InboxUnreadCount,
    MessagePage,
    MissedMessages,
)
from boltyard.core.access import Access
from boltyard.core.pagination import PageQuery
from boltyard.core.routing import ApiBlueprint
from boltyard.media.models import ImageVariant
from boltyard.media.service import build_image_response

blueprint = ApiBlueprint("chat", __name__)


@blueprint.add_route("GET", "/conversations")
def list_conversations(query: InboxQuery) -> ConversationPage:
    return inbox.list_conversations(get_current_user().id, query)


@blueprint.add_route("GET", "/conversations/unread-count")
def get_inbox_unread_count() -> InboxUnreadCount:
    return inbox.count_unread(get_current_user().id)


@blueprint.add_route("GET", "/conversations/<conversation_id>")
def get_conversation(conversation_id: str) -> ConversationDetail:
    """Before the first message, the buyer gets a conversation whose lastSequence is 0."""
    return inbox.build_detail(load_member(conversation_id, get_current_user()))


@blueprint.add_route("GET", "/listings/<uuid:listing_id>/conversation")
def get_listing_conversation(listing_id: uuid.UUID) -> ConversationDetail:
    """The user's conversation as this listing's buyer, whether or not it has a message."""
    return get_conversation(str(ConversationKey(listing_id, get_current_user().id)))


@blueprint.add_route("GET", "/conversations/<conversation_id>/messages")
def list_messages(conversation_id: str, query: MessageHistoryQuery) -> MessagePage:
    member = load_member(conversation_id, get_current_user())
    items, next_cursor = messages.list_history(member, query.cursor)
    return MessagePage(items=items, next_cursor=next_cursor)


@blueprint.add_route("GET", "/conversations/<conversation_id>/missed-messages")
def list_missed_messages(conversation_id: str, query: MissedMessagesQuery) -> MissedMessages:
    member = load_member(conversation_id, get_current_user())
    items, has_more = messages.list_missed(member, query.after_sequence)
    return MissedMessages(items=items, has_more=has_more)


@blueprint.add_route(
    "POST", "/conversations/<conversation_id>/messages", Access.VERIFIED, HTTPStatus.CREATED
)
def send_message(conversation_id: str, json: MessageCreation) -> ChatMessage:
    message = messages.send_message(conversation_id, get_current_user(), json)
    return ChatMessage.model_validate(message)


@blueprint.add_route("POST", "/conversations/<conversation_id>/read")
def mark_conversation_read(conversation_id: str, json: ReadMarker) -> None:
    messages.mark_conversation_read(conversation_id, get_current_user(), json.sequence)


@blueprint.add_route("GET", "/chat-images/<uuid:image_id>/<any(large, thumbnail):variant>.jpg")
def get_chat_image_file(image_id: uuid.UUID, variant: str) -> Response:
    image = messages.load_chat_image(image_id, get_current_user())
    return build_image_response(image, ImageVariant(variant))


@blueprint.add_route(
    "POST", "/conversations/<conversation_id>/offers", Access.VERIFIED, HTTPStatus.CREATED
)
def make_offer(conversation_id: str, json: OfferCreation) -> ChatMessage:
    return ChatMessage.model_validate(offers.make_offer(conversation_id, get_current_user(), json))


@blueprint.add_route("POST", "/offers/<uuid:offer_id>/counter", Access.VERIFIED, HTTPStatus.CREATED)
def counter_offer(offer_id: uuid.UUID, json: OfferCreation) -> ChatMessage:
    return ChatMessage.model_validate(offers.counter_offer(offer_id, get_current_user(), json))


@blueprint.add_route("POST", "/offers/<uuid:offer_id>/accept", Access.VERIFIED)
def accept_offer(offer_id: uuid.UUID) -> ChatMessage:
    message = offers.resolve_offer(offer_id, get_current_user(), OfferStatus.ACCEPTED)
    return ChatMessage.model_validate(message)


@blueprint.add_route("POST", "/offers/<uuid:offer_id>/decline", Access.VERIFIED)
def decline_offer(offer_id: uuid.UUID) -> ChatMessage:
    message = offers.resolve_offer(offer_id, get_current_user(), OfferStatus.DECLINED)
    return ChatMessage.model_validate(message)


@blueprint.add_route("POST", "/offers/<uuid:offer_id>/withdraw", Access.VERIFIED)
def withdraw_offer(offer_id: uuid.UUID) -> ChatMessage:
    message = offers.resolve_offer(offer_id, get_current_user(), OfferStatus.WITHDRAWN)
    return ChatMessage.model_validate(message)


@blueprint.add_route("POST", "/conversations/<conversation_id>/reservation", Access.VERIFIED)
def reserve_listing(conversation_id: str) -> None:
    reservations.reserve_listing(conversation_id, get_current_user())


@blueprint.add_route("DELETE", "/listings/<uuid:listing_id>/reservation")
def release_listing(listing_id: uuid.UUID) -> None:
    reservations.release_listing(listing_id, get_current_user())


@blueprint.add_route("GET", "/me/blocks")
def list_blocked_users(query: PageQuery) -> BlockedUserPage:
    items, next_cursor = blocks.list_blocked_users(get_current_user().id, query.cursor)
    return BlockedUserPage(items=items, next_cursor=next_cursor)


@blueprint.add_route("PUT", "/me/blocks/<uuid:user_id>")
def block_user(user_id: uuid.UUID) -> None:
    blocks.block_user(get_current_user().id, user_id)


@blueprint.add_route("DELETE", "/me/blocks/<uuid:user_id>")
def unblock_user(user_id: uuid.UUID) -> None:
    blocks.unblock_user(get_current_user().id, user_id)
