from functools import cache

from alembic.script import ScriptDirectory
from flask import current_app
from redis import Redis, RedisError
from sqlalchemy import inspect, text

from boltyard.core.database import db
from boltyard.core.settings import get_settings

REDIS_TIMEOUT_SECONDS = 1


@cache
def list_outdated_revisions() -> set[str | None]:
    """Every revision that this release migrates from. None is an empty database."""
    scripts = ScriptDirectory(current_app.extensions["migrate"].directory)
    return {None, *(script.revision for script in scripts.walk_revisions() if not script.is_head)}


def get_database_revision() -> str | None:
    if not inspect(db.session.connection()).has_table("alembic_version"):
        return None
    return db.session.execute(text("SELECT version_num FROM alembic_version")).scalar()


def has_pending_migrations() -> bool:
    """A revision of a later release counts as migrated, so that a rolling update keeps serving."""
    return get_database_revision() in list_outdated_revisions()


def is_redis_available() -> bool:
    url = get_settings().redis_url
    try:
        with Redis.from_url(url, socket_timeout=REDIS_TIMEOUT_SECONDS) as redis:
            return bool(redis.ping())
    except RedisError:
        return False
