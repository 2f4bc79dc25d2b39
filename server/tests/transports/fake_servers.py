"""Loopback fakes of an SMTP server, APNs (HTTP/2) and FCM (HTTP/1.1)."""

import json
import ssl
import threading
from base64 import b64decode
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from email import message_from_bytes, policy
from http.server import BaseHTTPRequestHandler
from socketserver import BaseRequestHandler, StreamRequestHandler, ThreadingTCPServer

from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded


@dataclass
class RecordedRequest:
    path: str
    headers: dict
    body: bytes = b""


@contextmanager
def run_server(handler_class, **attributes):
    server = ThreadingTCPServer(("127.0.0.1", 0), handler_class)
    server.daemon_threads = True
    server.port = server.server_address[1]
    vars(server).update(attributes)
    threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
    with server:
        yield server
        server.shutdown()


def encode_body(body):
    return body if isinstance(body, bytes) else json.dumps(body).encode()


class ApnsHandler(BaseRequestHandler):
    """Records into `server.requests` and answers from `server.replies`, or with 200."""

    def handle(self):
        connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        connection.initiate_connection()
        while data := self.request.recv(65536):
            for event in connection.receive_data(data):
                self.handle_event(connection, event)
            self.request.sendall(connection.data_to_send())

    def handle_event(self, connection, event):
        if isinstance(event, RequestReceived):
            headers = dict(event.headers)
            self.server.requests.append(RecordedRequest(headers[":path"], headers))
        elif isinstance(event, DataReceived):
            self.server.requests[-1].body += event.data
        elif isinstance(event, StreamEnded):
            status, body = self.server.replies.pop(0) if self.server.replies else (200, b"")
            connection.send_headers(event.stream_id, [(":status", str(status))])
            connection.send_data(event.stream_id, encode_body(body), end_stream=True)


class FcmHandler(BaseHTTPRequestHandler):
    """Serves the OAuth token endpoint at /token and the send endpoint at every other path."""

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        request = RecordedRequest(self.path, dict(self.headers), body)
        if self.path == "/token":
            self.server.token_requests.append(request)
            access_token = f"access-token-{len(self.server.token_requests)}"
            replies = self.server.token_replies
            default_body = {"access_token": access_token, "expires_in": 3599}
        else:
            self.server.requests.append(request)
            replies = self.server.replies
            default_body = {"name": "projects/parapet-test/messages/1"}
        status, reply_body = replies.pop(0) if replies else (200, default_body)
        self.send_response(status)
        self.end_headers()
        self.wfile.write(encode_body(reply_body))


class SmtpHandler(StreamRequestHandler):
    """Implements the commands that smtplib sends. `server.tls_mode` selects the TLS variant."""

    def handle(self):
        # A client that rejects the certificate aborts the handshake with an alert or a reset.
        with suppress(ssl.SSLError, ConnectionResetError):
            self.run_session()

    def run_session(self):
        self.is_encrypted = False
        if self.server.tls_mode == "implicit":
            self.start_tls()
        self.send_reply("220 localhost")
        while line := self.rfile.readline().decode().strip():
            self.handle_command(*line.split())

    def handle_command(self, verb, *arguments):
        match verb.upper():
            case "EHLO":
                starttls = "250-STARTTLS\r\n" if self.server.tls_mode == "starttls" else ""
                self.send_reply(f"250-localhost\r\n{starttls}250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 Ready")
                self.start_tls()
            case "AUTH":
                self.server.logins.append(tuple(b64decode(arguments[1]).decode().split("\0")[1:]))
                self.send_reply("235 Authenticated")
            case "RCPT" if "unknown@" in arguments[0]:
                self.send_reply("550 No such user")
            case "DATA":
                self.send_reply("354 Continue")
                data = b"".join(iter(self.rfile.readline, b".\r\n"))
                message = message_from_bytes(data, policy=policy.default)
                self.server.deliveries.append((message["Subject"], self.is_encrypted))
                self.send_reply("250 Queued")
            case "QUIT":
                self.send_reply("221 Closing")
            case _:
                self.send_reply("250 OK")

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.setup()
        self.is_encrypted = True

    def send_reply(self, text):
        self.wfile.write(f"{text}\r\n".encode())

    def finish(self):
        super().finish()
        self.request.close()
