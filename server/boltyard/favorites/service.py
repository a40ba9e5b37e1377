import uuid
from http import HTTPStatus

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert

from boltyard.accounts.models import User
from boltyard.accounts.signals import account_deleted
from boltyard.accounts.users import lock_user
from boltyard.core.database import db
from boltyard.core.errors import ApiError
from boltyard.core.pagination import fetch_newest_page
from boltyard.favorites.models import Favorite
from boltyard.favorites.schemas import FavoritePage
from boltyard.listings.cards import load_cards
from boltyard.listings.models import PUBLIC_STATUSES, Listing
from boltyard.listings.signals import listings_deleted

MAX_FAVORITE_COUNT = 500


def select_visible_favorites(user_id: uuid.UUID) -> Select[Favorite]:
    """The favorite of a hidden listing is kept, and returns when the listing is restored."""
    is_visible = Listing.status.in_(PUBLIC_STATUSES)
    return select(Favorite).join(Listing).where(Favorite.user_id == user_id, is_visible)


def list_favorite_ids(user_id: uuid.UUID) -> list[uuid.UUID]:
    statement = select_visible_favorites(user_id).with_only_columns(Favorite.listing_id)
    return list(db.session.scalars(statement))


def list_favorites(user_id: uuid.UUID, cursor: str | None) -> FavoritePage:
    statement = select_visible_favorites(user_id)
    favorites, next_cursor = fetch_newest_page(statement, Favorite.created_at, Favorite.id, cursor)
    cards = load_cards([favorite.listing_id for favorite in favorites])
    return FavoritePage(items=cards, next_cursor=next_cursor)


def check_favorite_limit(user: User, listing_id: uuid.UUID) -> None:
    """Locks the user's row, so that concurrent additions cannot exceed the limit."""
    lock_user(user)
    if len({*list_favorite_ids(user.id), listing_id}) > MAX_FAVORITE_COUNT:
        message = f"User {user.id} has reached the limit of {MAX_FAVORITE_COUNT} favorites"
        raise ApiError(HTTPStatus.CONFLICT, "favorite_limit_reached", message)


def add_favorite(user: User, listing: Listing) -> None:
    check_favorite_limit(user, listing.id)
    statement = insert(Favorite).values(
        user_id=user.id,
        listing_id=listing.id,
        lowest_price_cents=listing.price_cents,
        currency=listing.currency,
    )
    db.session.execute(statement.on_conflict_do_nothing())
    db.session.commit()


def remove_favorite(user_id: uuid.UUID, listing_id: uuid.UUID) -> None:
    db.session.execute(delete(Favorite).filter_by(user_id=user_id, listing_id=listing_id))
    db.session.commit()


@listings_deleted.connect
def delete_favorites_of_listings(_sender: object, listing_ids: list[uuid.UUID]) -> None:
    db.session.execute(delete(Favorite).where(Favorite.listing_id.in_(listing_ids)))


@account_deleted.connect
def delete_user_favorites(_sender: object, user: User) -> None:
    db.session.execute(delete(Favorite).filter_by(user_id=user.id))
