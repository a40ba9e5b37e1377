"""The verifier of the receipts that test/fakeBilling.ts issues."""

import re
import uuid

from boltyard.core.receipts import (
    InvalidReceiptError,
    PaidTransaction,
    Receipt,
    UnconfirmedReceiptError,
)

TRANSACTION_ID_PATTERN = re.compile(
    r"(?P<state>paid|pending)\.(?P<product_id>\w+)\.(?P<purchase_id>[0-9a-f-]{36})"
)


class FakeReceiptVerifier:
    def verify(self, receipt: Receipt) -> PaidTransaction:
        match = TRANSACTION_ID_PATTERN.fullmatch(receipt.transaction_id)
        if match is None:
            raise InvalidReceiptError(f"Unknown transaction {receipt.transaction_id}")
        if match["state"] == "pending":
            raise UnconfirmedReceiptError("The payment is pending")
        return PaidTransaction(uuid.UUID(match["purchase_id"]), match["product_id"])

    def acknowledge(self, receipt: Receipt) -> None:
        """The fake store never refunds."""
