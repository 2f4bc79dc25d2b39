"""A submitted report keeps copies of the earlier defects that it shows, so it never changes."""

from collections.abc import Sequence
from uuid import UUID

from parapet.defects.derivation import fold_defect_events, get_status_fields, is_open_defect
from parapet.defects.events import get_defect_events, needs_repair
from parapet.models import JsonObject


def copy_report_defects(
    report: JsonObject, other_reports: Sequence[JsonObject]
) -> list[JsonObject]:
    """Copy the defects that report names, those open at its visit, and those newly repaired.

    The last are those repaired since the previous inspection, if report is an inspection. A copy
    has the details from before report and the status after it.
    """
    own_events = get_defect_events([report])
    own_events_by_id = {event.defect_id: event for event in own_events if event.kind != "found"}
    superseded_categories = {category for event in own_events for category in event.categories}
    visit_time = max([report["startedAt"], *(event.time for event in own_events)])
    previous_time = _get_previous_inspection_time(report, other_reports)
    known_report_ids = {other["id"] for other in other_reports}
    events = get_defect_events(other_reports)

    def is_named(defect: JsonObject) -> bool:
        return defect["id"] in own_events_by_id

    def is_shown(defect: JsonObject) -> bool:
        is_newly_repaired = defect["status"] == "repaired" and defect["statusAt"] > previous_time
        return (
            is_named(defect)
            or (report["reportType"] == "inspection" and is_newly_repaired)
            or (is_open_defect(defect) and defect["category"] not in superseded_categories)
        )

    # A later source replaces an earlier one. The report's own copies stand in for unknown reports.
    candidates = [
        *(
            copy
            for copy in report["defects"]
            if is_named(copy) or copy["reportId"] not in known_report_ids
        ),
        *filter(is_named, fold_defect_events(events)),
        *fold_defect_events(event for event in events if event.time <= visit_time),
    ]
    copies = [
        {key: value for key, value in defect.items() if key != "history"}
        | (get_status_fields(own_events_by_id[defect["id"]]) if is_named(defect) else {})
        for defect in {defect["id"]: defect for defect in candidates}.values()
        if is_shown(defect)
    ]
    return sorted(copies, key=lambda copy: copy["number"])


def _get_previous_inspection_time(report: JsonObject, other_reports: Sequence[JsonObject]) -> str:
    times = [other["startedAt"] for other in other_reports if other["reportType"] == "inspection"]
    return max((time for time in times if time <= report["startedAt"]), default="")


def get_before_photo_ids(record: JsonObject) -> list[UUID]:
    """Return the distinct IDs of the earlier reports' photos that record shows."""
    photo_ids = (photo_id for copy in record.get("defects", []) for photo_id in copy["photoIds"])
    return [UUID(photo_id) for photo_id in dict.fromkeys(photo_ids)]


def group_changes(inspection: JsonObject) -> dict[str, list[JsonObject]]:
    """Group what changed since the last visit. "new" holds findings, and the others copies."""
    events = get_defect_events([inspection | {"reportType": "inspection"}])
    kinds_by_id = {event.defect_id: event.kind for event in events}

    def filter_by_kind(kind: str | None) -> list[JsonObject]:
        return [copy for copy in inspection["defects"] if kinds_by_id.get(copy["id"]) == kind]

    return {
        "new": [
            finding
            for finding in inspection["findings"]
            if not finding["defectId"] and needs_repair(finding)
        ],
        "worse": filter_by_kind("worse"),
        "unchanged": filter_by_kind("unchanged"),
        "gone": filter_by_kind("resolved"),
        "repaired": [copy for copy in filter_by_kind(None) if not is_open_defect(copy)],
        "notChecked": list(filter(is_open_defect, filter_by_kind(None))),
    }
