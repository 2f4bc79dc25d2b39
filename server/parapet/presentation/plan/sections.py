"""The names and areas of a roof's sections."""

import math
from collections.abc import Sequence
from string import ascii_uppercase

from parapet.catalog import LABELS
from parapet.models import JsonObject
from parapet.polygons import calculate_boundary_distance, calculate_signed_area, contains_point
from parapet.presentation.formatting import format_number, join_parts
from parapet.presentation.plan.projection import Position, get_position, project_outline
from parapet.presentation.units import DISPLAY_UNITS, METERS_PER_FOOT


def get_section_letter(index: int) -> str:
    """Return "A" to "Z", then "AA"."""
    quotient, remainder = divmod(index, len(ascii_uppercase))
    return (get_section_letter(quotient - 1) if quotient else "") + ascii_uppercase[remainder]


def get_section_title(index: int, section: JsonObject) -> str:
    letter, name = get_section_letter(index), section["name"].strip()
    return join_parts([letter, name]) if name else f"Section {letter}"


def get_landmark_title(landmark: JsonObject) -> str:
    return landmark["label"].strip() or LABELS["landmarkKind"][landmark["kind"]]


def calculate_area_sq_m(section: JsonObject) -> float:
    polygon = project_outline(section, get_position(section["outline"][0]))
    return abs(calculate_signed_area(polygon))


def is_approximate(sections: Sequence[JsonObject]) -> bool:
    return any(section["outlineSource"] != "measured" for section in sections)


def calculate_total_area(sections: Sequence[JsonObject], units: str) -> float:
    """Return square meters for metric units, else square feet."""
    area = math.fsum(map(calculate_area_sq_m, sections))
    return area if units == "metric" else area / METERS_PER_FOOT**2


def describe_area(sections: Sequence[JsonObject], units: str) -> str:
    """Return "39,900 sq ft", or "approx. 39,900 sq ft" if any section was walked or traced."""
    area = calculate_total_area(sections, units)
    text = f"{format_number(area, 0)} {LABELS['unit'][DISPLAY_UNITS[units]['area']]}"
    return f"approx. {text}" if is_approximate(sections) else text


def find_section_index(
    sections: list[JsonObject], position: Position, tolerance_m: float
) -> int | None:
    """Find the smallest section around `position`, else the nearest within `tolerance_m`."""
    candidates = []
    for index, section in enumerate(sections):
        polygon = project_outline(section, position)
        distance = 0 if contains_point(polygon, 0) else calculate_boundary_distance(polygon, 0)
        if distance <= tolerance_m:
            candidates.append((distance, abs(calculate_signed_area(polygon)), index))
    return min(candidates)[2] if candidates else None
