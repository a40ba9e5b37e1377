"""The entry that Playwright starts: the development application plus POST /e2e/reset."""

import os
import sys
import uuid
from http import HTTPStatus

from celery import shared_task
from flask import Flask, request
from redis import Redis

from boltyard.core.settings import Settings
from dev.app import app
from dev.e2e import snapshots
from dev.prepare import prepare_storage
from dev.storage import delete_redis_keys

WORKER_TIMEOUT_SECONDS = 60

settings: Settings = app.extensions["settings"]
celery = app.extensions["celery"]
redis = Redis.from_url(settings.redis_url, socket_timeout=None)

if settings.database_url != os.environ.get("E2E_DATABASE_URL"):
    sys.exit("This entry erases its database, so DATABASE_URL must equal E2E_DATABASE_URL")


@shared_task
def signal_completion(key: str) -> None:
    redis.rpush(key, "done")


def wait_for_queued_tasks() -> None:
    """The worker runs one task at a time, so its signal follows every earlier task."""
    key = f"{settings.redis_key_prefix}signals:{uuid.uuid4()}"
    signal_completion.delay(key)
    if redis.blpop([key], WORKER_TIMEOUT_SECONDS) is None:
        raise TimeoutError(f"The Celery worker did not answer in {WORKER_TIMEOUT_SECONDS} s")


def load_demo_data() -> None:
    snapshot_directory = snapshots.get_demo_snapshot_directory()
    if snapshot_directory.exists():
        snapshots.restore_snapshot(snapshot_directory)
    else:
        snapshots.run_seed()
        wait_for_queued_tasks()
        snapshots.save_snapshot(snapshot_directory)


@app.post("/e2e/reset")
def reset_state() -> tuple[str, HTTPStatus]:
    wait_for_queued_tasks()
    snapshots.delete_rows_and_media()
    if request.args.get("withDemoData") == "true":
        load_demo_data()
    delete_redis_keys(settings)
    return "", HTTPStatus.NO_CONTENT


def create_e2e_app() -> Flask:
    prepare_storage()
    return app
