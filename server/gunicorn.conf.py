"""gunicorn reads this file from its working directory. Command-line options override it."""

import os

workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gthread"
# Each long poll holds a thread, and a process holds at most 100 of them.
threads = 128
# Longer than a long poll, so that a restart lets waiting requests finish.
graceful_timeout = 30
# Longer than the usual 60 s idle timeout of a proxy, so that the proxy closes first.
keepalive = 75
