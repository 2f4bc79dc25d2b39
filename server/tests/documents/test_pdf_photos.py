from functools import partial

import pytest

from tests.documents.downloads import download_pdf, download_pdf_text, get_ids
from tests.support.factories import create_id
from tests.support.files import build_image


def get_cover_color(report):
    [image] = download_pdf(report).pages[0].images
    return image.image.getpixel((0, 0))


def get_image_axes(report):
    """Return, for each drawn image, the vectors along its top edge and up its left edge."""
    axes = []

    def record_image(page, operator, operands, matrix, _text_matrix):
        if (
            operator == b"Do"
            and page["/Resources"]["/XObject"][operands[0]]["/Subtype"] == "/Image"
        ):
            axes.append((complex(*matrix[:2]), complex(*matrix[2:4])))

    for page in download_pdf(report).pages:
        page.extract_text(visitor_operand_before=partial(record_image, page))
    return axes


@pytest.mark.parametrize(("rotation_deg", "direction"), [(0, 1), (90, -1j), (180, -1), (270, 1j)])
def test_cover_and_photo_are_rotated_clockwise_without_distortion(
    submit_report, add_photo, rotation_deg, direction
):
    photo = add_photo(build_image((800, 400)), rotationDeg=rotation_deg)

    axes = get_image_axes(submit_report(photoIds=get_ids(photo)))

    assert [top / abs(top) for top, _ in axes] == pytest.approx([direction] * 2, abs=0.001)
    assert [abs(top / left) for top, left in axes] == pytest.approx([2, 2], abs=0.01)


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
