"""The sections of an inspection's PDF, in order."""

from collections import Counter

from reportlab.platypus import Flowable, Spacer

from parapet.catalog import LABELS
from parapet.pdf import theme
from parapet.pdf.blocks import Figure, build_figures, build_heading, build_note, build_notices
from parapet.pdf.cover import Cover
from parapet.pdf.findings import build_findings
from parapet.pdf.images import ImagePaths
from parapet.pdf.photo_index import build_photo_index
from parapet.pdf.photo_rows import build_photo_section
from parapet.pdf.repairs import build_priorities, build_repair_quantities
from parapet.pdf.roof_plan import build_roof_plan
from parapet.pdf.tables import ALL_CELLS, build_layout, build_padding
from parapet.pdf.text import build_text
from parapet.presentation.formatting import format_count, format_number
from parapet.presentation.report_document import ReportDocument

CONDITION_TONES = {"good": "success", "fair": "medium", "poor": "high", "failed": "high"}


def build_inspection_story(document: ReportDocument, images: ImagePaths) -> list[Flowable]:
    inspection = document.record
    return [
        Cover(document, images),
        *build_heading("Summary"),
        *build_notices(document),
        _build_key_figures(document),
        Spacer(0, 10),
        *build_note(document, inspection["summary"], inspection["voiceNoteIds"]),
        Spacer(0, 2),
        _build_section_results(document),
        *build_roof_plan(document),
        *build_priorities(document),
        *build_photo_section(document, images, "Overview photos"),
        *build_findings(document, images),
        *build_repair_quantities(document),
        *build_photo_index(document),
    ]


def _build_key_figures(document: ReportDocument) -> Flowable:
    condition, counts = document.record["overallCondition"], document.severity_counts
    return build_figures(
        [
            Figure(
                "Roof condition",
                LABELS["overallCondition"].get(condition, "Not rated"),
                CONDITION_TONES.get(condition, "neutral"),
            ),
            *(
                Figure(
                    f"{label} severity",
                    str(counts[severity]),
                    severity if counts[severity] else "low",
                )
                for severity, label in reversed(LABELS["severity"].items())
            ),
            Figure("Photos", format_number(len(document.photo_numbers))),
        ]
    )


def _build_section_results(document: ReportDocument) -> Flowable:
    """Return each checklist section with its finding count, "No issues" or "Not inspected"."""
    finding_counts = Counter(finding["category"] for finding in document.findings)
    cells = []
    for category, label in LABELS["category"].items():
        if finding_counts[category]:
            result, tone = format_count(finding_counts[category], "finding"), "neutral"
        elif category in document.record["noIssueCategories"]:
            result, tone = "✓ No issues", "success"
        else:
            result, tone = "Not inspected", "medium"
        result_text = build_text(result, theme.VALUE, color=theme.TONES[tone][0])
        cells.append([build_text(label, theme.CAPTION), result_text])
    return build_layout(
        [cells],
        [theme.CONTENT_WIDTH / len(cells)] * len(cells),
        *build_padding(12, 8),
        ("GRID", *ALL_CELLS, theme.HAIRLINE, theme.BORDER),
        ("ROUNDEDCORNERS", [theme.RADIUS] * 4),
    )
