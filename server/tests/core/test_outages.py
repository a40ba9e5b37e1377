import pytest
from redis import ConnectionError as RedisConnectionError
from sqlalchemy import text
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from boltyard.core.database import db
from boltyard.core.sockets import render_event_error
from tests.client import get_error_code


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("statement_timeout", "10s"),
        ("lock_timeout", "5s"),
        ("idle_in_transaction_session_timeout", "5min"),
    ],
)
def test_connections_have_timeouts(name, expected):
    assert db.session.scalar(text(f"SHOW {name}")) == expected


@pytest.mark.parametrize(
    "statement",
    [
        "SET LOCAL statement_timeout = 1; SELECT pg_sleep(5)",
        "SELECT pg_terminate_backend(pg_backend_pid())",
    ],
)
def test_a_database_failure_answers_503(guest_client, monkeypatch, statement):
    monkeypatch.setattr("boltyard.health.routes.select", lambda _value: text(statement))

    response = guest_client.get("/health")

    assert (response.status_code, get_error_code(response)) == (503, "service_unavailable")


@pytest.mark.parametrize("error", [PoolTimeoutError(), RedisConnectionError()])
def test_a_socket_event_is_acknowledged_as_unavailable(error):
    assert render_event_error(error)["error"]["code"] == "service_unavailable"
