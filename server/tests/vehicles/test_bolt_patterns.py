import pytest
from hypothesis import given
from hypothesis import strategies as st

from boltyard.vehicles.bolt_patterns import parse_bolt_pattern
from tests.search.helpers import get_json


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        *((text, "5x114.3") for text in ("5x114.3", "5×114,3", "5x4.5", '5 X 4.50"', "5x114")),
        ("５ｘ１１４．３ mm", "5x114.3"),
        ("5x115", "5x115"),
        ("5x4.75", "5x120.7"),
        ("5x120.65", "5x120.7"),
        ("5x120", "5x120"),
        ("6 on 5.5", "6x139.7"),
        ("4x4", "4x101.6"),
        *((text, None) for text in ("", "114.3", "5x", "2x100", "5x45", "5x1143", "18x9.5")),
    ],
)
def test_pattern_has_one_stored_form(text, expected):
    assert parse_bolt_pattern(text) == expected


@given(st.integers(3, 10), st.integers(900, 3400))
def test_stored_form_parses_to_itself(bolt_count, circle_tenths):
    pattern = parse_bolt_pattern(f"{bolt_count}x{circle_tenths / 10}")

    assert parse_bolt_pattern(pattern) == pattern


@pytest.mark.parametrize(
    ("text", "expected"),
    [("8", ["8x165.1", "8x170", "8x180", "8x200"]), ("5x4.5", ["5x114.3"]), ("3x98", ["3x98"])],
)
def test_suggestions_complete_or_convert_the_text(guest_client, text, expected):
    assert get_json(guest_client, "/vehicles/bolt-patterns", q=text)["items"] == expected
