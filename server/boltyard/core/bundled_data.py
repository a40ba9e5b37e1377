"""The read-only data files that ship with the server. data/README.md gives their formats."""

import sqlite3
from contextlib import closing
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent.parent / "data"


def query_sqlite_file(path: Path, statement: str, **parameters: object) -> list[Any]:
    """Run a SELECT on its own connection, which is cheap for an immutable file and thread-safe."""
    with closing(sqlite3.connect(f"{path.as_uri()}?immutable=1", uri=True)) as connection:
        return connection.execute(statement, parameters).fetchall()
