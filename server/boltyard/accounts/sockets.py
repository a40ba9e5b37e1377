"""A socket belongs to the session whose token is in its handshake, and ends with it."""

import uuid
from collections.abc import Sequence
from functools import partial

from flask import request
from flask_socketio import join_room
from limits import parse_many
from pydantic import Field
from socketio.exceptions import ConnectionRefusedError

from boltyard.accounts.sessions import find_session, get_current_session
from boltyard.accounts.signals import sessions_ended
from boltyard.core.access import Access, require_access
from boltyard.core.rate_limits import enforce_rate_limits
from boltyard.core.schemas import RequestModel
from boltyard.core.sockets import get_user_room, parse_payload, render_event_error, socketio
from boltyard.core.transactions import call_after_commit

CONNECTION_LIMITS = parse_many("30 per minute")


class SocketHandshake(RequestModel):
    token: str = Field(max_length=1000)


def get_session_room(session_id: uuid.UUID) -> str:
    return f"session:{session_id}"


def join_session_rooms(token: str) -> None:
    """The session is checked after the join, so one that ends meanwhile keeps no socket."""
    if session := find_session(token):
        join_room(get_session_room(session.id))
    # Every event of this socket reuses the environment, and so authenticates as a request does.
    request.environ["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    require_access(Access.SIGNED_IN)
    user_id = get_current_session().user_id
    enforce_rate_limits(CONNECTION_LIMITS, "socket_connections", user_id)
    join_room(get_user_room(user_id))


def accept_connection(auth: object = None) -> None:
    try:
        join_session_rooms(parse_payload(auth, SocketHandshake).token)
    except Exception as error:
        raise ConnectionRefusedError("Connection refused", render_event_error(error)) from error


@sessions_ended.connect
def disconnect_sessions(_sender: object, session_ids: Sequence[uuid.UUID]) -> None:
    for session_id in session_ids:
        call_after_commit(partial(socketio.close_room, get_session_room(session_id), "/"))


EVENT_HANDLERS = {"connect": accept_connection}
