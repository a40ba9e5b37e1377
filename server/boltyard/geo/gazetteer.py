"""Queries on the gazetteer, an indexed file that needs no loading at start."""

from collections.abc import Iterator
from typing import Any, NamedTuple

from boltyard.core.bundled_data import DATA_DIRECTORY, query_sqlite_file
from boltyard.geo.geometry import BoundingBox
from boltyard.geo.normalization import normalize_place_name
from boltyard.geo.places import Place

GAZETTEER_PATH = DATA_DIRECTORY / "gazetteer.sqlite"
EXACT_NAME_FACTOR = 10
# A place can match by several names, and a town has many postal codes.
MAX_PREFIX_ROW_COUNT = 100
MAX_NEARBY_ROW_COUNT = 500
LAST_CHARACTER = "\U0010ffff"

PLACE_COLUMNS = "town, region, country_code, lat, lng, population"
NAME_PREFIX_QUERY = f"""
    SELECT score, {PLACE_COLUMNS} FROM (
        SELECT place_id, weight * iif(name = :prefix, {EXACT_NAME_FACTOR}, 1) AS score
        FROM names WHERE name BETWEEN :prefix AND :prefix || '{LAST_CHARACTER}'
        ORDER BY score DESC LIMIT {MAX_PREFIX_ROW_COUNT}
    ) JOIN places ON id = place_id
"""
NEARBY_PREFIX_QUERY = f"""
    SELECT weight * iif(name = :prefix, {EXACT_NAME_FACTOR}, 1) AS score, {PLACE_COLUMNS}
    FROM names JOIN places ON id = place_id
    WHERE name BETWEEN :prefix AND :prefix || '{LAST_CHARACTER}' AND place_id IN (
        SELECT id FROM places WHERE lat BETWEEN :south AND :north AND lng BETWEEN :west AND :east
    )
    ORDER BY score DESC LIMIT {MAX_PREFIX_ROW_COUNT}
"""
EXACT_NAME_QUERY = f"""
    SELECT weight * {EXACT_NAME_FACTOR}, {PLACE_COLUMNS}
    FROM names JOIN places ON id = place_id WHERE name = :name
"""
LARGEST_NAMESAKE_QUERY = """
    SELECT region FROM names JOIN places ON id = place_id
    WHERE name = :name AND town = :town AND country_code = :country_code
    ORDER BY weight DESC, region DESC LIMIT 1
"""
POSTAL_CODE_QUERY = f"""
    SELECT town, region, 'US', lat, lng, 0 FROM postal_codes
    WHERE code BETWEEN :prefix AND :prefix || '{LAST_CHARACTER}'
    ORDER BY code LIMIT {MAX_PREFIX_ROW_COUNT}
"""
NEARBY_QUERY = f"""
    SELECT {PLACE_COLUMNS} FROM places
    WHERE lat BETWEEN :south AND :north AND lng BETWEEN :west AND :east AND NOT is_district
    ORDER BY population DESC LIMIT {MAX_NEARBY_ROW_COUNT}
"""


class NameMatch(NamedTuple):
    score: int
    place: Place


def query_box(statement: str, box: BoundingBox, **parameters: object) -> Iterator[Any]:
    """Run `statement` once for each side of the antimeridian that `box` covers."""
    for west, east in box.list_longitude_spans():
        bounds = box._replace(west=west, east=east)._asdict()
        yield from query_sqlite_file(GAZETTEER_PATH, statement, **bounds, **parameters)


def find_by_name_prefix(prefix: str) -> list[NameMatch]:
    rows = query_sqlite_file(GAZETTEER_PATH, NAME_PREFIX_QUERY, prefix=prefix)
    return [NameMatch(score, Place(*columns)) for score, *columns in rows]


def find_nearby_by_name_prefix(prefix: str, box: BoundingBox) -> list[NameMatch]:
    return [
        NameMatch(score, Place(*columns))
        for score, *columns in query_box(NEARBY_PREFIX_QUERY, box, prefix=prefix)
    ]


def find_by_exact_name(name: str) -> list[NameMatch]:
    rows = query_sqlite_file(GAZETTEER_PATH, EXACT_NAME_QUERY, name=name)
    return [NameMatch(score, Place(*columns)) for score, *columns in rows]


def find_region_of_largest_namesake(place: Place) -> str:
    rows = query_sqlite_file(
        GAZETTEER_PATH,
        LARGEST_NAMESAKE_QUERY,
        name=normalize_place_name(place.town),
        town=place.town,
        country_code=place.country_code,
    )
    return rows[0][0] if rows else place.region


def find_by_postal_code_prefix(prefix: str) -> list[Place]:
    rows = query_sqlite_file(GAZETTEER_PATH, POSTAL_CODE_QUERY, prefix=prefix)
    return [Place(*row) for row in rows]


def find_largest_towns(box: BoundingBox) -> list[Place]:
    return [Place(*row) for row in query_box(NEARBY_QUERY, box)]
