"""What an inspection says."""

from collections import Counter
from datetime import date

from parapet.catalog import LABELS
from parapet.presentation.content.blocks import (
    Block,
    Content,
    Cover,
    Facts,
    Figure,
    KeyFigures,
    Section,
)
from parapet.presentation.content.common import (
    build_condition_badge,
    build_note,
    build_severity_badge,
    list_facts,
)
from parapet.presentation.content.defects import build_changes
from parapet.presentation.content.findings import (
    build_finding_entry,
    build_finding_pin,
    get_locating_photo_ids,
)
from parapet.presentation.content.photos import build_cover_photo, build_photos
from parapet.presentation.content.repairs import build_priorities, build_repair_quantities
from parapet.presentation.content.roof import build_plan, build_section_table
from parapet.presentation.formatting import format_count, format_date, format_number
from parapet.presentation.report_document import ReportDocument

SEVERITIES = list(reversed(LABELS["severity"]))
LIMITATIONS = (
    "This report records what the inspector saw on the day of the visit. Concealed conditions and "
    "sections marked “Not inspected” are outside its scope. It is not a warranty and does not "
    "interpret insurance coverage."
)


def build_inspection_content(document: ReportDocument) -> Content:
    inspection = document.record
    findings = list(enumerate(document.findings, start=1))
    pins = {
        build_finding_pin(*entry): get_locating_photo_ids(document, entry[1]) for entry in findings
    }
    legend = [build_severity_badge(severity) for severity in SEVERITIES]
    return Content(
        title=document.title,
        cover=Cover("Roof inspection report", build_cover_photo(document)),
        facts=_list_facts(document),
        limitations=LIMITATIONS,
        sections=[
            Section("Summary", _build_summary(document)),
            Section("Since the last visit", build_changes(document)),
            Section("Roof plan", build_plan(document, pins, legend)),
            Section(
                "Roof sections", build_section_table(document.roof, inspection, document.units)
            ),
            Section("Priorities", build_priorities(document)),
            Section("Overview photos", build_photos(document, inspection["photoIds"])),
            Section("Findings", [build_finding_entry(document, *entry) for entry in findings]),
            Section("Repair quantities", build_repair_quantities(document)),
        ],
    )


def _list_facts(document: ReportDocument) -> list[Figure]:
    inspection = document.record
    loss_date = inspection["lossDate"]
    return list_facts(
        {
            "Inspected": format_date(document.date),
            "Inspector": document.author_name,
            "Roof condition": LABELS["overallCondition"].get(inspection["overallCondition"]),
            "Membrane": LABELS["membraneType"].get(inspection["membraneType"]),
            "Roof type": LABELS["roofType"][document.project["roofType"]],
            "Claim number": inspection["claimNumber"],
            "Date of loss": loss_date and format_date(date.fromisoformat(loss_date)),
            "Insurer": inspection["insurerName"],
        }
    )


def _build_summary(document: ReportDocument) -> list[Block]:
    return [
        _build_key_figures(document),
        *build_note(document, document.record["summary"], document.record["voiceNoteIds"]),
        _build_checklist(document),
    ]


def _build_key_figures(document: ReportDocument) -> KeyFigures:
    condition = build_condition_badge(document.record["overallCondition"])
    counts = document.severity_counts
    return KeyFigures(
        [
            Figure("Roof condition", condition.text, condition.tone),
            *(
                Figure(
                    f"{LABELS['severity'][severity]} severity",
                    str(counts[severity]),
                    severity if counts[severity] else "low",
                )
                for severity in SEVERITIES
            ),
            Figure("Photos", format_number(len(document.own_photo_ids))),
        ]
    )


def _build_checklist(document: ReportDocument) -> Facts:
    """Return each checklist section with its finding count, "No issues" or "Not inspected"."""
    finding_counts = Counter(finding["category"] for finding in document.findings)
    results = []
    for category, label in LABELS["category"].items():
        if finding_counts[category]:
            results.append(Figure(label, format_count(finding_counts[category], "finding")))
        elif category in document.record["noIssueCategories"]:
            results.append(Figure(label, "✓ No issues", "success"))
        else:
            results.append(Figure(label, "Not inspected", "medium"))
    return Facts(results, is_framed=True)
