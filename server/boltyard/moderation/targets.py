"""Describes reported content for moderators, with one query for each type of target."""

import uuid
from collections.abc import Collection, Iterator

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from boltyard.accounts.models import User
from boltyard.ads.models import Banner
from boltyard.core.database import db
from boltyard.listings.models import Listing, ListingImage, ListingStatus
from boltyard.media.models import ImageVariant
from boltyard.media.signed_urls import build_signed_image_url
from boltyard.moderation.models import ReportTargetType, TargetKey
from boltyard.moderation.schemas import ModerationTarget, ModerationTargetState
from boltyard.reviews.models import Review, ReviewStatus

COVER_IMAGE_ID = select(ListingImage.image_id).where(ListingImage.position == 0)


def build_thumbnail_url(image_id: uuid.UUID | None) -> str | None:
    return build_signed_image_url(image_id, ImageVariant.THUMBNAIL) if image_id else None


def get_state(is_restricted: bool, is_deleted: bool = False) -> ModerationTargetState:
    if is_deleted:
        return ModerationTargetState.DELETED
    return ModerationTargetState.RESTRICTED if is_restricted else ModerationTargetState.PUBLIC


def describe_listings(ids: list[uuid.UUID]) -> Iterator[ModerationTarget]:
    cover_id = COVER_IMAGE_ID.where(ListingImage.listing_id == Listing.id).scalar_subquery()
    statement = select(Listing, cover_id).options(joinedload(Listing.seller))
    for listing, image_id in db.session.execute(statement.where(Listing.id.in_(ids))):
        is_deleted = listing.status is ListingStatus.DELETED
        yield ModerationTarget(
            type=ReportTargetType.LISTING,
            id=listing.id,
            state=get_state(listing.hide_reason is not None, is_deleted),
            title=listing.title,
            text=listing.description,
            thumbnail_url=build_thumbnail_url(image_id),
            listing_id=None if is_deleted else listing.id,
            owner=listing.seller,
            is_owner_suspended=listing.seller.is_suspended,
        )


def describe_reviews(ids: list[uuid.UUID]) -> Iterator[ModerationTarget]:
    cover_id = COVER_IMAGE_ID.where(ListingImage.listing_id == Review.listing_id).scalar_subquery()
    for review, image_id in db.session.execute(select(Review, cover_id).where(Review.id.in_(ids))):
        star_label = "1 star" if review.stars == 1 else f"{review.stars} stars"
        is_listing_deleted = review.listing.status is ListingStatus.DELETED
        yield ModerationTarget(
            type=ReportTargetType.REVIEW,
            id=review.id,
            state=get_state(review.status is ReviewStatus.HIDDEN),
            title=f"{star_label} on {review.listing.title}",
            text=review.text,
            thumbnail_url=build_thumbnail_url(image_id),
            listing_id=None if is_listing_deleted else review.listing_id,
            owner=review.author,
            is_owner_suspended=review.author.is_suspended,
        )


def describe_users(ids: list[uuid.UUID]) -> Iterator[ModerationTarget]:
    for user in db.session.scalars(select(User).where(User.id.in_(ids))):
        yield ModerationTarget(
            type=ReportTargetType.USER,
            id=user.id,
            state=get_state(user.is_suspended, is_deleted=user.deleted_at is not None),
            title=user.business_name or user.display_name,
            thumbnail_url=user.avatar_url,
            owner=user,
            is_owner_suspended=user.is_suspended,
        )


def describe_ads(ids: list[uuid.UUID]) -> Iterator[ModerationTarget]:
    for banner in db.session.scalars(select(Banner).where(Banner.id.in_(ids))):
        yield ModerationTarget(
            type=ReportTargetType.AD,
            id=banner.id,
            state=get_state(banner.is_hidden),
            title=banner.headline,
            text=banner.url,
            thumbnail_url=build_thumbnail_url(banner.image_id),
        )


DESCRIBERS = {
    ReportTargetType.LISTING: describe_listings,
    ReportTargetType.REVIEW: describe_reviews,
    ReportTargetType.USER: describe_users,
    ReportTargetType.AD: describe_ads,
}


def describe_deleted_target(key: TargetKey) -> ModerationTarget:
    return ModerationTarget(
        type=key.target_type,
        id=key.target_id,
        state=ModerationTargetState.DELETED,
        title=f"Deleted {key.target_type}",
    )


def describe_targets(keys: Collection[TargetKey]) -> dict[TargetKey, ModerationTarget]:
    targets = {key: describe_deleted_target(key) for key in keys}
    for target_type, describe in DESCRIBERS.items():
        if ids := [key.target_id for key in keys if key.target_type is target_type]:
            targets |= {TargetKey(target_type, target.id): target for target in describe(ids)}
    return targets


def describe_target(key: TargetKey) -> ModerationTarget:
    return describe_targets([key])[key]


def is_owned_by(target: ModerationTarget, user: User) -> bool:
    return target.owner is not None and target.owner.id == user.id
