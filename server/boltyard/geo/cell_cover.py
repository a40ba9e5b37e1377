"""The geohash cells that cover a bounding box, which select the candidates of a local search."""

from itertools import chain, groupby
from typing import NamedTuple

from boltyard.geo.geohash import (
    ALPHABET,
    GEOHASH_PRECISION,
    format_cell_number,
    get_column,
    get_row,
    list_cell_numbers,
)
from boltyard.geo.geometry import BoundingBox

MAX_CELL_COUNT = 128


class GeohashRange(NamedTuple):
    """Inclusive bounds of stored geohashes, for SQL's BETWEEN."""

    first: str
    last: str


def list_covering_ranges(
    box: BoundingBox, max_cell_count: int = MAX_CELL_COUNT
) -> list[GeohashRange]:
    """Return ascending, disjoint ranges that contain the geohash of every point in `box`."""
    precision = choose_precision(box, max_cell_count)
    return [
        GeohashRange(
            format_cell_number(run[0], precision).ljust(GEOHASH_PRECISION, ALPHABET[0]),
            format_cell_number(run[-1], precision).ljust(GEOHASH_PRECISION, ALPHABET[-1]),
        )
        for run in group_consecutive_numbers(list_covering_numbers(box, precision))
    ]


def list_covering_cells(box: BoundingBox, precision: int) -> list[str]:
    """Return the geohash prefixes of length `precision` that intersect `box`, ascending."""
    numbers = list_covering_numbers(box, precision)
    return [format_cell_number(number, precision) for number in numbers]


def choose_precision(box: BoundingBox, max_cell_count: int = MAX_CELL_COUNT) -> int:
    """Return the finest precision that covers `box` within `max_cell_count`, and at least 1."""
    for precision in range(1, GEOHASH_PRECISION):
        if count_cells(box, precision + 1) > max_cell_count:
            return precision
    return GEOHASH_PRECISION


def count_cells(box: BoundingBox, precision: int) -> int:
    column_count = sum(map(len, list_column_spans(box, precision)))
    return column_count * len(get_row_span(box, precision))


def list_covering_numbers(box: BoundingBox, precision: int) -> list[int]:
    # Both ends of a box that nearly circles the globe can fall in the same column.
    columns = set(chain.from_iterable(list_column_spans(box, precision)))
    return sorted(list_cell_numbers(columns, get_row_span(box, precision), precision))


def list_column_spans(box: BoundingBox, precision: int) -> list[range]:
    return [
        range(get_column(west, precision), get_column(east, precision) + 1)
        for west, east in box.list_longitude_spans()
    ]


def get_row_span(box: BoundingBox, precision: int) -> range:
    return range(get_row(box.south, precision), get_row(box.north, precision) + 1)


def group_consecutive_numbers(numbers: list[int]) -> list[list[int]]:
    """Split ascending `numbers` at each gap. Within a run, number minus index is constant."""
    runs = groupby(enumerate(numbers), key=lambda item: item[1] - item[0])
    return [[number for _, number in run] for _, run in runs]
