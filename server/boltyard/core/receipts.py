"""The interface of the app stores' purchase APIs."""

import uuid
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class InvalidReceiptError(Exception):
    """The store has no paid transaction for the receipt; a retry cannot succeed."""


class UnconfirmedReceiptError(Exception):
    """The store is unavailable or the payment is incomplete; a retry can succeed."""


@dataclass(frozen=True)
class Receipt:
    """The client's claim. On Google Play, `transaction_id` is the purchase token."""

    store: Store
    transaction_id: str
    product_id: str


@dataclass(frozen=True)
class PaidTransaction:
    """The store's record. `purchase_id` is the id that the app attached to the payment."""

    purchase_id: uuid.UUID | None
    product_id: str
    quantity: int = 1


class ReceiptVerifier(Protocol):
    def verify(self, receipt: Receipt) -> PaidTransaction:
        """Raises InvalidReceiptError or UnconfirmedReceiptError."""

    def acknowledge(self, receipt: Receipt) -> None:
        """Report the delivery to the store. Raises UnconfirmedReceiptError."""
