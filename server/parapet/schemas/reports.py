"""The report types. A draft may leave any field of a finding or line empty."""

from typing import Any, ClassVar

from marshmallow import ValidationError, fields, validates_schema

from parapet.catalog import LABELS, LIMITS
from parapet.schemas.base import VIEWER_ONLY_KEYWORD, ApiSchema, mark_added_in
from parapet.schemas.defects import MAX_DEFECT_COUNT, DefectCopySchema, DefectDetailsSchema
from parapet.schemas.fields import (
    Boolean,
    BoundedList,
    Choice,
    Date,
    Integer,
    MediaId,
    Number,
    OptionalText,
    Text,
    Timestamp,
    Uuid,
)
from parapet.schemas.roofs import RoofContentSchema, SectionRatingSchema

MAX_VOICE_NOTE_COUNT = 100
MAX_LABEL_LENGTH = LIMITS["maxLabelLength"]
UNITS_BY_TAKEOFF_KIND = {"area": ("sq_m", "sq_ft"), "length": ("m", "ft"), "count": ("each",)}


def _create_appended_ids_field() -> BoundedList:
    """The voice notes whose transcript went into a note, where the author may have corrected it."""
    return BoundedList(Uuid(), MAX_VOICE_NOTE_COUNT * LIMITS["maxLineCount"])


def _create_photo_ids_field() -> BoundedList:
    return BoundedList(MediaId(), LIMITS["maxReportPhotoCount"])


def _create_voice_note_ids_field() -> BoundedList:
    return BoundedList(MediaId(), MAX_VOICE_NOTE_COUNT)


def _create_lines_field(line_schema: type[ApiSchema]) -> BoundedList:
    return BoundedList(fields.Nested(line_schema), LIMITS["maxLineCount"])


def _create_quantity_field() -> Number:
    return Number(0, LIMITS["maxQuantity"], exclude_minimum=True, load_default=None)


class ReportEnvelopeSchema(ApiSchema):
    """The fields that every report type has and that are stored outside Report.content."""

    id = Uuid(required=True)
    project_id = Uuid(required=True)
    author_id = Uuid(dump_only=True)
    rev = Integer(required=True)
    state = fields.String(dump_only=True)
    submitted_at = Timestamp(load_default=None)
    deleted_at = Timestamp(load_default=None)
    created_at = Timestamp(dump_only=True)
    updated_at = Timestamp(dump_only=True)
    snapshot_number = Integer(dump_only=True)
    is_being_revised = Boolean(dump_only=True)
    reopen_reason = fields.String(dump_only=True)
    # For a viewer: each photo's editable fields as this report was submitted, by photo ID.
    photo_fields = fields.Dict(
        keys=fields.String(),
        values=fields.Dict(),
        dump_only=True,
        metadata={VIEWER_ONLY_KEYWORD: True},
    )
    # The submitted record, while the report is a reopened draft.
    last_snapshot = fields.Dict(dump_only=True, load_default=None)


class RegionSchema(ApiSchema):
    x = Number(0, 1, required=True)
    y = Number(0, 1, required=True)
    w = Number(0, 1, required=True)
    h = Number(0, 1, required=True)


class AiRegionSchema(RegionSchema):
    photo_id = Uuid(required=True)


class FindingSchema(DefectDetailsSchema):
    title = mark_added_in("1.1.0", OptionalText(MAX_LABEL_LENGTH))
    roof_section_id = mark_added_in("1.1.0", Uuid(load_default=None))
    # The earlier defect that this finding reports again.
    defect_id = mark_added_in("1.1.0", Uuid(load_default=None))
    trend = mark_added_in("1.1.0", Choice(LABELS["trend"], load_default=None))
    photo_ids = _create_photo_ids_field()
    voice_note_ids = _create_voice_note_ids_field()
    source = Choice(["inspector", "ai_accepted"], load_default="inspector")
    observation_id = Uuid(load_default=None)
    # Accepted suggestions that repeat this finding.
    linked_observation_ids = mark_added_in(
        "1.1.0", BoundedList(Uuid(), LIMITS["maxReportPhotoCount"])
    )
    ai_region = fields.Nested(AiRegionSchema, load_default=None)


class VisitSchema(ReportEnvelopeSchema):
    """What inspections and repair reports have in common."""

    lines_name: ClassVar[str]  # The list whose lines have photos of their own.

    state = Choice(["draft", "submitted", "locked"], load_default="draft")
    started_at = Timestamp(required=True)
    summary = OptionalText(LIMITS["maxSummaryLength"])
    photo_ids = _create_photo_ids_field()
    voice_note_ids = _create_voice_note_ids_field()
    appended_voice_note_ids = _create_appended_ids_field()
    # The project's roof at the time of submission.
    roof = mark_added_in("1.1.0", fields.Nested(RoofContentSchema, load_default=None))
    # The earlier defects at the time of the visit. A submission sets them.
    defects = mark_added_in("1.1.0", BoundedList(fields.Nested(DefectCopySchema), MAX_DEFECT_COUNT))

    @validates_schema
    def validate_lines(self, report: dict[str, Any], **_kwargs: Any) -> None:
        lines = report[self.lines_name]
        if len({line["id"] for line in lines}) < len(lines):
            raise ValidationError("must have distinct ids", self.lines_name)
        photo_ids = {photo_id for owner in [report, *lines] for photo_id in owner["photo_ids"]}
        if len(photo_ids) > LIMITS["maxReportPhotoCount"]:
            raise ValidationError(
                f"must total at most {LIMITS['maxReportPhotoCount']} photos, got {len(photo_ids)}",
                "photo_ids",
            )


class InspectionSchema(VisitSchema):
    lines_name = "findings"

    inspection_purpose = Choice(LABELS["inspectionPurpose"], load_default=None)
    membrane_type = Choice(LABELS["membraneType"], load_default=None)
    overall_condition = Choice(LABELS["overallCondition"], load_default=None)
    claim_number = OptionalText(MAX_LABEL_LENGTH)
    loss_date = mark_added_in("1.1.0", Date(load_default=None))
    insurer_name = mark_added_in("1.1.0", OptionalText(MAX_LABEL_LENGTH))
    no_issue_categories = BoundedList(Choice(LABELS["category"]), len(LABELS["category"]))
    findings = _create_lines_field(FindingSchema)
    section_ratings = mark_added_in("1.1.0", _create_lines_field(SectionRatingSchema))
    # Not a MediaId: it only chooses among the inspection's photos.
    cover_photo_id = mark_added_in("1.1.0", Uuid(load_default=None))
    resolved_defect_ids = mark_added_in("1.1.0", BoundedList(Uuid(), MAX_DEFECT_COUNT))
    # True on the inspections of release 1.0, whose findings could not name earlier defects.
    supersedes_earlier_findings = Boolean(dump_only=True, load_default=False)


class RepairItemSchema(ApiSchema):
    id = Uuid(required=True)
    defect_id = Uuid(required=True)
    outcome = Choice(LABELS["repairOutcome"], load_default=None)
    recorded_at = Timestamp(load_default=None)
    note = OptionalText(LIMITS["maxNoteLength"])
    photo_ids = _create_photo_ids_field()
    voice_note_ids = _create_voice_note_ids_field()


class RepairReportSchema(VisitSchema):
    lines_name = "items"

    items = _create_lines_field(RepairItemSchema)


class LineSchema(ApiSchema):
    id = Uuid(load_default=None)


class CrewLineSchema(LineSchema):
    trade = OptionalText(MAX_LABEL_LENGTH)
    headcount = Integer(0, LIMITS["maxHeadcount"], load_default=None)
    hours = Number(0, LIMITS["maxHours"], load_default=None)


class MaterialLineSchema(LineSchema):
    name = OptionalText(MAX_LABEL_LENGTH)
    qty = _create_quantity_field()
    unit = OptionalText(MAX_LABEL_LENGTH)


class DelaySchema(LineSchema):
    cause = Choice(LABELS["delayCause"], load_default=None)
    minutes = Integer(0, LIMITS["maxDelayMinutes"], load_default=None)
    note = OptionalText(LIMITS["maxNoteLength"])


class WeatherSchema(ApiSchema):
    summary = OptionalText(MAX_LABEL_LENGTH)
    temp_c = Number(LIMITS["minTempC"], LIMITS["maxTempC"], load_default=None)
    wind_kph = Number(0, LIMITS["maxWindKph"], load_default=None)
    precip = Boolean(load_default=None)
    source = Choice(["manual", "service"], load_default="manual")


class DailyReportSchema(ReportEnvelopeSchema):
    state = Choice(["draft", "submitted"], load_default="draft")
    date = Date(required=True)
    crew = _create_lines_field(CrewLineSchema)
    work_completed = OptionalText(LIMITS["maxSummaryLength"])
    materials = _create_lines_field(MaterialLineSchema)
    weather = fields.Nested(WeatherSchema, load_default=lambda: WeatherSchema().load({}))
    delays = _create_lines_field(DelaySchema)
    is_roof_watertight = Boolean(load_default=None)
    photo_ids = _create_photo_ids_field()
    voice_note_ids = _create_voice_note_ids_field()
    appended_voice_note_ids = _create_appended_ids_field()


class TakeoffItemSchema(LineSchema):
    kind = Choice(LABELS["takeoffKind"], required=True)
    label = OptionalText(MAX_LABEL_LENGTH)
    qty = _create_quantity_field()
    unit = Choice(LABELS["unit"], required=True)
    expression = OptionalText(LIMITS["maxExpressionLength"])
    is_deduction = Boolean(load_default=False)
    waste_percent = Number(0, LIMITS["maxWastePercent"], load_default=None)
    # The finding that the line was imported from.
    finding_id = mark_added_in("1.1.0", Uuid(load_default=None))
    # What it was measured from: a roof section's ID, "perimeter" or a landmark kind.
    roof_source = mark_added_in("1.1.0", OptionalText(MAX_LABEL_LENGTH))

    @validates_schema
    def validate_unit(self, item: dict[str, Any], **_kwargs: Any) -> None:
        units = UNITS_BY_TAKEOFF_KIND[item["kind"]]
        if item["unit"] not in units:
            raise ValidationError(
                f"must be {' or '.join(units)} for kind {item['kind']}, got {item['unit']}", "unit"
            )


class TakeoffSchema(ReportEnvelopeSchema):
    state = Choice(["draft", "final"], load_default="draft")
    name = OptionalText(MAX_LABEL_LENGTH)
    items = _create_lines_field(TakeoffItemSchema)
    photo_ids = _create_photo_ids_field()


class CommentSchema(ApiSchema):
    id = Uuid(required=True)
    project_id = Uuid(dump_only=True)
    report_id = Uuid(required=True)
    author_id = Uuid(dump_only=True)
    text = Text(LIMITS["maxCommentLength"], allow_blank=False, required=True)
    is_internal = Boolean(load_default=None)  # If omitted, true while the report is a draft.
    created_at = Timestamp(load_default=None)
    rev = Integer(load_default=0)


class ReopenRequestSchema(ApiSchema):
    reason = OptionalText(LIMITS["maxNoteLength"])
