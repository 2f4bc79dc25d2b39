"""Submitting, locking and reopening reports."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update

from parapet.clock import get_now
from parapet.defects.events import DEFECT_REPORT_TYPES
from parapet.defects.report_defects import get_before_photo_ids
from parapet.errors import ApiError, InvalidFieldsError
from parapet.models import AdminAction, Comment, Media, Report, SnapshotMedia, User, db
from parapet.report_types import REPORT_TYPES, get_referenced_media_ids
from parapet.services.media.media_records import get_media_by_id
from parapet.services.notifications import (
    notify_photos_omitted,
    notify_report_reopened,
    notify_report_submitted,
)
from parapet.services.permissions import get_visible_report, require_capability
from parapet.services.projects.defect_summaries import update_defect_summaries
from parapet.services.reports.defects import get_defect_copies
from parapet.services.reports.deleted_photos import omit_deleted_photos
from parapet.services.reports.snapshots import create_snapshot, get_submitted_reports
from parapet.services.sync.changes import record_project_change
from parapet.services.sync.serialization import serialize_keyed_report
from parapet.sql import match_ids


def submit_report(report: Report, actor: User, submitted_at: datetime) -> None:
    """Freeze a draft and store its snapshot. The caller holds the project's lock and commits."""
    _validate_lines_complete(report)
    omitted_photos = omit_deleted_photos(report)
    has_defects = report.report_type in DEFECT_REPORT_TYPES
    if has_defects:
        report.content = report.content | {"defects": get_defect_copies(report)}
    media_ids = [*get_referenced_media_ids(report), *get_before_photo_ids(report.content)]
    media_by_id = get_media_by_id(report.project_id, media_ids)
    for media in media_by_id.values():
        media.change_sequence = report.change_sequence  # Viewers have not pulled it yet.

    report.state = REPORT_TYPES[report.report_type].submitted_state
    report.submitted_at = submitted_at
    if _is_ready_to_lock(report):
        report.state = "locked"
    _mark_published_media_changed(report)
    if report.snapshot_number == 0:
        _mark_public_comments_changed(report)
    create_snapshot(report, media_by_id)
    if has_defects:
        update_defect_summaries(report.project_id)
    notify_report_submitted(report, actor)
    if omitted_photos:
        notify_photos_omitted(report, actor, omitted_photos)


def lock_completed_inspections(media: Media) -> None:
    """Lock the submitted reports whose last missing file was that of media."""
    for report in get_submitted_reports(media):
        if _is_ready_to_lock(report):
            report.state = "locked"
            report.change_sequence = media.change_sequence


def reopen_report(user: User, report_id: UUID, reason: str = "") -> Report:
    """Make a submitted report a draft again and log it. Its last snapshot stays published."""
    report = get_visible_report(user, report_id)
    require_capability(user, "reopenReports")
    change_sequence = record_project_change(report.project_id)
    db.session.refresh(report)
    if report.state == "draft":
        record = serialize_keyed_report(report)
        db.session.rollback()
        raise ApiError("invalid_state", "report is already a draft", extra=record)

    report.state = "draft"
    report.submitted_at = None
    report.rev += 1
    report.updated_at = get_now()
    report.change_sequence = change_sequence
    action = AdminAction(
        org_id=user.org_id,
        actor_id=user.id,
        action="report_reopened",
        project_id=report.project_id,
        report_id=report.id,
        detail=reason,
    )
    db.session.add(action)
    db.session.flush()
    notify_report_reopened(report, action)
    db.session.commit()
    return report


def _mark_published_media_changed(report: Report) -> None:
    """Make viewers pull the latest snapshot's media again, because the next one may drop some."""
    media_ids = select(SnapshotMedia.media_id).filter_by(
        report_id=report.id, snapshot_number=report.snapshot_number
    )
    for media in get_media_by_id(report.project_id, db.session.scalars(media_ids)).values():
        media.change_sequence = report.change_sequence


def _mark_public_comments_changed(report: Report) -> None:
    """Make viewers pull the comments that were written for them before the first submission."""
    db.session.execute(
        update(Comment)
        .filter_by(report_id=report.id, is_internal=False)
        .values(change_sequence=report.change_sequence)
    )


def _validate_lines_complete(report: Report) -> None:
    report_type = REPORT_TYPES[report.report_type]
    messages_by_path = {
        f"{report_type.record_key}.{list_key}.{index}.{key}": ["is required for submission"]
        for list_key in report_type.required_line_keys
        for index, line in enumerate(report.content[list_key])
        for key in report_type.get_required_keys(list_key, line)
        if line[key] is None or not str(line[key]).strip()
    }
    if messages_by_path:
        raise InvalidFieldsError(messages_by_path)


def _is_ready_to_lock(report: Report) -> bool:
    if report.state != "submitted" or not REPORT_TYPES[report.report_type].is_lockable:
        return False
    media_ids = get_referenced_media_ids(report)
    uploaded_count = db.session.scalar(
        select(func.count(Media.remote_key)).where(
            Media.project_id == report.project_id, match_ids(Media.id, media_ids)
        )
    )
    return uploaded_count == len(media_ids)
