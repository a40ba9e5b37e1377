import io

import pytest
from PIL import Image, ImageColor

from boltyard.maps.basemap import Tile, load_labels
from boltyard.maps.style import LAND_COLOR, WATER_COLOR
from boltyard.maps.typeface import convert_to_drawable_text
from tests.client import get_field_errors


def fetch_tile_image(client, coordinates):
    response = client.get(f"/tiles/{coordinates}.png")
    assert response.mimetype == "image/png"
    return Image.open(io.BytesIO(response.data), formats=["PNG"]).convert("RGB")


def get_label_center(tile, name):
    return next(label.center for label in load_labels(tile, 512) if label.name == name)


@pytest.mark.parametrize("coordinates", ["0/0/0", "9/87/204", "12/701/1638", "12/4095/4095"])
def test_tile_is_512_pixels_square(guest_client, coordinates):
    assert fetch_tile_image(guest_client, coordinates).size == (512, 512)


@pytest.mark.parametrize(
    ("coordinates", "expected_color"),
    [
        pytest.param("12/400/1900", WATER_COLOR, id="Pacific"),
        pytest.param("12/2330/1760", LAND_COLOR, id="Sahara"),
    ],
)
def test_featureless_tile_has_the_color_of_its_surface(guest_client, coordinates, expected_color):
    image = fetch_tile_image(guest_client, coordinates)

    assert image.getcolors() == [(512 * 512, ImageColor.getrgb(expected_color))]


def test_tile_is_cacheable_as_immutable(guest_client):
    response = guest_client.get("/tiles/0/0/0.png")

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize(
    ("coordinates", "parameter"),
    [
        ("13/0/0", "zoom"),
        ("-1/0/0", "zoom"),
        ("99999999999999999999/0/0", "zoom"),
        ("3/8/0", "x"),
        ("3/-1/0", "x"),
        ("3/0/8", "y"),
        ("3/0/-1", "y"),
    ],
)
def test_out_of_range_number_names_the_parameter(guest_client, coordinates, parameter):
    response = guest_client.get(f"/tiles/{coordinates}.png")

    assert list(get_field_errors(response)) == [parameter]


def test_label_on_a_border_lines_up_in_both_tiles():
    x, y = get_label_center(Tile(9, 87, 205), "Huntington Beach")

    assert get_label_center(Tile(9, 88, 205), "Huntington Beach") == (x - 512, y)


def test_label_continues_across_the_antimeridian():
    x, y = get_label_center(Tile(7, 127, 69), "Labasa")

    assert get_label_center(Tile(7, 0, 69), "Labasa") == (x - 512, y)


def test_highest_zoom_has_labels():
    assert "Torrance" in [label.name for label in load_labels(Tile(12, 701, 1638), 512)]


@pytest.mark.parametrize(
    ("name", "expected_text"), [("Łódź", "Łódź"), ("Ḩalabjah", "Halabjah"), ("城郊", "")]
)
def test_label_has_only_letters_that_the_font_can_draw(name, expected_text):
    assert convert_to_drawable_text(name) == expected_text
