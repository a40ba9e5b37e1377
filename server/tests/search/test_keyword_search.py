from datetime import timedelta

import pytest

from boltyard.core.clock import get_current_time
from boltyard.search import scans, statements
from tests.factories.listings import ListingFactory
from tests.listings.payloads import publish_listing
from tests.search.helpers import LOS_ANGELES, get_page, list_ids, list_item_ids, search_ids


@pytest.mark.parametrize(
    ("title", "q"),
    [
        ("Oil filter 15400-PLM-A02", "15400plma02"),
        ("Oil filter 15400-PLM-A02", "15400 PLM A02"),
        ("Oil filter 15400PLMA02", "15400-PLM-A02"),
        ("Oil filter 15400PLMA02", "15400 PLM A02"),
        ("Oil filter 11 42 7 953 129", "11427953129"),
        ("Citroën Öhlins coilovers", "citroen"),
        ("Citroën Öhlins coilovers", "ohlins"),
        ("Citroën Öhlins coilovers", "coilover"),
        ("Citroën Öhlins coilovers", "coil overs"),
        ("ＢＮＲ３２純正ホイール", "bnr32"),
        ("ＢＮＲ３２純正ホイール", "ホイール"),
        ("ＢＮＲ３２純正ホイール", "ﾎｲｰﾙ"),
        ("Nissan 240 SX hood", "nissan 240sx"),
        ("Nissan 240SX hood", "Nissan 240 SX"),
        ("Skyline GT-R wing", "gtr"),
        ("Skyline GTR wing", "GT-R"),
        ("Mercedes Benz grille", "mercedes-benz"),
        ("S13/S14 seat rails", "s14"),
        ("Volk TE37 18×9,5", "18 x 9.5"),
        ("Tires 225/45R17", "225/45 r17"),
        ("Civic wheels", "wheels for civic"),
        ("AGM battery", "batteries"),
        ("Tail light lenses", "lens"),
        ("Fußmatten Golf", "FUSSMATTEN"),
    ],
)
def test_listing_is_a_full_match_however_the_query_is_typed(guest_client, title, q):
    listing = ListingFactory(title=title)
    ListingFactory(title="Unrelated item")

    page = get_page(guest_client, q=q)

    assert list_item_ids(page) == list_ids(listing)
    assert (page["firstPartialIndex"], page["correctedQuery"]) == (None, None)


def test_category_name_counts_toward_a_full_match(client):
    listing = publish_listing(client, title="Forged set", category="wheels", wheelPieces="one")

    page = get_page(client, q="forged wheels")

    assert list_item_ids(page) == [listing["id"]]
    assert page["firstPartialIndex"] is None


def test_listing_is_found_by_its_tag(guest_client):
    listing = ListingFactory(tags=["coilovers"])

    assert search_ids(guest_client, q="Coilovers") == list_ids(listing)


@pytest.mark.parametrize("area", [{}, {**LOS_ANGELES, "radiusKm": 50}])
def test_full_matches_precede_partial_matches_even_featured_ones(guest_client, area):
    featured_until = get_current_time() + timedelta(days=1)
    full = ListingFactory(title="Forged wheels")
    featured_partial = ListingFactory(title="Forged pistons", featured_until=featured_until)
    partial = ListingFactory(title="Steel wheels")

    page = get_page(guest_client, q="forged wheels", **area)

    assert list_item_ids(page) == list_ids(full, featured_partial, partial)
    assert page["firstPartialIndex"] == 1


def test_local_keyword_search_pages_through_featured_then_newest(guest_client, user):
    featured = ListingFactory(featured_until=get_current_time() + timedelta(days=1))
    expired = ListingFactory(featured_until=get_current_time() - timedelta(days=1))
    regular = ListingFactory.create_batch(20, seller=user)

    found_ids = search_ids(guest_client, q="spare", **LOS_ANGELES, radiusKm=50)

    assert found_ids == list_ids(featured, *reversed(regular), expired)


def test_page_within_the_partial_matches_is_partial_from_its_start(guest_client, user):
    ListingFactory(title="Forged wheels")
    ListingFactory.create_batch(21, seller=user, title="Steel wheels")
    cursor = get_page(guest_client, q="forged wheels")["nextCursor"]

    page = get_page(guest_client, q="forged wheels", cursor=cursor)

    assert (len(page["items"]), page["firstPartialIndex"]) == (2, 0)


@pytest.mark.parametrize("probe_row_count", [10, 24])
def test_probe_gives_the_same_result_whether_or_not_it_fills_the_page(
    guest_client, user, monkeypatch, probe_row_count
):
    monkeypatch.setattr(scans, "PROBE_ROW_COUNT", probe_row_count)
    monkeypatch.setattr(statements, "PROBE_ROW_COUNT", probe_row_count)
    monkeypatch.setattr(statements, "build_probe", statements.build_probe.__wrapped__)
    listings = ListingFactory.create_batch(25, seller=user, title="Turbo kit")
    ListingFactory(title="Unrelated item")

    assert search_ids(guest_client, q="turbo") == list_ids(*reversed(listings))


@pytest.mark.parametrize("q", ["   ", "%", "'\"", "🚗", "_ & \\"])
def test_query_without_a_word_lists_everything(guest_client, q):
    listing = ListingFactory()

    assert search_ids(guest_client, q=q) == list_ids(listing)


@pytest.mark.parametrize("text", ["<b>x</b>", "'; DROP TABLE listings; --", "100% {a,b} \\ :now"])
@pytest.mark.parametrize("parameter", ["q", "make", "model"])
def test_markup_and_sql_are_plain_text(guest_client, parameter, text):
    ListingFactory(vehicle=True)

    assert search_ids(guest_client, **{parameter: text}) == []
