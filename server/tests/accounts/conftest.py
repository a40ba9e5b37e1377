import pytest

from boltyard.core.clock import get_current_time
from tests.accounts.steps import EMAIL, sign_up
from tests.factories.accounts import UserFactory


@pytest.fixture
def clock(time_machine):
    """Freeze the time; `clock.shift` advances it."""
    time_machine.move_to(get_current_time(), tick=False)
    return time_machine


@pytest.fixture
def new_client(app):
    """A client that has signed up as EMAIL and verified nothing."""
    return sign_up(app.test_client(), EMAIL)


@pytest.fixture
def create_phoneless_client(create_client):
    """Return a function that signs in a new user who has verified only the e-mail address."""
    return lambda: create_client(UserFactory(phone=None, phone_verified=False))
