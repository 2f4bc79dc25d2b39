import math
from itertools import combinations

import pytest

from parapet.services.media.storage import get_media_path
from parapet.services.projects.roof_records import serialize_roof
from tests.documents.downloads import download_pdf, download_pdf_text, get_ids
from tests.support.factories import (
    build_background,
    build_finding,
    build_section,
    create_browser,
    create_roof,
    sign_in,
)

RTU = {"id": "0b9f6a52-6f0e-4c43-9d0e-2f4f0f0c1a11", "kind": "rooftop_unit", "label": "RTU-3"}


def test_far_photo_does_not_change_scale(submit_report, add_photo):
    roof_ids = get_ids(add_photo(lat=41.878), add_photo(lat=41.8785))

    roof_text = download_pdf_text(submit_report(photoIds=roof_ids))
    text = download_pdf_text(submit_report(photoIds=roof_ids + get_ids(add_photo(lat=42.2))))

    assert "50 ft N" in roof_text
    assert "50 ft N" in text
    assert "Not shown: 1 photo taken away from the roof." in text


@pytest.mark.parametrize("count", [5, 120])
def test_pins_at_one_position_do_not_overlap(submit_report, add_photo, count):
    photo_ids = get_ids(add_photo())
    page = download_pdf(
        submit_report(findings=[build_finding(photoIds=photo_ids) for _ in range(count)])
    ).pages[1]

    boxes = [link["/Rect"] for link in page["/Annots"] if "/Dest" in link.get_object()]
    corners = [box[:2] for box in boxes if box[2] - box[0] == pytest.approx(box[3] - box[1])]

    assert len(corners) == count
    assert min(math.dist(*pair) for pair in combinations(corners, 2)) >= 18


def test_section_table_has_rating_life_and_area(submit_report):
    section = build_section(membraneType="tpo", installYear=2016, outlineSource="walked")
    rating = {"roofSectionId": section["id"], "condition": "fair", "remainingLifeYears": 8}

    report = submit_report(roof={"sections": [section]}, sectionRatings=[rating])

    expected = "A · Warehouse TPO · installed 2016 Fair 8 years approx. 2,213 m²"
    assert expected in download_pdf_text(report, units="metric")


def test_section_table_omits_empty_columns(submit_report):
    report = submit_report(roof={"sections": [build_section()]})

    assert "Roof sections Section Condition Area" in download_pdf_text(report)


def test_finding_has_its_section_and_landmark(submit_report, add_photo):
    roof = {"sections": [build_section()], "landmarks": [RTU | {"lat": 41.8781, "lng": -87.6293}]}

    report = submit_report(roof=roof, findings=[build_finding(photoIds=get_ids(add_photo()))])

    assert "Seams · A · Warehouse · 54 ft east of RTU-3" in download_pdf_text(report)


def test_pin_placed_by_hand_is_labelled(submit_report, add_photo):
    photo = add_photo(lat=None, lng=None, accuracyM=None, planLat=41.8781, planLng=-87.6291)

    report = submit_report(findings=[build_finding(photoIds=get_ids(photo))])

    assert "Placed by hand: finding 1." in download_pdf_text(report)


@pytest.mark.parametrize(("is_submitted", "expected"), [(True, "Warehouse"), (False, "Renamed")])
def test_only_a_draft_follows_the_roof(submit_report, inspector, project, is_submitted, expected):
    roof = create_roof(inspector, project)
    report = submit_report(is_submitted=is_submitted)

    sign_in(inspector).push(
        roof=serialize_roof(roof) | {"sections": [build_section(name="Renamed")]}
    )

    assert f"A · {expected} Not rated" in download_pdf_text(report)


def test_viewer_gets_the_background(submit_report, add_photo, viewer):
    photo = add_photo()
    report = submit_report(roof={"background": build_background(photo)})
    path, browser = f"/files/images/{photo.id}/preview", create_browser(viewer)

    assert len(download_pdf(report, viewer).pages[1].images) == 1
    assert path in browser.get(f"/r/{report.id}").text
    assert browser.get(path).status_code == 200


@pytest.mark.parametrize("is_uploaded", [True, False])
def test_plan_omits_a_background_without_a_file(submit_report, add_photo, is_uploaded):
    photo = add_photo(is_uploaded=is_uploaded)
    report = submit_report(
        roof={"sections": [build_section()], "background": build_background(photo)}
    )
    get_media_path(photo.id).unlink(missing_ok=True)

    assert len(download_pdf(report).pages[1].images) == 0
