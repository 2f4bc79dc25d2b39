"""Applies a pushed inspection, daily report or takeoff."""

from typing import Any

from sqlalchemy import select

from parapet.clock import get_now
from parapet.errors import ApiError, InvalidFieldError, NotFoundError
from parapet.models import JsonObject, Media, Project, Report, User, db
from parapet.report_types import REPORT_TYPES, get_referenced_media_ids
from parapet.schemas.stored_records import collect_media_ids, fill_missing_keys
from parapet.services.media.photo_moves import move_photos_back
from parapet.services.permissions import get_writable_project, require_edit_permission
from parapet.services.projects.roof_records import get_project_roof, get_roof_content
from parapet.services.reports.submissions import submit_report
from parapet.services.sync.changes import record_project_change
from parapet.services.sync.conflicts import require_current_rev
from parapet.services.sync.serialization import serialize_keyed_report, serialize_report
from parapet.sql import match_ids


def apply_report_mutation(report_type: str, user: User, values: dict[str, Any]) -> Report:
    """Create, edit, delete or submit a report from values, as loaded by report_type's schema."""
    project = get_writable_project(user, values["project_id"])
    change_sequence = record_project_change(project.id)
    report = _get_editable_report(report_type, user, project, values)
    content_schema = REPORT_TYPES[report_type].content_schema
    content = fill_missing_keys(content_schema, content_schema.dump(values), report.content)
    _validate_requested_state(report, values)
    if not values["deleted_at"]:
        field_path = f"{REPORT_TYPES[report_type].record_key}.photoIds"
        move_photos_back(project.id, collect_media_ids(content_schema, content), field_path)
    _validate_attached_media(user, report, content)
    if report_type == "daily_report" and not values["deleted_at"]:
        _validate_unique_date(report, values)
    if "roof" in content and values["state"] != "draft" and not values.get("roof"):
        # The app is older than roofs, or has not pulled this one yet.
        roof = get_project_roof(project.id)
        content["roof"] = get_roof_content(roof) if roof else None

    report.content = content
    report.report_date = values.get("date")
    report.deleted_at = values["deleted_at"]
    report.rev += 1
    report.updated_at = get_now()
    report.change_sequence = change_sequence
    db.session.add(report)
    if values["state"] != "draft":
        submit_report(report, user, values["submitted_at"] or get_now())
    return report


def _get_editable_report(
    report_type: str, user: User, project: Project, values: dict[str, Any]
) -> Report:
    report = db.session.get(Report, values["id"], populate_existing=True)
    if report is None and values["rev"] == 0:
        return Report(
            id=values["id"],
            org_id=project.org_id,
            project_id=project.id,
            author_id=user.id,
            report_type=report_type,
            rev=0,
        )
    if report is None or (report.project_id, report.report_type) != (project.id, report_type):
        raise NotFoundError("report")

    require_edit_permission(user, report.author_id)
    if report.state != "draft" or (values["deleted_at"] and report.snapshot_number > 0):
        raise ApiError(
            "report_locked", "report has been submitted", extra=serialize_keyed_report(report)
        )
    require_current_rev(
        values["rev"], REPORT_TYPES[report_type].record_key, serialize_report(report)
    )
    return report


def _validate_requested_state(report: Report, values: dict[str, Any]) -> None:
    record_key = REPORT_TYPES[report.report_type].record_key
    if values["state"] == "locked":
        raise InvalidFieldError(f"{record_key}.state", "must be draft or submitted, got locked")
    if values["state"] != "draft" and values["deleted_at"]:
        raise InvalidFieldError(f"{record_key}.deletedAt", "must be null in a submission")


def _validate_attached_media(user: User, report: Report, content: JsonObject) -> None:
    """Refuse a newly attached file that is still on a colleague's phone and may never arrive."""
    attached_ids = set(collect_media_ids(REPORT_TYPES[report.report_type].content_schema, content))
    if report.content:
        attached_ids -= set(get_referenced_media_ids(report))
    if not attached_ids:
        return
    pending_id = db.session.scalar(
        select(Media.id).where(
            match_ids(Media.id, attached_ids),
            Media.project_id == report.project_id,
            Media.author_id.not_in([user.id, report.author_id]),
            Media.remote_key.is_(None),
        )
    )
    if pending_id:
        raise InvalidFieldError(
            f"{REPORT_TYPES[report.report_type].record_key}.photoIds",
            f"must not contain another user's photo before it is uploaded, got {pending_id}",
        )


def _validate_unique_date(report: Report, values: dict[str, Any]) -> None:
    existing_report = db.session.scalar(
        select(Report).where(
            Report.project_id == report.project_id,
            Report.author_id == report.author_id,
            Report.report_date == values["date"],
            Report.deleted_at.is_(None),
            Report.id != report.id,
        )
    )
    if existing_report:
        raise ApiError(
            "duplicate_daily_report",
            f"The author already has a daily report for this project and date {values['date']}",
            extra=serialize_keyed_report(existing_report),
        )
