from datetime import timedelta

import pytest

from tests.accounts.steps import (
    EMAIL,
    OTHER_PASSWORD,
    create_client_at,
    post_sign_in,
    sign_up,
)
from tests.client import get_error_code
from tests.concurrency import run_concurrently
from tests.factories.accounts import UserFactory


@pytest.mark.parametrize("email", ["Name@Example.com", "name@example.com "])
def test_either_spelling_of_the_email_signs_in(guest_client, email):
    user = UserFactory(email=EMAIL)

    token = post_sign_in(guest_client, email).json["token"]

    assert guest_client.use_token(token).get("/me").json["id"] == str(user.id)


@pytest.mark.parametrize(
    ("stored", "typed"),
    [("caf\u00e9 racer", "cafe\u0301 racer"), ("<b>'%&🚗\x00 text", "<b>'%&🚗\x00 text")],
)
def test_a_password_of_any_characters_signs_in(app, guest_client, stored, typed):
    sign_up(app.test_client(), password=stored)

    assert post_sign_in(guest_client, password=typed).status_code == 200


def test_an_incorrect_password_and_an_unknown_email_get_the_same_error(guest_client, user):
    incorrect_response = post_sign_in(guest_client, user.email, OTHER_PASSWORD)
    unknown_response = post_sign_in(guest_client, "unknown@example.com")

    assert get_error_code(incorrect_response) == "invalid_credentials"
    assert unknown_response.json == incorrect_response.json


def fail_sign_in(client, email, count):
    for _ in range(count):
        post_sign_in(client, email, OTHER_PASSWORD)


def test_ten_failures_block_the_client_for_15_minutes(guest_client, user, clock):
    fail_sign_in(guest_client, user.email, 10)

    blocked_response = post_sign_in(guest_client, user.email)
    clock.shift(timedelta(minutes=15))

    assert blocked_response.status_code == 429
    assert blocked_response.json["error"]["retryAfterSeconds"] == 900
    assert post_sign_in(guest_client, user.email).status_code == 200


def test_failures_from_another_address_do_not_lock_the_owner_out(app, guest_client, user):
    fail_sign_in(create_client_at(app, "203.0.113.9"), user.email, 11)

    assert post_sign_in(guest_client, user.email).status_code == 200


def test_addresses_of_one_ipv6_network_share_a_limit(app):
    fail_sign_in(create_client_at(app, "2001:db8::1"), EMAIL, 10)

    assert post_sign_in(create_client_at(app, "2001:db8::2")).status_code == 429


def test_one_client_gets_100_failures_across_accounts(guest_client):
    for index in range(100):
        post_sign_in(guest_client, f"unknown{index}@example.com")

    assert post_sign_in(guest_client).status_code == 429


def test_a_successful_sign_in_does_not_count_as_a_failure(guest_client, user):
    fail_sign_in(guest_client, user.email, 9)
    post_sign_in(guest_client, user.email)

    assert post_sign_in(guest_client, user.email).status_code == 200


def test_concurrent_guesses_do_not_exceed_the_limit(app):
    responses = run_concurrently(app, [lambda: post_sign_in(app.test_client())] * 12)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 2
