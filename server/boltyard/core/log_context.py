"""The request id and the other fields that every log record of a request or task carries."""

import logging
import re
import time
import uuid
from typing import Any

from celery import Task
from celery.signals import before_task_publish, task_postrun, task_prerun
from flask import Flask, Response, g, request
from structlog.contextvars import bind_contextvars, clear_contextvars, get_contextvars

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)


def get_request_id() -> str:
    """Use the proxy's id, so that its log and this one can be joined."""
    request_id = request.headers.get(REQUEST_ID_HEADER, "")
    return request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else uuid.uuid4().hex


def start_request_log() -> None:
    """The route's pattern is logged, because a path or a query can hold a token or a location."""
    g.start_time = time.perf_counter()
    bind_contextvars(
        request_id=get_request_id(),
        client_address=request.remote_addr,
        route=f"{request.method} {request.url_rule}",
    )


def start_event_log(event_name: str) -> None:
    bind_contextvars(
        request_id=uuid.uuid4().hex, client_address=request.remote_addr, route=event_name
    )


def log_response(response: Response) -> Response:
    duration_ms = round((time.perf_counter() - g.start_time) * 1000, 1)
    logger.info("Request", extra={"status": response.status_code, "duration_ms": duration_ms})
    response.headers[REQUEST_ID_HEADER] = get_contextvars()["request_id"]
    return response


@before_task_publish.connect
def add_request_id_header(headers: dict[str, Any], **_arguments: object) -> None:
    headers["request_id"] = get_contextvars().get("request_id") or uuid.uuid4().hex


@task_prerun.connect
def start_task_log(task: "Task[..., Any]", **_arguments: object) -> None:
    """An eager task runs inside its request, whose fields it keeps."""
    if not task.request.is_eager:
        bind_contextvars(request_id=task.request.get("request_id"), task=task.name)


@task_postrun.connect
def end_task_log(task: "Task[..., Any]", **_arguments: object) -> None:
    if not task.request.is_eager:
        clear_contextvars()


def init_log_context(app: Flask) -> None:
    """Call this before any extension whose `before_request` function can end the request."""
    app.before_request(start_request_log)
    app.after_request(log_response)
    app.teardown_request(lambda _error: clear_contextvars())
