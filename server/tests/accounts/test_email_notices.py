from unittest.mock import patch

from boltyard.accounts.email_notices import build_body, deliver_notice, requeue_pending_notices
from boltyard.core.integrations import RetryableDeliveryError, get_integrations
from tests.accounts.steps import EMAIL, confirm_email, get_last_code
from tests.factories.accounts import PASSWORD


def request_change_code(client, outbox):
    client.post("/me/email-change", json={"password": PASSWORD, "email": EMAIL})
    return get_last_code(outbox)


def list_notice_recipients(outbox):
    return [message.to for message in outbox.list_messages() if build_body() in message.body]


def test_the_previous_address_is_told_of_a_change(client, user, outbox):
    previous_email = user.email

    confirm_email(client, request_change_code(client, outbox))

    assert list_notice_recipients(outbox) == [previous_email]


def test_a_sign_up_sends_no_notice(new_client, outbox):
    confirm_email(new_client, get_last_code(outbox))

    assert list_notice_recipients(outbox) == []


def test_a_failed_notice_is_retried_until_it_is_sent(client, user, outbox):
    previous_email = user.email
    code = request_change_code(client, outbox)
    error = RetryableDeliveryError("The mail server is unreachable")
    with patch.object(get_integrations().email_sender, "send", side_effect=error):
        confirm_email(client, code)

    requeue_pending_notices()
    requeue_pending_notices()

    assert list_notice_recipients(outbox) == [previous_email]


def test_a_deleted_account_has_no_pending_notice(client, outbox):
    with patch.object(deliver_notice, "delay"):
        confirm_email(client, request_change_code(client, outbox))

    client.delete("/me", json={"password": PASSWORD})
    requeue_pending_notices()

    assert list_notice_recipients(outbox) == []
