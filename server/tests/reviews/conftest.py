import pytest

from tests.factories.listings import ListingFactory


@pytest.fixture
def listing():
    return ListingFactory(title="Mesh wheels")
