"""The shapes of search statements. Each selects the sort key of the first `limit` matches."""

from functools import lru_cache

from sqlalchemy import ARRAY, FromClause, Integer, Text, and_, bindparam, func, select, true

from boltyard.core.prepared_reads import Statement
from boltyard.listings.models import Listing
from boltyard.search.criteria import Conditions
from boltyard.search.models import CELL, IS_ACTIVE
from boltyard.search.ordering import SortOrder

# The rows that a probe reads before it gives way to the keyword index.
PROBE_ROW_COUNT = 4000

CELLS = bindparam("cells", type_=ARRAY(Text))
LIMIT = bindparam("limit", type_=Integer)

cache_statement = lru_cache(maxsize=512)


def select_first_rows(source: FromClause, order: SortOrder) -> Statement:
    columns = (source.c[name] for name in order.keys)
    return select(*columns).order_by(*order.list_clauses(source)).limit(LIMIT)


@cache_statement
def build_ordered_scan(conditions: Conditions, order: SortOrder) -> Statement:
    """Read an index in sort order until `limit` rows match."""
    return select(*order.columns).where(*conditions).order_by(*order.list_clauses()).limit(LIMIT)


@cache_statement
def build_cell_scan(conditions: Conditions, order: SortOrder) -> Statement:
    """Run an ordered scan in each of `cells` and merge them, so that density costs nothing."""
    cells = func.unnest(CELLS).table_valued("cell").render_derived("cells")
    rows = build_ordered_scan(conditions, order).where(cells.c.cell == CELL).lateral()
    return select_first_rows(rows, order).select_from(cells.join(rows, true()))


@cache_statement
def build_candidate_scan(conditions: Conditions, order: SortOrder) -> Statement:
    """Collect every match, then sort. OFFSET 0 keeps the planner off the sort order's index."""
    return select_first_rows(select(*order.columns).where(*conditions).offset(0).subquery(), order)


@cache_statement
def build_probe(window: Conditions, conditions: Conditions, order: SortOrder) -> Statement:
    """Test `conditions` on only the first PROBE_ROW_COUNT rows that satisfy `window`."""
    rows = (
        build_ordered_scan((IS_ACTIVE, *window), order)
        .add_columns(and_(*conditions).label("is_match"))
        .limit(PROBE_ROW_COUNT)
        .subquery()
    )
    return select_first_rows(rows, order).where(rows.c.is_match)


@cache_statement
def build_count(conditions: Conditions) -> Statement:
    """Count the matches, up to `limit`."""
    rows = select(true()).select_from(Listing).where(*conditions).limit(LIMIT).subquery()
    return select(func.count().label("row_count")).select_from(rows)
