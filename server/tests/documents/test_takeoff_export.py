import codecs

import openpyxl
import pytest

from tests.documents.downloads import (
    download_csv_rows,
    download_export,
    download_pdf_text,
    download_sheet_rows,
)


@pytest.fixture
def submit_line(submit_report):
    def submit_takeoff_line(**fields):
        item = {"kind": "area", "label": "Field", "qty": 100, "unit": "sq_ft", **fields}
        return submit_report("takeoff", items=[item])

    return submit_takeoff_line


@pytest.mark.parametrize("label", ["=1+1", "+1", "-2 in", "@SUM(A1)"])
def test_csv_escapes_label_that_would_be_formula(submit_line, label):
    assert download_csv_rows(submit_line(label=label))[-1]["Label"] == f"'{label}"


@pytest.mark.parametrize("label", ["=1+1", "{=1+1}", "007", "https://example.com", "<r>a & b</r>"])
def test_xlsx_label_stays_text(submit_line, label):
    cell = download_sheet_rows(submit_line(label=label), "Lines")[0]["Label"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (label, "s", None)


def test_csv_starts_with_byte_order_mark(submit_line):
    assert download_export(submit_line(), "csv").getvalue().startswith(codecs.BOM_UTF8)


def test_csv_preserves_quotes_commas_and_accents(submit_line):
    row = download_csv_rows(submit_line(label="Façade, east", expression="120'6\" x 80"))[-1]

    assert (row["Label"], row["Entered as"]) == ("Façade, east", "120'6\" x 80")


def test_csv_deduction_is_plain_negative_number(submit_line):
    assert download_csv_rows(submit_line(qty=1200, isDeduction=True))[-1]["Quantity"] == "-1200"


def test_xlsx_line_has_converted_and_entered_quantities_as_numbers(submit_line):
    row = download_sheet_rows(submit_line(unit="sq_m", wastePercent=10), "Lines")[0]

    headings = ("Quantity", "Unit", "Waste %", "With waste", "Entered quantity", "Entered unit")
    assert [row[heading].value for heading in headings] == [
        1076.39,
        "sq ft",
        10,
        1184.03,
        100,
        "m²",
    ]


def test_csv_leads_with_the_totals_by_label(submit_line):
    assert download_csv_rows(submit_line())[0]["Row"] == "Subtotal"


def test_xlsx_opens_on_the_totals(submit_line):
    assert openpyxl.load_workbook(download_export(submit_line(), "xlsx")).active.title == "Totals"


def test_pdf_leads_with_each_layer_and_does_not_call_their_sum_the_roof(submit_report):
    area = {"kind": "area", "qty": 9600, "unit": "sq_ft"}
    items = [area | {"label": label} for label in ("Tear-off", "Membrane", "Insulation")]

    text = download_pdf_text(submit_report("takeoff", items=items))

    assert text.index("Insulation 9,600 sq ft") < text.index("All areas added up 28,800 sq ft")
    assert "Roof area" not in text
