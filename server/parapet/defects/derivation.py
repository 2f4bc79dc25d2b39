"""Folds events into defects, which have the API's keys."""

from collections.abc import Iterable

from parapet.defects.events import DefectEvent, get_defect_events
from parapet.models import JsonObject

OPEN_STATUSES = ("open", "temporary", "deferred")
STATUSES_BY_EVENT_KIND = {
    "found": "open",
    "unchanged": "open",
    "worse": "open",
    "resolved": "resolved",
    "superseded": "resolved",
    "repaired": "repaired",
    "temporary": "temporary",
    "deferred": "deferred",
}
DETAIL_KEYS = (
    "category",
    "defectType",
    "title",
    "severity",
    "roofSection",
    "roofSectionId",
    "qty",
    "unit",
    "note",
    "recommendation",
)


def is_open_defect(defect: JsonObject) -> bool:
    return defect["status"] in OPEN_STATUSES


def get_status_fields(event: DefectEvent) -> JsonObject:
    return {"status": STATUSES_BY_EVENT_KIND[event.kind], "statusAt": event.time}


def derive_defects(reports: Iterable[JsonObject]) -> list[JsonObject]:
    """Return a project's defects with their history, from the last submission of each report."""
    return fold_defect_events(get_defect_events(reports))


def fold_defect_events(events: Iterable[DefectEvent]) -> list[JsonObject]:
    """Return the defects, numbered in the order of their first event."""
    defects_by_id: dict[str, JsonObject] = {}
    open_defects_by_id: dict[str, JsonObject] = {}
    for event in events:
        if event.kind == "superseded":
            affected_defects = [
                defect
                for defect in open_defects_by_id.values()
                if defect.get("category") in event.categories
            ]
        else:
            if event.defect_id not in defects_by_id:
                defects_by_id[event.defect_id] = _create_defect(event)
            affected_defects = [defects_by_id[event.defect_id]]
        for defect in affected_defects:
            _apply_event(defect, event)
            if is_open_defect(defect):
                open_defects_by_id[defect["id"]] = defect
            else:
                open_defects_by_id.pop(defect["id"], None)
    # Without a category, no report describes the defect.
    defects = [defect for defect in defects_by_id.values() if "category" in defect]
    return [defect | {"number": number} for number, defect in enumerate(defects, start=1)]


def _create_defect(event: DefectEvent) -> JsonObject:
    """A defect whose finding is gone, or has not arrived, starts from the report's copy."""
    copies = (copy for copy in event.report["defects"] if copy["id"] == event.defect_id)
    return {
        "id": event.defect_id,
        "reportId": event.report["id"],
        "foundAt": event.time,
        "photoIds": [],
        **next(copies, {}),
        "history": [],
    }


def _apply_event(defect: JsonObject, event: DefectEvent) -> None:
    line = event.line or {}
    defect |= get_status_fields(event)
    defect["history"].append(
        {
            "kind": event.kind,
            "time": event.time,
            "reportId": event.report["id"],
            "reportType": event.report["reportType"],
            "inspectionPurpose": event.report.get("inspectionPurpose"),
            "authorId": event.report["authorId"],
            "lineId": line.get("id"),
            "severity": line.get("severity"),
            "note": line.get("note", ""),
            "photoIds": line.get("photoIds", []),
        }
    )
    if defect["status"] == "open":
        defect |= {key: line[key] for key in DETAIL_KEYS}
        defect["seenAt"] = event.time
        defect["photoIds"] = line["photoIds"] or defect["photoIds"]
