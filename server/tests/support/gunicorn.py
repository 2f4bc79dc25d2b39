import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx

from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.databases import SERVER_DIRECTORY


@contextmanager
def run_gunicorn(app_expression, environment, *options):
    """Serve app_expression with the production gunicorn.conf.py, and yield its loopback URL.

    The socket already listens, so a request waits until the server has started.
    """
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port, descriptor = listener.getsockname()[1], listener.fileno()
        arguments = ["--bind", f"fd://{descriptor}", "--log-level", "warning", *options]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *arguments, app_expression],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            pass_fds=[descriptor],
            start_new_session=True,
        )
    try:
        yield f"http://127.0.0.1:{port}"
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait(TIMEOUT_SECONDS)


def create_http_client(url, headers=None):
    return httpx.Client(base_url=url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False)
