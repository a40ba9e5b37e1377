"""The ReceiptVerifier for iOS: Get Transaction Info of the App Store Server API."""

import uuid
from dataclasses import dataclass
from http import HTTPStatus

import httpx
import jwt
from pydantic import ValidationError
from pydantic_settings import SettingsConfigDict

from boltyard.billing.store_client import (
    StoreReply,
    StoreSettings,
    parse_reply,
    send_request,
    sign_token,
)
from boltyard.core.http_client import parse_body
from boltyard.core.receipts import (
    InvalidReceiptError,
    PaidTransaction,
    Receipt,
    UnconfirmedReceiptError,
)

# InvalidTransactionIdError and TransactionIdNotFoundError.
UNKNOWN_TRANSACTION_ERROR_CODES = {4000006, 4040010}


class AppStoreSettings(StoreSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    issuer_id: str
    key_id: str
    bundle_id: str = "com.boltyard.app"
    url: str = "https://api.storekit.apple.com"
    sandbox_url: str = "https://api.storekit-sandbox.apple.com"


class ErrorReply(StoreReply):
    error_code: int


class TransactionReply(StoreReply):
    signed_transaction_info: str


class TransactionInfo(StoreReply):
    transaction_id: str
    bundle_id: str
    product_id: str
    quantity: int = 1
    app_account_token: uuid.UUID | None = None
    revocation_date: int | None = None


def is_unknown_transaction(response: httpx.Response) -> bool:
    reply = parse_body(response, ErrorReply)
    return reply is not None and reply.error_code in UNKNOWN_TRANSACTION_ERROR_CODES


def decode_transaction(response: httpx.Response) -> TransactionInfo:
    """TLS authenticates this reply, so the signature of its payload needs no second check."""
    if is_unknown_transaction(response):
        raise InvalidReceiptError("The App Store has no such transaction")
    token = parse_reply(response, TransactionReply).signed_transaction_info
    try:
        claims = jwt.decode(token, options={"verify_signature": False})
        return TransactionInfo.model_validate(claims)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise UnconfirmedReceiptError("signedTransactionInfo is not a transaction") from error


@dataclass(frozen=True)
class AppStoreVerifier:
    settings: AppStoreSettings

    def verify(self, receipt: Receipt) -> PaidTransaction:
        info = self.fetch_transaction(receipt.transaction_id)
        if info.bundle_id != self.settings.bundle_id:
            raise InvalidReceiptError(f"The transaction belongs to bundle {info.bundle_id}")
        if info.transaction_id != receipt.transaction_id:
            raise InvalidReceiptError(f"The transaction has id {info.transaction_id}")
        if info.revocation_date is not None:
            raise InvalidReceiptError("The transaction was refunded")
        return PaidTransaction(info.app_account_token, info.product_id, info.quantity)

    def acknowledge(self, receipt: Receipt) -> None:
        """The App Store needs no acknowledgement from the server."""

    def fetch_transaction(self, transaction_id: str) -> TransactionInfo:
        response = self.request_transaction(self.settings.url, transaction_id)
        # Production answers 401 until the app's first release.
        is_unauthorized = response.status_code == HTTPStatus.UNAUTHORIZED
        if self.settings.accept_test_purchases and (
            is_unauthorized or is_unknown_transaction(response)
        ):
            sandbox_response = self.request_transaction(self.settings.sandbox_url, transaction_id)
            # After a 401, absence from the sandbox does not prove absence from production.
            if sandbox_response.is_success or not is_unauthorized:
                response = sandbox_response
        return decode_transaction(response)

    def request_transaction(self, base_url: str, transaction_id: str) -> httpx.Response:
        settings = self.settings
        claims = {"iss": settings.issuer_id, "aud": "appstoreconnect-v1", "bid": settings.bundle_id}
        token = sign_token(settings, "ES256", claims, kid=settings.key_id)
        url = f"{base_url}/inApps/v1/transactions/{transaction_id}"
        return send_request(settings, "GET", url, headers={"Authorization": f"Bearer {token}"})
