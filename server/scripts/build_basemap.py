"""Rebuild basemap.sqlite. Needs the optional dependency group `basemap`."""

import json
import zlib
from collections import defaultdict
from itertools import pairwise
from pathlib import Path

import shapely

from boltyard.maps.basemap import BASEMAP_PATH, SHAPE_EXTENT, Pixel, Tile
from scripts.basemap.clipping import Outline, split_into_tiles
from scripts.basemap.labels import list_label_rows
from scripts.basemap.layers import Layer, read_layers
from scripts.data_files import create_sqlite_file, parse_source_directory

SCHEMA = """
    CREATE TABLE tiles (zoom, x, y, data, PRIMARY KEY (zoom, x, y));
    CREATE TABLE labels (x, y, zoom_mask, name, population, PRIMARY KEY (x, y)) WITHOUT ROWID;
"""
# Simplification tolerance, in the coordinate units of a tile.
TOLERANCE_BY_ZOOM = {0: 3, 3: 5, 5: 5, 7: 1.5}
# Rings shorter than this many tolerances would be invisible.
MIN_RING_LENGTH_FACTOR = 8
MIN_RING_POINT_COUNT = 4
WORLD_TILE = Tile(0, 0, 0)

EncodedLayers = dict[str, list[list[int]]]


def simplify_layer(layer: Layer, zoom: int) -> list[Outline]:
    tolerance = TOLERANCE_BY_ZOOM[zoom] / SHAPE_EXTENT / 2**zoom
    min_length = MIN_RING_LENGTH_FACTOR * tolerance if layer.is_filled else 0
    return [
        Outline(mask_value, layer.is_filled, list(simplified_line.coords))
        for mask_value, line in layer.lines
        if (simplified_line := line.simplify(tolerance, preserve_topology=False)).length
        > min_length
    ]


def encode_outlines(outlines: list[Outline], tile: Tile) -> list[list[int]]:
    shapes = []
    for outline in outlines:
        points = convert_to_tile_units(outline, tile)
        if not outline.is_ring or has_area(points):
            shapes.append([outline.mask_value, *list_deltas(points)])
    return shapes


def convert_to_tile_units(outline: Outline, tile: Tile) -> list[Pixel]:
    scale = 1 << tile.zoom
    return [
        (round((x * scale - tile.x) * SHAPE_EXTENT), round((y * scale - tile.y) * SHAPE_EXTENT))
        for x, y in outline.points
    ]


def has_area(ring: list[Pixel]) -> bool:
    return len(ring) >= MIN_RING_POINT_COUNT and shapely.Polygon(ring).area > 0


def list_deltas(points: list[Pixel]) -> list[int]:
    segments = pairwise([(0, 0), *points])
    return [end[axis] - start[axis] for start, end in segments for axis in (0, 1)]


def build_tiles(source_directory: Path) -> dict[Tile, EncodedLayers]:
    tiles: dict[Tile, EncodedLayers] = defaultdict(dict)
    for layer in read_layers(source_directory):
        for zoom in layer.zooms:
            for tile, outlines in split_into_tiles(simplify_layer(layer, zoom), WORLD_TILE, zoom):
                if shapes := encode_outlines(outlines, tile):
                    tiles[tile][layer.name] = shapes
    return tiles


def compress_layers(layers: EncodedLayers) -> bytes:
    text = json.dumps(layers, separators=(",", ":"))
    return zlib.compress(text.encode(), zlib.Z_BEST_COMPRESSION)


def build_basemap(source_directory: Path) -> None:
    tiles = build_tiles(source_directory)
    tile_rows = [(*tile, compress_layers(layers)) for tile, layers in tiles.items()]
    label_rows = list_label_rows(source_directory)
    with create_sqlite_file(BASEMAP_PATH, SCHEMA) as connection:
        connection.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?)", tile_rows)
        connection.executemany("INSERT OR REPLACE INTO labels VALUES (?, ?, ?, ?, ?)", label_rows)


if __name__ == "__main__":
    build_basemap(parse_source_directory(__doc__))
