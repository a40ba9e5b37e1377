"""A seller's public page. GET /listings?sellerId= serves its listings."""

import uuid

from pydantic import Field
from sqlalchemy import func, select

from boltyard.accounts.models import User
from boltyard.accounts.schemas import PublicUser
from boltyard.core.database import db
from boltyard.core.errors import NotFoundError
from boltyard.listings.models import Listing, ListingStatus


class SellerProfile(PublicUser):
    active_count: int
    sold_count: int
    rating_sum: int = Field(description="Over all listings, so deleting one removes no review")
    rating_count: int
    is_suspended: bool = Field(description="Only a moderator can load a suspended seller")


def load_seller(seller_id: uuid.UUID, viewer: User | None) -> User:
    seller = db.session.get(User, seller_id)
    is_moderator = viewer is not None and viewer.is_moderator
    # A deleted account is no longer verified.
    if seller is None or not seller.is_verified or (seller.is_suspended and not is_moderator):
        raise NotFoundError("Seller", seller_id)
    return seller


def build_seller_profile(seller: User) -> SellerProfile:
    statement = select(
        func.count().filter(Listing.status == ListingStatus.ACTIVE).label("active_count"),
        func.count().filter(Listing.status == ListingStatus.SOLD).label("sold_count"),
        func.coalesce(func.sum(Listing.rating_sum), 0).label("rating_sum"),
        func.coalesce(func.sum(Listing.rating_count), 0).label("rating_count"),
    ).where(Listing.seller_id == seller.id)
    return SellerProfile(
        **dict(PublicUser.model_validate(seller)),
        **db.session.execute(statement).one()._asdict(),
        is_suspended=seller.is_suspended,
    )
