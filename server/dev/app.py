"""The development entry: the application with fake integrations and GET /dev/outbox."""

from flask import Flask
from flask_cors import CORS

from boltyard.app import create_app
from dev.fakes import create_fake_integrations
from dev.outbox import Outbox
from dev.settings import DevSettings

# The browser preview is served from another port of this machine.
PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"


def create_dev_app(settings: DevSettings) -> Flask:
    outbox = Outbox(settings)
    app = create_app(settings, create_fake_integrations(outbox))
    CORS(app, origins=PREVIEW_ORIGIN_PATTERN, max_age=3600)
    app.config["SOCKET_ORIGIN_PATTERN"] = PREVIEW_ORIGIN_PATTERN

    @app.get("/dev/outbox")
    def list_outbox_messages() -> list[dict[str, str]]:
        return [message.model_dump() for message in outbox.list_messages()]

    return app


app = create_dev_app(DevSettings())
celery = app.extensions["celery"]
