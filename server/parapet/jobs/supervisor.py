"""The run-worker command. Each job kind has its own process, so that none can delay another.

Threads would not do: the speech recogniser holds the GIL, and a native decoder can crash.
"""

import signal
import time
from collections.abc import Callable
from functools import partial
from multiprocessing import get_context, parent_process
from multiprocessing.process import BaseProcess
from threading import Event, Thread
from typing import Any

import click
from flask import Flask
from flask.cli import ScriptInfo, pass_script_info
from sqlalchemy import event

from parapet.jobs.queue import build_application_name, get_job_kinds
from parapet.jobs.worker import run_worker
from parapet.models import db
from parapet.operations.pruning import prune_installation

RESTART_INTERVAL_SECONDS = 1
PRUNE_INTERVAL_SECONDS = 24 * 60 * 60
STOP_SIGNALS = (signal.SIGTERM, signal.SIGINT)


@click.command("run-worker")
@pass_script_info
def run_worker_command(script_info: ScriptInfo) -> None:
    """Run background jobs. SIGTERM and SIGINT stop the worker after its current jobs."""
    app = script_info.load_app()
    stop_event = Event()  # Each child inherits its own copy, with the handlers.
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, lambda *_arguments: stop_event.set())
    tasks = {kind: partial(_run_jobs, app, stop_event, kind) for kind in get_job_kinds()}
    tasks["pruning"] = partial(_run_pruning, app)

    processes = {name: _start_process(name, task) for name, task in tasks.items()}
    while not stop_event.wait(RESTART_INTERVAL_SECONDS):
        for name, process in processes.items():
            if not process.is_alive() and not stop_event.is_set():
                app.logger.error("The %s process exited with %s", name, process.exitcode)
                processes[name] = _start_process(name, tasks[name])
    for process in processes.values():
        process.terminate()
    for process in processes.values():
        process.join()


def _start_process(name: str, task: Callable[[], None]) -> BaseProcess:
    """Forking is safe, because the supervisor has no thread and no database connection."""

    def run_task() -> None:
        Thread(target=_terminate_with_parent, daemon=True).start()
        task()

    process = get_context("fork").Process(target=run_task, name=name)
    process.start()
    return process


def _terminate_with_parent() -> None:
    parent = parent_process()
    assert parent is not None
    parent.join()
    signal.raise_signal(signal.SIGTERM)


def _run_jobs(app: Flask, stop_event: Event, kind: str) -> None:
    def set_application_name(cparams: dict[str, Any], **_arguments: Any) -> None:
        cparams["application_name"] = build_application_name(kind)

    with app.app_context():
        event.listen(db.engine, "do_connect", set_application_name, named=True)
    run_worker(app, stop_event, [kind])


def _run_pruning(app: Flask) -> None:
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, signal.SIG_DFL)  # Pruning can stop at any point.
    while True:
        try:
            with app.app_context():
                prune_installation()
        except Exception:
            app.logger.exception("Pruning failed")
        time.sleep(PRUNE_INTERVAL_SECONDS)
