from datetime import timedelta

import pytest

from boltyard.core.clock import get_current_time
from boltyard.listings.cards import load_cards
from boltyard.listings.models import ListingStatus
from tests.billing.steps import post_purchase
from tests.client import get_error_code, get_field_errors
from tests.factories.listings import ListingFactory
from tests.listings.payloads import post_listing, publish_listing
from tests.moderation.steps import REASON, apply_action, list_history, post_action


@pytest.fixture
def published_listing(client):
    return publish_listing(client, idempotencyKey="draft-1")


@pytest.fixture
def hidden_path(moderator_client, published_listing):
    """The path of `published_listing`, once it is hidden."""
    apply_action(moderator_client, "hide", "listing", published_listing["id"])
    return f"/listings/{published_listing['id']}"


def test_a_hidden_listing_leaves_public_view(guest_client, hidden_path):
    assert guest_client.get(hidden_path).status_code == 404
    assert guest_client.get("/listings").json["items"] == []


def test_the_owner_sees_the_reason(client, hidden_path):
    [item] = client.get("/me/listings?status=hidden").json["items"]

    assert client.get(hidden_path).json["hideReason"] == item["hideReason"] == REASON


@pytest.mark.usefixtures("hidden_path")
def test_the_owner_is_notified_of_the_reason(client):
    [notification] = client.get("/notifications").json["items"]

    assert notification["title"] == "Your listing was hidden"
    assert notification["body"].endswith(REASON)


def test_hide_requires_a_reason(moderator_client, listing):
    response = post_action(moderator_client, "hide", "listing", listing.id, reason="  ")

    assert get_field_errors(response) == {"reason": "Give a reason"}


@pytest.mark.usefixtures("hidden_path")
def test_the_public_photo_urls_stop_working(guest_client, published_listing):
    image = published_listing["images"][0]

    statuses = [guest_client.get(image[name]).status_code for name in ("url", "thumbnailUrl")]

    assert statuses == [404, 404]


def test_a_card_that_others_may_see_has_no_photo_url():
    listing = ListingFactory(status=ListingStatus.HIDDEN)

    [card] = load_cards([listing.id])

    assert (card.thumbnail_url, card.cover_url) == (None, None)


def test_the_owner_and_moderators_get_working_private_urls(client, moderator_client, hidden_path):
    urls = [
        client.get(hidden_path).json["images"][0]["url"],
        client.get("/me/listings?status=hidden").json["items"][0]["thumbnailUrl"],
        moderator_client.get(hidden_path).json["coverUrl"],
        list_history(moderator_client)[0]["target"]["thumbnailUrl"],
    ]

    responses = [client.get(url) for url in urls]

    assert {(each.status_code, each.cache_control.private) for each in responses} == {(200, True)}


def test_a_private_url_expires(client, hidden_path, time_machine):
    url = client.get(hidden_path).json["coverUrl"]

    time_machine.move_to(get_current_time() + timedelta(hours=2))

    assert client.get(url).status_code == 404


def test_a_private_url_needs_its_signature(client, hidden_path):
    url = client.get(hidden_path).json["coverUrl"]

    assert client.get(url.replace("/large.jpg", "x/large.jpg")).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("PATCH", "", {"title": "Another title"}),
        ("POST", "/relist", None),
        ("POST", "/mark-sold", {}),
    ],
)
def test_the_owner_cannot_change_a_hidden_listing(client, hidden_path, method, suffix, body):
    response = client.open(hidden_path + suffix, method=method, json=body)

    assert (response.status_code, client.get(hidden_path).json["status"]) == (409, "hidden")


def test_the_owner_cannot_feature_a_hidden_listing(moderator_client, seller_client, listing):
    apply_action(moderator_client, "hide", "listing", listing.id)

    assert post_purchase(seller_client, listing).status_code == 409


@pytest.mark.usefixtures("hidden_path")
def test_the_owner_cannot_resubmit_the_draft(client):
    assert get_error_code(post_listing(client, idempotencyKey="draft-1")) == "listing_hidden"


def test_the_owner_cannot_reuse_the_photos(client, published_listing, hidden_path):
    client.delete(hidden_path)

    response = post_listing(client, imageIds=[published_listing["images"][0]["id"]])

    assert get_error_code(response) == "images_missing"


def test_restore_serves_the_listing_and_its_photos_again(
    guest_client, moderator_client, published_listing, hidden_path
):
    apply_action(moderator_client, "restore", "listing", published_listing["id"])

    listing = guest_client.get(hidden_path).json
    assert "hideReason" not in listing
    assert listing["images"] == published_listing["images"]
    assert guest_client.get(listing["coverUrl"]).status_code == 200


@pytest.mark.parametrize("status", [ListingStatus.ACTIVE, ListingStatus.SOLD])
def test_restore_returns_to_the_previous_status(moderator_client, status):
    listing = ListingFactory(status=status)
    apply_action(moderator_client, "hide", "listing", listing.id)

    apply_action(moderator_client, "restore", "listing", listing.id)

    assert listing.status is status


def test_a_deleted_listing_cannot_be_restored(
    client, moderator_client, published_listing, hidden_path
):
    client.delete(hidden_path)

    response = post_action(moderator_client, "restore", "listing", published_listing["id"])

    assert get_error_code(response) == "action_not_applicable"
    assert list_history(moderator_client, isInEffect="true") == []
