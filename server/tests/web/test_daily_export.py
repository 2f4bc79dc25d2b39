import io

import pytest
from openpyxl import load_workbook

from parapet.services.reports.submissions import reopen_report
from tests.support.factories import create_browser, create_report, update_report
from tests.web.support import get_text


@pytest.fixture
def export_range(project, foreman):
    def send_request(start="2026-05-01", end="2026-05-31"):
        return create_browser(foreman).get(f"/p/{project.id}/daily-reports?start={start}&end={end}")

    return send_request


@pytest.fixture
def submit_day(project, foreman):
    return lambda date, **fields: create_report(
        foreman, project, "daily_report", True, date=date, **fields
    )


def read_sheet(response, name):
    return load_workbook(io.BytesIO(response.data))[name]


def read_rows(response, name):
    return list(read_sheet(response, name).iter_rows(min_row=6, values_only=True))


def test_hours_are_totalled_by_trade_within_the_range(submit_day, export_range):
    submit_day("2026-04-30")
    submit_day("2026-05-01")
    crew = [
        {"trade": " roofer", "headcount": 2, "hours": 7.5},
        {"trade": "Crane", "headcount": 1, "hours": 3},
    ]
    submit_day("2026-05-31", crew=crew)

    assert read_rows(export_range(), "Hours by trade") == [
        ("Crane", 1, 3),
        ("Roofer", 2, 47),
        ("Total", 2, 50),
    ]


def test_materials_in_different_units_are_not_added(submit_day, export_range):
    for day, unit in (("04", "rolls"), ("05", "Rolls"), ("06", "sq ft")):
        submit_day(f"2026-05-{day}", materials=[{"name": "TPO", "qty": 2.5, "unit": unit}])

    assert read_rows(export_range(), "Materials") == [
        ("TPO", 5, "rolls", 2),
        ("TPO", 2.5, "sq ft", 1),
    ]


def test_delays_are_totalled_by_cause(submit_day, export_range):
    submit_day("2026-05-04", delays=[{"cause": "weather", "minutes": count} for count in (30, 60)])

    assert read_rows(export_range(), "Delays by cause") == [
        ("Weather", 1, 90, 1.5),
        ("Total", 1, 90, 1.5),
    ]


def test_reopened_report_counts_as_it_was_submitted(admin, submit_day, export_range):
    report = submit_day("2026-05-04")
    reopen_report(admin, report.id, "Typo")
    update_report(report, crew=[])

    assert read_rows(export_range(), "Hours by trade")[-1] == ("Total", 1, 32)


def test_omitted_drafts_are_counted(project, foreman, submit_day, export_range):
    submit_day("2026-05-04")
    create_report(foreman, project, "daily_report", date="2026-05-05")

    assert read_sheet(export_range(), "Days")["A3"].value.endswith("1 draft not included")


def test_text_is_never_a_formula(submit_day, export_range):
    submit_day("2026-05-04", workCompleted="=1+1")

    assert read_sheet(export_range(), "Days")["G6"].data_type == "s"


@pytest.mark.parametrize(
    ("start", "end", "expected_text"),
    [
        ("2026-05-02", "2026-05-01", "isn't before the first"),
        ("", "2026-05-01", "Choose a date"),
        ("2026-05-01", "2026-02-30", "Choose a date"),
        ("2026-05-01", "2026-05-02", "No daily report was submitted"),
    ],
)
def test_unusable_range_is_explained(export_range, start, end, expected_text):
    assert expected_text in get_text(export_range(start, end))
