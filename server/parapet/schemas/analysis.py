from marshmallow import fields

from parapet.catalog import LIMITS
from parapet.schemas.base import ApiSchema
from parapet.schemas.fields import BoundedList, Choice, Integer, Timestamp, Uuid
from parapet.schemas.reports import RegionSchema

MAX_OBSERVATION_COUNT = 200
ANALYSIS_STATES = ("quoted", "confirmed", "running", "done", "failed", "refunded")


class ObservationSchema(ApiSchema):
    id = Uuid(required=True)
    photo_id = Uuid(dump_only=True, attribute="photoId")
    region = fields.Nested(RegionSchema, dump_only=True)
    label = fields.String(dump_only=True)
    likely_labels = fields.List(
        fields.String(), dump_only=True, attribute="likelyLabels", dump_default=list
    )
    confidence = fields.Float(dump_only=True)
    status = Choice(["pending", "accepted", "dismissed"], required=True)


class AnalysisJobSchema(ApiSchema):
    id = Uuid(required=True)
    project_id = Uuid(dump_only=True)
    inspection_id = Uuid(dump_only=True)
    author_id = Uuid(dump_only=True)
    photo_ids = fields.List(Uuid(), dump_only=True)
    cost_credits = Integer(dump_only=True)
    state = Choice(ANALYSIS_STATES, dump_only=True)
    processed_count = Integer(dump_only=True)
    created_at = Timestamp(dump_only=True)
    rev = Integer(required=True)
    observations = BoundedList(fields.Nested(ObservationSchema), MAX_OBSERVATION_COUNT)


class QuoteRequestSchema(ApiSchema):
    inspection_id = Uuid(required=True)
    photo_ids = BoundedList(Uuid(), LIMITS["maxAnalysisPhotoCount"], required=True)


class QuoteSchema(ApiSchema):
    job_id = Uuid(required=True)
    cost_credits = Integer(required=True)
    balance = Integer(required=True)
