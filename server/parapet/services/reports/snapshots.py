"""Numbered copies of submitted reports. A report's latest snapshot is its published version."""

from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, insert, select, tuple_

from parapet.defects.report_defects import get_before_photo_ids
from parapet.models import JsonObject, Media, Report, ReportSnapshot, SnapshotMedia, db
from parapet.report_types import get_referenced_media_ids
from parapet.services.sync.serialization import (
    complete_editable_fields,
    serialize_editable_fields,
    serialize_report,
    serialize_snapshot,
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


def serialize_published_reports(rows: Sequence[tuple[Report, ReportSnapshot]]) -> list[JsonObject]:
    """Return a viewer's records of reports, given each with its latest snapshot.

    A photo has one record, but two reports may have been submitted with different captions.
    """
    if not rows:
        return []
    fields_by_report_id: dict[UUID, JsonObject] = {report.id: {} for report, _snapshot in rows}
    references = db.session.execute(
        select(SnapshotMedia.report_id, SnapshotMedia.media_id, SnapshotMedia.photo_fields).where(
            tuple_(SnapshotMedia.report_id, SnapshotMedia.snapshot_number).in_(
                [(snapshot.report_id, snapshot.number) for _report, snapshot in rows]
            )
        )
    )
    for report_id, media_id, photo_fields in references:
        fields_by_report_id[report_id][str(media_id)] = complete_editable_fields(photo_fields)
    return [
        serialize_snapshot(report, snapshot) | {"photoFields": fields_by_report_id[report.id]}
        for report, snapshot in rows
    ]


def get_published_photo_fields(
    project_id: UUID, media_ids: Iterable[UUID], *report_conditions: ColumnElement[bool]
) -> dict[UUID, JsonObject]:
    """Return the most recently published editable fields of each of media_ids that is published."""
    query = (
        select(SnapshotMedia.media_id, SnapshotMedia.photo_fields)
        .join(Report, IS_IN_LATEST_SNAPSHOT)
        .join(ReportSnapshot, IS_LATEST_SNAPSHOT)
        .where(Report.project_id == project_id, match_ids(SnapshotMedia.media_id, media_ids))
        .where(*report_conditions)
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


def get_ids_in_any_snapshot(
    project_id: UUID | None, media_ids: Iterable[UUID], *report_conditions: ColumnElement[bool]
) -> set[UUID]:
    query = (
        select(SnapshotMedia.media_id)
        .join(Report, Report.id == SnapshotMedia.report_id)
        .where(match_ids(SnapshotMedia.media_id, media_ids), Report.project_id == project_id)
        .where(*report_conditions)
    )
    return set(db.session.scalars(query))


def is_in_any_snapshot(media: Media) -> bool:
    return bool(get_ids_in_any_snapshot(media.project_id, [media.id]))
