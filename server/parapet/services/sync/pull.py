"""Reads a project's changes in pages of whole transactions."""

from itertools import chain
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from parapet.models import (
    AnalysisJob,
    Comment,
    JsonObject,
    Media,
    Project,
    Report,
    ReportSnapshot,
    User,
    db,
)
from parapet.report_types import REPORT_TYPES
from parapet.schemas.analysis import AnalysisJobSchema
from parapet.services.permissions import build_comment_filter, get_visible_project, is_viewer
from parapet.services.reports.snapshots import (
    IS_LATEST_SNAPSHOT,
    get_ids_in_any_snapshot,
    get_published_photo_fields,
)
from parapet.services.sync.serialization import (
    build_photo_tombstone,
    get_authors,
    get_comment_records,
    get_photo_records,
    get_voice_note_records,
    serialize_report,
    serialize_snapshot,
)

SyncedModel = type[Report | Media | Comment | AnalysisJob]

# A page ends with the transaction in which one of the tables reaches its row count.
PAGE_ROW_COUNTS: dict[SyncedModel, int] = {Report: 50, Media: 1000, Comment: 500, AnalysisJob: 100}


class SequenceRange(NamedTuple):
    project_id: UUID
    start: int  # Exclusive.
    end: int  # Inclusive.

    def build_filter(self, model: SyncedModel) -> ColumnElement[bool]:
        return (
            (model.project_id == self.project_id)
            & (model.change_sequence > self.start)
            & (model.change_sequence <= self.end)
        )


def pull_changes(user: User, project_id: UUID, since: int) -> JsonObject:
    """Return the body of GET /sync.

    A row that changes between these queries moves past the page's end and is in a later page.
    """
    project = get_visible_project(user, project_id)
    page = _get_page_range(project, since)
    records = _get_published_records(page) if is_viewer(user) else _get_current_records(page)
    records["comments"] = get_comment_records(
        page.build_filter(Comment), build_comment_filter(user)
    )
    # Deleted users are always listed, so that phones overwrite the names that they hold.
    is_former_user = (User.org_id == user.org_id) & (User.status == "deleted")
    return {
        **records,
        "authors": get_authors(chain.from_iterable(records.values()), is_former_user),
        "cursor": page.end,
        "hasMore": page.end < project.change_sequence,
        "role": user.role,
    }


def _get_page_range(project: Project, since: int) -> SequenceRange:
    remaining = SequenceRange(project.id, since, project.change_sequence)
    end_candidates = [
        select(model.change_sequence)
        .where(remaining.build_filter(model))
        .order_by(model.change_sequence)
        .offset(row_count - 1)
        .limit(1)
        .scalar_subquery()
        for model, row_count in PAGE_ROW_COUNTS.items()
    ]
    end = db.session.scalar(select(func.least(*end_candidates)))  # LEAST ignores nulls.
    return SequenceRange(project.id, since, end or remaining.end)


def _get_current_records(page: SequenceRange) -> dict[str, list[JsonObject]]:
    reports = db.session.scalars(
        select(Report).where(page.build_filter(Report)).order_by(Report.change_sequence)
    )
    analysis_jobs = db.session.scalars(
        select(AnalysisJob).where(page.build_filter(AnalysisJob), AnalysisJob.state != "quoted")
    )
    return {
        **_group_by_type([(report, serialize_report(report)) for report in reports]),
        "photos": get_photo_records(page.build_filter(Media)),
        "voiceNotes": get_voice_note_records(page.build_filter(Media)),
        "analysisJobs": AnalysisJobSchema().dump(analysis_jobs, many=True),
    }


def _get_published_records(page: SequenceRange) -> dict[str, list[JsonObject]]:
    rows = db.session.execute(
        select(Report, ReportSnapshot)
        .join(ReportSnapshot, IS_LATEST_SNAPSHOT)
        .where(page.build_filter(Report))
        .order_by(Report.change_sequence)
    )
    photos = get_photo_records(page.build_filter(Media))
    voice_notes = get_voice_note_records(page.build_filter(Media))
    media_ids = [UUID(media["id"]) for media in photos + voice_notes]
    published_fields = {
        str(media_id): photo_fields
        for media_id, photo_fields in get_published_photo_fields(page.project_id, media_ids).items()
    }
    unpublished_photos = [photo for photo in photos if photo["id"] not in published_fields]
    return {
        **_group_by_type(
            [(report, serialize_snapshot(report, snapshot)) for report, snapshot in rows]
        ),
        "photos": [
            photo | published_fields[photo["id"]]
            for photo in photos
            if photo["id"] in published_fields
        ]
        + _build_tombstones(page, unpublished_photos),
        "voiceNotes": [note for note in voice_notes if note["id"] in published_fields],
        "analysisJobs": [],
    }


def _build_tombstones(
    page: SequenceRange, unpublished_photos: list[JsonObject]
) -> list[JsonObject]:
    """Return a deletion for each photo that a viewer may hold from an earlier snapshot."""
    if page.start == 0:
        return []
    photos_by_id = {UUID(photo["id"]): photo for photo in unpublished_photos}
    return [
        build_photo_tombstone(photos_by_id[photo_id])
        for photo_id in get_ids_in_any_snapshot(page.project_id, photos_by_id)
    ]


def _group_by_type(pairs: list[tuple[Report, JsonObject]]) -> dict[str, list[JsonObject]]:
    return {
        f"{report_type.record_key}s": [
            record for report, record in pairs if report.report_type == name
        ]
        for name, report_type in REPORT_TYPES.items()
    }
