import factory

from boltyard.reviews.models import Review
from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory
from tests.factories.listings import ListingFactory


class ReviewFactory(ModelFactory):
    """A row that the listing's rating does not include."""

    class Meta:
        model = Review

    listing = factory.SubFactory(ListingFactory)
    seller_id = factory.SelfAttribute("listing.seller_id")
    author = factory.SubFactory(UserFactory)
    stars = 4
    text = "Good part, quick handover."
