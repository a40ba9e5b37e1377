"""The SQL conditions of a circle or a map view, and the geohash cells that cover it."""

from dataclasses import dataclass, field
from functools import lru_cache

from sqlalchemy import Float, bindparam, func, or_

from boltyard.geo.cell_cover import count_cells, list_covering_cells
from boltyard.geo.geometry import EARTH_RADIUS_KM, BoundingBox, compute_bounding_box
from boltyard.listings.models import Listing
from boltyard.search.criteria import Criteria, bind_conditions
from boltyard.search.models import CELL_PRECISION
from boltyard.search.requests import SearchQuery

# A larger area is read through the worldwide indexes.
MAX_CELL_COUNT = 100

ORIGIN_LAT, ORIGIN_LNG = bindparam("lat", type_=Float), bindparam("lng", type_=Float)
HAVERSINE = func.pow(func.sin(func.radians(Listing.lat - ORIGIN_LAT) * 0.5), 2) + (
    func.cos(func.radians(ORIGIN_LAT))
    * func.cos(func.radians(Listing.lat))
    * func.pow(func.sin(func.radians(Listing.lng - ORIGIN_LNG) * 0.5), 2)
)
DISTANCE_KM = func.asin(func.least(1, func.sqrt(HAVERSINE)), type_=Float) * (2 * EARTH_RADIUS_KM)

IS_WITHIN_RADIUS = bindparam("radius_km", type_=Float) >= DISTANCE_KM
IS_WITHIN_LATITUDES = Listing.lat.between(bindparam("south"), bindparam("north"))
IS_WITHIN_LONGITUDES = Listing.lng.between(bindparam("west"), bindparam("east"))
IS_WITHIN_WRAPPED_LONGITUDES = or_(
    Listing.lng >= bindparam("west"), Listing.lng <= bindparam("east")
)


@dataclass(frozen=True)
class Area:
    """`criteria` alone decide a match; `cells` only narrow the scan. The default is worldwide."""

    criteria: Criteria = field(default_factory=Criteria)
    cells: list[str] | None = None


def build_box_area(box: BoundingBox) -> Area:
    longitudes = IS_WITHIN_LONGITUDES if box.west <= box.east else IS_WITHIN_WRAPPED_LONGITUDES
    criteria = bind_conditions(IS_WITHIN_LATITUDES, longitudes, **box._asdict())
    if count_cells(box, CELL_PRECISION) > MAX_CELL_COUNT:
        return Area(criteria)
    return Area(criteria, list_covering_cells(box, CELL_PRECISION))


# Each section of a page asks for the same circle.
@lru_cache(maxsize=64)
def build_circle_area(lat: float, lng: float, radius_km: float) -> Area:
    box_area = build_box_area(compute_bounding_box(lat, lng, radius_km))
    circle = bind_conditions(IS_WITHIN_RADIUS, lat=lat, lng=lng, radius_km=radius_km)
    return Area(box_area.criteria & circle, box_area.cells)


def build_search_area(query: SearchQuery, radius_km: float | None) -> Area:
    """Return the circle around the origin of `query`, or the world if `radius_km` is None."""
    if query.lat is None or query.lng is None or radius_km is None:
        return Area()
    return build_circle_area(query.lat, query.lng, radius_km)
