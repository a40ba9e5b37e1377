"""Finds the saved searches that a listing matches."""

import logging
import uuid
from typing import Any

from pydantic import ValidationError
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Row,
    Text,
    Uuid,
    and_,
    any_,
    func,
    insert,
    literal,
    or_,
    select,
)

from boltyard.chat.blocks import list_blocked_party_ids
from boltyard.core.database import db
from boltyard.core.errors import InvalidFieldsError
from boltyard.geo.geometry import compute_bounding_box
from boltyard.listings.models import Listing
from boltyard.saved_searches.batch_criteria import find_matching_keys
from boltyard.saved_searches.models import SavedSearch, SavedSearchMatch
from boltyard.search.area import build_circle_area
from boltyard.search.criteria import Criteria
from boltyard.search.filters import build_filter_criteria
from boltyard.search.matching import build_full_match_criteria
from boltyard.search.requests import MAX_RADIUS_KM, ListingFilters

logger = logging.getLogger(__name__)

CATEGORY = SavedSearch.filters["category"].astext
QUERY_TEXT = func.coalesce(SavedSearch.filters["q"].astext, "")
CANDIDATE_STATEMENT = select(
    SavedSearch.id, SavedSearch.filters, SavedSearch.lat, SavedSearch.lng, SavedSearch.radius_km
)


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
    """The filters and the area. None if the filters are invalid, so that others still match."""
    try:
        filters = ListingFilters.model_validate(candidate.filters)
    except (ValidationError, InvalidFieldsError):
        logger.exception("The filters of saved search %s need a data migration", candidate.id)
        return None
    criteria = build_filter_criteria(filters)
    if candidate.radius_km is None:
        return criteria
    return criteria & build_circle_area(candidate.lat, candidate.lng, candidate.radius_km).criteria


def find_matching_queries(listing: Listing, preselection: ColumnElement[bool]) -> list[str]:
    texts = db.session.scalars(select(QUERY_TEXT).where(preselection).distinct())
    return find_matching_keys(listing.id, {text: build_full_match_criteria(text) for text in texts})


def find_matching_search_ids(listing: Listing) -> list[uuid.UUID]:
    """Keywords go first: they exclude most candidates, whose filters then need no parsing."""
    preselection = build_preselection(listing)
    texts = literal(find_matching_queries(listing, preselection), ARRAY(Text))
    candidates = db.session.execute(
        CANDIDATE_STATEMENT.where(preselection, any_(texts) == QUERY_TEXT)
    )
    criteria_by_id = {row.id: criteria for row in candidates if (criteria := build_criteria(row))}
    return find_matching_keys(listing.id, criteria_by_id)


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
