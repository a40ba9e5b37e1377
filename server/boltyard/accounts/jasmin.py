"""The SmsSender of production: the HTTP API of a Jasmin SMS gateway."""

from dataclasses import dataclass

import httpx
from pydantic import Field, HttpUrl, PositiveFloat, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from boltyard.core.http_client import has_retryable_status, join_url, send_post_request
from boltyard.core.integrations import PermanentDeliveryError, RetryableDeliveryError

# The HTTP API refuses every request whose username or password is longer.
MAX_CREDENTIAL_LENGTH = 16
# These share the statuses 403 and 412 with permanent errors, so only their text identifies them.
RETRYABLE_ERRORS = ("User throughput exceeded", "Failover route has no bound connectors")


class JasminSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="JASMIN_")

    # The HTTP API's base address, without /send.
    url: HttpUrl
    username: str = Field(max_length=MAX_CREDENTIAL_LENGTH)
    password: SecretStr = Field(max_length=MAX_CREDENTIAL_LENGTH)
    timeout_seconds: PositiveFloat = 10


@dataclass(frozen=True)
class JasminSmsSender:
    settings: JasminSettings

    def send(self, phone: str, body: str) -> None:
        """`body` must be GSM 03.38 text, which is the gateway's default coding."""
        response = self.post_message(phone, body)
        if response.is_success and response.text.startswith("Success"):
            return
        message = f"Jasmin replied {response.status_code}"
        if has_retryable_status(response) or any(
            text in response.text for text in RETRYABLE_ERRORS
        ):
            raise RetryableDeliveryError(message)
        raise PermanentDeliveryError(message)

    def post_message(self, phone: str, body: str) -> httpx.Response:
        url = join_url(self.settings.url, "/send")
        form = {
            "username": self.settings.username,
            "password": self.settings.password.get_secret_value(),
            "to": phone,
            "content": body,
        }
        return send_post_request(url, self.settings.timeout_seconds, data=form)
