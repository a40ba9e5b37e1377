from datetime import timedelta

import pytest

from boltyard.core.database import db
from tests.billing.steps import create_purchase, post_concurrently, submit_receipt
from tests.client import get_error_code
from tests.factories.listings import ListingFactory


def list_credit_ids(client):
    return [credit["id"] for credit in client.get("/me/feature-credits").json["items"]]


def build_apply_request(purchase, listing):
    path = f"/feature-purchases/{purchase['id']}/apply"
    return {"path": path, "json": {"listingId": str(listing.id)}}


def apply_credit(client, purchase, listing):
    return client.post(**build_apply_request(purchase, listing))


@pytest.mark.parametrize("status", ["sold", "hidden", "deleted"])
def test_a_purchase_becomes_a_credit_if_the_listing_stopped_being_active(client, listing, status):
    purchase = create_purchase(client, listing)
    listing.status = status
    db.session.commit()

    response = submit_receipt(client, purchase)

    assert (response.json["isCredit"], listing.featured_until) == (True, None)
    assert list_credit_ids(client) == [purchase["id"]]


def test_a_credit_features_an_active_listing_and_is_used_up(client, credit, listing, now):
    apply_credit(client, credit, listing)

    assert listing.featured_until == now + timedelta(days=7)
    assert list_credit_ids(client) == []


def test_repeating_the_request_adds_no_days(client, credit, listing, now):
    apply_credit(client, credit, listing)

    response = apply_credit(client, credit, listing)

    assert (response.status_code, listing.featured_until) == (200, now + timedelta(days=7))


def test_concurrent_requests_apply_a_credit_to_one_listing(client, user, credit):
    listings = ListingFactory.create_batch(3, seller=user)

    responses = post_concurrently(client, [build_apply_request(credit, item) for item in listings])

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_a_credit_is_kept_if_the_listing_is_not_active(client, user, credit):
    response = apply_credit(client, credit, ListingFactory(seller=user, status="sold"))

    assert get_error_code(response) == "listing_not_active"
    assert list_credit_ids(client) == [credit["id"]]


def test_an_unpaid_purchase_is_not_a_credit(client, listing):
    response = apply_credit(client, create_purchase(client, listing), listing)

    assert get_error_code(response) == "credit_unavailable"


def test_another_user_cannot_see_or_apply_a_credit(create_client, credit):
    other_listing = ListingFactory()
    other_client = create_client(other_listing.seller)

    assert list_credit_ids(other_client) == []
    assert apply_credit(other_client, credit, other_listing).status_code == 404
