from boltyard.core.access import Access
from boltyard.core.rate_limits import limiter
from boltyard.core.routing import ApiBlueprint
from boltyard.geo import service
from boltyard.geo.schemas import (
    GeocodeQuery,
    PlaceListResponse,
    PlaceResponse,
    ReverseGeocodeQuery,
)

blueprint = ApiBlueprint("geo", __name__)


@blueprint.add_route("GET", "/geocode", access=Access.PUBLIC)
@limiter.limit("240/minute")
def suggest_places(query: GeocodeQuery) -> PlaceListResponse:
    return PlaceListResponse(items=service.suggest_places(query.q, query.lat, query.lng))


@blueprint.add_route("GET", "/geocode/reverse", access=Access.PUBLIC)
@limiter.limit("60/minute")
def reverse_geocode(query: ReverseGeocodeQuery) -> PlaceResponse:
    return service.reverse_geocode(query.lat, query.lng)
