import pytest

from tests.factories.listings import ListingFactory
from tests.search.helpers import list_ids, search_ids


def describe_vehicle(**fields):
    return {"vehicle": True, **{f"vehicle_{name}": value for name, value in fields.items()}}


def describe_mileage(mileage, unit):
    return {**describe_vehicle(mileage=mileage), "mileage_unit": unit}


@pytest.mark.parametrize(
    ("parameters", "included", "excluded"),
    [
        ({"category": "wheels"}, {"wheels": True}, {}),
        ({"wheelPieces": "three"}, {"wheels": True}, {"wheels": True, "wheel_pieces": "one"}),
        ({"minYear": 1995}, describe_vehicle(year=1995), describe_vehicle(year=1994)),
        ({"maxYear": 1995}, describe_vehicle(year=1995), describe_vehicle(year=1996)),
        ({"make": "nissan"}, describe_vehicle(make="Nissan"), describe_vehicle(make="Mazda")),
        ({"make": "citroen"}, describe_vehicle(make="Citroën"), describe_vehicle()),
        ({"make": "landrover"}, describe_vehicle(make="Land Rover"), describe_vehicle()),
        ({"make": "日産"}, describe_vehicle(make="日産"), describe_vehicle(make="三菱")),
        ({"model": "240sx"}, describe_vehicle(model="240 SX"), describe_vehicle(model="240Z")),
        ({"model": "240 SX"}, describe_vehicle(model="240sx"), describe_vehicle(model="180SX")),
        ({"model": "M3"}, describe_vehicle(model="M3 CSL"), describe_vehicle(model="M340i")),
        (
            {"maxMileage": 100_000, "mileageUnit": "km"},
            describe_mileage(62_137, "mi"),
            describe_mileage(62_138, "mi"),
        ),
        (
            {"maxMileage": 100_000, "mileageUnit": "mi"},
            describe_mileage(160_934, "km"),
            describe_mileage(160_935, "km"),
        ),
        (
            {"maxMileage": 100_000, "mileageUnit": "mi"},
            describe_mileage(100_000, "mi"),
            describe_vehicle(),
        ),
        ({"priceType": "negotiable"}, {"price_type": "negotiable"}, {}),
        ({"minPriceCents": 500, "currency": "USD"}, {"price_cents": 500}, {"price_cents": 499}),
        ({"minPriceCents": 500, "currency": "USD"}, {}, {"free": True}),
        ({"maxPriceCents": 500, "currency": "USD"}, {"price_cents": 500}, {"price_cents": 501}),
        ({"maxPriceCents": 90_000, "currency": "EUR"}, {"currency": "EUR"}, {"currency": "JPY"}),
        ({"maxPriceCents": 0, "currency": "EUR"}, {"free": True}, {"currency": "EUR"}),
    ],
)
def test_filter_keeps_only_the_matching_listing(guest_client, parameters, included, excluded):
    listing = ListingFactory(**included)
    ListingFactory(**excluded)

    assert search_ids(guest_client, **parameters) == list_ids(listing)


def test_seller_filter_keeps_only_that_sellers_listings(guest_client):
    listing, _ = ListingFactory.create_batch(2)

    assert search_ids(guest_client, sellerId=listing.seller_id) == list_ids(listing)


@pytest.mark.parametrize("parameters", [{"currency": "EUR"}, {"make": " "}, {"mileageUnit": "km"}])
def test_unit_or_blank_value_alone_filters_nothing(guest_client, parameters):
    listing = ListingFactory()

    assert search_ids(guest_client, **parameters) == list_ids(listing)
