"""Alembic environment. Flask-Migrate runs it inside an application context."""

from alembic import context

from boltyard.core.database import db

with db.engine.connect() as connection:
    # An index of a large table takes minutes to build. The pool must not reuse this connection.
    connection.detach()
    connection.exec_driver_sql("SET statement_timeout = 0; SET lock_timeout = 0")
    connection.commit()
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
