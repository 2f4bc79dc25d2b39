"""SMTP transport."""

import smtplib
import ssl
from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote, urlsplit

DEFAULT_PORTS = {"smtp": 587, "smtps": 465}
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
TIMEOUT_SECONDS = 10


class MailError(Exception):
    """The SMTP server was unreachable or did not accept the message."""


class Mailer(Protocol):
    def send(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    """Sends through `smtp://user:password@host:port` (STARTTLS) or `smtps://...` (implicit TLS).

    The certificate is always verified. Only an unauthenticated loopback relay skips TLS.
    """

    def __init__(self, smtp_url: str) -> None:
        url = urlsplit(smtp_url)
        if url.scheme not in DEFAULT_PORTS or not url.hostname:
            raise ValueError("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
        self._host = url.hostname
        self._port = url.port or DEFAULT_PORTS[url.scheme]
        self._username = unquote(url.username or "")
        self._password = unquote(url.password or "")
        self._uses_implicit_tls = url.scheme == "smtps"
        is_local_relay = self._host in LOOPBACK_HOSTS and not self._username
        self._uses_starttls = url.scheme == "smtp" and not is_local_relay
        self._tls_context = ssl.create_default_context()

    def send(self, message: EmailMessage) -> None:
        try:
            with self._open_connection() as connection:
                if self._uses_starttls:
                    connection.starttls(context=self._tls_context)
                if self._username:
                    connection.login(self._username, self._password)
                connection.send_message(message)
        except OSError as error:  # SMTPException and SSLError are subclasses of OSError.
            raise MailError(f"SMTP server {self._host}:{self._port} failed: {error}") from error

    def _open_connection(self) -> smtplib.SMTP:
        if self._uses_implicit_tls:
            return smtplib.SMTP_SSL(
                self._host, self._port, timeout=TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(self._host, self._port, timeout=TIMEOUT_SECONDS)
