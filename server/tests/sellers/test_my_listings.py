from datetime import UTC, datetime

import pytest

from boltyard.core.clock import get_current_time
from boltyard.listings.models import ListingViewCount
from tests.client import get_field_errors
from tests.factories.accounts import UserFactory
from tests.factories.listings import ListingFactory


def get_page(client, **parameters):
    response = client.get("/me/listings", query_string=parameters)
    assert response.status_code == 200, response.text
    return response.json


def list_titles(client, **parameters):
    return [item["title"] for item in get_page(client, **parameters)["items"]]


@pytest.mark.parametrize("status", ["active", "sold", "hidden"])
def test_a_group_holds_the_sellers_own_listings_of_its_status(client, user, status):
    ListingFactory(status=status)
    for own_status in ["active", "sold", "hidden", "deleted"]:
        ListingFactory(seller=user, status=own_status, title=f"Part {own_status}")

    assert list_titles(client, status=status) == [f"Part {status}"]


def test_counts_exclude_deleted_listings(client, user):
    for status in ["active", "active", "sold", "deleted"]:
        ListingFactory(seller=user, status=status)

    page = get_page(client)

    assert (page["counts"], page["totalCount"]) == ({"active": 2, "sold": 1, "hidden": 0}, 3)


def test_an_item_has_its_views_messages_and_featured_end(client, user, start_conversation):
    listing = ListingFactory(
        seller=user,
        view_counter=ListingViewCount(view_count=312),
        featured_until=datetime(2099, 1, 17, tzinfo=UTC),
    )
    start_conversation(listing)
    start_conversation(listing)

    [item] = get_page(client)["items"]

    assert (item["viewCount"], item["messageCount"]) == (312, 2)
    assert item["featuredUntil"] == "2099-01-17T00:00:00Z"


@pytest.mark.parametrize("text", ["coil", "OHLINS coilovers", "15400 plm", "15400plma"])
def test_search_matches_the_beginning_of_each_word(client, user, text):
    ListingFactory(seller=user, title="Öhlins coilovers 15400-PLM-A02")
    ListingFactory(seller=user, title="Ohlins recoil spring")

    assert list_titles(client, q=text) == ["Öhlins coilovers 15400-PLM-A02"]


def test_search_narrows_the_counts_but_not_the_total(client, user):
    ListingFactory(seller=user, title="Turbo manifold", status="sold")
    ListingFactory(seller=user, title="Shift knob")

    page = get_page(client, q="turbo")

    assert (page["counts"], page["totalCount"]) == ({"active": 0, "sold": 1, "hidden": 0}, 2)


def test_pages_hold_each_listing_once(client, user):
    listings = ListingFactory.create_batch(25, seller=user, created_at=get_current_time())
    first_page = get_page(client)
    ListingFactory(seller=user)

    second_page = get_page(client, cursor=first_page["nextCursor"])

    ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(ids) == sorted(str(listing.id) for listing in listings)


def test_the_latest_sale_comes_first(client, user):
    older_listing = ListingFactory(seller=user, title="Sold last")
    ListingFactory(seller=user, title="Sold first", status="sold")

    client.post(f"/listings/{older_listing.id}/mark-sold")

    assert list_titles(client, status="sold") == ["Sold last", "Sold first"]


@pytest.mark.parametrize(("name", "value"), [("status", "deleted"), ("q", "a" * 101), ("q", "\0")])
def test_an_invalid_parameter_is_named(client, name, value):
    assert name in get_field_errors(client.get("/me/listings", query_string={name: value}))


@pytest.mark.parametrize("listing_count", [1, 25])
def test_the_query_count_is_constant(client, user, count_queries, listing_count):
    for buyer in UserFactory.create_batch(listing_count):
        ListingFactory(seller=user, status="sold", buyer_id=buyer.id)

    assert count_queries(lambda: get_page(client, status="sold")) == 6
