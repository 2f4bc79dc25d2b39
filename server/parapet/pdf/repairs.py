"""An inspection's repairs: ranked by severity, and totalled by defect type."""

import math
from collections import defaultdict

from reportlab.platypus import Flowable

from parapet.catalog import LABELS
from parapet.models import JsonObject
from parapet.pdf import theme
from parapet.pdf.blocks import build_heading
from parapet.pdf.findings import build_severity_badge, get_finding_bookmark, get_severity_tone
from parapet.pdf.graphics import Pin
from parapet.pdf.tables import Cell, Column, build_data_table
from parapet.pdf.text import build_cell_text, build_text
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
    Column("Defect type", 175, style=theme.STRONG_CELL),
    Column("Category", 110),
    Column("Findings"),
    Column("Quantity", 120, is_numeric=True, style=theme.STRONG_CELL),
]


def build_priorities(document: ReportDocument) -> list[Flowable]:
    if not document.findings:
        return []
    ranked = sorted(
        enumerate(document.findings, start=1),
        key=lambda entry: SEVERITY_ORDER.index(entry[1]["severity"]),
    )
    rows = [_build_priority_row(number, finding, document.units) for number, finding in ranked]
    return [
        *build_heading("Priorities", content_height=100),
        build_text(SEVERITY_GUIDE, theme.CAPTION, space_after=4),
        build_data_table(PRIORITY_COLUMNS, rows),
    ]


def _build_priority_row(number: int, finding: JsonObject, units: str) -> list[Cell]:
    link = f"#{get_finding_bookmark(number)}"
    title = build_text(get_finding_title(finding), theme.STRONG_CELL, link=link)
    return [
        Pin(number, get_severity_tone(finding), 17),
        [title, build_cell_text(finding["roofSection"], theme.CAPTION)],
        build_severity_badge(finding),
        finding["recommendation"],
        format_extent(finding, units),
    ]


def build_repair_quantities(document: ReportDocument) -> list[Flowable]:
    if all(finding["qty"] is None for finding in document.findings):
        return []
    groups: dict[tuple[str, str], dict[int, JsonObject]] = defaultdict(dict)
    for number, finding in enumerate(document.findings, start=1):
        label = get_defect_name(finding) or "Other"
        groups[label, LABELS["category"][finding["category"]]][number] = finding
    rows = [
        [
            *labels,
            ", ".join(map(str, findings)),
            _format_total(list(findings.values()), document.units),
        ]
        for labels, findings in groups.items()
    ]
    return [*build_heading("Repair quantities", 100), build_data_table(QUANTITY_COLUMNS, rows)]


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
