import pytest

from tests.factories.listings import ListingFactory
from tests.search.helpers import LOS_ANGELES, list_ids, search_ids


@pytest.mark.parametrize("area", [{}, {**LOS_ANGELES, "radiusKm": 50}])
@pytest.mark.parametrize(("sort", "step"), [("price_asc", 1), ("price_desc", -1)])
def test_price_sort_covers_one_currency_and_free_listings(guest_client, user, area, sort, step):
    free = ListingFactory(free=True, currency="JPY")
    priced = [ListingFactory(seller=user, price_cents=price) for price in range(100, 122)]
    ListingFactory(currency="JPY", price_cents=110)

    found_ids = search_ids(guest_client, sort=sort, currency="USD", **area)

    assert found_ids == list_ids(free, *priced)[::step]


def test_nearest_sort_orders_by_distance_up_to_the_antipode(guest_client, user):
    longitudes = [0, 0.01, 0.03, 0.1, 0.3, 1, 3, *range(10, 181, 10)]
    listings = [ListingFactory(seller=user, lat=0, lng=lng) for lng in longitudes]

    assert search_ids(guest_client, sort="nearest", lat=0, lng=0) == list_ids(*listings)


def test_nearest_sort_pages_through_listings_at_one_point(guest_client, user):
    listings = ListingFactory.create_batch(25, seller=user)

    found_ids = search_ids(guest_client, sort="nearest", **LOS_ANGELES, radiusKm=50)

    assert found_ids == sorted(list_ids(*listings))
