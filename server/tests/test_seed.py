from datetime import timedelta

import pytest
from sqlalchemy import select

from boltyard.accounts.models import User
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.listings.models import Category, Listing
from boltyard.moderation.queue import list_queue
from dev.seed.__main__ import seed_database
from dev.seed.transaction import open_outer_transaction
from dev.seed.users import seed_users
from tests.factories.accounts import UserFactory


def test_seed_publishes_the_demo_listings():
    seed_database()

    listings = db.session.scalars(select(Listing)).all()
    featured_ends = [listing.featured_until for listing in listings if listing.is_featured]
    assert len(listings) == 36
    assert {listing.category for listing in listings} == set(Category)
    assert len(featured_ends) == 2
    assert max(featured_ends) < get_current_time() + timedelta(days=6)


def test_seed_leaves_a_database_with_users_unchanged():
    UserFactory()

    seed_database()

    assert db.session.query(Listing).count() == 0


def test_seed_shares_nothing(outbox):
    seed_database()

    assert outbox.list_messages("social") == []


def test_seed_fills_the_moderation_queue():
    seed_database()

    assert [item.report_count for item in list_queue(cursor=None).items] == [3, 1, 1, 1]


def interrupt_seed():
    seed_users()
    db.session.commit()
    raise KeyboardInterrupt


def test_interrupted_seed_stores_no_user():
    with pytest.raises(KeyboardInterrupt), open_outer_transaction():
        interrupt_seed()

    assert db.session.query(User).count() == 0
