import pytest

from boltyard.accounts.signals import account_deleted
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.errors import ApiError
from boltyard.vehicles import service
from boltyard.vehicles.models import SavedVehicle
from boltyard.vehicles.requests import SavedVehicleCreation
from tests.client import get_error_code, get_field_errors
from tests.factories.accounts import UserFactory
from tests.vehicles.steps import save_vehicle


def list_selected_years(response):
    return [item["year"] for item in response.json["items"] if item["isSelected"]]


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        (("nissan", "240 sx"), ("Nissan", "240SX")),
        (("mazda", "miata"), ("Mazda", "MX-5")),
        (("Locost", "Seven"), ("Locost", "Seven")),
    ],
)
def test_known_names_get_the_catalogs_spelling(client, typed, expected):
    [vehicle] = save_vehicle(client, make=typed[0], model=typed[1]).json["items"]

    assert (vehicle["make"], vehicle["model"]) == expected


def test_new_vehicle_becomes_the_only_selected_one(client):
    save_vehicle(client, year=1995)

    assert list_selected_years(save_vehicle(client, year=1997)) == [1997]


def test_saving_a_vehicle_again_adds_no_row(client):
    save_vehicle(client)

    response = save_vehicle(client, model="240 sx")

    assert [item["isSelected"] for item in response.json["items"]] == [True]


def test_selecting_a_vehicle_deselects_the_other(client):
    save_vehicle(client, year=1995)
    first, _ = save_vehicle(client, year=1997).json["items"]

    assert list_selected_years(client.post(f"/me/vehicles/{first['id']}/select")) == [1995]


def test_deleting_the_selected_vehicle_selects_another(client):
    save_vehicle(client, year=1995)
    _, second = save_vehicle(client, year=1997).json["items"]

    assert list_selected_years(client.delete(f"/me/vehicles/{second['id']}")) == [1995]


def test_eleventh_vehicle_is_refused(client):
    for year in range(1990, 2000):
        save_vehicle(client, year=year)

    assert get_error_code(save_vehicle(client, year=2000)) == "vehicle_limit_reached"


def test_another_users_vehicle_is_not_found(client, create_client):
    [vehicle] = save_vehicle(client).json["items"]

    response = create_client(UserFactory()).delete(f"/me/vehicles/{vehicle['id']}")

    assert response.status_code == 404


@pytest.mark.parametrize("fields", [{"year": 95}, {"make": " "}, {"model": "--"}])
def test_invalid_value_gets_a_message_at_its_field(client, fields):
    assert get_field_errors(save_vehicle(client, **fields)).keys() == fields.keys()


def test_account_deletion_erases_the_vehicles(client, user):
    save_vehicle(client)

    account_deleted.send(user=user)

    assert db.session.query(SavedVehicle).count() == 0


def test_request_that_races_with_account_deletion_saves_no_vehicle():
    user = UserFactory(deleted_at=get_current_time())

    with pytest.raises(ApiError, match="was deleted"):
        service.save_vehicle(user, SavedVehicleCreation(year=1995, make="Nissan", model="240SX"))
