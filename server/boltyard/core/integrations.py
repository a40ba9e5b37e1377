"""Interfaces of the external services. Each entry point supplies the implementations."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from flask import current_app

from boltyard.core.receipts import ReceiptVerifier, Store


class RetryableDeliveryError(Exception):
    """The service is unreachable or overloaded; the same request can succeed later."""


class PermanentDeliveryError(Exception):
    """The service refused the request; repeating it cannot succeed."""


class EmailSender(Protocol):
    def send(self, address: str, subject: str, body: str) -> None: ...


class SmsSender(Protocol):
    def send(self, phone: str, body: str) -> None: ...


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class DeviceToken:
    value: str
    platform: PushPlatform


class PushSender(Protocol):
    def send(
        self, tokens: Sequence[DeviceToken], title: str, body: str, data: Mapping[str, str]
    ) -> list[DeviceToken]:
        """Return the tokens that the push provider reports as no longer valid."""


class SocialNetwork(StrEnum):
    FACEBOOK = "facebook"
    X = "x"
    TUMBLR = "tumblr"
    PINTEREST = "pinterest"


@dataclass(frozen=True)
class SocialPost:
    title: str
    summary: str
    link: str
    image_url: str


class SocialPublisher(Protocol):
    @property
    def daily_cap(self) -> int: ...

    def publish(self, post: SocialPost) -> str:
        """Return the network's identifier of the new post."""


@dataclass(frozen=True)
class Integrations:
    email_sender: EmailSender
    sms_sender: SmsSender
    receipt_verifiers: Mapping[Store, ReceiptVerifier]
    push_sender: PushSender
    # Only the configured networks.
    social_publishers: Mapping[SocialNetwork, SocialPublisher]


def get_integrations() -> Integrations:
    integrations: Integrations = current_app.extensions["integrations"]
    return integrations
