from datetime import timedelta

from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.listings.models import ListingView
from boltyard.listings.view_counting import delete_expired_views
from tests.factories.listings import ListingFactory


def view_listing(client, listing, address="203.0.113.1"):
    response = client.get(f"/listings/{listing.id}", environ_overrides={"REMOTE_ADDR": address})
    assert response.status_code == 200


def test_a_user_counts_once_a_day_from_any_address(client, listing):
    view_listing(client, listing, "203.0.113.1")
    view_listing(client, listing, "203.0.113.2")

    assert listing.view_count == 1


def test_a_user_counts_again_on_the_next_day(client, listing, time_machine):
    view_listing(client, listing)
    time_machine.move_to(get_current_time() + timedelta(days=1))

    view_listing(client, listing)

    assert listing.view_count == 2


def test_guests_count_once_per_address(guest_client, listing):
    for address in ["203.0.113.1", "203.0.113.1", "203.0.113.2"]:
        view_listing(guest_client, listing, address)

    assert listing.view_count == 2


def test_each_listing_counts_separately(client, listing):
    view_listing(client, ListingFactory())

    view_listing(client, listing)

    assert listing.view_count == 1


def test_the_seller_never_counts(create_client, listing):
    view_listing(create_client(listing.seller), listing)

    assert listing.view_count == 0


def test_a_sold_listing_gains_no_views(client):
    listing = ListingFactory(status="sold")

    view_listing(client, listing)

    assert listing.view_count == 0


def test_beat_deletes_only_the_views_of_earlier_days(guest_client, listing, time_machine):
    view_listing(guest_client, listing)
    time_machine.move_to(get_current_time() + timedelta(days=1))
    view_listing(guest_client, listing)

    delete_expired_views.delay()

    assert db.session.query(ListingView).one().day == get_current_time().date()
    assert listing.view_count == 2
