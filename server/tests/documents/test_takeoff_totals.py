"""The calculation, the PDF and both exports against the cases that the app's tests also read."""

import pytest

from parapet.presentation.formatting import round_number
from parapet.services.reports.takeoff_totals import calculate_takeoff_totals
from tests.documents.downloads import download_csv_rows, download_pdf_text, download_sheet_rows
from tests.support.cases import load_case_table

CASES = load_case_table("takeoff-totals")["cases"]

pytestmark = pytest.mark.parametrize("case", CASES, ids=[case["name"] for case in CASES])


def get_expected_sums(case):
    """Return (label, total, total with waste) for each subtotal, total and count of squares."""
    sums = []
    for total in case["expected"].values():
        sums += [
            (entry["label"], entry["total"], entry["totalWithWaste"])
            for entry in total["subtotals"]
        ]
        sums.append(("", total["total"], total["totalWithWaste"]))
        if "squares" in total:
            sums.append(("", total["squares"], total["squaresWithWaste"]))
    return sums


@pytest.fixture
def takeoff(submit_report, case):
    return submit_report("takeoff", is_submitted=False, items=case["items"])


def test_calculation(case):
    totals = calculate_takeoff_totals(case["items"], case["units"])

    assert {
        kind: (total.unit, float(round_number(total.total)))
        for kind, total in totals.items()
        if total.total
    } == {kind: (total["unit"], total["total"]) for kind, total in case["expected"].items()}


def test_pdf(takeoff, case):
    text = download_pdf_text(takeoff, units=case["units"])

    for total in case["expected"].values():
        assert f"Total {total['text']} {total['totalWithWaste']:,} " in text


def test_csv(takeoff, case):
    rows = download_csv_rows(takeoff, units=case["units"])

    assert get_expected_sums(case) == [
        (row["Label"], float(row["Quantity"]), float(row["With waste"]))
        for row in rows
        if row["Row"] in ("Subtotal", "Total")
    ]


def test_xlsx(takeoff, case):
    rows = download_sheet_rows(takeoff, "Totals", units=case["units"])

    assert get_expected_sums(case) == [
        (row["Label"].value or "", row["Quantity"].value, row["With waste"].value) for row in rows
    ]
