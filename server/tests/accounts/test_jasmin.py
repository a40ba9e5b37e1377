import pytest

from boltyard.accounts.jasmin import JasminSettings, JasminSmsSender
from boltyard.core.integrations import PermanentDeliveryError, RetryableDeliveryError
from tests.accounts.steps import PHONE


def send_sms(url, body="Hello", **overrides):
    settings = JasminSettings(url=url, username="boltyard", password="p&ss=word", **overrides)
    JasminSmsSender(settings).send(PHONE, body)


def test_the_message_is_posted_as_a_form(httpserver):
    httpserver.expect_request("/send", method="POST").respond_with_data('Success "07033084"')

    send_sms(httpserver.url_for("/"), "100% & more")

    [(request, _response)] = httpserver.log
    assert request.form.to_dict() == {
        "username": "boltyard",
        "password": "p&ss=word",
        "to": PHONE,
        "content": "100% & more",
    }


@pytest.mark.parametrize(
    ("status", "body", "expected_error"),
    [
        (400, 'Error "Mandatory argument to is not found."', PermanentDeliveryError),
        (403, 'Error "Authentication failure for username:boltyard"', PermanentDeliveryError),
        (412, 'Error "No route found"', PermanentDeliveryError),
        (200, "<html>Another service</html>", PermanentDeliveryError),
        (403, 'Error "User throughput exceeded"', RetryableDeliveryError),
        (412, 'Error "Failover route has no bound connectors"', RetryableDeliveryError),
        (429, "Too Many Requests", RetryableDeliveryError),
        (500, 'Error "Cannot send submit_sm"', RetryableDeliveryError),
    ],
)
def test_a_failure_is_classified_by_its_reply(httpserver, status, body, expected_error):
    httpserver.expect_request("/send").respond_with_data(body, status)

    with pytest.raises(expected_error, match=str(status)):
        send_sms(httpserver.url_for("/"))


def test_a_timeout_is_retryable(unresponsive_url):
    with pytest.raises(RetryableDeliveryError, match="Timeout"):
        send_sms(unresponsive_url, timeout_seconds=0.05)
