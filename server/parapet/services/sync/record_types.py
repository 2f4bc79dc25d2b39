"""One descriptor per synced type. Push, pull and their schemas all derive from RECORD_TYPES.

A report type's descriptor is built from its entry in REPORT_TYPES. The media that a record
references is declared in its schema, by MediaId fields.
"""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any

from sqlalchemy import ColumnElement

from parapet.models import (
    AnalysisJob,
    Comment,
    JsonObject,
    Media,
    PhotoMove,
    Project,
    Report,
    Roof,
    User,
)
from parapet.report_types import REPORT_TYPES, ReportType
from parapet.schemas.accounts import PreferencesSchema
from parapet.schemas.analysis import AnalysisJobSchema
from parapet.schemas.base import ApiSchema
from parapet.schemas.media import MovedPhotoSchema, PhotoSchema, VoiceNoteSchema
from parapet.schemas.projects import PushedProjectSchema
from parapet.schemas.reports import CommentSchema
from parapet.schemas.roofs import RoofSchema
from parapet.services.accounts.preferences import apply_preferences_mutation, serialize_preferences
from parapet.services.analysis import apply_analysis_job_mutation
from parapet.services.media.photo_edits import apply_photo_mutation
from parapet.services.permissions import get_visible_project, get_writable_project
from parapet.services.projects.project_edits import apply_project_mutation, serialize_pushed_project
from parapet.services.projects.roof_edits import apply_roof_mutation
from parapet.services.projects.roof_records import serialize_roof
from parapet.services.reports.comments import apply_comment_mutation
from parapet.services.reports.report_edits import apply_report_mutation
from parapet.services.sync import page_records
from parapet.services.sync.page_records import Page
from parapet.services.sync.serialization import serialize_comment, serialize_photo, serialize_report

REPORT_PAGE_ROW_COUNT = 50
MEDIA_PAGE_ROW_COUNT = 1000


@dataclass(frozen=True)
class PushHandler:
    apply: Callable[[User, dict[str, Any]], Any]  # Authorises, and returns the row uncommitted.
    serialize: Callable[[Any], JsonObject]
    # Raises if the user who repeats a mutation may no longer receive its row.
    authorize_repeat: Callable[[User, Any], object]


@dataclass(frozen=True)
class PullHandler:
    list_key: str  # The key of the type's list in the reply.
    page_row_count: int  # Per table, so types with the same model state the same count.
    get_current: Callable[[Page], list[JsonObject]]
    # For a role without readDrafts, such as viewer. None gives that role no records.
    get_published: Callable[[Page], list[JsonObject]] | None = None


@dataclass(frozen=True)
class RecordType:
    key: str  # The key of one record in requests and replies.
    model: type[Any]
    schema: type[ApiSchema]
    row_filters: tuple[ColumnElement[bool], ...] = ()  # For a model that holds several types.
    push: PushHandler | None = None
    pull: PullHandler | None = None


def _require_writable_project(user: User, row: Any) -> None:
    get_writable_project(user, row.project_id)


def _describe_report_type(name: str, report_type: ReportType) -> RecordType:
    return RecordType(
        key=report_type.record_key,
        model=Report,
        schema=type(report_type.schema),
        row_filters=(Report.report_type == name,),
        push=PushHandler(
            apply=partial(apply_report_mutation, name),
            serialize=serialize_report,
            authorize_repeat=_require_writable_project,
        ),
        pull=PullHandler(
            list_key=f"{report_type.record_key}s",
            page_row_count=REPORT_PAGE_ROW_COUNT,
            get_current=partial(page_records.get_current_reports, name),
            get_published=partial(page_records.get_published_reports, name),
        ),
    )


RECORD_TYPES = (
    *(_describe_report_type(name, report_type) for name, report_type in REPORT_TYPES.items()),
    RecordType(
        key="photo",
        model=Media,
        schema=PhotoSchema,
        row_filters=(Media.media_type == "photo",),
        push=PushHandler(
            apply=apply_photo_mutation,
            serialize=serialize_photo,
            authorize_repeat=_require_writable_project,
        ),
        pull=PullHandler(
            list_key="photos",
            page_row_count=MEDIA_PAGE_ROW_COUNT,
            get_current=page_records.get_current_photos,
            get_published=page_records.get_published_photos,
        ),
    ),
    RecordType(
        key="movedPhoto",
        model=PhotoMove,
        schema=MovedPhotoSchema,
        pull=PullHandler(
            list_key="movedPhotos",
            page_row_count=MEDIA_PAGE_ROW_COUNT,
            get_current=page_records.get_moved_photos,
        ),
    ),
    RecordType(
        key="voiceNote",
        model=Media,
        schema=VoiceNoteSchema,
        row_filters=(Media.media_type == "voice_note",),
        pull=PullHandler(
            list_key="voiceNotes",
            page_row_count=MEDIA_PAGE_ROW_COUNT,
            get_current=page_records.get_current_voice_notes,
            get_published=page_records.get_published_voice_notes,
        ),
    ),
    RecordType(
        key="comment",
        model=Comment,
        schema=CommentSchema,
        push=PushHandler(
            apply=apply_comment_mutation,
            serialize=serialize_comment,
            authorize_repeat=lambda user, comment: get_visible_project(user, comment.project_id),
        ),
        pull=PullHandler(
            list_key="comments",
            page_row_count=500,
            get_current=page_records.get_visible_comments,
            get_published=page_records.get_visible_comments,
        ),
    ),
    RecordType(
        key="analysisJob",
        model=AnalysisJob,
        schema=AnalysisJobSchema,
        push=PushHandler(
            apply=apply_analysis_job_mutation,
            serialize=AnalysisJobSchema().dump,
            authorize_repeat=_require_writable_project,
        ),
        pull=PullHandler(
            list_key="analysisJobs",
            page_row_count=100,
            get_current=page_records.get_current_analysis_jobs,
        ),
    ),
    RecordType(
        key="roof",
        model=Roof,
        schema=RoofSchema,
        push=PushHandler(
            apply=apply_roof_mutation,
            serialize=serialize_roof,
            authorize_repeat=_require_writable_project,
        ),
        pull=PullHandler(
            list_key="roofs",
            page_row_count=100,
            get_current=page_records.get_roofs,
            get_published=page_records.get_roofs,
        ),
    ),
    RecordType(
        key="project",
        model=Project,
        schema=PushedProjectSchema,
        push=PushHandler(
            apply=apply_project_mutation,
            serialize=serialize_pushed_project,
            authorize_repeat=lambda user, project: get_writable_project(user, project.id),
        ),
    ),
    RecordType(
        key="preferences",
        model=User,
        schema=PreferencesSchema,
        push=PushHandler(
            apply=apply_preferences_mutation,
            serialize=serialize_preferences,
            authorize_repeat=lambda _user, _row: None,  # The row is always the user's own.
        ),
    ),
)
