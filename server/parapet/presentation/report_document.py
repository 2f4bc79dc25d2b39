"""A report view with the derived values that every document of the report shows."""

import datetime
from collections import Counter, defaultdict
from dataclasses import dataclass
from functools import cached_property

from parapet.catalog import DEFECT_TYPES, LABELS
from parapet.models import JsonObject
from parapet.presentation.formatting import (
    format_minutes,
    join_parts,
    to_project_time,
)
from parapet.presentation.units import DEFAULT_UNITS
from parapet.report_types import REPORT_TYPES


def get_report_title(report_type: str, record: JsonObject) -> str:
    if report_type == "inspection":
        purpose = LABELS["inspectionPurpose"].get(record["inspectionPurpose"], "Roof")
        return f"{purpose} inspection"
    return record.get("name", "").strip() or LABELS["reportType"][report_type]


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
        """The day that the report describes, at the project's site."""
        if self.report_type == "daily_report":
            return datetime.date.fromisoformat(self.record["date"])
        timestamp = (
            self.record.get("startedAt") or self.record["submittedAt"] or self.record["createdAt"]
        )
        return to_project_time(timestamp, self.time_zone).date()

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

    @cached_property
    def photo_numbers(self) -> dict[str, int]:
        """The number of each referenced photo ID: general photos first, then each finding's."""
        photo_ids = dict.fromkeys(
            photo_id for owner in (self.record, *self.findings) for photo_id in owner["photoIds"]
        )
        return {photo_id: number for number, photo_id in enumerate(photo_ids, start=1)}

    @cached_property
    def photos(self) -> dict[str, JsonObject]:
        """The referenced photos by ID, in report order, without those whose record is unsynced."""
        records = {photo["id"]: photo for photo in self.view["photos"]}
        return {
            photo_id: records[photo_id] for photo_id in self.photo_numbers if photo_id in records
        }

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
