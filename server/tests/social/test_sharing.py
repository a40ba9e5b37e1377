from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.integrations import (
    PermanentDeliveryError,
    RetryableDeliveryError,
    SocialNetwork,
    get_integrations,
)
from boltyard.social.models import NetworkShare
from boltyard.social.tasks import deliver_share, requeue_due_shares
from tests.listings.payloads import publish_listing


@pytest.fixture
def tumblr_publisher(monkeypatch):
    """The fake Tumblr publisher, whose `publish` records its calls and can be made to fail."""
    publisher = get_integrations().social_publishers[SocialNetwork.TUMBLR]
    monkeypatch.setattr(publisher, "publish", Mock(wraps=publisher.publish))
    return publisher


@pytest.fixture
def run_beat_after(time_machine):
    def run_beat(**delay):
        time_machine.move_to(get_current_time() + timedelta(**delay))
        requeue_due_shares.delay()

    return run_beat


@pytest.fixture
def failed_listing(client, tumblr_publisher):
    """A listing that only Tumblr, which has since recovered, failed to share."""
    tumblr_publisher.publish.side_effect = RetryableDeliveryError("Unavailable")
    listing = publish_listing(client)
    tumblr_publisher.publish.side_effect = None
    return listing


def list_posted_networks(outbox):
    return sorted(message.to for message in outbox.list_messages("social"))


def get_share_status(client, listing):
    return client.get(f"/listings/{listing['id']}").json["socialShareStatus"]


def test_a_new_listing_is_posted_to_every_network(client, outbox):
    listing = publish_listing(client)

    assert list_posted_networks(outbox) == ["facebook", "pinterest", "tumblr", "x"]
    assert get_share_status(client, listing) == "sent"


def test_the_post_has_the_title_price_area_and_public_link(client, outbox):
    listing = publish_listing(client)

    assert outbox.list_messages("social")[0].body.splitlines() == [
        "BC Racing coilovers",
        "$850 · Torrance, CA",
        f"https://boltyard.example/public/listings/{listing['id']}",
    ]


def test_seller_text_is_posted_without_mentions_or_links(client, outbox):
    publish_listing(client, title="Ask @dealer", placeName="shop.example")

    lines = outbox.list_messages("social")[0].body.splitlines()
    assert lines[:2] == ["Ask at dealer", "$850 · shop. example"]


def test_an_unconfigured_network_is_skipped(client, outbox, monkeypatch):
    monkeypatch.delitem(get_integrations().social_publishers, SocialNetwork.X)

    listing = publish_listing(client)

    assert list_posted_networks(outbox) == ["facebook", "pinterest", "tumblr"]
    assert get_share_status(client, listing) == "sent"


def test_the_status_is_failed_when_no_network_is_configured(client, monkeypatch):
    for network in SocialNetwork:
        monkeypatch.delitem(get_integrations().social_publishers, network)

    listing = publish_listing(client)

    assert get_share_status(client, listing) == "failed"


def test_an_edit_is_not_posted(client, outbox):
    listing = publish_listing(client)

    client.patch(f"/listings/{listing['id']}", json={"title": "Tein coilovers"})

    assert len(list_posted_networks(outbox)) == 4


def test_one_failed_network_makes_the_status_failed(client, failed_listing):
    assert get_share_status(client, failed_listing) == "failed"


@pytest.mark.usefixtures("failed_listing")
def test_a_failed_share_waits_an_hour(tumblr_publisher, run_beat_after):
    run_beat_after(minutes=59)

    assert tumblr_publisher.publish.call_count == 1


def test_a_successful_retry_makes_the_status_sent(client, failed_listing, run_beat_after):
    run_beat_after(hours=1)

    assert get_share_status(client, failed_listing) == "sent"


@pytest.mark.usefixtures("failed_listing")
def test_a_retry_delivered_twice_posts_once_and_only_to_the_failed_network(outbox, time_machine):
    share_id = db.session.scalar(select(NetworkShare.id).filter_by(network=SocialNetwork.TUMBLR))
    time_machine.move_to(get_current_time() + timedelta(hours=1))

    deliver_share.delay(share_id)
    deliver_share.delay(share_id)

    assert list_posted_networks(outbox) == ["facebook", "pinterest", "tumblr", "x"]


@pytest.mark.usefixtures("failed_listing")
def test_a_retry_delivered_again_during_its_request_posts_once(tumblr_publisher, run_beat_after):
    def deliver_again(_post):
        requeue_due_shares.delay()
        return "remote-id"

    tumblr_publisher.publish.reset_mock()
    tumblr_publisher.publish.side_effect = deliver_again

    run_beat_after(hours=1)

    assert tumblr_publisher.publish.call_count == 1


@pytest.mark.parametrize(
    ("error_type", "expected_call_count"),
    [(RetryableDeliveryError, 6), (PermanentDeliveryError, 1)],
)
def test_only_a_retryable_failure_is_retried_five_times(
    client, tumblr_publisher, run_beat_after, error_type, expected_call_count
):
    tumblr_publisher.publish.side_effect = error_type("Failed")
    publish_listing(client)

    for _ in range(7):
        run_beat_after(hours=1)

    assert tumblr_publisher.publish.call_count == expected_call_count


def test_a_listing_that_is_no_longer_active_is_not_shared(
    client, failed_listing, outbox, run_beat_after
):
    client.delete(f"/listings/{failed_listing['id']}")

    run_beat_after(hours=1)

    assert "tumblr" not in list_posted_networks(outbox)


def test_beat_delivers_shares_that_the_broker_lost(client, monkeypatch, run_beat_after):
    with monkeypatch.context() as patch:
        patch.setattr("boltyard.social.tasks.enqueue_after_commit", Mock())
        listing = publish_listing(client)
    assert get_share_status(client, listing) == "pending"

    run_beat_after(minutes=1)

    assert get_share_status(client, listing) == "sent"


def test_a_network_gets_no_more_than_its_daily_cap(client, tumblr_publisher, monkeypatch):
    monkeypatch.setattr(tumblr_publisher, "daily_cap", 1)

    publish_listing(client)
    publish_listing(client)

    assert tumblr_publisher.publish.call_count == 1


def test_a_capped_share_is_pending(client, tumblr_publisher, monkeypatch):
    monkeypatch.setattr(tumblr_publisher, "daily_cap", 1)
    publish_listing(client)

    listing = publish_listing(client)

    assert get_share_status(client, listing) == "pending"


def test_a_share_that_is_capped_for_seven_days_is_skipped(
    client, tumblr_publisher, monkeypatch, run_beat_after
):
    monkeypatch.setattr(tumblr_publisher, "daily_cap", 0)
    publish_listing(client)
    run_beat_after(days=7, minutes=1)
    monkeypatch.setattr(tumblr_publisher, "daily_cap", 1)

    run_beat_after(hours=1)

    assert tumblr_publisher.publish.call_count == 0


def test_a_capped_share_is_sent_once_the_window_has_moved(
    client, tumblr_publisher, monkeypatch, run_beat_after
):
    monkeypatch.setattr(tumblr_publisher, "daily_cap", 1)
    publish_listing(client)
    publish_listing(client)

    for _ in range(9):
        run_beat_after(hours=3)

    assert tumblr_publisher.publish.call_count == 2
