"""The SQL conditions under which a listing's keywords match a query."""

from collections.abc import Mapping
from dataclasses import dataclass

from sqlalchemy import bindparam, not_, or_

from boltyard.listings.keywords import extract_terms, join_words
from boltyard.listings.models import Listing
from boltyard.search.criteria import Criteria, bind_conditions

HAS_ALL_TERMS = Listing.keywords.bool_op("@>")(bindparam("terms"))
HAS_ANY_TERM = Listing.keywords.bool_op("&&")(bindparam("any_terms"))
# The query "15400 PLM A02" also fully matches a listing that says "15400PLMA02".
HAS_ALL_OR_JOINED_TERMS = or_(HAS_ALL_TERMS, Listing.keywords.bool_op("@>")(bindparam("joined")))
IS_NOT_FULL_MATCH = not_(HAS_ALL_OR_JOINED_TERMS)


@dataclass(frozen=True)
class KeywordMatch:
    criteria: Criteria
    # An upper bound on the matches worldwide. It selects a query plan and never changes a result.
    max_listing_count: int
    is_partial: bool = False


@dataclass(frozen=True)
class KeywordQuery:
    terms: list[str]
    joined_term: str
    # Active listings per term, including `joined_term`. A term that none has is absent.
    listing_counts: Mapping[str, int]

    @property
    def parameters(self) -> dict[str, list[str]]:
        joined = [self.joined_term]
        return {"terms": self.terms, "joined": joined, "any_terms": list(self.listing_counts)}

    def build_any_match(self) -> KeywordMatch:
        criteria = bind_conditions(HAS_ANY_TERM, **self.parameters)
        return KeywordMatch(criteria, sum(self.listing_counts.values()))

    def build_full_match(self) -> KeywordMatch:
        listing_count = min(self.listing_counts.get(term, 0) for term in self.terms)
        joined_count = self.listing_counts.get(self.joined_term, 0)
        condition = HAS_ALL_OR_JOINED_TERMS if joined_count else HAS_ALL_TERMS
        criteria = bind_conditions(condition, **self.parameters)
        return KeywordMatch(criteria, listing_count + joined_count)

    def list_ranked_matches(self) -> list[KeywordMatch]:
        """Full matches, then partial matches."""
        any_match = self.build_any_match()
        if len(self.terms) == 1:
            return [any_match]
        partial_criteria = any_match.criteria & bind_conditions(IS_NOT_FULL_MATCH)
        partial_match = KeywordMatch(partial_criteria, any_match.max_listing_count, is_partial=True)
        return [self.build_full_match(), partial_match]


def build_full_match_criteria(text: str) -> Criteria:
    """Select the listings that match every word of `text` as it is typed, with no correction."""
    terms = extract_terms(text)
    if not terms:
        return Criteria()
    return bind_conditions(HAS_ALL_OR_JOINED_TERMS, terms=terms, joined=[join_words(text)])
