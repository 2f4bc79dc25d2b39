"""Converts the network's probability maps to a few flagged rectangles.

Whether an area is damaged is decided from all classes together, because on real roofs the network
locates damage far more reliably than it classifies it.
"""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from typing import NamedTuple

import cv2
import numpy as np

UNCLASSIFIED_LABEL = "unclassified"
MAX_DETECTIONS_PER_PHOTO = 3
LIKELY_LABEL_COUNT = 3
MIN_ROOF_PROBABILITY = 0.5
# Smoothing joins the fragments of one area and suppresses specks. A 4:3 photo has 128 x 96 cells.
SMOOTHING_SIGMA_CELLS = 3
MIN_PEAK_SCORE = 0.03
# A region ends where the damage score falls below this fraction of its peak.
MIN_PEAK_FRACTION = 0.6
MAX_OVERLAP = 0.5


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
class Candidate:
    damage_score: float
    region: Region
    class_scores: Mapping[str, float]  # Each class's mean probability within the area.

    @property
    def ranked_labels(self) -> list[str]:
        return sorted(self.class_scores, key=lambda label: -self.class_scores[label])


@dataclass(frozen=True)
class Thresholds:
    min_damage_score: float
    min_class_scores: Mapping[str, float]  # A class that is absent is never named.


@dataclass(frozen=True)
class Detection:
    label: str
    confidence: float
    region: Region
    likely_labels: list[str]


def find_candidates(probabilities: Mapping[str, np.ndarray]) -> list[Candidate]:
    """Return the most damaged areas of the roof, highest score first, one candidate for each.

    probabilities has one map per class and one for "roof".
    """
    class_maps = {label: values for label, values in probabilities.items() if label != "roof"}
    score_map = _calculate_damage_scores(class_maps, probabilities["roof"])
    candidates: list[Candidate] = []
    for is_member in _find_peak_areas(score_map):
        region = _get_bounding_region(is_member)
        if any(_is_same_area(region, other.region) for other in candidates):
            continue
        class_scores = {
            label: float(values[is_member].mean()) for label, values in class_maps.items()
        }
        candidates.append(Candidate(float(score_map[is_member].max()), region, class_scores))
        if len(candidates) == MAX_DETECTIONS_PER_PHOTO:
            break
    return candidates


def select_detections(candidates: list[Candidate], thresholds: Thresholds) -> list[Detection]:
    return [
        Detection(
            label=_choose_label(candidate, thresholds),
            confidence=candidate.damage_score,
            region=candidate.region,
            likely_labels=candidate.ranked_labels[:LIKELY_LABEL_COUNT],
        )
        for candidate in candidates
        if candidate.damage_score >= thresholds.min_damage_score
    ]


def _calculate_damage_scores(
    class_maps: Mapping[str, np.ndarray], roof_map: np.ndarray
) -> np.ndarray:
    """Return the smoothed probability that a cell is on the roof and belongs to any class."""
    any_class_map = 1 - np.prod([1 - values for values in class_maps.values()], axis=0)
    score_map = np.where(roof_map >= MIN_ROOF_PROBABILITY, any_class_map * roof_map, 0)
    return cv2.GaussianBlur(score_map, (0, 0), SMOOTHING_SIGMA_CELLS)


def _find_peak_areas(score_map: np.ndarray) -> Iterator[np.ndarray]:
    """Yield a mask around each local maximum whose area holds no higher one, highest first."""
    is_peak = score_map == cv2.dilate(score_map, np.ones((5, 5), np.uint8))
    is_peak &= score_map >= MIN_PEAK_SCORE
    is_visited = np.zeros(score_map.shape, bool)
    for peak in sorted(map(tuple, np.argwhere(is_peak)), key=lambda cell: -score_map[cell]):
        if is_visited[peak]:
            continue
        is_high = score_map >= MIN_PEAK_FRACTION * score_map[peak]
        _, components = cv2.connectedComponents(is_high.astype(np.uint8))
        is_member = components == components[peak]
        if not is_visited[is_member].any():
            yield is_member
        is_visited |= is_member


def _get_bounding_region(is_member: np.ndarray) -> Region:
    row_count, column_count = is_member.shape
    x, y, width, height = cv2.boundingRect(is_member.astype(np.uint8))
    return Region(x / column_count, y / row_count, width / column_count, height / row_count)


def _is_same_area(first: Region, second: Region) -> bool:
    return first.calculate_intersection_area(second) > MAX_OVERLAP * min(first.area, second.area)


def _choose_label(candidate: Candidate, thresholds: Thresholds) -> str:
    label = candidate.ranked_labels[0]
    is_reliable = candidate.class_scores[label] >= thresholds.min_class_scores.get(label, np.inf)
    return label if is_reliable else UNCLASSIFIED_LABEL
