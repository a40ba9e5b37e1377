"""The SmsSender of production: the HTTP API of a Jasmin SMS gateway."""

from dataclasses import dataclass

import httpx
from pydantic import HttpUrl, PositiveFloat, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from boltyard.core.integrations import PermanentDeliveryError, RetryableDeliveryError


class JasminSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="JASMIN_")

    # The HTTP API's base address, without /send.
    url: HttpUrl
    username: str
    password: SecretStr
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
        if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
            raise RetryableDeliveryError(message)
        raise PermanentDeliveryError(message)

    def post_message(self, phone: str, body: str) -> httpx.Response:
        url = f"{str(self.settings.url).rstrip('/')}/send"
        form = {
            "username": self.settings.username,
            "password": self.settings.password.get_secret_value(),
            "to": phone,
            "content": body,
        }
        try:
            return httpx.post(url, data=form, timeout=self.settings.timeout_seconds)
        except httpx.TransportError as error:
            raise RetryableDeliveryError(f"The Jasmin request failed: {error!r}") from error
