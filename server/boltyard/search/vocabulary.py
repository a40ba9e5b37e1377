"""Lookups in the vocabulary: listing counts, typo correction and suggestions."""

from collections.abc import Iterator
from string import ascii_lowercase
from typing import Any

from sqlalchemy import ARRAY, Connection, Text, any_, bindparam, event, func, or_, select, update

from boltyard.core.prepared_reads import PlanMode, fetch_prepared_rows
from boltyard.listings.keywords import (
    build_keyword,
    extract_spellings,
    extract_terms,
    join_words,
    list_word_terms,
    remove_plural,
    split_words,
)
from boltyard.listings.models import Listing, ListingStatus
from boltyard.search.matching import KeywordMatch, KeywordQuery
from boltyard.search.models import VocabularyEntry

SUGGESTION_COUNT = 8
MIN_COMPLETION_LENGTH = 3
# A shorter word is one edit away from too many unrelated words.
MIN_CORRECTION_LENGTH = 4
MAX_CORRECTED_WORD_COUNT = 3
LAST_CHARACTER = "\U0010ffff"

IS_LISTED = VocabularyEntry.keyword == any_(bindparam("keywords", type_=ARRAY(Text)))
HAS_PREFIX = VocabularyEntry.keyword.between(
    bindparam("prefix", type_=Text), bindparam("prefix_end", type_=Text)
)
COUNT_STATEMENT = select(VocabularyEntry.keyword, VocabularyEntry.listing_count).where(IS_LISTED)
SPELLING_STATEMENT = (
    select(VocabularyEntry.spelling)
    .where(or_(IS_LISTED, HAS_PREFIX), VocabularyEntry.spelling.is_not(None))
    .order_by(VocabularyEntry.listing_count.desc(), VocabularyEntry.keyword)
    .limit(bindparam("limit"))
)


def resolve_query(text: str) -> tuple[KeywordQuery | None, str | None]:
    """Return the keywords to search for, None if `text` has no word, and the corrected text."""
    if not extract_terms(text):
        return None, None
    query = load_keyword_query(text)
    corrected_text = correct_text(text, query)
    return (load_keyword_query(corrected_text) if corrected_text else query), corrected_text


def resolve_any_match(text: str) -> KeywordMatch | None:
    """Full and partial matches together, for results that have no ranking."""
    query, _ = resolve_query(text)
    return query.build_any_match() if query else None


def load_keyword_query(text: str) -> KeywordQuery:
    terms, joined_term = extract_terms(text), join_words(text)
    parameters = {"keywords": [*terms, joined_term]}
    rows = fetch_prepared_rows(COUNT_STATEMENT, parameters, PlanMode.GENERIC)
    return KeywordQuery(terms, joined_term, {row.keyword: row.listing_count for row in rows})


def correct_text(text: str, query: KeywordQuery) -> str | None:
    """Replace the words that no listing contains. Return None if none is replaced."""
    if query.joined_term in query.listing_counts:
        return None
    unknown_terms = set(query.terms) - set(query.listing_counts)
    words = split_words(text)
    unknown_words = [word for word in words if unknown_terms.issuperset(list_word_terms(word))]
    corrections = {
        word: spelling
        for word in unknown_words[:MAX_CORRECTED_WORD_COUNT]
        for spelling in list_similar_spellings(word, limit=1)
    }
    return " ".join(corrections.get(word, word) for word in words) if corrections else None


def list_similar_spellings(word: str, limit: int) -> list[str]:
    """Return the most frequent words that complete `word` or are one edit away from it."""
    keyword = build_keyword(word)
    if len(keyword) < MIN_COMPLETION_LENGTH:
        return []
    return list_spellings(keyword, list_edited_keywords(keyword), limit)


def list_spellings(prefix: str, keywords: list[str], limit: int) -> list[str]:
    parameters = {"prefix": prefix, "prefix_end": prefix + LAST_CHARACTER, "keywords": keywords}
    rows = fetch_prepared_rows(SPELLING_STATEMENT, parameters | {"limit": limit}, PlanMode.CUSTOM)
    return [row.spelling for row in rows]


def list_edited_keywords(keyword: str) -> list[str]:
    """A word with a digit is never edited: a similar part number is a different part."""
    if len(keyword) < MIN_CORRECTION_LENGTH or not keyword.isalpha():
        return []
    edits = set(iterate_edits(keyword))
    return list(edits | {remove_plural(edit) for edit in edits if edit.endswith("s")})


def iterate_edits(word: str) -> Iterator[str]:
    """Yield each deletion, transposition, insertion and substitution of one letter."""
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        yield head + tail[1:]
        yield head + tail[1:2] + tail[:1] + tail[2:]
        for letter in ascii_lowercase:
            yield head + letter + tail
            yield head + letter + tail[1:]


def suggest_queries(text: str) -> list[str]:
    """Return `text` with its last word completed or, failing that, corrected."""
    words = split_words(text)
    if not words:
        return []
    *leading_words, last_word = words
    completions = list_spellings(build_keyword(last_word), [], SUGGESTION_COUNT)
    spellings = completions or list_similar_spellings(last_word, SUGGESTION_COUNT)
    return [" ".join([*leading_words, word]) for word in spellings if word not in leading_words]


@event.listens_for(Listing, "after_insert")
@event.listens_for(Listing, "after_update")
def store_spellings(_mapper: Any, connection: Connection, listing: Listing) -> None:
    """Fill in the spelling of the vocabulary rows that the trigger has just created."""
    if listing.status != ListingStatus.ACTIVE:
        return
    spellings = extract_spellings(*listing.searchable_texts)
    pairs = (
        func.unnest(
            bindparam("keywords", list(spellings), ARRAY(Text)),
            bindparam("spellings", list(spellings.values()), ARRAY(Text)),
        )
        .table_valued("keyword", "spelling")
        .render_derived()
    )
    connection.execute(
        update(VocabularyEntry)
        .where(VocabularyEntry.keyword == pairs.c.keyword, VocabularyEntry.spelling.is_(None))
        .values(spelling=pairs.c.spelling)
    )
