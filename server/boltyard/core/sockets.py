"""The Socket.IO server. Redis carries each event to every API process."""

import logging
import re
import uuid
from collections.abc import Callable, Iterable, Mapping
from functools import partial
from http import HTTPStatus
from typing import Any, TypeVar
from urllib.parse import urlsplit

from flask import Flask, request
from flask_socketio import SocketIO
from pydantic import BaseModel, ValidationError

from boltyard.core.access import Access, require_access
from boltyard.core.errors import (
    OUTAGE_ERRORS,
    ApiError,
    ErrorResponse,
    convert_outage_error,
    convert_validation_error,
)
from boltyard.core.log_context import start_event_log
from boltyard.core.openapi import MAX_JSON_BYTE_COUNT
from boltyard.core.settings import Settings
from boltyard.core.socket_manager import DisconnectingRedisManager
from boltyard.core.transactions import call_after_commit

logger = logging.getLogger(__name__)
# Below WARNING, Socket.IO logs each packet, the handshake's token included.
library_logger = logging.getLogger("socketio")
library_logger.setLevel(logging.WARNING)

Payload = TypeVar("Payload", bound=BaseModel)
EventHandlers = Mapping[str, Callable[..., object]]

socketio = SocketIO()


def is_origin_allowed(app: Flask, origin: str | None, environ: Mapping[str, Any]) -> bool:
    """React Native sends the origin of the address that it connects to."""
    hosts = (environ.get("HTTP_HOST"), urlsplit(app.extensions["settings"].public_url).netloc)
    if origin is None or origin.partition("://")[2] in hosts:
        return True
    pattern = app.config.get("SOCKET_ORIGIN_PATTERN")
    return pattern is not None and re.match(pattern, origin) is not None


def init_sockets(app: Flask, settings: Settings, handlers: EventHandlers) -> None:
    options: dict[str, Any] = {
        "async_mode": "gevent",
        # The events of one socket are handled in the order in which they were sent.
        "async_handlers": False,
        "logger": library_logger,
        "engineio_logger": library_logger,
        "transports": ["websocket"],
        "max_http_buffer_size": MAX_JSON_BYTE_COUNT,
        "cors_allowed_origins": partial(is_origin_allowed, app),
        "client_manager": DisconnectingRedisManager(
            settings.redis_url,
            channel=f"{settings.redis_key_prefix}socketio",
            redis_options={"socket_connect_timeout": 1, "socket_timeout": 1},
        ),
    }
    socketio.init_app(app, **options)
    socketio.on_error_default(render_event_error)
    for event_name, handler in handlers.items():
        socketio.on_event(event_name, handler)


def render_event_error(error: BaseException) -> dict[str, Any]:
    """Return the acknowledgement of a failed event, in the error format of the HTTP API."""
    if isinstance(error, OUTAGE_ERRORS):
        error = convert_outage_error(error)
    if not isinstance(error, ApiError):
        logger.error("A socket event handler failed", exc_info=error)
        status = HTTPStatus.INTERNAL_SERVER_ERROR
        error = ApiError(status, "internal_server_error", status.phrase)
    return ErrorResponse(error=error.detail).model_dump(mode="json")


def parse_payload(data: object, model: type[Payload]) -> Payload:
    try:
        return model.model_validate(data, by_name=False)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def create_event_handler(
    handle: Callable[[Payload], BaseModel | None], model: type[Payload], access: Access
) -> Callable[..., dict[str, Any]]:
    """Check access and validate as a route does. The result of `handle` is the acknowledgement."""

    def handle_event(data: object = None) -> dict[str, Any]:
        start_event_log(request.event["message"])  # type: ignore[attr-defined]
        require_access(access)
        result = handle(parse_payload(data, model))
        return result.model_dump(mode="json") if result else {}

    return handle_event


def get_user_room(user_id: uuid.UUID) -> str:
    return f"user:{user_id}"


def emit_after_commit(event_name: str, payload: BaseModel, user_ids: Iterable[uuid.UUID]) -> None:
    """Send the event to every socket of these users when the current transaction commits."""
    # An empty list of rooms would address every connected socket.
    if rooms := [get_user_room(user_id) for user_id in user_ids]:
        data = payload.model_dump(mode="json")
        # The type stubs omit that `to` accepts a list.
        call_after_commit(partial(socketio.emit, event_name, data, to=rooms))  # type: ignore[arg-type]
