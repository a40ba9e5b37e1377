from werkzeug.security import generate_password_hash

from benchmarks.chat.dataset import add_conversations
from boltyard.core.database import db
from tests.factories.accounts import UserFactory

PASSWORD = "correct horse"


def count_deletion_queries(create_client, count_queries, conversation_count):
    seller = UserFactory(password_hash=generate_password_hash(PASSWORD))
    add_conversations([(seller, UserFactory()) for _ in range(conversation_count)])
    client = create_client(seller)
    query_count = count_queries(lambda: client.delete("/me", json={"password": PASSWORD}))
    db.session.refresh(seller)
    assert seller.deleted_at is not None
    return query_count


def test_deletion_takes_as_many_queries_for_ten_listings_as_for_two(create_client, count_queries):
    counts = [count_deletion_queries(create_client, count_queries, count) for count in (2, 10)]

    assert counts[0] == counts[1]
