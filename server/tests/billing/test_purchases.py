from datetime import timedelta

import pytest

from boltyard.core.database import db
from tests.billing.steps import (
    build_receipt_request,
    build_transaction_id,
    create_purchase,
    post_concurrently,
    post_purchase,
    submit_receipt,
)
from tests.client import get_error_code, get_field_errors
from tests.factories.accounts import UserFactory
from tests.factories.listings import ListingFactory

MAP_PINS_PATH = "/search/pins?south=33&west=-119&north=35&east=-118"


def test_a_purchase_is_pending_until_its_receipt_arrives(client, listing):
    purchase = create_purchase(client, listing)

    assert (purchase["status"], listing.featured_until) == ("pending", None)


@pytest.mark.parametrize("status", ["sold", "hidden"])
def test_only_an_active_listing_can_be_featured(client, user, status):
    response = post_purchase(client, ListingFactory(seller=user, status=status))

    assert (response.status_code, get_error_code(response)) == (409, "listing_not_active")


def test_only_the_seller_can_feature_a_listing(client):
    assert post_purchase(client, ListingFactory()).status_code == 403


@pytest.mark.parametrize(("remaining_days", "expected_days"), [(None, 7), (-3, 7), (2, 9)])
def test_days_are_added_to_the_later_of_now_and_the_current_end(
    client, user, now, remaining_days, expected_days
):
    featured_until = remaining_days and now + timedelta(days=remaining_days)
    listing = ListingFactory(seller=user, featured_until=featured_until)

    submit_receipt(client, create_purchase(client, listing))

    assert listing.featured_until == now + timedelta(days=expected_days)


def test_days_come_from_the_verified_product(client, listing, now):
    purchase = create_purchase(client, listing, "featured_30_days")

    submit_receipt(client, purchase, build_transaction_id(purchase, "featured_7_days"))

    assert listing.featured_until == now + timedelta(days=7)


def test_a_transaction_for_an_unknown_product_is_rejected(client, listing):
    purchase = create_purchase(client, listing)

    response = submit_receipt(client, purchase, build_transaction_id(purchase, "sticker"))

    assert get_error_code(response) == "purchase_rejected"


def test_a_receipt_resubmitted_at_the_next_launch_grants_once(client, listing, now):
    purchase = create_purchase(client, listing)
    submit_receipt(client, purchase)

    response = submit_receipt(client, purchase)

    assert response.json["status"] == "verified"
    assert listing.featured_until == now + timedelta(days=7)


def test_ten_concurrent_submissions_of_one_receipt_grant_once(client, listing, now):
    request = build_receipt_request(create_purchase(client, listing))

    responses = post_concurrently(client, [request] * 10)

    db.session.refresh(listing)
    assert [response.json["status"] for response in responses] == ["verified"] * 10
    assert listing.featured_until == now + timedelta(days=7)


def test_concurrent_purchases_all_count(client, listing, now):
    product_ids = ["featured_7_days", "featured_30_days"] * 2
    purchases = [create_purchase(client, listing, product_id) for product_id in product_ids]

    post_concurrently(client, [build_receipt_request(purchase) for purchase in purchases])

    db.session.refresh(listing)
    assert listing.featured_until == now + timedelta(days=74)


def test_a_receipt_cannot_be_used_for_another_listing(client, user, listing):
    transaction_id = build_transaction_id(create_purchase(client, listing))
    other_listing = ListingFactory(seller=user)

    response = submit_receipt(client, create_purchase(client, other_listing), transaction_id)

    assert (response.status_code, other_listing.featured_until) == (422, None)


def test_another_user_cannot_submit_a_receipt_for_the_purchase(client, create_client, listing):
    purchase = create_purchase(client, listing)

    assert submit_receipt(create_client(UserFactory()), purchase).status_code == 404


def test_a_receipt_submitted_by_another_user_remains_valid_for_its_owner(
    client, create_client, listing
):
    purchase = create_purchase(client, listing)
    other_listing = ListingFactory()
    other_client = create_client(other_listing.seller)
    other_purchase = create_purchase(other_client, other_listing)
    submit_receipt(other_client, other_purchase, build_transaction_id(purchase))

    submit_receipt(client, purchase)

    assert (listing.is_featured, other_listing.is_featured) == (True, False)


def test_an_invalid_receipt_leaves_the_listing_unchanged(client, listing):
    response = submit_receipt(client, create_purchase(client, listing), "2000000123")

    assert (response.status_code, get_error_code(response)) == (422, "purchase_rejected")
    assert listing.featured_until is None


def test_a_rejected_purchase_accepts_its_valid_receipt(client, listing):
    purchase = create_purchase(client, listing)
    submit_receipt(client, purchase, "2000000123")

    assert submit_receipt(client, purchase).json["status"] == "verified"


def test_a_verified_purchase_refuses_a_different_receipt(client, listing):
    purchase = create_purchase(client, listing)
    submit_receipt(client, purchase)

    assert submit_receipt(client, purchase, "2000000123").status_code == 422


@pytest.mark.parametrize("transaction_id", ["..", "1/2", "1?a=b", "1\n", "a\x00", "1" * 1001, 5])
def test_a_malformed_receipt_is_refused(client, listing, transaction_id):
    response = submit_receipt(client, create_purchase(client, listing), transaction_id)

    assert "transactionId" in get_field_errors(response)


def test_a_featured_listing_comes_first_in_the_feed(client, listing):
    ListingFactory()

    submit_receipt(client, create_purchase(client, listing))

    assert client.get("/listings").json["items"][0]["id"] == str(listing.id)


@pytest.mark.parametrize("status", ["sold", "hidden"])
@pytest.mark.parametrize("path", ["/listings", "/listings?q=spare", MAP_PINS_PATH])
def test_a_featured_listing_that_is_no_longer_active_is_not_found(
    client, listing, now, time_machine, status, path
):
    submit_receipt(client, create_purchase(client, listing, "featured_30_days"))
    time_machine.move_to(now + timedelta(days=2))
    listing.status = status
    db.session.commit()

    assert client.get(path).json["items"] == []
