import pytest

from tests.authorization.routes import ROUTES
from tests.authorization.scenario import EXACT_LOCATION

READ_ROUTES = [route for route in ROUTES if route.method == "GET"]


def list_private_values(scenario):
    """A coordinate is cut to three decimals, one more than the server keeps."""
    users = [scenario.users.owner, scenario.users.suspended, scenario.buyer.user]
    coordinates = [f"{degrees:.3f}" for degrees in EXACT_LOCATION.values()]
    return [*coordinates, *(user.email for user in users), *(user.phone[2:] for user in users)]


def list_disclosing_routes(scenario, role):
    user, client = getattr(scenario.users, role), getattr(scenario.clients, role)
    # All requests are built first, so that every list holds the objects that any of them names.
    requests = {route.request_line: scenario.build_request(route, user) for route in READ_ROUTES}
    bodies = {line: client.open(**request).data for line, request in requests.items()}
    values = [value.encode() for value in list_private_values(scenario)]
    return [line for line, body in bodies.items() if any(value in body for value in values)]


@pytest.mark.parametrize("role", ["guest", "other", "moderator"])
def test_no_response_holds_another_users_address_number_or_exact_location(scenario, role):
    assert list_disclosing_routes(scenario, role) == []


def test_only_the_own_profile_holds_the_own_address_and_number(scenario):
    assert list_disclosing_routes(scenario, "owner") == ["GET /me"]
