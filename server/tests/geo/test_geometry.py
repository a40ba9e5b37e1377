import pytest
from hypothesis import given

from boltyard.geo.geometry import compute_bounding_box, compute_distance_km
from tests.geo.strategies import point_pairs, seeded


@pytest.mark.parametrize(
    ("point", "other_point", "expected_km"),
    [
        pytest.param((51.5074, -0.1278), (48.8566, 2.3522), 343.6, id="London to Paris"),
        pytest.param((0, 179.5), (0, -179.5), 111.2, id="across the antimeridian"),
        pytest.param((10, 20), (-10, -160), 20015.1, id="antipodes"),
    ],
)
def test_distance_equals_the_reference_value(point, other_point, expected_km):
    assert compute_distance_km(*point, *other_point) == pytest.approx(expected_km, abs=0.1)


@seeded
@given(point_pairs)
def test_bounding_box_contains_every_point_on_the_circle(point_pair):
    center, (lat, lng) = point_pair

    box = compute_bounding_box(*center, compute_distance_km(*center, lat, lng))

    assert box.south <= lat <= box.north
    assert any(west <= lng <= east for west, east in box.list_longitude_spans())


def test_bounding_box_touches_the_circle():
    assert compute_bounding_box(60, 10, 111.195) == pytest.approx((59, 8, 61, 12), abs=0.001)


def test_bounding_box_wraps_at_the_antimeridian():
    assert compute_bounding_box(0, 180, 111.195) == pytest.approx((-1, 179, 1, -179), abs=0.001)


def test_bounding_box_around_a_pole_spans_every_longitude():
    assert compute_bounding_box(89.5, 30, 111.195) == pytest.approx(
        (88.5, -180, 90, 180), abs=0.001
    )
