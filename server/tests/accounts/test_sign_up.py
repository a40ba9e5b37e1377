import pytest
from sqlalchemy import func, select

from boltyard.accounts.models import User
from boltyard.core.database import db
from tests.accounts.steps import EMAIL, confirm_email, get_last_code, post_sign_up, sign_up
from tests.client import get_error_code, get_field_errors
from tests.factories.accounts import PASSWORD


def test_sign_up_returns_a_session_of_an_unverified_user(guest_client):
    response = post_sign_up(guest_client)

    me = guest_client.use_token(response.json["token"]).get("/me").json
    assert response.status_code == 201
    assert me == response.json["user"]
    assert not any([me["emailVerified"], me["phoneVerified"], me["profileCompleted"]])


@pytest.mark.usefixtures("new_client")
def test_sign_up_sends_one_email(outbox):
    assert [(message.channel, message.to) for message in outbox.list_messages()] == [
        ("email", EMAIL)
    ]


def test_sign_up_requires_accepted_terms(guest_client):
    body = {"email": EMAIL, "password": PASSWORD, "acceptedTerms": False}

    assert list(get_field_errors(guest_client.post("/auth/sign-up", json=body))) == [
        "acceptedTerms"
    ]


@pytest.mark.parametrize("password", ["", "1234567", "x" * 129])
def test_sign_up_rejects_a_password_of_invalid_length(guest_client, password):
    assert list(get_field_errors(post_sign_up(guest_client, password=password))) == ["password"]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "name",
        "name@example",
        "a\x00@example.com",
        "name@example.com\r\nBcc: other@example.com",
        "<b>@example.com",
        "🚗@example.com",
        "x" * 250 + "@example.com",
    ],
)
def test_sign_up_rejects_an_invalid_email(guest_client, email):
    assert list(get_field_errors(post_sign_up(guest_client, email))) == ["email"]


@pytest.mark.parametrize(
    ("email", "expected"),
    [
        (" Name@Example.com ", EMAIL),
        ("ｎａｍｅ＠ｅｘａｍｐｌｅ．ｃｏｍ", EMAIL),
        ("name@münchen.de", "name@xn--mnchen-3ya.de"),
        ("o'neil+parts%1@example.com", "o'neil+parts%1@example.com"),
    ],
)
def test_sign_up_normalizes_the_email(guest_client, email, expected):
    assert post_sign_up(guest_client, email).json["user"]["email"] == expected


def test_another_spelling_of_a_verified_email_creates_no_account(app, guest_client, outbox):
    confirm_email(sign_up(app.test_client(), "Name@Example.com"), get_last_code(outbox))

    response = post_sign_up(guest_client, "name@example.com ")

    assert (response.status_code, get_error_code(response)) == (409, "email_taken")
    assert db.session.scalar(select(func.count(User.id))) == 1
