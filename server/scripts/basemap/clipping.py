"""Cuts outlines into tiles.

Sutherland-Hodgman clipping accepts the self-intersecting rings that shapely.clip_by_rect corrupts.
"""

from collections.abc import Iterator
from itertools import pairwise
from typing import NamedTuple

from boltyard.maps.basemap import Tile
from scripts.basemap.projection import Point

# Outlines extend past a tile by this fraction of it, so that the cut edge is never drawn.
TILE_MARGIN = 0.01


class Outline(NamedTuple):
    mask_value: int
    is_ring: bool
    points: list[Point]


class HalfPlane(NamedTuple):
    # 0 for x, 1 for y.
    axis: int
    limit: float
    # 1 contains the coordinates above `limit`, -1 those below.
    sign: int

    def contains(self, point: Point) -> bool:
        return self.sign * (point[self.axis] - self.limit) >= 0

    def find_crossing(self, start: Point, end: Point) -> Point:
        ratio = (self.limit - start[self.axis]) / (end[self.axis] - start[self.axis])
        return start[0] + ratio * (end[0] - start[0]), start[1] + ratio * (end[1] - start[1])


def split_into_tiles(
    outlines: list[Outline], tile: Tile, zoom: int
) -> Iterator[tuple[Tile, list[Outline]]]:
    """Quarter `tile` repeatedly, and yield its descendants at `zoom` that have outlines."""
    if tile.zoom == zoom:
        yield tile, outlines
        return
    margin = TILE_MARGIN / 2**zoom
    center_x, center_y = (tile.x + 0.5) / 2**tile.zoom, (tile.y + 0.5) / 2**tile.zoom
    for column, half in enumerate(bisect_outlines(outlines, 0, center_x, margin)):
        for row, quarter in enumerate(bisect_outlines(half, 1, center_y, margin)):
            if quarter:
                child = Tile(tile.zoom + 1, 2 * tile.x + column, 2 * tile.y + row)
                yield from split_into_tiles(quarter, child, zoom)


def bisect_outlines(
    outlines: list[Outline], axis: int, center: float, margin: float
) -> Iterator[list[Outline]]:
    for half_plane in (HalfPlane(axis, center + margin, -1), HalfPlane(axis, center - margin, 1)):
        yield [part for outline in outlines for part in clip_outline(outline, half_plane)]


def clip_outline(outline: Outline, half_plane: HalfPlane) -> list[Outline]:
    parts = clip_line(outline.points, half_plane)
    if outline.is_ring and parts:
        points = [point for part in parts for point in part]
        parts = [points if points[0] == points[-1] else [*points, points[0]]]
    return [outline._replace(points=part) for part in parts]


def clip_line(points: list[Point], half_plane: HalfPlane) -> list[list[Point]]:
    was_inside = half_plane.contains(points[0])
    parts = [[points[0]]] if was_inside else []
    for start, end in pairwise(points):
        is_inside = half_plane.contains(end)
        if is_inside and not was_inside:
            parts.append([])
        if is_inside != was_inside:
            parts[-1].append(half_plane.find_crossing(start, end))
        if is_inside:
            parts[-1].append(end)
        was_inside = is_inside
    return parts
