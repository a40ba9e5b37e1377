import pytest

from boltyard.search import counts
from tests.factories.listings import ListingFactory
from tests.search.helpers import LOS_ANGELES, get_json


def get_count(client, **parameters):
    return get_json(client, "/search/count", **parameters)


def test_count_includes_partial_matches_of_the_corrected_query(guest_client):
    for title in ["Forged wheels", "Steel wheels", "Turbo kit"]:
        ListingFactory(title=title)

    assert get_count(guest_client, q="forged whels", **LOS_ANGELES, radiusKm=50)["count"] == 2


def test_count_of_a_price_sort_leaves_out_other_currencies(guest_client):
    ListingFactory(currency="USD")
    ListingFactory(currency="EUR")

    assert get_count(guest_client, sort="price_asc", currency="USD")["count"] == 1


@pytest.mark.parametrize(("listing_count", "is_capped"), [(2, False), (3, True)])
def test_count_stops_at_the_cap(guest_client, monkeypatch, listing_count, is_capped):
    monkeypatch.setattr(counts, "MAX_COUNT", 2)
    ListingFactory.create_batch(listing_count)

    body = get_count(guest_client)

    assert (body["count"], body["isCapped"]) == (2, is_capped)


def test_empty_result_names_each_filter_whose_removal_gives_results(guest_client):
    ListingFactory(vehicle=True, vehicle_make="Mazda", vehicle_year=2001)
    ListingFactory.create_batch(2, vehicle=True, vehicle_year=1995)

    body = get_count(guest_client, category="vehicles", make="Nissan", minYear=2000, maxYear=2005)

    assert body["filterRemovals"] == [
        {"parameters": ["minYear", "maxYear"], "count": 2, "isCapped": False},
        {"parameters": ["make"], "count": 1, "isCapped": False},
    ]


@pytest.mark.parametrize(("lat", "expected_radius_km"), [(34.75, 100), (50, None)])
def test_empty_result_names_the_smallest_area_with_results(guest_client, lat, expected_radius_km):
    ListingFactory(lat=lat, lng=LOS_ANGELES["lng"])

    body = get_count(guest_client, **LOS_ANGELES, radiusKm=10)

    assert body["widerArea"] == {"radiusKm": expected_radius_km, "count": 1, "isCapped": False}


def test_unknown_keyword_gets_no_offer(guest_client):
    ListingFactory()

    body = get_count(guest_client, q="zzyzx", category="wheels", **LOS_ANGELES, radiusKm=10)

    assert body == {"count": 0, "isCapped": False, "filterRemovals": [], "widerArea": None}
