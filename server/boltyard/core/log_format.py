"""One JSON object per line on standard output, for the records of every logger."""

import logging
import re
import sys

import structlog
from celery.signals import setup_logging
from structlog.typing import EventDict

# PostgreSQL quotes a refused row's values after this label, and Pydantic its input.
QUOTED_VALUES_PATTERN = re.compile(
    r"(?<=DETAIL: ).*?(?=^\[SQL: |^The above exception|\Z)|(?<=input_value=)[^\n]*",
    re.DOTALL | re.MULTILINE,
)
# At INFO, httpx logs each URL, which can hold a purchase token. Celery logs each task's receipt.
WARNING_LEVEL_LOGGER_NAMES = ["httpx", "celery.worker.strategy"]


def redact_exception(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    """Celery also quotes a task's exception in the message."""
    for key in event.keys() & {"event", "exception"}:
        event[key] = QUOTED_VALUES_PATTERN.sub("[redacted]", event[key])
    return event


def create_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            # Libraries attach other attributes, such as a task's arguments.
            structlog.stdlib.ExtraAdder(allow=["status", "duration_ms"]),
        ],
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.format_exc_info,
            redact_exception,
            structlog.processors.JSONRenderer(),
        ],
    )


def keep_logging_configuration(**_arguments: object) -> None:
    """Celery installs its own handlers unless `setup_logging` has a receiver."""


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(create_formatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for name in WARNING_LEVEL_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
    setup_logging.connect(keep_logging_configuration)
