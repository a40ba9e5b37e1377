import pytest

from tests.accounts.steps import (
    EMAIL,
    OTHER_PASSWORD,
    PHONE,
    confirm_email,
    confirm_phone,
    confirm_reset,
    get_last_code,
    post_sign_in,
    request_reset_code,
)
from tests.client import get_error_code, get_field_errors
from tests.factories.accounts import PASSWORD, UserFactory


def change_password(client, password=PASSWORD, new_password=OTHER_PASSWORD):
    return client.put("/me/password", json={"password": password, "newPassword": new_password})


def request_email_change(client, password=PASSWORD, email=EMAIL):
    return client.post("/me/email-change", json={"password": password, "email": email})


def request_phone_change(client, password=PASSWORD):
    return client.post("/me/phone-change", json={"password": password, "phone": PHONE})


def delete_account(client, password):
    return client.delete("/me", json={"password": password})


@pytest.mark.parametrize(
    "send_request", [change_password, request_email_change, request_phone_change, delete_account]
)
def test_a_wrong_password_is_refused_at_its_field(client, send_request):
    assert list(get_field_errors(send_request(client, "wrong password"))) == ["password"]


def test_the_password_is_not_checked_after_10_wrong_ones(client):
    for _ in range(10):
        delete_account(client, "wrong password")

    assert change_password(client).status_code == 429


def test_only_the_new_password_signs_in(client, guest_client, user):
    change_password(client)

    assert post_sign_in(guest_client, user.email, PASSWORD).status_code == 401
    assert post_sign_in(guest_client, user.email, OTHER_PASSWORD).status_code == 200


def test_a_password_change_ends_only_the_other_sessions(client, create_client, user):
    other_client = create_client(user)

    change_password(client)

    assert (client.get("/me").status_code, other_client.get("/me").status_code) == (200, 401)


def test_a_password_change_cancels_a_pending_email_change(client, outbox):
    request_email_change(client)

    change_password(client)

    assert get_error_code(confirm_email(client, get_last_code(outbox))) == "code_expired"


def test_a_short_new_password_is_refused_at_its_field(client):
    assert list(get_field_errors(change_password(client, new_password="short"))) == ["newPassword"]


@pytest.mark.parametrize("send_request", [request_email_change, request_phone_change])
def test_the_account_is_unchanged_until_the_code_is_confirmed(client, send_request):
    expected_account = client.get("/me").json

    assert send_request(client).status_code == 200
    assert client.get("/me").json == expected_account


def test_the_code_replaces_the_address(client, outbox):
    request_email_change(client, email=" Name@Example.com ")

    assert confirm_email(client, get_last_code(outbox)).json["email"] == EMAIL


def test_the_code_replaces_the_number(client, outbox):
    request_phone_change(client)

    assert confirm_phone(client, get_last_code(outbox, PHONE)).json["phone"] == PHONE


def test_a_reset_code_sent_to_the_old_address_ends_with_it(client, guest_client, outbox, user):
    request_reset_code(guest_client, user.email)
    reset_code = get_last_code(outbox, user.email)
    request_email_change(client)

    confirm_email(client, get_last_code(outbox))

    assert get_error_code(confirm_reset(guest_client, reset_code)) == "code_expired"


@pytest.mark.parametrize(
    ("send_request", "expected_errors"),
    [
        (request_email_change, {"email": "Another account uses this address"}),
        (request_phone_change, {"phone": "Another account uses this number"}),
    ],
)
def test_the_value_of_another_account_is_refused(client, send_request, expected_errors):
    UserFactory(email=EMAIL, phone=PHONE)

    assert get_field_errors(send_request(client)) == expected_errors


def test_the_current_address_is_refused(client, user):
    response = request_email_change(client, email=user.email)

    assert get_field_errors(response) == {"email": "This is already your address"}


def test_an_address_verified_by_another_account_meanwhile_is_refused(client, outbox):
    request_email_change(client)
    UserFactory(email=EMAIL)

    assert get_error_code(confirm_email(client, get_last_code(outbox))) == "email_taken"
