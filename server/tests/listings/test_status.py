from datetime import timedelta

import pytest

from boltyard.core.clock import get_current_time
from boltyard.listings.models import ListingStatus
from boltyard.listings.signals import listing_status_changed
from boltyard.media.tasks import delete_expired_images
from tests.client import get_error_code
from tests.factories.listings import ListingFactory
from tests.listings.payloads import publish_listing


@pytest.mark.parametrize(
    ("action", "status", "expected_status"),
    [("mark-sold", "active", "sold"), ("relist", "sold", "active")],
)
def test_action_changes_the_status(client, user, action, status, expected_status):
    listing = ListingFactory(seller=user, status=status)

    assert client.post(f"/listings/{listing.id}/{action}").json["status"] == expected_status


@pytest.mark.parametrize(
    ("action", "status"),
    [("mark-sold", "sold"), ("mark-sold", "hidden"), ("relist", "active"), ("relist", "hidden")],
)
def test_action_is_refused_in_another_status(client, user, action, status):
    listing = ListingFactory(seller=user, status=status)

    response = client.post(f"/listings/{listing.id}/{action}")

    assert (response.status_code, get_error_code(response)) == (409, "invalid_status_transition")


def test_status_signal_carries_the_previous_status(client, user):
    listing = ListingFactory(seller=user)
    events = []

    def record_event(sender, previous_status):
        events.append((previous_status, sender.status))

    with listing_status_changed.connected_to(record_event):
        client.post(f"/listings/{listing.id}/mark-sold")

    assert events == [(ListingStatus.ACTIVE, ListingStatus.SOLD)]


@pytest.mark.parametrize("status", ["active", "sold", "hidden"])
def test_delete_keeps_the_row(client, user, status):
    listing = ListingFactory(seller=user, status=status)

    response = client.delete(f"/listings/{listing.id}")

    assert (response.status_code, listing.status) == (204, ListingStatus.DELETED)


@pytest.mark.parametrize(("day_count", "expected_status_code"), [(29, 200), (31, 404)])
def test_images_of_a_deleted_listing_are_kept_for_30_days(
    client, guest_client, time_machine, day_count, expected_status_code
):
    listing = publish_listing(client)
    client.delete(f"/listings/{listing['id']}")
    time_machine.move_to(get_current_time() + timedelta(days=day_count))

    delete_expired_images.delay()

    assert guest_client.get(listing["coverUrl"]).status_code == expected_status_code


@pytest.mark.parametrize(
    ("status", "remaining_days", "expected"),
    [("active", 28, True), ("active", -1, False), ("sold", 28, False)],
)
def test_listing_is_featured_only_while_active_and_unexpired(
    guest_client, status, remaining_days, expected
):
    featured_until = get_current_time() + timedelta(days=remaining_days)
    listing = ListingFactory(status=status, featured_until=featured_until)

    assert guest_client.get(f"/listings/{listing.id}").json["isFeatured"] is expected
