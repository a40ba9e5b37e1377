"""The application factory."""

from pathlib import Path
from typing import Any

from flask import Flask
from flask_compress import Compress
from flask_migrate import Migrate

from boltyard.accounts.sessions import login_manager
from boltyard.core.connections import init_database
from boltyard.core.database import db
from boltyard.core.errors import register_error_handlers
from boltyard.core.integrations import Integrations
from boltyard.core.jobs import init_celery
from boltyard.core.log_context import init_log_context
from boltyard.core.rate_limits import init_rate_limits
from boltyard.core.settings import Settings
from boltyard.core.sockets import init_sockets
from boltyard.features import BLUEPRINTS, SCHEDULE, SOCKET_EVENT_HANDLERS

# The wheel also installs the migrations beside this package.
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# A 20 MB photo plus its multipart framing.
MAX_REQUEST_BYTE_COUNT = 21 * 1024 * 1024
MAX_FORM_PART_COUNT = 10


class Application(Flask):
    def log_exception(self, exc_info: Any) -> None:
        """Flask's own message quotes the path, which can hold a token."""
        self.logger.error("Unhandled exception", exc_info=exc_info)


def create_app(settings: Settings, integrations: Integrations) -> Flask:
    app = Application("boltyard", static_folder=None)
    app.config.update(MAX_CONTENT_LENGTH=MAX_REQUEST_BYTE_COUNT, MAX_FORM_PARTS=MAX_FORM_PART_COUNT)
    app.extensions.update(settings=settings, integrations=integrations)

    init_log_context(app)
    init_database(app, settings)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    login_manager.init_app(app)
    init_rate_limits(app, settings)
    init_celery(app, settings, SCHEDULE)
    init_sockets(app, settings, SOCKET_EVENT_HANDLERS)
    Compress(app)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
