import pytest

from tests.authorization.scenario import Scenario


@pytest.fixture
def scenario(app, outbox):
    return Scenario(app, outbox)
