from boltyard.core.clock import get_current_time
from tests.accounts.steps import post_sign_in
from tests.factories.accounts import PASSWORD, UserFactory

PATH = "/public/delete-account"


def submit_form(client, email, password=PASSWORD):
    return client.post(PATH, data={"email": email, "password": password})


def test_a_guest_gets_the_form(guest_client):
    assert "Delete my account" in guest_client.get(PATH).text


def test_the_form_deletes_the_account(guest_client, user):
    response = submit_form(guest_client, f" {user.email.upper()} ")

    assert "Your account is deleted" in response.text
    assert user.display_name == "Deleted user"


def test_a_suspended_user_can_delete_the_account(guest_client):
    user = UserFactory(suspended_at=get_current_time())

    submit_form(guest_client, user.email)

    assert user.deleted_at is not None


def test_a_wrong_password_keeps_the_account(guest_client, user):
    response = submit_form(guest_client, user.email, "wrong password")

    assert (response.status_code, user.deleted_at) == (401, None)


def test_a_wrong_password_keeps_the_typed_address(guest_client, user):
    response = submit_form(guest_client, user.email, "wrong password")

    assert f'value="{user.email}"' in response.text


def test_an_invalid_address_is_explained(guest_client):
    response = submit_form(guest_client, '"><b>')

    assert "Enter an e-mail address like" in response.text


def test_markup_in_the_address_is_escaped(guest_client):
    response = submit_form(guest_client, '"><b>')

    assert "<b>" not in response.text


def test_failed_sign_ins_count_against_the_form(guest_client, user):
    for _ in range(10):
        post_sign_in(guest_client, user.email, "wrong password")

    response = submit_form(guest_client, user.email)

    assert (response.status_code, user.deleted_at) == (429, None)
    assert "Try again in 15 min." in response.text
