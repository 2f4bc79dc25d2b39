"""A report's last submission shows its photos as they were, whatever a revision has done since."""

import html
import re

import pytest

from parapet.services.reports.submissions import reopen_report
from parapet.services.sync.serialization import serialize_photo
from tests.documents.downloads import download_file, download_pdf_text, get_ids
from tests.support.factories import create_browser, sign_in

DRAFT_MARK = {"type": "text", "color": "#FF0000", "points": [[0.2, 0.5]], "text": "Draft mark"}


@pytest.fixture
def photo(add_photo):
    return add_photo(caption="As submitted")


@pytest.fixture
def report(submit_report, photo):
    return submit_report(photoIds=get_ids(photo))


@pytest.fixture
def revise_photo(admin, inspector, report, photo, submit_report):
    """Reopen the report, edit its photo, and publish the edit in another report."""

    def revise():
        reopen_report(admin, report.id)
        edit = serialize_photo(photo) | {"caption": "Draft caption", "markup": [DRAFT_MARK]}
        assert sign_in(inspector).push(photo=edit).status_code == 200
        submit_report(photoIds=get_ids(photo))

    return revise


@pytest.fixture(params=["inspector", "viewer"])
def reader(request):
    return request.getfixturevalue(request.param)


def download_page_images(user, report, photo):
    browser = create_browser(user)
    page = browser.get(f"/r/{report.id}?photo={photo.id}").text
    urls = set(re.findall(r'"(/files/images/[^"]+)"', page))
    assert urls
    return {browser.get(html.unescape(url)).data for url in urls}


def test_page_images_do_not_change(reader, report, photo, revise_photo):
    expected_images = download_page_images(reader, report, photo)

    revise_photo()

    assert download_page_images(reader, report, photo) == expected_images


def test_stamped_copy_of_a_report_does_not_change(reader, report, photo, revise_photo):
    query = {"size": "stamped", "reportId": report.id}
    expected_copy = download_file(reader, f"/media/{photo.id}", **query).read()

    revise_photo()

    assert download_file(reader, f"/media/{photo.id}", **query).read() == expected_copy


def test_page_and_pdf_keep_the_submitted_wording(reader, report, revise_photo):
    revise_photo()

    page = create_browser(reader).get(f"/r/{report.id}").text
    for text in (page, download_pdf_text(report, reader)):
        assert "As submitted" in text
        assert "Draft caption" not in text
        assert "Draft mark" not in text
