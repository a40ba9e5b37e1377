"""Real sockets on two gunicorn processes. HTTP requests run in the test process, a third one."""

import uuid
from contextlib import ExitStack

import pytest
import socketio
from sqlalchemy import text

from benchmarks.common.server import run_server
from boltyard.accounts.models import Role
from boltyard.core.database import db
from boltyard.core.sockets import is_origin_allowed
from tests.chat.sockets import ChatSocket
from tests.factories.accounts import UserFactory
from tests.moderation.steps import apply_action


@pytest.fixture(scope="module")
def server_ports(app, settings):  # noqa: ARG001
    with run_server(settings) as first_port, run_server(settings) as second_port:
        yield first_port, second_port


@pytest.fixture
def connect_socket(server_ports):
    with ExitStack() as stack:

        def connect_client(client, process_index=0):
            socket = ChatSocket()
            socket.connect(server_ports[process_index], client.token)
            stack.callback(socket.client.disconnect)
            return socket

        yield connect_client


def build_payload(member, text="Is it available?"):
    return {"conversationId": member.conversation_id, "clientId": uuid.uuid4().hex, "text": text}


def test_message_reaches_the_recipient_on_another_process(connect_socket, buyer, seller):
    seller_socket = connect_socket(seller.client, process_index=1)

    ack = connect_socket(buyer.client).call("message:send", build_payload(buyer))

    assert seller_socket.receive("message:new") == ack["message"]
    assert seller_socket.receive("notification:new")["target"]["id"] == buyer.conversation_id


def test_message_reaches_the_other_devices_of_its_sender(connect_socket, buyer):
    socket = connect_socket(buyer.client)

    message = buyer.send().json

    assert socket.receive("message:new") == message


def test_resend_after_a_lost_ack_is_acknowledged_and_stored_once(connect_socket, buyer, seller):
    payload = build_payload(buyer)
    lost_ack = connect_socket(buyer.client).call("message:send", payload)

    ack = connect_socket(buyer.client, process_index=1).call("message:send", payload)

    assert ack == lost_ack
    assert seller.list_messages() == [ack["message"]]
    assert seller.get_conversation()["unreadCount"] == 1


def test_messages_around_a_reconnect_arrive_once_each_in_order(connect_socket, buyer, seller):
    last_sequence = buyer.send("Before").json["sequence"]
    connect_socket(seller.client).client.disconnect()
    buyer.send("First")
    buyer.send("Second")

    socket = connect_socket(seller.client)
    missed_messages = seller.list_messages(after_sequence=last_sequence)
    buyer.send("Third")

    messages = [*missed_messages, socket.receive("message:new")]
    assert [message["text"] for message in messages] == ["First", "Second", "Third"]


def test_queued_messages_are_stored_in_the_order_of_sending(connect_socket, buyer):
    socket = connect_socket(buyer.client)
    texts = [str(index) for index in range(10)]

    for message_text in texts[:-1]:
        socket.client.emit("message:send", build_payload(buyer, message_text))
    socket.call("message:send", build_payload(buyer, texts[-1]))

    assert [message["text"] for message in buyer.list_messages()] == texts


def test_read_marker_reaches_the_sender(connect_socket, buyer, seller):
    buyer.send()
    buyer_socket = connect_socket(buyer.client, process_index=1)
    payload = {"conversationId": buyer.conversation_id, "sequence": 1}

    connect_socket(seller.client).call("conversation:read", payload)

    assert buyer_socket.receive("conversation:read") == payload | {"userId": seller.id}


def test_typing_reaches_the_other_member(connect_socket, buyer, seller):
    buyer.send()
    seller_socket = connect_socket(seller.client, process_index=1)
    payload = {"conversationId": buyer.conversation_id}

    connect_socket(buyer.client).call("typing", payload)

    assert seller_socket.receive("typing") == payload | {"userId": buyer.id}


def test_block_stops_typing(connect_socket, buyer, seller):
    buyer.send()
    seller.block(buyer)

    ack = connect_socket(buyer.client).call("typing", {"conversationId": buyer.conversation_id})

    assert ack["error"]["code"] == "recipient_unavailable"


def test_outsider_cannot_send(connect_socket, buyer, outsider):
    buyer.send()

    ack = connect_socket(outsider.client).call("message:send", build_payload(outsider))

    assert ack["error"]["code"] == "not_found"


def test_unverified_user_cannot_send(connect_socket, buyer):
    buyer.user.phone_verified = False
    db.session.commit()

    ack = connect_socket(buyer.client).call("message:send", build_payload(buyer))

    assert ack["error"]["code"] == "verification_required"


@pytest.mark.parametrize("payload", [None, "text", [], {"text": 5}, b"bytes"])
def test_malformed_payload_is_acknowledged_with_a_validation_error(connect_socket, client, payload):
    assert (
        connect_socket(client).call("message:send", payload)["error"]["code"] == "validation_failed"
    )


def test_half_of_an_emoji_is_refused_at_the_field(connect_socket, buyer):
    ack = connect_socket(buyer.client).call("message:send", build_payload(buyer, "Deal \ud83d"))

    assert list(ack["error"]["fields"]) == ["text"]


def test_socket_and_http_share_one_rate_limit(connect_socket, buyer):
    socket = connect_socket(buyer.client)
    for _ in range(60):
        buyer.send()

    error = socket.call("message:send", build_payload(buyer))["error"]

    assert error["code"] == "rate_limit_exceeded"
    assert error["retryAfterSeconds"] >= 1


def test_refused_event_leaves_no_open_transaction(connect_socket, buyer, seller, listing):
    seller.block(buyer)

    connect_socket(buyer.client).call("message:send", build_payload(buyer))

    assert db.session.scalar(text("SELECT id FROM listings FOR UPDATE NOWAIT")) == listing.id


@pytest.mark.parametrize("token", ["", "not-a-token"])
def test_invalid_token_is_refused_in_the_handshake(server_ports, token):
    socket = ChatSocket()

    with pytest.raises(socketio.exceptions.ConnectionError):
        socket.connect(server_ports[0], token)

    assert socket.receive("connect_error")["data"]["error"]["code"] == "authentication_required"


def test_connection_over_the_rate_limit_is_refused(connect_socket, server_ports, client):
    for _ in range(30):
        connect_socket(client)
    socket = ChatSocket()

    with pytest.raises(socketio.exceptions.ConnectionError):
        socket.connect(server_ports[0], client.token)

    assert socket.receive("connect_error")["data"]["error"]["code"] == "rate_limit_exceeded"


def test_sign_out_disconnects_the_session_on_every_process(connect_socket, client):
    sockets = [connect_socket(client, process_index) for process_index in (0, 1)]

    client.post("/auth/sign-out")

    assert [socket.receive("disconnect") for socket in sockets] == ["server disconnect"] * 2


def test_suspension_disconnects_the_user(connect_socket, create_client, buyer):
    socket = connect_socket(buyer.client)

    apply_action(create_client(UserFactory(role=Role.MODERATOR)), "suspend", "user", buyer.id)

    assert socket.receive("disconnect") == "server disconnect"


def test_sign_out_keeps_the_sockets_of_other_sessions(connect_socket, create_client, buyer):
    socket = connect_socket(buyer.client)

    create_client(buyer.user).post("/auth/sign-out")
    message = buyer.send().json

    assert socket.receive("message:new") == message


@pytest.mark.parametrize(
    ("origin", "is_expected_allowed"),
    [
        ("https://boltyard.example", True),
        ("http://192.0.2.7:8000", True),
        ("http://localhost:5173", False),
        ("https://boltyard.example.invalid", False),
    ],
)
def test_only_the_origin_of_the_server_is_allowed(app, origin, is_expected_allowed):
    assert is_origin_allowed(app, origin, {"HTTP_HOST": "192.0.2.7:8000"}) is is_expected_allowed
