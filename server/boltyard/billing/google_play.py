"""The ReceiptVerifier for Android: purchases.products of the Google Play Developer API."""

import uuid
from dataclasses import dataclass
from enum import IntEnum
from http import HTTPStatus

import httpx
from pydantic_settings import SettingsConfigDict

from boltyard.billing.store_client import (
    StoreReply,
    StoreSettings,
    parse_reply,
    require_success,
    send_request,
    sign_token,
)
from boltyard.core.receipts import (
    InvalidReceiptError,
    PaidTransaction,
    Receipt,
    UnconfirmedReceiptError,
)

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
TEST_PURCHASE_TYPE = 0
# 404 is excluded, because a wrong package name also causes it.
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.GONE}


class GooglePlaySettings(StoreSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_PLAY_")

    # The service account's address.
    client_email: str
    package_name: str = "com.boltyard.app"
    url: str = "https://androidpublisher.googleapis.com"
    token_url: str = "https://oauth2.googleapis.com/token"


class PurchaseState(IntEnum):
    PURCHASED = 0
    CANCELED = 1
    PENDING = 2


class TokenReply(StoreReply):
    access_token: str


class ProductPurchase(StoreReply):
    purchase_state: PurchaseState
    purchase_type: int | None = None
    product_id: str | None = None
    quantity: int = 1
    obfuscated_external_profile_id: str = ""


def parse_purchase_id(text: str) -> uuid.UUID:
    try:
        return uuid.UUID(text)
    except ValueError as error:
        raise InvalidReceiptError("obfuscatedExternalProfileId is not a UUID") from error


@dataclass(frozen=True)
class GooglePlayVerifier:
    settings: GooglePlaySettings

    def verify(self, receipt: Receipt) -> PaidTransaction:
        purchase = self.fetch_purchase(receipt)
        if purchase.purchase_state is PurchaseState.PENDING:
            raise UnconfirmedReceiptError("The payment is pending")
        if purchase.purchase_state is PurchaseState.CANCELED:
            raise InvalidReceiptError("The purchase was canceled")
        if purchase.purchase_type == TEST_PURCHASE_TYPE and not self.settings.accept_test_purchases:
            raise InvalidReceiptError("Test purchases are not accepted")
        purchase_id = parse_purchase_id(purchase.obfuscated_external_profile_id)
        # The reply can omit productId; Google refuses a token of another product than the URL's.
        product_id = purchase.product_id or receipt.product_id
        return PaidTransaction(purchase_id, product_id, purchase.quantity)

    def acknowledge(self, receipt: Receipt) -> None:
        """Prevents the refund that follows if the app does not consume the purchase in 3 days."""
        response = self.request_purchase("POST", receipt, ":acknowledge")
        # A purchase that the app has consumed is refused, and needs no acknowledgement.
        if response.status_code not in INVALID_TOKEN_STATUSES:
            require_success(response)

    def fetch_purchase(self, receipt: Receipt) -> ProductPurchase:
        response = self.request_purchase("GET", receipt)
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Google Play replied {response.status_code}")
        return parse_reply(response, ProductPurchase)

    def request_purchase(self, method: str, receipt: Receipt, suffix: str = "") -> httpx.Response:
        url = (
            f"{self.settings.url}/androidpublisher/v3/applications/{self.settings.package_name}"
            f"/purchases/products/{receipt.product_id}/tokens/{receipt.transaction_id}{suffix}"
        )
        headers = {"Authorization": f"Bearer {self.fetch_access_token()}"}
        return send_request(self.settings, method, url, headers=headers)

    def fetch_access_token(self) -> str:
        settings = self.settings
        claims = {"iss": settings.client_email, "scope": SCOPE, "aud": settings.token_url}
        form = {"grant_type": GRANT_TYPE, "assertion": sign_token(settings, "RS256", claims)}
        response = send_request(settings, "POST", settings.token_url, data=form)
        return parse_reply(response, TokenReply).access_token
