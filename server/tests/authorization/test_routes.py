import re
import uuid

import pytest

from tests.authorization.routes import ROUTES
from tests.authorization.table import ByRole


def match_endpoint(app, route):
    path = re.sub(r"\{.*?\}", str(uuid.uuid4()), route.path).partition("?")[0]
    endpoint, _arguments = app.url_map.bind("").match(path, route.method)
    return endpoint


def test_every_route_has_an_entry(app):
    endpoints = {rule.endpoint for rule in app.url_map.iter_rules()}
    static_endpoints = {"static", "web.static"}

    assert endpoints - static_endpoints == {match_endpoint(app, route) for route in ROUTES}


@pytest.mark.parametrize("route", ROUTES, ids=lambda route: route.request_line)
def test_each_role_gets_its_status(scenario, route):
    statuses = [
        client.open(**scenario.build_request(route, user)).status_code
        for user, client in zip(scenario.users, scenario.clients, strict=True)
    ]

    assert ByRole(*statuses) == route.expected_statuses
