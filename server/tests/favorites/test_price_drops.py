import pytest

from boltyard.chat.blocks import block_user
from boltyard.core.database import db
from boltyard.favorites.models import PendingPriceChange
from boltyard.favorites.tasks import process_price_change, requeue_pending_price_changes
from boltyard.listings.models import ListingStatus
from tests.factories.listings import ListingFactory
from tests.notifications.steps import count_events, list_notifications


@pytest.fixture(name="listing")
def create_favorite_listing(client):
    listing = ListingFactory(title="Coilovers", price_cents=25_000)
    client.put(f"/me/favorites/{listing.id}")
    return listing


@pytest.fixture
def change_price(create_client, listing):
    seller_client = create_client(listing.seller)

    def patch_listing(price_cents, currency="USD"):
        body = {"priceCents": price_cents, "currency": currency}
        assert seller_client.patch(f"/listings/{listing.id}", json=body).status_code == 200

    return patch_listing


def test_price_drop_names_both_prices_and_opens_the_listing(client, listing, change_price):
    change_price(20_000)

    [notification] = list_notifications(client)
    assert notification["title"] == "Price drop: $200, was $250"
    assert notification["target"] == {"type": "listing", "id": str(listing.id)}


@pytest.mark.parametrize(
    ("prices", "expected_count"),
    [
        ([(30_000, "USD")], 0),
        ([(30_000, "USD"), (26_000, "USD")], 0),
        ([(20_000, "USD"), (25_000, "USD"), (20_000, "USD")], 1),
        ([(20_000, "USD"), (19_000, "USD")], 2),
        ([(20_000, "EUR")], 0),
        ([(30_000, "EUR"), (28_000, "EUR")], 1),
    ],
)
def test_only_a_new_lowest_price_notifies(client, change_price, prices, expected_count):
    for price in prices:
        change_price(*price)

    assert count_events(client) == expected_count


def test_seller_is_not_notified(create_client, listing, change_price):
    seller_client = create_client(listing.seller)
    seller_client.put(f"/me/favorites/{listing.id}")

    change_price(20_000)

    assert count_events(seller_client) == 0


def test_blocked_user_is_not_notified(client, user, listing, change_price):
    block_user(listing.seller_id, user.id)

    change_price(20_000)

    assert count_events(client) == 0


def test_sold_listing_notifies_nobody(client, listing, change_price):
    listing.status = ListingStatus.SOLD
    db.session.commit()

    change_price(20_000)

    assert count_events(client) == 0


def test_beat_delivers_an_undelivered_change_once(client, listing):
    listing.price_cents = 20_000
    change = PendingPriceChange(listing_id=listing.id)
    db.session.add(change)
    db.session.commit()

    requeue_pending_price_changes()
    process_price_change(change.id)

    assert count_events(client) == 1
