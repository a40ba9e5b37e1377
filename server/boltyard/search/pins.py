"""The pins of the results map."""

from sqlalchemy import select

from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.listings.cards import CARD_STATEMENT, HAS_LISTED_ID
from boltyard.listings.models import Listing
from boltyard.search.area import build_box_area
from boltyard.search.criteria import Criteria
from boltyard.search.filters import build_filter_criteria
from boltyard.search.ordering import NEWEST
from boltyard.search.requests import MapPinQuery
from boltyard.search.scans import Scan
from boltyard.search.schemas import MapPin, MapPinList
from boltyard.search.vocabulary import resolve_query

MAX_PIN_COUNT = 200

PIN_STATEMENT = (
    select(*(CARD_STATEMENT.selected_columns[name] for name in MapPin.model_fields))
    .where(HAS_LISTED_ID)
    .order_by(Listing.created_at.desc(), Listing.id.desc())
)


def list_pins(query: MapPinQuery) -> MapPinList:
    keywords, _ = resolve_query(query.q)
    match = keywords.build_any_match() if keywords else None
    scan = Scan(build_filter_criteria(query), build_box_area(query.box), match)
    rows = scan.fetch_rows(Criteria(), NEWEST, limit=MAX_PIN_COUNT + 1)
    listing_ids = [row.id for row in rows[:MAX_PIN_COUNT]]
    pins = db.session.execute(
        PIN_STATEMENT, {"listing_ids": listing_ids, "now": get_current_time()}
    )
    return MapPinList(
        items=[MapPin.model_validate(pin) for pin in pins], is_capped=len(rows) > MAX_PIN_COUNT
    )
