import pytest
from sqlalchemy import column, func, select, table

from boltyard.core.database import db
from boltyard.core.prepared_reads import PlanMode, fetch_prepared_rows


def fetch_value(expression, plan_mode=PlanMode.GENERIC):
    [[value]] = fetch_prepared_rows(select(expression), {}, plan_mode)
    return value


@pytest.mark.parametrize("plan_mode", PlanMode)
def test_read_uses_its_plan_mode(plan_mode):
    assert fetch_value(func.current_setting("plan_cache_mode"), plan_mode) == plan_mode


def test_read_has_the_statement_timeout():
    assert fetch_value(func.current_setting("statement_timeout")) == "10s"


def test_statement_stays_prepared_after_its_connection_returns_to_the_pool():
    fetch_value(func.pi())

    statements = table("pg_prepared_statements", column("statement"))
    assert "SELECT pi() AS pi_1" in fetch_value(func.array_agg(statements.c.statement))


def test_read_is_repeated_after_a_disconnect():
    process_id = fetch_value(func.pg_backend_pid())
    timeout_ms = 5000

    db.session.execute(select(func.pg_terminate_backend(process_id, timeout_ms)))

    assert fetch_value(func.pg_backend_pid()) != process_id
