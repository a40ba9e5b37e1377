import pytest

from boltyard.core.database import db
from boltyard.listings.models import ListingStatus
from tests.client import get_error_code, get_field_errors
from tests.factories.accounts import UserFactory
from tests.factories.listings import ListingFactory
from tests.factories.reviews import ReviewFactory
from tests.reviews.steps import get_rating, post_review, write_review


def test_a_guest_reads_a_review_with_the_rating(client, guest_client, listing):
    review = write_review(client, listing, stars=4)

    page = guest_client.get(f"/listings/{listing.id}/reviews").json

    assert page == {
        "items": [review],
        "nextCursor": None,
        "ratingSum": 4,
        "ratingCount": 1,
        "ownReview": None,
    }


def test_the_page_names_the_callers_own_review(client, listing):
    review = write_review(client, listing)

    assert client.get(f"/listings/{listing.id}/reviews").json["ownReview"] == review


def test_a_second_review_is_refused(client, listing):
    write_review(client, listing, stars=5)

    response = post_review(client, listing, stars=1)

    assert (response.status_code, get_error_code(response)) == (409, "already_reviewed")
    assert get_rating(listing) == (5, 1)


def test_the_seller_cannot_review_their_own_listing(create_client, listing):
    response = post_review(create_client(listing.seller), listing)

    assert (response.status_code, get_error_code(response)) == (403, "own_listing")


def test_an_unverified_user_cannot_review(create_client, listing):
    response = post_review(create_client(UserFactory(phone_verified=False)), listing)

    assert get_error_code(response) == "verification_required"


@pytest.mark.parametrize("status", [ListingStatus.HIDDEN, ListingStatus.DELETED])
def test_a_listing_that_is_not_public_has_no_reviews(client, status):
    listing = ListingFactory(status=status)

    assert post_review(client, listing).status_code == 404
    assert client.get(f"/listings/{listing.id}/reviews").status_code == 404


@pytest.mark.parametrize("stars", [0, 6, 4.5, "5", True, None])
def test_invalid_stars_are_reported_at_the_field(client, listing, stars):
    response = post_review(client, listing, stars=stars)

    assert get_field_errors(response) == {"stars": "Choose 1 to 5 stars"}


@pytest.mark.parametrize("text", ["a" * 9, "a" * 1001, "   short    \n ", "👍" * 9])
def test_text_outside_the_length_range_is_reported_at_the_field(client, listing, text):
    response = post_review(client, listing, text=text)

    assert get_field_errors(response) == {"text": "Write 10 to 1,000 characters"}


@pytest.mark.parametrize("text", ["a" * 10, "👍" * 1000, "<b>純正</b>\n'; DROP--"])
def test_valid_text_is_stored_unchanged(client, listing, text):
    assert write_review(client, listing, text=text)["text"] == text


def test_only_the_recorded_buyer_is_marked(create_client, client, user):
    listing = ListingFactory(status=ListingStatus.SOLD, buyer_id=user.id)

    buyer_review = write_review(client, listing)
    other_review = write_review(create_client(UserFactory()), listing)

    assert (buyer_review["isByBuyer"], other_review["isByBuyer"]) == (True, False)


def test_relisting_keeps_the_buyer_mark(create_client, client, user):
    listing = ListingFactory(status=ListingStatus.SOLD, buyer_id=user.id)
    write_review(client, listing)

    response = create_client(listing.seller).post(f"/listings/{listing.id}/relist")

    [review] = client.get(f"/listings/{listing.id}/reviews").json["items"]
    assert (response.json["status"], review["isByBuyer"]) == ("active", True)


def test_the_seller_is_notified(create_client, client, listing):
    write_review(client, listing, stars=4)

    [notification] = create_client(listing.seller).get("/notifications").json["items"]

    assert (notification["type"], notification["title"]) == ("review", "New 4-star review")
    assert notification["target"] == {"type": "listing", "id": str(listing.id)}


def test_the_authors_name_follows_the_user_row(client, user, listing):
    write_review(client, listing)
    user.display_name = "Deleted user"
    db.session.commit()

    [review] = client.get(f"/listings/{listing.id}/reviews").json["items"]

    assert review["author"]["displayName"] == "Deleted user"


def test_the_author_deletes_a_review_and_can_write_another(client, listing):
    review = write_review(client, listing, stars=1)

    client.delete(f"/reviews/{review['id']}")
    write_review(client, listing, stars=4)

    assert get_rating(listing) == (4, 1)


def test_the_seller_cannot_delete_a_review(create_client, client, listing):
    review = write_review(client, listing, stars=1)

    response = create_client(listing.seller).delete(f"/reviews/{review['id']}")

    assert (response.status_code, get_rating(listing)) == (404, (1, 1))


def test_pages_list_every_review_once_newest_first(guest_client, listing):
    reviews = ReviewFactory.create_batch(21, listing=listing)
    path = f"/listings/{listing.id}/reviews"

    first_page = guest_client.get(path).json
    last_page = guest_client.get(path, query_string={"cursor": first_page["nextCursor"]}).json

    ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert ids == [str(review.id) for review in reversed(reviews)]


@pytest.mark.parametrize("review_count", [1, 8])
def test_a_page_costs_four_queries(client, listing, count_queries, review_count):
    ReviewFactory.create_batch(review_count, listing=listing)
    path = f"/listings/{listing.id}/reviews"

    assert count_queries(lambda: client.get(path)) == 4
