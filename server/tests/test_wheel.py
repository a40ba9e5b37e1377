from contextlib import chdir
from zipfile import ZipFile

import pytest
from poetry.core.masonry.api import build_wheel

from dev.settings import SERVER_DIRECTORY


@pytest.fixture(scope="module")
def wheel_paths(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    with chdir(SERVER_DIRECTORY):
        file_name = build_wheel(str(output_directory))
    with ZipFile(output_directory / file_name) as wheel:
        return {path for path in wheel.namelist() if ".dist-info/" not in path}


def list_source_paths(directory_name):
    return {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in (SERVER_DIRECTORY / directory_name).rglob("*")
        if path.is_file() and "__pycache__" not in path.parts
    }


def test_the_wheel_holds_the_package_and_the_migrations_and_nothing_else(wheel_paths):
    assert wheel_paths == list_source_paths("boltyard") | list_source_paths("migrations")
