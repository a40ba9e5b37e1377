import pytest

from tests.accounts.steps import (
    EMAIL,
    OTHER_PASSWORD,
    confirm_reset,
    get_incorrect_code,
    get_last_code,
    post_sign_in,
    request_reset_code,
)
from tests.client import get_error_code
from tests.factories.accounts import PASSWORD, UserFactory


@pytest.fixture(name="user")
def create_known_user():
    return UserFactory(email=EMAIL)


@pytest.fixture
def reset_code(guest_client, user, outbox):
    request_reset_code(guest_client, user.email)
    return get_last_code(outbox)


def test_a_reset_replaces_the_password(guest_client, reset_code):
    confirm_reset(guest_client, reset_code)

    assert post_sign_in(guest_client, password=PASSWORD).status_code == 401
    assert post_sign_in(guest_client, password=OTHER_PASSWORD).status_code == 200


def test_a_reset_signs_in(guest_client, reset_code):
    token = confirm_reset(guest_client, reset_code).json["token"]

    assert guest_client.use_token(token).get("/me").status_code == 200


def test_a_reset_ends_earlier_sessions(client, guest_client, reset_code):
    confirm_reset(guest_client, reset_code)

    assert client.get("/me").status_code == 401


@pytest.mark.usefixtures("reset_code")
def test_an_incorrect_code_keeps_the_password(guest_client, outbox):
    response = confirm_reset(guest_client, get_incorrect_code(outbox))

    assert get_error_code(response) == "code_incorrect"
    assert post_sign_in(guest_client).status_code == 200


def test_a_code_cannot_reset_another_account(guest_client, reset_code):
    assert confirm_reset(guest_client, reset_code, UserFactory().email).status_code == 422


def test_an_unknown_address_gets_the_usual_response_and_no_email(guest_client, outbox):
    response = request_reset_code(guest_client)

    assert response.json == {"destination": EMAIL, "resendAfterSeconds": 30}
    assert outbox.list_messages() == []


def test_a_code_for_an_unknown_address_is_refused(guest_client):
    assert get_error_code(confirm_reset(guest_client, "123456")) == "code_expired"
