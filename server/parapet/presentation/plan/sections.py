"""The names and areas of a roof's sections."""

from collections.abc import Sequence
from string import ascii_uppercase

from parapet.catalog import LABELS
from parapet.models import JsonObject
from parapet.polygons import (
    calculate_boundary_distance,
    calculate_covered_area,
    calculate_signed_area,
    contains_point,
)
from parapet.presentation.formatting import format_number, join_parts, round_number
from parapet.presentation.plan.projection import Position, get_position, project_outline
from parapet.presentation.units import DISPLAY_UNITS, METERS_PER_FOOT

# A smaller overlap is the rounding error of a shared wall.
MIN_OVERLAP_SQ_M = 0.5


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


def calculate_net_areas_sq_m(sections: Sequence[JsonObject]) -> list[float]:
    """An overlap belongs to the smaller section, or of two equal ones to the earlier."""
    gross_areas = list(map(calculate_area_sq_m, sections))
    order = sorted(range(len(sections)), key=lambda index: round_number(gross_areas[index], 0))
    areas = []
    for index, section in enumerate(sections):
        origin = get_position(section["outline"][0])
        others = [project_outline(sections[other], origin) for other in order[: order.index(index)]]
        overlap = calculate_covered_area(project_outline(section, origin), others)
        areas.append(gross_areas[index] - (overlap if overlap >= MIN_OVERLAP_SQ_M else 0))
    return areas


def round_areas(areas_sq_m: Sequence[float], units: str) -> list[int]:
    """Return whole square meters for metric units, else whole square feet."""
    sq_m_per_unit = 1 if units == "metric" else METERS_PER_FOOT**2
    return [int(round_number(area / sq_m_per_unit, 0)) for area in areas_sq_m]


def calculate_section_areas(sections: Sequence[JsonObject], units: str) -> list[int]:
    return round_areas(calculate_net_areas_sq_m(sections), units)


def calculate_total_area(sections: Sequence[JsonObject], units: str) -> int:
    return sum(calculate_section_areas(sections, units))


def format_area(area: int, is_area_approximate: bool, units: str) -> str:
    """Return "39,900 sq ft" or "approx. 39,900 sq ft"."""
    text = f"{format_number(area, 0)} {LABELS['unit'][DISPLAY_UNITS[units]['area']]}"
    return f"approx. {text}" if is_area_approximate else text


def describe_area(sections: Sequence[JsonObject], units: str) -> str:
    return format_area(calculate_total_area(sections, units), is_approximate(sections), units)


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
