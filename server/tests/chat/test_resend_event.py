from unittest.mock import Mock

import pytest

from boltyard.core.sockets import socketio


@pytest.fixture
def resend_message(buyer):
    path = f"/conversations/{buyer.conversation_id}/messages"
    body = {"clientId": "first", "text": "Is it available?"}
    buyer.client.post(path, json=body)
    return lambda: buyer.client.post(path, json=body)


def test_a_resend_emits_the_message_again_and_no_notification(resend_message, monkeypatch):
    monkeypatch.setattr(socketio, "emit", Mock())

    response = resend_message()

    assert [call.args for call in socketio.emit.mock_calls] == [("message:new", response.json)]


def test_a_resend_past_the_rate_limit_succeeds_without_an_event(resend_message, monkeypatch):
    for _ in range(60):
        resend_message()
    monkeypatch.setattr(socketio, "emit", Mock())

    response = resend_message()

    assert (response.status_code, socketio.emit.call_count) == (201, 0)
