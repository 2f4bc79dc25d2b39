"""A report view with the derived values that every document of the report shows."""

import datetime
from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from functools import cached_property

from parapet.catalog import DEFECT_TYPES, LABELS
from parapet.models import JsonObject
from parapet.presentation.formatting import (
    format_date,
    format_minutes,
    join_parts,
    to_project_time,
)
from parapet.presentation.letterhead import Letterhead
from parapet.presentation.units import DEFAULT_UNITS
from parapet.report_types import REPORT_TYPES


def get_report_title(report_type: str, record: JsonObject) -> str:
    if report_type == "inspection":
        purpose = LABELS["inspectionPurpose"].get(record["inspectionPurpose"], "Roof")
        return f"{purpose} inspection"
    return record.get("name", "").strip() or LABELS["reportType"][report_type]


def get_report_date(report_type: str, record: JsonObject, time_zone: str) -> datetime.date:
    """Return the day that the report describes, at the project's site."""
    if report_type == "daily_report":
        return datetime.date.fromisoformat(record["date"])
    timestamp = record.get("startedAt") or record["submittedAt"] or record["createdAt"]
    return to_project_time(timestamp, time_zone).date()


def get_defect_name(finding: JsonObject) -> str:
    """Return the defect type's label or an Other finding's title; "" if there is neither."""
    if defect_type := DEFECT_TYPES.get(finding["defectType"]):
        return str(defect_type["label"])
    return finding["title"].strip() if finding["defectType"] == "other" else ""


def get_finding_title(finding: JsonObject) -> str:
    return get_defect_name(finding) or LABELS["category"][finding["category"]]


@dataclass(frozen=True)
class ReportDocument:
    """`view` is the result of `get_report_view`; `units` is "imperial" or "metric".

    `roof` is the roof that the report shows. It has a background only if that has a file.
    """

    view: JsonObject
    org_name: str
    public_url: str
    units: str = DEFAULT_UNITS
    roof: JsonObject | None = None
    letterhead: Letterhead = field(default_factory=Letterhead)

    @property
    def report_type(self) -> str:
        return self.view["reportType"]

    @property
    def record(self) -> JsonObject:
        return self.view[REPORT_TYPES[self.report_type].record_key]

    @property
    def project(self) -> JsonObject:
        return self.view["project"]

    @property
    def time_zone(self) -> str:
        return self.project["timeZone"]

    @property
    def title(self) -> str:
        return get_report_title(self.report_type, self.record)

    @property
    def link(self) -> str:
        return f"{self.public_url}/r/{self.record['id']}"

    def get_photo_link(self, photo_id: str) -> str:
        return f"{self.link}?photo={photo_id}"

    @property
    def date(self) -> datetime.date:
        return get_report_date(self.report_type, self.record, self.time_zone)

    @property
    def author_name(self) -> str:
        return self.author_names[self.record["authorId"]]

    @cached_property
    def author_names(self) -> dict[str, str]:
        return {author["id"]: author["name"] for author in self.view["authors"]}

    @property
    def is_draft(self) -> bool:
        return self.record["state"] == "draft"

    @property
    def revision_label(self) -> str:
        if self.is_draft:
            return "Draft"
        return join_parts(
            [
                f"Revision {self.view['snapshotNumber']}",
                "being revised" if self.view["isBeingRevised"] else None,
            ]
        )

    @property
    def findings(self) -> list[JsonObject]:
        return self.record.get("findings", [])

    @property
    def severity_counts(self) -> Counter[str]:
        return Counter(finding["severity"] for finding in self.findings)

    @property
    def total_headcount(self) -> int:
        return sum(line["headcount"] or 0 for line in self.record["crew"])

    def format_total_delay(self) -> str:
        delays = self.record["delays"]
        return format_minutes(sum(delay["minutes"] or 0 for delay in delays)) if delays else "None"

    @property
    def repair_items(self) -> list[JsonObject]:
        return self.record["items"] if self.report_type == "repair_report" else []

    @cached_property
    def defects(self) -> dict[str, JsonObject]:
        """The report's copies of earlier defects, by ID."""
        return {defect["id"]: defect for defect in self.record.get("defects", [])}

    def format_day(self, timestamp: str) -> str:
        return format_date(to_project_time(timestamp, self.time_zone))

    def get_earlier_photo_ids(self, line: JsonObject) -> list[str]:
        """Return the earlier photos of the defect that a finding or a repair item names."""
        defect = self.defects.get(line.get("defectId") or "")
        return defect["photoIds"] if defect else []

    def get_before_photo_id(self, line: JsonObject) -> str | None:
        """Return the earlier photo that one of line's photos was taken over, else the first."""
        earlier_ids = [
            key for key in self.get_earlier_photo_ids(line) if key not in line["photoIds"]
        ]
        if not earlier_ids:
            return None
        overlaid_ids = (
            photo["beforePhotoId"] for photo in self.get_photo_records(line["photoIds"])
        )
        return next((key for key in overlaid_ids if key in earlier_ids), earlier_ids[0])

    @cached_property
    def own_photo_ids(self) -> list[str]:
        """The general photos, then those of each finding or repair item."""
        owners = (self.record, *self.findings, *self.repair_items)
        return list(dict.fromkeys(key for owner in owners for key in owner["photoIds"]))

    @cached_property
    def photo_numbers(self) -> dict[str, int]:
        """The number of each photo that is shown: the report's own, then the before photos."""
        before_ids = map(self.get_before_photo_id, (*self.findings, *self.repair_items))
        photo_ids = dict.fromkeys([*self.own_photo_ids, *filter(None, before_ids)])
        return {photo_id: number for number, photo_id in enumerate(photo_ids, start=1)}

    @cached_property
    def _photo_records_by_id(self) -> dict[str, JsonObject]:
        return {photo["id"]: photo for photo in self.view["photos"]}

    def get_photo_records(self, photo_ids: Iterable[str]) -> list[JsonObject]:
        """Return the synced ones of photo_ids, which may be earlier photos that have no number."""
        return [
            self._photo_records_by_id[key] for key in photo_ids if key in self._photo_records_by_id
        ]

    @cached_property
    def photos(self) -> dict[str, JsonObject]:
        """The referenced photos by ID, in report order, without those whose record is unsynced."""
        return {photo["id"]: photo for photo in self.get_photo_records(self.photo_numbers)}

    @cached_property
    def uploaded_photo_ids(self) -> list[str]:
        """The photos that can be shown: their file has arrived, and is not missing since."""
        return [
            photo_id
            for photo_id, photo in self.photos.items()
            if photo["remoteKey"] and not photo["isFileMissing"]
        ]

    @cached_property
    def missing_photo_ids(self) -> list[str]:
        return [photo_id for photo_id, photo in self.photos.items() if photo["isFileMissing"]]

    def describe_absent_photo(self, photo_id: str) -> str:
        """Say why a photo that is not in uploaded_photo_ids cannot be shown."""
        return "File missing" if photo_id in self.missing_photo_ids else "Still uploading"

    @property
    def pending_photo_count(self) -> int:
        return len(self.photo_numbers) - len(self.uploaded_photo_ids) - len(self.missing_photo_ids)

    @cached_property
    def finding_numbers_by_photo(self) -> dict[str, list[int]]:
        numbers = defaultdict(list)
        for number, finding in enumerate(self.findings, start=1):
            for photo_id in finding["photoIds"]:
                numbers[photo_id].append(number)
        return numbers

    def format_finding_reference(self, photo_id: str) -> str:
        numbers = self.finding_numbers_by_photo[photo_id]
        return f"Finding {', '.join(map(str, numbers))}" if numbers else ""

    def get_extra_transcripts(self, voice_note_ids: list[str], note: str) -> list[str]:
        """Return the transcripts of `voice_note_ids` that never went into `note`."""
        transcripts = (
            self.voice_notes[voice_note_id]["transcript"]
            for voice_note_id in voice_note_ids
            if voice_note_id in self.voice_notes
            and voice_note_id not in self.record["appendedVoiceNoteIds"]
        )
        return [text for text in transcripts if text and text.casefold() not in note.casefold()]

    @cached_property
    def voice_notes(self) -> dict[str, JsonObject]:
        return {voice_note["id"]: voice_note for voice_note in self.view["voiceNotes"]}
