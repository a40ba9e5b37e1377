import uuid

from boltyard.accounts.sessions import find_current_user
from boltyard.core.access import Access
from boltyard.core.pagination import PageQuery
from boltyard.core.routing import ApiBlueprint
from boltyard.reviews.models import Review
from boltyard.reviews.schemas import ReviewPage
from boltyard.reviews.service import list_visible_reviews
from boltyard.sellers.pages import SellerProfile, build_seller_profile, load_seller

blueprint = ApiBlueprint("sellers", __name__)


@blueprint.add_route("GET", "/sellers/<uuid:seller_id>", access=Access.PUBLIC)
def get_seller(seller_id: uuid.UUID) -> SellerProfile:
    return build_seller_profile(load_seller(seller_id, find_current_user()))


@blueprint.add_route("GET", "/sellers/<uuid:seller_id>/reviews", access=Access.PUBLIC)
def list_seller_reviews(seller_id: uuid.UUID, query: PageQuery) -> ReviewPage:
    seller = load_seller(seller_id, find_current_user())
    return list_visible_reviews(Review.seller_id == seller.id, query.cursor)
