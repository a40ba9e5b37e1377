from tests.authorization.scenario import VEHICLE
from tests.authorization.table import Route, allow_owner, allow_signed_in, allow_verified

SEARCH_PATH = "/me/saved-searches/{saved_search[id]}"

ROUTES = [
    Route("GET /me/favorites", allow_signed_in()),
    Route("GET /me/favorite-ids", allow_signed_in()),
    Route("PUT /me/favorites/{listing[id]}", allow_verified(204)),
    Route("DELETE /me/favorites/{listing[id]}", allow_signed_in(204)),
    Route("GET /me/saved-searches", allow_signed_in()),
    Route("POST /me/saved-searches", allow_verified(), {"name": "Rims", "filters": {"q": "rims"}}),
    Route(f"PATCH {SEARCH_PATH}", allow_owner(204, others=404), {"isMuted": True}),
    Route(f"POST {SEARCH_PATH}/open", allow_owner(204, others=404)),
    Route(f"DELETE {SEARCH_PATH}", allow_owner(204, others=404)),
    Route("GET /me/vehicles", allow_signed_in()),
    Route("POST /me/vehicles", allow_signed_in(201), VEHICLE),
    Route("POST /me/vehicles/{vehicle[id]}/select", allow_owner(others=404)),
    Route("DELETE /me/vehicles/{vehicle[id]}", allow_owner(others=404)),
    Route("POST /vehicles/vin-decoding", allow_signed_in(), {"vin": "1HGCM82633A004352"}),
]
