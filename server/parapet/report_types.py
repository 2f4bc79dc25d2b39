"""What differs between inspections, daily reports and takeoffs."""

from dataclasses import dataclass
from uuid import UUID

from parapet.models import JsonObject
from parapet.schemas.base import ApiSchema
from parapet.schemas.reports import DailyReportSchema, InspectionSchema, TakeoffSchema


@dataclass(frozen=True)
class ReportType:
    record_key: str  # The record's key in requests and replies.
    schema: ApiSchema
    submitted_state: str
    required_line_keys: dict[str, tuple[str, ...]]  # Per list, what a submission must fill in.


REPORT_TYPES = {
    "inspection": ReportType(
        record_key="inspection",
        schema=InspectionSchema(),
        submitted_state="submitted",
        required_line_keys={"findings": ("severity",)},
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
}


def get_referenced_media_ids(record: JsonObject) -> list[UUID]:
    """Return the distinct IDs of the photos and voice notes in record, those of findings first."""
    media_ids = (
        media_id
        for owner in [*record.get("findings", []), record]
        for media_id in owner["photoIds"] + owner.get("voiceNoteIds", [])
    )
    return [UUID(media_id) for media_id in dict.fromkeys(media_ids)]
