"""Finds the saved searches that a listing matches."""

import logging
import uuid
from typing import Any

from pydantic import ValidationError
from sqlalchemy import ARRAY, ColumnElement, Row, Uuid, and_, any_, insert, literal, or_, select

from boltyard.chat.blocks import list_blocked_party_ids
from boltyard.core.database import db
from boltyard.core.errors import InvalidFieldsError
from boltyard.geo.geometry import compute_bounding_box
from boltyard.listings.models import Listing
from boltyard.saved_searches.batch_criteria import find_matching_ids
from boltyard.saved_searches.models import SavedSearch, SavedSearchMatch
from boltyard.search.area import build_circle_area
from boltyard.search.criteria import Criteria
from boltyard.search.filters import build_filter_criteria
from boltyard.search.matching import build_full_match_criteria
from boltyard.search.requests import MAX_RADIUS_KM, ListingFilters

logger = logging.getLogger(__name__)

CANDIDATE_BATCH_SIZE = 10_000

CATEGORY = SavedSearch.filters["category"].astext
CANDIDATE_STATEMENT = select(
    SavedSearch.id, SavedSearch.filters, SavedSearch.lat, SavedSearch.lng, SavedSearch.radius_km
).execution_options(yield_per=CANDIDATE_BATCH_SIZE)


def build_preselection(listing: Listing) -> ColumnElement[bool]:
    """Select a superset of the matches, by category and by the largest radius."""
    box = compute_bounding_box(listing.lat, listing.lng, MAX_RADIUS_KM)
    is_nearby = and_(
        SavedSearch.lat.between(box.south, box.north),
        or_(*(SavedSearch.lng.between(*span) for span in box.list_longitude_spans())),
    )
    return and_(
        or_(CATEGORY.is_(None), listing.category.value == CATEGORY),
        or_(SavedSearch.lat.is_(None), is_nearby),
        SavedSearch.user_id.not_in([listing.seller_id, *list_blocked_party_ids(listing.seller_id)]),
    )


def build_criteria(candidate: Row[*tuple[Any, ...]]) -> Criteria | None:
    """Return None for invalid stored filters, which must not stop the other users' alerts."""
    try:
        filters = ListingFilters.model_validate(candidate.filters)
    except (ValidationError, InvalidFieldsError):
        logger.exception("The filters of saved search %s need a data migration", candidate.id)
        return None
    criteria = build_filter_criteria(filters) & build_full_match_criteria(filters.q)
    if candidate.radius_km is None:
        return criteria
    return criteria & build_circle_area(candidate.lat, candidate.lng, candidate.radius_km).criteria


def find_matching_search_ids(listing: Listing) -> list[uuid.UUID]:
    search_ids = []
    statement = CANDIDATE_STATEMENT.where(build_preselection(listing))
    for candidates in db.session.execute(statement).partitions():
        criteria_by_id = {row.id: item for row in candidates if (item := build_criteria(row))}
        search_ids += find_matching_ids(listing.id, criteria_by_id)
    return search_ids


def store_matches(listing: Listing) -> set[uuid.UUID]:
    """Return the ids of the searches to alert: each user's newest unmuted one that matches."""
    # The lock delays a concurrent deletion, which would fail the insertion.
    searches = db.session.execute(
        select(SavedSearch.id, SavedSearch.user_id, SavedSearch.is_muted)
        .where(SavedSearch.id == any_(literal(find_matching_search_ids(listing), ARRAY(Uuid))))
        .order_by(SavedSearch.created_at)
        .with_for_update(read=True, key_share=True)
    ).all()
    alert_ids = set({row.user_id: row.id for row in searches if not row.is_muted}.values())
    rows = [
        {"saved_search_id": id_, "listing_id": listing.id, "is_alert_pending": id_ in alert_ids}
        for id_, _, _ in searches
    ]
    if rows:
        db.session.execute(insert(SavedSearchMatch), rows)
    return alert_ids
