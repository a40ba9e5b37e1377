import pytest

from boltyard.accounts.contact_bans import BAN_LIFETIME
from boltyard.core.clock import get_current_time
from tests.accounts.steps import EMAIL, PHONE, post_sign_up, request_phone_code
from tests.client import get_error_code
from tests.factories.accounts import PASSWORD, UserFactory


def delete_suspended_account(client, **fields):
    UserFactory(email=EMAIL, phone=PHONE, suspended_at=get_current_time(), **fields)
    return client.post("/public/delete-account", data={"email": EMAIL, "password": PASSWORD})


def test_the_address_cannot_sign_up_again(guest_client):
    delete_suspended_account(guest_client)

    assert get_error_code(post_sign_up(guest_client, EMAIL)) == "contact_banned"


def test_the_number_cannot_verify_a_new_account(guest_client, create_phoneless_client):
    delete_suspended_account(guest_client)

    assert get_error_code(request_phone_code(create_phoneless_client())) == "contact_banned"


@pytest.mark.parametrize(("field_name", "contact"), [("email", EMAIL), ("phone", PHONE)])
def test_another_account_cannot_change_to_the_contact(guest_client, client, field_name, contact):
    delete_suspended_account(guest_client)

    response = client.post(
        f"/me/{field_name}-change", json={"password": PASSWORD, field_name: contact}
    )

    assert get_error_code(response) == "contact_banned"


def test_an_unverified_number_is_not_banned(guest_client, create_phoneless_client):
    delete_suspended_account(guest_client, phone_verified=False)

    assert request_phone_code(create_phoneless_client()).status_code == 200


def test_the_ban_expires(guest_client, clock):
    delete_suspended_account(guest_client)

    clock.shift(BAN_LIFETIME)

    assert post_sign_up(guest_client, EMAIL).status_code == 201


def test_the_deletion_page_tells_of_the_ban(guest_client):
    assert "for a year" in delete_suspended_account(guest_client).text
