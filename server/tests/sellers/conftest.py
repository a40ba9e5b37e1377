import uuid

import pytest

from tests.factories.accounts import UserFactory
from tests.factories.listings import ListingFactory


@pytest.fixture
def start_conversation(create_client):
    """Return a function that has a new user write about a listing, and returns that user."""

    def start(listing):
        buyer = UserFactory()
        response = create_client(buyer).post(
            f"/conversations/{listing.id}_{buyer.id}/messages",
            json={"clientId": str(uuid.uuid4()), "text": "Still available?"},
        )
        assert response.status_code == 201, response.text
        return buyer

    return start


@pytest.fixture
def listing(user):
    return ListingFactory(seller=user)
