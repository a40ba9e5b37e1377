from hypothesis import settings
from hypothesis import strategies as st

seeded = settings(derandomize=True, deadline=None, max_examples=300)


def build_coordinate_strategy(limit):
    """Any value, the rounded values that listings store, and values on cell borders."""
    return st.one_of(
        st.floats(-limit, limit),
        st.integers(-limit * 100, limit * 100).map(lambda value: value / 100),
        st.integers(-64, 64).map(lambda value: value * limit / 64),
    )


latitudes = build_coordinate_strategy(90)
longitudes = build_coordinate_strategy(180)
points = st.tuples(latitudes, longitudes)


@st.composite
def draw_nearby_points(draw):
    lat, lng = draw(points)
    other_lat = min(90, max(-90, lat + draw(st.floats(-3, 3))))
    other_lng = (lng + draw(st.floats(-5, 5)) + 180) % 360 - 180
    return (lat, lng), (other_lat, other_lng)


point_pairs = draw_nearby_points() | st.tuples(points, points)
