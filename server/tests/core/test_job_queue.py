import os
import signal
from datetime import timedelta
from multiprocessing import get_context
from threading import Event, Thread

import pytest
from sqlalchemy import select, text

from parapet import create_app
from parapet.clock import get_now
from parapet.jobs.queue import (
    LEASE_DURATION,
    calculate_retry_delay,
    enqueue_job,
    register_job_handler,
    run_next_job,
)
from parapet.jobs.worker import run_worker
from parapet.models import Job, Org, db
from tests.support.concurrency import TIMEOUT_SECONDS, run_concurrently
from tests.support.factories import count_rows, run_due_jobs

KIND = "test"

pytestmark = pytest.mark.usefixtures("app")


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(get_now(), tick=False)
    return time_machine


def write_marker(job):
    db.session.add(Org(name=f"attempt {job.attempt_count}"))


def write_marker_and_fail(job):
    write_marker(job)
    raise RuntimeError("handler failed")


def get_markers():
    return db.session.scalars(select(Org.name)).all()


def run_in_other_worker(app):
    with app.app_context():
        return run_next_job()


def run_signalled_worker(settings, signal_number):
    """Run the worker command, which receives signal_number in the middle of its first job."""

    def write_marker_and_signal(job):
        write_marker(job)
        db.session.flush()
        os.killpg(0, signal_number)

    os.setsid()
    register_job_handler(KIND, write_marker_and_signal)
    create_app(settings).test_cli_runner().invoke(args=["run-worker"], catch_exceptions=False)


def run_worker_process(settings, signal_number):
    db.session.commit()
    process = get_context("spawn").Process(
        target=run_signalled_worker, args=(settings, signal_number)
    )
    process.start()
    process.join(TIMEOUT_SECONDS)
    return process.exitcode


def test_jobs_run_in_order_and_are_removed():
    payloads = []
    register_job_handler(KIND, lambda job: payloads.append(job.payload))
    for index in range(3):
        enqueue_job(KIND, {"index": index})

    run_due_jobs()

    assert payloads == [{"index": 0}, {"index": 1}, {"index": 2}]
    assert count_rows(Job) == 0


def test_job_of_rolled_back_transaction_does_not_exist():
    enqueue_job(KIND, {})

    db.session.rollback()

    assert count_rows(Job) == 0


def test_job_of_unknown_kind_is_left_for_other_workers():
    enqueue_job("kind_of_a_newer_release", {})

    run_due_jobs()

    assert db.session.scalars(select(Job.attempt_count)).all() == [0]


def test_failed_attempt_is_rolled_back_and_retried_after_delay(clock):
    register_job_handler(KIND, write_marker_and_fail)
    enqueue_job(KIND, {})
    run_due_jobs()
    register_job_handler(KIND, write_marker)

    clock.shift(timedelta(seconds=9))
    assert run_next_job() is False

    clock.shift(timedelta(seconds=2))
    run_due_jobs()
    assert get_markers() == ["attempt 2"]


def test_retry_delay_doubles_up_to_an_hour():
    delays = [calculate_retry_delay(count).total_seconds() for count in (1, 2, 3, 20)]

    assert delays == [10, 20, 40, 3600]


def test_final_failure_calls_on_failure_once(clock):
    register_job_handler(KIND, write_marker_and_fail, write_marker, max_attempt_count=2)
    enqueue_job(KIND, {})

    for _ in range(4):
        run_due_jobs()
        clock.shift(timedelta(hours=1))

    job = db.session.scalars(select(Job)).one()
    assert get_markers() == ["attempt 2"]
    assert job.failed_at is not None and "handler failed" in job.last_error


def test_concurrent_workers_run_each_job_once(app):
    indexes = []
    register_job_handler(KIND, lambda job: indexes.append(job.payload["index"]))
    for index in range(20):
        enqueue_job(KIND, {"index": index})

    def drain_queue():
        with app.app_context():
            run_due_jobs()

    run_concurrently(*[drain_queue] * 4)

    assert sorted(indexes) == list(range(20))


def test_renewed_lease_keeps_other_workers_away(app, clock):
    claim_results = []

    def run_long_job(job):
        for _ in range(3):
            clock.shift(LEASE_DURATION * 0.9)
            claim_results.append(run_in_other_worker(app))
            job.renew_lease()

    register_job_handler(KIND, run_long_job)
    enqueue_job(KIND, {})

    run_due_jobs()

    assert claim_results == [False] * 3


def test_worker_that_lost_its_lease_commits_nothing(app, clock):
    def stall_first_attempt(job):
        write_marker(job)
        if job.attempt_count == 1:
            clock.shift(LEASE_DURATION * 2)
            run_in_other_worker(app)

    register_job_handler(KIND, stall_first_attempt)
    enqueue_job(KIND, {})

    run_due_jobs()

    assert get_markers() == ["attempt 2"]


def test_job_of_killed_worker_runs_again(settings, time_machine):
    enqueue_job(KIND, {})
    assert run_worker_process(settings, signal.SIGKILL) == -signal.SIGKILL
    register_job_handler(KIND, write_marker)

    time_machine.move_to(get_now() + LEASE_DURATION)
    run_due_jobs()

    assert get_markers() == ["attempt 2"]


def test_lease_that_expires_on_last_attempt_calls_on_failure():
    events = []
    register_job_handler(
        KIND,
        lambda job: events.append("run"),
        lambda job: events.append("failure"),
        max_attempt_count=2,
    )
    db.session.add(Job(kind=KIND, payload={}, attempt_count=2))

    run_due_jobs()

    assert events == ["failure"]


def test_terminated_worker_finishes_current_job_and_takes_no_other(settings):
    enqueue_job(KIND, {})
    enqueue_job(KIND, {})

    assert run_worker_process(settings, signal.SIGTERM) == 0
    assert (get_markers(), count_rows(Job)) == (["attempt 1"], 1)


def test_worker_continues_after_losing_its_connection(app):
    stop_event = Event()

    def terminate_connection(job):
        db.session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    register_job_handler(
        "disconnect", terminate_connection, terminate_connection, max_attempt_count=1
    )
    register_job_handler(KIND, lambda job: stop_event.set())
    enqueue_job("disconnect", {})
    enqueue_job(KIND, {})
    db.session.commit()

    worker = Thread(target=run_worker, args=(app, stop_event), daemon=True)
    worker.start()
    worker.join(TIMEOUT_SECONDS)

    assert db.session.scalars(select(Job.kind)).all() == ["disconnect"]
