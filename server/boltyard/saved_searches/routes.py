import uuid

from boltyard.accounts.sessions import get_current_user
from boltyard.core.access import Access
from boltyard.core.rate_limits import limiter
from boltyard.core.routing import ApiBlueprint
from boltyard.saved_searches import service
from boltyard.saved_searches.schemas import (
    SavedSearchChanges,
    SavedSearchCreation,
    SavedSearchItem,
    SavedSearchList,
)

CREATION_RATE_LIMIT = "120 per hour"

blueprint = ApiBlueprint("saved_searches", __name__)


@blueprint.add_route("GET", "/me/saved-searches")
def list_saved_searches() -> SavedSearchList:
    searches = service.list_saved_searches(get_current_user().id)
    return SavedSearchList(items=service.build_items(searches))


@blueprint.add_route("POST", "/me/saved-searches", Access.VERIFIED)
@limiter.limit(CREATION_RATE_LIMIT)
def save_search(json: SavedSearchCreation) -> SavedSearchItem:
    """Saving an equal search again returns the existing one."""
    return service.build_items([service.save_search(get_current_user(), json)])[0]


@blueprint.add_route("PATCH", "/me/saved-searches/<uuid:search_id>")
def update_saved_search(search_id: uuid.UUID, json: SavedSearchChanges) -> None:
    service.set_muted(service.load_saved_search(search_id, get_current_user()), json.is_muted)


@blueprint.add_route("POST", "/me/saved-searches/<uuid:search_id>/open")
def open_saved_search(search_id: uuid.UUID) -> None:
    """Reset the count of new matches, and mark the search's notification as read."""
    service.mark_opened(service.load_saved_search(search_id, get_current_user()))


@blueprint.add_route("DELETE", "/me/saved-searches/<uuid:search_id>")
def delete_saved_search(search_id: uuid.UUID) -> None:
    service.delete_saved_search(service.load_saved_search(search_id, get_current_user()))
