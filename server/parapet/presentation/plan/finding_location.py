"""Where a finding is on the roof, in words. It stands at its first photo that has a position."""

import math
from collections import Counter
from typing import NamedTuple

from parapet.models import JsonObject
from parapet.presentation.formatting import format_distance, join_parts
from parapet.presentation.photo_stamp import MAX_PRECISE_ACCURACY_M
from parapet.presentation.plan.projection import (
    Position,
    get_photo_position,
    get_position,
    project_position,
)
from parapet.presentation.plan.sections import (
    find_section_index,
    get_landmark_title,
    get_section_letter,
    get_section_title,
)

DIRECTIONS = ("north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest")
MAX_OFFSET_ACCURACY_M = 10
MAX_OFFSET_M = 30
MIN_OFFSET_M = 1
MAX_NEAR_DISTANCE_M = 10
# At twice the accuracy, the true direction is within 30 degrees of the recorded one.
MIN_OFFSET_TO_ACCURACY_RATIO = 2


class Location(NamedTuple):
    position: Position
    accuracy_m: float  # 0 if placed by hand; infinite if unknown or simulated.


def describe_section(roof: JsonObject | None, finding: JsonObject, photos: list[JsonObject]) -> str:
    """Return the finding's section, followed by its `roofSection` text if that says more."""
    sections, text = roof["sections"] if roof else [], finding["roofSection"].strip()
    indexes_by_id = {section["id"]: index for index, section in enumerate(sections)}
    index = indexes_by_id.get(finding["roofSectionId"])
    location = _find_location(photos)
    if index is None and location and location.accuracy_m <= MAX_PRECISE_ACCURACY_M:
        index = find_section_index(sections, *location)
    if index is None:
        return text
    title = get_section_title(index, sections[index])
    letter = get_section_letter(index)
    names = (title, sections[index]["name"].strip(), letter, f"Section {letter}")
    is_repeat = text.lower() in map(str.lower, names)
    return title if is_repeat else join_parts([title, text])


def describe_landmark_offset(roof: JsonObject | None, photos: list[JsonObject], units: str) -> str:
    """Return "12 ft east of RTU-3", "Near RTU-3" or "", as far as the accuracy supports it."""
    location = _find_location(photos)
    if not roof or not location or location.accuracy_m > MAX_OFFSET_ACCURACY_M:
        return ""
    title_counts = Counter(map(get_landmark_title, roof["landmarks"]))
    offsets_by_title = {
        title: project_position(location.position, get_position(landmark))
        for landmark in roof["landmarks"]
        if title_counts[title := get_landmark_title(landmark)] == 1
    }
    if not offsets_by_title:
        return ""
    title, offset = min(offsets_by_title.items(), key=lambda entry: abs(entry[1]))
    min_offset_m = max(MIN_OFFSET_M, MIN_OFFSET_TO_ACCURACY_RATIO * location.accuracy_m)
    if min_offset_m <= abs(offset) <= MAX_OFFSET_M:
        bearing_deg = math.degrees(math.atan2(offset.real, offset.imag))
        direction = DIRECTIONS[math.floor(bearing_deg / 45 + 0.5) % len(DIRECTIONS)]
        return f"{format_distance(abs(offset), units)} {direction} of {title}"
    return f"Near {title}" if abs(offset) <= MAX_NEAR_DISTANCE_M else ""


def _find_location(photos: list[JsonObject]) -> Location | None:
    for photo in photos:
        if position := get_photo_position(photo):
            if photo["planLat"] is not None:
                return Location(position, 0)
            is_unknown = photo["accuracyM"] is None or photo["isLocationMocked"]
            return Location(position, math.inf if is_unknown else photo["accuracyM"])
    return None
