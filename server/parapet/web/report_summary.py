"""The summary card of the report link page."""

from typing import NamedTuple

from parapet.catalog import LABELS
from parapet.presentation.formatting import format_number, format_quantity
from parapet.presentation.report_document import ReportDocument
from parapet.services.reports.takeoff_totals import calculate_takeoff_totals, describe_kind_total


class Figure(NamedTuple):
    label: str
    value: str
    severity: str | None = None


class ReportSummary(NamedTuple):
    heading: str
    figures: list[Figure]
    text: str = ""


def build_report_summary(document: ReportDocument) -> ReportSummary:
    if document.report_type == "inspection":
        return _summarize_inspection(document)
    if document.report_type == "daily_report":
        return _summarize_daily_report(document)
    return _summarize_takeoff(document)


def _summarize_inspection(document: ReportDocument) -> ReportSummary:
    condition = LABELS["overallCondition"].get(document.record["overallCondition"], "Not rated")
    counts = document.severity_counts
    figures = [
        Figure(label, format_number(counts[severity]), severity if counts[severity] else None)
        for severity, label in reversed(LABELS["severity"].items())
    ]
    figures.append(Figure("Photos", format_number(len(document.photo_numbers))))
    return ReportSummary(f"Roof condition: {condition}", figures, document.record["summary"])


def _summarize_daily_report(document: ReportDocument) -> ReportSummary:
    figures = [
        Figure("People on site", format_number(document.total_headcount)),
        Figure("Delays", document.format_total_delay()),
    ]
    return ReportSummary("Summary", figures, document.record["workCompleted"])


def _summarize_takeoff(document: ReportDocument) -> ReportSummary:
    totals = calculate_takeoff_totals(document.record["items"], document.units)
    figures = [
        Figure(subtotal.label or "No label", format_quantity(subtotal.total, total.unit))
        for total in totals.values()
        for subtotal in total.subtotals
    ]
    sums = [
        f"{describe_kind_total(kind)}: {format_quantity(total.total, total.unit)}"
        for kind, total in totals.items()
        if total.subtotals
    ]
    return ReportSummary("Totals by label, before waste", figures, "\n".join(sums))
