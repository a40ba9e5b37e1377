"""The socket events that the app emits. docs/chat.md describes the protocol."""

from boltyard.accounts.sessions import get_current_user
from boltyard.chat import messages
from boltyard.chat.requests import ConversationReadPayload, MessageSendPayload, TypingPayload
from boltyard.chat.schemas import MessageAck
from boltyard.core.access import Access
from boltyard.core.sockets import create_event_handler


def send_message(payload: MessageSendPayload) -> MessageAck:
    message = messages.send_message(payload.conversation_id, get_current_user(), payload)
    return MessageAck(message=message)


def mark_read(payload: ConversationReadPayload) -> None:
    messages.mark_conversation_read(payload.conversation_id, get_current_user(), payload.sequence)


def announce_typing(payload: TypingPayload) -> None:
    messages.announce_typing(payload.conversation_id, get_current_user())


EVENT_HANDLERS = {
    "message:send": create_event_handler(send_message, MessageSendPayload, Access.VERIFIED),
    "conversation:read": create_event_handler(mark_read, ConversationReadPayload, Access.SIGNED_IN),
    "typing": create_event_handler(announce_typing, TypingPayload, Access.VERIFIED),
}
