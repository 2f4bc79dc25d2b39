"""Writes a table to an XLSX sheet, under a title."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from functools import cache
from typing import NamedTuple

from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

HEADING_ROW_INDEX = 4
HEADING_FORMAT = {"bold": True, "font_color": "#FFFFFF", "bg_color": "#14263F"}
BODY_FORMAT = {"bottom": 1, "bottom_color": "#DCE2EA", "text_wrap": True, "valign": "top"}
TOTAL_FORMAT = {"bold": True, "bg_color": "#EAEEF4"}
NUMBER_FORMATS = {Decimal: "#,##0.00", int: "#,##0", date: "yyyy-mm-dd"}


class SheetColumn(NamedTuple):
    heading: str
    width: int
    is_numeric: bool = False


class SheetRow(NamedTuple):
    values: Sequence[str | Decimal | int | date | None]
    is_total: bool = False


def write_sheet(
    workbook: Workbook,
    name: str,
    title_lines: Sequence[str],
    columns: Sequence[SheetColumn],
    rows: Sequence[SheetRow],
) -> None:
    """`title_lines` holds the title and the two lines below it."""

    @cache
    def get_format(is_numeric: bool, is_total: bool, number_format: str) -> Format:
        emphasis = TOTAL_FORMAT if is_total else {}
        style = BODY_FORMAT | _get_alignment(is_numeric) | emphasis
        return workbook.add_format(style | {"num_format": number_format})

    sheet = workbook.add_worksheet(name)
    _write_text(sheet, 0, 0, title_lines[0], workbook.add_format({"bold": True, "font_size": 16}))
    for row_index, line in enumerate(title_lines[1:], start=1):
        _write_text(sheet, row_index, 0, line)

    for column_index, column in enumerate(columns):
        heading_format = workbook.add_format(HEADING_FORMAT | _get_alignment(column.is_numeric))
        sheet.set_column(column_index, column_index, column.width + 2)
        _write_text(sheet, HEADING_ROW_INDEX, column_index, column.heading, heading_format)
        for row_index, row in enumerate(rows, start=HEADING_ROW_INDEX + 1):
            value = row.values[column_index]
            number_format = NUMBER_FORMATS.get(type(value), "General")
            cell_format = get_format(column.is_numeric, row.is_total, number_format)
            if value and isinstance(value, str):
                _write_text(sheet, row_index, column_index, value, cell_format)
            else:
                sheet.write(row_index, column_index, value, cell_format)

    sheet.freeze_panes(HEADING_ROW_INDEX + 1, 0)
    sheet.repeat_rows(HEADING_ROW_INDEX)
    sheet.set_landscape()
    sheet.fit_to_pages(1, 0)


def _get_alignment(is_numeric: bool) -> dict[str, object]:
    return {"align": "right" if is_numeric else "left", "indent": 1}


def _write_text(
    sheet: Worksheet, row_index: int, column_index: int, text: str, *formats: Format
) -> None:
    """Write `text` literally.

    `write` turns "=1+1" into a formula, and even `write_string` copies "<r>...</r>" into the file
    as XML. The fragments of a rich string, of which there must be three, are always escaped.
    """
    if text.startswith("<r>"):
        sheet.write_rich_string(row_index, column_index, text[0], text[1], text[2:], *formats)
    else:
        sheet.write_string(row_index, column_index, text, *formats)
