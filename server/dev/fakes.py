"""Implementations of the external services that only write to the outbox."""

import json
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from boltyard.core.integrations import DeviceToken, Integrations
from boltyard.core.receipts import Store
from dev.fake_receipts import FakeReceiptVerifier
from dev.fake_social import create_fake_social_publishers
from dev.outbox import Outbox


@dataclass
class FakeEmailSender:
    outbox: Outbox

    def send(self, address: str, subject: str, body: str) -> None:
        self.outbox.record_message("email", address, f"{subject}\n\n{body}")


@dataclass
class FakeSmsSender:
    outbox: Outbox

    def send(self, phone: str, body: str) -> None:
        self.outbox.record_message("sms", phone, body)


@dataclass
class FakePushSender:
    outbox: Outbox

    def send(
        self, tokens: Sequence[DeviceToken], title: str, body: str, data: Mapping[str, str]
    ) -> list[DeviceToken]:
        for token in tokens:
            self.outbox.record_message("push", token.value, f"{title}\n{body}\n{json.dumps(data)}")
        return []


def create_fake_integrations(outbox: Outbox) -> Integrations:
    return Integrations(
        email_sender=FakeEmailSender(outbox),
        sms_sender=FakeSmsSender(outbox),
        receipt_verifiers=dict.fromkeys(Store, FakeReceiptVerifier()),
        push_sender=FakePushSender(outbox),
        social_publishers=create_fake_social_publishers(outbox),
    )
