import pytest

from boltyard.core.database import db
from boltyard.core.integrations import PermanentDeliveryError, RetryableDeliveryError
from tests.social.publishers import POST, create_pinterest_publisher


def expect_refresh(httpserver, refresh_token):
    body = f"grant_type=refresh_token&refresh_token={refresh_token}"
    # Base64 of "app:secret".
    headers = {"Authorization": "Basic YXBwOnNlY3JldA=="}
    return httpserver.expect_ordered_request("/oauth/token", "POST", data=body, headers=headers)


def expect_pin(httpserver, access_token):
    headers = {"Authorization": f"Bearer {access_token}"}
    return httpserver.expect_ordered_request("/pins", "POST", headers=headers)


def publish_pin(httpserver, **overrides):
    return create_pinterest_publisher(httpserver.url_for("/"), **overrides).publish(POST)


@pytest.fixture(autouse=True)
def first_pin_id(httpserver):
    tokens = {"access_token": "access-1", "refresh_token": "second"}
    expect_refresh(httpserver, "first").respond_with_json(tokens)
    expect_pin(httpserver, "access-1").respond_with_json({"id": "pin-1"}, 201)
    return publish_pin(httpserver)


def test_the_pin_has_the_cover_photo_and_the_link(httpserver, first_pin_id):
    request, _response = httpserver.log[-1]

    assert first_pin_id == "pin-1"
    assert request.json == {
        "board_id": "7",
        "title": POST.title,
        "description": POST.summary,
        "link": POST.link,
        "media_source": {"source_type": "image_url", "url": POST.image_url},
    }


def test_the_stored_access_token_survives_a_rollback(httpserver):
    db.session.rollback()
    expect_pin(httpserver, "access-1").respond_with_json({"id": "pin-2"}, 201)

    assert publish_pin(httpserver) == "pin-2"


def test_an_expired_access_token_is_renewed_with_the_rotated_refresh_token(httpserver):
    expect_pin(httpserver, "access-1").respond_with_json({"code": 2}, 401)
    expect_refresh(httpserver, "second").respond_with_json({"access_token": "access-2"})
    expect_pin(httpserver, "access-2").respond_with_json({"id": "pin-2"}, 201)

    assert publish_pin(httpserver) == "pin-2"


def test_a_newly_configured_refresh_token_supersedes_the_stored_tokens(httpserver):
    expect_refresh(httpserver, "new").respond_with_json({"access_token": "access-2"})
    expect_pin(httpserver, "access-2").respond_with_json({"id": "pin-2"}, 201)

    assert publish_pin(httpserver, refresh_token="new") == "pin-2"


@pytest.mark.parametrize(
    ("status", "expected_error"), [(401, PermanentDeliveryError), (503, RetryableDeliveryError)]
)
def test_a_failed_refresh_is_classified_by_its_status(httpserver, status, expected_error):
    expect_pin(httpserver, "access-1").respond_with_json({"code": 2}, 401)
    expect_refresh(httpserver, "second").respond_with_json({}, status)

    with pytest.raises(expected_error, match=f"/oauth/token replied {status}"):
        publish_pin(httpserver)
