import pytest

from boltyard.core.integrations import SocialPost
from boltyard.social.posts import remove_markup
from boltyard.social.publishers.x import build_text, compute_weight


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ask @dealer", "Ask at dealer"),
        ("Ask ＠dealer", "Ask at dealer"),
        ("Tag @[1234]", "Tag at [1234]"),
        ("Part #14411 ＃sale", "Part 14411 sale"),
        ("Buy $TSLA", "Buy $ TSLA"),
        ("See https://shop.example/a", "See https shop. example/a"),
        ("See www.shop.example", "See www. shop. example"),
        ("See shop.#example", "See shop. example"),
        ("See shop.\u200bexample", "See shop. example"),
        ("See магазин.рф", "See магазин. рф"),
        ("Reversed \u202etext", "Reversed text"),
    ],
)
def test_markup_is_made_inert(text, expected):
    assert remove_markup(text) == expected


@pytest.mark.parametrize(
    "text", ["18×9.5J +22, 5×114.3", "2.0L <turbo> & more, $500", "ワーク マイスター 🔥"]
)
def test_ordinary_text_is_unchanged(text):
    assert remove_markup(text) == text


@pytest.mark.parametrize(("text", "expected"), [("Wheel", 5), ("車輪", 4), ("🔥", 2), ("é–", 2)])
def test_x_weighs_cjk_and_emoji_double(text, expected):
    assert compute_weight(text) == expected


def test_a_long_post_fills_the_weight_limit_of_x_and_keeps_its_link():
    post = SocialPost("車" * 80, "$5 · " + "町" * 80, "https://boltyard.example/1", "")

    text, link = build_text(post).rsplit("\n", 1)

    assert compute_weight(text + "\n") + 23 == 280
    assert link == post.link
