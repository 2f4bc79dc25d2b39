"""The sections of a takeoff's PDF, in order."""

from reportlab.platypus import CondPageBreak, Flowable, Spacer

from parapet.catalog import LABELS
from parapet.models import JsonObject
from parapet.pdf import theme
from parapet.pdf.blocks import Figure, build_figures, build_heading, build_title_block
from parapet.pdf.images import ImagePaths
from parapet.pdf.photo_index import build_photo_index
from parapet.pdf.photo_rows import build_photo_section
from parapet.pdf.tables import Column, build_data_table
from parapet.presentation.formatting import format_number, format_quantity
from parapet.presentation.report_document import ReportDocument
from parapet.services.reports.takeoff_totals import KindTotal, calculate_takeoff_totals, sum_items

QUANTITY_COLUMNS = [
    Column("Quantity", 96, is_numeric=True),
    Column("Waste", 52, is_numeric=True),
    Column("With waste", 96, is_numeric=True),
]
LINE_COLUMNS = [Column("Item"), Column("Measured as", style=theme.CAPTION), *QUANTITY_COLUMNS]
SUBTOTAL_COLUMNS = [
    Column("Subtotals by item"),
    QUANTITY_COLUMNS[0],
    Column("", 52),
    QUANTITY_COLUMNS[2],
]


def build_takeoff_story(document: ReportDocument, images: ImagePaths) -> list[Flowable]:
    items = document.record["items"]
    totals = calculate_takeoff_totals(items, document.units)
    story = [*build_title_block(document, document.title), _build_key_figures(totals)]
    for kind, total in totals.items():
        if kind_items := [item for item in items if item["kind"] == kind]:
            story += [
                *build_heading(LABELS["takeoffKind"][kind]),
                *_build_tables(kind_items, total),
            ]
    return [*story, *build_photo_section(document, images, "Photos"), *build_photo_index(document)]


def _build_key_figures(totals: dict[str, KindTotal]) -> Flowable:
    area, length, labels = totals["area"], totals["length"], LABELS["takeoffKind"]
    return build_figures(
        [
            Figure("Roof area", format_quantity(area.total, area.unit)),
            Figure("Squares", format_number(area.squares or 0)),
            Figure(labels["length"], format_quantity(length.total, length.unit)),
            Figure(labels["count"], format_number(totals["count"].total)),
        ]
    )


def _build_tables(items: list[JsonObject], total: KindTotal) -> list[Flowable]:
    """Return the lines of one kind, and its subtotals if several lines share a label."""

    def format_sums(quantity: float, with_waste: float, unit: str | None = total.unit) -> list[str]:
        return [format_quantity(quantity, unit), "", format_quantity(with_waste, unit)]

    total_rows = [["Total", "", *format_sums(total.total, total.total_with_waste)]]
    if total.squares is not None and total.squares_with_waste is not None:
        total_rows.append(
            ["Squares", "", *format_sums(total.squares, total.squares_with_waste, None)]
        )
    line_rows = [_build_line_row(item, total.unit) for item in items]
    tables = [build_data_table(LINE_COLUMNS, line_rows, total_rows)]
    if len(total.subtotals) < sum(item["qty"] is not None for item in items):
        subtotal_rows = [
            [subtotal.label, *format_sums(subtotal.total, subtotal.total_with_waste)]
            for subtotal in total.subtotals
        ]
        tables += [
            CondPageBreak(70),
            Spacer(0, 8),
            build_data_table(SUBTOTAL_COLUMNS, subtotal_rows),
        ]
    return tables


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
