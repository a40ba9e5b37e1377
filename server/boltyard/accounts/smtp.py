"""The EmailSender of production: Flask-Mail over SMTP. The application needs `Mail(app)`."""

import smtplib
import ssl
from contextlib import suppress
from dataclasses import dataclass
from typing import Literal

from flask import current_app
from flask_mail import Connection, Message
from pydantic import PositiveFloat, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from boltyard.core.integrations import PermanentDeliveryError, RetryableDeliveryError

MIN_PERMANENT_REPLY_CODE = 500


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    # "starttls" upgrades a plain connection (port 587); "tls" is encrypted from the start (465).
    encryption: Literal["starttls", "tls"] = "starttls"
    username: str
    password: SecretStr
    # The From header, such as "Boltyard <no-reply@example.com>".
    sender: str
    timeout_seconds: PositiveFloat = 10


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any certificate and has no timeout."""

    def __init__(self, settings: SmtpSettings) -> None:
        super().__init__(current_app.extensions["mail"])
        self.settings = settings

    def __exit__(self, *_exception_info: object) -> None:
        """A failed QUIT must not repeat an accepted message or hide the reply to a refused one."""
        if self.host is not None:
            with suppress(OSError):
                self.host.quit()
            self.host.close()

    def configure_host(self) -> smtplib.SMTP:
        host = self.open_encrypted_host()
        host.login(self.settings.username, self.settings.password.get_secret_value())
        return host

    def open_encrypted_host(self) -> smtplib.SMTP:
        name, port, timeout = self.settings.host, self.settings.port, self.settings.timeout_seconds
        context = ssl.create_default_context()
        if self.settings.encryption == "tls":
            return smtplib.SMTP_SSL(name, port, timeout=timeout, context=context)
        host = smtplib.SMTP(name, port, timeout=timeout)
        host.starttls(context=context)
        return host


def convert_reply_code(reply_code: int) -> Exception:
    """The reply's text is left out, because it can quote the recipient's address."""
    message = f"The SMTP server replied {reply_code}"
    if reply_code >= MIN_PERMANENT_REPLY_CODE:
        return PermanentDeliveryError(message)
    return RetryableDeliveryError(message)


@dataclass(frozen=True)
class SmtpEmailSender:
    settings: SmtpSettings

    def send(self, address: str, subject: str, body: str) -> None:
        message = Message(subject, [address], body, sender=self.settings.sender)
        try:
            with VerifiedConnection(self.settings) as connection:
                connection.send(message)
        except smtplib.SMTPRecipientsRefused as error:
            reply_code = max(code for code, _text in error.recipients.values())
            raise convert_reply_code(reply_code) from error
        except smtplib.SMTPResponseException as error:
            raise convert_reply_code(error.smtp_code) from error
        except OSError as error:
            raise RetryableDeliveryError(f"The SMTP connection failed: {error}") from error
