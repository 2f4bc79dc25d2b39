"""Decides which app versions this server can serve."""

import re
import reprlib

from parapet.errors import ApiError

APP_VERSION_HEADER = "X-App-Version"
SERVER_VERSION_HEADER = "X-Server-Version"
SERVER_VERSION = "1.1.0"
# Raise this when the server drops behaviour that older apps depend on.
MIN_APP_VERSION = "1.0.0"

_VERSION_FORMAT = re.compile(r"([0-9]{1,9})\.([0-9]{1,9})\.([0-9]{1,9})([-+].+)?")


def require_supported_app_version(app_version: str) -> None:
    """Raise update_required unless app_version is from MIN_APP_VERSION to this minor release.

    An app of a later minor release may push keys that this server would silently drop.
    """
    version = _parse_version(app_version)
    if version < _parse_version(MIN_APP_VERSION):
        raise ApiError(
            "update_required", f"App version must be at least {MIN_APP_VERSION}, got {app_version}"
        )
    if version[:2] > _parse_version(SERVER_VERSION)[:2]:
        raise ApiError(
            "update_required",
            f"Server version {SERVER_VERSION} must be updated to serve app version {app_version}",
        )


def _parse_version(text: str) -> tuple[int, ...]:
    match = _VERSION_FORMAT.fullmatch(text)
    if match is None:
        # Not validation_failed, on which a client would give up its queued record.
        raise ApiError(
            "update_required", f"App version must be MAJOR.MINOR.PATCH, got {reprlib.repr(text)}"
        )
    return tuple(map(int, match.group(1, 2, 3)))
