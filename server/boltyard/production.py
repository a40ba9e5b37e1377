"""The production entry: `app` for gunicorn and the flask command, `celery` for worker and beat."""

from typing import Literal, TypeVar

from flask import Flask
from flask_mail import Mail
from pydantic import NonNegativeInt, ValidationError
from pydantic_settings import BaseSettings
from werkzeug.middleware.proxy_fix import ProxyFix

from boltyard.accounts.jasmin import JasminSettings, JasminSmsSender
from boltyard.accounts.smtp import SmtpEmailSender, SmtpSettings
from boltyard.app import create_app
from boltyard.billing.app_store import AppStoreSettings, AppStoreVerifier
from boltyard.billing.google_play import GooglePlaySettings, GooglePlayVerifier
from boltyard.billing.unconfigured import UnconfiguredStoreVerifier
from boltyard.core.integrations import Integrations
from boltyard.core.log_format import configure_logging
from boltyard.core.receipts import ReceiptVerifier, Store
from boltyard.core.settings import Settings, is_configured
from boltyard.notifications.gorush import GorushPushSender, GorushSettings
from boltyard.social.publishers.registry import create_social_publishers

SettingsType = TypeVar("SettingsType", bound=BaseSettings)


class ProductionSettings(Settings):
    # Proxies in front of this server that append to X-Forwarded-For. It has no default: too few
    # makes all clients share one rate limit, and too many lets a client forge its address.
    trusted_proxy_count: NonNegativeInt
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit naming each missing, empty or invalid variable."""
    try:
        return settings_type(_env_ignore_empty=True)
    except ValidationError as error:
        prefix = settings_type.model_config.get("env_prefix", "")
        lines = [f"{prefix}{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        # The ValidationError is dropped because its text quotes the values, secrets included.
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None


def create_receipt_verifiers() -> dict[Store, ReceiptVerifier]:
    verifiers: dict[Store, ReceiptVerifier] = dict.fromkeys(Store, UnconfiguredStoreVerifier())
    if is_configured(AppStoreSettings):
        verifiers[Store.APP_STORE] = AppStoreVerifier(load_settings(AppStoreSettings))
    if is_configured(GooglePlaySettings):
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(load_settings(GooglePlaySettings))
    return verifiers


def create_integrations() -> Integrations:
    return Integrations(
        email_sender=SmtpEmailSender(load_settings(SmtpSettings)),
        sms_sender=JasminSmsSender(load_settings(JasminSettings)),
        receipt_verifiers=create_receipt_verifiers(),
        push_sender=GorushPushSender(load_settings(GorushSettings)),
        social_publishers=create_social_publishers(load_settings),
    )


def create_production_app() -> Flask:
    settings = load_settings(ProductionSettings)
    configure_logging(settings.log_level)
    app = create_app(settings, create_integrations())
    Mail(app)
    proxy_count = settings.trusted_proxy_count
    # This wraps the Socket.IO middleware, so sockets get the client's address too.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


app = create_production_app()
celery = app.extensions["celery"]
