"""Sending, reading and listing the messages of a conversation."""

import uuid
from collections.abc import Sequence
from contextlib import suppress
from http import HTTPStatus

from sqlalchemy import Select, bindparam, func, select

from boltyard.accounts.models import User
from boltyard.chat import limits
from boltyard.chat.access import MESSAGING_STATEMENT, load_member, lock_member, require_unrestricted
from boltyard.chat.delivery import append_message, build_notification_target, emit_message
from boltyard.chat.models import ConversationMember, Message, MessageKind
from boltyard.chat.requests import MessageCreation
from boltyard.chat.schemas import ConversationReadEvent, TypingEvent
from boltyard.core.database import db
from boltyard.core.errors import ApiError, NotFoundError, RateLimitError
from boltyard.core.rate_limits import enforce_rate_limits
from boltyard.core.sockets import emit_after_commit
from boltyard.media.models import Image, ImageVisibility
from boltyard.media.service import attach_images, build_unexpired_condition
from boltyard.notifications.service import mark_target_read

HISTORY_PAGE_SIZE = 30
MISSED_PAGE_SIZE = 100

SENT_MESSAGE_ID_STATEMENT = select(Message.id).filter_by(
    sender_id=bindparam("sender_id"), client_id=bindparam("client_id")
)


def find_sent_message(sender: ConversationMember, client_id: str) -> Message | None:
    """Checked before every other rule, so that the resend of a stored message succeeds."""
    parameters = {"sender_id": sender.user_id, "client_id": client_id}
    message_id = db.session.scalar(SENT_MESSAGE_ID_STATEMENT, parameters)
    message = db.session.get(Message, message_id) if message_id else None
    if message and message.conversation_id != sender.conversation_id:
        description = f"clientId {client_id} belongs to a message of another conversation"
        raise ApiError(HTTPStatus.CONFLICT, "client_id_conflict", description)
    return message


def authorize_message(sender: ConversationMember) -> None:
    require_unrestricted(sender)
    if sender.conversation.last_sequence == 0:
        enforce_rate_limits(limits.NEW_CONVERSATION_LIMITS, "conversations", sender.user_id)
    enforce_rate_limits(limits.MESSAGE_LIMITS, "messages", sender.user_id)


def repeat_message_event(sender: ConversationMember, message: Message) -> None:
    """The process that stored `message` may have ended between its commit and its emit."""
    with suppress(RateLimitError):
        enforce_rate_limits(limits.MESSAGE_LIMITS, "repeated_messages", sender.user_id)
        emit_message(sender, message)
        db.session.commit()


def send_message(conversation_id: str, user: User, creation: MessageCreation) -> Message:
    sender = lock_member(conversation_id, user, MESSAGING_STATEMENT)
    if message := find_sent_message(sender, creation.client_id):
        repeat_message_event(sender, message)
        return message
    authorize_message(sender)
    message = Message(
        kind=MessageKind.TEXT, client_id=creation.client_id, text=creation.text or None
    )
    if creation.image_id:
        message.kind = MessageKind.PHOTO
        [message.image] = attach_images([creation.image_id], user.id, ImageVisibility.PRIVATE)
    append_message(sender, message)
    db.session.commit()
    return message


def count_messages_after(reader: ConversationMember, sequence: int) -> int:
    statement = select(func.count()).where(
        Message.conversation_id == reader.conversation_id,
        Message.sequence > sequence,
        Message.sender_id != reader.user_id,
    )
    return db.session.scalars(statement).one()


def mark_conversation_read(conversation_id: str, user: User, sequence: int) -> None:
    """The read marker only moves forward, and never past the latest message."""
    enforce_rate_limits(limits.READ_MARKER_LIMITS, "read_markers", user.id)
    reader = lock_member(conversation_id, user, MESSAGING_STATEMENT)
    sequence = min(sequence, reader.conversation.last_sequence)
    if sequence <= reader.read_sequence:
        return
    reader.unread_count = count_messages_after(reader, sequence)
    reader.read_sequence = sequence
    if reader.unread_count == 0:
        mark_target_read(user.id, build_notification_target(reader.conversation_id))
    event = ConversationReadEvent(
        conversation_id=reader.conversation_id, user_id=user.id, sequence=sequence
    )
    emit_after_commit("conversation:read", event, [user.id, reader.counterpart.user_id])
    db.session.commit()


def announce_typing(conversation_id: str, user: User) -> None:
    """The seller learns nothing of a conversation before its first message."""
    enforce_rate_limits(limits.TYPING_LIMITS, "typing", user.id)
    member = load_member(conversation_id, user, MESSAGING_STATEMENT)
    require_unrestricted(member)
    if member.conversation.last_sequence > 0:
        event = TypingEvent(conversation_id=member.conversation.id, user_id=user.id)
        emit_after_commit("typing", event, [member.counterpart.user_id])
        db.session.commit()


def select_messages(member: ConversationMember) -> Select[Message]:
    return select(Message).filter_by(conversation_id=member.conversation.id)


def list_history(
    member: ConversationMember, cursor: str | None
) -> tuple[Sequence[Message], str | None]:
    """Return one page, newest first. A cursor is the sequence of the previous page's oldest."""
    statement = select_messages(member).order_by(Message.sequence.desc()).limit(HISTORY_PAGE_SIZE)
    if cursor is not None:
        statement = statement.where(Message.sequence < int(cursor))
    messages = db.session.scalars(statement).all()
    has_older = bool(messages) and messages[-1].sequence > 1
    return messages, str(messages[-1].sequence) if has_older else None


def list_missed(member: ConversationMember, after_sequence: int) -> tuple[Sequence[Message], bool]:
    """Return the messages that follow `after_sequence`, oldest first, and whether more follow."""
    statement = select_messages(member).where(Message.sequence > after_sequence)
    statement = statement.order_by(Message.sequence).limit(MISSED_PAGE_SIZE + 1)
    messages = db.session.scalars(statement).all()
    return messages[:MISSED_PAGE_SIZE], len(messages) > MISSED_PAGE_SIZE


def load_chat_image(image_id: uuid.UUID, user: User) -> Image:
    image = db.session.scalar(
        select(Image)
        .join(Message, Message.image_id == Image.id)
        .join(ConversationMember, ConversationMember.conversation_id == Message.conversation_id)
        .where(Image.id == image_id, ConversationMember.user_id == user.id)
        .where(build_unexpired_condition())
    )
    if image is None:
        raise NotFoundError("Image", image_id)
    return image
