import pytest

from boltyard.core.database import db
from boltyard.listings.models import ListingFitment
from boltyard.saved_searches.matching import find_matching_search_ids
from boltyard.saved_searches.models import SavedSearch
from tests.factories.listings import ListingFactory
from tests.saved_searches.steps import (
    TORRANCE_AREA,
    list_match_counts,
    publish_listing,
    save_search,
)

WHEELS = {"title": "Forged wheels", "wheels": True}
FITMENT = {"make": "Nissan", "model": "240SX", "first_year": 1989, "last_year": 1998}
VEHICLE = {"vehicle": True, "vehicle_mileage": 100_000, "mileage_unit": "mi"}


@pytest.mark.parametrize(
    ("listing_fields", "matching_filters", "other_filters"),
    [
        (WHEELS, {"q": "Forged wheel"}, {"q": "forged pistons"}),
        ({"title": "Filter 15400PLMA02"}, {"q": "15400 PLM A02"}, {"q": "15400 PLM A01"}),
        (WHEELS, {"category": "wheels"}, {"category": "vehicles"}),
        (WHEELS, {"wheelPieces": "three"}, {"wheelPieces": "one"}),
        (WHEELS, {"priceType": "fixed"}, {"priceType": "free"}),
        (
            WHEELS,
            {"maxPriceCents": 25_000, "currency": "USD"},
            {"maxPriceCents": 25_000, "currency": "EUR"},
        ),
        (
            {"fitments": [ListingFitment(position=0, **FITMENT)]},
            {"fitsYear": 1995, "fitsMake": "nissan", "fitsModel": "240 sx"},
            {"fitsYear": 1999, "fitsMake": "Nissan", "fitsModel": "240SX"},
        ),
        (
            WHEELS | {"bolt_patterns": ["5x114.3"], "wheel_width": 9.5},
            {"boltPattern": "5x4.5", "minWheelWidth": 9.5},
            {"boltPattern": "5x100", "minWheelWidth": 9.5},
        ),
        (WHEELS | {"will_ship": True}, {"willShip": True}, {"willShip": False}),
        (VEHICLE, {"minYear": 1995, "maxYear": 1995}, {"minYear": 1996, "maxYear": 1998}),
        (VEHICLE, {"make": "NISSAN", "model": "240 sx"}, {"make": "Nissan", "model": "350Z"}),
        (
            VEHICLE,
            {"maxMileage": 2_000_000_000, "mileageUnit": "mi"},
            {"maxMileage": 150_000, "mileageUnit": "km"},
        ),
    ],
)
def test_each_search_of_a_batch_uses_its_own_values(
    client, listing_fields, matching_filters, other_filters
):
    save_search(client, **other_filters)
    save_search(client, **matching_filters)

    publish_listing(**listing_fields)

    assert list_match_counts(client) == [1, 0]


@pytest.mark.parametrize(
    ("area", "lat", "lng", "expected_count"),
    [
        ({}, 34.28, -118.34, 1),
        ({}, 34.30, -118.34, 0),
        ({"radiusKm": 250}, 33.84, -115.65, 1),
        ({"lat": -16.8, "lng": 179.95}, -16.8, -179.95, 1),
        ({"lat": 89.9, "lng": 0}, 89.9, 170, 1),
    ],
)
def test_radius_decides_a_match(client, area, lat, lng, expected_count):
    save_search(client, TORRANCE_AREA | area)

    publish_listing(lat=lat, lng=lng)

    assert list_match_counts(client) == [expected_count]


def test_query_count_does_not_grow_with_the_searches(client, count_queries):
    listing = ListingFactory()
    save_search(client, TORRANCE_AREA, q="spare")
    db.session.refresh(listing)
    expected_count = count_queries(lambda: find_matching_search_ids(listing))
    for index in range(10):
        save_search(client, TORRANCE_AREA, q=f"part{index}")
    db.session.refresh(listing)

    assert count_queries(lambda: find_matching_search_ids(listing)) == expected_count


def test_invalid_stored_filters_do_not_stop_other_searches(client, user):
    search = save_search(client)
    db.session.add(SavedSearch(user_id=user.id, name="Invalid", filters={"minYear": "old"}))

    assert list(map(str, find_matching_search_ids(ListingFactory()))) == [search["id"]]
