import uuid
from http import HTTPStatus

from boltyard.accounts.sessions import get_current_user
from boltyard.billing import service, verification
from boltyard.billing.schemas import (
    CreditApplication,
    FeatureCreditList,
    FeaturePurchaseCreation,
    FeaturePurchaseDetail,
    ReceiptSubmission,
)
from boltyard.core.access import Access
from boltyard.core.rate_limits import limiter
from boltyard.core.routing import ApiBlueprint
from boltyard.listings.service import Permission, load_listing

PURCHASE_RATE_LIMIT = "60 per hour;300 per day"
RECEIPT_RATE_LIMIT = "120 per hour"

blueprint = ApiBlueprint("billing", __name__)


@blueprint.add_route(
    "POST",
    "/listings/<uuid:listing_id>/feature-purchases",
    access=Access.VERIFIED,
    status=HTTPStatus.CREATED,
)
@limiter.limit(PURCHASE_RATE_LIMIT)
def create_feature_purchase(
    listing_id: uuid.UUID, json: FeaturePurchaseCreation
) -> FeaturePurchaseDetail:
    listing = load_listing(listing_id, get_current_user(), Permission.MANAGE)
    return FeaturePurchaseDetail.model_validate(service.create_purchase(listing, json.product_id))


@blueprint.add_route("POST", "/feature-purchases/<uuid:purchase_id>/receipt")
@limiter.limit(RECEIPT_RATE_LIMIT)
def submit_receipt(purchase_id: uuid.UUID, json: ReceiptSubmission) -> FeaturePurchaseDetail:
    purchase = service.lock_purchase(purchase_id, get_current_user().id)
    return FeaturePurchaseDetail.model_validate(verification.submit_receipt(purchase, json))


@blueprint.add_route("GET", "/me/feature-credits")
def list_feature_credits() -> FeatureCreditList:
    return FeatureCreditList.model_validate({"items": service.list_credits(get_current_user())})


@blueprint.add_route("POST", "/feature-purchases/<uuid:purchase_id>/apply", access=Access.VERIFIED)
def apply_feature_credit(purchase_id: uuid.UUID, json: CreditApplication) -> FeaturePurchaseDetail:
    purchase = service.lock_purchase(purchase_id, get_current_user().id)
    listing = load_listing(json.listing_id, get_current_user(), Permission.MANAGE)
    return FeaturePurchaseDetail.model_validate(service.apply_credit(purchase, listing))
