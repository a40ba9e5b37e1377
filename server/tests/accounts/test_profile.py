import pytest

from boltyard.accounts.schemas import PublicUser
from tests.client import get_error_code, get_field_errors
from tests.factories.accounts import UserFactory

BUSINESS = {"businessName": "South Bay Performance", "businessType": "shop"}


def test_a_display_name_completes_the_profile(create_client):
    client = create_client(UserFactory(profile_completed=False))

    client.patch("/me", json={"displayName": "  Marco   Reyes "})

    me = client.get("/me").json
    assert (me["displayName"], me["profileCompleted"]) == ("Marco Reyes", True)


@pytest.mark.parametrize("name", ["<b>Bob</b>", 'O\'Neil "100%" & Sons 🚗', "森 健二"])
def test_a_display_name_stays_text(client, name):
    client.patch("/me", json={"displayName": name})

    assert client.get("/me").json["displayName"] == name


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"displayName": " "}, "displayName"),
        ({"displayName": "\u200b"}, "displayName"),
        ({"displayName": "a\x00"}, "displayName"),
        ({"displayName": "x" * 51}, "displayName"),
        (BUSINESS | {"businessName": "x" * 81}, "businessName"),
        ({"businessName": "Mori Garage"}, "businessType"),
        ({"businessType": "shop"}, "businessName"),
        ({"role": "moderator"}, "role"),
        ({"phoneVerified": True}, "phoneVerified"),
    ],
)
def test_an_invalid_update_names_the_field(client, body, expected_field):
    assert list(get_field_errors(client.patch("/me", json=body))) == [expected_field]


def test_a_business_name_and_type_make_a_business_profile(client):
    me = client.patch("/me", json=BUSINESS).json

    assert me.items() >= (BUSINESS | {"isBusiness": True}).items()


def test_omitted_fields_keep_their_values(client):
    client.patch("/me", json=BUSINESS)

    assert client.patch("/me", json={"displayName": "Dana"}).json.items() >= BUSINESS.items()


@pytest.mark.parametrize("name", [None, " "])
def test_an_empty_business_name_ends_the_business_profile(client, name):
    client.patch("/me", json=BUSINESS)

    me = client.patch("/me", json={"businessName": name}).json

    assert (me["isBusiness"], me["businessName"], me["businessType"]) == (False, None, None)


def test_the_profile_needs_a_verified_email(new_client):
    response = new_client.patch("/me", json={"displayName": "Dana"})

    assert get_error_code(response) == "verification_required"


def test_a_public_user_has_no_contact_details(user):
    text = PublicUser.model_validate(user).model_dump_json()

    assert user.email not in text
    assert user.phone not in text
