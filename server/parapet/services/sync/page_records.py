"""Reads the records of one type in a page of a pull: the current ones, or the published ones."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, select

from parapet.models import (
    AnalysisJob,
    Comment,
    JsonObject,
    Media,
    PhotoMove,
    Report,
    ReportSnapshot,
    Roof,
    User,
    db,
)
from parapet.schemas.analysis import AnalysisJobSchema
from parapet.schemas.media import MovedPhotoSchema
from parapet.services.permissions import (
    build_comment_filter,
    build_report_filter,
    get_visible_photo_fields,
)
from parapet.services.projects.roof_records import serialize_roof
from parapet.services.reports.snapshots import (
    IS_LATEST_SNAPSHOT,
    get_ids_in_any_snapshot,
    serialize_published_reports,
)
from parapet.services.sync.serialization import (
    build_photo_tombstone,
    get_comment_records,
    get_photo_records,
    get_voice_note_records,
    serialize_report,
)


class Page(NamedTuple):
    """The changes to a project that user pulls in one request."""

    user: User
    project_id: UUID
    start: int  # Exclusive.
    end: int  # Inclusive.

    def build_filter(self, model: type[Any]) -> ColumnElement[bool]:
        return (
            (model.project_id == self.project_id)
            & (model.change_sequence > self.start)
            & (model.change_sequence <= self.end)
        )


def get_current_reports(report_type: str, page: Page) -> list[JsonObject]:
    reports = db.session.scalars(
        select(Report)
        .where(page.build_filter(Report), Report.report_type == report_type)
        .order_by(Report.change_sequence)
    )
    return [serialize_report(report) for report in reports]


def get_published_reports(report_type: str, page: Page) -> list[JsonObject]:
    rows = db.session.execute(
        select(Report, ReportSnapshot)
        .join(ReportSnapshot, IS_LATEST_SNAPSHOT)
        .where(
            page.build_filter(Report),
            Report.report_type == report_type,
            build_report_filter(page.user),
        )
        .order_by(Report.change_sequence)
    )
    return serialize_published_reports([(report, snapshot) for report, snapshot in rows])


def get_current_photos(page: Page) -> list[JsonObject]:
    return get_photo_records(page.build_filter(Media))


def get_published_photos(page: Page) -> list[JsonObject]:
    photos_by_id = {UUID(photo["id"]): photo for photo in get_current_photos(page)}
    published_fields = get_visible_photo_fields(page.user, page.project_id, photos_by_id)
    published_photos = [
        photo | published_fields[photo_id]
        for photo_id, photo in photos_by_id.items()
        if photo_id in published_fields
    ]
    if page.start == 0:
        return published_photos
    # The phone may hold an unpublished photo from an earlier snapshot.
    removed_ids = get_ids_in_any_snapshot(
        page.project_id, photos_by_id.keys() - published_fields, build_report_filter(page.user)
    )
    return published_photos + [
        build_photo_tombstone(photos_by_id[photo_id]) for photo_id in removed_ids
    ]


def get_moved_photos(page: Page) -> list[JsonObject]:
    moves = db.session.scalars(select(PhotoMove).where(page.build_filter(PhotoMove)))
    return MovedPhotoSchema().dump(moves, many=True)


def get_current_voice_notes(page: Page) -> list[JsonObject]:
    return get_voice_note_records(page.build_filter(Media))


def get_published_voice_notes(page: Page) -> list[JsonObject]:
    notes_by_id = {UUID(note["id"]): note for note in get_current_voice_notes(page)}
    published_ids = get_visible_photo_fields(page.user, page.project_id, notes_by_id).keys()
    return [note for note_id, note in notes_by_id.items() if note_id in published_ids]


def get_visible_comments(page: Page) -> list[JsonObject]:
    return get_comment_records(page.build_filter(Comment), build_comment_filter(page.user))


def get_current_analysis_jobs(page: Page) -> list[JsonObject]:
    jobs = db.session.scalars(
        select(AnalysisJob).where(page.build_filter(AnalysisJob), AnalysisJob.state != "quoted")
    )
    return AnalysisJobSchema().dump(jobs, many=True)


def get_roofs(page: Page) -> list[JsonObject]:
    roofs = db.session.scalars(select(Roof).where(page.build_filter(Roof)))
    return [serialize_roof(roof) for roof in roofs]
