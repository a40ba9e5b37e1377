"""Implementations of the external services that only write to the outbox."""

from dataclasses import dataclass

from boltyard.core.integrations import Integrations
from boltyard.core.receipts import Store
from dev.fake_receipts import FakeReceiptVerifier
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


def create_fake_integrations(outbox: Outbox) -> Integrations:
    return Integrations(
        email_sender=FakeEmailSender(outbox),
        sms_sender=FakeSmsSender(outbox),
        receipt_verifiers=dict.fromkeys(Store, FakeReceiptVerifier()),
    )
