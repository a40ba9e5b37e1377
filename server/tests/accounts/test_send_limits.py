import pytest

from tests.accounts.steps import (
    PHONE,
    confirm_email,
    create_client_at,
    get_last_code,
    post_sign_up,
    request_email_code,
    request_phone_code,
    request_reset_code,
)
from tests.concurrency import run_concurrently
from tests.factories.accounts import UserFactory

pytestmark = pytest.mark.usefixtures("clock")


def test_sign_up_reports_the_resend_interval(guest_client):
    assert post_sign_up(guest_client).json["resendAfterSeconds"] == 30


def test_an_early_resend_reports_the_remaining_time(new_client, clock, outbox):
    clock.shift(12)

    response = request_email_code(new_client)

    assert (response.status_code, response.json["error"]["retryAfterSeconds"]) == (429, 18)
    assert len(outbox.list_messages()) == 1


def test_an_account_gets_five_codes_an_hour_across_destinations(create_phoneless_client):
    client = create_phoneless_client()

    responses = [request_phone_code(client, f"+491512345678{index}") for index in range(6)]

    assert responses[4].json["resendAfterSeconds"] == 3600
    assert responses[5].status_code == 429


def test_a_refused_correction_keeps_the_address_and_its_code(new_client, outbox):
    for index in range(1, 6):
        request_email_code(new_client, email=f"name{index}@example.com")

    response = confirm_email(new_client, get_last_code(outbox, "name4@example.com"))

    assert response.json["email"] == "name4@example.com"


def test_one_client_cannot_exhaust_the_codes_of_a_destination(app, guest_client):
    stranger_client = create_client_at(app, "203.0.113.9")

    statuses = [post_sign_up(stranger_client).status_code for _ in range(6)]

    assert statuses == [201] * 5 + [429]
    assert post_sign_up(guest_client).status_code == 201


def test_a_destination_gets_30_codes_a_day_across_clients(app):
    clients = [create_client_at(app, f"203.0.113.{index}") for index in range(31)]

    statuses = [request_reset_code(client).status_code for client in clients]

    assert statuses == [200] * 30 + [429]


def test_a_client_gets_100_codes_an_hour_across_destinations(guest_client):
    emails = [f"name{index}@example.com" for index in range(101)]

    statuses = [request_reset_code(guest_client, email).status_code for email in emails]

    assert statuses == [200] * 100 + [429]


def test_concurrent_requests_send_one_code(app, user, outbox):
    email = user.email

    run_concurrently(app, [lambda: request_reset_code(app.test_client(), email)] * 5)

    assert len(outbox.list_messages()) == 1


def test_probing_for_registered_numbers_is_limited(create_phoneless_client):
    UserFactory(phone=PHONE)
    client = create_phoneless_client()

    statuses = [request_phone_code(client).status_code for _ in range(31)]

    assert statuses == [409] * 30 + [429]
