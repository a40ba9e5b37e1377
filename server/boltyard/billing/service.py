"""Purchases and credits. A transaction locks the purchase before the listing."""

import uuid
from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import select

from boltyard.accounts.models import User
from boltyard.billing.models import FeaturePurchase, PurchaseStatus
from boltyard.billing.products import PRODUCT_DAYS, FeatureProductId
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.errors import ApiError, NotFoundError
from boltyard.listings.models import Listing, ListingStatus

MAX_LISTED_CREDIT_COUNT = 20


def lock_purchase(purchase_id: uuid.UUID, user_id: uuid.UUID) -> FeaturePurchase:
    purchase = db.session.get(
        FeaturePurchase, purchase_id, with_for_update=True, populate_existing=True
    )
    if purchase is None or purchase.user_id != user_id:
        raise NotFoundError("Purchase", purchase_id)
    return purchase


def require_active_listing(listing: Listing) -> None:
    if listing.status is not ListingStatus.ACTIVE:
        message = f"Listing {listing.id} has status {listing.status} and cannot be featured"
        raise ApiError(HTTPStatus.CONFLICT, "listing_not_active", message)


def create_purchase(listing: Listing, product_id: FeatureProductId) -> FeaturePurchase:
    require_active_listing(listing)
    purchase = FeaturePurchase(
        listing=listing,
        user_id=listing.seller_id,
        product_id=product_id,
        days=PRODUCT_DAYS[product_id],
    )
    db.session.add(purchase)
    db.session.commit()
    return purchase


def extend_featured_period(listing: Listing, purchase: FeaturePurchase) -> None:
    """The caller holds both row locks and commits."""
    now = get_current_time()
    listing.featured_until = max(now, listing.featured_until or now) + timedelta(days=purchase.days)
    purchase.listing = listing
    purchase.applied_at = now


def list_credits(user: User) -> Sequence[FeaturePurchase]:
    statement = (
        select(FeaturePurchase)
        .filter_by(user_id=user.id, status=PurchaseStatus.VERIFIED, applied_at=None)
        .order_by(FeaturePurchase.created_at)
        .limit(MAX_LISTED_CREDIT_COUNT)
    )
    return db.session.scalars(statement).all()


def apply_credit(purchase: FeaturePurchase, listing: Listing) -> FeaturePurchase:
    """Repeating the request for the same listing succeeds and adds nothing."""
    if purchase.applied_at is not None and purchase.listing_id == listing.id:
        return purchase
    if not purchase.is_credit:
        message = f"Purchase {purchase.id} is unverified or already applied"
        raise ApiError(HTTPStatus.CONFLICT, "credit_unavailable", message)
    require_active_listing(listing)
    extend_featured_period(listing, purchase)
    db.session.commit()
    return purchase
