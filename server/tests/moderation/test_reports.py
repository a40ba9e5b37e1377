import uuid

import pytest

from tests.chat.members import ChatMember
from tests.client import get_error_code, get_field_errors
from tests.factories.accounts import UserFactory
from tests.factories.listings import ListingFactory
from tests.factories.reviews import ReviewFactory
from tests.moderation.steps import apply_action, list_queue, post_report
from tests.reviews.steps import write_review


def test_the_queue_describes_each_type_of_target(client, moderator_client, listing, banner):
    post_report(client, "listing", listing.id)
    post_report(client, "review", ReviewFactory(listing=listing, stars=1).id)
    post_report(client, "user", UserFactory(display_name="Rex").id)
    post_report(client, "ad", banner.id)

    titles = [item["target"]["title"] for item in list_queue(moderator_client)]

    assert titles == ["Track day", "Rex", "1 star on Brand new turbo", "Brand new turbo"]


def test_reports_of_one_target_form_one_item(create_client, moderator_client, listing):
    for index, reason in enumerate(["scam", *["stolen"] * 5]):
        post_report(create_client(UserFactory()), "listing", listing.id, reason, note=str(index))

    [item] = list_queue(moderator_client)

    assert (item["reportCount"], item["reasons"]) == (6, ["stolen", "scam"])
    assert [report["note"] for report in item["latestReports"]] == ["5", "4", "3", "2", "1"]


def test_a_repeated_report_adds_nothing(client, moderator_client, listing):
    post_report(client, "listing", listing.id, "scam")

    response = post_report(client, "listing", listing.id, "spam")

    [item] = list_queue(moderator_client)
    assert (response.status_code, item["reportCount"], item["reasons"]) == (204, 1, ["scam"])


def test_a_dismissed_target_can_be_reported_again(client, moderator_client, listing):
    post_report(client, "listing", listing.id)
    apply_action(moderator_client, "dismiss", "listing", listing.id)

    post_report(client, "listing", listing.id)

    assert [item["reportCount"] for item in list_queue(moderator_client)] == [1]


@pytest.mark.parametrize("target_type", ["listing", "review", "user", "ad"])
def test_an_unknown_target_is_not_found(client, target_type):
    assert post_report(client, target_type, uuid.uuid4()).status_code == 404


def test_a_user_cannot_report_their_own_listing(seller_client, listing):
    assert get_error_code(post_report(seller_client, "listing", listing.id)) == "own_content"


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"reason": "boring"}, {"reason": "Choose a reason"}),
        ({"reason": "flagged_term"}, {"reason": "Choose a reason"}),
        ({"note": "a" * 501}, {"note": "Use at most 500 characters"}),
    ],
)
def test_invalid_input_is_reported_at_the_field(client, listing, fields, expected_errors):
    assert get_field_errors(post_report(client, "listing", listing.id, **fields)) == expected_errors


@pytest.fixture
def conversation_id(user, client, listing, seller_client):
    conversation_id = f"{listing.id}_{user.id}"
    ChatMember(user, client, conversation_id).send("Can I see it?")
    seller = ChatMember(listing.seller, seller_client, conversation_id)
    seller.send("No viewings")
    seller.send("Pay first")
    return conversation_id


def test_a_report_from_a_chat_quotes_the_reported_user(
    client, moderator_client, listing, conversation_id
):
    post_report(client, "user", listing.seller_id, conversationId=conversation_id)

    [item] = list_queue(moderator_client)

    assert item["latestReports"][0]["quotedMessages"] == ["No viewings", "Pay first"]


def test_a_report_cannot_quote_the_conversation_of_others(create_client, listing, conversation_id):
    outsider = create_client(UserFactory())

    response = post_report(outsider, "user", listing.seller_id, conversationId=conversation_id)

    assert response.status_code == 404


def test_a_deleted_review_stays_in_the_queue_as_deleted(
    client, seller_client, moderator_client, listing
):
    review = write_review(client, listing)
    post_report(seller_client, "review", review["id"])
    client.delete(f"/reviews/{review['id']}")

    [item] = list_queue(moderator_client)

    assert (item["target"]["state"], item["target"]["title"]) == ("deleted", "Deleted review")


def test_pages_list_every_target_once(client, moderator_client, create_client):
    users = UserFactory.create_batch(21)
    for user in users:
        post_report(client, "user", user.id)
    post_report(create_client(UserFactory()), "user", users[5].id)

    first_page = moderator_client.get("/moderation/queue").json
    query = {"cursor": first_page["nextCursor"]}
    last_page = moderator_client.get("/moderation/queue", query_string=query).json

    ids = [item["target"]["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(ids) == sorted(str(user.id) for user in users)


@pytest.mark.parametrize("target_count", [1, 4])
def test_the_queue_costs_eight_queries(
    client, moderator_client, banner, count_queries, target_count
):
    post_report(client, "ad", banner.id)
    for listing in ListingFactory.create_batch(target_count):
        post_report(client, "listing", listing.id)
        post_report(client, "review", ReviewFactory(listing=listing).id)
        post_report(client, "user", listing.seller_id)

    assert count_queries(lambda: list_queue(moderator_client)) == 8
