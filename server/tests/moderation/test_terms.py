import pytest

from boltyard.moderation.terms import find_flagged_terms
from tests.listings.payloads import publish_listing
from tests.moderation.steps import apply_action, list_queue
from tests.reviews.steps import write_review


@pytest.fixture(autouse=True)
def moderation_terms(settings, monkeypatch):
    monkeypatch.setattr(settings, "moderation_terms", "Western Union, gift card,, ass, 盗難品")


def list_notes(client):
    return [report["note"] for item in list_queue(client) for report in item["latestReports"]]


@pytest.mark.parametrize(
    ("text", "expected_terms"),
    [
        ("Pay by WESTERN-UNION!", ["Western Union"]),
        ("ｗｅｓｔｅｒｎ\nünion or gift cards", ["Western Union", "gift card"]),
        ("これは盗難品です", ["盗難品"]),
        ("Bass speaker assembly", []),
        ("A union fitting from Western Australia", []),
    ],
)
def test_terms_match_whole_words_however_they_are_typed(text, expected_terms):
    assert find_flagged_terms(text) == expected_terms


def test_publishing_a_term_files_a_report(client, moderator_client):
    publish_listing(client, description="Gift cards only")

    [item] = list_queue(moderator_client)

    assert item["reasons"] == ["flagged_term"]
    assert item["latestReports"][0]["reporter"] is None


def test_publishing_a_term_leaves_the_listing_active(client):
    listing = publish_listing(client, description="Gift cards only")

    assert listing["status"] == "active"


def test_an_edit_that_adds_a_term_files_a_report(seller_client, moderator_client, listing):
    seller_client.patch(f"/listings/{listing.id}", json={"tags": ["western union"]})

    assert list_notes(moderator_client) == ["Western Union"]


def test_a_review_with_a_term_files_a_report(client, moderator_client, listing):
    write_review(client, listing, text="Send me a gift card instead")

    assert list_notes(moderator_client) == ["gift card"]


def test_a_dismissed_term_is_not_reported_again(seller_client, moderator_client, listing):
    seller_client.patch(f"/listings/{listing.id}", json={"description": "No gift cards"})
    apply_action(moderator_client, "dismiss", "listing", listing.id)

    seller_client.patch(f"/listings/{listing.id}", json={"priceCents": 100})

    assert list_queue(moderator_client) == []
