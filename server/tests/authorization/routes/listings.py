import io

from boltyard.media.service import create_image
from tests.authorization.table import (
    Route,
    allow_anyone,
    allow_owner,
    allow_signed_in,
    allow_verified,
    allow_verified_owner,
)
from tests.billing.steps import build_receipt_request
from tests.factories.media import encode_photo
from tests.listings.payloads import PART_FIELDS


def build_upload(_scenario, _user):
    return {"file": (io.BytesIO(encode_photo()), "photo.jpg")}


def build_listing(_scenario, user):
    image = create_image(io.BytesIO(encode_photo()), user.id)
    return PART_FIELDS | {"imageIds": [str(image.id)]}


def build_receipt(scenario, _user):
    return build_receipt_request(scenario.purchase)["json"]


def build_credit_application(scenario, _user):
    return {"listingId": scenario.listing["id"]}


PATH = "/listings/{listing[id]}"
CHANGES = {"title": "Coilovers, barely used"}
PRODUCT = {"productId": "featured_7_days"}

ROUTES = [
    Route("POST /images", allow_verified(201), form=build_upload),
    Route("GET /images/{listing[images][0][id]}/large.jpg", allow_anyone()),
    Route("GET /images/{chat_image[id]}/large.jpg", allow_anyone(404)),
    Route("POST /listings", allow_verified(201), build_listing),
    Route(f"GET {PATH}", allow_anyone()),
    Route(f"GET {PATH}/parts", allow_anyone()),
    Route(f"PATCH {PATH}", allow_verified_owner(others=403), CHANGES),
    Route(f"DELETE {PATH}", allow_owner(204, others=403)),
    Route(f"GET {PATH}/buyers", allow_owner(others=403)),
    Route(f"POST {PATH}/mark-sold", allow_owner(others=403), {}),
    Route("POST /listings/{sold_listing[id]}/relist", allow_verified_owner(others=403)),
    Route("GET /me/listings", allow_signed_in()),
    Route(f"POST {PATH}/feature-purchases", allow_verified_owner(201, others=403), PRODUCT),
    Route("POST /feature-purchases/{purchase[id]}/receipt", allow_owner(others=404), build_receipt),
    Route(
        "POST /feature-purchases/{credit.id}/apply",
        allow_verified_owner(others=404),
        build_credit_application,
    ),
    Route("GET /me/feature-credits", allow_signed_in()),
]
