import pytest

from boltyard.listings.models import ListingStatus
from tests.factories.accounts import UserFactory
from tests.factories.listings import ListingFactory
from tests.factories.reviews import ReviewFactory


def test_the_page_counts_listings_and_sums_their_ratings(guest_client, user):
    ListingFactory(seller=user, rating_sum=9, rating_count=2)
    ListingFactory.create_batch(2, seller=user, status=ListingStatus.SOLD)
    ListingFactory(seller=user, status=ListingStatus.DELETED, rating_sum=1, rating_count=1)
    ListingFactory(rating_sum=5, rating_count=1)

    profile = guest_client.get(f"/sellers/{user.id}").json

    names = ["activeCount", "soldCount", "ratingSum", "ratingCount"]
    assert [profile[name] for name in names] == [1, 2, 10, 3]


def test_the_page_contains_no_contact_details(guest_client, user):
    response = guest_client.get(f"/sellers/{user.id}")

    assert response.json["displayName"] == user.display_name
    assert user.email not in response.text
    assert user.phone not in response.text


def test_an_unverified_account_has_no_page(guest_client):
    user = UserFactory(phone_verified=False)

    assert guest_client.get(f"/sellers/{user.id}").status_code == 404


def test_reviews_name_only_public_listings(guest_client, user):
    ReviewFactory(listing__seller=user, listing__title="Mesh wheels")
    ReviewFactory(listing__seller=user, listing__status=ListingStatus.HIDDEN)
    ReviewFactory()

    reviews = guest_client.get(f"/sellers/{user.id}/reviews").json["items"]

    assert [review["listingTitle"] for review in reviews] == [None, "Mesh wheels"]


@pytest.mark.parametrize("suffix", ["", "/reviews"])
@pytest.mark.parametrize("row_count", [1, 6])
def test_each_route_costs_two_queries(guest_client, user, count_queries, suffix, row_count):
    ReviewFactory.create_batch(row_count, listing__seller=user)
    path = f"/sellers/{user.id}{suffix}"

    assert count_queries(lambda: guest_client.get(path)) == 2
