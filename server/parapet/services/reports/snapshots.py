"""Numbered copies of submitted reports. A report's latest snapshot is its published version."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import insert, select

from parapet.defects.report_defects import get_before_photo_ids
from parapet.models import JsonObject, Media, Report, ReportSnapshot, SnapshotMedia, db
from parapet.report_types import get_referenced_media_ids
from parapet.services.sync.serialization import (
    complete_editable_fields,
    serialize_editable_fields,
    serialize_report,
)
from parapet.sql import match_ids

IS_LATEST_SNAPSHOT = (ReportSnapshot.report_id == Report.id) & (
    ReportSnapshot.number == Report.snapshot_number
)
IS_IN_LATEST_SNAPSHOT = (SnapshotMedia.report_id == Report.id) & (
    SnapshotMedia.snapshot_number == Report.snapshot_number
)


def create_snapshot(report: Report, media_by_id: Mapping[UUID, Media]) -> None:
    """Store report's next snapshot. media_by_id holds the referenced media that has arrived."""
    own_ids = dict.fromkeys(get_referenced_media_ids(report))
    before_ids = [key for key in get_before_photo_ids(report.content) if key not in own_ids]
    # A before photo may have unpublished edits, if its own report has been reopened.
    published_fields = get_published_photo_fields(report.project_id, before_ids)
    report.snapshot_number += 1
    db.session.add(
        ReportSnapshot(
            report_id=report.id, number=report.snapshot_number, record=serialize_report(report)
        )
    )
    db.session.flush()
    references = [
        {
            "report_id": report.id,
            "snapshot_number": report.snapshot_number,
            "media_id": media_id,
            "photo_fields": published_fields.get(media_id)
            or serialize_editable_fields(media_by_id.get(media_id)),
            "is_before_photo": media_id not in own_ids,
        }
        for media_id in [*own_ids, *before_ids]
    ]
    if references:
        db.session.execute(insert(SnapshotMedia), references)


def get_snapshot_photo_fields(snapshot: ReportSnapshot) -> dict[UUID, JsonObject]:
    query = select(SnapshotMedia.media_id, SnapshotMedia.photo_fields).where(
        SnapshotMedia.report_id == snapshot.report_id,
        SnapshotMedia.snapshot_number == snapshot.number,
    )
    return {
        row.media_id: complete_editable_fields(row.photo_fields)
        for row in db.session.execute(query)
    }


def get_published_photo_fields(
    project_id: UUID, media_ids: Iterable[UUID]
) -> dict[UUID, JsonObject]:
    """Return the most recently published editable fields of each of media_ids that is published."""
    query = (
        select(SnapshotMedia.media_id, SnapshotMedia.photo_fields)
        .join(Report, IS_IN_LATEST_SNAPSHOT)
        .join(ReportSnapshot, IS_LATEST_SNAPSHOT)
        .where(Report.project_id == project_id, match_ids(SnapshotMedia.media_id, media_ids))
        .order_by(ReportSnapshot.created_at)
    )
    return {
        row.media_id: complete_editable_fields(row.photo_fields)
        for row in db.session.execute(query)
    }


def get_submitted_reports(media: Media) -> list[Report]:
    """Return the reports that have media as their own and are not drafts."""
    query = (
        select(Report)
        .join(SnapshotMedia, IS_IN_LATEST_SNAPSHOT)
        .where(
            SnapshotMedia.media_id == media.id,
            ~SnapshotMedia.is_before_photo,
            Report.project_id == media.project_id,
            Report.state != "draft",
        )
    )
    return list(db.session.scalars(query))


def get_ids_in_any_snapshot(project_id: UUID | None, media_ids: Iterable[UUID]) -> set[UUID]:
    query = (
        select(SnapshotMedia.media_id)
        .join(Report, Report.id == SnapshotMedia.report_id)
        .where(match_ids(SnapshotMedia.media_id, media_ids), Report.project_id == project_id)
    )
    return set(db.session.scalars(query))


def is_in_any_snapshot(media: Media) -> bool:
    return bool(get_ids_in_any_snapshot(media.project_id, [media.id]))
