"""The checks behind GET /health and GET /health/jobs."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import func, select, text

from parapet.clock import get_now
from parapet.errors import ApiError
from parapet.jobs.queue import build_application_name, get_job_kinds
from parapet.models import Job, db

MIGRATION_DIRECTORY = Path(__file__).parents[2] / "migrations"
MAX_JOB_AGE_SECONDS = 30 * 60


@dataclass(frozen=True)
class QueueStatus:
    kind: str
    is_worker_running: bool
    oldest_job_age_seconds: int  # Of the jobs that wait, run or await a retry. 0 if there is none.

    @property
    def is_healthy(self) -> bool:
        return self.is_worker_running and self.oldest_job_age_seconds <= MAX_JOB_AGE_SECONDS


def require_current_schema() -> None:
    revision = MigrationContext.configure(db.session.connection()).get_current_revision()
    if revision != _get_head_revision():
        message = f"Database revision must be {_get_head_revision()}, got {revision}"
        raise ApiError("unavailable", f"{message}; run this release's alembic upgrade head")


def get_queue_statuses() -> list[QueueStatus]:
    """A worker counts as running while it has a connection under its kind's application_name."""
    application_names = db.session.scalars(
        text("SELECT application_name FROM pg_stat_activity WHERE datname = current_database()")
    ).all()
    query = (
        select(Job.kind, func.min(Job.created_at)).where(Job.failed_at.is_(None)).group_by(Job.kind)
    )
    oldest_times = {row[0]: row[1] for row in db.session.execute(query)}
    now = get_now()
    return [
        QueueStatus(
            kind,
            is_worker_running=build_application_name(kind) in application_names,
            oldest_job_age_seconds=max(0, int((now - oldest_times.get(kind, now)).total_seconds())),
        )
        for kind in get_job_kinds()
    ]


@cache
def _get_head_revision() -> str | None:
    return ScriptDirectory(MIGRATION_DIRECTORY).get_current_head()
