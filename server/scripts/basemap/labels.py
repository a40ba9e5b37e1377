"""Chooses, for each zoom, the town names that fit without colliding. Sizes are in points."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import product
from pathlib import Path
from typing import NamedTuple

from boltyard.maps.basemap import LABEL_EXTENT
from boltyard.maps.typeface import load_font
from scripts.basemap.projection import project_point
from scripts.geonames import read_cities, read_postal_codes

MIN_POPULATION_BY_ZOOM = {
    2: 5_000_000,
    3: 2_000_000,
    4: 700_000,
    5: 200_000,
    6: 50_000,
    7: 10_000,
    8: 1500,
    9: 0,
    10: 0,
}
# Districts, and historical, abandoned and destroyed places.
EXCLUDED_FEATURE_CODES = ("PPLX", "PPLH", "PPLQ", "PPLW")
TILE_WIDTH = 256
FONT_SIZE = 12
MIN_HORIZONTAL_GAP = 22
MIN_VERTICAL_DISTANCE = 36


class Town(NamedTuple):
    population: int
    name: str
    x: float
    y: float


class LabelBox(NamedTuple):
    x: float
    y: float
    width: float

    def collides_with(self, other: "LabelBox") -> bool:
        gap = abs(self.x - other.x) - (self.width + other.width) / 2
        return gap < MIN_HORIZONTAL_GAP and abs(self.y - other.y) < MIN_VERTICAL_DISTANCE


def list_label_rows(source_directory: Path) -> list[tuple[int, int, int, str, int]]:
    towns = sorted(read_towns(source_directory), reverse=True)
    widths = {town.name: load_font(FONT_SIZE).getlength(town.name) for town in towns}
    zoom_masks: dict[Town, int] = defaultdict(int)
    for zoom, min_population in MIN_POPULATION_BY_ZOOM.items():
        candidates = [town for town in towns if town.population >= min_population]
        for town in select_fitting_towns(candidates, widths, zoom):
            zoom_masks[town] |= 1 << zoom
    return sorted(
        (round(x * LABEL_EXTENT), round(y * LABEL_EXTENT), zoom_mask, name, population)
        for (population, name, x, y), zoom_mask in zoom_masks.items()
    )


def read_towns(source_directory: Path) -> list[Town]:
    """Postal towns add the rural US settlements that are too small for the list of cities."""
    cities = read_cities(source_directory)
    us_cities = {(city.name, city.region_code) for city in cities if city.country_code == "US"}
    postal_towns = {
        (town, state_code): Town(0, town, *project_point(lng, lat))
        for _, town, state_code, lat, lng in read_postal_codes(source_directory)
        if state_code and (town, state_code) not in us_cities
    }
    return [*postal_towns.values()] + [
        Town(city.population, city.name, *project_point(city.lng, city.lat))
        for city in cities
        if city.feature_code not in EXCLUDED_FEATURE_CODES
    ]


def select_fitting_towns(towns: list[Town], widths: dict[str, float], zoom: int) -> Iterator[Town]:
    """Earlier towns have priority. A grid limits the collision tests to the adjacent cells."""
    grid: dict[tuple[int, int], list[LabelBox]] = defaultdict(list)
    world_width = TILE_WIDTH << zoom
    for town in towns:
        box = LabelBox(town.x * world_width, town.y * world_width, widths[town.name])
        column, row = int(box.x // TILE_WIDTH), int(box.y // MIN_VERTICAL_DISTANCE)
        cells = product(range(column - 1, column + 2), range(row - 1, row + 2))
        if not any(box.collides_with(other) for cell in cells for other in grid[cell]):
            grid[column, row].append(box)
            yield town
