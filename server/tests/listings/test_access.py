import pytest

from boltyard.accounts.models import Role
from tests.client import get_error_code
from tests.factories.accounts import UserFactory
from tests.factories.listings import ListingFactory

CHANGE_ROUTES = [("PATCH", ""), ("DELETE", ""), ("POST", "/mark-sold"), ("POST", "/relist")]


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [("active", 200), ("sold", 200), ("hidden", 404), ("deleted", 404)],
)
def test_guest_reads_only_active_and_sold_listings(guest_client, status, expected_status_code):
    listing = ListingFactory(status=status)

    assert guest_client.get(f"/listings/{listing.id}").status_code == expected_status_code


def test_seller_reads_their_hidden_listing(client, user):
    listing = ListingFactory(seller=user, status="hidden")

    assert client.get(f"/listings/{listing.id}").status_code == 200


@pytest.mark.parametrize(
    ("role", "expected_status_code"), [(Role.MODERATOR, 200), (Role.USER, 404)]
)
def test_only_a_moderator_reads_another_sellers_hidden_listing(
    create_client, role, expected_status_code
):
    listing = ListingFactory(status="hidden")

    response = create_client(UserFactory(role=role)).get(f"/listings/{listing.id}")

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(("method", "suffix"), CHANGE_ROUTES)
def test_only_the_seller_changes_a_listing(client, method, suffix):
    response = client.open(f"/listings/{ListingFactory().id}{suffix}", method=method)

    assert (response.status_code, get_error_code(response)) == (403, "seller_required")


@pytest.mark.parametrize(("method", "suffix"), CHANGE_ROUTES)
def test_deleted_listing_cannot_be_changed(client, user, method, suffix):
    listing = ListingFactory(seller=user, status="deleted")

    assert client.open(f"/listings/{listing.id}{suffix}", method=method).status_code == 404


def test_detail_has_no_contact_data_of_the_seller(guest_client, user):
    response = guest_client.get(f"/listings/{ListingFactory(seller=user).id}")

    assert response.json["seller"]["displayName"] == user.display_name
    assert user.email not in response.text
    assert user.phone not in response.text


@pytest.mark.parametrize("image_count", [1, 10])
def test_detail_costs_two_queries_and_two_for_counting_the_view(
    guest_client, count_queries, image_count
):
    url = f"/listings/{ListingFactory(image_count=image_count).id}"

    assert count_queries(lambda: guest_client.get(url)) == 4
