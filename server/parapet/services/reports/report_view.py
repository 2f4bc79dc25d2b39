"""Reads a report together with everything that is needed to show it."""

from uuid import UUID

from parapet.defects.events import DEFECT_REPORT_TYPES
from parapet.defects.report_defects import get_before_photo_ids
from parapet.errors import NotFoundError
from parapet.models import (
    Comment,
    JsonObject,
    Media,
    Report,
    ReportSnapshot,
    SnapshotMedia,
    User,
    db,
)
from parapet.report_types import REPORT_TYPES
from parapet.schemas.stored_records import collect_media_ids
from parapet.services.permissions import build_comment_filter, get_visible_report, has_capability
from parapet.services.projects.project_records import serialize_project
from parapet.services.reports.defects import get_defect_copies
from parapet.services.reports.snapshots import serialize_published_reports
from parapet.services.sync.serialization import (
    complete_editable_fields,
    get_authors,
    get_comment_records,
    get_photo_records,
    get_snapshot_photo_fields,
    get_voice_note_records,
    serialize_photo,
    serialize_report,
    serialize_snapshot,
)
from parapet.sql import match_ids


def get_report_view(
    user: User, report_id: UUID, snapshot_number: int | None = None, prefer_snapshot: bool = False
) -> JsonObject:
    """Return the body of GET /reports/{id}, in a fixed number of queries.

    The record is snapshot snapshot_number if that is given; else the latest snapshot, if there is
    one, for a viewer or with prefer_snapshot; else the current version. With prefer_snapshot,
    a draft gets the defect copies that its submission would hold.
    """
    report = get_visible_report(user, report_id)
    snapshot = _get_snapshot(user, report, snapshot_number, prefer_snapshot)
    record = _serialize_version(user, report, snapshot)
    if prefer_snapshot and not snapshot and report.report_type in DEFECT_REPORT_TYPES:
        record["defects"] = get_defect_copies(report)

    report_type = REPORT_TYPES[report.report_type]
    own_ids = collect_media_ids(report_type.content_schema, record)
    media_ids = list(dict.fromkeys([*own_ids, *get_before_photo_ids(record)]))
    is_referenced = (Media.project_id == report.project_id) & match_ids(Media.id, media_ids)
    photos_by_id = {UUID(photo["id"]): photo for photo in get_photo_records(is_referenced)}
    snapshot_fields = get_snapshot_photo_fields(snapshot) if snapshot else {}
    photos = [
        photos_by_id[media_id] | snapshot_fields.get(media_id, {})
        for media_id in media_ids
        if media_id in photos_by_id
    ]
    voice_notes = get_voice_note_records(is_referenced)
    comments = get_comment_records(Comment.report_id == report.id, build_comment_filter(user))
    return {
        "reportType": report.report_type,
        report_type.record_key: record,
        "project": serialize_project(report.project, user),
        "authors": get_authors([record, *photos, *voice_notes, *comments]),
        "photos": photos,
        "voiceNotes": voice_notes,
        "comments": comments,
        "snapshotNumber": record["snapshotNumber"],
        "isBeingRevised": report.is_being_revised,
    }


def get_report_photo_record(user: User, report_id: UUID, photo: Media) -> JsonObject:
    """Return photo's record as it is in the report's last submission, or in its first draft."""
    report = get_visible_report(user, report_id)
    if report.snapshot_number == 0:
        return serialize_photo(photo)
    reference = db.session.get(SnapshotMedia, (report.id, report.snapshot_number, photo.id))
    if reference is None:
        raise NotFoundError("media")
    return serialize_photo(photo) | complete_editable_fields(reference.photo_fields)


def _serialize_version(user: User, report: Report, snapshot: ReportSnapshot | None) -> JsonObject:
    if snapshot is None:
        return serialize_report(report)
    if has_capability(user, "readDrafts"):
        return serialize_snapshot(report, snapshot)
    return serialize_published_reports([(report, snapshot)])[0]


def _get_snapshot(
    user: User, report: Report, snapshot_number: int | None, prefer_snapshot: bool
) -> ReportSnapshot | None:
    can_read_drafts = has_capability(user, "readDrafts")
    if snapshot_number is None:
        if report.snapshot_number == 0 or (can_read_drafts and not prefer_snapshot):
            return None
        snapshot_number = report.snapshot_number
    first_visible_number = 1 if can_read_drafts else report.snapshot_number
    if not first_visible_number <= snapshot_number <= report.snapshot_number:
        raise NotFoundError("report")
    return db.session.get_one(ReportSnapshot, (report.id, snapshot_number))
