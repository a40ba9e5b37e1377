import pytest

from boltyard.core.database import db
from boltyard.saved_searches.models import SavedSearch
from tests.client import get_error_code, get_field_errors
from tests.factories.accounts import PASSWORD, UserFactory
from tests.saved_searches.steps import (
    TORRANCE_AREA,
    URL,
    list_searches,
    post_search,
    save_search,
)

# Rows of `saved_searches.filters` as released versions store them. If one stops opening, write a
# data migration and apply it to these values.
STORED_FILTERS = [
    {"q": "forged", "category": "wheels", "wheelPieces": "three", "priceType": "negotiable"},
    {"category": "vehicles", "minYear": 1989, "maxYear": 1998, "make": "Nissan", "model": "240SX"},
    {"maxMileage": 150_000, "mileageUnit": "mi"},
    {"minPriceCents": 0, "maxPriceCents": 250_000, "currency": "USD"},
    {"wheelDiameter": 18, "boltPattern": "5x114.3", "minWheelQuantity": 4},
    {"minWheelWidth": 8.5, "maxWheelWidth": 10, "minWheelOffset": -10, "maxWheelOffset": 22},
    {"condition": "used", "brand": "Tein", "partNumber": "15400-PLM-A02", "willShip": True},
    {"fitsYear": 1995, "fitsMake": "Nissan", "fitsModel": "240SX"},
    {"transmission": "manual", "isPartOut": True},
    {"sellerId": "0b0e7a52-5c1f-4a0e-9a55-6f4c1d1c2b7e"},
]


@pytest.mark.parametrize("filters", STORED_FILTERS)
def test_stored_filters_open_whole(client, user, filters):
    db.session.add(SavedSearch(user_id=user.id, name="Stored", filters=filters))
    db.session.commit()

    [search] = list_searches(client)

    assert search["filters"].items() >= filters.items()


def test_coordinates_are_stored_rounded(client):
    save_search(client, TORRANCE_AREA | {"lat": 33.83585, "lng": -118.34063})

    assert db.session.query(SavedSearch.lat, SavedSearch.lng).one() == (33.84, -118.34)


def test_list_returns_the_area(client):
    save_search(client, TORRANCE_AREA)

    assert list_searches(client)[0]["area"] == TORRANCE_AREA


@pytest.mark.parametrize(
    "difference", [{}, {"q": " Wheel  FORGED"}, {"make": "nissan"}, {"currency": "USD"}]
)
def test_saving_an_equal_search_returns_the_existing_one(client, difference):
    filters = {"q": "forged wheels", "make": "Nissan"}

    assert save_search(client, **filters) == save_search(client, **filters | difference)


def test_another_area_is_another_search(client):
    save_search(client, q="turbo")
    save_search(client, TORRANCE_AREA, q="turbo")

    assert len(list_searches(client)) == 2


def test_search_26_is_refused(client):
    for index in range(25):
        save_search(client, q=f"part{index}")

    assert get_error_code(post_search(client, q="turbo")) == "saved_search_limit_reached"


def test_filters_are_validated_like_a_search(client):
    assert "maxYear" in get_field_errors(post_search(client, minYear=2000, maxYear=1990))


def test_deleting_removes_the_search(client):
    client.delete(f"{URL}/{save_search(client)['id']}")

    assert list_searches(client) == []


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/open")])
def test_another_users_search_is_not_found(client, create_client, method, suffix):
    url = f"{URL}/{save_search(client)['id']}{suffix}"

    response = create_client(UserFactory()).open(url, method=method, json={"isMuted": True})

    assert response.status_code == 404


def test_account_deletion_erases_saved_searches(client):
    save_search(client, TORRANCE_AREA)

    client.delete("/me", json={"password": PASSWORD})

    assert db.session.query(SavedSearch).count() == 0
