import re
from io import BytesIO

import pytest
from pypdf import PdfReader

from tests.support.factories import create_org, create_report, create_user, update_report
from tests.web.support import get_text, sign_in_browser, submit_form


@pytest.fixture
def report(inspector, project):
    return create_report(inspector, project, is_submitted=True, summary="First wording")


def reopen_report(console, report, reason="Wrong section"):
    return submit_form(console, f"/console/reports/{report.id}", reason=reason)


def get_pdf_text(response):
    return "".join(page.extract_text() for page in PdfReader(BytesIO(response.data)).pages)


@pytest.mark.parametrize(
    ("report_type", "expected_row"),
    [
        ("inspection", "Roof inspection Lakeside Warehouse Locked Test Inspector"),
        ("daily_report", "Daily report · May 4, 2026 Lakeside Warehouse Submitted Test Inspector"),
        ("takeoff", "Main roof Lakeside Warehouse Final Test Inspector"),
    ],
)
def test_list_shows_each_report_type(console, inspector, project, report_type, expected_row):
    create_report(inspector, project, report_type, is_submitted=True)

    assert expected_row in get_text(console.get("/console/reports"))


def test_reopening_makes_a_draft_and_increments_rev_once(console, report):
    reopen_report(console, report)
    reopen_report(console, report)

    assert (report.state, report.rev) == ("draft", 2)


def test_reopening_logs_the_reason(console, report):
    reopen_report(console, report)

    assert "Lakeside Warehouse: “Wrong section”" in get_text(console.get("/console/activity"))


def test_reopening_requires_a_reason(console, report):
    response = reopen_report(console, report, reason=" ")

    assert "Say why you're reopening it." in get_text(response)
    assert report.state == "locked"


def test_each_revision_has_its_own_pdf(console, report):
    reopen_report(console, report)
    update_report(report, summary="Second wording", state="submitted")
    page = console.get(f"/console/reports/{report.id}")

    second_url, first_url = re.findall(r'href="(/files/[^"]+)"', page.text)

    assert "First wording" in get_pdf_text(console.get(first_url))
    assert "Second wording" in get_pdf_text(console.get(second_url))


def test_report_of_another_organisation_is_not_found(report):
    other_console = sign_in_browser(create_user(create_org(), "admin"))

    assert reopen_report(other_console, report).status_code == 404
