"""How the four adapters classify a failure."""

import re

import pytest

from boltyard.core.integrations import PermanentDeliveryError, RetryableDeliveryError
from tests.social.publishers import (
    POST,
    create_facebook_publisher,
    create_pinterest_publisher,
    create_tumblr_publisher,
    create_x_publisher,
)

POST_PATH_PATTERN = re.compile(r".*/(feed|tweets|posts|pins)")

with_each_publisher = pytest.mark.parametrize(
    "create_publisher",
    [
        create_facebook_publisher,
        create_x_publisher,
        create_tumblr_publisher,
        create_pinterest_publisher,
    ],
)


@pytest.fixture(autouse=True)
def _serve_pinterest_tokens(httpserver):
    httpserver.expect_request("/oauth/token").respond_with_json({"access_token": "access"})


@with_each_publisher
@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        (429, RetryableDeliveryError),
        (502, RetryableDeliveryError),
        (400, PermanentDeliveryError),
        (401, PermanentDeliveryError),
        (403, PermanentDeliveryError),
        (200, PermanentDeliveryError),
    ],
)
def test_a_reply_without_json_is_classified_by_its_status(
    httpserver, create_publisher, status, expected_error
):
    httpserver.expect_request(POST_PATH_PATTERN).respond_with_data("<html></html>", status)

    with pytest.raises(expected_error, match=f"replied {status}"):
        create_publisher(httpserver.url_for("/")).publish(POST)


@pytest.mark.parametrize(
    ("create_publisher", "status", "body", "expected_error"),
    [
        (create_facebook_publisher, 400, {"error": {"code": 32}}, RetryableDeliveryError),
        (create_facebook_publisher, 400, {"error": {"code": 190}}, PermanentDeliveryError),
        (create_facebook_publisher, 500, {"error": {"code": 506}}, PermanentDeliveryError),
        (create_tumblr_publisher, 403, {"errors": [{"code": 8023}]}, RetryableDeliveryError),
        (create_tumblr_publisher, 400, {"errors": [{"code": 8001}]}, PermanentDeliveryError),
    ],
)
def test_an_error_code_takes_precedence_over_the_status(
    httpserver, create_publisher, status, body, expected_error
):
    httpserver.expect_request(POST_PATH_PATTERN).respond_with_json(body, status)

    with pytest.raises(expected_error, match=f"replied {status}"):
        create_publisher(httpserver.url_for("/")).publish(POST)


@with_each_publisher
def test_a_timeout_is_retryable(create_publisher, unresponsive_url):
    with pytest.raises(RetryableDeliveryError, match="Timeout"):
        create_publisher(unresponsive_url, timeout_seconds=0.05).publish(POST)


def test_an_error_does_not_repeat_a_credential(httpserver):
    body = {"error": {"code": 190, "message": "Malformed access token page-token"}}
    httpserver.expect_request(POST_PATH_PATTERN).respond_with_json(body, 400)

    with pytest.raises(PermanentDeliveryError, match="Malformed") as exception_info:
        create_facebook_publisher(httpserver.url_for("/")).publish(POST)

    assert "page-token" not in str(exception_info.value)
