"""A result list is a sequence of disjoint sections, each of which one index can read in order."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import Float, bindparam, or_

from boltyard.listings.models import Listing
from boltyard.search.area import DISTANCE_KM
from boltyard.search.criteria import Criteria, bind_conditions
from boltyard.search.models import IS_FREE
from boltyard.search.ordering import FEATURED, NEAREST, NEWEST, PRICE_ASC, PRICE_DESC, SortOrder
from boltyard.search.requests import SearchQuery, SearchSort

# The nearest listings are read ring by ring, so that a dense area sorts only its center.
RING_RADII_KM = (2, 6, 18, 54, 162, 486)

IS_FEATURED = Listing.featured_until > bindparam("now")
IS_NOT_FEATURED = or_(Listing.featured_until.is_(None), Listing.featured_until <= bindparam("now"))
IS_PRICED = Listing.price_cents > 0
HAS_CURRENCY = Listing.currency == bindparam("currency")
IS_OUTSIDE_INNER_RADIUS = bindparam("inner_radius_km", type_=Float) < DISTANCE_KM


@dataclass(frozen=True)
class Section:
    criteria: Criteria
    order: SortOrder
    # None stands for worldwide.
    radius_km: float | None


def list_sections(query: SearchQuery, now: datetime) -> list[Section]:
    radius_km = query.radius_km
    free = Section(bind_conditions(IS_FREE), NEWEST, radius_km)
    priced_criteria = bind_conditions(IS_PRICED, HAS_CURRENCY, currency=query.currency)
    match query.sort:
        case SearchSort.NEWEST:
            return [
                Section(bind_conditions(IS_FEATURED, now=now), FEATURED, radius_km),
                Section(bind_conditions(IS_NOT_FEATURED, now=now), NEWEST, radius_km),
            ]
        case SearchSort.NEAREST:
            return list_rings(radius_km)
        case SearchSort.PRICE_ASC:
            return [free, Section(priced_criteria, PRICE_ASC, radius_km)]
        case SearchSort.PRICE_DESC:
            return [Section(priced_criteria, PRICE_DESC, radius_km), free]


def list_rings(radius_km: float | None) -> list[Section]:
    boundaries = [boundary for boundary in RING_RADII_KM if not radius_km or boundary < radius_km]
    return [
        Section(bind_conditions(IS_OUTSIDE_INNER_RADIUS, inner_radius_km=inner), NEAREST, outer)
        for inner, outer in zip([-1, *boundaries], [*boundaries, radius_km], strict=True)
    ]
