"""Client of the Apple Push Notification service, with token-based authentication."""

import time
from datetime import UTC, datetime

import httpx
import jwt

from parapet.push.message import (
    TIMEOUT_SECONDS,
    PushMessage,
    PushResult,
    PushStatus,
    get_failure_status,
)

APNS_URLS = {
    "production": "https://api.push.apple.com",
    "sandbox": "https://api.sandbox.push.apple.com",
}
# APNs requires the provider token to be replaced at an age between 20 and 60 minutes.
PROVIDER_TOKEN_TTL_SECONDS = 40 * 60
# APNs treats frequent reconnection as an attack, and httpx closes an idle connection after 5 s.
CONNECTION_LIMITS = httpx.Limits(keepalive_expiry=60 * 60)


class ApnsClient:
    def __init__(
        self, *, base_url: str, private_key: str, key_id: str, team_id: str, bundle_id: str
    ) -> None:
        self._http = httpx.Client(
            base_url=base_url,
            http1=False,
            http2=True,
            timeout=TIMEOUT_SECONDS,
            limits=CONNECTION_LIMITS,
        )
        self._private_key = private_key
        self._key_id = key_id
        self._team_id = team_id
        self._bundle_id = bundle_id
        self._renew_provider_token()

    def send(self, token: str, message: PushMessage) -> PushResult:
        if time.time() >= self._provider_token_expires_at:
            self._renew_provider_token()
        result = self._post_message(token, message)
        if result.reason == "ExpiredProviderToken":
            self._renew_provider_token()
            return self._post_message(token, message)
        return result

    def _renew_provider_token(self) -> None:
        issued_at = int(time.time())
        self._provider_token = jwt.encode(
            {"iss": self._team_id, "iat": issued_at},
            self._private_key,
            algorithm="ES256",
            headers={"kid": self._key_id},
        )
        self._provider_token_expires_at = issued_at + PROVIDER_TOKEN_TTL_SECONDS

    def _post_message(self, token: str, message: PushMessage) -> PushResult:
        response = self._http.post(
            f"/3/device/{token}",
            headers={
                "authorization": f"bearer {self._provider_token}",
                "apns-topic": self._bundle_id,
                "apns-push-type": "alert",
                "apns-collapse-id": message.id,
            },
            json={
                "aps": {
                    "alert": {"title": message.title, "body": message.body},
                    "sound": "default",
                },
                # expo-notifications exposes the top-level `body` object as `content.data`.
                "body": {"url": message.url},
            },
        )
        return _parse_response(response)


def _parse_response(response: httpx.Response) -> PushResult:
    if response.is_success:
        return PushResult(PushStatus.DELIVERED)
    error = response.json()
    if response.status_code == httpx.codes.GONE:
        invalidated_at = datetime.fromtimestamp(error["timestamp"] / 1000, UTC)
        return PushResult(PushStatus.INVALID_TOKEN, error["reason"], invalidated_at)
    # BadDeviceToken is only a rejection: a wrong APNS_ENVIRONMENT causes it for valid tokens.
    return PushResult(get_failure_status(response.status_code), error["reason"])
