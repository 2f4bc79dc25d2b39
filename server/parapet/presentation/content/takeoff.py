"""What a takeoff says."""

from parapet.catalog import LABELS
from parapet.models import JsonObject
from parapet.presentation.content.blocks import Block, Column, Content, Figure, Section, Table
from parapet.presentation.content.common import build_facts, build_table
from parapet.presentation.content.photos import build_photos
from parapet.presentation.formatting import format_number, format_quantity
from parapet.presentation.report_document import ReportDocument
from parapet.services.reports.takeoff_totals import (
    KindTotal,
    calculate_takeoff_totals,
    describe_kind_total,
    sum_items,
)

QUANTITY_COLUMNS = [
    Column("Quantity", 96, is_numeric=True),
    Column("Waste", 52, is_numeric=True),
    Column("With waste", 96, is_numeric=True),
]
LINE_COLUMNS = [Column("Item"), Column("Measured as", style="caption"), *QUANTITY_COLUMNS]
LABEL_COLUMNS = [Column("Item", style="strong"), QUANTITY_COLUMNS[0], QUANTITY_COLUMNS[2]]


def build_takeoff_content(document: ReportDocument) -> Content:
    items = document.record["items"]
    totals = calculate_takeoff_totals(items, document.units)
    sections = [Section("Totals by label", _build_totals(totals))]
    for kind, total in totals.items():
        if kind_items := [item for item in items if item["kind"] == kind]:
            table = _build_line_table(kind_items, total)
            sections.append(Section(LABELS["takeoffKind"][kind], [table]))
    sections.append(Section("Photos", build_photos(document, document.record["photoIds"])))
    return Content(document.title, [Figure("Prepared by", document.author_name)], sections)


def _build_totals(totals: dict[str, KindTotal]) -> list[Block]:
    """Return the totals by label, and under them the sum of each kind that has lines."""
    rows = [
        [
            subtotal.label or "No label",
            format_quantity(subtotal.total, total.unit),
            format_quantity(subtotal.total_with_waste, total.unit),
        ]
        for total in totals.values()
        for subtotal in total.subtotals
    ]
    sums = {
        describe_kind_total(kind): format_quantity(total.total, total.unit)
        for kind, total in totals.items()
        if total.subtotals
    }
    return [*build_table(LABEL_COLUMNS, rows), *build_facts(sums)]


def _build_line_table(items: list[JsonObject], total: KindTotal) -> Table:
    def format_sums(quantity: float, with_waste: float, unit: str | None = total.unit) -> list[str]:
        return [format_quantity(quantity, unit), "", format_quantity(with_waste, unit)]

    total_rows = [["Total", "", *format_sums(total.total, total.total_with_waste)]]
    if total.squares is not None and total.squares_with_waste is not None:
        total_rows.append(
            ["Squares", "", *format_sums(total.squares, total.squares_with_waste, None)]
        )
    line_rows = [_build_line_row(item, total.unit) for item in items]
    return Table(LINE_COLUMNS, line_rows, total_rows)


def _build_line_row(item: JsonObject, unit: str) -> list[str]:
    label = f"{item['label']} (deduction)" if item["isDeduction"] else item["label"]
    if item["qty"] is None:
        return [label, item["expression"], "Not measured", "", ""]
    quantity, with_waste = sum_items([item], unit)
    measurement = [item["expression"]] if item["expression"] else []
    if item["unit"] != unit:
        measurement.append(format_quantity(item["qty"], item["unit"]))
    return [
        label,
        " = ".join(dict.fromkeys(measurement)),
        format_quantity(quantity, unit),
        f"{format_number(item['wastePercent'])}%" if item["wastePercent"] else "",
        format_quantity(with_waste, unit),
    ]
