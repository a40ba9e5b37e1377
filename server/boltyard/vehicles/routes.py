import uuid
from http import HTTPStatus

from boltyard.accounts.sessions import get_current_user
from boltyard.core.access import Access
from boltyard.core.rate_limits import limiter
from boltyard.core.routing import ApiBlueprint
from boltyard.vehicles import bolt_patterns, service, suggestions, vin
from boltyard.vehicles.fields import get_max_vehicle_year
from boltyard.vehicles.requests import (
    BoltPatternQuery,
    SavedVehicleCreation,
    VehicleSuggestionQuery,
    VinDecoding,
)
from boltyard.vehicles.schemas import (
    BoltPatternList,
    DecodedVin,
    SavedVehicleList,
    VehicleSuggestionList,
)

blueprint = ApiBlueprint("vehicles", __name__)
limit_suggestions = limiter.shared_limit("600 per minute", scope="vehicle_suggestions")
limit_changes = limiter.shared_limit("300 per hour", scope="saved_vehicle_changes")


def build_vehicle_list() -> SavedVehicleList:
    return SavedVehicleList.model_validate({"items": service.list_vehicles(get_current_user())})


@blueprint.add_route("GET", "/vehicles/suggestions", access=Access.PUBLIC)
@limit_suggestions
def suggest_vehicles(query: VehicleSuggestionQuery) -> VehicleSuggestionList:
    return VehicleSuggestionList(items=suggestions.suggest_vehicles(query.q, query.make))


@blueprint.add_route("GET", "/vehicles/bolt-patterns", access=Access.PUBLIC)
@limit_suggestions
def suggest_bolt_patterns(query: BoltPatternQuery) -> BoltPatternList:
    return BoltPatternList(items=bolt_patterns.suggest_bolt_patterns(query.q))


@blueprint.add_route("POST", "/vehicles/vin-decoding")
@limiter.limit("30 per minute")
def decode_vin(json: VinDecoding) -> DecodedVin:
    """A POST keeps the VIN out of URLs, and so out of access logs."""
    return vin.decode_vin(json.vin, get_max_vehicle_year())


@blueprint.add_route("GET", "/me/vehicles")
def list_saved_vehicles() -> SavedVehicleList:
    return build_vehicle_list()


@blueprint.add_route("POST", "/me/vehicles", status=HTTPStatus.CREATED)
@limit_changes
def save_vehicle(json: SavedVehicleCreation) -> SavedVehicleList:
    service.save_vehicle(get_current_user(), json)
    return build_vehicle_list()


@blueprint.add_route("POST", "/me/vehicles/<uuid:vehicle_id>/select")
@limit_changes
def select_saved_vehicle(vehicle_id: uuid.UUID) -> SavedVehicleList:
    service.select_vehicle(service.load_vehicle(vehicle_id, get_current_user()))
    return build_vehicle_list()


@blueprint.add_route("DELETE", "/me/vehicles/<uuid:vehicle_id>")
@limit_changes
def delete_saved_vehicle(vehicle_id: uuid.UUID) -> SavedVehicleList:
    service.delete_vehicle(service.load_vehicle(vehicle_id, get_current_user()), get_current_user())
    return build_vehicle_list()
