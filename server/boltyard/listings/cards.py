"""Loading of ListingCards in one query. Selecting columns costs half as much as ORM entities."""

import uuid
from collections.abc import Sequence
from typing import Any, TypeVar

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, Uuid, and_, any_, bindparam, func, select

from boltyard.accounts.models import User
from boltyard.core.access import get_viewer_id
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.prepared_reads import PlanMode, Rows, Statement, fetch_prepared_rows
from boltyard.listings.fitment import FITS_SELECTED_VEHICLE
from boltyard.listings.models import Listing, ListingImage, ListingStatus
from boltyard.listings.schemas import ListingCard

Item = TypeVar("Item")

IS_FEATURED = and_(
    Listing.status == ListingStatus.ACTIVE, Listing.featured_until > bindparam("now")
)

# Callers add their own joins, conditions and order, and pass the result to `fetch_cards`.
CARD_STATEMENT = select(
    *(column for column in Listing.__table__.c if column.name in ListingCard.model_fields),
    Listing.reserved_for_user_id.is_not(None).label("is_reserved"),
    func.coalesce(IS_FEATURED, False).label("is_featured"),
    FITS_SELECTED_VEHICLE.label("fits_vehicle"),
    select(User.business_name.is_not(None))
    .where(User.id == Listing.seller_id)
    .correlate(Listing)
    .label("is_business_seller"),
    select(ListingImage.image_id)
    .where(ListingImage.listing_id == Listing.id, ListingImage.position == 0)
    .correlate(Listing)
    .label("cover_image_id"),
)
HAS_LISTED_ID = Listing.id == any_(bindparam("listing_ids", type_=ARRAY(Uuid)))
CARDS_BY_ID_STATEMENT = CARD_STATEMENT.where(HAS_LISTED_ID)
CARD_LIST = TypeAdapter(list[ListingCard])


def fetch_cards(statement: Statement) -> list[ListingCard]:
    """Run a statement derived from CARD_STATEMENT in the session's transaction."""
    return validate_rows(CARD_LIST, db.session.execute(statement, build_card_parameters()).all())


def load_cards(listing_ids: Sequence[uuid.UUID]) -> list[ListingCard]:
    """Return the committed cards in the order of `listing_ids`, whatever their status."""
    if not listing_ids:
        return []
    parameters = build_card_parameters() | {"listing_ids": list(listing_ids)}
    rows = fetch_prepared_rows(CARDS_BY_ID_STATEMENT, parameters, PlanMode.GENERIC)
    cards_by_id = {card.id: card for card in validate_rows(CARD_LIST, rows)}
    return [cards_by_id[listing_id] for listing_id in listing_ids if listing_id in cards_by_id]


def build_card_parameters() -> dict[str, Any]:
    return {"now": get_current_time(), "viewer_id": get_viewer_id()}


def validate_rows(adapter: TypeAdapter[list[Item]], rows: Rows) -> list[Item]:
    """pydantic reads a dict faster than a Row or a RowMapping."""
    names = rows[0]._fields if rows else ()
    values = [dict(zip(names, row, strict=True)) for row in rows]
    return adapter.validate_python(values, by_alias=False, by_name=True)
