import signal
from threading import Event

import click
from flask import Flask
from flask.cli import ScriptInfo, pass_script_info
from sqlalchemy.exc import OperationalError

from parapet.jobs.queue import run_next_job

POLL_INTERVAL_SECONDS = 1


def run_worker(app: Flask, stop_event: Event) -> None:
    """Run jobs until stop_event is set. Errors, a lost database included, do not end the loop."""
    while not stop_event.is_set():
        if not _poll_queue(app):
            stop_event.wait(POLL_INTERVAL_SECONDS)


def _poll_queue(app: Flask) -> bool:
    try:
        with app.app_context():
            return run_next_job()
    except OperationalError as error:
        app.logger.error("Job queue is unreachable: %s", error.orig)
    except Exception:
        app.logger.exception("Job failure could not be recorded")
    return False


@click.command("run-worker")
@pass_script_info
def run_worker_command(script_info: ScriptInfo) -> None:
    """Run background jobs. SIGTERM and SIGINT stop the worker after its current job."""
    stop_event = Event()
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, lambda *_arguments: stop_event.set())
    run_worker(script_info.load_app(), stop_event)
