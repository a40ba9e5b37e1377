"""Draws a tile as a PNG."""

import io

from PIL import Image, ImageDraw

from boltyard.maps.basemap import Label, Shape, Tile, load_labels, load_layers
from boltyard.maps.style import (
    LABEL_HALO_WIDTH,
    LAND_COLOR,
    LAYER_STYLES,
    LayerStyle,
    compute_line_scale,
    get_label_style,
)
from boltyard.maps.typeface import convert_to_drawable_text, load_font

PIXELS_PER_POINT = 2
TILE_SIZE = 256 * PIXELS_PER_POINT
# Pillow does not antialias shapes, so they are drawn larger and then reduced.
SUPERSAMPLING_FACTOR = 2
CANVAS_SIZE = TILE_SIZE * SUPERSAMPLING_FACTOR


def render_tile(tile: Tile) -> bytes:
    image = draw_layers(tile).reduce(SUPERSAMPLING_FACTOR)
    for label in load_labels(tile, TILE_SIZE):
        draw_label(image, label, tile.zoom)
    return encode_png(image)


def draw_layers(tile: Tile) -> Image.Image:
    canvas = Image.new("RGB", (CANVAS_SIZE, CANVAS_SIZE), LAND_COLOR)
    layers = load_layers(tile, CANVAS_SIZE)
    for style in LAYER_STYLES:
        if tile.zoom >= style.min_zoom and style.layer in layers:
            canvas.paste(style.color, mask=draw_mask(layers[style.layer], style, tile.zoom))
    return canvas


def draw_mask(shapes: list[Shape], style: LayerStyle, zoom: int) -> Image.Image:
    mask = Image.new("1", (CANVAS_SIZE, CANVAS_SIZE))
    draw = ImageDraw.Draw(mask)
    for mask_value, points in shapes:
        if style.line_width is None:
            draw.polygon(points, fill=mask_value)
        else:
            draw.line(points, fill=255, width=compute_pixel_width(style.line_width, zoom))
    return mask


def compute_pixel_width(line_width: float, zoom: int) -> int:
    scale = compute_line_scale(zoom) * PIXELS_PER_POINT * SUPERSAMPLING_FACTOR
    return max(1, round(line_width * scale))


def draw_label(image: Image.Image, label: Label, zoom: int) -> None:
    style = get_label_style(label.population, zoom)
    ImageDraw.Draw(image).text(
        label.center,
        convert_to_drawable_text(label.name),
        fill=style.color,
        font=load_font(style.font_size * PIXELS_PER_POINT),
        anchor="mm",
        stroke_width=LABEL_HALO_WIDTH * PIXELS_PER_POINT,
        stroke_fill=LAND_COLOR,
    )


def encode_png(image: Image.Image) -> bytes:
    """A palette makes the file about 40% smaller."""
    output = io.BytesIO()
    image.quantize(method=Image.Quantize.MEDIANCUT).save(output, "PNG")
    return output.getvalue()
