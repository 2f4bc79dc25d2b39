import io
from collections.abc import Sequence

import xlsxwriter

COLUMN_WIDTH = 22


def write_xlsx_template(headings: Sequence[str]) -> bytes:
    """Return an empty table. Its cells are text, so that Excel keeps phone numbers as typed."""
    output = io.BytesIO()
    with xlsxwriter.Workbook(output, {"in_memory": True}) as workbook:
        sheet = workbook.add_worksheet()
        text_format = workbook.add_format({"num_format": "@"})
        sheet.set_column(0, len(headings) - 1, COLUMN_WIDTH, text_format)
        sheet.write_row(0, 0, headings, workbook.add_format({"bold": True, "bottom": 1}))
        sheet.freeze_panes(1, 0)
    return output.getvalue()
