import pytest
from sqlalchemy import update
from werkzeug.security import generate_password_hash

from benchmarks.routes.dataset import create_dataset
from boltyard.accounts.models import User
from boltyard.core.database import db
from boltyard.core.rate_limits import limiter
from dev.seed.users import PASSWORD
from tests.storage import empty_storage


@pytest.fixture(scope="package")
def dataset(app, settings):
    with app.app_context():
        dataset = create_dataset(row_count=24)
        # One iteration, because hashing would take most of the tests' time.
        password_hash = generate_password_hash(PASSWORD, "pbkdf2:sha256:1")
        db.session.execute(update(User).values(password_hash=password_hash))
        db.session.commit()
    yield dataset
    with app.app_context():
        empty_storage(settings)


@pytest.fixture(autouse=True)
def app_context(dataset):  # noqa: ARG001
    """Replaces the fixture that empties the database: these tests roll their writes back."""
    limiter.reset()
