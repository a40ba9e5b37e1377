import pytest

from boltyard.chat.blocks import block_user
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.listings.models import ListingStatus
from boltyard.saved_searches.alerts import ALERT_INTERVAL
from boltyard.saved_searches.models import PendingListingMatch
from boltyard.saved_searches.tasks import match_listing, requeue_matches_and_alerts
from tests.factories.accounts import UserFactory
from tests.factories.listings import ListingFactory
from tests.notifications.steps import count_events, list_notifications
from tests.saved_searches.steps import URL, list_match_counts, publish_listing, save_search


@pytest.fixture(autouse=True)
def search_id(client):
    return save_search(client)["id"]


@pytest.fixture
def run_beat_after_interval(time_machine):
    def run_beat():
        time_machine.move_to(get_current_time() + ALERT_INTERVAL)
        requeue_matches_and_alerts()

    return run_beat


def test_alert_names_the_listing_and_opens_the_search(client, search_id):
    publish_listing(title="Forged wheels")

    [alert] = list_notifications(client)
    assert (alert["title"], alert["body"]) == ("New match for “Wheels”", "Forged wheels · $250")
    assert alert["target"] == {"type": "saved_search", "id": search_id}


def test_user_with_two_matching_searches_gets_one_alert(client, run_beat_after_interval):
    save_search(client, q="spare")

    publish_listing()
    run_beat_after_interval()

    assert (count_events(client), list_match_counts(client)) == (1, [1, 1])


def test_own_listing_is_no_match(client, user):
    publish_listing(seller=user)

    assert (count_events(client), list_match_counts(client)) == (0, [0])


@pytest.mark.parametrize("is_seller_blocker", [True, False])
def test_blocked_partys_listing_is_no_match(client, user, is_seller_blocker):
    seller = UserFactory()
    block_user(*((seller.id, user.id) if is_seller_blocker else (user.id, seller.id)))

    publish_listing(seller=seller)

    assert (count_events(client), list_match_counts(client)) == (0, [0])


def test_muted_search_counts_without_an_alert(client, search_id):
    client.patch(f"{URL}/{search_id}", json={"isMuted": True})

    publish_listing()

    assert (count_events(client), list_match_counts(client)) == (0, [1])


def test_burst_sends_one_alert_within_the_interval(client):
    for _ in range(3):
        publish_listing()

    requeue_matches_and_alerts()

    assert (count_events(client), list_match_counts(client)) == (1, [3])


def test_rest_of_a_burst_is_grouped_after_the_interval(client, run_beat_after_interval):
    for title in ["First", "Second", "Third"]:
        publish_listing(title=title)

    run_beat_after_interval()

    [alert] = list_notifications(client)
    assert (alert["title"], alert["body"]) == ("2 new matches for “Wheels”", "Third and 1 more")


def test_listing_sold_during_the_interval_is_omitted(client, run_beat_after_interval):
    publish_listing()
    publish_listing().status = ListingStatus.SOLD
    db.session.commit()

    run_beat_after_interval()

    assert (count_events(client), list_match_counts(client)) == (1, [1])


def test_opening_resets_the_count(client, search_id):
    publish_listing()

    client.post(f"{URL}/{search_id}/open")

    assert list_match_counts(client) == [0]


def test_opening_marks_the_alert_read(client, search_id):
    publish_listing()

    client.post(f"{URL}/{search_id}/open")

    assert list_notifications(client)[0]["isRead"]


def test_beat_matches_an_undelivered_listing_once(client, run_beat_after_interval):
    listing = ListingFactory()
    db.session.add(PendingListingMatch(listing_id=listing.id))
    db.session.commit()

    requeue_matches_and_alerts()
    match_listing(listing.id)
    run_beat_after_interval()

    assert (count_events(client), list_match_counts(client)) == (1, [1])
