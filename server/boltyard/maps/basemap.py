"""Reads the shapes and labels of a tile from the basemap. data/README.md gives the format."""

import json
import zlib
from itertools import accumulate
from typing import NamedTuple

from boltyard.core.bundled_data import DATA_DIRECTORY, query_sqlite_file

BASEMAP_PATH = DATA_DIRECTORY / "basemap.sqlite"
SOURCE_ZOOMS = (0, 3, 5, 7)
MAX_LABEL_ZOOM = 10
# Coordinate units along one side of a source tile, and along one side of the world for labels.
SHAPE_EXTENT = 8192
LABEL_EXTENT = 2**22
# Distances, in tiles, from which the text of a label can reach into a tile.
LABEL_MARGIN_X = 1
LABEL_MARGIN_Y = 0.1

SHAPES_QUERY = "SELECT data FROM tiles WHERE zoom = :zoom AND x = :x AND y = :y"
LABELS_QUERY = """
    SELECT x, y, name, population FROM labels
    WHERE x BETWEEN :left AND :right AND y BETWEEN :top AND :bottom AND zoom_mask & :zoom_bit
"""

Pixel = tuple[int, int]


class Tile(NamedTuple):
    """A Web Mercator tile, counted from the north-west corner."""

    zoom: int
    x: int
    y: int


class Shape(NamedTuple):
    # 255 for a line or an outer ring, 0 for a hole.
    mask_value: int
    points: list[Pixel]


class Label(NamedTuple):
    center: Pixel
    name: str
    population: int


def load_layers(tile: Tile, size: int) -> dict[str, list[Shape]]:
    """Return each layer's shapes, in the pixels of an image of `tile` that is `size` wide."""
    source_zoom = max(zoom for zoom in SOURCE_ZOOMS if zoom <= tile.zoom)
    overzoom_factor = 1 << (tile.zoom - source_zoom)
    source_x, column = divmod(tile.x, overzoom_factor)
    source_y, row = divmod(tile.y, overzoom_factor)
    scale, origin = size * overzoom_factor / SHAPE_EXTENT, (column * size, row * size)
    return {
        layer: [decode_shape(values, scale, origin) for values in encoded_shapes]
        for layer, encoded_shapes in read_source_tile(Tile(source_zoom, source_x, source_y)).items()
    }


def read_source_tile(tile: Tile) -> dict[str, list[list[int]]]:
    """A tile of featureless land has no row."""
    rows = query_sqlite_file(BASEMAP_PATH, SHAPES_QUERY, **tile._asdict())
    return json.loads(zlib.decompress(rows[0][0])) if rows else {}


def decode_shape(values: list[int], scale: float, origin: Pixel) -> Shape:
    mask_value, *deltas = values
    left, top = origin
    points = zip(accumulate(deltas[0::2]), accumulate(deltas[1::2]), strict=True)
    return Shape(mask_value, [(round(x * scale) - left, round(y * scale) - top) for x, y in points])


def load_labels(tile: Tile, size: int) -> list[Label]:
    """Return the labels in and near `tile`, so that each tile draws its part of a shared label."""
    column_count = 1 << tile.zoom
    # The copies of the tile one world to the west and east find labels across the antimeridian.
    columns = (tile.x - column_count, tile.x, tile.x + column_count)
    return [label for x in columns for label in query_labels(tile._replace(x=x), size)]


def query_labels(tile: Tile, size: int) -> list[Label]:
    tile_extent = LABEL_EXTENT >> tile.zoom
    rows = query_sqlite_file(
        BASEMAP_PATH,
        LABELS_QUERY,
        left=(tile.x - LABEL_MARGIN_X) * tile_extent,
        right=(tile.x + 1 + LABEL_MARGIN_X) * tile_extent,
        top=(tile.y - LABEL_MARGIN_Y) * tile_extent,
        bottom=(tile.y + 1 + LABEL_MARGIN_Y) * tile_extent,
        zoom_bit=1 << min(tile.zoom, MAX_LABEL_ZOOM),
    )
    left, top = tile.x * size, tile.y * size
    return [
        Label((x * size // tile_extent - left, y * size // tile_extent - top), name, population)
        for x, y, name, population in rows
    ]
