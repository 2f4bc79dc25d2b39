from collections.abc import Sequence
from threading import Event

from flask import Flask
from sqlalchemy.exc import OperationalError

from parapet.jobs.queue import run_next_job

POLL_INTERVAL_SECONDS = 1


def run_worker(app: Flask, stop_event: Event, kinds: Sequence[str] | None = None) -> None:
    """Run jobs until stop_event is set. Errors, a lost database included, do not end the loop."""
    while not stop_event.is_set():
        if not _poll_queue(app, kinds):
            stop_event.wait(POLL_INTERVAL_SECONDS)


def _poll_queue(app: Flask, kinds: Sequence[str] | None) -> bool:
    try:
        with app.app_context():
            return run_next_job(kinds)
    except OperationalError as error:
        app.logger.error("Job queue is unreachable: %s", error.orig)
    except Exception:
        app.logger.exception("Job failure could not be recorded")
    return False
