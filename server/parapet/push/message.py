"""Types shared by the push transports."""

from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from typing import Protocol

TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class PushMessage:
    # The OS replaces a notification that has the same ID, so a repeated delivery shows once.
    id: str
    title: str
    body: str
    url: str


class PushStatus(Enum):
    DELIVERED = auto()
    # The token will never work again.
    INVALID_TOKEN = auto()
    # The credentials or the payload were refused, or the platform is not configured.
    REJECTED = auto()
    # The request may succeed later.
    UNAVAILABLE = auto()


@dataclass(frozen=True)
class PushResult:
    status: PushStatus
    reason: str = ""
    invalidated_at: datetime | None = None


class PushSender(Protocol):
    def send(self, platform: str, token: str, message: PushMessage) -> PushResult: ...


def get_failure_status(status_code: int) -> PushStatus:
    is_transient = status_code == 429 or status_code >= 500
    return PushStatus.UNAVAILABLE if is_transient else PushStatus.REJECTED
