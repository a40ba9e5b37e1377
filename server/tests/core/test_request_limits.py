import io

import pytest
from limits import parse

from boltyard.app import MAX_FORM_PART_COUNT
from boltyard.core.openapi import MAX_JSON_BYTE_COUNT
from boltyard.core.rate_limits import DEFAULT_RATE_LIMIT, limiter


def exhaust_default_limit(key, endpoint):
    limit = parse(DEFAULT_RATE_LIMIT)
    limiter.limiter.hit(limit, key, endpoint, cost=limit.amount)


def test_route_without_its_own_limit_has_the_default_limit(client, user):
    exhaust_default_limit(f"user:{user.id}", "accounts.get_me")

    assert client.get("/me").status_code == 429


@pytest.mark.parametrize(
    ("address", "expected_status"), [("2001:db8::2", 429), ("2001:db8:0:1::2", 200)]
)
def test_guests_of_one_ipv6_network_share_a_limit(guest_client, address, expected_status):
    exhaust_default_limit("2001:db8::/64", "ads.list_banners")

    response = guest_client.get("/banners", environ_base={"REMOTE_ADDR": address})

    assert response.status_code == expected_status


def test_health_probe_has_no_limit(guest_client):
    exhaust_default_limit("127.0.0.1", "health.get_health")

    assert guest_client.get("/health").status_code == 200


def test_form_with_too_many_parts_is_refused(client):
    files = [(io.BytesIO(b"a"), "a.jpg") for _ in range(MAX_FORM_PART_COUNT + 1)]

    assert client.post("/images", data={"file": files}).status_code == 413


@pytest.mark.parametrize(("mark_count", "expected_status"), [(30, 200), (31, 422)])
def test_combining_marks_on_one_letter_are_limited(client, mark_count, expected_status):
    response = client.patch("/me", json={"displayName": "Mo" + "\u0316" * mark_count})

    assert response.status_code == expected_status


def test_form_without_a_file_has_the_size_limit_of_json(guest_client):
    form = {"email": "a" * MAX_JSON_BYTE_COUNT, "password": "a"}

    assert guest_client.post("/public/delete-account", data=form).status_code == 413
