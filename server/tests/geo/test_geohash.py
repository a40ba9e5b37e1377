import pytest
from hypothesis import given
from hypothesis import strategies as st

from boltyard.geo.geohash import encode_geohash
from tests.geo.strategies import points, seeded


@pytest.mark.parametrize(
    ("lat", "lng", "expected_geohash"),
    [
        (57.64911, 10.40744, "u4pruyd"),
        (0, 0, "s000000"),
        (-90, -180, "0000000"),
        (90, 180, "zzzzzzz"),
    ],
)
def test_geohash_equals_the_reference_value(lat, lng, expected_geohash):
    assert encode_geohash(lat, lng) == expected_geohash


@seeded
@given(points, st.integers(1, 7))
def test_coarser_geohash_is_a_prefix_of_the_stored_one(point, precision):
    assert encode_geohash(*point, precision) == encode_geohash(*point)[:precision]
