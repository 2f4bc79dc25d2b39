"""The presentation rules against the tables of cases that the app's tests also read."""

import pytest

from parapet.presentation import markup
from parapet.presentation.finding_extent import format_extent
from parapet.presentation.formatting import format_date
from parapet.presentation.photo_rotation import rotate_point
from parapet.presentation.photo_stamp import get_stamp_lines
from parapet.presentation.plan.finding_location import describe_landmark_offset, describe_section
from parapet.presentation.plan.geometry import build_plan_geometry
from parapet.presentation.plan.sections import describe_area
from parapet.presentation.report_document import ReportDocument
from parapet.report_types import REPORT_TYPES
from tests.support.cases import load_case_table

STAMP_TABLE = load_case_table("photo-stamp")
TITLE_TABLE = load_case_table("report-title")
LOCATION_TABLE = load_case_table("finding-location")
MARKUP_TABLE = load_case_table("markup-geometry")


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=[case["name"] for case in cases])


def build_document(report_type, record, **view):
    record_key = REPORT_TYPES[report_type].record_key
    return ReportDocument({"reportType": report_type, record_key: record, **view}, "", "")


def round_point(point):
    return [round(value, 3) for value in point]


def summarize_plan(geometry):
    return {
        "points": {
            photo_id: round_point([point.real, point.imag])
            for photo_id, point in geometry.points.items()
        },
        "outlierIds": geometry.outlier_ids,
        "pinPhotoIds": {str(number): value for number, value in geometry.pin_photo_ids.items()},
    }


@parametrize_cases(STAMP_TABLE["cases"])
def test_photo_stamp(case):
    project = {"name": STAMP_TABLE["projectName"], "timeZone": case["timeZone"]}

    assert get_stamp_lines(STAMP_TABLE["defaultPhoto"] | case["photo"], project) == case["expected"]


@pytest.mark.parametrize("units", ["imperial", "metric"])
@parametrize_cases(load_case_table("finding-extent")["cases"])
def test_finding_extent(case, units):
    assert format_extent(case["finding"], units) == case["expected"][units]


@parametrize_cases(TITLE_TABLE["cases"])
def test_report_title_and_date(case):
    record = TITLE_TABLE["defaultRecord"] | case["record"]

    document = build_document(
        case["reportType"], record, project={"timeZone": TITLE_TABLE["timeZone"]}
    )

    assert {"title": document.title, "date": format_date(document.date)} == case["expected"]


@parametrize_cases(load_case_table("photo-numbers")["cases"])
def test_photo_numbers(case):
    assert build_document(case["reportType"], case["record"]).photo_numbers == case["expected"]


@parametrize_cases(load_case_table("plan-geometry")["cases"])
def test_plan_geometry(case):
    defaults = {"planLat": None, "planLng": None, "accuracyM": None}
    photos = {photo["id"]: defaults | photo for photo in case["photos"]}
    photo_ids_by_number = dict(enumerate((line["photoIds"] for line in case["findings"]), start=1))

    geometry = build_plan_geometry(photos, photo_ids_by_number, case["site"])

    assert (geometry and summarize_plan(geometry)) == case["expected"]


@parametrize_cases(LOCATION_TABLE["cases"])
def test_finding_location(case):
    roof, finding = LOCATION_TABLE["roof"], LOCATION_TABLE["defaultFinding"] | case["finding"]
    photos = [LOCATION_TABLE["defaultPhoto"] | photo for photo in case["photos"]]

    assert {
        "section": describe_section(roof, finding, photos),
        "imperial": describe_landmark_offset(roof, photos, "imperial"),
        "metric": describe_landmark_offset(roof, photos, "metric"),
    } == case["expected"]


@pytest.mark.parametrize("units", ["imperial", "metric"])
@parametrize_cases(LOCATION_TABLE["areaCases"])
def test_section_area(case, units):
    all_sections = LOCATION_TABLE["roof"]["sections"]
    sections = [section for section in all_sections if section["id"] in case["sectionIds"]]

    assert describe_area(sections, units) == case["expected"][units]


def test_markup_metrics():
    long_side = max(MARKUP_TABLE["metrics"]["size"].values())

    assert MARKUP_TABLE["metrics"]["expected"] == {
        "strokeWidth": markup.STROKE_WIDTH_RATIO * long_side,
        "fontSize": markup.FONT_SIZE_RATIO * long_side,
        "arrowHeadLength": markup.ARROW_HEAD_RATIO * long_side,
    }


@parametrize_cases(MARKUP_TABLE["cases"])
def test_markup_polylines(case):
    polylines = markup.build_polylines(case["shape"], **case["size"])

    assert [list(map(round_point, polyline)) for polyline in polylines] == case["expected"]


@parametrize_cases(MARKUP_TABLE["ellipseCases"])
def test_markup_ellipse(case):
    [polyline] = markup.build_polylines(case["shape"], **case["size"])

    xs, ys = zip(*map(round_point, polyline), strict=True)
    assert {"left": min(xs), "top": min(ys), "right": max(xs), "bottom": max(ys)} == case[
        "expected"
    ]


@parametrize_cases(MARKUP_TABLE["rotationCases"])
def test_markup_rotation(case):
    assert round_point(rotate_point(case["point"], case["rotationDeg"])) == case["expected"]
