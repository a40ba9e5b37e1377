from unittest.mock import Mock

from sqlalchemy import select

from boltyard.accounts.models import UserSession
from boltyard.accounts.sessions import SESSION_LIFETIME
from boltyard.accounts.signals import sessions_ended
from boltyard.core.database import db
from tests.client import get_error_code


def test_sign_out_ends_only_that_session(client, create_client, user):
    other_device_client = create_client(user)

    client.post("/auth/sign-out")

    assert client.get("/me").status_code == 401
    assert other_device_client.get("/me").status_code == 200


def test_sign_out_sends_the_sessions_ended_signal(client):
    session_id = db.session.scalar(select(UserSession.id))
    receiver = Mock()

    with sessions_ended.connected_to(receiver):
        client.post("/auth/sign-out")

    receiver.assert_called_once_with(None, session_ids=[session_id])


def test_an_expired_token_is_rejected(client, clock):
    clock.shift(SESSION_LIFETIME)

    assert get_error_code(client.get("/me")) == "authentication_required"


def test_a_token_with_an_invalid_signature_is_rejected(client):
    unsigned_token = client.token.rpartition(".")[0]

    assert client.use_token(f"{unsigned_token}.AAAA").get("/me").status_code == 401
