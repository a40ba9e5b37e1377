"""Matches the moderation_terms setting as whole words, normalized as in keyword search."""

from boltyard.core.settings import get_settings
from boltyard.listings.keywords import list_word_terms, split_words


def normalize_phrase(text: str) -> str:
    """Each word is enclosed in spaces, so that a substring match is a match of whole words."""
    return "".join(f" {term} " for word in split_words(text) for term in list_word_terms(word))


def find_flagged_terms(*texts: str | None) -> list[str]:
    phrases = [normalize_phrase(text) for text in texts if text]
    terms = {
        term.strip(): normalize_phrase(term) for term in get_settings().moderation_terms.split(",")
    }
    return [
        term
        for term, term_phrase in terms.items()
        if term_phrase and any(term_phrase in phrase for phrase in phrases)
    ]
