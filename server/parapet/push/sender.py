"""Routes each push to the transport of the device's platform."""

import json
from collections.abc import Mapping
from pathlib import Path
from typing import Any

import httpx

from parapet.push.apns import APNS_URLS, ApnsClient
from parapet.push.fcm import FCM_URL, FcmClient
from parapet.push.message import PushMessage, PushResult, PushStatus, get_failure_status

APNS_REQUIRED_SETTINGS = ("APNS_KEY_ID", "APPLE_TEAM_ID", "IOS_BUNDLE_ID")


class PlatformPushSender:
    def __init__(self, clients: Mapping[str, ApnsClient | FcmClient]) -> None:
        self._clients = clients

    def send(self, platform: str, token: str, message: PushMessage) -> PushResult:
        if platform not in self._clients:
            return PushResult(PushStatus.REJECTED, f"push is not configured for {platform}")
        try:
            return self._clients[platform].send(token, message)
        except httpx.HTTPStatusError as error:
            return PushResult(get_failure_status(error.response.status_code), error.response.text)
        except (httpx.TransportError, json.JSONDecodeError) as error:
            return PushResult(PushStatus.UNAVAILABLE, repr(error))


def create_push_sender(config: Mapping[str, Any]) -> PlatformPushSender:
    clients: dict[str, ApnsClient | FcmClient] = {}
    if config.get("APNS_KEY_FILE"):
        clients["ios"] = _create_apns_client(config)
    if config.get("FCM_SERVICE_ACCOUNT_FILE"):
        service_account = json.loads(Path(config["FCM_SERVICE_ACCOUNT_FILE"]).read_text())
        clients["android"] = FcmClient(base_url=FCM_URL, service_account=service_account)
    return PlatformPushSender(clients)


def _create_apns_client(config: Mapping[str, Any]) -> ApnsClient:
    missing_names = [name for name in APNS_REQUIRED_SETTINGS if not config.get(name)]
    if missing_names:
        raise ValueError(f"APNS_KEY_FILE also requires {', '.join(missing_names)}")
    environment = config.get("APNS_ENVIRONMENT") or "production"
    if environment not in APNS_URLS:
        raise ValueError(f"APNS_ENVIRONMENT must be production or sandbox, got {environment!r}")
    return ApnsClient(
        base_url=APNS_URLS[environment],
        private_key=Path(config["APNS_KEY_FILE"]).read_text(),
        key_id=config["APNS_KEY_ID"],
        team_id=config["APPLE_TEAM_ID"],
        bundle_id=config["IOS_BUNDLE_ID"],
    )
