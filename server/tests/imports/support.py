import csv
import io

import xlsxwriter

from tests.web.support import get_form_fields


def build_csv(rows, delimiter=",", encoding="utf-8"):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(rows)
    return output.getvalue().encode(encoding)


def build_xlsx(*sheets):
    output = io.BytesIO()
    with xlsxwriter.Workbook(output, {"in_memory": True}) as workbook:
        for rows in sheets:
            sheet = workbook.add_worksheet()
            for index, row in enumerate(rows):
                sheet.write_row(index, 0, row)
    return output.getvalue()


def preview_import(browser, section, content):
    """content is a file's bytes, or the text of a CSV file."""
    path = f"/console/{section}/import"
    file = io.BytesIO(content.encode() if isinstance(content, str) else content)
    fields = {"file": (file, "list.csv"), "time_zone": "America/Chicago"}
    return browser.post(path, data=get_form_fields(browser.get(path)) | fields)


def confirm_import(browser, section, preview):
    return browser.post(f"/console/{section}/import/confirm", data=get_form_fields(preview))


def import_file(browser, section, content):
    return confirm_import(browser, section, preview_import(browser, section, content))
