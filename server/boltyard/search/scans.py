"""The choice of statement shape. It affects speed only; docs/search.md gives the reasons."""

from dataclasses import dataclass
from functools import cached_property

from sqlalchemy import any_
from sqlalchemy.dialects.postgresql import array

from boltyard.core.prepared_reads import PlanMode, Rows, Statement, fetch_prepared_rows
from boltyard.search import statements
from boltyard.search.area import Area
from boltyard.search.criteria import Criteria, bind_conditions
from boltyard.search.filters import PLAN_NEUTRAL_CONDITIONS
from boltyard.search.matching import KeywordMatch
from boltyard.search.models import CELL
from boltyard.search.ordering import FEATURED, NEAREST, NEWEST, PRICE_ASC, PRICE_DESC, SortOrder
from boltyard.search.statements import CELLS, PROBE_ROW_COUNT

# The same test in the two forms that the B-tree indexes and the keyword index can evaluate.
IS_IN_CELLS = any_(CELLS) == CELL
OVERLAPS_CELLS = array([CELL]).overlap(CELLS)


@dataclass(frozen=True)
class Scan:
    """The listings that pass `filters`, lie in `area`, and match `keywords`."""

    filters: Criteria
    area: Area
    keywords: KeywordMatch | None

    @cached_property
    def criteria(self) -> Criteria:
        criteria = self.filters & self.area.criteria & bind_conditions(cells=self.area.cells)
        return criteria & self.keywords.criteria if self.keywords else criteria

    @property
    def candidate_criteria(self) -> Criteria:
        if self.area.cells is None:
            return self.criteria
        return self.criteria & bind_conditions(OVERLAPS_CELLS if self.keywords else IS_IN_CELLS)

    @property
    def is_empty(self) -> bool:
        return self.keywords is not None and self.keywords.max_listing_count == 0

    @property
    def plan_mode(self) -> PlanMode:
        """Cells fix a local plan. Otherwise the best index depends on how rare each value is."""
        is_plan_fixed = self.area.cells and set(self.filters.conditions) <= PLAN_NEUTRAL_CONDITIONS
        return PlanMode.GENERIC if is_plan_fixed else PlanMode.CUSTOM

    def fetch_rows(self, window: Criteria, order: SortOrder, limit: int) -> Rows:
        """Return the sort keys of the first `limit` matches within `window`, a range of `order`."""
        if self.is_empty:
            return []
        parameters = {**(self.criteria & window).parameters, "limit": limit}
        if self.needs_probe(order):
            probe = statements.build_probe(window.conditions, self.criteria.conditions, order)
            rows = fetch_prepared_rows(probe, parameters, self.plan_mode)
            if len(rows) == limit:
                return rows
        return fetch_prepared_rows(self.choose_statement(window, order), parameters, self.plan_mode)

    def needs_probe(self, order: SortOrder) -> bool:
        """Common keywords usually fill a worldwide page from the first rows in sort order."""
        is_common = self.keywords is not None and self.keywords.max_listing_count > PROBE_ROW_COUNT
        return is_common and self.area.cells is None and order in (NEWEST, PRICE_ASC, PRICE_DESC)

    def choose_statement(self, window: Criteria, order: SortOrder) -> Statement:
        # So few listings are featured that reading them in order beats the keyword index.
        if order is NEAREST or (self.keywords and order is not FEATURED):
            candidate_conditions = self.candidate_criteria.conditions + window.conditions
            return statements.build_candidate_scan(candidate_conditions, order)
        conditions = self.criteria.conditions + window.conditions
        if self.area.cells:
            return statements.build_cell_scan(conditions, order)
        return statements.build_ordered_scan(conditions, order)

    def count_rows(self, limit: int) -> int:
        if self.is_empty:
            return 0
        criteria = self.candidate_criteria
        statement = statements.build_count(criteria.conditions)
        parameters = {**criteria.parameters, "limit": limit}
        [row] = fetch_prepared_rows(statement, parameters, self.plan_mode)
        return int(row.row_count)
