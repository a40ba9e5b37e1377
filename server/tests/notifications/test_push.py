from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from kombu.exceptions import OperationalError

from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.integrations import (
    PermanentDeliveryError,
    RetryableDeliveryError,
    get_integrations,
)
from boltyard.notifications.models import PendingPush, PushToken
from boltyard.notifications.push import deliver_push, requeue_pending_pushes
from tests.client import get_field_errors
from tests.factories.accounts import UserFactory


def register_token(client, token="phone"):
    return client.post("/me/push-tokens", json={"token": token, "platform": "android"})


def list_pushed_tokens(outbox):
    return sorted(message.to for message in outbox.list_messages("push"))


def requeue_after(delay):
    with time_machine.travel(get_current_time() + delay):
        requeue_pending_pushes()


@pytest.fixture
def send_mock(client, monkeypatch):
    """Replaces the sender's `send` for a user with one registered token."""
    register_token(client)
    mock = Mock(return_value=[])
    monkeypatch.setattr(get_integrations().push_sender, "send", mock)
    return mock


def test_push_goes_to_each_device_once(client, create_client, user, send_notification, outbox):
    register_token(client, "phone")
    register_token(client, "phone")
    register_token(create_client(user), "tablet")

    send_notification()

    assert list_pushed_tokens(outbox) == ["phone", "tablet"]


def test_new_token_replaces_the_earlier_one_of_the_session(client, send_notification, outbox):
    register_token(client, "old")
    register_token(client, "new")

    send_notification()

    assert list_pushed_tokens(outbox) == ["new"]


def test_sign_out_stops_the_pushes(client, send_notification, outbox):
    register_token(client)

    client.post("/auth/sign-out")
    send_notification()

    assert list_pushed_tokens(outbox) == []


def test_next_user_of_a_phone_stops_the_pushes_after_an_offline_sign_out(
    client, create_client, send_notification, outbox
):
    register_token(client)

    register_token(create_client(UserFactory()))
    send_notification()

    assert list_pushed_tokens(outbox) == []


def test_pending_push_is_not_sent_to_the_next_user_of_a_phone(
    create_client, send_notification, send_mock
):
    send_mock.side_effect = RetryableDeliveryError
    send_notification()

    register_token(create_client(UserFactory()))
    requeue_after(timedelta(minutes=2))

    assert send_mock.call_count == 1


def test_muted_category_sends_no_push(client, send_notification, send_mock):
    client.patch("/me/notification-preferences", json={"priceDrops": False})

    send_notification()

    send_mock.assert_not_called()


@pytest.mark.parametrize("token", ["", "a b", "a\x00", "x" * 1025])
def test_malformed_token_is_refused(client, token):
    assert list(get_field_errors(register_token(client, token))) == ["token"]


def test_retryable_failure_is_retried_until_it_succeeds(send_notification, send_mock):
    send_mock.side_effect = [RetryableDeliveryError, []]
    send_notification()

    requeue_after(timedelta(minutes=2))
    requeue_after(timedelta(minutes=4))

    assert send_mock.call_count == 2


def test_duplicate_task_does_not_repeat_an_attempt(send_notification, send_mock):
    send_mock.side_effect = RetryableDeliveryError
    send_notification()

    deliver_push(db.session.query(PendingPush).one().id)

    assert send_mock.call_count == 1


def test_permanent_failure_is_not_retried(send_notification, send_mock):
    send_mock.side_effect = PermanentDeliveryError
    send_notification()

    requeue_after(timedelta(minutes=2))

    assert send_mock.call_count == 1


def test_push_expires_after_six_hours(send_notification, send_mock):
    send_mock.side_effect = RetryableDeliveryError
    send_notification()

    requeue_after(timedelta(hours=7))

    assert send_mock.call_count == 1
    assert db.session.query(PendingPush).count() == 0


def test_invalid_token_is_deleted(send_notification, send_mock):
    send_mock.side_effect = lambda tokens, *_arguments: tokens

    send_notification()

    assert db.session.query(PushToken).count() == 0


def test_push_survives_an_unreachable_broker(send_notification, send_mock):
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(deliver_push, "delay", Mock(side_effect=OperationalError))
        send_notification()
    send_mock.assert_not_called()

    requeue_pending_pushes()

    assert send_mock.call_count == 1
