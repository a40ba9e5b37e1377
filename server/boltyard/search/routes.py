from boltyard.core.access import Access
from boltyard.core.rate_limits import limiter
from boltyard.core.routing import ApiBlueprint
from boltyard.listings.cards import load_cards
from boltyard.listings.models import ListingStatus
from boltyard.search import counts, pages, pins, vocabulary
from boltyard.search.requests import (
    KeywordSuggestionQuery,
    ListingCardsQuery,
    MapPinQuery,
    SearchPageQuery,
    SearchQuery,
)
from boltyard.search.schemas import (
    KeywordSuggestionList,
    MapPinList,
    SearchCardList,
    SearchCount,
    SearchPage,
)

blueprint = ApiBlueprint("search", __name__)
# Per route. Guests behind one carrier address share it, so it is far above one person's typing.
limiter.limit("1200/minute")(blueprint)


@blueprint.add_route("GET", "/listings", access=Access.PUBLIC)
def search_listings(query: SearchPageQuery) -> SearchPage:
    return pages.search_listings(query)


@blueprint.add_route("GET", "/search/count", access=Access.PUBLIC)
def count_listings(query: SearchQuery) -> SearchCount:
    return counts.count_listings(query)


@blueprint.add_route("GET", "/search/suggestions", access=Access.PUBLIC)
def suggest_keywords(query: KeywordSuggestionQuery) -> KeywordSuggestionList:
    return KeywordSuggestionList(items=vocabulary.suggest_queries(query.q))


@blueprint.add_route("GET", "/search/pins", access=Access.PUBLIC)
def list_map_pins(query: MapPinQuery) -> MapPinList:
    return pins.list_pins(query)


@blueprint.add_route("GET", "/search/cards", access=Access.PUBLIC)
def list_listing_cards(query: ListingCardsQuery) -> SearchCardList:
    """The cards of selected map pins. A listing that is no longer active is left out."""
    cards = load_cards(query.ids)
    return SearchCardList(items=[card for card in cards if card.status is ListingStatus.ACTIVE])
