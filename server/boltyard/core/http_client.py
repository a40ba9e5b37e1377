"""The HTTP handling that the adapters of external services share."""

from typing import Any, TypeVar

import httpx
from pydantic import BaseModel, HttpUrl, ValidationError

from boltyard.core.integrations import RetryableDeliveryError

# Tumblr suspends applications whose User-Agent varies.
USER_AGENT = "Boltyard"

Body = TypeVar("Body", bound=BaseModel)


def join_url(base_url: HttpUrl, path: str) -> str:
    return f"{str(base_url).rstrip('/')}{path}"


def send_post_request(url: str, timeout_seconds: float, **options: Any) -> httpx.Response:
    """Raises RetryableDeliveryError if no response arrives. `options` are those of httpx.post."""
    try:
        with httpx.Client(headers={"User-Agent": USER_AGENT}, timeout=timeout_seconds) as client:
            return client.post(url, **options)
    except httpx.RequestError as error:
        raise RetryableDeliveryError(f"POST to {httpx.URL(url).host} failed: {error!r}") from error


def has_retryable_status(response: httpx.Response) -> bool:
    return response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS


def parse_body(response: httpx.Response, body_type: type[Body]) -> Body | None:
    """None for a body of another shape, such as a proxy's HTML error page."""
    try:
        return body_type.model_validate_json(response.content)
    except ValidationError:
        return None
