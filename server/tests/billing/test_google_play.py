import uuid

import jwt
import pytest

from boltyard.billing.google_play import GooglePlaySettings, GooglePlayVerifier
from boltyard.core.receipts import (
    InvalidReceiptError,
    PaidTransaction,
    Receipt,
    Store,
    UnconfirmedReceiptError,
)
from tests.billing.keys import GOOGLE_PLAY_KEY, encode_pem

PUBLIC_KEY = jwt.Key.load(GOOGLE_PLAY_KEY.public_key(), "RS256")
PURCHASE_ID = uuid.uuid4()
RECEIPT = Receipt(Store.GOOGLE_PLAY, "abc.AO-J1_x", "featured_7_days")
PURCHASE_PATH = (
    "/androidpublisher/v3/applications/com.boltyard.app"
    "/purchases/products/featured_7_days/tokens/abc.AO-J1_x"
)
PURCHASE = {"purchaseState": 0, "obfuscatedExternalProfileId": str(PURCHASE_ID)}
AUTHORIZATION = {"Authorization": "Bearer access-token"}


@pytest.fixture
def create_verifier(httpserver):
    httpserver.expect_request("/token", "POST").respond_with_json({"access_token": "access-token"})
    values = {
        # Written as in the service account's JSON file.
        "private_key": encode_pem(GOOGLE_PLAY_KEY).replace("\n", "\\n"),
        "client_email": "billing@boltyard.example",
        "url": httpserver.url_for("").rstrip("/"),
        "token_url": httpserver.url_for("/token"),
    }
    return lambda **overrides: GooglePlayVerifier(GooglePlaySettings(**values | overrides))


@pytest.fixture
def purchase_request(httpserver):
    return httpserver.expect_request(PURCHASE_PATH, "GET", headers=AUTHORIZATION)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, PaidTransaction(PURCHASE_ID, "featured_7_days")),
        ({"productId": "featured_30_days"}, PaidTransaction(PURCHASE_ID, "featured_30_days")),
        ({"quantity": 2}, PaidTransaction(PURCHASE_ID, "featured_7_days", 2)),
    ],
)
def test_the_transaction_is_read_from_the_reply(
    create_verifier, purchase_request, fields, expected
):
    purchase_request.respond_with_json(PURCHASE | fields)

    assert create_verifier().verify(RECEIPT) == expected


def test_the_access_token_is_requested_with_a_signed_assertion(httpserver, create_verifier):
    create_verifier().fetch_access_token()

    assertion = httpserver.log[0][0].form["assertion"]
    audience = httpserver.url_for("/token")
    claims = jwt.decode(assertion, PUBLIC_KEY, ["RS256"], audience=audience)
    assert claims["iss"] == "billing@boltyard.example"
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


@pytest.mark.parametrize(
    ("fields", "status", "expected_error"),
    [
        ({"purchaseState": 1}, 200, InvalidReceiptError),
        ({"purchaseType": 0}, 200, InvalidReceiptError),
        ({"obfuscatedExternalProfileId": "other"}, 200, InvalidReceiptError),
        ({}, 400, InvalidReceiptError),
        ({}, 410, InvalidReceiptError),
        ({"purchaseState": 2}, 200, UnconfirmedReceiptError),
        ({"purchaseState": None}, 200, UnconfirmedReceiptError),
        ({}, 401, UnconfirmedReceiptError),
        ({}, 429, UnconfirmedReceiptError),
        ({}, 503, UnconfirmedReceiptError),
    ],
)
def test_a_failure_is_classified(create_verifier, purchase_request, fields, status, expected_error):
    purchase_request.respond_with_json(PURCHASE | fields, status)

    with pytest.raises(expected_error):
        create_verifier().verify(RECEIPT)


def test_a_setting_accepts_test_purchases(create_verifier, purchase_request):
    purchase_request.respond_with_json(PURCHASE | {"purchaseType": 0})

    assert create_verifier(accept_test_purchases=True).verify(RECEIPT).purchase_id == PURCHASE_ID


def test_refused_credentials_do_not_invalidate_the_receipt(httpserver, create_verifier):
    httpserver.expect_request("/refusal").respond_with_json({"error": "invalid_grant"}, 400)

    with pytest.raises(UnconfirmedReceiptError, match="400"):
        create_verifier(token_url=httpserver.url_for("/refusal")).verify(RECEIPT)


@pytest.mark.parametrize("status", [204, 400])
def test_an_open_or_consumed_purchase_counts_as_acknowledged(httpserver, create_verifier, status):
    httpserver.expect_request(f"{PURCHASE_PATH}:acknowledge", "POST").respond_with_data("", status)

    create_verifier().acknowledge(RECEIPT)

    assert httpserver.log[-1][1].status_code == status


def test_a_failed_acknowledgement_is_retryable(httpserver, create_verifier):
    httpserver.expect_request(f"{PURCHASE_PATH}:acknowledge", "POST").respond_with_data("", 503)

    with pytest.raises(UnconfirmedReceiptError, match="503"):
        create_verifier().acknowledge(RECEIPT)
