"""Copies of the seeded tables and media, because the seed takes seconds to encode its photos."""

import hashlib
import os
import shutil
import subprocess
import sys
from pathlib import Path

import psycopg
from psycopg.sql import SQL, Identifier

from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.settings import get_settings
from dev.settings import SERVER_DIRECTORY

SNAPSHOTS_DIRECTORY = SERVER_DIRECTORY / "var" / "e2e" / "snapshots"
SOURCE_DIRECTORY_NAMES = ["boltyard", "dev", "migrations"]


def list_table_names() -> list[str]:
    """Return the names with each table after those that it references."""
    return [table.name for table in db.metadata.sorted_tables]


def get_demo_snapshot_directory() -> Path:
    """The name changes with the server's files, and hourly because seeded times are relative."""
    digest = hashlib.sha256(get_current_time().strftime("%F %H").encode())
    for directory_name in SOURCE_DIRECTORY_NAMES:
        for path in sorted((SERVER_DIRECTORY / directory_name).rglob("*.*")):
            if path.suffix != ".pyc":
                digest.update(f"{path} {path.stat().st_mtime_ns}".encode())
    return SNAPSHOTS_DIRECTORY / digest.hexdigest()


def run_seed() -> None:
    subprocess.run([sys.executable, "-m", "dev.seed"], cwd=SERVER_DIRECTORY, check=True)


def delete_rows_and_media() -> None:
    with psycopg.connect(get_settings().database_url) as connection:
        for table_name in reversed(list_table_names()):
            connection.execute(SQL("DELETE FROM {}").format(Identifier(table_name)))
    media_directory = Path(get_settings().media_url)
    shutil.rmtree(media_directory, ignore_errors=True)
    media_directory.mkdir(parents=True)


def save_snapshot(directory: Path) -> None:
    """Replace every earlier snapshot. `directory` appears only once it is complete."""
    shutil.rmtree(SNAPSHOTS_DIRECTORY, ignore_errors=True)
    partial_directory = directory.with_suffix(".partial")
    shutil.copytree(get_settings().media_url, partial_directory / "media", copy_function=os.link)
    with psycopg.connect(get_settings().database_url) as connection:
        for table_name in list_table_names():
            statement = SQL("COPY {} TO STDOUT").format(Identifier(table_name))
            with connection.cursor().copy(statement) as copy:
                (partial_directory / f"{table_name}.tsv").write_bytes(b"".join(copy))
    partial_directory.rename(directory)


def restore_snapshot(directory: Path) -> None:
    """The tables and the media directory must be empty."""
    shutil.copytree(
        directory / "media", get_settings().media_url, copy_function=os.link, dirs_exist_ok=True
    )
    with psycopg.connect(get_settings().database_url) as connection:
        for table_name in list_table_names():
            statement = SQL("COPY {} FROM STDIN").format(Identifier(table_name))
            with connection.cursor().copy(statement) as copy:
                copy.write((directory / f"{table_name}.tsv").read_bytes())
