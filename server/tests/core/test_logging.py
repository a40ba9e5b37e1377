import json
import logging
import re

import pytest
from celery.signals import before_task_publish
from sqlalchemy.exc import IntegrityError
from structlog.contextvars import bound_contextvars

from boltyard.core.log_format import create_formatter
from boltyard.notifications.push import requeue_pending_pushes
from tests.factories.accounts import PASSWORD, UserFactory

REQUEST_ID = "request-0001"


@pytest.fixture(autouse=True)
def json_log(caplog):
    """The fake senders, which print each code, are not part of a release."""
    caplog.set_level(logging.ERROR, "dev.outbox")
    caplog.set_level(logging.INFO)
    formatter = caplog.handler.formatter
    caplog.handler.setFormatter(create_formatter())
    yield
    caplog.handler.setFormatter(formatter)


def parse_records(caplog):
    return [json.loads(line) for line in caplog.text.splitlines()]


def test_a_request_is_logged_with_the_id_of_its_response(guest_client, caplog):
    response = guest_client.get("/health")

    [record] = parse_records(caplog)
    assert record["request_id"] == response.headers["X-Request-ID"]
    assert (record["route"], record["status"]) == ("GET /health", 200)


def test_the_request_id_of_the_proxy_is_kept(guest_client):
    response = guest_client.get("/health", headers={"X-Request-ID": REQUEST_ID})

    assert response.headers["X-Request-ID"] == REQUEST_ID


def test_a_malformed_request_id_is_replaced(guest_client):
    response = guest_client.get("/health", headers={"X-Request-ID": "x" * 65})

    assert re.fullmatch("[0-9a-f]{32}", response.headers["X-Request-ID"])


def test_a_published_task_carries_the_request_id():
    headers = {}

    with bound_contextvars(request_id=REQUEST_ID):
        before_task_publish.send(requeue_pending_pushes.name, headers=headers)

    assert headers["request_id"] == REQUEST_ID


def test_no_code_token_or_password_is_logged(guest_client, outbox, caplog):
    credentials = {"email": "new@example.com", "password": PASSWORD}
    guest_client.post("/auth/sign-up", json={**credentials, "acceptedTerms": True})
    token = guest_client.post("/auth/sign-in", json=credentials).json["token"]
    code = re.search(r"\d{6}", outbox.list_messages("email")[-1].body)[0]

    guest_client.use_token(token).post("/me/email-verification/confirm", json={"code": code})

    assert [record["status"] for record in parse_records(caplog) if "status" in record] == [
        201,
        200,
        200,
    ]
    assert not re.search(rf"{PASSWORD}|{re.escape(token)}|(?<![\w.]){code}\b", caplog.text)


def test_the_token_in_a_failing_path_is_not_logged(app, guest_client, monkeypatch, caplog):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr("boltyard.media.routes.load_signed_image", lambda _token: 1 / 0)

    guest_client.get("/signed-images/secret-token/large.jpg")

    assert "ZeroDivisionError" in caplog.text
    assert "secret-token" not in caplog.text


def test_the_values_of_a_refused_row_are_not_logged(caplog):
    with pytest.raises(IntegrityError) as exception_info:
        UserFactory(email=None, password_hash="-".join(["secret", "hash"]))

    logging.getLogger(__name__).error("Failure", exc_info=exception_info.value)

    assert "not-null constraint" in caplog.text
    assert "secret-hash" not in caplog.text
