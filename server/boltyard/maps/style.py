"""The dark map style. Sizes are in points; a tile is 256 points wide."""

from typing import NamedTuple

LAND_COLOR = "#171A21"
WATER_COLOR = "#0E1015"
SHORE_COLOR = "#272C38"
LABEL_HALO_WIDTH = 1.5
# Below this zoom every label names a large city, and all take the smallest font size.
MIN_LARGE_LABEL_ZOOM = 6


class LayerStyle(NamedTuple):
    layer: str
    color: str
    min_zoom: int = 0
    # None fills the shapes.
    line_width: float | None = None


class LabelStyle(NamedTuple):
    min_population: int
    font_size: int
    color: str


# In drawing order.
LAYER_STYLES = (
    LayerStyle("urban", "#1D212A", min_zoom=5),
    LayerStyle("river", WATER_COLOR, min_zoom=6, line_width=1.5),
    LayerStyle("sea", WATER_COLOR),
    LayerStyle("sea", SHORE_COLOR, line_width=0.5),
    LayerStyle("lake", WATER_COLOR),
    LayerStyle("lake", SHORE_COLOR, min_zoom=5, line_width=0.5),
    LayerStyle("state", "#363B49", min_zoom=3, line_width=0.75),
    LayerStyle("country", "#4A5163", line_width=1),
    LayerStyle("road", "#2E3442", min_zoom=7, line_width=1),
    LayerStyle("highway", "#3E475A", min_zoom=5, line_width=1.75),
)
LABEL_STYLES = (
    LabelStyle(min_population=500_000, font_size=13, color="#C9CEDA"),
    LabelStyle(min_population=50_000, font_size=11, color="#98A0B3"),
    LabelStyle(min_population=0, font_size=10, color="#838B9F"),
)


def get_label_style(population: int, zoom: int) -> LabelStyle:
    style = next(style for style in LABEL_STYLES if population >= style.min_population)
    if zoom < MIN_LARGE_LABEL_ZOOM:
        return style._replace(font_size=LABEL_STYLES[-1].font_size)
    return style


def compute_line_scale(zoom: int) -> float:
    """Lines get thinner below zoom 9, where they are dense."""
    return min(1, (zoom + 1) / 10)
