"""Settings and HTTP handling common to both stores."""

from datetime import timedelta
from typing import Any, TypeVar

import httpx
import jwt
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import BaseModel, ConfigDict, PositiveFloat, SecretStr, field_validator
from pydantic.alias_generators import to_camel
from pydantic_settings import BaseSettings

from boltyard.core.clock import get_current_time
from boltyard.core.http_client import parse_body
from boltyard.core.receipts import UnconfirmedReceiptError

TOKEN_LIFETIME = timedelta(minutes=5)

Reply = TypeVar("Reply", bound=BaseModel)


class StoreReply(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class StoreSettings(BaseSettings):
    # PEM text.
    private_key: SecretStr
    # Test purchases cost nothing.
    accept_test_purchases: bool = False
    # A verification makes two calls, which must end within the app's 15-second timeout.
    timeout_seconds: PositiveFloat = 6

    @field_validator("private_key")
    @classmethod
    def validate_private_key(cls, value: SecretStr) -> SecretStr:
        """Line breaks may be written as `\\n`, as they are in a service account's JSON file."""
        pem = value.get_secret_value().replace("\\n", "\n")
        load_pem_private_key(pem.encode(), password=None)
        return SecretStr(pem)


def sign_token(
    settings: StoreSettings, algorithm: str, claims: dict[str, str], **headers: str
) -> str:
    now = get_current_time()
    payload = {**claims, "iat": now, "exp": now + TOKEN_LIFETIME}
    key = jwt.Key.load(settings.private_key.get_secret_value(), algorithm)
    return jwt.encode(payload, key, algorithm, headers)


def send_request(settings: StoreSettings, method: str, url: str, **options: Any) -> httpx.Response:
    try:
        return httpx.request(method, url, timeout=settings.timeout_seconds, **options)
    except httpx.RequestError as error:
        raise UnconfirmedReceiptError(f"The store request failed: {error!r}") from error


def require_success(response: httpx.Response) -> None:
    """A failure that is not about the receipt, refused credentials included, must not reject it."""
    if not response.is_success:
        raise UnconfirmedReceiptError(f"{response.url.host} replied {response.status_code}")


def parse_reply(response: httpx.Response, reply_type: type[Reply]) -> Reply:
    require_success(response)
    reply = parse_body(response, reply_type)
    if reply is None:
        raise UnconfirmedReceiptError(f"The reply is not a {reply_type.__name__}")
    return reply
