from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from boltyard.core.database import db


@contextmanager
def open_outer_transaction() -> Iterator[None]:
    """Turn the services' commits into savepoints, so that an interrupted block stores no row."""
    db.session.remove()
    with db.engine.begin() as connection:
        db.session.registry.set(
            Session(connection, expire_on_commit=False, join_transaction_mode="create_savepoint")
        )
        try:
            yield
            db.session.commit()
        finally:
            db.session.remove()
