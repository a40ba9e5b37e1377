"""Hides or restores each type of target. A `reason` of None lifts the restriction.

Rows are locked in the order user, listing. The caller commits.
"""

import uuid
from http import HTTPStatus

from sqlalchemy import select

from boltyard.accounts.authentication import require_unsuspended
from boltyard.accounts.models import User, UserSession
from boltyard.accounts.sessions import end_sessions
from boltyard.accounts.users import lock_users
from boltyard.ads import service as ad_service
from boltyard.core.clock import get_current_time
from boltyard.core.errors import ApiError, NotFoundError
from boltyard.listings.locking import lock_listing, lock_listings
from boltyard.listings.models import Listing, ListingStatus
from boltyard.listings.signals import listing_published
from boltyard.listings.visibility import update_visibility
from boltyard.moderation.models import ReportTargetType
from boltyard.notifications.models import NotificationType
from boltyard.notifications.service import build_listing_target, notify_user
from boltyard.reviews import service as review_service


def notify_owner(
    owner_id: uuid.UUID, listing: Listing, content_name: str, reason: str | None
) -> None:
    notify_user(
        owner_id,
        NotificationType.MODERATION,
        build_listing_target(listing.id),
        f"Your {content_name} was {'hidden' if reason else 'restored'}",
        f"{listing.title}: {reason}" if reason else listing.title,
    )


def set_listing_restriction(listing_id: uuid.UUID, reason: str | None) -> None:
    seller_id = select(Listing.seller_id).filter_by(id=listing_id).scalar_subquery()
    lock_users(User.id == seller_id)
    listing = lock_listing(listing_id)
    if listing.status is ListingStatus.DELETED:
        raise NotFoundError("Listing", listing_id)
    listing.hide_reason = reason
    update_visibility(listing)
    notify_owner(listing.seller_id, listing, "listing", reason)


def set_review_restriction(review_id: uuid.UUID, reason: str | None) -> None:
    review = review_service.lock_review(review_id)
    if reason:
        review_service.hide_review(review, reason)
    else:
        review_service.restore_review(review)
    notify_owner(review.author_id, review.listing, "review", reason)


def set_ad_restriction(banner_id: uuid.UUID, reason: str | None) -> None:
    ad_service.set_banner_hidden(ad_service.load_banner(banner_id), is_hidden=reason is not None)


def set_user_restriction(user_id: uuid.UUID, reason: str | None) -> None:
    [user] = lock_users(User.id == user_id)
    if reason and user.is_moderator:
        message = f"User {user_id} is a moderator and cannot be suspended"
        raise ApiError(HTTPStatus.CONFLICT, "moderator_protected", message)
    user.suspended_at = get_current_time() if reason else None
    end_sessions(UserSession.user_id == user_id)
    is_undeleted = Listing.status != ListingStatus.DELETED
    for listing in lock_listings(Listing.seller_id == user_id, is_undeleted):
        update_visibility(listing)


RESTRICTION_SETTERS = {
    ReportTargetType.LISTING: set_listing_restriction,
    ReportTargetType.REVIEW: set_review_restriction,
    ReportTargetType.USER: set_user_restriction,
    ReportTargetType.AD: set_ad_restriction,
}


@listing_published.connect
def reject_suspended_seller(listing: Listing) -> None:
    """Covers a request that was authenticated just before the suspension committed."""
    [seller] = lock_users(User.id == listing.seller_id)
    require_unsuspended(seller)
