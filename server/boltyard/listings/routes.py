import uuid
from http import HTTPStatus

from boltyard.accounts.sessions import find_current_user, get_current_user
from boltyard.core.access import Access
from boltyard.core.rate_limits import limiter
from boltyard.core.routing import ApiBlueprint
from boltyard.listings import service
from boltyard.listings.fitment import fits_selected_vehicle
from boltyard.listings.part_outs import list_parts
from boltyard.listings.requests import ListingChanges, ListingCreation
from boltyard.listings.schemas import ListingDetail, ListingPartList
from boltyard.listings.service import Permission
from boltyard.listings.status import StatusAction
from boltyard.listings.view_counting import count_view

CREATION_RATE_LIMIT = "60 per hour;300 per day"
CHANGE_RATE_LIMIT = "600 per hour"

blueprint = ApiBlueprint("listings", __name__)
limit_changes = limiter.shared_limit(CHANGE_RATE_LIMIT, scope="listing_changes")


@blueprint.add_route("POST", "/listings", access=Access.VERIFIED, status=HTTPStatus.CREATED)
@limiter.limit(CREATION_RATE_LIMIT)
def create_listing(json: ListingCreation) -> ListingDetail:
    return ListingDetail.model_validate(service.create_listing(get_current_user(), json))


@blueprint.add_route("GET", "/listings/<uuid:listing_id>", access=Access.PUBLIC)
def get_listing(listing_id: uuid.UUID) -> ListingDetail:
    viewer = find_current_user()
    listing = service.load_listing(listing_id, viewer)
    count_view(listing, viewer)
    detail = ListingDetail.model_validate(listing)
    detail.fits_vehicle = viewer is not None and fits_selected_vehicle(listing, viewer.id)
    return detail


@blueprint.add_route("GET", "/listings/<uuid:listing_id>/parts", access=Access.PUBLIC)
def list_listing_parts(listing_id: uuid.UUID) -> ListingPartList:
    viewer = find_current_user()
    return ListingPartList(items=list_parts(service.load_listing(listing_id, viewer)))


@blueprint.add_route("PATCH", "/listings/<uuid:listing_id>", access=Access.VERIFIED)
@limit_changes
def update_listing(listing_id: uuid.UUID, json: ListingChanges) -> ListingDetail:
    listing = service.load_listing(listing_id, get_current_user(), Permission.MANAGE)
    return ListingDetail.model_validate(service.update_listing(listing, json))


@blueprint.add_route("DELETE", "/listings/<uuid:listing_id>")
@limit_changes
def delete_listing(listing_id: uuid.UUID) -> None:
    service.delete_listing(service.load_listing(listing_id, get_current_user(), Permission.MANAGE))


@blueprint.add_route("POST", "/listings/<uuid:listing_id>/relist", access=Access.VERIFIED)
@limit_changes
def relist_listing(listing_id: uuid.UUID) -> ListingDetail:
    listing = service.load_listing(listing_id, get_current_user(), Permission.MANAGE)
    return ListingDetail.model_validate(service.change_status(listing, StatusAction.RELIST))
