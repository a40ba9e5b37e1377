"""The label font, and the spelling of names that use letters which it lacks."""

import unicodedata
from functools import cache
from pathlib import Path

from PIL import ImageFont

FONT_PATH = Path(__file__).parent / "fonts" / "Manrope-SemiBold.ttf"
NONCHARACTER = "\uffff"
GLYPH_PROBE_SIZE = 20
# Letters of romanized names that the font lacks and that have no decomposition.
LOOKALIKES = str.maketrans("ʻʼʿʾƏəǝ", "‘’‘’Aae")


@cache
def load_font(pixel_size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_PATH, pixel_size, layout_engine=ImageFont.Layout.BASIC)


@cache
def has_glyph(character: str) -> bool:
    font = load_font(GLYPH_PROBE_SIZE)
    return bytes(font.getmask(character)) != bytes(font.getmask(NONCHARACTER))


def convert_to_drawable_text(name: str) -> str:
    """Drop the accents that the font cannot draw. Return "" if a letter is still missing."""
    text = "".join(
        character if has_glyph(character) else remove_accents(character).translate(LOOKALIKES)
        for character in unicodedata.normalize("NFC", name)
    )
    return text if all(map(has_glyph, text)) else ""


def remove_accents(character: str) -> str:
    parts = unicodedata.normalize("NFKD", character)
    return "".join(part for part in parts if not unicodedata.combining(part))
