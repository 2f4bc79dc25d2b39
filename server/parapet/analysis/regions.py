"""Converts the network's probability maps to a few rectangular regions."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import NamedTuple

import cv2
import numpy as np

MAX_DETECTIONS_PER_PHOTO = 3
CELL_PROBABILITY_THRESHOLD = 0.1
# A region ends where the probability falls below this fraction of its peak.
MIN_PEAK_FRACTION = 0.5
MIN_ROOF_PROBABILITY = 0.5
# Cells of one class that are at most this many cells apart belong to one region.
MERGE_DISTANCE_CELLS = 9
# A region of this many cells has half the confidence of a large one; a 4:3 photo has 96 x 72 cells.
# Small ponds are often confused with repair patches.
HALF_CONFIDENCE_CELL_COUNTS = {"ponding_water": 30}
DEFAULT_HALF_CONFIDENCE_CELL_COUNT = 4
MAX_SAME_CLASS_OVERLAP = 0.5


class Region(NamedTuple):
    """A rectangle in fractions of the upright photo; (x, y) is its top left corner."""

    x: float
    y: float
    w: float
    h: float

    @property
    def area(self) -> float:
        return self.w * self.h

    def calculate_intersection_area(self, other: "Region") -> float:
        width = min(self.x + self.w, other.x + other.w) - max(self.x, other.x)
        height = min(self.y + self.h, other.y + other.h) - max(self.y, other.y)
        return max(width, 0) * max(height, 0)


@dataclass(frozen=True)
class Detection:
    label: str
    confidence: float
    region: Region


def find_candidates(probabilities: Mapping[str, np.ndarray]) -> list[Detection]:
    """Return every region on the roof. probabilities has one map per class and one for "roof"."""
    return [
        detection
        for label, class_map in probabilities.items()
        if label != "roof"
        for detection in _find_class_candidates(label, class_map, probabilities["roof"])
    ]


def select_detections(
    candidates: Iterable[Detection], thresholds: Mapping[str, float]
) -> list[Detection]:
    """Keep the most confident candidates. A class that is absent from thresholds is dropped."""
    selected: list[Detection] = []
    for candidate in sorted(candidates, key=lambda detection: -detection.confidence):
        is_confident = candidate.confidence >= thresholds.get(candidate.label, np.inf)
        if is_confident and not any(_is_duplicate(candidate, other) for other in selected):
            selected.append(candidate)
    return selected[:MAX_DETECTIONS_PER_PHOTO]


def _find_class_candidates(
    label: str, class_map: np.ndarray, roof_map: np.ndarray
) -> Iterable[Detection]:
    is_positive = (class_map >= CELL_PROBABILITY_THRESHOLD) & (roof_map >= MIN_ROOF_PROBABILITY)
    kernel = np.ones((MERGE_DISTANCE_CELLS, MERGE_DISTANCE_CELLS), np.uint8)
    component_count, components = cv2.connectedComponents(
        cv2.dilate(is_positive.astype(np.uint8), kernel)
    )
    # Reflected scenery lowers the roof probability of water, which is no reason to doubt it.
    confidence_map = class_map if label == "ponding_water" else class_map * roof_map
    row_count, column_count = class_map.shape
    for component_index in range(1, component_count):
        is_member = (components == component_index) & is_positive
        is_member &= class_map >= MIN_PEAK_FRACTION * class_map[is_member].max()
        x, y, width, height = cv2.boundingRect(is_member.astype(np.uint8))
        region = Region(x / column_count, y / row_count, width / column_count, height / row_count)
        yield Detection(label, _calculate_confidence(label, confidence_map[is_member]), region)


def _calculate_confidence(label: str, cell_probabilities: np.ndarray) -> float:
    added_cell_count = HALF_CONFIDENCE_CELL_COUNTS.get(label, DEFAULT_HALF_CONFIDENCE_CELL_COUNT)
    return float(cell_probabilities.sum() / (cell_probabilities.size + added_cell_count))


def _is_duplicate(first: Detection, second: Detection) -> bool:
    shared_area = first.region.calculate_intersection_area(second.region)
    smaller_area = min(first.region.area, second.region.area)
    return first.label == second.label and shared_area > MAX_SAME_CLASS_OVERLAP * smaller_area
