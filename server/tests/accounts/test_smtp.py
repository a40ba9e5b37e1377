import socket
import ssl
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from flask import Flask
from flask_mail import Mail

from boltyard.accounts.smtp import SmtpEmailSender, SmtpSettings
from boltyard.core.integrations import PermanentDeliveryError, RetryableDeliveryError
from tests.accounts.steps import EMAIL

HOST = "127.0.0.1"
SENDER = "Boltyard <no-reply@boltyard.example>"


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"
        self.is_quit_dropped = False

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.data_reply

    async def handle_QUIT(self, server, _session, _envelope):  # noqa: N802
        if self.is_quit_dropped:
            server.transport.abort()
        return "221 Bye"


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials.password == b"secret", handled=False)


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def certificate_authority(monkeypatch):
    """A certificate authority that the default TLS context trusts."""
    certificate_authority = trustme.CA()
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield certificate_authority


@pytest.fixture(params=["starttls", "tls"])
def encryption_mode(request):
    return request.param


@pytest.fixture
def start_server(request, encryption_mode):
    def start_controller(certificate):
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        certificate.configure_cert(context)
        controller = Controller(
            RecordingHandler(),
            hostname=HOST,
            port=find_free_port(),
            authenticator=authenticate_client,
            auth_require_tls=encryption_mode == "starttls",
            **{"tls_context" if encryption_mode == "starttls" else "ssl_context": context},
        )
        controller.start()
        request.addfinalizer(controller.stop)
        return controller

    return start_controller


@pytest.fixture
def smtp_server(start_server, certificate_authority):
    return start_server(certificate_authority.issue_cert(HOST))


@pytest.fixture
def send_email(encryption_mode):
    def send_to_port(port, **overrides):
        values = {"username": "boltyard", "password": "secret", "sender": SENDER} | overrides
        settings = SmtpSettings(host=HOST, port=port, encryption=encryption_mode, **values)
        app = Flask(__name__)
        Mail(app)
        with app.app_context():
            SmtpEmailSender(settings).send(EMAIL, "Your code", "Grüße")

    return send_to_port


def test_the_message_is_delivered(smtp_server, send_email):
    send_email(smtp_server.port)

    [message] = smtp_server.handler.messages
    assert (message["From"], message["To"], message["Subject"]) == (SENDER, EMAIL, "Your code")
    assert message.get_content().strip() == "Grüße"


def test_a_disconnect_after_the_acceptance_is_no_failure(smtp_server, send_email):
    smtp_server.handler.is_quit_dropped = True

    send_email(smtp_server.port)

    assert len(smtp_server.handler.messages) == 1


@pytest.mark.parametrize("reply_name", ["recipient_reply", "data_reply"])
@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("451 Try later", RetryableDeliveryError), ("550 Refused", PermanentDeliveryError)],
)
def test_a_failure_is_classified_by_its_reply(
    smtp_server, send_email, reply_name, reply, expected_error
):
    setattr(smtp_server.handler, reply_name, reply)

    with pytest.raises(expected_error, match=reply[:3]):
        send_email(smtp_server.port)


def test_an_incorrect_password_is_permanent(smtp_server, send_email):
    with pytest.raises(PermanentDeliveryError, match="535"):
        send_email(smtp_server.port, password="incorrect")


def test_an_untrusted_certificate_is_rejected(start_server, send_email):
    smtp_server = start_server(trustme.CA().issue_cert(HOST))

    with pytest.raises(RetryableDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        send_email(smtp_server.port)


def test_a_certificate_for_another_host_is_rejected(
    start_server, certificate_authority, send_email
):
    smtp_server = start_server(certificate_authority.issue_cert("other.example"))

    with pytest.raises(RetryableDeliveryError, match="mismatch"):
        send_email(smtp_server.port)


def test_a_timeout_is_retryable(send_email):
    with (
        socket.create_server((HOST, 0)) as listener,
        pytest.raises(RetryableDeliveryError, match="timed out"),
    ):
        send_email(listener.getsockname()[1], timeout_seconds=0.05)
