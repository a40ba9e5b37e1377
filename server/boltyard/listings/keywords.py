"""Text normalization for keyword search, shared by listings and queries.

A query is reduced to its terms. A listing stores the terms of its texts and their alternative
spellings, so `15400-PLM-A02` is found by `15400plma02` and by `15400 PLM A02`.
"""

import re
import unicodedata
from collections.abc import Iterator
from itertools import pairwise

from boltyard.vehicles.bolt_patterns import replace_standard_pattern

MAX_KEYWORD_LENGTH = 40
# A part number has at most this many space-separated groups, as in "11 42 7 953 129".
MAX_GROUP_COUNT = 5

# Kana, Han and Thai are written without spaces, so they are indexed as character pairs.
UNSPACED = "\u0e01-\u0e4e\u3005\u3041-\u30fa\u30fc\u3400-\u9fff"
ALPHANUMERIC = rf"[^\W_{UNSPACED}]"
# A slash or comma is part of a word only between digits: "225/45R17", but "S13/S14".
JOINER = r"(?:[-‐–_.'’&]|(?<=\d)[/,](?=\d))"
UNSPACED_PATTERN = re.compile(f"[{UNSPACED}]+")
# Unlike a kana, one Han character can be a word.
HAN_PATTERN = re.compile("[\u3400-\u9fff]")
WORD_PATTERN = re.compile(f"[{UNSPACED}]+|{ALPHANUMERIC}+(?:{JOINER}{ALPHANUMERIC}+)*")
DIACRITIC_PATTERN = re.compile("[\u0300-\u036f]")
MULTIPLICATION_PATTERN = re.compile(r"(?<=\d) ?[x×*] ?(?=\d)")
# Letters that Unicode does not decompose into a base letter and a diacritic.
LETTER_REPLACEMENTS = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe"})
# A query does not require these, so that "wheels for civic" fully matches "Civic wheels".
STOP_WORDS = {"and", "for", "of", "or", "the", "with"}
PLURAL_RULES = [
    (re.compile(r"(?<=\w\w)ies$"), "y"),
    (re.compile(r"(ch|sh|ss|x|lens)es$"), r"\1"),
    (re.compile(r"(?<=\w\w[^sui])(?<!\blen)s$"), ""),
]


def fold_text(text: str) -> str:
    """Remove differences of case, accents and character width."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    composed = unicodedata.normalize("NFC", DIACRITIC_PATTERN.sub("", decomposed))
    return composed.translate(LETTER_REPLACEMENTS)


def split_words(text: str) -> list[str]:
    words = WORD_PATTERN.findall(MULTIPLICATION_PATTERN.sub("x", fold_text(text)))
    return [replace_standard_pattern(word) for word in words]


def remove_plural(word: str) -> str:
    for pattern, replacement in PLURAL_RULES:
        if pattern.search(word):
            return pattern.sub(replacement, word)
    return word


def build_keyword(word: str) -> str:
    return remove_plural(re.sub(JOINER, "", word))[:MAX_KEYWORD_LENGTH]


def has_digit(word: str) -> bool:
    return any(character.isdigit() for character in word)


def is_code(word: str) -> bool:
    return has_digit(word) or any(len(part) <= 2 for part in re.split(JOINER, word))


def list_word_terms(word: str) -> list[str]:
    """A code such as `gt-r` or `18x9.5` is one term; `mercedes-benz` is two."""
    if UNSPACED_PATTERN.match(word):
        return [first + second for first, second in pairwise(word)] or [word]
    parts = [word] if is_code(word) else re.split(JOINER, word)
    return [build_keyword(part) for part in parts]


def list_word_variants(word: str) -> list[str]:
    """The word as a whole, its punctuated parts, and its runs of letters or digits."""
    if UNSPACED_PATTERN.match(word):
        return HAN_PATTERN.findall(word)
    runs = re.findall(r"\d+(?:[.,]\d+)?|[^\W\d_]{2,}", word)
    numbers_and_letters = [run for run in runs if len(run) > 1]
    return [build_keyword(part) for part in (word, *re.split(JOINER, word), *numbers_and_letters)]


def iterate_joined_codes(words: list[str]) -> Iterator[str]:
    """Adjacent groups of a code that was written with spaces: `240 sx` gives `240sx`."""
    for start in range(len(words)):
        code = ""
        for word in words[start : start + MAX_GROUP_COUNT]:
            if not has_digit(word) and len(word) > 3:
                break
            code += word
            if has_digit(code):
                yield build_keyword(code)


def extract_terms(text: str) -> list[str]:
    """The distinct keywords that a listing needs in order to match all of the query `text`."""
    words = split_words(text)
    required_words = [word for word in words if word not in STOP_WORDS] or words
    return list(dict.fromkeys(term for word in required_words for term in list_word_terms(word)))


def join_words(text: str) -> str:
    """The keyword that `text` would be if it had no spaces."""
    return build_keyword("".join(split_words(text)))


def extract_spellings(*texts: str | None) -> dict[str, str]:
    """Map the keyword of each whole word to that word, as in `{"ohlin": "ohlins"}`."""
    words = [word for text in filter(None, texts) for word in split_words(text)]
    parts = [part for word in words if not is_code(word) for part in re.split(JOINER, word)]
    return {
        build_keyword(word): word
        for word in words + parts
        if len(word) > 1 and word not in STOP_WORDS and not UNSPACED_PATTERN.match(word)
    }


def extract_keywords(*texts: str | None) -> list[str]:
    """The sorted, distinct keywords of a listing with these texts. None is skipped."""
    keywords: set[str] = set()
    for text in filter(None, texts):
        words = split_words(text)
        keywords.update(iterate_joined_codes(words))
        for word in words:
            keywords.update(list_word_terms(word), list_word_variants(word))
    return sorted(keywords)
