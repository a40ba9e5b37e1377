"""Celery setup. Pending work is a database row; a task takes the row's id and is idempotent."""

import logging
import uuid
from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.signals import worker_init
from flask import Flask
from kombu.exceptions import OperationalError
from sqlalchemy import Select

from boltyard.core.connections import set_timeouts
from boltyard.core.database import db
from boltyard.core.settings import Settings
from boltyard.core.transactions import call_after_commit

logger = logging.getLogger(__name__)

# Periodic tasks delete many rows in one statement, and shares wait for each other's posts.
WORKER_DATABASE_TIMEOUT_SECONDS = 600

# Maps each periodic task to its interval.
Schedule = Mapping["Task[[], None]", timedelta]


def init_celery(app: Flask, settings: Settings, schedule: Schedule) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    def extend_timeouts(**_arguments: object) -> None:
        set_timeouts(app, WORKER_DATABASE_TIMEOUT_SECONDS, WORKER_DATABASE_TIMEOUT_SECONDS)

    celery = Celery(app.name, broker=settings.redis_url, task_cls=AppContextTask)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": 1,
            "socket_timeout": 5,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        beat_schedule={
            task.name: {"task": task.name, "schedule": interval}
            for task, interval in schedule.items()
        },
    )
    celery.set_default()
    worker_init.connect(extend_timeouts, weak=False)
    app.extensions["celery"] = celery


def enqueue_task(task: "Task[[uuid.UUID], None]", row_id: uuid.UUID) -> None:
    try:
        task.delay(row_id)
    except OperationalError:
        logger.warning("Broker unreachable; beat will requeue %s(%s)", task.name, row_id)


def enqueue_after_commit(task: "Task[[uuid.UUID], None]", row_id: uuid.UUID) -> None:
    """Enqueue `task` when the current transaction commits. A rollback discards it."""
    call_after_commit(lambda: enqueue_task(task, row_id))


def requeue_rows(task: "Task[[uuid.UUID], None]", row_ids: Select[uuid.UUID]) -> None:
    """Commit, then enqueue `task` for each id that `row_ids` selects."""
    for row_id in db.session.scalars(row_ids):
        enqueue_after_commit(task, row_id)
    db.session.commit()
