import pytest

from tests.client import get_field_errors
from tests.listings.payloads import VEHICLE_FIELDS, post_listing, publish_listing
from tests.search.helpers import search_ids

WHEELS = {"category": "wheels", "wheelPieces": "one"}
SIZE = {"wheelDiameter": 18, "wheelWidth": 9.5, "wheelOffset": 0, "wheelQuantity": 4}
PART = {"condition": "used", "brand": "Öhlins", "partNumber": "15400-PLM-A02", "willShip": True}
S14 = {"make": "Nissan", "model": "240SX", "firstYear": 1995, "lastYear": 1998}


@pytest.mark.parametrize(
    "fields",
    [
        WHEELS | SIZE | {"boltPatterns": ["5x114.3", "5x100"]},
        PART | {"fitments": [S14]},
        VEHICLE_FIELDS | {"transmission": "manual", "isPartOut": True},
    ],
)
def test_attributes_survive_an_edit_of_another_field(client, fields):
    listing = publish_listing(client, **fields)

    edited = client.patch(f"/listings/{listing['id']}", json={"title": "Another title"}).json

    assert {name: edited[name] for name in fields} == fields


def test_spellings_of_one_bolt_pattern_are_stored_once(client):
    listing = publish_listing(client, **WHEELS, boltPatterns=["5×114,3", "5x4.5"])

    assert listing["boltPatterns"] == ["5x114.3"]


def test_vehicle_drops_the_fields_of_a_part(client):
    listing = publish_listing(client, **VEHICLE_FIELDS, **PART, **SIZE, fitments=[S14])

    assert (listing["fitments"], listing["willShip"], listing["partNumber"]) == ([], False, None)


def test_universal_part_has_no_fitment_entries(client):
    assert publish_listing(client, isUniversal=True, fitments=[S14])["fitments"] == []


def test_edit_replaces_the_fitment_entries(client):
    listing = publish_listing(client, fitments=[S14, {"make": "BMW", "model": "M3"}])

    changes = {"fitments": [{"make": "mazda", "model": "rx7"}]}
    client.patch(f"/listings/{listing['id']}", json=changes)

    assert client.get(f"/listings/{listing['id']}").json["fitments"] == [
        {"make": "Mazda", "model": "RX-7", "firstYear": None, "lastYear": None}
    ]


@pytest.mark.parametrize(
    ("name", "value", "message"),
    [
        ("wheelOffset", 350, "Enter an offset from -150 to +150 mm"),
        ("wheelDiameter", 18.3, "Enter a diameter from 10 to 30 inches, such as 18"),
        ("wheelWidth", 95, "Enter a width from 3 to 16 inches, such as 9.5"),
        ("boltPatterns", ["5 lug"], "Enter a bolt pattern such as 5x114.3 or 5x4.5"),
        ("boltPatterns", ["5x100", "5x112", "5x120"], "Choose at most 2 bolt patterns"),
        ("fitments", [S14 | {"lastYear": 1990}], "The last year can’t be before the first year"),
        ("fitments", [S14] * 21, "List at most 20 cars, each with a make and a model"),
    ],
)
def test_invalid_attribute_gets_a_message_at_its_field(client, name, value, message):
    assert get_field_errors(post_listing(client, **WHEELS, **{name: value})) == {name: message}


@pytest.mark.parametrize(
    "text", ["5x4.5", "5×114,3", "5 x 114.3", "15400plma02", "15400 PLM A02", "ohlins", "240 sx"]
)
def test_attributes_are_keywords(client, text):
    listing = publish_listing(client, **WHEELS, **PART, boltPatterns=["5x114.3"], fitments=[S14])

    assert search_ids(client, q=text) == [listing["id"]]


def test_similar_bolt_pattern_is_not_found(client):
    publish_listing(client, **WHEELS, boltPatterns=["5x115"])

    assert search_ids(client, q="5x4.5") == []
