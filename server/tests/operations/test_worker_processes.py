import os
import signal
from contextlib import contextmanager
from multiprocessing import get_context

import pytest

from parapet import create_app
from parapet.jobs.queue import enqueue_job, register_job_handler
from parapet.models import db
from parapet.operations.health import get_queue_statuses
from tests.support.concurrency import TIMEOUT_SECONDS

CONTEXT = get_context("spawn")

pytestmark = pytest.mark.usefixtures("app")


def run_worker_command(settings, events):
    def run_job(job):
        events.put(job.payload["action"])
        if job.payload["action"] == "hang":
            while True:
                signal.pause()
        if job.payload["action"] == "crash":
            os.kill(os.getpid(), signal.SIGKILL)

    os.setsid()
    for kind in ("transcription", "print_image"):
        register_job_handler(kind, run_job)
    create_app(settings).test_cli_runner().invoke(args=["run-worker"], catch_exceptions=False)


@pytest.fixture
def run_action(settings):
    """Return a function that enqueues a job and returns its action once a worker has started it."""
    with start_worker(settings) as events:

        def run(kind, action):
            enqueue_job(kind, {"action": action})
            db.session.commit()
            return events.get(timeout=TIMEOUT_SECONDS)

        yield run


@contextmanager
def start_worker(settings):
    with CONTEXT.Manager() as manager:
        events = manager.Queue()
        process = CONTEXT.Process(target=run_worker_command, args=(settings, events))
        process.start()
        try:
            yield events
        finally:
            os.killpg(process.pid, signal.SIGKILL)
            process.join(TIMEOUT_SECONDS)


def test_hanging_job_does_not_delay_another_kind(run_action):
    run_action("transcription", "hang")

    assert run_action("print_image", "finish") == "finish"


def test_crashed_process_is_restarted(run_action):
    run_action("transcription", "crash")

    assert run_action("transcription", "finish") == "finish"


def test_busy_worker_is_reported_as_running(run_action):
    run_action("transcription", "hang")

    assert "transcription" in [
        queue.kind for queue in get_queue_statuses() if queue.is_worker_running
    ]
