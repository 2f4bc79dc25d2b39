import pytest

from tests.documents.downloads import download_pdf, download_pdf_text, get_ids
from tests.support.factories import create_id
from tests.support.files import build_image


def get_cover_color(report):
    [image] = download_pdf(report).pages[0].images
    return image.image.getpixel((0, 0))


def test_cover_shows_chosen_photo(submit_report, add_photo):
    photo_ids = get_ids(
        *(add_photo(build_image((80, 60), color=color)) for color in ("red", "blue"))
    )

    report = submit_report(photoIds=photo_ids, coverPhotoId=photo_ids[1])

    assert get_cover_color(report) == pytest.approx((0, 0, 255), abs=10)


def test_cover_ignores_choice_that_is_not_in_report(submit_report, add_photo):
    photo = add_photo(build_image((80, 60), color="red"))

    report = submit_report(photoIds=get_ids(photo), coverPhotoId=create_id())

    assert get_cover_color(report) == pytest.approx((255, 0, 0), abs=10)


def test_stamp_marks_approximate_fix(submit_report, add_photo):
    report = submit_report(photoIds=get_ids(add_photo(accuracyM=3219)))

    assert "approximate, ±2 mi" in download_pdf_text(report)
