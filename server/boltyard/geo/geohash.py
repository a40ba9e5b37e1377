"""Geohash encoding. Storage and search share it, so both agree on points at cell borders.

A cell's number is its column and row with their bits interleaved; its geohash is that in base 32.
"""

from collections.abc import Iterable

ALPHABET = "0123456789bcdefghjkmnpqrstuvwxyz"
BITS_PER_CHARACTER = 5
# Characters in a stored geohash. Such a cell is about 150 m high.
GEOHASH_PRECISION = 7


def encode_geohash(lat: float, lng: float, precision: int = GEOHASH_PRECISION) -> str:
    column, row = get_column(lng, precision), get_row(lat, precision)
    [cell_number] = list_cell_numbers([column], [row], precision)
    return format_cell_number(cell_number, precision)


def get_column(lng: float, precision: int) -> int:
    column_count = 1 << ((precision * BITS_PER_CHARACTER + 1) // 2)
    return min(int((lng + 180) / 360 * column_count), column_count - 1)


def get_row(lat: float, precision: int) -> int:
    row_count = 1 << (precision * BITS_PER_CHARACTER // 2)
    return min(int((lat + 90) / 180 * row_count), row_count - 1)


def list_cell_numbers(columns: Iterable[int], rows: Iterable[int], precision: int) -> list[int]:
    """Return the number of the cell at each combination of `columns` and `rows`."""
    # The first bit belongs to the column, so the last one does too when the bit count is odd.
    column_shift, row_shift = (0, 1) if precision % 2 else (1, 0)
    column_bits = [spread_bits(column) << column_shift for column in columns]
    row_bits = [spread_bits(row) << row_shift for row in rows]
    return [column | row for column in column_bits for row in row_bits]


def spread_bits(value: int) -> int:
    """Move bit N of `value` to bit 2N, by reading its binary digits as base-4 digits."""
    return int(f"{value:b}", 4)


def format_cell_number(cell_number: int, precision: int) -> str:
    geohash = ""
    for _ in range(precision):
        cell_number, digit = divmod(cell_number, len(ALPHABET))
        geohash = ALPHABET[digit] + geohash
    return geohash
