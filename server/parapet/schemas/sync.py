from typing import Any

from marshmallow import ValidationError, fields, post_load

from parapet.catalog import LABELS
from parapet.report_types import REPORT_TYPES
from parapet.schemas.accounts import AuthorSchema
from parapet.schemas.base import ApiSchema, ErrorReplySchema
from parapet.schemas.fields import Boolean, BoundedList, Choice, Integer, Text, Uuid
from parapet.schemas.media import PhotoSchema, VoiceNoteSchema
from parapet.schemas.projects import ProjectSchema
from parapet.schemas.reports import CommentSchema
from parapet.services.sync.record_types import RECORD_TYPES

MAX_CURSOR = 2**53 - 1
MAX_BATCH_SIZE = 500
MAX_EPOCH_LENGTH = 36


def _create_list_field(schema: type[ApiSchema]) -> fields.List[Any]:
    return fields.List(fields.Nested(schema), required=True)


class KeyedRecordSchema(ApiSchema):
    class Meta(ApiSchema.Meta):
        include = {
            record_type.key: fields.Nested(record_type.schema)
            for record_type in RECORD_TYPES
            if record_type.push
        }


class MutationSchema(KeyedRecordSchema):
    mutation_id = Uuid(required=True)

    @post_load
    def extract_record(self, records: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        """Return the arguments of push_mutation."""
        mutation_id = records.pop("mutation_id")
        if len(records) != 1:
            raise ValidationError(f"must contain exactly one record, got {len(records)}")
        record_key, values = records.popitem()
        return {"mutation_id": mutation_id, "record_key": record_key, "values": values}


class MutationReplySchema(KeyedRecordSchema):
    applied_rev = Integer(required=True)


class ConflictReplySchema(ErrorReplySchema, KeyedRecordSchema):
    pass


class BatchSchema(ApiSchema):
    epoch = Text(MAX_EPOCH_LENGTH)
    # Each is validated by itself, so that an invalid one does not fail the others.
    mutations = BoundedList(fields.Dict(), MAX_BATCH_SIZE, required=True)


class BatchResultSchema(ApiSchema):
    status = fields.Integer(required=True)
    body = fields.Dict(required=True)
    unchanged_keys = fields.List(fields.String())


class CoveredRangeSchema(ApiSchema):
    project_id = Uuid(required=True)
    start = fields.Integer(required=True)
    end = fields.Integer(required=True)


class BatchReplySchema(ApiSchema):
    results = _create_list_field(BatchResultSchema)
    covered_ranges = _create_list_field(CoveredRangeSchema)


class PullQuerySchema(ApiSchema):
    project_id = Uuid(required=True)
    since = Integer(0, MAX_CURSOR, load_default=0)
    backup_epoch = Text(MAX_EPOCH_LENGTH)


class PullReplySchema(ApiSchema):
    class Meta(ApiSchema.Meta):
        include = {
            record_type.pull.list_key: _create_list_field(record_type.schema)
            for record_type in RECORD_TYPES
            if record_type.pull
        }

    authors = _create_list_field(AuthorSchema)
    cursor = Integer(0, MAX_CURSOR, required=True)
    has_more = Boolean(required=True)
    is_from_backup = Boolean()
    role = Choice(LABELS["role"], required=True)
    report_types = fields.List(Choice(LABELS["reportType"]), allow_none=True)  # Null for staff.


class ReportViewSchema(ApiSchema):
    class Meta(ApiSchema.Meta):
        include = {
            report_type.record_key: fields.Nested(type(report_type.schema))
            for report_type in REPORT_TYPES.values()
        }

    photos = _create_list_field(PhotoSchema)
    voice_notes = _create_list_field(VoiceNoteSchema)
    comments = _create_list_field(CommentSchema)
    authors = _create_list_field(AuthorSchema)
    report_type = Choice(LABELS["reportType"], required=True)
    project = fields.Nested(ProjectSchema, required=True)
    snapshot_number = Integer(required=True)
    is_being_revised = Boolean(required=True)
