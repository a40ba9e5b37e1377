import pytest
from sqlalchemy import update

from boltyard.core.database import db
from boltyard.listings.models import Listing, ListingStatus
from tests.factories.listings import ListingFactory
from tests.search.helpers import get_json, get_page, list_ids, list_item_ids


def list_suggestions(client, q):
    return get_json(client, "/search/suggestions", q=q)["items"]


@pytest.mark.parametrize(
    ("q", "expected_query"),
    [
        ("coilvoers", "coilovers"),
        ("coilvers", "coilovers"),
        ("coillovers", "coilovers"),
        ("coilavers", "coilovers"),
        ("coilo", "coilovers"),
        ("ohlnis", "ohlins"),
        ("mercedez", "mercedes"),
        ("Ohlins coilvers", "ohlins coilovers"),
    ],
)
def test_unknown_word_is_corrected_or_completed(guest_client, q, expected_query):
    listing = ListingFactory(title="Mercedes-Benz Öhlins coilovers")

    page = get_page(guest_client, q=q)

    assert list_item_ids(page) == list_ids(listing)
    assert page["correctedQuery"] == expected_query


def test_correction_is_the_most_frequent_candidate(guest_client):
    ListingFactory(title="Brace bar")
    ListingFactory.create_batch(2, title="Brake pads")

    assert get_page(guest_client, q="brame")["correctedQuery"] == "brake"


def test_word_that_a_listing_contains_is_not_corrected(guest_client):
    listing = ListingFactory(title="Brace bar")
    ListingFactory.create_batch(2, title="Brake pads")

    page = get_page(guest_client, q="brace")

    assert (list_item_ids(page), page["correctedQuery"]) == (list_ids(listing), None)


def test_part_number_is_not_corrected_to_another_one(guest_client):
    ListingFactory(title="Oil filter 15400-PLM-A02")

    assert get_page(guest_client, q="15400-PLM-A01")["items"] == []


def test_word_without_a_correction_makes_every_match_partial(guest_client):
    listing = ListingFactory(title="Turbo kit")

    page = get_page(guest_client, q="turbo zzyzx")

    assert (list_item_ids(page), page["firstPartialIndex"]) == (list_ids(listing), 0)


def test_suggestions_complete_the_last_word_by_frequency(guest_client):
    ListingFactory(title="Coil pack")
    ListingFactory.create_batch(2, title="Tein coilovers")

    assert list_suggestions(guest_client, "Tein CO") == ["tein coilovers", "tein coil"]


def test_suggestion_keeps_the_punctuation_of_a_part_number(guest_client):
    ListingFactory(title="Oil filter 15400-PLM-A02")

    assert list_suggestions(guest_client, "154") == ["15400-plm-a02"]


def test_suggestions_correct_a_word_that_has_no_completion(guest_client):
    ListingFactory(title="Tein coilovers")

    assert list_suggestions(guest_client, "coilvers") == ["coilovers"]


@pytest.mark.parametrize("q", ["", "%", "_"])
def test_query_without_a_word_has_no_suggestions(guest_client, q):
    ListingFactory()

    assert list_suggestions(guest_client, q) == []


def test_word_is_no_longer_suggested_once_its_last_listing_is_hidden(guest_client):
    ListingFactory(title="Turbo kit")
    ListingFactory(title="Turbine housing")

    hide = update(Listing).where(Listing.title == "Turbo kit").values(status=ListingStatus.HIDDEN)
    db.session.execute(hide)
    db.session.commit()

    assert list_suggestions(guest_client, "tur") == ["turbine"]


def test_edited_title_replaces_the_suggested_words(client, user):
    listing = ListingFactory(seller=user, title="Turbo kit")

    client.patch(f"/listings/{listing.id}", json={"title": "Turbine housing"})

    assert list_suggestions(client, "tur") == ["turbine"]
