from functools import lru_cache

from boltyard.core.errors import InvalidFieldsError
from boltyard.core.thread_pools import cpu_pool
from boltyard.maps.basemap import Tile
from boltyard.maps.rendering import render_tile

MAX_ZOOM = 12
CACHED_TILE_COUNT = 512


@lru_cache(maxsize=CACHED_TILE_COUNT)
def get_tile_png(zoom: int, x: int, y: int) -> bytes:
    require_range("zoom", zoom, MAX_ZOOM)
    require_range("x", x, 2**zoom - 1)
    require_range("y", y, 2**zoom - 1)
    return cpu_pool.run(render_tile, Tile(zoom, x, y))


def require_range(parameter_name: str, value: int, max_value: int) -> None:
    if not 0 <= value <= max_value:
        raise InvalidFieldsError({parameter_name: f"Must be between 0 and {max_value}"})
