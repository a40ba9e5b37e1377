import pytest
from sqlalchemy import select

from boltyard.core.database import db
from boltyard.listings.models import Listing
from boltyard.search.area import build_search_area
from boltyard.search.filters import build_filter_criteria
from boltyard.search.matching import build_full_match_criteria
from boltyard.search.requests import SearchQuery
from tests.factories.listings import ListingFactory
from tests.search.helpers import LOS_ANGELES


@pytest.mark.parametrize(
    ("parameters", "is_match"),
    [
        ({}, True),
        ({"q": "Forged wheel", "category": "wheels", **LOS_ANGELES, "radiusKm": 50}, True),
        ({"q": "forged pistons"}, False),
        ({"category": "vehicles"}, False),
        ({**LOS_ANGELES, "radiusKm": 10}, False),
    ],
)
def test_criteria_decide_whether_one_listing_fully_matches_a_search(parameters, is_match):
    listing = ListingFactory(title="Forged wheels", wheels=True)
    query = SearchQuery.model_validate(parameters)
    area = build_search_area(query, query.radius_km)
    criteria = build_filter_criteria(query) & area.criteria & build_full_match_criteria(query.q)

    statement = select(Listing.id).where(Listing.id == listing.id, *criteria.conditions)

    assert (db.session.scalar(statement, criteria.parameters) is not None) is is_match
