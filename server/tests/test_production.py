import re
import runpy
import subprocess
import sys

import pytest
from flask import Flask, request
from pydantic_settings import BaseSettings
from socketio import Server, WSGIApp

from boltyard.accounts.jasmin import JasminSmsSender
from boltyard.accounts.smtp import SmtpEmailSender
from boltyard.billing.app_store import AppStoreVerifier
from boltyard.billing.google_play import GooglePlayVerifier
from boltyard.core.receipts import Receipt, Store, UnconfirmedReceiptError
from boltyard.notifications.gorush import GorushPushSender
from dev.settings import SERVER_DIRECTORY
from tests.billing.keys import APP_STORE_KEY, GOOGLE_PLAY_KEY, encode_pem

CONFIGURATION_PAGE_PATH = SERVER_DIRECTORY.parent / "docs" / "configuration.md"
# The required variables and both stores. Starting the entry opens no connection.
ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///boltyard",
    "REDIS_URL": "redis://redis.invalid",
    "SECRET_KEY": "x" * 32,
    "PUBLIC_URL": "https://boltyard.example",
    "OPERATOR_NAME": "Example Operator",
    "CONTACT_EMAIL": "contact@example.com",
    "MEDIA_URL": "/var/lib/boltyard/media",
    "TRUSTED_PROXY_COUNT": "1",
    "SMTP_HOST": "smtp.invalid",
    "SMTP_USERNAME": "boltyard",
    "SMTP_PASSWORD": "smtp-password",
    "SMTP_SENDER": "no-reply@boltyard.example",
    "JASMIN_URL": "https://jasmin.invalid",
    "JASMIN_USERNAME": "boltyard",
    "JASMIN_PASSWORD": "jasmin-password",
    "APP_STORE_ISSUER_ID": "issuer",
    "APP_STORE_KEY_ID": "KEY123",
    "APP_STORE_PRIVATE_KEY": encode_pem(APP_STORE_KEY),
    "GOOGLE_PLAY_CLIENT_EMAIL": "billing@boltyard.example",
    "GOOGLE_PLAY_PRIVATE_KEY": encode_pem(GOOGLE_PLAY_KEY),
    "GORUSH_URL": "https://gorush.invalid",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    """A second real application would rebind the extensions that the other tests share."""
    monkeypatch.setattr("boltyard.app.create_app", create_bare_app)
    monkeypatch.setattr("boltyard.core.log_format.configure_logging", lambda _level: None)
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def create_bare_app(settings, integrations):
    app = Flask(__name__)
    app.extensions["socketio"] = Server(async_mode="threading", monitor_clients=False)
    app.wsgi_app = WSGIApp(app.extensions["socketio"], app.wsgi_app)
    app.extensions.update(settings=settings, integrations=integrations, celery=None)
    return app


def load_entry():
    return runpy.run_module("boltyard.production")["app"]


def test_the_entry_exports_the_application_and_celery():
    script = "from boltyard.production import app, celery; print(app.name, celery.main)"

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True
    )

    assert output.split() == ["boltyard", "boltyard"]


def test_the_entry_uses_the_real_senders():
    integrations = load_entry().extensions["integrations"]

    assert isinstance(integrations.email_sender, SmtpEmailSender)
    assert isinstance(integrations.sms_sender, JasminSmsSender)
    assert isinstance(integrations.push_sender, GorushPushSender)


def test_the_entry_uses_the_real_receipt_verifiers():
    verifiers = load_entry().extensions["integrations"].receipt_verifiers

    assert isinstance(verifiers["app_store"], AppStoreVerifier)
    assert isinstance(verifiers["google_play"], GooglePlayVerifier)


def test_a_malformed_private_key_is_named(monkeypatch):
    monkeypatch.setenv("APP_STORE_PRIVATE_KEY", "AuthKey.p8")

    with pytest.raises(SystemExit, match="APP_STORE_PRIVATE_KEY"):
        load_entry()


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_a_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"\n{name}: "):
        load_entry()


def test_an_empty_variable_counts_as_missing(monkeypatch):
    monkeypatch.setenv("SMTP_PASSWORD", "")

    with pytest.raises(SystemExit, match="SMTP_PASSWORD"):
        load_entry()


def test_a_short_secret_key_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-secret")

    with pytest.raises(SystemExit, match="SECRET_KEY") as exception_info:
        load_entry()

    assert "short-secret" not in str(exception_info.value)


def test_the_client_address_is_the_one_that_the_trusted_proxy_appended():
    app = load_entry()
    app.add_url_rule("/address", "address", lambda: request.remote_addr)

    headers = {"X-Forwarded-For": "198.51.100.1, 203.0.113.9"}

    assert app.test_client().get("/address", headers=headers).text == "203.0.113.9"


def test_a_socket_has_the_address_that_the_trusted_proxy_appended():
    app = load_entry()
    app.extensions["socketio"].eio.start_background_task = lambda *_arguments: None

    headers = {"X-Forwarded-For": "198.51.100.1, 203.0.113.9"}
    app.test_client().get("/socket.io/?EIO=4&transport=polling", headers=headers)

    [environ] = app.extensions["socketio"].environ.values()
    assert environ["REMOTE_ADDR"] == "203.0.113.9"


def test_a_trailing_slash_of_the_public_url_is_removed(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://boltyard.example/")

    assert load_entry().extensions["settings"].public_url == "https://boltyard.example"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("MEDIA_URL", "gs://bucket"),
        ("DATABASE_URL", "host=localhost dbname=boltyard"),
        ("REDIS_URL", "localhost:6379"),
        ("JASMIN_PASSWORD", "x" * 17),
    ],
)
def test_an_unsupported_value_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_entry()


def test_an_unconfigured_store_confirms_no_receipt(monkeypatch):
    monkeypatch.delenv("GOOGLE_PLAY_CLIENT_EMAIL")
    monkeypatch.delenv("GOOGLE_PLAY_PRIVATE_KEY")
    verifier = load_entry().extensions["integrations"].receipt_verifiers[Store.GOOGLE_PLAY]

    with pytest.raises(UnconfirmedReceiptError, match="not configured"):
        verifier.verify(Receipt(Store.GOOGLE_PLAY, "token", "featured_7_days"))


def test_only_configured_social_networks_get_a_publisher(monkeypatch):
    monkeypatch.setenv("FACEBOOK_PAGE_ID", "42")
    monkeypatch.setenv("FACEBOOK_PAGE_TOKEN", "page-token")

    assert list(load_entry().extensions["integrations"].social_publishers) == ["facebook"]


def test_a_partly_configured_social_network_names_its_missing_variable(monkeypatch):
    monkeypatch.setenv("FACEBOOK_PAGE_ID", "42")

    with pytest.raises(SystemExit, match="FACEBOOK_PAGE_TOKEN"):
        load_entry()


def list_concrete_classes(base):
    """Return the product's subclasses of `base` that no other class of the product extends."""
    subclasses = [cls for cls in base.__subclasses__() if cls.__module__.startswith("boltyard.")]
    return [cls for subclass in subclasses for cls in list_concrete_classes(subclass)] or [base]


def test_the_configuration_page_lists_exactly_the_variables():
    load_entry()
    expected_names = {
        f"{settings_type.model_config['env_prefix']}{field_name.upper()}"
        for settings_type in list_concrete_classes(BaseSettings)
        for field_name in settings_type.model_fields
    }

    first_cells = re.findall(r"^\|([^|]+)\|", CONFIGURATION_PAGE_PATH.read_text(), re.MULTILINE)
    documented_names = set(re.findall(r"`(?!AWS_)([A-Z0-9_]+)`", "".join(first_cells)))

    assert documented_names == expected_names
