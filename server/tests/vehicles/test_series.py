import pytest

from boltyard.listings.models import ListingFitment
from tests.factories.listings import ListingFactory
from tests.search.helpers import get_json, list_ids, list_item_ids
from tests.vehicles.steps import save_vehicle


def create_part(make, model):
    return ListingFactory(fitments=[ListingFitment(position=0, make=make, model=model)])


@pytest.mark.parametrize(
    ("make", "part_model", "vehicle_model", "expected"),
    [
        ("BMW", "3 Series", "328i", True),
        ("BMW", "3 Series", "M340i", True),
        ("BMW", "328i", "328i", True),
        ("BMW", "335i", "328i", False),
        ("BMW", "328i", "3 Series", False),
        ("BMW", "5 Series", "328i", False),
        ("BMW", "3 Series", "M3", False),
        ("BMW", "5 Series", "507", False),
        ("Mazda", "3 Series", "323", False),
    ],
)
def test_fitment_for_a_series_covers_its_models(client, make, part_model, vehicle_model, expected):
    part = create_part(make, part_model)

    save_vehicle(client, make=make, model=vehicle_model)

    assert get_json(client, f"/listings/{part.id}").get("fitsVehicle", False) is expected


def test_fit_filter_finds_parts_for_the_vehicles_series(guest_client):
    part = create_part("BMW", "3 Series")

    body = guest_client.get("/listings?fitsYear=1999&fitsMake=bmw&fitsModel=328i").json

    assert list_item_ids(body) == list_ids(part)


def test_model_filter_finds_the_vehicles_of_a_series(guest_client):
    vehicle = ListingFactory(vehicle=True, vehicle_make="BMW", vehicle_model="328i")

    body = guest_client.get("/listings?make=BMW&model=3+Series").json

    assert list_item_ids(body) == list_ids(vehicle)
