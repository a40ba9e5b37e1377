"""File access shared by the scripts that rebuild boltyard/data."""

import argparse
import gzip
import sqlite3
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing, contextmanager
from pathlib import Path


def parse_source_directory(description: str | None) -> Path:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("source_directory", type=Path, help="see boltyard/data/README.md")
    source_directory: Path = parser.parse_args().source_directory
    return source_directory


def split_tsv(content: bytes) -> list[list[str]]:
    return [line.decode().split("\t") for line in content.splitlines()]


def read_compressed_tsv(path: Path) -> list[list[str]]:
    return split_tsv(gzip.decompress(path.read_bytes()))


def write_compressed_tsv(path: Path, rows: Iterable[Sequence[object]]) -> None:
    text = "".join("\t".join(map(str, row)) + "\n" for row in rows)
    # A fixed mtime makes the output reproducible.
    path.write_bytes(gzip.compress(text.encode(), mtime=0))


@contextmanager
def create_sqlite_file(path: Path, schema: str) -> Iterator[sqlite3.Connection]:
    """Replace the database at `path`, and compact it after the caller has filled it."""
    path.unlink(missing_ok=True)
    with closing(sqlite3.connect(path)) as connection:
        connection.executescript(schema)
        yield connection
        connection.commit()
        connection.execute("VACUUM")
