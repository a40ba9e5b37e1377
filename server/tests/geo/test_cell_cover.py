from itertools import pairwise

from hypothesis import given
from hypothesis import strategies as st

from boltyard.geo.cell_cover import choose_precision, list_covering_cells, list_covering_ranges
from boltyard.geo.geohash import encode_geohash
from boltyard.geo.geometry import BoundingBox, compute_bounding_box, compute_distance_km
from tests.geo.strategies import point_pairs, points, seeded

boxes = st.builds(lambda point, km: compute_bounding_box(*point, km), points, st.floats(1, 5000))


@seeded
@given(point_pairs)
def test_ranges_contain_the_geohash_of_every_point_on_the_circle(point_pair):
    center, point = point_pair
    box = compute_bounding_box(*center, compute_distance_km(*center, *point))

    ranges = list_covering_ranges(box)

    assert any(first <= encode_geohash(*point) <= last for first, last in ranges)


@seeded
@given(boxes)
def test_ranges_are_ascending_and_disjoint(box):
    ranges = list_covering_ranges(box)

    assert all(previous.last < following.first for previous, following in pairwise(ranges))


@seeded
@given(boxes)
def test_precision_is_the_finest_within_the_cell_limit(box):
    precision = choose_precision(box, max_cell_count=64)

    assert len(list_covering_cells(box, precision)) <= 64
    assert len(list_covering_cells(box, precision + 1)) > 64


def test_adjacent_cells_merge_into_one_range():
    assert list_covering_ranges(BoundingBox(-90, -180, 90, 180)) == [("0000000", "zzzzzzz")]


def test_box_across_the_antimeridian_covers_only_its_two_sides():
    assert list_covering_cells(BoundingBox(1, 179, 2, -179), precision=1) == ["8", "x"]
