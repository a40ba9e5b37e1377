"""The store calls that remain after a receipt was submitted."""

import logging
import uuid

from celery import shared_task
from sqlalchemy import select

from boltyard.billing.models import FeaturePurchase, PurchaseStatus
from boltyard.billing.verification import verify_receipt
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.integrations import get_integrations
from boltyard.core.jobs import requeue_rows
from boltyard.core.receipts import Receipt, UnconfirmedReceiptError

logger = logging.getLogger(__name__)


def acknowledge_receipt(purchase: FeaturePurchase, receipt: Receipt) -> None:
    try:
        get_integrations().receipt_verifiers[receipt.store].acknowledge(receipt)
    except UnconfirmedReceiptError as error:
        logger.warning("Acknowledgement of purchase %s will be retried: %s", purchase.id, error)
        return
    purchase.retry_until = None
    db.session.commit()


@shared_task
def process_purchase(purchase_id: uuid.UUID) -> None:
    purchase = db.session.get_one(FeaturePurchase, purchase_id)
    if purchase.receipt is None or purchase.retry_until is None:
        return
    if purchase.status is PurchaseStatus.VERIFIED:
        acknowledge_receipt(purchase, purchase.receipt)
    else:
        verify_receipt(purchase, purchase.receipt)


@shared_task
def requeue_unfinished_purchases() -> None:
    statement = select(FeaturePurchase.id).where(FeaturePurchase.retry_until > get_current_time())
    requeue_rows(process_purchase, statement)
