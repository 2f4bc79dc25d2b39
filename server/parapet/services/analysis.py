"""The life cycle of an analysis job: quoted, confirmed, running, then done or refunded.

Every transition holds the project's row lock, and credits move in the same transaction.
"""

from dataclasses import dataclass
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import select

from parapet.errors import ApiError, InvalidFieldError, NotFoundError
from parapet.jobs.queue import enqueue_job
from parapet.models import AnalysisJob, JsonObject, Media, Report, User, db
from parapet.schemas.analysis import AnalysisJobSchema
from parapet.services.accounts.credits import charge_credits, get_credit_balance, refund_credits
from parapet.services.notifications import notify_analysis_done
from parapet.services.permissions import (
    build_project_filter,
    get_visible_report,
    has_capability,
    require_capability,
    require_edit_permission,
)
from parapet.services.sync.changes import record_project_change
from parapet.services.sync.conflicts import require_current_rev
from parapet.sql import match_ids

JOB_KIND = "analysis"
CREDITS_PER_PHOTO = 1
ACTIVE_STATES = ("confirmed", "running")


@dataclass(frozen=True)
class Quote:
    job_id: UUID
    cost_credits: int
    balance: int


def quote_analysis(user: User, inspection_id: UUID, photo_ids: list[UUID]) -> Quote:
    require_capability(user, "writeRecords")
    inspection = get_visible_report(user, inspection_id)
    _require_editable_inspection(user, inspection)
    unique_photo_ids = list(dict.fromkeys(photo_ids))
    _require_uploaded_photos(inspection.project_id, unique_photo_ids)
    job = AnalysisJob(
        project_id=inspection.project_id,
        inspection_id=inspection.id,
        author_id=user.id,
        photo_ids=unique_photo_ids,
        cost_credits=len(unique_photo_ids) * CREDITS_PER_PHOTO,
        change_sequence=0,  # A quote is not synced.
    )
    db.session.add(job)
    db.session.commit()
    return Quote(job.id, job.cost_credits, get_credit_balance(user.org_id))


def confirm_analysis(user: User, job_id: UUID) -> AnalysisJob:
    job = get_visible_job(user, job_id)
    require_edit_permission(user, job.author_id)
    _begin_change(job)
    if job.state != "quoted":
        db.session.rollback()
        return job
    _require_editable_inspection(user, job.inspection)
    _require_uploaded_photos(job.project_id, job.photo_ids)
    _require_unanalyzed_photos(job)
    charge_credits(job, user)
    job.state = "confirmed"
    enqueue_job(JOB_KIND, {"analysisJobId": str(job.id)})
    db.session.commit()
    return job


def get_visible_job(user: User, job_id: UUID) -> AnalysisJob:
    job = db.session.scalar(
        select(AnalysisJob).where(
            AnalysisJob.id == job_id, AnalysisJob.project.has(build_project_filter(user))
        )
    )
    if job is None or not has_capability(user, "readDrafts"):
        raise NotFoundError("analysis job")
    return job


def record_progress(job: AnalysisJob, processed_count: int) -> None:
    """The caller commits."""
    _begin_change(job)
    if job.state in ACTIVE_STATES:
        job.state, job.processed_count = "running", processed_count


def complete_analysis(job: AnalysisJob, observations: list[JsonObject]) -> None:
    """The caller commits."""
    _begin_change(job)
    if job.state in ACTIVE_STATES:
        job.state, job.processed_count, job.observations = "done", len(job.photo_ids), observations
        notify_analysis_done(job)


def refund_analysis(job: AnalysisJob) -> None:
    """End a failed job and restore its credits. The caller commits."""
    _begin_change(job)
    if job.state in ACTIVE_STATES:
        job.state = "refunded"
        refund_credits(job)
        notify_analysis_done(job)


def apply_analysis_job_mutation(user: User, values: dict[str, Any]) -> AnalysisJob:
    """Store the observations' statuses, as loaded by AnalysisJobSchema. The caller commits."""
    require_capability(user, "writeRecords")
    job = get_visible_job(user, values["id"])
    require_edit_permission(user, job.inspection.author_id)
    _begin_change(job, base_rev=values["rev"])
    statuses_by_id = {str(item["id"]): item["status"] for item in values["observations"]}
    if unknown_ids := statuses_by_id.keys() - {item["id"] for item in job.observations}:
        raise InvalidFieldError(
            "analysisJob.observations", f"must belong to the job, got {min(unknown_ids)}"
        )
    job.observations = [
        item | {"status": statuses_by_id.get(item["id"], item["status"])}
        for item in job.observations
    ]
    return job


def _begin_change(job: AnalysisJob, base_rev: int | None = None) -> None:
    """Lock the job's project, re-read job and mark it for the next pull."""
    change_sequence = record_project_change(job.project_id)
    db.session.refresh(job)
    if base_rev is not None:
        require_current_rev(base_rev, "analysisJob", AnalysisJobSchema().dump(job))
    job.change_sequence = change_sequence
    job.rev += 1


def _require_editable_inspection(user: User, report: Report) -> None:
    if report.report_type != "inspection" or report.deleted_at:
        raise NotFoundError("inspection")
    require_edit_permission(user, report.author_id)
    if report.state != "draft":
        raise ApiError("report_locked", f"inspection.state must be draft, got {report.state}")


def _require_uploaded_photos(project_id: UUID, photo_ids: list[UUID]) -> None:
    if not photo_ids:
        raise InvalidFieldError("photoIds", "must not be empty")
    uploaded_ids = db.session.scalars(
        select(Media.id).where(
            match_ids(Media.id, photo_ids),
            Media.project_id == project_id,
            Media.media_type == "photo",
            Media.remote_key.is_not(None),
            Media.is_file_missing.is_(False),
            Media.deleted_at.is_(None),
        )
    )
    if missing_ids := set(photo_ids).difference(uploaded_ids):
        raise InvalidFieldError(
            "photoIds", f"must be uploaded photos of the project, got {min(missing_ids)}"
        )


def _require_unanalyzed_photos(job: AnalysisJob) -> None:
    """A phone that has not yet synced an earlier job can obtain a second quote for its photos."""
    charged_photo_id_lists = db.session.scalars(
        select(AnalysisJob.photo_ids).where(
            AnalysisJob.project_id == job.project_id,
            AnalysisJob.inspection_id == job.inspection_id,
            AnalysisJob.state.in_((*ACTIVE_STATES, "done")),
        )
    )
    if repeated_ids := set(job.photo_ids).intersection(chain.from_iterable(charged_photo_id_lists)):
        raise ApiError(
            "already_analyzed", f"photo {min(repeated_ids)} is in another job of the inspection"
        )
