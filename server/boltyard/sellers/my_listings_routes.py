import uuid

from boltyard.accounts.sessions import get_current_user
from boltyard.chat import service as chat_service
from boltyard.core.routing import ApiBlueprint
from boltyard.listings.routes import limit_changes
from boltyard.listings.schemas import ListingDetail
from boltyard.listings.service import Permission, load_listing
from boltyard.sellers import my_listings, sales
from boltyard.sellers.my_listings_schemas import (
    ListingBuyerList,
    MyListingPage,
    MyListingQuery,
    Sale,
)

blueprint = ApiBlueprint("my_listings", __name__)


@blueprint.add_route("GET", "/me/listings")
def list_my_listings(query: MyListingQuery) -> MyListingPage:
    return my_listings.list_my_listings(get_current_user(), query)


@blueprint.add_route("GET", "/listings/<uuid:listing_id>/buyers")
def list_listing_buyers(listing_id: uuid.UUID) -> ListingBuyerList:
    listing = load_listing(listing_id, get_current_user(), Permission.MANAGE)
    return ListingBuyerList.model_validate({"items": chat_service.list_listing_buyers(listing.id)})


@blueprint.add_route("POST", "/listings/<uuid:listing_id>/mark-sold")
@limit_changes
def mark_listing_sold(listing_id: uuid.UUID, json: Sale) -> ListingDetail:
    listing = load_listing(listing_id, get_current_user(), Permission.MANAGE)
    return ListingDetail.model_validate(sales.mark_sold(listing, json.buyer_id))
