import uuid

import pytest

from boltyard.core.database import db
from boltyard.favorites import service
from boltyard.favorites.models import Favorite
from boltyard.listings.models import ListingStatus
from boltyard.listings.visibility import hide_listing
from tests.client import get_error_code
from tests.factories.accounts import PASSWORD, UserFactory
from tests.factories.listings import ListingFactory


def add_favorite(client, listing):
    return client.put(f"/me/favorites/{listing.id}")


def list_ids(client):
    return client.get("/me/favorite-ids").json["listingIds"]


def list_cards(client):
    return client.get("/me/favorites").json["items"]


@pytest.fixture(name="listing")
def create_favorite_listing(client):
    listing = ListingFactory()
    add_favorite(client, listing)
    return listing


def test_adding_twice_stores_one_favorite(client, listing):
    assert add_favorite(client, listing).status_code == 204
    assert list_ids(client) == [str(listing.id)]


def test_removing_twice_succeeds(client, listing):
    statuses = [client.delete(f"/me/favorites/{listing.id}").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_ids(client) == []


def test_unknown_listing_cannot_be_added(client):
    assert client.put(f"/me/favorites/{uuid.uuid4()}").status_code == 404


def test_unverified_user_cannot_add(create_client, listing):
    response = add_favorite(create_client(UserFactory(phone_verified=False)), listing)

    assert get_error_code(response) == "verification_required"


@pytest.mark.usefixtures("listing")
def test_favorites_are_private(create_client):
    assert list_cards(create_client(UserFactory())) == []


def test_pages_list_the_last_added_first(client):
    listings = ListingFactory.create_batch(21, seller=UserFactory())
    for listing in reversed(listings):
        add_favorite(client, listing)

    first_page = client.get("/me/favorites").json
    last_page = client.get("/me/favorites", query_string={"cursor": first_page["nextCursor"]}).json

    card_ids = [card["id"] for card in first_page["items"] + last_page["items"]]
    assert card_ids == [str(listing.id) for listing in listings]


def test_sold_listing_stays_with_its_status(client, listing):
    listing.status = ListingStatus.SOLD
    db.session.commit()

    assert [card["status"] for card in list_cards(client)] == ["sold"]


def test_hidden_listing_is_omitted(client, listing):
    hide_listing(listing)
    db.session.commit()

    assert (list_ids(client), list_cards(client)) == ([], [])


def test_deleting_a_listing_deletes_its_favorites(create_client, listing):
    create_client(listing.seller).delete(f"/listings/{listing.id}")

    assert db.session.query(Favorite).count() == 0


def test_limit_refuses_only_a_new_favorite(client, listing, monkeypatch):
    monkeypatch.setattr(service, "MAX_FAVORITE_COUNT", 1)

    assert get_error_code(add_favorite(client, ListingFactory())) == "favorite_limit_reached"
    assert add_favorite(client, listing).status_code == 204


@pytest.mark.usefixtures("listing")
def test_account_deletion_erases_favorites(client):
    client.delete("/me", json={"password": PASSWORD})

    assert db.session.query(Favorite).count() == 0
