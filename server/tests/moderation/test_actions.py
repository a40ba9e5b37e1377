import pytest

from boltyard.listings.models import ListingStatus
from tests.client import get_error_code
from tests.factories.listings import ListingFactory
from tests.moderation.steps import (
    REASON,
    apply_action,
    list_history,
    list_queue,
    post_action,
    post_report,
)
from tests.reviews.steps import get_rating, write_review


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/moderation/queue"), ("GET", "/moderation/actions"), ("POST", "/moderation/actions")],
)
def test_an_ordinary_user_is_refused(client, method, path):
    assert get_error_code(client.open(path, method=method)) == "moderator_required"


@pytest.mark.parametrize(
    ("action_type", "expected_status"),
    [("dismiss", ListingStatus.ACTIVE), ("hide", ListingStatus.HIDDEN)],
)
def test_a_decision_resolves_the_reports(
    client, moderator_client, listing, action_type, expected_status
):
    post_report(client, "listing", listing.id)

    apply_action(moderator_client, action_type, "listing", listing.id)

    assert (list_queue(moderator_client), listing.status) == ([], expected_status)


@pytest.mark.parametrize("action_type", ["dismiss", "restore", "suspend", "reinstate"])
def test_an_inapplicable_action_is_refused(moderator_client, listing, action_type):
    response = post_action(moderator_client, action_type, "listing", listing.id)

    assert get_error_code(response) == "action_not_applicable"
    assert list_history(moderator_client) == []


def test_a_moderator_cannot_decide_on_their_own_listing(moderator, moderator_client):
    listing = ListingFactory(seller=moderator, status=ListingStatus.HIDDEN, hide_reason=REASON)

    response = post_action(moderator_client, "restore", "listing", listing.id)

    assert get_error_code(response) == "own_content"


def test_the_history_says_who_did_what(moderator_client, listing):
    apply_action(moderator_client, "hide", "listing", listing.id)
    apply_action(moderator_client, "restore", "listing", listing.id)

    history = list_history(moderator_client)

    assert [(item["type"], item["moderatorName"], item["target"]["title"]) for item in history] == [
        ("restore", "Sam Okafor", "Brand new turbo"),
        ("hide", "Sam Okafor", "Brand new turbo"),
    ]


def test_only_an_unreversed_hide_is_in_effect(moderator_client, listing, banner):
    apply_action(moderator_client, "hide", "listing", listing.id)
    apply_action(moderator_client, "restore", "listing", listing.id)
    apply_action(moderator_client, "hide", "ad", banner.id)

    history = list_history(moderator_client, isInEffect="true")

    assert [item["target"]["title"] for item in history] == ["Track day"]


@pytest.mark.parametrize("action_count", [1, 5])
def test_the_history_costs_three_queries(moderator_client, count_queries, action_count):
    for listing in ListingFactory.create_batch(action_count):
        apply_action(moderator_client, "hide", "listing", listing.id)

    assert count_queries(lambda: list_history(moderator_client)) == 3


def test_a_hidden_ad_is_not_served_until_it_is_restored(guest_client, moderator_client, banner):
    apply_action(moderator_client, "hide", "ad", banner.id)
    hidden_items = guest_client.get("/banners").json["items"]
    apply_action(moderator_client, "restore", "ad", banner.id)
    restored_items = guest_client.get("/banners").json["items"]

    assert (len(hidden_items), len(restored_items)) == (0, 1)


@pytest.fixture
def hidden_review(client, moderator_client, listing):
    review = write_review(client, listing, stars=2)
    apply_action(moderator_client, "hide", "review", review["id"])
    return review


@pytest.mark.usefixtures("hidden_review")
def test_a_hidden_review_is_shown_only_to_its_author_with_the_reason(client, listing):
    page = client.get(f"/listings/{listing.id}/reviews").json

    assert (page["items"], page["ratingCount"]) == ([], 0)
    assert page["ownReview"]["hideReason"] == REASON


def test_a_restored_review_counts_again(moderator_client, listing, hidden_review):
    apply_action(moderator_client, "restore", "review", hidden_review["id"])

    assert get_rating(listing) == (2, 1)


def test_the_author_cannot_replace_a_hidden_review(client, hidden_review):
    assert get_error_code(client.delete(f"/reviews/{hidden_review['id']}")) == "review_hidden"
