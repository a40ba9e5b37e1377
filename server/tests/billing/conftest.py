from unittest.mock import Mock

import pytest

from boltyard.core.clock import get_current_time
from boltyard.core.integrations import get_integrations
from boltyard.core.receipts import Store
from dev.fake_receipts import FakeReceiptVerifier
from tests.billing.steps import create_purchase, submit_receipt
from tests.factories.listings import ListingFactory


@pytest.fixture
def now(time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    return get_current_time()


@pytest.fixture
def listing(user):
    return ListingFactory(seller=user)


@pytest.fixture
def verifier(monkeypatch):
    """The fake verifier, with recorded calls. Set a method's `side_effect` to make it fail."""
    verifier = Mock(wraps=FakeReceiptVerifier())
    monkeypatch.setitem(get_integrations().receipt_verifiers, Store.APP_STORE, verifier)
    return verifier


@pytest.fixture
def credit(client, user):
    sold_listing = ListingFactory(seller=user)
    purchase = create_purchase(client, sold_listing)
    client.post(f"/listings/{sold_listing.id}/mark-sold")
    return submit_receipt(client, purchase).json
