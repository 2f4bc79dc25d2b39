import json
import time
from datetime import UTC, datetime, timedelta
from socketserver import BaseRequestHandler
from unittest.mock import Mock

import jwt
import pytest
import time_machine

from parapet.push import PushMessage, PushStatus
from parapet.push.apns import ApnsClient
from parapet.push.sender import PlatformPushSender
from tests.transports.fake_servers import ApnsHandler, run_server
from tests.transports.keys import encode_private_key, generate_elliptic_curve_key

PRIVATE_KEY = generate_elliptic_curve_key()
MESSAGE = PushMessage("id-1", "Northgate", "José commented", "https://parapet.example.com/r/1")


@pytest.fixture
def apns_server():
    with run_server(ApnsHandler, requests=[], replies=[]) as server:
        yield server


@pytest.fixture
def send_push(apns_server):
    client = ApnsClient(
        base_url=f"http://127.0.0.1:{apns_server.port}",
        private_key=encode_private_key(PRIVATE_KEY),
        key_id="KEY123",
        team_id="TEAM123",
        bundle_id="com.example.parapet",
    )
    return lambda: PlatformPushSender({"ios": client}).send("ios", "ab12", MESSAGE)


def get_provider_tokens(apns_server):
    return [request.headers["authorization"].split()[1] for request in apns_server.requests]


def test_accepted_push_is_delivered(send_push):
    assert send_push().status is PushStatus.DELIVERED


def test_connection_is_reused_after_half_an_hour(apns_server, send_push, monkeypatch):
    apns_server.verify_request = Mock(return_value=True)
    send_push()
    later_time = time.monotonic() + 30 * 60
    monkeypatch.setattr(time, "monotonic", lambda: later_time)

    send_push()

    assert apns_server.verify_request.call_count == 1


def test_request_addresses_the_device_and_topic(apns_server, send_push):
    send_push()

    [request] = apns_server.requests
    assert request.path == "/3/device/ab12"
    assert request.headers["apns-topic"] == "com.example.parapet"
    assert request.headers["apns-push-type"] == "alert"


def test_payload_holds_the_alert_and_the_report_url(apns_server, send_push):
    send_push()

    assert json.loads(apns_server.requests[0].body) == {
        "aps": {"alert": {"title": "Northgate", "body": "José commented"}, "sound": "default"},
        "body": {"url": MESSAGE.url},
    }


def test_provider_token_is_signed_with_the_key(apns_server, send_push):
    send_push()

    [token] = get_provider_tokens(apns_server)
    assert jwt.get_unverified_header(token)["kid"] == "KEY123"
    assert jwt.decode(token, PRIVATE_KEY.public_key(), algorithms=["ES256"])["iss"] == "TEAM123"


@pytest.mark.parametrize(("age_minutes", "expected_token_count"), [(20, 1), (59, 2)])
def test_provider_token_is_replaced_between_20_and_60_minutes(
    apns_server, send_push, age_minutes, expected_token_count
):
    send_push()
    with time_machine.travel(timedelta(minutes=age_minutes)):
        send_push()

    assert len(set(get_provider_tokens(apns_server))) == expected_token_count


def test_expired_provider_token_is_replaced_and_the_push_repeated(apns_server, send_push):
    apns_server.replies.append((403, {"reason": "ExpiredProviderToken"}))

    assert send_push().status is PushStatus.DELIVERED
    assert len(set(get_provider_tokens(apns_server))) == 2


@pytest.mark.parametrize("reason", ["Unregistered", "ExpiredToken"])
def test_status_410_reports_when_the_token_became_invalid(apns_server, send_push, reason):
    apns_server.replies.append((410, {"reason": reason, "timestamp": 1767225600000}))

    result = send_push()

    assert result.status is PushStatus.INVALID_TOKEN
    assert result.invalidated_at == datetime(2026, 1, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    ("status_code", "reason", "expected_status"),
    [
        (400, "BadDeviceToken", PushStatus.REJECTED),
        (400, "DeviceTokenNotForTopic", PushStatus.REJECTED),
        (403, "InvalidProviderToken", PushStatus.REJECTED),
        (413, "PayloadTooLarge", PushStatus.REJECTED),
        (429, "TooManyRequests", PushStatus.UNAVAILABLE),
        (500, "InternalServerError", PushStatus.UNAVAILABLE),
        (503, "ServiceUnavailable", PushStatus.UNAVAILABLE),
    ],
)
def test_error_reply_is_classified(apns_server, send_push, status_code, reason, expected_status):
    apns_server.replies.append((status_code, {"reason": reason}))

    assert send_push().status is expected_status


def test_dropped_connection_is_transient(apns_server, send_push):
    apns_server.RequestHandlerClass = BaseRequestHandler

    assert send_push().status is PushStatus.UNAVAILABLE
