"""The PostgreSQL connection pool and its timeouts."""

from typing import Any

from flask import Flask
from psycopg import Connection
from sqlalchemy import event

from boltyard.core.database import db
from boltyard.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
LOCK_TIMEOUT_SECONDS = 5
# Below the app's request timeout of 15 seconds.
POOL_TIMEOUT_SECONDS = 10
# Releases the locks of a process that has stopped responding.
IDLE_TRANSACTION_TIMEOUT_SECONDS = 300
# Ends a connection to a host that has disappeared without closing it.
TCP_OPTIONS = {"keepalives_idle": 10, "keepalives_interval": 5, "tcp_user_timeout": 20_000}


def build_engine_options(settings: Settings) -> dict[str, Any]:
    return {
        # Greenlets queue for a fixed set of connections; overflow would reconnect for each burst.
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "pool_pre_ping": True,
        # Keeps hashes, tokens and users' text out of logged exceptions.
        "hide_parameters": True,
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS, **TCP_OPTIONS},
    }


def set_timeouts(app: Flask, statement_seconds: int, lock_seconds: int) -> None:
    """Apply the timeouts to the connections opened from now on. 0 disables a timeout."""

    def configure_connection(connection: Connection, _record: object) -> None:
        connection.execute(
            f"SET statement_timeout = '{statement_seconds}s';"
            f"SET lock_timeout = '{lock_seconds}s';"
            f"SET idle_in_transaction_session_timeout = '{IDLE_TRANSACTION_TIMEOUT_SECONDS}s'"
        )
        connection.commit()

    with app.app_context():
        event.listen(db.engine, "connect", configure_connection)


def init_database(app: Flask, settings: Settings) -> None:
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS=build_engine_options(settings),
    )
    db.init_app(app)
    set_timeouts(app, settings.statement_timeout_seconds, LOCK_TIMEOUT_SECONDS)


def release_connection() -> None:
    """Commit, so that a request that waits for a thread does not keep a pooled connection."""
    db.session.commit()
