"""Defaults that work against a local PostgreSQL and Redis, overridden by the root .env file."""

from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from boltyard.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    database_url: str = "postgresql:///boltyard_dev"
    test_database_url: str = "postgresql:///boltyard_test"
    redis_url: str = "redis://localhost:6379/0"
    secret_key: SecretStr = SecretStr("development-secret-key-for-local-use-only")
    public_url: str = "http://localhost:8000"
    operator_name: str = "the operator of this development server"
    contact_email: str = "contact@example.com"
    moderation_terms: str = "western union, gift card, odometer rollback"
    media_url: str = str(SERVER_DIRECTORY / "var" / "media")
