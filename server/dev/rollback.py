"""Runs requests without keeping their writes, so that each one starts from the same rows."""

from collections.abc import Iterator
from contextlib import contextmanager
from unittest.mock import patch

from flask import Flask
from sqlalchemy import Connection

from boltyard.core.database import db


@contextmanager
def roll_back_writes(app: Flask) -> Iterator[Connection]:
    """Bind the block's sessions to one transaction, in which a commit releases a savepoint."""
    with app.app_context():
        engine = db.engine
    with (
        engine.connect() as connection,
        connection.begin() as transaction,
        patch.object(db.session.session_factory.class_, "get_bind", return_value=connection),
        patch.dict(db.session.session_factory.kw, join_transaction_mode="create_savepoint"),
    ):
        yield connection
        # Checks the deferred constraints, as a commit would.
        connection.exec_driver_sql("SET CONSTRAINTS ALL IMMEDIATE")
        transaction.rollback()
