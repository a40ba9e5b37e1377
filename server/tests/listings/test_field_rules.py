import uuid

import pytest

from boltyard.core.clock import get_current_time
from tests.client import get_field_errors
from tests.listings.payloads import VEHICLE_FIELDS, post_listing, publish_listing

NEXT_YEAR = get_current_time().year + 1
TEXT_FIELDS = ["title", "description", "placeName", "vehicleMake", "vehicleModel"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "  four  "),
        ("title", "x" * 81),
        ("description", "x" * 5001),
        ("category", "boats"),
        ("priceCents", None),
        ("priceCents", 0),
        ("priceCents", -1),
        ("priceCents", 12.5),
        ("priceCents", True),
        ("priceCents", 100_000_001),
        ("currency", "ABC"),
        ("tags", ["x"]),
        ("tags", ["x" * 25]),
        ("tags", ["nul\0tag"]),
        ("tags", [f"tag{index}" for index in range(11)]),
        ("placeName", " "),
        ("lat", 90.1),
        ("lng", -180.1),
        ("imageIds", []),
        ("imageIds", [str(uuid.uuid4()) for _ in range(11)]),
        ("vehicleYear", None),
        ("vehicleYear", 1899),
        ("vehicleYear", NEXT_YEAR + 1),
        ("vehicleMake", " "),
        ("vehicleModel", None),
        ("vehicleMileage", -1),
        ("vehicleMileage", 10.5),
        ("vehicleMileage", 2_000_001),
        ("featuredUntil", "2099-01-01T00:00:00Z"),
    ],
)
def test_invalid_value_is_reported_at_its_field(client, field_name, value):
    response = post_listing(client, **VEHICLE_FIELDS | {field_name: value})

    assert list(get_field_errors(response)) == [field_name]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "x" * 5),
        ("title", "🚗" * 80),
        ("description", "x" * 5000),
        ("priceCents", 1),
        ("priceCents", 100_000_000),
        ("vehicleYear", 1900),
        ("vehicleYear", NEXT_YEAR),
        ("vehicleMileage", 0),
        ("vehicleMileage", 2_000_000),
        ("lat", -90),
        ("lng", 180),
    ],
)
def test_value_at_the_limit_is_stored(client, field_name, value):
    listing = publish_listing(client, **VEHICLE_FIELDS | {"mileageUnit": "km", field_name: value})

    assert listing[field_name] == value


def test_all_errors_are_reported_together(client):
    response = post_listing(client, title="", category="vehicles")

    assert get_field_errors(response) == {
        "title": "Enter a title of 5 to 80 characters",
        "vehicleYear": "Enter the year",
        "vehicleMake": "Enter the make",
        "vehicleModel": "Enter the model",
    }


def test_wheels_require_the_piece_count(client):
    assert list(get_field_errors(post_listing(client, category="wheels"))) == ["wheelPieces"]


def test_mileage_requires_a_unit(client):
    response = post_listing(client, **VEHICLE_FIELDS, vehicleMileage=0)

    assert list(get_field_errors(response)) == ["mileageUnit"]


@pytest.mark.parametrize("price_cents", [None, 0, 500])
def test_free_listing_has_a_price_of_zero(client, price_cents):
    assert publish_listing(client, priceType="free", priceCents=price_cents)["priceCents"] == 0


def test_currency_code_is_stored_in_upper_case(client):
    assert publish_listing(client, currency="jpy")["currency"] == "JPY"


def test_tags_are_lowercased_trimmed_and_distinct(client):
    listing = publish_listing(client, tags=[" Coilovers ", "S14", "coilovers", ""])

    assert listing["tags"] == ["coilovers", "s14"]


@pytest.mark.parametrize("field_name", TEXT_FIELDS)
def test_markup_quotes_and_emoji_stay_text(client, guest_client, field_name):
    text = """<b>18" & 'wide'</b> 100% %s 🔥"""

    listing = publish_listing(client, **VEHICLE_FIELDS | {field_name: text})

    assert guest_client.get(f"/listings/{listing['id']}").json[field_name] == text


@pytest.mark.parametrize("field_name", [*TEXT_FIELDS, "currency", "youtubeUrl", "idempotencyKey"])
def test_nul_character_is_reported_at_its_field(client, field_name):
    response = post_listing(client, **VEHICLE_FIELDS | {field_name: "before\0after"})

    assert "NUL" in get_field_errors(response)[field_name]


@pytest.mark.parametrize(
    "url",
    [
        "youtu.be/aB3_-xY9kLm",
        "  youtube.com/shorts/aB3_-xY9kLm?si=x ",
        " m.youtube.com/watch?t=9&v=aB3_-xY9kLm\n",
        "https://www.youtube.com/watch?v=aB3_-xY9kLm&list=PL1#t=3",
        "HTTPS://YouTu.be/aB3_-xY9kLm/",
    ],
)
def test_youtube_link_is_stored_as_its_video_id(client, url):
    assert publish_listing(client, youtubeUrl=url)["youtubeVideoId"] == "aB3_-xY9kLm"


@pytest.mark.parametrize(
    "url",
    [
        "youtu.be/aB3_-xY9kLmZ",
        "youtu.be/aB3_-xY9kL",
        "youtube.com/playlist?list=aB3_-xY9kLm",
        "youtube.com/watch?xv=aB3_-xY9kLm",
        "youtube.com.example.com/watch?v=aB3_-xY9kLm",
        "notyoutube.com/watch?v=aB3_-xY9kLm",
        "https://youtube.com@example.com/watch?v=aB3_-xY9kLm",
        "aB3_-xY9kLm",
    ],
)
def test_other_link_is_refused(client, url):
    response = post_listing(client, youtubeUrl=url)

    assert get_field_errors(response) == {"youtubeUrl": "Not a valid YouTube link"}
