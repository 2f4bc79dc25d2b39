"""Defects are derived from submitted reports. A report holds copies of those that it shows."""

from marshmallow import fields

from parapet.catalog import DEFECT_TYPES, LABELS, LIMITS
from parapet.defects.derivation import STATUSES_BY_EVENT_KIND
from parapet.defects.events import DEFECT_REPORT_TYPES
from parapet.schemas.base import ApiSchema
from parapet.schemas.fields import (
    BoundedList,
    Choice,
    Integer,
    Number,
    OptionalText,
    Timestamp,
    Uuid,
)

MAX_DEFECT_COUNT = 10_000


class DefectDetailsSchema(ApiSchema):
    """The fields that a defect takes from its latest finding."""

    id = Uuid(required=True)
    category = Choice(LABELS["category"], required=True)
    defect_type = Choice([*DEFECT_TYPES, "other"], load_default=None)
    severity = Choice(LABELS["severity"], load_default=None)
    note = OptionalText(LIMITS["maxNoteLength"])
    roof_section = OptionalText(LIMITS["maxLabelLength"])
    qty = Number(0, LIMITS["maxQuantity"], exclude_minimum=True, load_default=None)
    unit = Choice(LABELS["unit"], load_default=None)
    recommendation = OptionalText(LIMITS["maxRecommendationLength"])


class DefectCopySchema(DefectDetailsSchema):
    number = Integer(1, required=True)
    title = OptionalText(LIMITS["maxLabelLength"])
    roof_section_id = Uuid(load_default=None)
    report_id = Uuid(required=True)  # The inspection that first reported it.
    found_at = Timestamp(required=True)
    seen_at = Timestamp(required=True)
    status = Choice(LABELS["defectStatus"], required=True)
    status_at = Timestamp(required=True)
    # Not MediaIds: they belong to an earlier report, and this one neither waits for nor locks them.
    photo_ids = BoundedList(Uuid(), LIMITS["maxReportPhotoCount"])


class DefectEventSchema(ApiSchema):
    kind = Choice(STATUSES_BY_EVENT_KIND, required=True)
    time = Timestamp(required=True)
    report_id = Uuid(required=True)
    report_type = Choice(DEFECT_REPORT_TYPES, required=True)
    inspection_purpose = Choice(LABELS["inspectionPurpose"], required=True, allow_none=True)
    author_id = Uuid(required=True)
    line_id = Uuid(required=True, allow_none=True)
    severity = Choice(LABELS["severity"], required=True, allow_none=True)
    note = fields.String(required=True)
    photo_ids = fields.List(Uuid(), required=True)


class DefectSchema(DefectCopySchema):
    lat = fields.Float(required=True, allow_none=True)
    lng = fields.Float(required=True, allow_none=True)
    history = fields.List(fields.Nested(DefectEventSchema), required=True)


class DefectListSchema(ApiSchema):
    defects = fields.List(fields.Nested(DefectSchema), required=True)
