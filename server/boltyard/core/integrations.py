"""Interfaces of the external services. Each entry point supplies the implementations."""

from dataclasses import dataclass
from typing import Protocol

from flask import current_app


class RetryableDeliveryError(Exception):
    """The service is unreachable or overloaded; the same request can succeed later."""


class PermanentDeliveryError(Exception):
    """The service refused the request; repeating it cannot succeed."""


class EmailSender(Protocol):
    def send(self, address: str, subject: str, body: str) -> None: ...


class SmsSender(Protocol):
    def send(self, phone: str, body: str) -> None: ...


@dataclass(frozen=True)
class Integrations:
    email_sender: EmailSender
    sms_sender: SmsSender


def get_integrations() -> Integrations:
    integrations: Integrations = current_app.extensions["integrations"]
    return integrations
