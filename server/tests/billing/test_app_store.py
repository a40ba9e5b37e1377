import uuid

import jwt
import pytest

from boltyard.billing.app_store import AppStoreSettings, AppStoreVerifier
from boltyard.core.receipts import (
    InvalidReceiptError,
    PaidTransaction,
    Receipt,
    Store,
    UnconfirmedReceiptError,
)
from tests.billing.keys import APP_STORE_KEY, encode_pem

SIGNING_KEY = jwt.Key.load(APP_STORE_KEY, "ES256")
PUBLIC_KEY = jwt.Key.load(APP_STORE_KEY.public_key(), "ES256")
PURCHASE_ID = uuid.uuid4()
RECEIPT = Receipt(Store.APP_STORE, "2000000123", "featured_7_days")
PRODUCTION_PATH = "/production/inApps/v1/transactions/2000000123"
SANDBOX_PATH = "/sandbox/inApps/v1/transactions/2000000123"
NOT_FOUND_REPLY = {"errorCode": 4040010, "errorMessage": "Transaction id not found."}


def build_reply(**overrides):
    info = {
        "transactionId": "2000000123",
        "bundleId": "com.boltyard.app",
        "productId": "featured_30_days",
        "appAccountToken": str(PURCHASE_ID),
        "quantity": 1,
        "type": "Consumable",
    }
    return {"signedTransactionInfo": jwt.encode(info | overrides, SIGNING_KEY, "ES256")}


@pytest.fixture
def verify_receipt(httpserver):
    def verify(**overrides):
        values = {
            "private_key": encode_pem(APP_STORE_KEY),
            "issuer_id": "issuer",
            "key_id": "KEY123",
            "url": httpserver.url_for("/production"),
            "sandbox_url": httpserver.url_for("/sandbox"),
        }
        return AppStoreVerifier(AppStoreSettings(**values | overrides)).verify(RECEIPT)

    return verify


def test_the_transaction_is_read_from_the_reply(httpserver, verify_receipt):
    httpserver.expect_request(PRODUCTION_PATH).respond_with_json(build_reply())

    assert verify_receipt() == PaidTransaction(PURCHASE_ID, "featured_30_days")


def test_the_request_is_signed_with_the_key(httpserver, verify_receipt):
    httpserver.expect_request(PRODUCTION_PATH).respond_with_json(build_reply())

    verify_receipt()

    token = httpserver.log[0][0].authorization.token
    claims = jwt.decode(token, PUBLIC_KEY, ["ES256"], audience="appstoreconnect-v1")
    assert (claims["iss"], claims["bid"]) == ("issuer", "com.boltyard.app")
    assert jwt.get_unverified_header(token)["kid"] == "KEY123"


@pytest.mark.parametrize(
    "overrides",
    [{"bundleId": "com.example"}, {"revocationDate": 1799620000000}, {"transactionId": "1"}],
)
def test_a_foreign_or_refunded_transaction_is_invalid(httpserver, verify_receipt, overrides):
    httpserver.expect_request(PRODUCTION_PATH).respond_with_json(build_reply(**overrides))

    with pytest.raises(InvalidReceiptError):
        verify_receipt()


@pytest.mark.parametrize(
    ("error_code", "expected_error"),
    [
        (4000006, InvalidReceiptError),
        (4040010, InvalidReceiptError),
        (4040002, UnconfirmedReceiptError),
        (4040004, UnconfirmedReceiptError),
        (4040006, UnconfirmedReceiptError),
        (4290000, UnconfirmedReceiptError),
        (5000001, UnconfirmedReceiptError),
    ],
)
def test_a_failure_is_classified_by_its_error_code(
    httpserver, verify_receipt, error_code, expected_error
):
    status = error_code // 10_000
    httpserver.expect_request(PRODUCTION_PATH).respond_with_json({"errorCode": error_code}, status)

    with pytest.raises(expected_error):
        verify_receipt()


def test_a_sandbox_transaction_is_invalid_by_default(httpserver, verify_receipt):
    httpserver.expect_request(PRODUCTION_PATH).respond_with_json(NOT_FOUND_REPLY, 404)
    httpserver.expect_request(SANDBOX_PATH).respond_with_json(build_reply())

    with pytest.raises(InvalidReceiptError):
        verify_receipt()


@pytest.mark.parametrize(("body", "status"), [('{"errorCode": 4040010}', 404), ("", 401)])
def test_a_setting_accepts_sandbox_transactions(httpserver, verify_receipt, body, status):
    httpserver.expect_request(PRODUCTION_PATH).respond_with_data(body, status)
    httpserver.expect_request(SANDBOX_PATH).respond_with_json(build_reply())

    assert verify_receipt(accept_test_purchases=True).purchase_id == PURCHASE_ID


def test_refused_credentials_do_not_invalidate_the_receipt(httpserver, verify_receipt):
    httpserver.expect_request(PRODUCTION_PATH).respond_with_data("Unauthenticated", 401)
    httpserver.expect_request(SANDBOX_PATH).respond_with_json(NOT_FOUND_REPLY, 404)

    with pytest.raises(UnconfirmedReceiptError, match="401"):
        verify_receipt(accept_test_purchases=True)


def test_a_timeout_is_retryable(verify_receipt, unresponsive_url):
    with pytest.raises(UnconfirmedReceiptError, match="Timeout"):
        verify_receipt(url=unresponsive_url, timeout_seconds=0.05)


@pytest.mark.parametrize("reply", [{"signedTransactionInfo": ""}, build_reply(productId=None)])
def test_a_malformed_transaction_is_retryable(httpserver, verify_receipt, reply):
    httpserver.expect_request(PRODUCTION_PATH).respond_with_json(reply)

    with pytest.raises(UnconfirmedReceiptError, match="signedTransactionInfo"):
        verify_receipt()
