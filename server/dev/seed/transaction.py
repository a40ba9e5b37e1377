from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from boltyard.core.database import db


@contextmanager
def open_outer_transaction() -> Iterator[None]:
    """Turn the services' commits into savepoints, so that an interrupted block stores no row."""
    db.session.remove()
    with db.engine.begin() as connection:
        # Flask-SQLAlchemy's own session class ignores the connection that it is bound to.
        session = Session(
            connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
        )
        db.session.registry.set(session)  # type: ignore[arg-type]
        try:
            yield
            db.session.commit()
        finally:
            db.session.remove()
