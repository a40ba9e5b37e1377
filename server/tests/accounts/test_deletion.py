from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import Text, cast, func, or_, select

from boltyard.accounts.models import User
from boltyard.accounts.tasks import delete_expired_account_rows
from boltyard.core.database import db
from boltyard.core.errors import ApiError
from boltyard.core.integrations import RetryableDeliveryError
from boltyard.listings.account_deletion import reject_deleted_seller
from boltyard.listings.models import ListingStatus, PriceType
from tests.accounts.steps import (
    EMAIL,
    PHONE,
    confirm_email,
    confirm_phone,
    get_last_code,
    post_sign_in,
    request_phone_code,
    request_reset_code,
    sign_up,
)
from tests.chat.members import ChatMember
from tests.factories.accounts import PASSWORD, UserFactory
from tests.factories.listings import ListingFactory

NAME = "Zephyrine Quill"
BUSINESS_NAME = "Quillworks Salvage"
PUSH_TOKEN = "device-of-the-deleted-user"
PERSONAL_VALUES = [NAME, BUSINESS_NAME, EMAIL, PHONE, PUSH_TOKEN]


@pytest.fixture(name="user")
def create_known_user():
    return UserFactory(display_name=NAME, email=EMAIL, phone=PHONE)


@pytest.fixture
def create_members(create_client):
    """Return a function that creates a listing, and returns its buyer's and seller's sides."""

    def create(buyer, seller):
        listing = ListingFactory(seller=seller, title="Turbo", price_type=PriceType.NEGOTIABLE)
        conversation_id = f"{listing.id}_{buyer.id}"
        return [ChatMember(user, create_client(user), conversation_id) for user in (buyer, seller)]

    return create


def delete_account(client):
    response = client.delete("/me", json={"password": PASSWORD})
    assert response.status_code == 204, response.text


def register_push_token(client, token):
    client.post("/me/push-tokens", json={"token": token, "platform": "ios"})


def post_review(client, listing):
    review = {"stars": 5, "text": "Just as described."}
    assert client.post(f"/listings/{listing.id}/reviews", json=review).status_code == 201


def list_columns_containing(values):
    """Every column is cast to text, which covers arrays and JSON."""
    return {
        str(column)
        for table in db.metadata.tables.values()
        for column in table.columns
        if db.session.scalar(
            select(func.count()).where(
                or_(*(cast(column, Text).icontains(value) for value in values))
            )
        )
    }


def test_no_column_keeps_a_personal_value(client, user, create_members, monkeypatch):
    failure = Mock(side_effect=RetryableDeliveryError("The gateway is down"))
    monkeypatch.setattr("boltyard.notifications.push.send_push", failure)
    own_buyer, other_seller = create_members(user, UserFactory())
    other_buyer, own_seller = create_members(UserFactory(), user)
    ListingFactory(seller=user, description=f"Call {NAME} on {PHONE}")
    register_push_token(client, PUSH_TOKEN)
    register_push_token(other_seller.client, "another-device")
    request_reset_code(client)
    own_buyer.make_offer()
    post_review(client, ListingFactory())
    client.patch("/me", json={"businessName": BUSINESS_NAME, "businessType": "shop"})
    other_buyer.make_offer()
    own_seller.send("Let me think about it")
    expected_columns = {"notifications.title", "pending_pushes.title", "push_tokens.token"}
    assert expected_columns <= list_columns_containing(PERSONAL_VALUES)

    delete_account(client)

    assert list_columns_containing(PERSONAL_VALUES) == set()


def test_every_session_ends(client, create_client, user):
    other_client = create_client(user)

    delete_account(client)

    assert (client.get("/me").status_code, other_client.get("/me").status_code) == (401, 401)


def test_the_password_no_longer_signs_in(client, guest_client):
    delete_account(client)

    assert post_sign_in(guest_client).status_code == 401


def test_the_address_and_number_are_free_for_a_new_sign_up(client, guest_client, outbox):
    delete_account(client)

    confirm_email(sign_up(guest_client), get_last_code(outbox))
    request_phone_code(guest_client)

    assert confirm_phone(guest_client, get_last_code(outbox, PHONE)).json["phoneVerified"]


def test_an_unverified_sign_up_can_be_deleted(new_client):
    delete_account(new_client)

    assert list_columns_containing([EMAIL]) == set()


@pytest.mark.parametrize("status", ListingStatus)
def test_a_listing_of_any_status_is_deleted(client, user, status):
    listing = ListingFactory(seller=user, status=status)

    delete_account(client)

    assert listing.status is ListingStatus.DELETED


def test_a_listing_that_is_published_during_the_deletion_is_refused(client, user):
    delete_account(client)

    with pytest.raises(ApiError, match="was deleted"):
        reject_deleted_seller(ListingFactory(seller=user))


def test_a_review_stays_without_its_authors_name(client, guest_client):
    listing = ListingFactory()
    post_review(client, listing)

    delete_account(client)

    [review] = guest_client.get(f"/listings/{listing.id}/reviews").json["items"]
    assert (review["stars"], review["author"]["displayName"]) == (5, "Deleted user")


@pytest.mark.parametrize("deleted_index", [0, 1], ids=["buyer", "seller"])
def test_the_other_member_keeps_a_read_only_conversation(user, create_members, deleted_index):
    members = create_members(user, UserFactory())
    members[0].send("Still for sale?")
    other_member = members[1 - deleted_index]

    delete_account(members[deleted_index].client)

    assert other_member.list_inbox()[0]["counterpart"]["displayName"] == "Deleted user"
    assert other_member.list_messages()[0]["text"] == "Still for sale?"
    assert other_member.send().status_code == 403


@pytest.mark.parametrize("deleted_index", [0, 1], ids=["buyer", "seller"])
def test_an_open_offer_closes(user, create_members, deleted_index):
    members = create_members(user, UserFactory())
    members[0].make_offer()

    delete_account(members[deleted_index].client)

    assert members[1 - deleted_index].get_conversation()["latestOffer"]["status"] == "closed"


def test_a_listing_reserved_for_the_user_is_released(client, user, create_members):
    buyer, seller = create_members(user, UserFactory())
    seller.answer_offer(buyer.make_offer().json["offer"]["id"], "accept")
    assert seller.reserve().status_code == 204

    delete_account(client)

    assert not seller.get_conversation()["isReservedForBuyer"]


def test_the_user_leaves_the_block_lists_of_others(client, user, create_members):
    buyer, seller = create_members(user, UserFactory())
    seller.block(buyer)

    delete_account(client)

    assert seller.client.get("/me/blocks").json["items"] == []


def test_the_removal_of_unverified_sign_ups_keeps_the_anonymized_row(client, user, clock):
    user_id = user.id
    delete_account(client)
    clock.shift(timedelta(days=31))

    delete_expired_account_rows()

    assert db.session.scalar(select(User.display_name).filter_by(id=user_id)) == "Deleted user"
