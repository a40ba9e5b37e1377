"""Files under the media_url setting, which is a directory or an S3-compatible bucket."""

from collections.abc import Callable
from datetime import timedelta
from functools import cache
from typing import TypeVar

from obstore.exceptions import GenericError
from obstore.store import LocalStore, S3Store

from boltyard.core.errors import StorageUnavailableError
from boltyard.core.settings import get_settings
from boltyard.core.thread_pools import storage_pool

# An upload writes two files within the app's request timeout.
BUCKET_TIMEOUT = timedelta(seconds=5)

Result = TypeVar("Result")
FileStore = LocalStore | S3Store


@cache
def open_store(media_url: str) -> FileStore:
    """A bucket's endpoint and credentials come from the standard AWS_* variables."""
    if not media_url.startswith("s3://"):
        return LocalStore(media_url, mkdir=True, automatic_cleanup=True)
    return S3Store.from_url(
        media_url,
        # The scheme of AWS_ENDPOINT_URL selects HTTP or HTTPS.
        client_options={"timeout": BUCKET_TIMEOUT, "allow_http": True},
        retry_config={"max_retries": 2, "retry_timeout": BUCKET_TIMEOUT},
    )


def call_store(operation: Callable[[FileStore], Result]) -> Result:
    try:
        return storage_pool.run(operation, open_store(get_settings().media_url))
    except GenericError as error:
        raise StorageUnavailableError(str(error)) from error


def write_file(path: str, content: bytes) -> None:
    call_store(lambda store: store.put(path, content))


def read_file(path: str) -> bytes:
    return call_store(lambda store: store.get(path).bytes().to_bytes())


def delete_directory(path: str) -> None:
    files = call_store(lambda store: store.list(path).collect())
    call_store(lambda store: store.delete([file["path"] for file in files]))
