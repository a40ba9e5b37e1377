"""Every write locks the review's listing first, which keeps the listing's rating exact."""

import uuid
from http import HTTPStatus

from sqlalchemy import ColumnElement, select

from boltyard.accounts.models import User
from boltyard.core.database import db
from boltyard.core.errors import ApiError, NotFoundError
from boltyard.core.pagination import fetch_newest_page
from boltyard.listings.locking import lock_listing
from boltyard.listings.models import Listing
from boltyard.listings.service import load_listing
from boltyard.notifications.models import NotificationType
from boltyard.notifications.service import build_listing_target, notify_user
from boltyard.reviews.models import Review, ReviewStatus
from boltyard.reviews.schemas import ListingReviewPage, ReviewCreation, ReviewPage
from boltyard.reviews.signals import review_published


def list_visible_reviews(condition: ColumnElement[bool], cursor: str | None) -> ReviewPage:
    statement = select(Review).where(condition, Review.status == ReviewStatus.VISIBLE)
    reviews, next_cursor = fetch_newest_page(statement, Review.created_at, Review.id, cursor)
    return ReviewPage.model_validate({"items": reviews, "next_cursor": next_cursor})


def find_own_review(listing: Listing, author: User) -> Review | None:
    return db.session.scalar(select(Review).filter_by(listing_id=listing.id, author_id=author.id))


def list_listing_reviews(
    listing: Listing, viewer: User | None, cursor: str | None
) -> ListingReviewPage:
    return ListingReviewPage(
        **dict(list_visible_reviews(Review.listing_id == listing.id, cursor)),
        rating_sum=listing.rating_sum,
        rating_count=listing.rating_count,
        own_review=find_own_review(listing, viewer) if viewer else None,
    )


def add_to_rating(review: Review) -> None:
    review.listing.rating_sum += review.stars
    review.listing.rating_count += 1


def remove_from_rating(review: Review) -> None:
    review.listing.rating_sum -= review.stars
    review.listing.rating_count -= 1


def require_eligible_author(listing: Listing, author: User) -> None:
    if listing.seller_id == author.id:
        message = f"The seller cannot review listing {listing.id}"
        raise ApiError(HTTPStatus.FORBIDDEN, "own_listing", message)
    if find_own_review(listing, author):
        message = f"User {author.id} has already reviewed listing {listing.id}"
        raise ApiError(HTTPStatus.CONFLICT, "already_reviewed", message)


def notify_seller(review: Review) -> None:
    notify_user(
        review.seller_id,
        NotificationType.REVIEW,
        build_listing_target(review.listing_id),
        f"New {review.stars}-star review",
        f"Someone reviewed “{review.listing.title}”",
    )


def create_review(listing_id: uuid.UUID, author: User, creation: ReviewCreation) -> Review:
    lock_listing(listing_id)
    listing = load_listing(listing_id, author)
    require_eligible_author(listing, author)
    review = Review(listing=listing, seller_id=listing.seller_id, author=author, **dict(creation))
    review.was_written_as_buyer = listing.buyer_id == author.id
    db.session.add(review)
    add_to_rating(review)
    db.session.flush()
    notify_seller(review)
    review_published.send(review)
    db.session.commit()
    return review


def lock_review(review_id: uuid.UUID) -> Review:
    """Lock the review's listing until the commit, then load the review's current state."""
    if listing_id := db.session.scalar(select(Review.listing_id).filter_by(id=review_id)):
        lock_listing(listing_id)
    review = db.session.get(Review, review_id, populate_existing=True)
    if review is None:
        raise NotFoundError("Review", review_id)
    return review


def delete_review(review_id: uuid.UUID, user: User) -> None:
    review = lock_review(review_id)
    if review.author_id != user.id:
        raise NotFoundError("Own review", review_id)
    # Deleting a hidden review would let its author publish it again.
    if review.status is ReviewStatus.HIDDEN:
        message = f"Review {review_id} is hidden and cannot be deleted"
        raise ApiError(HTTPStatus.CONFLICT, "review_hidden", message)
    remove_from_rating(review)
    db.session.delete(review)
    db.session.commit()


def hide_review(review: Review, reason: str) -> None:
    """`review` is visible and comes from `lock_review`. The caller commits."""
    review.status, review.hide_reason = ReviewStatus.HIDDEN, reason
    remove_from_rating(review)


def restore_review(review: Review) -> None:
    """`review` is hidden and comes from `lock_review`. The caller commits."""
    review.status, review.hide_reason = ReviewStatus.VISIBLE, None
    add_to_rating(review)
