from unittest.mock import Mock

from sqlalchemy import func, select

from boltyard.core.database import db
from boltyard.core.integrations import SocialNetwork, get_integrations
from boltyard.social.tasks import requeue_due_shares
from tests.listings.payloads import publish_listing


def terminate_session_connection(_post):
    process_id = db.session.scalar(select(func.pg_backend_pid()))
    with db.engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(process_id, 10_000)))
    return "remote-id"


def test_a_post_is_not_repeated_when_the_connection_is_lost_during_it(client, monkeypatch):
    publisher = get_integrations().social_publishers[SocialNetwork.TUMBLR]
    monkeypatch.setattr(publisher, "publish", Mock(side_effect=terminate_session_connection))
    publish_listing(client)

    requeue_due_shares.delay()

    publisher.publish.assert_called_once()
