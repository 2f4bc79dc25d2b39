import math
from itertools import combinations

from tests.documents.downloads import download_pdf, download_pdf_text, get_ids
from tests.support.factories import build_finding


def test_far_photo_does_not_change_scale(submit_report, add_photo):
    roof_ids = get_ids(add_photo(lat=41.878), add_photo(lat=41.8785))

    roof_text = download_pdf_text(submit_report(photoIds=roof_ids))
    text = download_pdf_text(submit_report(photoIds=roof_ids + get_ids(add_photo(lat=42.2))))

    assert "50 ft N" in roof_text
    assert "50 ft N" in text
    assert "Not shown: 1 photo taken away from the roof." in text


def test_pins_at_one_position_do_not_overlap(submit_report, add_photo):
    photo_ids = get_ids(add_photo())
    page = download_pdf(
        submit_report(findings=[build_finding(photoIds=photo_ids) for _ in range(5)])
    ).pages[1]

    corners = [link["/Rect"][:2] for link in page["/Annots"] if "/Dest" in link.get_object()]

    assert len(corners) == 5
    assert min(math.dist(*pair) for pair in combinations(corners, 2)) >= 18
