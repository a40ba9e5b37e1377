import pytest

from benchmarks.routes.dataset import create_dataset
from boltyard.core.rate_limits import limiter
from tests.storage import empty_storage


@pytest.fixture(scope="package")
def dataset(app, settings):
    with app.app_context():
        dataset = create_dataset(row_count=24)
    yield dataset
    with app.app_context():
        empty_storage(settings)


@pytest.fixture(autouse=True)
def app_context(dataset):  # noqa: ARG001
    """Replaces the fixture that empties the database: these tests roll their writes back."""
    limiter.reset()
