"""The PushSender of production: the HTTP API of a Gorush gateway with `core.sync` enabled."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import httpx
from pydantic import BaseModel, Field, HttpUrl
from pydantic_settings import BaseSettings, SettingsConfigDict

from boltyard.core.http_client import has_retryable_status, join_url, parse_body, send_post_request
from boltyard.core.integrations import (
    DeviceToken,
    PermanentDeliveryError,
    PushPlatform,
    RetryableDeliveryError,
)

PLATFORM_NUMBERS = {PushPlatform.IOS: 1, PushPlatform.ANDROID: 2}
# Gorush passes on the error text of APNs or FCM. These substrings are compared in lower case.
INVALID_TOKEN_ERRORS = (
    "baddevicetoken",
    "expiredtoken",
    "unregistered",
    "notregistered",
    "requested entity was not found",
    "not a valid fcm registration token",
)
PERMANENT_ERRORS = ("payloadtoolarge", "devicetokennotfortopic", "badtopic", "topicdisallowed")


class GorushSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="GORUSH_")

    # The base address, without /api/push.
    url: HttpUrl
    ios_bundle_id: str = "com.boltyard.app"
    timeout_seconds: float = Field(default=10, gt=0, le=30)


class GorushLogEntry(BaseModel):
    error: str = ""


class GorushReply(BaseModel):
    counts: int
    logs: list[GorushLogEntry] | None = None


def read_delivery_error(response: httpx.Response) -> str:
    """Return the provider's error text, which is empty after a successful delivery."""
    message = f"Gorush replied {response.status_code}"
    if has_retryable_status(response):
        raise RetryableDeliveryError(message)
    if not response.is_success:
        raise PermanentDeliveryError(message)
    reply = parse_body(response, GorushReply)
    if reply is None:
        raise PermanentDeliveryError(f"{message} with an unexpected body")
    if reply.counts == 0:
        raise PermanentDeliveryError("Gorush sent nothing: the token's platform is not enabled")
    return next((entry.error for entry in reply.logs or [] if entry.error), "")


def is_token_invalid(error_text: str) -> bool:
    """Raise for a delivery error that has another cause."""
    if any(text in error_text.lower() for text in INVALID_TOKEN_ERRORS):
        return True
    if any(text in error_text.lower() for text in PERMANENT_ERRORS):
        raise PermanentDeliveryError(f"The push provider refused the push: {error_text}")
    if error_text:
        raise RetryableDeliveryError(f"The push provider failed: {error_text}")
    return False


@dataclass(frozen=True)
class GorushPushSender:
    settings: GorushSettings

    def send(
        self, tokens: Sequence[DeviceToken], title: str, body: str, data: Mapping[str, str]
    ) -> list[DeviceToken]:
        """Each token has its own request, because Gorush masks the tokens in its reply."""
        content = {"title": title, "message": body, "data": dict(data)}
        return [
            token
            for token in tokens
            if is_token_invalid(read_delivery_error(self.post_notification(token, content)))
        ]

    def post_notification(
        self, token: DeviceToken, content: Mapping[str, object]
    ) -> httpx.Response:
        platform = PLATFORM_NUMBERS[token.platform]
        notification = {"tokens": [token.value], "platform": platform, **content}
        if token.platform is PushPlatform.IOS:
            # On Android, `topic` would address an FCM topic instead of the token.
            notification |= {"topic": self.settings.ios_bundle_id, "sound": "default"}
        url = join_url(self.settings.url, "/api/push")
        body = {"notifications": [notification]}
        return send_post_request(url, self.settings.timeout_seconds, json=body)
