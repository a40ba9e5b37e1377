import uuid
from http import HTTPStatus

from flask import Response

from boltyard.accounts.sessions import get_current_user
from boltyard.core.access import Access
from boltyard.core.rate_limits import limiter
from boltyard.core.routing import ApiBlueprint
from boltyard.media import service
from boltyard.media.models import ImageVariant
from boltyard.media.schemas import ImageDetail, ImageUpload
from boltyard.media.signed_urls import load_signed_image

UPLOAD_RATE_LIMIT = "300 per hour;1500 per day"
# A feed page has 20 photos, and the guests of a mobile network share an address.
PHOTO_RATE_LIMIT = "24000 per minute"

blueprint = ApiBlueprint("media", __name__)


@blueprint.add_route("POST", "/images", access=Access.VERIFIED, status=HTTPStatus.CREATED)
@limiter.limit(UPLOAD_RATE_LIMIT)
def upload_image(form: ImageUpload) -> ImageDetail:
    return ImageDetail.model_validate(service.create_image(form.file.stream, get_current_user().id))


@blueprint.add_route(
    "GET", "/images/<uuid:image_id>/<any(large, thumbnail):variant>.jpg", access=Access.PUBLIC
)
@limiter.limit(PHOTO_RATE_LIMIT)
def get_image_file(image_id: uuid.UUID, variant: str) -> Response:
    return service.build_image_response(service.get_public_image(image_id), ImageVariant(variant))


@blueprint.add_route(
    "GET", "/signed-images/<token>/<any(large, thumbnail):variant>.jpg", access=Access.PUBLIC
)
def get_signed_image_file(token: str, variant: str) -> Response:
    return service.build_image_response(load_signed_image(token), ImageVariant(variant))
