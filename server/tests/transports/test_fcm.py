import json
from datetime import timedelta
from urllib.parse import parse_qsl

import jwt
import pytest
import time_machine
from cryptography.hazmat.primitives.asymmetric import rsa

from parapet.push import PushMessage, PushStatus
from parapet.push.fcm import FcmClient
from parapet.push.sender import PlatformPushSender
from tests.transports.fake_servers import FcmHandler, run_server
from tests.transports.keys import encode_private_key

PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
MESSAGE = PushMessage("id-1", "Northgate", "José commented", "https://parapet.example.com/r/1")
MALFORMED_TOKEN_MESSAGE = "The registration token is not a valid FCM registration token"


@pytest.fixture
def fcm_server():
    with run_server(
        FcmHandler, requests=[], replies=[], token_requests=[], token_replies=[]
    ) as server:
        server.url = f"http://127.0.0.1:{server.port}"
        yield server


@pytest.fixture
def send_push(fcm_server):
    service_account = {
        "project_id": "parapet-test",
        "client_email": "push@example.com",
        "private_key": encode_private_key(PRIVATE_KEY),
        "token_uri": f"{fcm_server.url}/token",
    }
    client = FcmClient(base_url=fcm_server.url, service_account=service_account)
    return lambda: PlatformPushSender({"android": client}).send("android", "token:1", MESSAGE)


def build_error(error_code, message="Request failed"):
    detail = {
        "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
        "errorCode": error_code,
    }
    return {"error": {"message": message, "status": "UNKNOWN", "details": [detail]}}


def test_accepted_push_is_delivered(send_push):
    assert send_push().status is PushStatus.DELIVERED


def test_request_is_authorised_for_the_project(fcm_server, send_push):
    send_push()

    [request] = fcm_server.requests
    assert request.path == "/v1/projects/parapet-test/messages:send"
    assert request.headers["Authorization"] == "Bearer access-token-1"


def test_payload_holds_the_notification_and_the_report_url(fcm_server, send_push):
    send_push()

    payload = json.loads(fcm_server.requests[0].body)["message"]
    assert payload["token"] == "token:1"
    assert payload["android"]["notification"]["body"] == "José commented"
    assert json.loads(payload["data"]["body"]) == {"url": MESSAGE.url}


def test_assertion_is_signed_with_the_service_account_key(fcm_server, send_push):
    send_push()

    form = dict(parse_qsl(fcm_server.token_requests[0].body.decode()))
    claims = jwt.decode(
        form["assertion"],
        PRIVATE_KEY.public_key(),
        algorithms=["RS256"],
        audience=f"{fcm_server.url}/token",
        issuer="push@example.com",
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"


@pytest.mark.parametrize(("age_minutes", "expected_request_count"), [(30, 1), (60, 2)])
def test_access_token_is_cached_until_it_expires(
    fcm_server, send_push, age_minutes, expected_request_count
):
    send_push()
    with time_machine.travel(timedelta(minutes=age_minutes)):
        send_push()

    assert len(fcm_server.token_requests) == expected_request_count


def test_revoked_access_token_is_replaced_and_the_push_repeated(fcm_server, send_push):
    fcm_server.replies.append((401, {"error": {"message": "Invalid", "status": "UNAUTHENTICATED"}}))

    assert send_push().status is PushStatus.DELIVERED
    assert fcm_server.requests[1].headers["Authorization"] == "Bearer access-token-2"


def test_refused_service_account_rejects_the_push(fcm_server, send_push):
    fcm_server.token_replies.append((400, {"error": "invalid_grant"}))

    assert send_push().status is PushStatus.REJECTED


@pytest.mark.parametrize(
    ("status_code", "body", "expected_status"),
    [
        (404, build_error("UNREGISTERED"), PushStatus.INVALID_TOKEN),
        (400, build_error("INVALID_ARGUMENT", MALFORMED_TOKEN_MESSAGE), PushStatus.INVALID_TOKEN),
        (400, build_error("INVALID_ARGUMENT", "Message too big"), PushStatus.REJECTED),
        (401, build_error("THIRD_PARTY_AUTH_ERROR"), PushStatus.REJECTED),
        (403, build_error("SENDER_ID_MISMATCH"), PushStatus.REJECTED),
        (429, build_error("QUOTA_EXCEEDED"), PushStatus.UNAVAILABLE),
        (500, build_error("INTERNAL"), PushStatus.UNAVAILABLE),
        (502, b"<html>Bad Gateway</html>", PushStatus.UNAVAILABLE),
        (503, build_error("UNAVAILABLE"), PushStatus.UNAVAILABLE),
    ],
)
def test_error_reply_is_classified(fcm_server, send_push, status_code, body, expected_status):
    fcm_server.replies.append((status_code, body))

    assert send_push().status is expected_status
