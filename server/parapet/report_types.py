"""What differs between the report types."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from parapet.models import JsonObject, Report
from parapet.schemas.base import ApiSchema
from parapet.schemas.reports import (
    DailyReportSchema,
    InspectionSchema,
    RepairReportSchema,
    ReportEnvelopeSchema,
    TakeoffSchema,
)
from parapet.schemas.stored_records import collect_media_ids, fill_missing_keys


@dataclass(frozen=True)
class ReportType:
    record_key: str  # The record's key in requests and replies.
    schema: ApiSchema
    submitted_state: str
    # Per list, what a submission must fill in, or a function of the line that returns it.
    required_line_keys: dict[str, tuple[str, ...] | Callable[[JsonObject], tuple[str, ...]]]
    is_lockable: bool = False  # A submission becomes locked once all of its files have arrived.

    @cached_property
    def content_schema(self) -> ApiSchema:
        """The part of schema that is stored in Report.content."""
        return type(self.schema)(exclude=tuple(ReportEnvelopeSchema().fields))

    def get_required_keys(self, list_key: str, line: JsonObject) -> tuple[str, ...]:
        keys = self.required_line_keys[list_key]
        return keys(line) if callable(keys) else keys


def _get_required_repair_keys(item: JsonObject) -> tuple[str, ...]:
    needs_note = item["outcome"] == "deferred" and not item["voiceNoteIds"]
    return ("note",) if needs_note else ("outcome",)


REPORT_TYPES = {
    "inspection": ReportType(
        record_key="inspection",
        schema=InspectionSchema(),
        submitted_state="submitted",
        required_line_keys={"findings": ("severity",)},
        is_lockable=True,
    ),
    "daily_report": ReportType(
        record_key="dailyReport",
        schema=DailyReportSchema(),
        submitted_state="submitted",
        required_line_keys={
            "crew": ("trade", "headcount", "hours"),
            "materials": ("name", "qty"),
            "delays": ("cause", "minutes"),
        },
    ),
    "takeoff": ReportType(
        record_key="takeoff",
        schema=TakeoffSchema(),
        submitted_state="final",
        required_line_keys={"items": ("label", "qty")},
    ),
    "repair_report": ReportType(
        record_key="repairReport",
        schema=RepairReportSchema(),
        submitted_state="submitted",
        required_line_keys={"items": _get_required_repair_keys},
        is_lockable=True,
    ),
}


def get_report_content(report: Report) -> JsonObject:
    """Return report.content, with the default of each field added since it was stored."""
    return fill_missing_keys(REPORT_TYPES[report.report_type].content_schema, report.content)


def get_referenced_media_ids(report: Report) -> list[UUID]:
    """Return the distinct IDs of the photos and voice notes in report's current content."""
    content_schema = REPORT_TYPES[report.report_type].content_schema
    return collect_media_ids(content_schema, get_report_content(report))
