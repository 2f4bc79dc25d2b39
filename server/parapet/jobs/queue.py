"""A job queue in PostgreSQL. A job runs at least once; its database writes commit at most once."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta

from flask import current_app
from sqlalchemy import ColumnElement, delete, select, update

from parapet.clock import get_now
from parapet.models import Job, JsonObject, db

LEASE_DURATION = timedelta(seconds=60)
FIRST_RETRY_DELAY_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 3600


class LeaseLostError(Exception):
    """The job's lease expired and another worker has claimed the job."""


@dataclass(frozen=True)
class ClaimedJob:
    id: int
    kind: str
    payload: JsonObject
    attempt_count: int  # Including this attempt. It identifies the lease's holder.

    def renew_lease(self) -> None:
        """Extend the lease by LEASE_DURATION, outside the handler's transaction."""
        statement = (
            update(Job).where(self.build_lease_filter()).values(run_at=get_now() + LEASE_DURATION)
        )
        with db.engine.begin() as connection:
            if connection.execute(statement).rowcount == 0:
                raise LeaseLostError

    def build_lease_filter(self) -> ColumnElement[bool]:
        return (Job.id == self.id) & (Job.attempt_count == self.attempt_count)


@dataclass(frozen=True)
class JobHandler:
    run: Callable[[ClaimedJob], None]
    on_failure: Callable[[ClaimedJob], None] | None
    max_attempt_count: int


_handlers_by_kind: dict[str, JobHandler] = {}


def register_job_handler(
    kind: str,
    run: Callable[[ClaimedJob], None],
    on_failure: Callable[[ClaimedJob], None] | None = None,
    max_attempt_count: int = 5,
) -> None:
    """Register the functions for jobs of kind.

    What run leaves uncommitted is committed together with the job's completion. on_failure is
    called once the last attempt has raised or its worker has died, and must not commit.
    """
    _handlers_by_kind[kind] = JobHandler(run, on_failure, max_attempt_count)


def get_job_kinds() -> list[str]:
    return list(_handlers_by_kind)


def build_application_name(kind: str) -> str:
    """Return the name under which the worker process of kind connects to PostgreSQL."""
    return f"parapet-worker:{kind}"


def enqueue_job(kind: str, payload: JsonObject) -> None:
    """Add a job to the current transaction."""
    db.session.add(Job(kind=kind, payload=payload))


def run_next_job(kinds: Sequence[str] | None = None) -> bool:
    """Run the job of kinds (default: all) that has been due longest, or return False."""
    # A kind without a handler belongs to a newer release and is left for its workers.
    job = _claim_job(kinds or get_job_kinds())
    if job is None:
        return False
    handler = _handlers_by_kind[job.kind]
    if job.attempt_count > handler.max_attempt_count:
        _record_failure(job, handler, "Lease expired during the last attempt")
        return True
    try:
        handler.run(job)
        _complete_job(job)
    except Exception as error:
        db.session.rollback()
        current_app.logger.exception(
            "Job %s (%s) failed on attempt %s", job.id, job.kind, job.attempt_count
        )
        _record_failure(job, handler, repr(error))
    return True


def _claim_job(kinds: Sequence[str]) -> ClaimedJob | None:
    due_job_id = (
        select(Job.id)
        .where(Job.failed_at.is_(None), Job.run_at <= get_now(), Job.kind.in_(kinds))
        .order_by(Job.run_at, Job.id)
        .limit(1)
        .with_for_update(skip_locked=True)
        .scalar_subquery()
    )
    row = db.session.execute(
        update(Job)
        .where(Job.id == due_job_id)
        .values(run_at=get_now() + LEASE_DURATION, attempt_count=Job.attempt_count + 1)
        .returning(Job.id, Job.kind, Job.payload, Job.attempt_count)
    ).first()
    db.session.commit()
    return ClaimedJob(*row) if row else None


def _complete_job(job: ClaimedJob) -> None:
    if db.session.scalar(delete(Job).where(job.build_lease_filter()).returning(Job.id)) is None:
        raise LeaseLostError
    db.session.commit()


def _record_failure(job: ClaimedJob, handler: JobHandler, message: str) -> None:
    """Schedule a retry or end the job, unless another worker holds it by now."""
    row = db.session.scalar(select(Job).where(job.build_lease_filter()).with_for_update())
    if row is not None:
        row.last_error = message
        if job.attempt_count < handler.max_attempt_count:
            row.run_at = get_now() + calculate_retry_delay(job.attempt_count)
        else:
            row.failed_at = get_now()
            if handler.on_failure:
                handler.on_failure(job)
    db.session.commit()


def calculate_retry_delay(attempt_count: int) -> timedelta:
    seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(seconds, MAX_RETRY_DELAY_SECONDS))
