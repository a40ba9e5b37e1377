import uuid
from datetime import datetime

from pydantic import Field

from boltyard.billing.models import PurchaseStatus
from boltyard.billing.products import FeatureProductId
from boltyard.core.receipts import Store
from boltyard.core.schemas import RequestModel, ResponseModel


class FeaturePurchaseCreation(RequestModel):
    product_id: FeatureProductId


class ReceiptSubmission(RequestModel):
    store: Store
    # The pattern keeps the value within one segment of the store's URL.
    transaction_id: str = Field(max_length=1000, pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]*$")


class CreditApplication(RequestModel):
    listing_id: uuid.UUID


class FeaturePurchaseDetail(ResponseModel):
    id: uuid.UUID
    listing_id: uuid.UUID
    product_id: str
    days: int
    status: PurchaseStatus
    is_credit: bool
    featured_until: datetime | None
    created_at: datetime


class FeatureCreditList(ResponseModel):
    items: list[FeaturePurchaseDetail]
