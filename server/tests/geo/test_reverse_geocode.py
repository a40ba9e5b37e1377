import pytest

from tests.client import get_field_errors


@pytest.mark.parametrize(
    ("lat", "lng", "expected_name"),
    [
        pytest.param(33.83, -118.33, "Torrance, California", id="suburb"),
        pytest.param(35.66, 139.70, "Tokyo, Japan", id="district of a city"),
        pytest.param(48.14, 11.58, "Munich, Germany", id="city center"),
        pytest.param(-16.8, -180, "Labasa, Fiji", id="antimeridian"),
        pytest.param(-90, 0, "McMurdo Station, Antarctica", id="pole"),
        pytest.param(-48, -123, "Santiago, Chile", id="open ocean"),
    ],
)
def test_point_is_named_after_a_known_town(guest_client, lat, lng, expected_name):
    response = guest_client.get("/geocode/reverse", query_string={"lat": lat, "lng": lng})

    assert response.json["placeName"] == expected_name


@pytest.mark.parametrize(
    ("query_string", "parameter"),
    [
        ("lat=90.1&lng=0", "lat"),
        ("lat=nan&lng=0", "lat"),
        ("lat=0&lng=-180.1", "lng"),
        ("lat=0&lng=east", "lng"),
        ("lat=0", "lng"),
    ],
)
def test_invalid_coordinate_names_the_parameter(guest_client, query_string, parameter):
    response = guest_client.get(f"/geocode/reverse?{query_string}")

    assert list(get_field_errors(response)) == [parameter]


def test_reverse_geocoding_is_rate_limited(guest_client):
    statuses = [guest_client.get("/geocode/reverse?lat=34&lng=-118").status_code for _ in range(61)]

    assert statuses[-2:] == [200, 429]
