"""Configuration, read from environment variables with the upper-cased field names."""

import os

from flask import current_app
from pydantic import Field, NonNegativeInt, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import URL, make_url


class Settings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")
    # Connections of one process.
    database_pool_size: PositiveInt = 15
    # 0 disables it. Migrations and the worker are exempt.
    statement_timeout_seconds: NonNegativeInt = 10
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: SecretStr = Field(min_length=32)
    # Origin of this server as phones and browsers address it.
    public_url: str = Field(pattern=r"^https?://[^/]+/?$")
    # A directory, or s3://bucket/prefix.
    media_url: str = Field(pattern=r"^(s3://.+|[^:]+)$")
    # Named in the terms of use and the privacy policy.
    operator_name: str = Field(min_length=1)
    contact_email: str = Field(min_length=1)
    # The iOS bundle identifier and Android package name.
    application_id: str = "com.boltyard.app"
    # Without these two, an https link opens the web page instead of the app.
    apple_team_id: str = ""
    # SHA-256 fingerprints of the signing certificates, separated by commas.
    android_certificate_fingerprints: str = ""
    # The app's store pages, linked from the public pages.
    ios_download_url: str = ""
    android_download_url: str = ""
    # Words and phrases, separated by commas. A listing or review that contains one is reported.
    moderation_terms: str = ""

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.removesuffix("/")

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @property
    def redis_key_prefix(self) -> str:
        """Separates the keys and queues of environments that share one Redis server."""
        return f"{self.sqlalchemy_url.database}:"


def is_configured(settings_type: type[BaseSettings]) -> bool:
    """For an optional service. One required variable is enough; loading names the missing ones."""
    prefix = settings_type.model_config["env_prefix"]
    names = (name for name, field in settings_type.model_fields.items() if field.is_required())
    return any(os.environ.get(f"{prefix}{name.upper()}") for name in names)


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
