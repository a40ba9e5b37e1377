"""The number of results, and the single changes that would fill an empty result."""

import re
from collections import defaultdict

from pydantic.alias_generators import to_camel

from boltyard.search.area import build_search_area
from boltyard.search.criteria import Criteria, bind_conditions
from boltyard.search.filters import IS_IN_CURRENCY, build_filter_criteria, list_applied_filters
from boltyard.search.matching import KeywordMatch
from boltyard.search.requests import SearchQuery
from boltyard.search.scans import Scan
from boltyard.search.schemas import FilterRemoval, MatchCount, SearchCount, WiderArea
from boltyard.search.vocabulary import resolve_any_match

MAX_COUNT = 1000
RADIUS_OPTIONS_KM = (10, 25, 50, 100, 250)


def count_listings(query: SearchQuery) -> SearchCount:
    match = resolve_any_match(query.q)
    total = count_matches(query, match)
    if total.count:
        return SearchCount(**dict(total))
    return SearchCount(
        **dict(total),
        filter_removals=list_filter_removals(query, match),
        wider_area=find_wider_area(query, match),
    )


def count_matches(query: SearchQuery, match: KeywordMatch | None) -> MatchCount:
    scan = Scan(build_count_criteria(query), build_search_area(query, query.radius_km), match)
    return cap_count(scan.count_rows(limit=MAX_COUNT + 1))


def build_count_criteria(query: SearchQuery) -> Criteria:
    filters = build_filter_criteria(query)
    return filters & bind_conditions(IS_IN_CURRENCY) if query.is_sorted_by_price else filters


def cap_count(row_count: int) -> MatchCount:
    return MatchCount(count=min(row_count, MAX_COUNT), is_capped=row_count > MAX_COUNT)


def list_filter_removals(query: SearchQuery, match: KeywordMatch | None) -> list[FilterRemoval]:
    """Return the filters whose removal gives results, the most results first."""
    removals = []
    for names in group_range_bounds(list_applied_filters(query)):
        total = count_matches(query.model_copy(update=dict.fromkeys(names)), match)
        if total.count:
            removals.append(FilterRemoval(**dict(total), parameters=list(map(to_camel, names))))
    return sorted(removals, key=lambda removal: removal.count, reverse=True)


def group_range_bounds(filter_names: list[str]) -> list[list[str]]:
    """Group `min_year` with `max_year`, since the two bounds of a range are one filter."""
    groups = defaultdict(list)
    for name in filter_names:
        groups[re.sub("^(min|max)_", "", name)].append(name)
    return list(groups.values())


def find_wider_area(query: SearchQuery, match: KeywordMatch | None) -> WiderArea | None:
    """Return the smallest radius option that gives results, trying worldwide last."""
    if query.radius_km is None:
        return None
    for radius_km in [*(option for option in RADIUS_OPTIONS_KM if option > query.radius_km), None]:
        total = count_matches(query.model_copy(update={"radius_km": radius_km}), match)
        if total.count:
            return WiderArea(**dict(total), radius_km=radius_km)
    return None
