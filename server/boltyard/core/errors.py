"""The API's error format: {error: {code, message, fields?, retryAfterSeconds?}}."""

import logging
from http import HTTPStatus

from flask import Flask, Response
from pydantic import Field, ValidationError
from pydantic.alias_generators import to_camel, to_snake
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from boltyard.core.schemas import ResponseModel

logger = logging.getLogger(__name__)


class ErrorDetail(ResponseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None
    retry_after_seconds: int | None = Field(default=None, exclude_if=lambda value: value is None)


class ErrorResponse(ResponseModel):
    error: ErrorDetail


class ApiError(Exception):
    """An expected failure. `code` is stable, and the app maps it to user text."""

    def __init__(
        self, status: HTTPStatus, code: str, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.detail = ErrorDetail(code=code, message=message, fields=fields)


class NotFoundError(ApiError):
    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(
            HTTPStatus.NOT_FOUND, "not_found", f"{resource_name} {resource_id} does not exist"
        )


class InvalidFieldsError(ApiError):
    """`fields` maps camelCase field names to the messages that the app shows at those fields."""

    def __init__(self, fields: dict[str, str]) -> None:
        message = f"Invalid value for {', '.join(fields)}"
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "validation_failed", message, fields)


class RateLimitError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        message = f"Rate limit exceeded; retry after {retry_after_seconds} seconds"
        super().__init__(HTTPStatus.TOO_MANY_REQUESTS, "rate_limit_exceeded", message)
        self.detail.retry_after_seconds = retry_after_seconds


class ServiceUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", message)


class StorageUnavailableError(Exception):
    """The media directory or bucket does not respond."""


# OperationalError covers lost connections, statement and lock timeouts, and deadlocks.
OUTAGE_ERRORS = (OperationalError, PoolTimeoutError, RedisError, StorageUnavailableError)


def convert_outage_error(error: BaseException) -> ServiceUnavailableError:
    if isinstance(error, PoolTimeoutError):
        # A traceback for each waiting request would add to the overload.
        logger.error("The database connection pool is exhausted")
    else:
        logger.error("A backing service is unavailable", exc_info=error)
    return ServiceUnavailableError("A backing service is unavailable or overloaded; retry later")


def convert_validation_error(error: ValidationError) -> InvalidFieldsError:
    fields: dict[str, str] = {}
    for item in error.errors():
        field_name = str(item["loc"][0]) if item["loc"] else "body"
        if item["type"] != "extra_forbidden":
            # Pydantic reports an invalid default under the attribute name instead of the alias.
            field_name = to_camel(field_name)
        fields.setdefault(field_name, item["msg"].removeprefix("Value error, "))
    return InvalidFieldsError(fields)


def render_api_error(error: ApiError) -> Response:
    body = ErrorResponse(error=error.detail).model_dump_json()
    return Response(body, error.status, mimetype="application/json")


def render_http_exception(exception: HTTPException) -> Response:
    """Flask also passes unhandled exceptions here, as InternalServerError, after logging them."""
    status = HTTPStatus(exception.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    code = to_snake(type(exception).__name__)
    return render_api_error(ApiError(status, code, exception.description or status.phrase))


def render_outage_error(error: Exception) -> Response:
    return render_api_error(convert_outage_error(error))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPException, render_http_exception)
    for error_type in OUTAGE_ERRORS:
        app.register_error_handler(error_type, render_outage_error)
