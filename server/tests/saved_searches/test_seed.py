from boltyard.accounts.models import User
from boltyard.core.database import db
from dev.seed.__main__ import seed_database
from tests.notifications.steps import list_notifications


def test_demo_buyer_has_a_price_drop_and_a_match(create_client):
    seed_database()
    buyer = db.session.query(User).filter_by(email="buyer@example.com").one()

    types = {item["type"] for item in list_notifications(create_client(buyer))}

    assert types >= {"price_drop", "saved_search_match"}
