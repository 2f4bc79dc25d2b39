"""Converts rows to the API's records."""

from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, cast, func, or_, select

from parapet.clock import get_now
from parapet.models import (
    AdminAction,
    Comment,
    JsonObject,
    Media,
    Report,
    ReportSnapshot,
    SnapshotMedia,
    User,
    db,
)
from parapet.report_types import REPORT_TYPES, get_report_content
from parapet.schemas.accounts import AuthorSchema
from parapet.schemas.fields import Timestamp, Uuid, format_timestamp
from parapet.schemas.media import (
    CaptureFieldsSchema,
    EditablePhotoFieldsSchema,
    PhotoSchema,
    VoiceNoteSchema,
)
from parapet.schemas.reports import CommentSchema, ReportEnvelopeSchema
from parapet.schemas.stored_records import fill_missing_keys
from parapet.sql import match_ids

SQL_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'

_author_schema = AuthorSchema()
_capture_fields_schema = CaptureFieldsSchema()
_comment_schema = CommentSchema()
_editable_fields_schema = EditablePhotoFieldsSchema()
_envelope_schema = ReportEnvelopeSchema()
_photo_schema = PhotoSchema()
_voice_note_schema = VoiceNoteSchema()


def serialize_report(report: Report) -> JsonObject:
    record = _envelope_schema.dump(report) | get_report_content(report)
    record["reopenReason"] = _get_reopen_reason(report) if report.is_being_revised else ""
    record["lastSnapshot"] = _get_last_snapshot(report) if report.is_being_revised else None
    return record


def _get_last_snapshot(report: Report) -> JsonObject:
    snapshot = db.session.get_one(ReportSnapshot, (report.id, report.snapshot_number))
    photo_fields = {str(key): value for key, value in get_snapshot_photo_fields(snapshot).items()}
    return serialize_snapshot(report, snapshot) | {"photoFields": photo_fields}


def get_snapshot_photo_fields(snapshot: ReportSnapshot) -> dict[UUID, JsonObject]:
    query = select(SnapshotMedia.media_id, SnapshotMedia.photo_fields).where(
        SnapshotMedia.report_id == snapshot.report_id,
        SnapshotMedia.snapshot_number == snapshot.number,
    )
    return {
        row.media_id: complete_editable_fields(row.photo_fields)
        for row in db.session.execute(query)
    }


def _get_reopen_reason(report: Report) -> str:
    query = (
        select(AdminAction.detail)
        .filter_by(org_id=report.org_id, report_id=report.id, action="report_reopened")
        .order_by(AdminAction.created_at.desc())
        .limit(1)
    )
    return db.session.scalar(query) or ""


def serialize_keyed_report(report: Report) -> JsonObject:
    """Return report's record under the key of its type."""
    return {REPORT_TYPES[report.report_type].record_key: serialize_report(report)}


def serialize_snapshot(report: Report, snapshot: ReportSnapshot) -> JsonObject:
    """Return the submitted record, with the state that the server has given it since."""
    record = fill_missing_keys(REPORT_TYPES[report.report_type].schema, snapshot.record)
    record["isBeingRevised"] = report.is_being_revised
    if snapshot.number == report.snapshot_number and not report.is_being_revised:
        record["state"] = report.state
    return record


def serialize_photo(photo: Media) -> JsonObject:
    return _photo_schema.dump(photo)


def get_photo_records(*conditions: ColumnElement[bool]) -> list[JsonObject]:
    """Return serialize_photo's result for each photo that matches conditions.

    PostgreSQL formats the values, which is several times faster for a page of photos.
    """
    query = _select_photo_records().where(*conditions).order_by(Media.change_sequence)
    result = db.session.execute(query)
    keys = list(result.keys())
    return [dict(zip(keys, row, strict=True)) for row in result]


@cache
def _select_photo_records() -> Select[Any]:
    columns = []
    for name, field in _photo_schema.dump_fields.items():
        column = getattr(Media, name)
        if isinstance(field, Uuid):
            column = cast(column, Text)
        elif isinstance(field, Timestamp):
            column = func.to_char(func.timezone("UTC", column), SQL_TIMESTAMP_FORMAT)
        columns.append(column.label(field.data_key))
    return select(*columns).where(Media.media_type == "photo")


def serialize_editable_fields(photo: Media | None) -> JsonObject:
    """Return photo's editable fields, or their defaults if photo is None."""
    return _editable_fields_schema.dump(photo) if photo else complete_editable_fields({})


def complete_editable_fields(stored_fields: JsonObject) -> JsonObject:
    """Return a snapshot's photo fields, with the default of each field added since."""
    return fill_missing_keys(_editable_fields_schema, stored_fields)


def build_photo_tombstone(photo: JsonObject) -> JsonObject:
    """Return photo's record as a deletion, without its position, time, caption or markup."""
    return {
        **photo,
        **fill_missing_keys(_capture_fields_schema, {}),
        **serialize_editable_fields(None),
        "deletedAt": format_timestamp(get_now()),
    }


def get_voice_note_records(*conditions: ColumnElement[bool]) -> list[JsonObject]:
    query = select(Media).where(Media.media_type == "voice_note", *conditions)
    return _voice_note_schema.dump(db.session.scalars(query.order_by(Media.created_at)), many=True)


def serialize_comment(comment: Comment) -> JsonObject:
    return _comment_schema.dump(comment)


def get_comment_records(*conditions: ColumnElement[bool]) -> list[JsonObject]:
    query = select(Comment).where(*conditions).order_by(Comment.created_at, Comment.change_sequence)
    return _comment_schema.dump(db.session.scalars(query), many=True)


def get_authors(
    records: Iterable[JsonObject], *other_user_filters: ColumnElement[bool]
) -> list[JsonObject]:
    """Return the current names of the authors of records and of users that match a filter."""
    author_ids = map(UUID, {record["authorId"] for record in records if "authorId" in record})
    condition = or_(match_ids(User.id, author_ids), *other_user_filters)
    query = select(User).where(condition).order_by(User.id)
    return _author_schema.dump(db.session.scalars(query), many=True)
