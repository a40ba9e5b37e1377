"""The one way in which a message of any kind enters a conversation and reaches its members."""

from sqlalchemy import bindparam, case, update

from boltyard.chat.models import ConversationMember, Message, MessageKind
from boltyard.chat.schemas import ChatMessage
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.sockets import emit_after_commit
from boltyard.listings.presentation import format_money
from boltyard.notifications.models import NotificationTargetType, NotificationType
from boltyard.notifications.schemas import NotificationTarget
from boltyard.notifications.service import notify_user

NOTIFICATION_TEMPLATES = {
    MessageKind.TEXT: "{text}",
    MessageKind.PHOTO: "Sent a photo",
    MessageKind.OFFER_MADE: "Offered {amount}",
    MessageKind.OFFER_ACCEPTED: "Accepted your offer of {amount}",
    MessageKind.OFFER_DECLINED: "Declined your offer of {amount}",
    MessageKind.OFFER_WITHDRAWN: "Withdrew the offer of {amount}",
    MessageKind.OFFER_CLOSED: "The offer of {amount} is no longer open",
    MessageKind.LISTING_RESERVED: "Reserved this listing for you",
    MessageKind.LISTING_RELEASED: "This listing is no longer reserved for you",
}
MEMBERS_UPDATE_STATEMENT = (
    update(ConversationMember)
    .filter_by(conversation_id=bindparam("message_conversation_id"))
    .values(
        last_message_at=bindparam("message_created_at"),
        unread_count=ConversationMember.unread_count
        + case((ConversationMember.user_id == bindparam("sender_id"), 0), else_=1),
    )
    .execution_options(dml_strategy="core_only")
)


def build_notification_target(conversation_id: str) -> NotificationTarget:
    return NotificationTarget(type=NotificationTargetType.CONVERSATION, id=conversation_id)


def build_notification_title(sender: ConversationMember) -> str:
    sender_name = sender.user.business_name or sender.user.display_name
    return f"{sender_name} · {sender.conversation.listing.title}"


def notify_recipient(sender: ConversationMember, message: Message) -> None:
    is_written = message.kind in (MessageKind.TEXT, MessageKind.PHOTO)
    offer = message.offer
    amount = format_money(offer.amount_cents, offer.currency) if offer else None
    notify_user(
        sender.counterpart.user_id,
        NotificationType.MESSAGE if is_written else NotificationType.OFFER,
        build_notification_target(message.conversation_id),
        title=build_notification_title(sender),
        body=NOTIFICATION_TEMPLATES[message.kind].format(text=message.text, amount=amount),
    )


def update_members(message: Message) -> None:
    """Move both Inbox rows to the top and count the message as unread. Loaded rows stay stale."""
    parameters = {
        "message_conversation_id": message.conversation_id,
        "message_created_at": message.created_at,
        "sender_id": message.sender_id,
    }
    db.session.execute(MEMBERS_UPDATE_STATEMENT, parameters)


def emit_message(sender: ConversationMember, message: Message) -> None:
    payload = ChatMessage.model_validate(message)
    emit_after_commit("message:new", payload, [sender.user_id, sender.counterpart.user_id])


def append_message(sender: ConversationMember, message: Message, is_silent: bool = False) -> None:
    """The caller holds the conversation's lock and commits. `is_silent` omits the notification."""
    conversation = sender.conversation
    conversation.last_sequence += 1
    message.conversation_id = conversation.id
    message.sequence = conversation.last_sequence
    message.sender_id = sender.user_id
    message.created_at = conversation.last_message_at = get_current_time()
    db.session.add(message)
    db.session.flush()
    update_members(message)
    emit_message(sender, message)
    if not is_silent:
        notify_recipient(sender, message)
