"""Earlier defects: what changed since the last visit, and one defect's history."""

from collections.abc import Mapping

from parapet.catalog import LABELS
from parapet.defects.derivation import is_open_defect
from parapet.defects.report_defects import group_changes
from parapet.models import JsonObject
from parapet.presentation.content.blocks import (
    Badge,
    Block,
    Cell,
    Column,
    Entry,
    Figure,
    KeyFigures,
    Pin,
    Reference,
    Section,
    Table,
)
from parapet.presentation.content.findings import describe_finding_location, get_finding_anchor
from parapet.presentation.finding_extent import format_extent
from parapet.presentation.formatting import join_parts
from parapet.presentation.report_document import ReportDocument, get_finding_title, get_report_title

STATUS_TONES = {
    "open": "high",
    "temporary": "medium",
    "deferred": "medium",
    "repaired": "success",
    "resolved": "success",
}
CHANGE_BADGES = {
    "new": Badge("New", "high"),
    "worse": Badge("Worse", "high"),
    "unchanged": Badge("Unchanged", "medium"),
    "repaired": Badge("Repaired", "success"),
    "gone": Badge("Gone", "success"),
    "notChecked": Badge("Not checked", "low"),
}
EVENT_LABELS = {
    "found": "Found",
    "resolved": "Gone",
    "superseded": "Replaced by a later inspection",
    **LABELS["trend"],
    **LABELS["repairOutcome"],
}
CHANGE_COLUMNS = [Column("Defect"), Column("Change", 85), Column("Details", 200)]
HISTORY_COLUMNS = [Column("Date", 85), Column("Event"), Column("Note")]


def build_status_badge(status: str) -> Badge:
    return Badge(LABELS["defectStatus"][status], STATUS_TONES[status])


def build_defect_pin(defect: JsonObject) -> Pin:
    tone = (defect["severity"] or "low") if is_open_defect(defect) else "success"
    return Pin(defect["number"], tone, f"defect-{defect['id']}")


def describe_defect(document: ReportDocument, defect: JsonObject) -> str:
    """Return "High · A · Warehouse · 6 ft · found Oct 14, 2026"."""
    return join_parts(
        [
            LABELS["severity"].get(defect["severity"]),
            describe_finding_location(document, defect),
            format_extent(defect, document.units),
            f"found {document.format_day(defect['foundAt'])}",
        ]
    )


def build_changes(document: ReportDocument) -> list[Block]:
    """Return nothing for an inspection that has no earlier defects to compare with."""
    if not document.defects:
        return []
    groups = group_changes(document.record)
    figures = [
        Figure(badge.text, str(len(groups[name])), badge.tone if groups[name] else "low")
        for name, badge in CHANGE_BADGES.items()
    ]
    findings_by_defect_id = {
        finding["defectId"] or finding["id"]: (number, finding)
        for number, finding in enumerate(document.findings, start=1)
    }
    rows = [
        _build_change_row(document, badge, defect, findings_by_defect_id.get(defect["id"]))
        for name, badge in CHANGE_BADGES.items()
        for defect in groups[name]
    ]
    return [KeyFigures(figures), Table(CHANGE_COLUMNS, rows)]


def _build_change_row(
    document: ReportDocument,
    badge: Badge,
    defect: JsonObject,
    numbered_finding: tuple[int, JsonObject] | None,
) -> list[Cell]:
    """defect is a copy, or for a new defect the finding itself."""
    number, finding = numbered_finding or (None, None)
    lines = [f"Now: {_describe_state(document, finding)}"] if finding else []
    if defect is not finding:
        lines.append(
            f"{document.format_day(defect['seenAt'])}: {_describe_state(document, defect)}"
        )
        if not finding and defect["status"] in LABELS["repairOutcome"]:
            outcome = LABELS["repairOutcome"][defect["status"]]
            lines.append(f"{document.format_day(defect['statusAt'])}: {outcome}")
    location = describe_finding_location(document, finding or defect)
    reference = Reference(
        get_finding_title(finding or defect),
        join_parts([f"Finding {number}" if finding else None, location]),
        get_finding_anchor(finding["id"]) if finding else None,
    )
    return [reference, badge, "\n".join(lines)]


def _describe_state(document: ReportDocument, finding: JsonObject) -> str:
    severity = LABELS["severity"].get(finding["severity"], "Not rated")
    return join_parts([severity, format_extent(finding, document.units)])


def build_history_section(
    document: ReportDocument, defect: JsonObject, author_names: Mapping[str, str]
) -> Section:
    """Return the defect as it stands today, across all visits, newest event first."""
    rows: list[list[Cell]] = [
        [
            document.format_day(event["time"]),
            Reference(
                join_parts(
                    [EVENT_LABELS[event["kind"]], LABELS["severity"].get(event["severity"])]
                ),
                join_parts(
                    [get_report_title(event["reportType"], event), author_names[event["authorId"]]]
                ),
            ),
            event["note"],
        ]
        for event in reversed(defect["history"])
    ]
    entry = Entry(
        pin=Pin(defect["number"], build_defect_pin(defect).tone),
        title=get_finding_title(defect),
        details=describe_defect(document, defect),
        badge=build_status_badge(defect["status"]),
        blocks=[Table(HISTORY_COLUMNS, rows)],
    )
    return Section("This defect today", [entry])
