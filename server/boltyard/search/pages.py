"""One page of Browse or Search."""

from collections.abc import Sequence
from itertools import product
from typing import Any, NamedTuple

from pydantic import AwareDatetime, BaseModel, Field
from sqlalchemy import Row

from boltyard.core.clock import get_current_time
from boltyard.core.pagination import PAGE_SIZE, InvalidCursorError, decode_cursor, encode_cursor
from boltyard.listings.cards import load_cards
from boltyard.search.area import build_search_area
from boltyard.search.criteria import Criteria
from boltyard.search.filters import build_filter_criteria
from boltyard.search.matching import KeywordMatch
from boltyard.search.ordering import Position
from boltyard.search.requests import SearchPageQuery, SearchQuery, SearchSort
from boltyard.search.scans import Scan
from boltyard.search.schemas import SearchPage
from boltyard.search.sections import Section, list_sections
from boltyard.search.vocabulary import resolve_query


class SearchCursor(BaseModel):
    # The first page's time, so that a featured period that ends meanwhile repeats no listing.
    now: AwareDatetime
    sort: SearchSort
    section_index: int = Field(default=0, ge=0)
    position: Position | None = None


class Hit(NamedTuple):
    row: Row[*tuple[Any, ...]]
    section_index: int
    is_partial: bool


def search_listings(query: SearchPageQuery) -> SearchPage:
    cursor = parse_cursor(query)
    keywords, corrected_query = resolve_query(query.q)
    hits = fetch_hits(query, keywords.list_ranked_matches() if keywords else [None], cursor)
    return build_page(hits, cursor, corrected_query)


def build_page(hits: list[Hit], cursor: SearchCursor, corrected_query: str | None) -> SearchPage:
    page_hits = hits[:PAGE_SIZE]
    cards = load_cards([hit.row.id for hit in page_hits])
    partial_indexes = (index for index, hit in enumerate(page_hits) if hit.is_partial)
    return SearchPage(
        items=cards,
        next_cursor=build_cursor(cursor, page_hits[-1]) if len(hits) > PAGE_SIZE else None,
        first_partial_index=next(partial_indexes, None),
        corrected_query=corrected_query,
    )


def parse_cursor(query: SearchPageQuery) -> SearchCursor:
    if query.cursor is None:
        return SearchCursor(now=get_current_time(), sort=query.sort)
    cursor = decode_cursor(query.cursor, SearchCursor)
    if cursor.sort is not query.sort:
        raise InvalidCursorError
    return cursor


def build_cursor(cursor: SearchCursor, last_hit: Hit) -> str:
    position = Position.model_validate(last_hit.row._asdict())
    update = {"section_index": last_hit.section_index, "position": position}
    return encode_cursor(cursor.model_copy(update=update))


def build_window(section: Section, section_index: int, cursor: SearchCursor) -> Criteria:
    """Select the part of `section` that lies after the cursor."""
    if cursor.position is None or section_index != cursor.section_index:
        return section.criteria
    return section.criteria & section.order.build_keyset_criteria(cursor.position)


def fetch_hits(
    query: SearchQuery, matches: Sequence[KeywordMatch | None], cursor: SearchCursor
) -> list[Hit]:
    """Read sections from the cursor's on, until there is one hit more than a page holds."""
    filters = build_filter_criteria(query)
    sections = list(enumerate(product(matches, list_sections(query, cursor.now))))
    hits: list[Hit] = []
    for index, (match, section) in sections[cursor.section_index :]:
        window = build_window(section, index, cursor)
        scan = Scan(filters, build_search_area(query, section.radius_km), match)
        rows = scan.fetch_rows(window, section.order, limit=PAGE_SIZE + 1 - len(hits))
        hits += [Hit(row, index, is_partial=bool(match and match.is_partial)) for row in rows]
        if len(hits) > PAGE_SIZE:
            break
    return hits
