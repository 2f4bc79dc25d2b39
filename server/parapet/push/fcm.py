"""Client of the Firebase Cloud Messaging HTTP v1 API."""

import json
import time
from collections.abc import Mapping
from typing import Any

import httpx
import jwt

from parapet.push.message import (
    TIMEOUT_SECONDS,
    PushMessage,
    PushResult,
    PushStatus,
    get_failure_status,
)

FCM_URL = "https://fcm.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_TTL_SECONDS = 3600
EXPIRY_MARGIN_SECONDS = 60
ANDROID_CHANNEL_ID = "default"


class FcmClient:
    def __init__(self, *, base_url: str, service_account: Mapping[str, str]) -> None:
        self._http = httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS)
        self._service_account = service_account
        self._access_token = ""
        self._access_token_expires_at = 0.0

    def send(self, token: str, message: PushMessage) -> PushResult:
        if time.time() >= self._access_token_expires_at:
            self._renew_access_token()
        result = self._post_message(token, message)
        if result.reason == "UNAUTHENTICATED":
            self._renew_access_token()
            return self._post_message(token, message)
        return result

    def _renew_access_token(self) -> None:
        account = self._service_account
        issued_at = int(time.time())
        claims = {
            "iss": account["client_email"],
            "scope": OAUTH_SCOPE,
            "aud": account["token_uri"],
            "iat": issued_at,
            "exp": issued_at + ASSERTION_TTL_SECONDS,
        }
        assertion = jwt.encode(claims, account["private_key"], algorithm="RS256")
        response = self._http.post(
            account["token_uri"], data={"grant_type": OAUTH_GRANT_TYPE, "assertion": assertion}
        )
        grant = response.raise_for_status().json()
        self._access_token = grant["access_token"]
        self._access_token_expires_at = issued_at + grant["expires_in"] - EXPIRY_MARGIN_SECONDS

    def _post_message(self, token: str, message: PushMessage) -> PushResult:
        response = self._http.post(
            f"/v1/projects/{self._service_account['project_id']}/messages:send",
            headers={"Authorization": f"Bearer {self._access_token}"},
            json={"message": _build_payload(token, message)},
        )
        return _parse_response(response)


def _build_payload(token: str, message: PushMessage) -> dict[str, Any]:
    return {
        "token": token,
        "android": {
            "priority": "high",
            "notification": {
                "title": message.title,
                "body": message.body,
                "channel_id": ANDROID_CHANNEL_ID,
                "tag": message.id,
            },
        },
        # expo-notifications reads these keys, and parses `body` into `content.data`.
        "data": {
            "title": message.title,
            "message": message.body,
            "channelId": ANDROID_CHANNEL_ID,
            "body": json.dumps({"url": message.url}),
        },
    }


def _parse_response(response: httpx.Response) -> PushResult:
    if response.is_success:
        return PushResult(PushStatus.DELIVERED)
    error = response.json()["error"]
    error_codes = [entry["errorCode"] for entry in error.get("details", []) if "errorCode" in entry]
    reason = error_codes[0] if error_codes else error["status"]
    # INVALID_ARGUMENT also reports an invalid payload, in which case the token is valid.
    is_malformed_token = reason == "INVALID_ARGUMENT" and "registration token" in error["message"]
    if reason == "UNREGISTERED" or is_malformed_token:
        return PushResult(PushStatus.INVALID_TOKEN, reason)
    return PushResult(get_failure_status(response.status_code), reason)
