from flask import Response

from boltyard.core.access import Access
from boltyard.core.rate_limits import limiter
from boltyard.core.routing import ApiBlueprint
from boltyard.maps import service

# Signed, so that a negative number gets a validation error instead of a 404.
TILE_PATH = "/tiles/<int(signed=True):zoom>/<int(signed=True):x>/<int(signed=True):y>.png"
CACHE_CONTROL = "public, max-age=31536000, immutable"

blueprint = ApiBlueprint("maps", __name__)


@blueprint.add_route("GET", TILE_PATH, access=Access.PUBLIC)
@limiter.limit("1200/minute")
def get_tile(zoom: int, x: int, y: int) -> Response:
    png = service.get_tile_png(zoom, x, y)
    return Response(png, mimetype="image/png", headers={"Cache-Control": CACHE_CONTROL})
