import pytest

from parapet.presentation.plan.projection import project_position
from parapet.presentation.plan.sections import calculate_section_areas, calculate_total_area
from tests.support.cases import load_case_table

CASES = load_case_table("section-areas")["cases"]
DEGREE_LENGTHS_M = project_position((1, 1), (0, 0))


def build_section(corners):
    outline = [
        {"lat": -south / DEGREE_LENGTHS_M.imag, "lng": east / DEGREE_LENGTHS_M.real}
        for east, south in corners
    ]
    return {"outline": outline}


@pytest.mark.parametrize("case", CASES, ids=[case["name"] for case in CASES])
def test_section_areas(case):
    sections = [build_section(corners) for corners in case["outlines"]]

    assert {
        "areas": calculate_section_areas(sections, "metric"),
        "total": calculate_total_area(sections, "metric"),
    } == case["expected"]
