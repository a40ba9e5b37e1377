"""What the four adapters share: settings, the HTTP request and the handling of replies."""

from dataclasses import dataclass
from typing import Any, Generic, TypeVar

import httpx
from pydantic import BaseModel, HttpUrl, PositiveFloat, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings

from boltyard.core.integrations import PermanentDeliveryError, RetryableDeliveryError

# Tumblr suspends applications whose User-Agent varies.
USER_AGENT = "Boltyard"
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
        return f"{str(self.settings.api_url).rstrip('/')}{path}"

    def send_request(self, path: str, **options: Any) -> httpx.Response:
        """POST to `path`. `options` are those of httpx.Client.post."""
        headers = {"User-Agent": USER_AGENT}
        try:
            with httpx.Client(headers=headers, timeout=self.settings.timeout_seconds) as client:
                return client.post(self.build_url(path), **options)
        except httpx.RequestError as error:
            raise RetryableDeliveryError(f"POST {path} failed: {error!r}") from error

    def is_retryable(self, response: httpx.Response) -> bool:
        return response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS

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
            retryable = self.is_retryable(response)
            error_type = RetryableDeliveryError if retryable else PermanentDeliveryError
            raise error_type(f"{message}: {self.redact_reply(response.text)}")
        reply = parse_body(response, reply_type)
        if reply is None:
            raise PermanentDeliveryError(
                f"{message} with a body that is not a {reply_type.__name__}"
            )
        return reply


def parse_body(response: httpx.Response, body_type: type[Reply]) -> Reply | None:
    """None for a body of another shape, such as a proxy's HTML error page."""
    try:
        return body_type.model_validate_json(response.content)
    except ValidationError:
        return None
