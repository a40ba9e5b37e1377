"""Files under the media_url setting, which is a directory or a bucket."""

from contextlib import suppress

import fsspec
from fsspec.implementations.dirfs import DirFileSystem

from boltyard.core.settings import get_settings


def get_file_system() -> DirFileSystem:
    file_system, root_path = fsspec.url_to_fs(get_settings().media_url)
    return DirFileSystem(root_path, file_system)


def write_file(path: str, content: bytes) -> None:
    file_system = get_file_system()
    file_system.makedirs(path.rpartition("/")[0], exist_ok=True)
    file_system.pipe_file(path, content)


def read_file(path: str) -> bytes:
    content: bytes = get_file_system().cat_file(path)
    return content


def delete_directory(path: str) -> None:
    with suppress(FileNotFoundError):
        get_file_system().rm(path, recursive=True)
