"""The pins of the results map."""

from pydantic import TypeAdapter
from sqlalchemy import select

from boltyard.core.clock import get_current_time
from boltyard.core.prepared_reads import PlanMode, Rows, fetch_prepared_rows
from boltyard.listings.cards import CARD_STATEMENT, HAS_LISTED_ID, validate_rows
from boltyard.listings.models import Listing
from boltyard.search.area import build_box_area
from boltyard.search.criteria import Criteria
from boltyard.search.filters import build_filter_criteria
from boltyard.search.ordering import NEWEST
from boltyard.search.requests import MapPinQuery
from boltyard.search.scans import Scan
from boltyard.search.schemas import MapPin, MapPinList
from boltyard.search.vocabulary import resolve_any_match

MAX_PIN_COUNT = 200

PIN_LIST = TypeAdapter(list[MapPin])
PIN_STATEMENT = (
    select(*(CARD_STATEMENT.selected_columns[name] for name in MapPin.model_fields))
    .where(HAS_LISTED_ID)
    .order_by(Listing.created_at.desc(), Listing.id.desc())
)


def list_pins(query: MapPinQuery) -> MapPinList:
    match = resolve_any_match(query.q)
    scan = Scan(build_filter_criteria(query), build_box_area(query.box), match)
    return load_pins(scan.fetch_rows(Criteria(), NEWEST, limit=MAX_PIN_COUNT + 1))


def load_pins(rows: Rows) -> MapPinList:
    listing_ids = [row.id for row in rows[:MAX_PIN_COUNT]]
    pins = fetch_prepared_rows(
        PIN_STATEMENT, {"listing_ids": listing_ids, "now": get_current_time()}, PlanMode.GENERIC
    )
    return MapPinList(
        items=validate_rows(PIN_LIST, pins),
        is_capped=len(rows) > MAX_PIN_COUNT,
    )
