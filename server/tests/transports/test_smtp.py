import ssl
from email.message import EmailMessage

import pytest

from parapet.mail import MailError, SmtpMailer
from tests.transports.fake_servers import SmtpHandler, run_server
from tests.transports.keys import generate_loopback_certificate


@pytest.fixture
def smtp_server(tmp_path, monkeypatch):
    certificate_path = tmp_path / "certificate.pem"
    certificate_path.write_text(generate_loopback_certificate())
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path)
    with run_server(
        SmtpHandler, tls_mode="starttls", tls_context=tls_context, logins=[], deliveries=[]
    ) as server:
        yield server


def send_message(smtp_url, recipient="dana@example.com"):
    message = EmailMessage()
    message["Subject"] = "Hello"
    message["From"] = "parapet@example.com"
    message["To"] = recipient
    SmtpMailer(smtp_url).send(message)


@pytest.mark.parametrize(("scheme", "tls_mode"), [("smtp", "starttls"), ("smtps", "implicit")])
def test_message_is_delivered_over_tls(smtp_server, scheme, tls_mode):
    smtp_server.tls_mode = tls_mode

    send_message(f"{scheme}://user:secret@127.0.0.1:{smtp_server.port}")

    assert smtp_server.deliveries == [("Hello", True)]


def test_credentials_are_percent_decoded(smtp_server):
    send_message(f"smtp://mail%40example.com:p%2Fss@127.0.0.1:{smtp_server.port}")

    assert smtp_server.logins == [("mail@example.com", "p/ss")]


def test_credentials_are_not_sent_to_a_server_without_starttls(smtp_server):
    smtp_server.tls_mode = None

    with pytest.raises(MailError, match="STARTTLS"):
        send_message(f"smtp://user:secret@127.0.0.1:{smtp_server.port}")

    assert smtp_server.logins == []


@pytest.mark.parametrize(("scheme", "tls_mode"), [("smtp", "starttls"), ("smtps", "implicit")])
def test_untrusted_certificate_is_refused(smtp_server, monkeypatch, scheme, tls_mode):
    smtp_server.tls_mode = tls_mode
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailError, match="CERTIFICATE_VERIFY_FAILED"):
        send_message(f"{scheme}://user:secret@127.0.0.1:{smtp_server.port}")


def test_unauthenticated_loopback_relay_needs_no_tls(smtp_server):
    smtp_server.tls_mode = None

    send_message(f"smtp://127.0.0.1:{smtp_server.port}")

    assert smtp_server.deliveries == [("Hello", False)]


def test_refused_recipient_raises_mail_error(smtp_server):
    with pytest.raises(MailError, match="No such user"):
        send_message(f"smtp://127.0.0.1:{smtp_server.port}", recipient="unknown@example.com")


@pytest.mark.parametrize("smtp_url", ["", "localhost:587", "https://localhost", "smtp://"])
def test_malformed_url_is_refused_at_start_up(smtp_url):
    with pytest.raises(ValueError, match="SMTP_URL"):
        SmtpMailer(smtp_url)
