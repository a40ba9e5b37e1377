"""Receipt verification. No row is locked while a store is called."""

import logging
from datetime import timedelta
from http import HTTPStatus

from boltyard.billing.models import FeaturePurchase, PurchaseStatus
from boltyard.billing.products import PRODUCT_DAYS
from boltyard.billing.schemas import ReceiptSubmission
from boltyard.billing.service import extend_featured_period, lock_purchase
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.errors import ApiError
from boltyard.core.integrations import get_integrations
from boltyard.core.receipts import (
    InvalidReceiptError,
    PaidTransaction,
    Receipt,
    UnconfirmedReceiptError,
)
from boltyard.listings.locking import lock_listing
from boltyard.listings.models import ListingStatus

logger = logging.getLogger(__name__)

RETRY_PERIOD = timedelta(days=7)


def fetch_paid_transaction(purchase: FeaturePurchase, receipt: Receipt) -> PaidTransaction:
    transaction = get_integrations().receipt_verifiers[receipt.store].verify(receipt)
    if transaction.purchase_id != purchase.id:
        raise InvalidReceiptError(f"The transaction belongs to purchase {transaction.purchase_id}")
    if transaction.product_id not in PRODUCT_DAYS:
        raise InvalidReceiptError(f"Unknown product {transaction.product_id}")
    return transaction


def record_receipt(purchase: FeaturePurchase, receipt: Receipt, status: PurchaseStatus) -> None:
    purchase.store = receipt.store
    purchase.store_transaction_id = receipt.transaction_id
    purchase.status = status
    purchase.retry_until = get_current_time() + RETRY_PERIOD


def grant_purchase(
    purchase: FeaturePurchase, receipt: Receipt, transaction: PaidTransaction
) -> None:
    """The purchase remains a credit if its listing is no longer active."""
    lock_purchase(purchase.id, purchase.user_id)
    if purchase.status is PurchaseStatus.VERIFIED:
        return
    record_receipt(purchase, receipt, PurchaseStatus.VERIFIED)
    purchase.product_id = transaction.product_id
    purchase.days = PRODUCT_DAYS[transaction.product_id] * transaction.quantity
    listing = lock_listing(purchase.listing_id)
    if listing.status is ListingStatus.ACTIVE:
        extend_featured_period(listing, purchase)


def reject_purchase(purchase: FeaturePurchase, receipt: Receipt) -> None:
    lock_purchase(purchase.id, purchase.user_id)
    if purchase.status is PurchaseStatus.PENDING and purchase.receipt == receipt:
        purchase.status = PurchaseStatus.REJECTED
        purchase.retry_until = None


def verify_receipt(purchase: FeaturePurchase, receipt: Receipt) -> None:
    try:
        grant_purchase(purchase, receipt, fetch_paid_transaction(purchase, receipt))
    except UnconfirmedReceiptError as error:
        logger.warning("Verification of purchase %s will be retried: %s", purchase.id, error)
    except InvalidReceiptError as error:
        logger.warning("The receipt of purchase %s is invalid: %s", purchase.id, error)
        reject_purchase(purchase, receipt)
    db.session.commit()


def submit_receipt(purchase: FeaturePurchase, submission: ReceiptSubmission) -> FeaturePurchase:
    """The caller holds the row lock. A rejected purchase accepts another receipt."""
    receipt = Receipt(submission.store, submission.transaction_id, purchase.product_id)
    if purchase.status is not PurchaseStatus.VERIFIED:
        # Committed first, so that beat completes the purchase if this process ends.
        record_receipt(purchase, receipt, PurchaseStatus.PENDING)
        db.session.commit()
        verify_receipt(purchase, receipt)
    is_other_receipt = purchase.store_transaction_id != receipt.transaction_id
    if purchase.status is PurchaseStatus.REJECTED or is_other_receipt:
        message = f"The receipt is not valid for purchase {purchase.id}"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "purchase_rejected", message)
    return purchase
