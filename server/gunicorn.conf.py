"""gunicorn reads this file from its working directory. Command-line options override it."""

import os
from contextlib import suppress
from typing import Any

MEGABYTE = 2**20
MAX_JSON_BYTE_COUNT = 4 * MEGABYTE
MAX_DISCARDED_MEGABYTES = 64

workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gthread"
# Each long poll holds a thread, and a process holds at most 100 of them.
threads = 128
# Longer than a long poll, so that a restart lets waiting requests finish.
graceful_timeout = 30
# Longer than the usual 60 s idle timeout of a proxy, so that the proxy closes first.
keepalive = 75
control_socket_disable = True


def pre_request(_worker: Any, request: Any) -> None:
    """Do not reuse a connection whose body the app may refuse unread for its size."""
    headers = dict(request.headers)
    if (
        "TRANSFER-ENCODING" in headers
        or int(headers.get("CONTENT-LENGTH", 0)) > MAX_JSON_BYTE_COUNT
    ):
        request.force_close()


def post_request(_worker: Any, request: Any) -> None:
    """Discard an oversized body. Otherwise its sender sees a connection reset, not the 413."""
    with suppress(OSError):  # The sender has disconnected.
        for _ in range(MAX_DISCARDED_MEGABYTES):
            if not request.body.read(MEGABYTE):
                break
