import uuid

from boltyard.accounts.sessions import get_current_user
from boltyard.core.access import Access
from boltyard.core.pagination import PageQuery
from boltyard.core.rate_limits import limiter
from boltyard.core.routing import ApiBlueprint
from boltyard.favorites import service
from boltyard.favorites.schemas import FavoriteIds, FavoritePage
from boltyard.listings.service import load_listing

ADDITION_RATE_LIMIT = "120 per minute"

blueprint = ApiBlueprint("favorites", __name__)


@blueprint.add_route("GET", "/me/favorites")
def list_favorites(query: PageQuery) -> FavoritePage:
    return service.list_favorites(get_current_user().id, query.cursor)


@blueprint.add_route("GET", "/me/favorite-ids")
def list_favorite_ids() -> FavoriteIds:
    return FavoriteIds(listing_ids=service.list_favorite_ids(get_current_user().id))


@blueprint.add_route("PUT", "/me/favorites/<uuid:listing_id>", Access.VERIFIED)
@limiter.limit(ADDITION_RATE_LIMIT)
def add_favorite(listing_id: uuid.UUID) -> None:
    user = get_current_user()
    service.add_favorite(user, load_listing(listing_id, user))


@blueprint.add_route("DELETE", "/me/favorites/<uuid:listing_id>")
def remove_favorite(listing_id: uuid.UUID) -> None:
    service.remove_favorite(get_current_user().id, listing_id)
