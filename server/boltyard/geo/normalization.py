"""The form in which place names are indexed and queried. A change needs a gazetteer rebuild."""

import re
import unicodedata

# Letters that have no decomposition, and punctuation that does not separate words.
CHARACTER_REPLACEMENTS = str.maketrans("łøđı", "lodi", "'‘’ʻʼ`")
ABBREVIATIONS = {"st": "saint", "sankt": "saint", "ste": "sainte", "ft": "fort", "mt": "mount"}


def fold_text(text: str) -> str:
    """Remove case, accents and full-width forms."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return "".join(char for char in decomposed_text if not unicodedata.combining(char))


def normalize_place_name(text: str) -> str:
    words = re.findall(r"[^\W_]+", fold_text(text).translate(CHARACTER_REPLACEMENTS))
    # The last word stays as typed: "st" can begin "Stuttgart", and "mt" can be Montana.
    return " ".join([ABBREVIATIONS.get(word, word) for word in words[:-1]] + words[-1:])
