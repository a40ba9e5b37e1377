from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import func, select

from boltyard.accounts.delivery import deliver_code, requeue_pending_codes
from boltyard.accounts.models import ThrottleEvent, User, UserSession, VerificationCode
from boltyard.accounts.sessions import SESSION_LIFETIME
from boltyard.accounts.tasks import delete_expired_account_rows
from boltyard.core.database import db
from boltyard.core.integrations import (
    PermanentDeliveryError,
    RetryableDeliveryError,
    get_integrations,
)
from tests.accounts.steps import (
    confirm_email,
    get_last_code,
    sign_up,
)


def sign_up_with_sender_error(client, error):
    with patch.object(get_integrations().email_sender, "send", side_effect=error):
        return sign_up(client)


def count_rows(model):
    return db.session.scalar(select(func.count(model.id)))


@pytest.mark.usefixtures("new_client")
def test_a_repeated_delivery_task_sends_nothing(outbox):
    deliver_code.delay(db.session.scalar(select(VerificationCode.id)))

    assert len(outbox.list_messages()) == 1


def test_beat_delivers_a_code_after_a_retryable_failure(guest_client, outbox):
    client = sign_up_with_sender_error(guest_client, RetryableDeliveryError)

    requeue_pending_codes.delay()

    assert confirm_email(client, get_last_code(outbox)).status_code == 200


def test_beat_delivers_a_code_whose_task_was_lost(guest_client, outbox):
    with patch.object(deliver_code, "delay"):
        client = sign_up(guest_client)

    requeue_pending_codes.delay()

    assert confirm_email(client, get_last_code(outbox)).status_code == 200


def test_a_permanent_failure_is_not_retried(guest_client, outbox):
    sign_up_with_sender_error(guest_client, PermanentDeliveryError)

    requeue_pending_codes.delay()

    assert outbox.list_messages() == []


def test_an_expired_code_is_not_delivered(guest_client, outbox, clock):
    sign_up_with_sender_error(guest_client, RetryableDeliveryError)
    clock.shift(timedelta(minutes=10))

    requeue_pending_codes.delay()

    assert outbox.list_messages() == []


@pytest.mark.usefixtures("clock", "new_client")
@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (VerificationCode, timedelta(minutes=10)),
        (ThrottleEvent, timedelta(days=1)),
        (User, timedelta(days=30)),
    ],
)
def test_rows_of_a_sign_up_are_deleted_after_their_lifetime(clock, model, lifetime):
    clock.shift(lifetime - timedelta(seconds=1))
    delete_expired_account_rows.delay()
    count_before_expiry = count_rows(model)

    clock.shift(1)
    delete_expired_account_rows.delay()

    assert count_before_expiry > 0
    assert count_rows(model) == 0


@pytest.mark.usefixtures("client")
def test_an_expired_session_is_deleted_and_its_user_kept(clock):
    clock.shift(SESSION_LIFETIME)

    delete_expired_account_rows.delay()

    assert (count_rows(UserSession), count_rows(User)) == (0, 1)
