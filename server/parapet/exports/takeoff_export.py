"""A takeoff as CSV or XLSX. Both hold the same table: subtotals by label, totals and lines."""

import io
from decimal import Decimal
from typing import NamedTuple

import xlsxwriter

from parapet.catalog import LABELS
from parapet.exports.csv_writer import write_csv
from parapet.exports.worksheets import SheetColumn, SheetRow, write_sheet
from parapet.models import JsonObject
from parapet.presentation.formatting import format_date, join_parts, round_number
from parapet.presentation.report_document import ReportDocument
from parapet.services.reports.takeoff_totals import KindTotal, calculate_takeoff_totals, sum_items

# Column headings with their XLSX widths, in the order of the fields of `Row`.
COLUMN_WIDTHS = {
    "Row": 11,
    "Kind": 14,
    "Label": 32,
    "Quantity": 14,
    "Unit": 10,
    "Waste %": 10,
    "With waste": 14,
    "Entered as": 26,
    "Entered quantity": 17,
    "Entered unit": 13,
}
NUMERIC_COLUMNS = {"Quantity", "Waste %", "With waste", "Entered quantity"}


class Row(NamedTuple):
    row_type: str
    kind: str
    label: str
    quantity: Decimal | None
    unit: str
    waste_percent: Decimal | None
    quantity_with_waste: Decimal | None
    expression: str = ""
    entered_quantity: Decimal | None = None
    entered_unit: str = ""


def render_takeoff_csv(document: ReportDocument) -> bytes:
    line_rows, total_rows = _build_rows(document)
    return write_csv([list(COLUMN_WIDTHS), *total_rows, *line_rows])


def render_takeoff_xlsx(document: ReportDocument) -> bytes:
    """Lines and totals get a sheet each, so that a sum over the lines counts nothing twice."""
    line_rows, total_rows = _build_rows(document)
    output = io.BytesIO()
    with xlsxwriter.Workbook(output, {"in_memory": True}) as workbook:
        workbook.set_properties({"title": document.title, "company": document.org_name})
        total_columns = ["Row", "Kind", "Label", "Quantity", "With waste", "Unit"]
        _write_sheet(workbook, "Totals", document, total_rows, total_columns)
        _write_sheet(workbook, "Lines", document, line_rows, list(COLUMN_WIDTHS))
    return output.getvalue()


def _build_rows(document: ReportDocument) -> tuple[list[Row], list[Row]]:
    items = document.record["items"]
    line_rows: list[Row] = []
    total_rows: list[Row] = []
    for kind, total in calculate_takeoff_totals(items, document.units).items():
        line_rows += [_build_line_row(item, total.unit) for item in items if item["kind"] == kind]
        if total.subtotals:
            total_rows += _build_total_rows(LABELS["takeoffKind"][kind], total)
    return line_rows, total_rows


def _build_line_row(item: JsonObject, unit: str) -> Row:
    quantity, with_waste = (None, None) if item["qty"] is None else sum_items([item], unit)
    return Row(
        row_type="Deduction" if item["isDeduction"] else "Line",
        kind=LABELS["takeoffKind"][item["kind"]],
        label=item["label"],
        quantity=_round_optional(quantity),
        unit=LABELS["unit"][unit],
        waste_percent=_round_optional(item["wastePercent"]),
        quantity_with_waste=_round_optional(with_waste),
        expression=item["expression"],
        entered_quantity=_round_optional(item["qty"], decimal_places=4),
        entered_unit=LABELS["unit"][item["unit"]],
    )


def _build_total_rows(kind_label: str, total: KindTotal) -> list[Row]:
    def build_row(
        row_type: str, label: str, unit: str, quantity: float, with_waste: float | None
    ) -> Row:
        rounded, rounded_with_waste = round_number(quantity), _round_optional(with_waste)
        return Row(row_type, kind_label, label, rounded, unit, None, rounded_with_waste)

    unit = LABELS["unit"][total.unit]
    rows = [
        build_row("Subtotal", subtotal.label, unit, subtotal.total, subtotal.total_with_waste)
        for subtotal in total.subtotals
    ]
    rows.append(build_row("Total", "", unit, total.total, total.total_with_waste))
    if total.squares is not None:
        rows.append(build_row("Total", "", "squares", total.squares, total.squares_with_waste))
    return rows


def _round_optional(value: float | None, decimal_places: int = 2) -> Decimal | None:
    return None if value is None else round_number(value, decimal_places)


def _write_sheet(
    workbook: xlsxwriter.Workbook,
    name: str,
    document: ReportDocument,
    rows: list[Row],
    columns: list[str],
) -> None:
    project = document.project
    byline = [document.org_name, document.author_name, format_date(document.date)]
    title_lines = [
        document.title,
        join_parts([project["name"], project["siteAddressLabel"]]),
        join_parts([*byline, document.revision_label]),
    ]
    field_indexes = [list(COLUMN_WIDTHS).index(heading) for heading in columns]
    write_sheet(
        workbook,
        name,
        title_lines,
        [SheetColumn(key, COLUMN_WIDTHS[key], key in NUMERIC_COLUMNS) for key in columns],
        [
            SheetRow([row[index] for index in field_indexes], row.row_type == "Total")
            for row in rows
        ],
    )
