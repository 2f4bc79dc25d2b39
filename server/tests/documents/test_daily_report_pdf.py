import pytest

from tests.documents.downloads import download_pdf_text


def test_totals_people_and_labour_hours(submit_report):
    crew = [
        {"trade": "Roofers", "headcount": 6, "hours": 8},
        {"trade": "Sheet metal", "headcount": 2, "hours": 6.25},
    ]

    assert "Total 8 60.5" in download_pdf_text(submit_report("daily_report", crew=crew))


def test_title_is_report_date(submit_report):
    assert "Monday, May 4, 2026" in download_pdf_text(
        submit_report("daily_report", date="2026-05-04")
    )


@pytest.mark.parametrize(
    ("units", "expected"), [("imperial", "0 °F Wind 15 mph"), ("metric", "-17.8 °C Wind 24.1 km/h")]
)
def test_weather_uses_requested_units(submit_report, units, expected):
    report = submit_report("daily_report", weather={"tempC": -32 / 1.8, "windKph": 15 * 1.609344})

    assert f"Temperature {expected}" in download_pdf_text(report, units=units)


def test_unrecorded_weather_does_not_claim_dry_day(submit_report):
    assert "Precipitation" not in download_pdf_text(submit_report("daily_report"))


@pytest.mark.parametrize(
    ("value", "expected"), [(True, "Yes"), (False, "No"), (None, "Not stated")]
)
def test_states_whether_roof_is_watertight(submit_report, value, expected):
    report = submit_report("daily_report", isRoofWatertight=value)

    assert f"{expected} Roof left watertight" in download_pdf_text(report)


def test_draft_prints_half_filled_lines(submit_report):
    report = submit_report(
        "daily_report",
        is_submitted=False,
        crew=[{"headcount": 3}],
        materials=[{"name": "Primer"}],
        delays=[{}],
    )

    assert "Primer" in download_pdf_text(report)


def test_unanswered_precipitation_is_omitted(submit_report):
    report = submit_report("daily_report", weather={"summary": "Windy"})

    assert "Precipitation" not in download_pdf_text(report)


@pytest.mark.parametrize(("precip", "expected"), [(True, "Yes"), (False, "None")])
def test_answered_precipitation_is_printed(submit_report, precip, expected):
    report = submit_report("daily_report", weather={"precip": precip})

    assert f"Precipitation {expected}" in download_pdf_text(report)
