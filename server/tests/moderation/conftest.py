import pytest

from boltyard.accounts.models import Role
from boltyard.ads.models import Banner
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from tests.factories.accounts import UserFactory
from tests.factories.listings import ListingFactory


@pytest.fixture
def moderator():
    return UserFactory(role=Role.MODERATOR, display_name="Sam Okafor")


@pytest.fixture
def moderator_client(create_client, moderator):
    return create_client(moderator)


@pytest.fixture
def listing():
    return ListingFactory(title="Brand new turbo")


@pytest.fixture
def seller_client(create_client, listing):
    return create_client(listing.seller)


@pytest.fixture
def banner():
    banner = Banner(
        headline="Track day",
        action_label="Book",
        url="https://ads.example/",
        starts_at=get_current_time(),
    )
    db.session.add(banner)
    db.session.commit()
    return banner
