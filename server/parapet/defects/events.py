"""What submitted reports say about defects. A report is its record with a reportType key."""

from collections.abc import Iterable, Iterator
from typing import NamedTuple

from parapet.models import JsonObject

DEFECT_REPORT_TYPES = ("inspection", "repair_report")
SOUND_REPAIR = "sound_repair"


class DefectEvent(NamedTuple):
    kind: str
    time: str
    report: JsonObject
    defect_id: str = ""  # Empty for the kind "superseded", which has categories instead.
    line: JsonObject | None = None  # The finding or repair item.
    categories: tuple[str, ...] = ()


def needs_repair(finding: JsonObject) -> bool:
    return bool(finding["defectType"] != SOUND_REPAIR)


def get_defect_events(reports: Iterable[JsonObject]) -> list[DefectEvent]:
    """Return the events of reports, oldest first. At equal times, inspections precede repairs."""
    events = [
        event
        for report in reports
        for event in (
            _iterate_inspection_events(report)
            if report["reportType"] == "inspection"
            else _iterate_repair_events(report)
        )
    ]
    return sorted(
        events, key=lambda event: (event.time, event.report["reportType"], event.report["id"])
    )


def _iterate_inspection_events(inspection: JsonObject) -> Iterator[DefectEvent]:
    time, findings = inspection["startedAt"], inspection["findings"]
    if inspection["supersedesEarlierFindings"]:
        categories = (*inspection["noIssueCategories"], *(line["category"] for line in findings))
        yield DefectEvent("superseded", time, inspection, categories=categories)
    # A finding follows, and so overrides, a resolution of the same defect.
    for defect_id in inspection["resolvedDefectIds"]:
        yield DefectEvent("resolved", time, inspection, defect_id)
    for finding in findings:
        if finding["defectId"] or needs_repair(finding):
            defect_id = finding["defectId"] or finding["id"]
            yield DefectEvent(_get_finding_kind(finding), time, inspection, defect_id, finding)


def _get_finding_kind(finding: JsonObject) -> str:
    if not needs_repair(finding):
        return "resolved"
    return (finding["trend"] or "unchanged") if finding["defectId"] else "found"


def _iterate_repair_events(report: JsonObject) -> Iterator[DefectEvent]:
    for item in report["items"]:
        if item["outcome"]:
            time = item["recordedAt"] or report["startedAt"]
            yield DefectEvent(item["outcome"], time, report, item["defectId"], item)
