"""The sections of a takeoff's PDF, in order."""

from reportlab.platypus import Flowable, Spacer

from parapet.catalog import LABELS
from parapet.models import JsonObject
from parapet.pdf import theme
from parapet.pdf.blocks import build_facts, build_heading, build_title_block
from parapet.pdf.images import ImagePaths
from parapet.pdf.photo_index import build_photo_index
from parapet.pdf.photo_rows import build_photo_section
from parapet.pdf.tables import Column, build_data_table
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
LINE_COLUMNS = [Column("Item"), Column("Measured as", style=theme.CAPTION), *QUANTITY_COLUMNS]
LABEL_COLUMNS = [Column("Item", style=theme.STRONG_CELL), QUANTITY_COLUMNS[0], QUANTITY_COLUMNS[2]]


def build_takeoff_story(document: ReportDocument, images: ImagePaths) -> list[Flowable]:
    items = document.record["items"]
    totals = calculate_takeoff_totals(items, document.units)
    story = [*build_title_block(document, document.title), *_build_totals(totals)]
    for kind, total in totals.items():
        if kind_items := [item for item in items if item["kind"] == kind]:
            story += [
                *build_heading(LABELS["takeoffKind"][kind]),
                _build_line_table(kind_items, total),
            ]
    return [*story, *build_photo_section(document, images, "Photos"), *build_photo_index(document)]


def _build_totals(totals: dict[str, KindTotal]) -> list[Flowable]:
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
    if not rows:
        return []
    sums = {
        describe_kind_total(kind): format_quantity(total.total, total.unit)
        for kind, total in totals.items()
        if total.subtotals
    }
    return [
        *build_heading("Totals by label"),
        build_data_table(LABEL_COLUMNS, rows),
        Spacer(0, 10),
        build_facts(sums, theme.CONTENT_WIDTH, column_count=len(totals)),
    ]


def _build_line_table(items: list[JsonObject], total: KindTotal) -> Flowable:
    def format_sums(quantity: float, with_waste: float, unit: str | None = total.unit) -> list[str]:
        return [format_quantity(quantity, unit), "", format_quantity(with_waste, unit)]

    total_rows = [["Total", "", *format_sums(total.total, total.total_with_waste)]]
    if total.squares is not None and total.squares_with_waste is not None:
        total_rows.append(
            ["Squares", "", *format_sums(total.squares, total.squares_with_waste, None)]
        )
    line_rows = [_build_line_row(item, total.unit) for item in items]
    return build_data_table(LINE_COLUMNS, line_rows, total_rows)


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
