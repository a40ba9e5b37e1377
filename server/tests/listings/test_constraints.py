import pytest
from sqlalchemy.exc import IntegrityError

from tests.factories.listings import ListingFactory


@pytest.mark.parametrize(
    ("columns", "constraint_name"),
    [
        ({"title": "four"}, "title_length"),
        ({"description": "x" * 5001}, "description_length"),
        ({"category": "wheels"}, "wheel_fields"),
        ({"vehicle": True, "vehicle_model": None}, "vehicle_fields"),
        ({"vehicle_year": 1995}, "vehicle_fields"),
        ({"vehicle": True, "vehicle_year": 1899}, "vehicle_year_range"),
        ({"vehicle": True, "vehicle_mileage": -1, "mileage_unit": "km"}, "vehicle_mileage_range"),
        ({"vehicle": True, "vehicle_mileage": 1}, "mileage_fields_together"),
        ({"price_cents": 0}, "price_range"),
        ({"price_type": "free"}, "price_range"),
        ({"currency": "usd"}, "currency_format"),
        ({"youtube_video_id": "short"}, "youtube_video_id_format"),
        ({"tags": ["tag"] * 11}, "tag_count"),
        ({"lat": 91, "geohash": "z"}, "coordinate_range"),
        ({"lng": -118.3406}, "coordinates_rounded"),
        ({"rating_sum": 6, "rating_count": 1}, "rating_range"),
        ({"image_count": 11}, "position_range"),
    ],
)
def test_database_refuses_a_row_that_breaks_a_rule(columns, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        ListingFactory(**columns)
