from types import SimpleNamespace

import pytest
from sqlalchemy import func, select

from boltyard.accounts.models import User, VerificationCode
from boltyard.core.database import db
from tests.accounts.steps import (
    EMAIL,
    OTHER_PASSWORD,
    confirm_email,
    confirm_reset,
    create_client_at,
    get_last_code,
    post_sign_in,
    request_email_code,
    request_reset_code,
    sign_up,
)
from tests.client import get_error_code
from tests.factories.accounts import PASSWORD


@pytest.fixture(params=["impostor_first", "owner_first"])
def sign_ups(request, app, outbox):
    """An impostor and the owner have both signed up as EMAIL, in either order."""
    owner, impostor = app.test_client(), create_client_at(app, "203.0.113.9")
    order = [(owner, PASSWORD), (impostor, OTHER_PASSWORD)]
    codes = {}
    for client, password in order if request.param == "owner_first" else reversed(order):
        sign_up(client, password=password)
        codes[client] = get_last_code(outbox)
    return SimpleNamespace(
        owner=owner, owner_code=codes[owner], impostor=impostor, impostor_code=codes[impostor]
    )


def test_the_owner_verifies_despite_an_impostors_sign_up(sign_ups):
    assert confirm_email(sign_ups.owner, sign_ups.owner_code).json["emailVerified"]


def test_the_owner_can_sign_in_before_verifying(sign_ups, guest_client):
    assert post_sign_in(guest_client).json["user"] == sign_ups.owner.get("/me").json


def test_entering_the_code_of_the_impostors_sign_up_verifies_neither_account(sign_ups):
    confirm_email(sign_ups.owner, sign_ups.impostor_code)

    assert db.session.scalars(select(User.email_verified)).all() == [False, False]


def test_claiming_discards_the_impostors_password_session_and_code(sign_ups, guest_client):
    confirm_email(sign_ups.owner, sign_ups.owner_code)

    assert post_sign_in(guest_client, password=OTHER_PASSWORD).status_code == 401
    assert sign_ups.impostor.get("/me").status_code == 401
    assert db.session.scalars(select(VerificationCode)).all() == []


def test_a_password_reset_claims_the_address_from_every_sign_up(sign_ups, guest_client, outbox):
    request_reset_code(guest_client)

    response = confirm_reset(guest_client, get_last_code(outbox))

    assert response.json["user"]["emailVerified"]
    assert sign_ups.impostor.get("/me").status_code == 401
    assert db.session.scalar(select(func.count(User.id))) == 1


def test_a_mistyped_address_can_be_corrected_at_once(guest_client, outbox):
    client = sign_up(guest_client, "nmae@example.com")

    request_email_code(client, email=EMAIL)

    assert confirm_email(client, get_last_code(outbox)).json["email"] == EMAIL


def test_the_code_of_the_earlier_address_cannot_verify_the_corrected_one(new_client, outbox):
    request_email_code(new_client, email="other@example.com")

    assert get_error_code(confirm_email(new_client, get_last_code(outbox))) == "code_incorrect"


def test_the_reset_code_of_the_earlier_address_is_discarded(new_client, guest_client, outbox):
    request_reset_code(guest_client)

    request_email_code(new_client, email="other@example.com")

    response = confirm_reset(guest_client, get_last_code(outbox), "other@example.com")
    assert get_error_code(response) == "code_expired"


def test_a_correction_to_a_verified_address_is_refused(new_client, user):
    assert get_error_code(request_email_code(new_client, email=user.email)) == "email_taken"


def test_a_verified_address_cannot_be_replaced(client):
    assert get_error_code(request_email_code(client, email=EMAIL)) == "already_verified"
