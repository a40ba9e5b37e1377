"""A result list is a sequence of disjoint sections, each read with one sort order."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import Float, bindparam, or_

from boltyard.listings.models import Listing
from boltyard.search.area import DISTANCE_KM
from boltyard.search.criteria import Criteria, bind_conditions
from boltyard.search.models import IS_FREE
from boltyard.search.ordering import (
    FEATURED,
    FEATURED_THEN_NEWEST,
    IS_FEATURED,
    NEAREST,
    NEWEST,
    PRICE_ASC,
    PRICE_DESC,
    SortOrder,
)
from boltyard.search.requests import SearchQuery, SearchSort

# The nearest listings are read ring by ring, so that a dense area sorts only its center.
RING_RADII_KM = (3, 12, 50, 200, 600)
# The keyword index is no finer than a cell, so smaller rings would only repeat its scan.
KEYWORD_RING_RADII_KM = (100, 600)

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
        case SearchSort.NEWEST if query.q and radius_km:
            # Local keyword matches are collected and sorted anyway, so one query serves both kinds.
            return [Section(bind_conditions(now=now), FEATURED_THEN_NEWEST, radius_km)]
        case SearchSort.NEWEST:
            return [
                Section(bind_conditions(IS_FEATURED, now=now), FEATURED, radius_km),
                Section(bind_conditions(IS_NOT_FEATURED, now=now), NEWEST, radius_km),
            ]
        case SearchSort.NEAREST:
            return list_rings(KEYWORD_RING_RADII_KM if query.q else RING_RADII_KM, radius_km)
        case SearchSort.PRICE_ASC:
            return [free, Section(priced_criteria, PRICE_ASC, radius_km)]
        case SearchSort.PRICE_DESC:
            return [Section(priced_criteria, PRICE_DESC, radius_km), free]


def list_rings(ring_radii_km: tuple[int, ...], radius_km: float | None) -> list[Section]:
    boundaries = [boundary for boundary in ring_radii_km if not radius_km or boundary < radius_km]
    return [
        Section(bind_conditions(IS_OUTSIDE_INNER_RADIUS, inner_radius_km=inner), NEAREST, outer)
        for inner, outer in zip([-1, *boundaries], [*boundaries, radius_km], strict=True)
    ]
