import uuid
from collections.abc import Sequence
from http import HTTPStatus

from sqlalchemy import delete, func, select

from boltyard.accounts.models import User
from boltyard.accounts.signals import account_deleted
from boltyard.accounts.users import lock_user
from boltyard.core.database import db
from boltyard.core.errors import ApiError, NotFoundError
from boltyard.listings.keywords import extract_terms
from boltyard.listings.models import Listing, ListingStatus
from boltyard.notifications.service import mark_target_read
from boltyard.saved_searches.alerts import build_target
from boltyard.saved_searches.batch_criteria import get_used_parameters
from boltyard.saved_searches.models import SavedSearch, SavedSearchMatch
from boltyard.saved_searches.schemas import (
    SavedSearchArea,
    SavedSearchCreation,
    SavedSearchFilters,
    SavedSearchItem,
)
from boltyard.search.filters import build_filter_criteria
from boltyard.search.requests import ListingFilters

MAX_SAVED_SEARCH_COUNT = 25


def load_saved_search(search_id: uuid.UUID, user: User) -> SavedSearch:
    """Load one of `user`'s searches and lock it until the commit."""
    search = db.session.get(SavedSearch, search_id, with_for_update={"key_share": True})
    if search is None or search.user_id != user.id:
        raise NotFoundError("Saved search", search_id)
    return search


def list_saved_searches(user_id: uuid.UUID) -> Sequence[SavedSearch]:
    statement = select(SavedSearch).filter_by(user_id=user_id)
    return db.session.scalars(statement.order_by(SavedSearch.created_at.desc())).all()


def count_new_matches(search_ids: list[uuid.UUID]) -> dict[uuid.UUID, int]:
    search_id = SavedSearchMatch.saved_search_id
    statement = select(search_id, func.count()).join(Listing).group_by(search_id)
    conditions = (search_id.in_(search_ids), Listing.status == ListingStatus.ACTIVE)
    return dict(db.session.execute(statement.where(*conditions)).all())


def build_items(searches: Sequence[SavedSearch]) -> list[SavedSearchItem]:
    match_counts = count_new_matches([search.id for search in searches])
    return [
        SavedSearchItem(
            id=search.id,
            name=search.name,
            filters=SavedSearchFilters.model_validate(search.filters),
            area=None if search.radius_km is None else SavedSearchArea.model_validate(search),
            is_muted=search.is_muted,
            new_match_count=match_counts.get(search.id, 0),
        )
        for search in searches
    ]


def build_comparison_key(search: SavedSearch) -> tuple[object, ...]:
    """Equal for searches that differ only in word order, letter case or an unused currency."""
    filters = ListingFilters.model_validate(search.filters)
    parameters = get_used_parameters(build_filter_criteria(filters))
    values = {name: str(value).casefold() for name, value in parameters.items()}
    return set(extract_terms(filters.q)), values, search.lat, search.lng, search.radius_km


def build_saved_search(user_id: uuid.UUID, creation: SavedSearchCreation) -> SavedSearch:
    return SavedSearch(
        user_id=user_id,
        name=creation.name,
        filters=creation.filters.model_dump(mode="json", exclude_defaults=True),
        is_muted=creation.is_muted,
        **(creation.area.model_dump(by_alias=False) if creation.area else {}),
    )


def save_search(user: User, creation: SavedSearchCreation) -> SavedSearch:
    """Return the user's equal search if one exists. The user's row lock orders concurrent calls."""
    lock_user(user)
    search = build_saved_search(user.id, creation)
    existing_searches = list_saved_searches(user.id)
    for existing_search in existing_searches:
        if build_comparison_key(existing_search) == build_comparison_key(search):
            return existing_search
    if len(existing_searches) >= MAX_SAVED_SEARCH_COUNT:
        message = f"User {user.id} has reached the limit of {MAX_SAVED_SEARCH_COUNT} saved searches"
        raise ApiError(HTTPStatus.CONFLICT, "saved_search_limit_reached", message)
    db.session.add(search)
    db.session.commit()
    return search


def set_muted(search: SavedSearch, is_muted: bool) -> None:
    search.is_muted = is_muted
    db.session.commit()


def mark_opened(search: SavedSearch) -> None:
    db.session.execute(delete(SavedSearchMatch).filter_by(saved_search_id=search.id))
    mark_target_read(search.user_id, build_target(search.id))
    db.session.commit()


def delete_saved_search(search: SavedSearch) -> None:
    mark_target_read(search.user_id, build_target(search.id))
    db.session.delete(search)
    db.session.commit()


@account_deleted.connect
def delete_user_searches(_sender: object, user: User) -> None:
    db.session.execute(delete(SavedSearch).filter_by(user_id=user.id))
