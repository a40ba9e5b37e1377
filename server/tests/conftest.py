import socket

import pytest
from flask_migrate import upgrade
from sqlalchemy import Engine, event

from boltyard.app import create_app
from dev.fakes import create_fake_integrations
from dev.outbox import Outbox
from dev.settings import DevSettings
from dev.storage import create_database_if_absent, delete_redis_keys, drop_database
from tests.client import ApiClient
from tests.factories.accounts import UserFactory
from tests.storage import empty_storage


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    return DevSettings(
        database_url=DevSettings().test_database_url,
        public_url="https://boltyard.example",
        media_url=str(tmp_path_factory.mktemp("media")),
    )


@pytest.fixture(scope="session")
def outbox(settings):
    return Outbox(settings)


@pytest.fixture(scope="session")
def app(settings, outbox):
    drop_database(settings)
    create_database_if_absent(settings)
    delete_redis_keys(settings)
    app = create_app(settings, create_fake_integrations(outbox))
    app.testing = True
    app.test_client_class = ApiClient
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        upgrade()
    return app


@pytest.fixture(autouse=True)
def app_context(app, settings):
    """Give the test its own session, and empty the database and Redis afterwards."""
    with app.app_context():
        yield
        empty_storage(settings)


@pytest.fixture
def guest_client(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    """Return a function that creates a client signed in as the given user."""
    return lambda user: app.test_client().sign_in(user)


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def client(create_client, user):
    """A client signed in as `user`, who is verified."""
    return create_client(user)


@pytest.fixture
def count_queries():
    """Return a function that calls its argument and returns the number of SQL statements run."""

    def count(action):
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", record_statement)
        try:
            action()
        finally:
            event.remove(Engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count


@pytest.fixture
def unresponsive_url():
    """The address of a server that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
