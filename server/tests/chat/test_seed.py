from sqlalchemy import select

from boltyard.accounts.models import User
from boltyard.core.database import db
from dev.seed.__main__ import seed_database


def test_demo_accounts_have_unread_conversations(create_client):
    seed_database()

    emails = ["buyer@example.com", "seller@example.com", "business@example.com"]
    clients = map(
        create_client, db.session.scalars(select(User).where(User.email.in_(emails))).all()
    )
    counts = [client.get("/conversations/unread-count").json["messageCount"] for client in clients]

    assert sorted(counts) == [1, 1, 3]
