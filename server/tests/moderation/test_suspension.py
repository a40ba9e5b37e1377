from functools import partial

import pytest

from boltyard.accounts.deletion import erase_account
from boltyard.accounts.models import Role
from boltyard.listings.models import ListingStatus
from tests.accounts.steps import confirm_reset, get_last_code, post_sign_in, request_reset_code
from tests.chat.members import ChatMember
from tests.client import get_error_code
from tests.concurrency import run_concurrently
from tests.factories.accounts import PASSWORD, UserFactory
from tests.factories.listings import ListingFactory
from tests.listings.payloads import build_listing_body
from tests.moderation.steps import apply_action, list_history, post_action


@pytest.fixture
def suspend_user(moderator_client, user):
    return partial(apply_action, moderator_client, "suspend", "user", user.id)


@pytest.fixture
def reinstate_user(moderator_client, user):
    return partial(apply_action, moderator_client, "reinstate", "user", user.id)


def test_suspension_ends_the_sessions(client, suspend_user):
    suspend_user()

    assert client.get("/me").status_code == 401


def test_sign_in_is_refused_until_reinstatement(guest_client, user, suspend_user, reinstate_user):
    suspend_user()
    refusal = post_sign_in(guest_client, user.email, PASSWORD)
    reinstate_user()

    assert (refusal.status_code, get_error_code(refusal)) == (403, "account_suspended")
    assert post_sign_in(guest_client, user.email, PASSWORD).status_code == 200


def test_an_incorrect_password_does_not_reveal_the_suspension(guest_client, user, suspend_user):
    suspend_user()

    response = post_sign_in(guest_client, user.email, "not the password")

    assert get_error_code(response) == "invalid_credentials"


def test_a_password_reset_is_refused(guest_client, user, outbox, suspend_user):
    password_hash = user.password_hash
    suspend_user()
    request_reset_code(guest_client, user.email)

    response = confirm_reset(guest_client, get_last_code(outbox, user.email), user.email)

    assert (get_error_code(response), user.password_hash) == ("account_suspended", password_hash)


def test_the_listings_and_page_leave_public_view(guest_client, user, suspend_user):
    listing = ListingFactory(seller=user)

    suspend_user()

    assert guest_client.get("/listings").json["items"] == []
    assert guest_client.get(f"/listings/{listing.id}").status_code == 404
    assert guest_client.get(f"/sellers/{user.id}").status_code == 404


def test_reinstatement_returns_each_listing_to_its_status(user, suspend_user, reinstate_user):
    statuses = [ListingStatus.ACTIVE, ListingStatus.SOLD, ListingStatus.DELETED]
    listings = [ListingFactory(seller=user, status=status) for status in statuses]
    suspend_user()

    reinstate_user()

    assert [listing.status for listing in listings] == statuses


def test_a_listing_hidden_during_the_suspension_stays_hidden(
    moderator_client, user, suspend_user, reinstate_user
):
    listing = ListingFactory(seller=user)
    suspend_user()
    apply_action(moderator_client, "hide", "listing", listing.id)

    reinstate_user()

    assert listing.status is ListingStatus.HIDDEN


def test_restore_does_not_publish_the_listing_of_a_suspended_seller(
    moderator_client, user, suspend_user
):
    listing = ListingFactory(seller=user)
    apply_action(moderator_client, "hide", "listing", listing.id)
    suspend_user()

    apply_action(moderator_client, "restore", "listing", listing.id)

    assert listing.status is ListingStatus.HIDDEN


def test_listings_published_during_the_suspension_request_are_not_public(
    app, create_client, guest_client, user, suspend_user
):
    clients = [create_client(user) for _ in range(5)]
    actions = [partial(each.post, "/listings", json=build_listing_body(each)) for each in clients]

    run_concurrently(app, [*actions, suspend_user])

    assert guest_client.get("/listings").json["items"] == []


def test_a_suspended_buyer_cannot_be_messaged(user, client, listing, seller_client, suspend_user):
    conversation_id = f"{listing.id}_{user.id}"
    ChatMember(user, client, conversation_id).send()
    suspend_user()

    response = ChatMember(listing.seller, seller_client, conversation_id).send()

    assert get_error_code(response) == "recipient_unavailable"


def test_a_moderator_cannot_be_suspended(moderator_client):
    other_moderator = UserFactory(role=Role.MODERATOR)

    response = post_action(moderator_client, "suspend", "user", other_moderator.id)

    assert get_error_code(response) == "moderator_protected"


def test_a_deleted_account_has_no_suspension_in_effect(moderator_client, user, suspend_user):
    suspend_user()

    erase_account(user)

    assert list_history(moderator_client, isInEffect="true") == []
