import math
from itertools import combinations

import pytest

from parapet.pdf.plan_geometry import build_plan_geometry
from parapet.presentation.report_document import ReportDocument
from tests.documents.downloads import download_pdf, download_pdf_text, get_ids
from tests.support.factories import build_finding


def build_geometry(positions, site=(None, None), findings=(), **photo_fields):
    photos = [
        {"id": photo_id, "lat": lat, "lng": lng, "planLat": None, **photo_fields.get(photo_id, {})}
        for photo_id, (lat, lng) in positions.items()
    ]
    view = {
        "reportType": "inspection",
        "inspection": {"photoIds": list(positions), "findings": findings},
        "project": {"lat": site[0], "lng": site[1]},
        "photos": photos,
    }
    return build_plan_geometry(ReportDocument(view, "", ""))


def test_projects_to_meters_east_and_north():
    points = build_geometry({"a": (45, 10), "b": (45.001, 10.001)}).points

    assert points == {"a": (0, 0), "b": pytest.approx((78.85, 111.13), abs=0.01)}


def test_roof_may_span_antimeridian():
    points = build_geometry({"a": (0, 179.9999), "b": (0, -179.9999)}).points

    assert math.dist(points["a"], points["b"]) == pytest.approx(22.26, abs=0.01)


def test_site_decides_which_photos_are_on_roof():
    geometry = build_geometry({"roof": (45, 10), "shop": (44, 10), "yard": (44, 10)}, site=(45, 10))

    assert geometry.outlier_ids == ["shop", "yard"]


def test_moved_pin_replaces_recorded_fix():
    geometry = build_geometry({"a": (45, 10), "b": (46, 11)}, b={"planLat": 45, "planLng": 10})

    assert geometry.points["b"] == (0, 0)


def test_finding_is_placed_by_first_located_photo():
    geometry = build_geometry(
        {"a": (None, None), "b": (45, 10), "c": (45, 10)}, findings=[{"photoIds": ["a", "b", "c"]}]
    )

    assert geometry.pin_photo_ids == {1: "b"}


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
