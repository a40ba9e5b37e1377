import uuid

import pytest

from boltyard.core.clock import get_current_time
from boltyard.core.pagination import encode_cursor
from boltyard.search.ordering import Position
from boltyard.search.pages import SearchCursor
from tests.client import get_field_errors


def build_cursor(**fields):
    return encode_cursor(SearchCursor(now=get_current_time(), **fields))


@pytest.mark.parametrize(
    ("url", "parameter"),
    [
        ("/listings?lat=91&lng=0", "lat"),
        ("/listings?lat=nan&lng=0", "lat"),
        ("/listings?lat=0&lng=-181", "lng"),
        ("/listings?lat=0&radiusKm=10", "lng"),
        ("/listings?lat=0&lng=0&radiusKm=0", "radiusKm"),
        ("/listings?lat=0&lng=0&radiusKm=251", "radiusKm"),
        ("/listings?lng=0&sort=nearest", "lat"),
        ("/listings?sort=oldest", "sort"),
        ("/listings?sort=price_asc", "currency"),
        ("/listings?maxPriceCents=100", "currency"),
        ("/listings?currency=dollar", "currency"),
        ("/listings?minPriceCents=2&maxPriceCents=1&currency=USD", "maxPriceCents"),
        ("/listings?maxPriceCents=99999999999&currency=USD", "maxPriceCents"),
        ("/listings?minYear=2001&maxYear=2000", "maxYear"),
        ("/listings?maxMileage=1000", "mileageUnit"),
        ("/listings?category=boats", "category"),
        ("/listings?sellerId=1", "sellerId"),
        ("/listings?q=a%00b", "q"),
        ("/listings?make=a%00b", "make"),
        ("/listings?radius=10", "radius"),
        ("/listings?cursor=%C3%A9", "cursor"),
        pytest.param(f"/listings?q={'a' * 101}", "q", id="overlong q"),
        ("/search/count?minYear=1", "minYear"),
        ("/search/pins?south=1&north=0&west=0&east=1", "north"),
        ("/search/pins?south=0&north=1&west=0&east=181", "east"),
        ("/search/cards?ids=1", "ids"),
        ("/search/suggestions", "q"),
    ],
)
def test_invalid_parameter_is_named(guest_client, url, parameter):
    assert list(get_field_errors(guest_client.get(url))) == [parameter]


@pytest.mark.parametrize(
    "fields", [{"sort": "nearest"}, {"sort": "newest", "position": Position(id=uuid.uuid4())}]
)
def test_cursor_of_another_sort_is_refused(guest_client, fields):
    response = guest_client.get("/listings", query_string={"cursor": build_cursor(**fields)})

    assert list(get_field_errors(response)) == ["cursor"]
