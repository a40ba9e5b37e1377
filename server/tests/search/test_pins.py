import pytest

from boltyard.search import pins
from tests.factories.listings import ListingFactory
from tests.search.helpers import get_json, list_ids, list_item_ids

SOUTH_BAY = {"south": 33.7, "west": -118.5, "north": 34.0, "east": -118.1}


def get_pins(client, **parameters):
    return get_json(client, "/search/pins", **parameters)


def test_pin_has_the_position_and_price_of_a_listing_in_view(guest_client):
    listing = ListingFactory(lat=33.84, lng=-118.34, price_cents=145_000)
    ListingFactory(lat=34.01, lng=-118.34)

    assert get_pins(guest_client, **SOUTH_BAY)["items"] == [
        {
            "id": str(listing.id),
            "lat": 33.84,
            "lng": -118.34,
            "priceType": "fixed",
            "priceCents": 145_000,
            "currency": "USD",
            "isFeatured": False,
        }
    ]


@pytest.mark.parametrize("edge_lng", [179, 100])
def test_view_can_cross_the_antimeridian(guest_client, edge_lng):
    west, east, _ = (ListingFactory(lat=-16.8, lng=lng) for lng in (179.99, -179.99, 0))

    body = get_pins(guest_client, south=-18, west=edge_lng, north=-16, east=-edge_lng)

    assert list_item_ids(body) == list_ids(east, west)


def test_pins_follow_the_keywords_and_filters(guest_client):
    listing = ListingFactory(title="Forged rims", wheels=True)
    ListingFactory(title="Forged pistons")
    ListingFactory(title="Steel rims", wheels=True)

    body = get_pins(guest_client, **SOUTH_BAY, q="forged", category="wheels")

    assert list_item_ids(body) == list_ids(listing)


def test_crowded_view_has_only_the_newest_pins(guest_client, monkeypatch):
    monkeypatch.setattr(pins, "MAX_PIN_COUNT", 2)
    _, newer, newest = ListingFactory.create_batch(3)

    body = get_pins(guest_client, **SOUTH_BAY)

    assert (list_item_ids(body), body["isCapped"]) == (list_ids(newest, newer), True)


def test_cards_of_selected_pins_come_in_the_requested_order(guest_client):
    first, second, _ = ListingFactory.create_batch(3)

    body = get_json(guest_client, "/search/cards", ids=",".join(list_ids(second, first)))

    assert list_item_ids(body) == list_ids(second, first)
