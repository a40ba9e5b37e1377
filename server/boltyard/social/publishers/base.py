"""What the four adapters share: settings, the HTTP request and the handling of replies."""

from dataclasses import dataclass
from typing import Any, Generic, TypeVar

import httpx
from pydantic import BaseModel, HttpUrl, PositiveFloat, PositiveInt, SecretStr
from pydantic_settings import BaseSettings

from boltyard.core.http_client import has_retryable_status, join_url, parse_body, send_post_request
from boltyard.core.integrations import PermanentDeliveryError, RetryableDeliveryError

MAX_LOGGED_REPLY_LENGTH = 300


class PublisherSettings(BaseSettings):
    api_url: HttpUrl
    # Posts in any 24 hours.
    daily_cap: PositiveInt = 25
    timeout_seconds: PositiveFloat = 10


class CreatedPost(BaseModel):
    id: str | int


SettingsType = TypeVar("SettingsType", bound=PublisherSettings)
Reply = TypeVar("Reply", bound=BaseModel)


@dataclass(frozen=True)
class HttpPublisher(Generic[SettingsType]):
    settings: SettingsType

    @property
    def daily_cap(self) -> int:
        return self.settings.daily_cap

    def build_url(self, path: str) -> str:
        return join_url(self.settings.api_url, path)

    def send_request(self, path: str, **options: Any) -> httpx.Response:
        return send_post_request(self.build_url(path), self.settings.timeout_seconds, **options)

    def is_retryable(self, response: httpx.Response) -> bool:
        return has_retryable_status(response)

    def redact_reply(self, text: str) -> str:
        """An error can quote the credential that it refuses."""
        for _name, value in self.settings:
            if isinstance(value, SecretStr):
                text = text.replace(value.get_secret_value(), str(value))
        return text[:MAX_LOGGED_REPLY_LENGTH]

    def read_reply(self, response: httpx.Response, reply_type: type[Reply]) -> Reply:
        """An unreadable success is permanent: the post may exist, and a retry would repeat it."""
        message = f"POST {response.url.path} replied {response.status_code}"
        if not response.is_success:
            is_retryable = self.is_retryable(response)
            error_type = RetryableDeliveryError if is_retryable else PermanentDeliveryError
            raise error_type(f"{message}: {self.redact_reply(response.text)}")
        reply = parse_body(response, reply_type)
        if reply is None:
            raise PermanentDeliveryError(
                f"{message} with a body that is not a {reply_type.__name__}"
            )
        return reply
