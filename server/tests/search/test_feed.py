from datetime import timedelta

import pytest
import time_machine

from boltyard.core.clock import get_current_time
from boltyard.listings.models import Category
from tests.factories.accounts import UserFactory
from tests.factories.listings import ListingFactory
from tests.search.helpers import (
    LOS_ANGELES,
    get_json,
    get_page,
    list_ids,
    list_item_ids,
    search_ids,
)

AREAS = [{}, {**LOS_ANGELES, "radiusKm": 50}]


def add_days(day_count):
    return get_current_time() + timedelta(days=day_count)


@pytest.mark.parametrize("area", AREAS)
def test_featured_listings_come_first_by_end_time_then_the_newest(guest_client, area):
    featured_longer = ListingFactory(created_at=add_days(-9), featured_until=add_days(7))
    featured_shorter = ListingFactory(created_at=add_days(-8), featured_until=add_days(1))
    expired = ListingFactory(created_at=add_days(-7), featured_until=add_days(-1))
    newest = ListingFactory()

    page = get_page(guest_client, **area)

    assert list_item_ids(page) == list_ids(featured_longer, featured_shorter, newest, expired)
    assert [item["isFeatured"] for item in page["items"]] == [True, True, False, False]


@pytest.mark.parametrize("status", ["sold", "hidden", "deleted"])
def test_featured_listing_that_is_not_active_is_absent_everywhere(guest_client, status):
    listing = ListingFactory(title="Turbo kit", featured_until=add_days(28), status=status)
    world_view = {"south": -90, "west": -180, "north": 90, "east": 180}

    assert search_ids(guest_client) == []
    assert search_ids(guest_client, q="turbo") == []
    assert get_json(guest_client, "/search/pins", **world_view)["items"] == []
    assert get_json(guest_client, "/search/cards", ids=str(listing.id))["items"] == []


def test_featured_listing_is_subject_to_the_filters(guest_client):
    ListingFactory(featured_until=add_days(7))

    assert search_ids(guest_client, category=Category.WHEELS) == []


def test_card_shows_the_cover_photo_and_the_business_badge(guest_client):
    seller = UserFactory(business_name="Apex Salvage", business_type="salvage_yard")
    listing = ListingFactory(seller=seller, image_count=3)

    [card] = get_page(guest_client)["items"]

    assert str(listing.cover_image_id) in card["thumbnailUrl"]
    assert card["isBusinessSeller"] is True


@pytest.mark.parametrize("area", AREAS)
def test_listing_published_between_pages_repeats_and_skips_nothing(guest_client, user, area):
    listings = ListingFactory.create_batch(25, seller=user, created_at=add_days(-1))
    first_page = get_page(guest_client, **area)
    ListingFactory()

    second_page = get_page(guest_client, **area, cursor=first_page["nextCursor"])

    assert len(second_page["items"]) == 5
    assert set(list_item_ids(first_page) + list_item_ids(second_page)) == set(list_ids(*listings))
    assert second_page["nextCursor"] is None


def test_featured_period_that_ends_between_pages_repeats_no_listing(guest_client, user):
    ListingFactory(created_at=add_days(-5), featured_until=add_days(1))
    oldest, *_ = ListingFactory.create_batch(20, seller=user)
    cursor = get_page(guest_client)["nextCursor"]

    with time_machine.travel(add_days(2)):
        second_page = get_page(guest_client, cursor=cursor)

    assert list_item_ids(second_page) == list_ids(oldest)


def test_paging_continues_within_and_after_the_featured_listings(guest_client, user):
    featured = [ListingFactory(seller=user, featured_until=add_days(60 - n)) for n in range(22)]
    regular = ListingFactory()

    assert search_ids(guest_client) == list_ids(*featured, regular)


def test_query_count_does_not_depend_on_the_number_of_cards(guest_client, count_queries):
    ListingFactory.create_batch(21, image_count=2)

    assert count_queries(lambda: get_page(guest_client, **LOS_ANGELES, radiusKm=50)) == 3


def test_page_of_vehicles_with_the_longest_titles_is_at_most_15_kb(guest_client, user):
    ListingFactory.create_batch(
        21, seller=user, vehicle=True, title="x" * 80, vehicle_mileage=142_000, mileage_unit="mi"
    )

    assert len(guest_client.get("/listings").data) <= 15_000


def test_page_with_the_longest_han_titles_transfers_at_most_15_kb(guest_client, user):
    for index in range(21):
        title = "".join(chr(0x4E00 + index * 80 + offset) for offset in range(80))
        ListingFactory(seller=user, vehicle=True, title=title)

    response = guest_client.get("/listings", headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"
    assert len(response.data) <= 15_000
