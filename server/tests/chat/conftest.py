import pytest

from boltyard.listings.models import PriceType
from tests.chat.members import ChatMember
from tests.factories.accounts import UserFactory
from tests.factories.listings import ListingFactory


@pytest.fixture
def listing():
    return ListingFactory(title="Mesh wheels", price_type=PriceType.NEGOTIABLE, price_cents=240_000)


@pytest.fixture
def buyer(create_client, listing):
    user = UserFactory(display_name="Dani R.")
    return ChatMember(user, create_client(user), f"{listing.id}_{user.id}")


@pytest.fixture
def seller(create_client, listing, buyer):
    return ChatMember(listing.seller, create_client(listing.seller), buyer.conversation_id)


@pytest.fixture
def outsider(create_client, buyer):
    """A verified user who addresses the conversation of `buyer` and `seller`."""
    user = UserFactory()
    return ChatMember(user, create_client(user), buyer.conversation_id)
