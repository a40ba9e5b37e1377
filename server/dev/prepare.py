"""Check that PostgreSQL and Redis answer, then create and migrate the database."""

import sys

from flask_migrate import upgrade
from redis import Redis, RedisError
from sqlalchemy.exc import DBAPIError

from boltyard.core.settings import get_settings
from dev.app import app
from dev.storage import create_database_if_absent

CONNECT_TIMEOUT_SECONDS = 3


def require_postgresql() -> None:
    try:
        create_database_if_absent(get_settings())
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL in .env ({cause})")


def require_redis() -> None:
    url = get_settings().redis_url
    try:
        with Redis.from_url(url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except RedisError as error:
        sys.exit(f"Cannot use Redis. Start it, or set REDIS_URL in .env ({error})")


def prepare_storage() -> None:
    with app.app_context():
        require_postgresql()
        require_redis()
        upgrade()


if __name__ == "__main__":
    prepare_storage()
