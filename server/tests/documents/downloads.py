import csv
import io

from openpyxl import load_workbook
from pypdf import PdfReader

from tests.support.factories import sign_in


def download_file(user, path, **query):
    response = sign_in(user).get(path, query_string=query)
    assert response.status_code == 200, response.text
    return io.BytesIO(response.data)


def download_pdf(report, user=None, **query):
    return PdfReader(download_file(user or report.author, f"/reports/{report.id}/pdf", **query))


def extract_text(pages):
    return " ".join(word for page in pages for word in page.extract_text().split())


def download_pdf_text(report, user=None, **query):
    return extract_text(download_pdf(report, user, **query).pages)


def parse_csv(content):
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))


def download_export(takeoff, file_format, **query):
    return download_file(
        takeoff.author, f"/takeoffs/{takeoff.id}/export", format=file_format, **query
    )


def download_csv_rows(takeoff, **query):
    return parse_csv(download_export(takeoff, "csv", **query).getvalue())


def download_sheet_rows(takeoff, sheet_name, **query):
    """Return the rows under the sheet's heading row, each as cells by heading."""
    sheet = load_workbook(download_export(takeoff, "xlsx", **query))[sheet_name]
    headings, *rows = sheet.iter_rows(min_row=5)
    return [
        {heading.value: cell for heading, cell in zip(headings, row, strict=True)} for row in rows
    ]


def get_ids(*rows):
    return [str(row.id) for row in rows]
