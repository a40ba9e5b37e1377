"""The ReceiptVerifier of a store in which the operator sells nothing."""

from boltyard.core.receipts import PaidTransaction, Receipt, UnconfirmedReceiptError


class UnconfiguredStoreVerifier:
    """A purchase stays pending, so that it completes if the operator then adds the store's key."""

    def verify(self, receipt: Receipt) -> PaidTransaction:
        raise UnconfirmedReceiptError(f"Store {receipt.store} is not configured")

    def acknowledge(self, receipt: Receipt) -> None:
        raise UnconfirmedReceiptError(f"Store {receipt.store} is not configured")
