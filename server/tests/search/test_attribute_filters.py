import pytest

from boltyard.listings.models import ListingFitment
from tests.client import get_field_errors
from tests.factories.listings import ListingFactory
from tests.search.helpers import get_json, get_page, list_ids, search_ids
from tests.vehicles.steps import save_vehicle

FITS_240SX = {"fitsYear": 1995, "fitsMake": "nissan", "fitsModel": "240 sx"}


def create_part(**fields):
    fitment = ListingFitment(**{"position": 0, "make": "Nissan", "model": "240SX"} | fields)
    return ListingFactory(fitments=[fitment])


@pytest.mark.parametrize(
    ("parameters", "column", "included", "excluded"),
    [
        ({"wheelDiameter": 18}, "wheel_diameter", 18, 17),
        ({"minWheelWidth": 9.5}, "wheel_width", 9.5, 9),
        ({"maxWheelWidth": 9.5}, "wheel_width", 9.5, None),
        ({"minWheelOffset": 0}, "wheel_offset", 0, -1),
        ({"maxWheelOffset": -10}, "wheel_offset", -10, 15),
        ({"minWheelQuantity": 4}, "wheel_quantity", 5, 2),
        ({"boltPattern": "5x4.5"}, "bolt_patterns", ["5x100", "5x114.3"], ["5x115"]),
        ({"condition": "new"}, "condition", "new", "used"),
        ({"brand": "ohlins"}, "brand", "Öhlins", "Tein"),
        ({"partNumber": "15400 plm a02"}, "part_number", "15400-PLM-A02", "15400-PLM-A01"),
        ({"willShip": "true"}, "will_ship", True, False),
        ({"transmission": "manual"}, "transmission", "manual", "automatic"),
        ({"isPartOut": "true"}, "is_part_out", True, False),
    ],
)
def test_filter_keeps_only_the_matching_value(guest_client, parameters, column, included, excluded):
    trait = "vehicle" if column in ("transmission", "is_part_out") else "wheels"
    listing = ListingFactory(**{trait: True, column: included})
    ListingFactory(**{trait: True, column: excluded})

    assert search_ids(guest_client, **parameters) == list_ids(listing)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, True),
        ({"first_year": 1995, "last_year": 1995}, True),
        ({"first_year": 1996}, False),
        ({"last_year": 1994}, False),
        ({"make": "Datsun"}, False),
        ({"model": "240"}, False),
    ],
)
def test_filter_card_and_detail_agree_on_the_fit(client, fields, expected):
    part = create_part(**fields)
    save_vehicle(client)

    [card] = get_page(client)["items"]
    detail = get_json(client, f"/listings/{part.id}")

    assert bool(search_ids(client, **FITS_240SX)) is expected
    assert card.get("fitsVehicle", False) is expected
    assert detail.get("fitsVehicle", False) is expected


def test_fit_filter_keeps_universal_parts_but_not_those_without_fitment(guest_client):
    universal_part = ListingFactory(is_universal=True)
    ListingFactory()

    assert search_ids(guest_client, **FITS_240SX) == list_ids(universal_part)


def test_another_users_vehicle_marks_no_card(client, guest_client):
    create_part()

    save_vehicle(client)

    assert "fitsVehicle" not in get_page(guest_client)["items"][0]


def test_an_unselected_vehicle_marks_no_card(client):
    create_part()
    save_vehicle(client)

    save_vehicle(client, make="BMW", model="M3")

    assert "fitsVehicle" not in get_page(client)["items"][0]


def test_empty_result_names_the_fit_filter(guest_client):
    ListingFactory()

    body = get_json(guest_client, "/search/count", **FITS_240SX)

    assert [removal["parameters"] for removal in body["filterRemovals"]] == [["fitsModel"]]


def test_reversed_range_gets_a_message_at_its_upper_bound(guest_client):
    response = guest_client.get("/listings?minWheelOffset=30&maxWheelOffset=10")

    assert list(get_field_errors(response)) == ["maxWheelOffset"]


def test_page_of_fully_described_wheels_is_at_most_15_kb(client, user):
    size = {"wheel_diameter": 18, "wheel_width": 10.5, "wheel_offset": -15}
    part = {"condition": "rebuilt", "brand": "Work Wheels", "is_universal": True}
    ListingFactory.create_batch(
        21,
        seller=user,
        wheels=True,
        title="x" * 80,
        bolt_patterns=["5x114.3", "5x120"],
        **size,
        **part,
    )
    save_vehicle(client)

    assert len(client.get("/listings").data) <= 15_000
