from datetime import timedelta

import pytest

from boltyard.billing.models import FeaturePurchase, PurchaseStatus
from boltyard.billing.tasks import requeue_unfinished_purchases
from boltyard.core.database import db
from boltyard.core.receipts import InvalidReceiptError, UnconfirmedReceiptError
from tests.billing.steps import create_purchase, submit_receipt


def run_beat():
    requeue_unfinished_purchases.delay()
    db.session.expire_all()


@pytest.fixture
def outage_response(client, listing, verifier):
    verifier.verify.side_effect = UnconfirmedReceiptError("503")
    return submit_receipt(client, create_purchase(client, listing))


def test_an_outage_leaves_the_purchase_pending(outage_response, listing):
    assert (outage_response.json["status"], listing.featured_until) == ("pending", None)


@pytest.mark.usefixtures("outage_response")
def test_beat_grants_once_after_the_outage(listing, verifier, now):
    verifier.verify.side_effect = None

    run_beat()
    run_beat()

    assert listing.featured_until == now + timedelta(days=7)


@pytest.mark.usefixtures("outage_response")
def test_beat_rejects_a_receipt_that_proves_invalid(verifier):
    verifier.verify.side_effect = InvalidReceiptError("canceled")

    run_beat()

    assert db.session.query(FeaturePurchase).one().status is PurchaseStatus.REJECTED


@pytest.mark.usefixtures("outage_response")
def test_beat_stops_retrying_after_7_days(verifier, now, time_machine):
    time_machine.move_to(now + timedelta(days=7, minutes=1))

    run_beat()

    assert verifier.verify.call_count == 1


def test_beat_ignores_a_purchase_without_a_receipt(client, listing, verifier):
    create_purchase(client, listing)

    run_beat()

    assert verifier.mock_calls == []


def test_acknowledgement_is_repeated_until_it_succeeds(client, listing, verifier):
    verifier.acknowledge.side_effect = [UnconfirmedReceiptError("503"), None]
    submit_receipt(client, create_purchase(client, listing))

    for _ in range(3):
        run_beat()

    assert verifier.acknowledge.call_count == 2
