import pytest

from tests.factories.listings import ListingFactory


@pytest.fixture
def listing():
    return ListingFactory()


@pytest.fixture
def donor(user):
    return ListingFactory(seller=user, vehicle=True, is_part_out=True)
