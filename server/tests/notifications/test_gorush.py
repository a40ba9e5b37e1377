import pytest

from boltyard.core.integrations import (
    DeviceToken,
    PermanentDeliveryError,
    PushPlatform,
    RetryableDeliveryError,
)
from boltyard.notifications.gorush import GorushPushSender, GorushSettings

IOS_TOKEN = DeviceToken("ios-token", PushPlatform.IOS)
ANDROID_TOKEN = DeviceToken("android-token", PushPlatform.ANDROID)
SUCCESS_REPLY = {"counts": 1, "logs": [], "success": "ok"}


@pytest.fixture
def send_push(httpserver):
    sender = GorushPushSender(GorushSettings(url=httpserver.url_for("/")))
    return lambda *tokens: sender.send(tokens, "Dani", "Hello", {"targetId": "1"})


def build_failure_reply(error_text):
    entry = {"type": "failed-push", "token": "*******", "error": error_text}
    return SUCCESS_REPLY | {"logs": [entry]}


@pytest.mark.parametrize(
    ("token", "expected_fields"),
    [
        (IOS_TOKEN, {"platform": 1, "topic": "com.boltyard.app", "sound": "default"}),
        (ANDROID_TOKEN, {"platform": 2}),
    ],
)
def test_push_is_posted_in_the_format_of_its_platform(
    httpserver, send_push, token, expected_fields
):
    content = {"title": "Dani", "message": "Hello", "data": {"targetId": "1"}}
    body = {"notifications": [{"tokens": [token.value], **content, **expected_fields}]}
    httpserver.expect_request("/api/push", "POST", json=body).respond_with_json(SUCCESS_REPLY)

    assert send_push(token) == []


@pytest.mark.parametrize(
    "error_text", ["BadDeviceToken", "Unregistered", "Requested entity was not found."]
)
def test_only_the_invalid_token_is_returned(httpserver, send_push, error_text):
    httpserver.expect_ordered_request("/api/push").respond_with_json(SUCCESS_REPLY)
    httpserver.expect_ordered_request("/api/push").respond_with_json(
        build_failure_reply(error_text)
    )

    assert send_push(IOS_TOKEN, ANDROID_TOKEN) == [ANDROID_TOKEN]


@pytest.mark.parametrize(
    ("status", "reply", "expected_error"),
    [
        (503, {}, RetryableDeliveryError),
        (429, {}, RetryableDeliveryError),
        (200, build_failure_reply("ServiceUnavailable"), RetryableDeliveryError),
        (200, build_failure_reply("max capacity reached"), RetryableDeliveryError),
        (400, {"code": 400, "message": "Missing notifications field."}, PermanentDeliveryError),
        (200, build_failure_reply("PayloadTooLarge"), PermanentDeliveryError),
        (200, SUCCESS_REPLY | {"counts": 0}, PermanentDeliveryError),
        (200, "not a Gorush reply", PermanentDeliveryError),
    ],
)
def test_failure_is_classified(httpserver, send_push, status, reply, expected_error):
    httpserver.expect_request("/api/push").respond_with_json(reply, status)

    with pytest.raises(expected_error):
        send_push(IOS_TOKEN)


def test_timeout_is_retryable(unresponsive_url):
    sender = GorushPushSender(GorushSettings(url=unresponsive_url, timeout_seconds=0.05))

    with pytest.raises(RetryableDeliveryError):
        sender.send([IOS_TOKEN], "Dani", "Hello", {})
