import uuid
from http import HTTPStatus

from boltyard.accounts.sessions import find_current_user, get_current_user
from boltyard.core.access import Access
from boltyard.core.pagination import PageQuery
from boltyard.core.rate_limits import limiter
from boltyard.core.routing import ApiBlueprint
from boltyard.listings.service import load_listing
from boltyard.reviews import service
from boltyard.reviews.schemas import ListingReviewPage, ReviewCreation, ReviewDetail

CREATION_RATE_LIMIT = "30 per hour;100 per day"

blueprint = ApiBlueprint("reviews", __name__)


@blueprint.add_route("GET", "/listings/<uuid:listing_id>/reviews", access=Access.PUBLIC)
def list_listing_reviews(listing_id: uuid.UUID, query: PageQuery) -> ListingReviewPage:
    viewer = find_current_user()
    return service.list_listing_reviews(load_listing(listing_id, viewer), viewer, query.cursor)


@blueprint.add_route(
    "POST", "/listings/<uuid:listing_id>/reviews", Access.VERIFIED, HTTPStatus.CREATED
)
@limiter.limit(CREATION_RATE_LIMIT)
def create_review(listing_id: uuid.UUID, json: ReviewCreation) -> ReviewDetail:
    return ReviewDetail.model_validate(service.create_review(listing_id, get_current_user(), json))


@blueprint.add_route("DELETE", "/reviews/<uuid:review_id>")
def delete_review(review_id: uuid.UUID) -> None:
    service.delete_review(review_id, get_current_user())
