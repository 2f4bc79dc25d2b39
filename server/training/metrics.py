"""Runs the server's detector over labelled photos and scores its flags."""

from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from statistics import median
from typing import Any

import numpy as np

from parapet.analysis.detector import OnnxDetector
from parapet.analysis.regions import (
    UNCLASSIFIED_LABEL,
    Candidate,
    Detection,
    Region,
    find_candidates,
)

MIN_COVERAGE = 0.3
COVERAGE_GRID_SIZE = 100
LARGE_FLAG_AREA = 0.5


@dataclass(frozen=True)
class Prediction:
    """The candidates of one photo, before thresholds, beside its labelled boxes."""

    path: Path
    candidates: list[Candidate]
    boxes: list[dict[str, Any]]  # Empty for a sound roof.

    def is_on_defect(self, region: Region, label: str | None = None) -> bool:
        """Test whether the union of the boxes, or of those with label, covers enough of region."""
        offsets = (np.arange(COVERAGE_GRID_SIZE) + 0.5) / COVERAGE_GRID_SIZE
        xs, ys = np.meshgrid(region.x + region.w * offsets, region.y + region.h * offsets)
        is_covered = np.zeros(xs.shape, bool)
        for box in self.boxes:
            if label in (None, box["label"]):
                is_in_columns = (box["x"] <= xs) & (xs < box["x"] + box["w"])
                is_covered |= is_in_columns & (box["y"] <= ys) & (ys < box["y"] + box["h"])
        return bool(is_covered.mean() >= MIN_COVERAGE)


FlaggedPhoto = tuple[Prediction, list[Detection]]


def predict_photo(detector: OnnxDetector, path: Path, boxes: list[dict[str, Any]]) -> Prediction:
    return Prediction(path, find_candidates(detector.predict_probabilities(path)), boxes)


def print_scores(photos: list[FlaggedPhoto]) -> None:
    defective = [(photo, flags) for photo, flags in photos if photo.boxes]
    flagged = [(photo, flag) for photo, flags in defective for flag in flags]
    _print_share(
        "Defective photos with a flag on a defect",
        (any(photo.is_on_defect(flag.region) for flag in flags) for photo, flags in defective),
    )
    _print_share(
        "Flags on those photos that lie on a defect",
        (photo.is_on_defect(flag.region) for photo, flag in flagged),
    )
    _print_share(
        "Flags on those photos over half of the photo",
        (flag.region.area > LARGE_FLAG_AREA for _, flag in flagged),
    )
    print(f"  Median flag area: {median(flag.region.area for _, flag in flagged):.2f}")
    _print_share(
        "Flags per sound photo", (len(flags) for photo, flags in photos if not photo.boxes)
    )
    _print_share(
        "Named flags with the right name",
        (
            photo.is_on_defect(flag.region, flag.label)
            for photo, flags in photos
            for flag in flags
            if flag.label != UNCLASSIFIED_LABEL
        ),
    )
    _print_share(
        "Flags on a defect with its class among the likely ones",
        (
            any(photo.is_on_defect(flag.region, label) for label in flag.likely_labels)
            for photo, flag in flagged
            if photo.is_on_defect(flag.region)
        ),
    )


def _print_share(title: str, values: Iterable[int]) -> None:
    counts = list(values)
    print(f"  {title}: {sum(counts)} / {len(counts)} = {sum(counts) / max(1, len(counts)):.2f}")
