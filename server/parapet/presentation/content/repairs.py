"""An inspection's repairs: ranked by severity, and totalled by defect type."""

import math
from collections import defaultdict

from parapet.catalog import LABELS
from parapet.defects.events import needs_repair
from parapet.models import JsonObject
from parapet.presentation.content.blocks import Block, Caption, Cell, Column, Reference, Table
from parapet.presentation.content.common import build_severity_badge
from parapet.presentation.content.findings import build_finding_pin, describe_finding_location
from parapet.presentation.finding_extent import convert_extent, format_extent
from parapet.presentation.formatting import format_quantity
from parapet.presentation.report_document import ReportDocument, get_defect_name, get_finding_title

SEVERITY_ORDER = ("high", "medium", "low", None)
SEVERITY_GUIDE = (
    "High: water can enter now, or there is a blow-off, structural or safety risk.\n"
    "Medium: likely to fail before the next inspection. Low: watertight; early wear or appearance."
)
PRIORITY_COLUMNS = [
    Column("No.", 25),
    Column("Finding", 150),
    Column("Severity", 62),
    Column("Recommendation"),
    Column("Extent", 76, is_numeric=True),
]
QUANTITY_COLUMNS = [
    Column("Defect type", 175, style="strong"),
    Column("Category", 110),
    Column("Findings"),
    Column("Quantity", 120, is_numeric=True, style="strong"),
]


def build_priorities(document: ReportDocument) -> list[Block]:
    if not document.findings:
        return []
    ranked = sorted(
        enumerate(document.findings, start=1),
        key=lambda entry: SEVERITY_ORDER.index(entry[1]["severity"]),
    )
    rows = [_build_priority_row(document, number, finding) for number, finding in ranked]
    return [Caption(SEVERITY_GUIDE), Table(PRIORITY_COLUMNS, rows)]


def _build_priority_row(document: ReportDocument, number: int, finding: JsonObject) -> list[Cell]:
    pin = build_finding_pin(number, finding)
    return [
        pin,
        Reference(
            get_finding_title(finding), describe_finding_location(document, finding), pin.anchor
        ),
        build_severity_badge(finding["severity"]),
        finding["recommendation"],
        format_extent(finding, document.units),
    ]


def build_repair_quantities(document: ReportDocument) -> list[Block]:
    work = [entry for entry in enumerate(document.findings, start=1) if needs_repair(entry[1])]
    if all(finding["qty"] is None for _, finding in work):
        return []
    # Findings without a name need not be the same work, so each has a row of its own.
    groups: dict[tuple[str | int, str], dict[int, JsonObject]] = defaultdict(dict)
    for number, finding in work:
        groups[get_defect_name(finding).casefold() or number, finding["category"]][number] = finding
    return [
        Table(
            QUANTITY_COLUMNS,
            [_build_quantity_row(group, document.units) for group in groups.values()],
        )
    ]


def _build_quantity_row(findings_by_number: dict[int, JsonObject], units: str) -> list[Cell]:
    findings = list(findings_by_number.values())
    return [
        get_defect_name(findings[0]) or "Other",
        LABELS["category"][findings[0]["category"]],
        ", ".join(map(str, findings_by_number)),
        _format_total(findings, units),
    ]


def _format_total(findings: list[JsonObject], units: str) -> str:
    """Return one line per unit, so that feet are never added to square feet."""
    quantities = defaultdict(list)
    for finding in findings:
        if finding["qty"] is not None:
            quantity, unit = convert_extent(finding, units)
            quantities[unit].append(quantity)
    lines = [format_quantity(math.fsum(values), unit) for unit, values in quantities.items()]
    if not lines:
        return "Not measured"
    if unmeasured_count := sum(finding["qty"] is None for finding in findings):
        lines.append(f"{unmeasured_count} not measured")
    return "\n+ ".join(lines)
