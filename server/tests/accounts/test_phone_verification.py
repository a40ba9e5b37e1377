import pytest

from tests.accounts.steps import (
    PHONE,
    confirm_phone,
    get_last_code,
    request_phone_code,
)
from tests.client import get_error_code, get_field_errors
from tests.factories.accounts import UserFactory


@pytest.fixture(name="client")
def create_default_client(create_phoneless_client):
    return create_phoneless_client()


def test_the_sms_code_verifies_the_number(client, outbox):
    request_phone_code(client)

    me = confirm_phone(client, get_last_code(outbox, PHONE)).json

    assert (me["phone"], me["phoneVerified"]) == (PHONE, True)


@pytest.mark.parametrize(
    "phone",
    [
        "+49 0151 23456789",
        " +49 (0)151-2345 6789 ",
        "＋４９１５１２３４５６７８９",
        "\u202a+49 151 23456789\u202c",
    ],
)
def test_the_number_is_normalized_to_e164(client, phone):
    assert request_phone_code(client, phone).json["destination"] == PHONE


@pytest.mark.parametrize(
    "phone", ["", "0151 23456789", "+49 151", "<b>", "+49\x00", "+19005550123"]
)
def test_a_number_that_cannot_receive_sms_is_rejected(client, phone):
    assert list(get_field_errors(request_phone_code(client, phone))) == ["phone"]


def test_another_spelling_of_a_verified_number_is_refused(client, create_phoneless_client, outbox):
    request_phone_code(client, "+49 0151 23456789")
    confirm_phone(client, get_last_code(outbox, PHONE))

    response = request_phone_code(create_phoneless_client(), "+4915123456789")

    assert (response.status_code, get_error_code(response)) == (409, "phone_taken")


def test_an_unverified_number_does_not_block_its_owner(client, create_phoneless_client, outbox):
    request_phone_code(create_phoneless_client())

    request_phone_code(client)

    assert confirm_phone(client, get_last_code(outbox, PHONE)).json["phoneVerified"]


def test_a_number_verified_meanwhile_by_another_account_is_refused(client, outbox):
    request_phone_code(client)
    UserFactory(phone=PHONE)

    assert get_error_code(confirm_phone(client, get_last_code(outbox, PHONE))) == "phone_taken"


def test_a_corrected_number_needs_its_own_code(client, outbox):
    request_phone_code(client, "+4915123456780")

    request_phone_code(client, PHONE)

    assert confirm_phone(client, get_last_code(outbox, "+4915123456780")).status_code == 422
    assert confirm_phone(client, get_last_code(outbox, PHONE)).json["phone"] == PHONE


def test_the_email_must_be_verified_first(new_client):
    assert get_error_code(request_phone_code(new_client)) == "verification_required"


def test_a_verified_number_cannot_be_replaced(create_client, user):
    assert get_error_code(request_phone_code(create_client(user))) == "already_verified"
