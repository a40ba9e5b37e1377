"""An outcome is ACCEPTED or the error code. A refused connection refuses every event."""

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from benchmarks.common.server import run_server
from boltyard.features import SOCKET_EVENT_HANDLERS
from tests.authorization.routes.chat import MESSAGE
from tests.authorization.table import ByRole
from tests.chat.sockets import ChatSocket

ACCEPTED = "accepted"
SIGNED_IN = ByRole(
    guest="authentication_required",
    unverified=ACCEPTED,
    suspended="authentication_required",
    blocked=ACCEPTED,
    other=ACCEPTED,
    moderator=ACCEPTED,
    owner=ACCEPTED,
)
OWNER = SIGNED_IN._replace(
    unverified="not_found", blocked="not_found", other="not_found", moderator="not_found"
)
VERIFIED_OWNER = OWNER._replace(unverified="verification_required")
NEW_BUYER = SIGNED_IN._replace(
    unverified="verification_required", blocked="recipient_unavailable", owner="own_listing"
)

PRIVATE_ID = "{buyer.conversation_id}"
NEW_ID = "{listing[id]}_{user.id}"

EVENTS = [
    ("conversation:read", PRIVATE_ID, {"sequence": 1}, OWNER),
    ("message:send", PRIVATE_ID, MESSAGE, VERIFIED_OWNER),
    ("message:send", NEW_ID, MESSAGE, NEW_BUYER),
    ("typing", PRIVATE_ID, {}, VERIFIED_OWNER),
    ("typing", NEW_ID, {}, NEW_BUYER),
]


@pytest.fixture(scope="module")
def server_port(app):
    with run_server(app.extensions["settings"]) as server_port:
        yield server_port


def emit_event(server_port, token, event_name, payload):
    socket = ChatSocket()
    try:
        socket.connect(server_port, token or "")
    except SocketConnectionError:
        return socket.receive("connect_error")["data"]["error"]["code"]
    acknowledgement = socket.call(event_name, payload)
    socket.client.disconnect()
    return acknowledgement["error"]["code"] if "error" in acknowledgement else ACCEPTED


def test_every_event_has_an_entry():
    assert set(SOCKET_EVENT_HANDLERS) == {"connect"} | {event[0] for event in EVENTS}


@pytest.mark.parametrize(("event_name", "conversation_id", "fields", "expected_outcomes"), EVENTS)
def test_each_role_gets_its_outcome(
    scenario, server_port, event_name, conversation_id, fields, expected_outcomes
):
    outcomes = []
    for user, client in zip(scenario.users, scenario.clients, strict=True):
        payload = fields | {"conversationId": scenario.fill_template(conversation_id, user)}
        outcomes.append(emit_event(server_port, client.token, event_name, payload))

    assert ByRole(*outcomes) == expected_outcomes
