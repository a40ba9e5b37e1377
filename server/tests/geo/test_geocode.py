import pytest

from tests.client import get_field_errors


def list_place_names(client, query, **position):
    response = client.get("/geocode", query_string={"q": query, **position})
    assert response.status_code == 200, response.text
    return [item["placeName"] for item in response.json["items"]]


def test_suggestion_has_a_name_and_coordinates(guest_client):
    response = guest_client.get("/geocode?q=Torrance")

    assert response.json["items"][0] == {
        "placeName": "Torrance, California",
        "lat": 33.836,
        "lng": -118.341,
    }


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("München", "Munich, Germany"),
        ("munich", "Munich, Germany"),
        ("Muenchen", "Munich, Germany"),
        ("80331 München", "Munich, Germany"),
        ("東京", "Tokyo, Japan"),
        ("lodz", "Łódź, Poland"),
        ("los", "Los Angeles, California"),
        ("nyc", "New York City, New York"),
        ("stut", "Stuttgart, Germany"),
        ("ＴＯＲＲＡＮＣＥ", "Torrance, California"),
        ("  long    beach ", "Long Beach, California"),
        ("St. Louis", "St. Louis, Missouri"),
        ("saint louis", "St. Louis, Missouri"),
        ("ft worth", "Fort Worth, Texas"),
        ("O’Fallon", "O'Fallon, Missouri"),
        ("90501", "Torrance, California"),
        ("90501-1234", "Torrance, California"),
        ("９０５０１", "Torrance, California"),
        ("Springfield, IL", "Springfield, Illinois"),
        ("springfield ill", "Springfield, Illinois"),
        ("torrance ca", "Torrance, California"),
        ("Torrance, CA 90501, USA", "Torrance, California"),
        ("Billings MT 59101", "Billings, Montana"),
        ("Washington, D.C.", "Washington, District of Columbia"),
        ("Richmond, CA", "Richmond, California"),
        ("Berlin, DE", "Berlin, Germany"),
        ("london on", "London, Ontario"),
        ("birmingham uk", "Birmingham, United Kingdom"),
    ],
)
def test_expected_place_comes_first(guest_client, query, expected_name):
    assert list_place_names(guest_client, query)[0] == expected_name


def test_namesakes_within_a_country_are_separated_by_region(guest_client):
    assert "Neustadt, Hamburg, Germany" in list_place_names(guest_client, "neustadt")


def test_suggested_name_finds_its_own_place(guest_client):
    names = list_place_names(guest_client, "san jose")

    assert [list_place_names(guest_client, name)[0] for name in names] == names


def test_at_most_eight_places_are_suggested(guest_client):
    assert len(list_place_names(guest_client, "san")) == 8


@pytest.mark.parametrize("query", ["", "  ", "%", "_", "🚗", "zzzzqq", "00000", "' OR 1=1 --"])
def test_query_without_a_match_gives_an_empty_list(guest_client, query):
    assert list_place_names(guest_client, query) == []


@pytest.mark.parametrize("query_string", [{}, {"q": "a" * 101}, {"q": "a\x00"}])
def test_invalid_query_names_the_parameter(guest_client, query_string):
    response = guest_client.get("/geocode", query_string=query_string)

    assert list(get_field_errors(response)) == ["q"]


def test_suggestions_are_rate_limited(guest_client):
    statuses = [guest_client.get("/geocode?q=").status_code for _ in range(241)]

    assert statuses[-2:] == [200, 429]


@pytest.mark.parametrize(
    ("query", "lat", "lng", "expected_name"),
    [
        ("la", 33.84, -118.34, "Los Angeles, California"),
        ("springfield", 44.05, -123.09, "Springfield, Oregon"),
        ("birmingham", 33.52, -86.81, "Birmingham, Alabama"),
        ("munich", 33.84, -118.34, "Munich, Germany"),
        ("Springfield, IL", 44.05, -123.09, "Springfield, Illinois"),
    ],
)
def test_position_decides_between_similar_names(guest_client, query, lat, lng, expected_name):
    assert list_place_names(guest_client, query, lat=lat, lng=lng)[0] == expected_name
