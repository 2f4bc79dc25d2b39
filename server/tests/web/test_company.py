import io

import pytest
from PIL import Image
from pypdf import PdfReader

from parapet.presentation.letterhead import get_logo_path
from tests.support.factories import build_finding, create_browser, create_report, run_due_jobs
from tests.support.files import build_image
from tests.web.support import get_hidden_fields, get_text, submit_form

PATH = "/console/company"
DETAILS = {
    "phone": "(312) 555-0140",
    "email": "office@summit.example.com",
    "address": "12 Kinzie St, Chicago",
    "website": "summit.example.com/roofs",
    "licence_number": "104.018822",
    "report_disclaimer": "Not a <b>warranty</b>.",
}


def upload_logo(console, content, **fields):
    return submit_form(console, PATH, logo_file=(io.BytesIO(content), "logo.png"), **fields)


def list_missing_details(text):
    return [value for value in DETAILS.values() if value not in " ".join(text.split())]


@pytest.fixture
def company(console):
    assert upload_logo(console, build_image((1800, 600)), **DETAILS).status_code == 302


def test_logo_is_stored_small_and_served_without_a_session(company, org, client):
    image = Image.open(io.BytesIO(client.get(get_logo_path(org)).data))

    assert (image.format, image.size) == ("PNG", (600, 200))


@pytest.mark.parametrize(
    "content", [b"<svg/>", b"", build_image((800, 600))[:-900]], ids=["svg", "empty", "truncated"]
)
def test_unreadable_logo_is_refused_and_the_typed_text_stays(console, org, content):
    response = upload_logo(console, content, phone="555-0140")

    assert "We can't read this file" in get_text(response)
    assert 'value="555-0140"' in response.text
    assert org.logo is None


def test_saving_without_a_file_keeps_the_logo(company, console, org):
    submit_form(console, PATH, **DETAILS | {"phone": "555"})

    assert (org.phone, bool(org.logo)) == ("555", True)


def test_logo_can_be_removed(company, console, org):
    submit_form(console, PATH, removes_logo="y", **DETAILS)

    assert (org.logo, get_logo_path(org)) == (None, None)


def test_stale_form_keeps_what_another_admin_saved(console, org):
    stale_fields = get_hidden_fields(console, PATH)
    submit_form(console, PATH, phone="555")

    console.post(PATH, data=stale_fields | {"phone": "", "address": "12 Kinzie St"})

    assert (org.phone, org.address) == ("555", "12 Kinzie St")


@pytest.mark.parametrize("path", ["/", "/r/{}"])
def test_pages_show_the_company(company, org, project, inspector, viewer, path):
    report = create_report(inspector, project, is_submitted=True)

    response = create_browser(viewer).get(path.format(report.id))

    assert list_missing_details(get_text(response)) == []
    assert get_logo_path(org) in response.text


@pytest.mark.parametrize("report_type", ["inspection", "daily_report", "takeoff"])
def test_pdf_shows_the_company(company, console, project, inspector, report_type):
    report = create_report(inspector, project, report_type, is_submitted=True)

    pages = PdfReader(io.BytesIO(console.get(f"/files/reports/{report.id}/pdf").data)).pages

    assert list_missing_details(" ".join(page.extract_text() for page in pages)) == []
    assert all(page.images[0].image.size == (600, 200) for page in pages)


def test_report_email_shows_the_company_and_the_result(
    company, org, project, inspector, viewer, mailer
):
    findings = [build_finding(severity="high")]
    create_report(inspector, project, is_submitted=True, findings=findings, overallCondition="poor")

    run_due_jobs()

    (message,) = [message for message in mailer.messages if message["To"] == viewer.email]
    text = message.get_body("plain").get_content()
    assert list_missing_details(text) == []
    assert "Roof condition: Poor\nHigh severity: 1\n" in text
    assert "/settings/notifications" in text
    assert get_logo_path(org) in message.get_body("html").get_content()


def test_takeoff_email_shows_its_totals(project, inspector, viewer, mailer):
    items = [{"kind": "area", "label": "Field", "qty": 9600, "unit": "sq_ft"}]
    create_report(inspector, project, "takeoff", is_submitted=True, items=items)

    run_due_jobs()

    (message,) = [message for message in mailer.messages if message["To"] == viewer.email]
    assert "All areas added up: 9,600 sq ft" in " ".join(
        message.get_body("plain").get_content().split()
    )
