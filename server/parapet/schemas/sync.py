from typing import Any

from marshmallow import ValidationError, fields, post_load

from parapet.catalog import LABELS
from parapet.schemas.accounts import AuthorSchema, PreferencesSchema
from parapet.schemas.analysis import AnalysisJobSchema
from parapet.schemas.base import ApiSchema, ErrorReplySchema, convert_to_camel_case
from parapet.schemas.fields import Boolean, Choice, Integer, Uuid
from parapet.schemas.media import PhotoSchema, VoiceNoteSchema
from parapet.schemas.projects import ProjectSchema
from parapet.schemas.reports import (
    CommentSchema,
    DailyReportSchema,
    InspectionSchema,
    TakeoffSchema,
)

MAX_CURSOR = 2**53 - 1


def _create_list_field(schema: type[ApiSchema]) -> fields.List[Any]:
    return fields.List(fields.Nested(schema), required=True)


class KeyedReportSchema(ApiSchema):
    inspection = fields.Nested(InspectionSchema)
    daily_report = fields.Nested(DailyReportSchema)
    takeoff = fields.Nested(TakeoffSchema)


class KeyedRecordSchema(KeyedReportSchema):
    photo = fields.Nested(PhotoSchema)
    comment = fields.Nested(CommentSchema)
    analysis_job = fields.Nested(AnalysisJobSchema)
    preferences = fields.Nested(PreferencesSchema)


class MutationSchema(KeyedRecordSchema):
    mutation_id = Uuid(required=True)

    @post_load
    def extract_record(self, records: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        """Return the arguments of push_mutation."""
        mutation_id = records.pop("mutation_id")
        if len(records) != 1:
            raise ValidationError(f"must contain exactly one record, got {len(records)}")
        name, values = records.popitem()
        return {
            "mutation_id": mutation_id,
            "record_key": convert_to_camel_case(name),
            "values": values,
        }


class MutationReplySchema(KeyedRecordSchema):
    applied_rev = Integer(required=True)


class ConflictReplySchema(ErrorReplySchema, KeyedRecordSchema):
    pass


class RelatedRecordsSchema(ApiSchema):
    photos = _create_list_field(PhotoSchema)
    voice_notes = _create_list_field(VoiceNoteSchema)
    comments = _create_list_field(CommentSchema)
    authors = _create_list_field(AuthorSchema)


class PullQuerySchema(ApiSchema):
    project_id = Uuid(required=True)
    since = Integer(0, MAX_CURSOR, load_default=0)


class PullReplySchema(RelatedRecordsSchema):
    inspections = _create_list_field(InspectionSchema)
    daily_reports = _create_list_field(DailyReportSchema)
    takeoffs = _create_list_field(TakeoffSchema)
    analysis_jobs = _create_list_field(AnalysisJobSchema)
    cursor = Integer(0, MAX_CURSOR, required=True)
    has_more = Boolean(required=True)
    role = Choice(LABELS["role"], required=True)


class ReportViewSchema(KeyedReportSchema, RelatedRecordsSchema):
    report_type = Choice(LABELS["reportType"], required=True)
    project = fields.Nested(ProjectSchema, required=True)
    snapshot_number = Integer(required=True)
    is_being_revised = Boolean(required=True)
