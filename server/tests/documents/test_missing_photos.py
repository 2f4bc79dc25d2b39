from zipfile import ZipFile

import pytest

from parapet.services.media.storage import get_media_path
from tests.documents.downloads import download_file, download_pdf_text, get_ids, parse_csv
from tests.support.factories import create_browser
from tests.web.support import get_text


@pytest.fixture(params=["deleted", "truncated"])
def report(request, submit_report, add_photo):
    """A report of two photos, of which the first, the cover photo, has lost its original."""
    lost_photo = add_photo()
    report = submit_report(photoIds=get_ids(lost_photo, add_photo()))
    path = get_media_path(lost_photo.id)
    if request.param == "deleted":
        path.unlink()
    else:
        path.write_bytes(path.read_bytes()[:1000])
    return report


def test_pdf_shows_one_photo_as_missing(report):
    text = download_pdf_text(report)

    assert "1 photo missing." in text
    assert text.count("File missing") == 2  # In its frame and in the photo index.
    assert "uploading" not in text


def test_archive_holds_the_other_photo(report):
    archive = ZipFile(download_file(report.author, f"/reports/{report.id}/photos.zip"))

    statuses = [row["Status"] for row in parse_csv(archive.read("photos.csv"))]
    assert statuses == ["File missing", "Uploaded"]
    assert archive.namelist() == ["photos.csv", "0002.jpg"]


def test_page_shows_one_photo_as_missing(report):
    page = get_text(create_browser(report.author).get(f"/r/{report.id}"))

    assert page.count("File missing") == 2
    assert "still uploading" not in page
