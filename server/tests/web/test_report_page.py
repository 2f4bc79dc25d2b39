"""What a signed-in reader can do on the report page."""

import gzip
import html
import io
import re

import pytest
from pypdf import PdfReader

from parapet.catalog import LIMITS
from parapet.models import Comment
from tests.documents.downloads import extract_text
from tests.support.factories import (
    build_finding,
    count_rows,
    create_browser,
    create_comment,
    create_id,
    create_photo,
    create_report,
    create_voice_note,
    sign_in,
    update_report,
)
from tests.web.support import follow_redirect, get_hidden_fields, get_text


@pytest.fixture
def report(inspector, project):
    finding = build_finding(
        qty=10,
        unit="ft",
        photoIds=[str(create_photo(inspector, project).id)],
        voiceNoteIds=[str(create_voice_note(inspector, project).id)],
    )
    return create_report(inspector, project, is_submitted=True, findings=[finding])


@pytest.fixture
def browser(viewer):
    return create_browser(viewer)


@pytest.fixture
def send_comment(browser, report):
    """Submit one rendering of the reply box."""
    fields = get_hidden_fields(browser, f"/r/{report.id}")
    return lambda text: browser.post(f"/r/{report.id}/comments", data=fields | {"text": text})


def download_linked_pdf(browser, page, label):
    url = re.search(rf'href="([^"]+)"><svg[^\n]*{label}', page.text)[1]
    return extract_text(PdfReader(io.BytesIO(browser.get(html.unescape(url)).data)).pages)


def test_pin_leads_to_its_finding(browser, report):
    page = browser.get(f"/r/{report.id}").text

    anchor = re.search(r'href="#([^"]+)" aria-label="Pin 1"', page)[1]

    assert re.search(f'<article[^>]* id="{anchor}"', page)


def test_recording_can_be_played_from_any_offset(browser, report):
    url = re.search(r'<audio[^>]* src="([^"]+)"', browser.get(f"/r/{report.id}").text)[1]

    response = browser.get(url, headers={"Range": "bytes=10-"})

    assert (response.status_code, response.mimetype.split("/")[0]) == (206, "audio")


def test_chosen_units_last_and_the_pdf_follows_them(browser, report):
    browser.get(f"/r/{report.id}?units=metric")

    page = browser.get(f"/r/{report.id}")

    assert "Seams · 3.05 m" in get_text(page)
    assert "Seams · 3.05 m" in download_linked_pdf(browser, page, "Download PDF")


def test_only_the_insurers_pdf_has_the_photo_index(browser, report):
    page = browser.get(f"/r/{report.id}")

    assert "SHA-256" not in download_linked_pdf(browser, page, "Download PDF")
    assert "SHA-256" in download_linked_pdf(browser, page, "PDF for the insurer")


def test_photos_load_lazily(browser, report):
    images = re.findall(r'<img[^>]* alt="Photo[^>]*>', browser.get(f"/r/{report.id}").text)

    assert ['loading="lazy"' in image for image in images] == [True]


def test_page_is_compressed(browser, report):
    response = browser.get(f"/r/{report.id}", headers={"Accept-Encoding": "gzip"})

    assert b"Open lap" in gzip.decompress(response.data)


@pytest.mark.parametrize("target", ["finding", "photo"])
def test_link_to_a_target_of_another_version_says_so(browser, report, target):
    text = get_text(browser.get(f"/r/{report.id}?{target}={create_id()}"))

    assert f"The {target} that was shared isn't in this version" in text


def test_comment_joins_the_thread(browser, report, inspector, send_comment):
    page = follow_redirect(browser, send_comment("Is <b>this</b> wet?\r\nSince when?"))

    [comment] = sign_in(inspector).get(f"/reports/{report.id}").json["comments"]
    assert comment["text"] == "Is <b>this</b> wet?\nSince when?"
    assert "Is <b>this</b> wet?" in get_text(page)


@pytest.mark.parametrize(("second_text", "expected_count"), [("When?", 1), ("And how?", 2)])
def test_resubmitted_form_adds_only_a_new_text(send_comment, second_text, expected_count):
    send_comment("When?")

    assert send_comment(second_text).status_code == 302
    assert count_rows(Comment) == expected_count


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [(" \r\n", "Write a comment first."), ("x" * (LIMITS["maxCommentLength"] + 1), "Use at most")],
    ids=["blank", "too long"],
)
def test_rejected_comment_keeps_its_text(send_comment, text, expected_error):
    page_text = get_text(send_comment(text))

    assert expected_error in page_text
    assert text.strip() in page_text
    assert count_rows(Comment) == 0


def test_viewer_does_not_get_a_comment_on_the_draft(browser, inspector, project):
    draft = create_report(inspector, project)
    create_comment(inspector, draft, text="Check the price")
    update_report(draft, state="submitted")

    assert "Check the price" not in browser.get(f"/r/{draft.id}").text


def test_report_without_further_downloads_has_no_heading_for_them(inspector, project, browser):
    report = create_report(inspector, project, is_submitted=True)

    assert "More from this report" not in get_text(browser.get(f"/r/{report.id}"))
