"""Runs the server's detector over a data set and scores its regions."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

from samples import read_records

from parapet.analysis.detector import OnnxDetector
from parapet.analysis.regions import Detection, Region, find_candidates, select_detections

MIN_OVERLAP = 0.3


@dataclass(frozen=True)
class Prediction:
    """The candidates of one photo, before thresholds, beside its labelled regions."""

    path: Path
    group: str | None
    candidates: list[Detection]
    expected: list[Detection]


@dataclass(frozen=True)
class ClassScore:
    flag_count: int
    expected_count: int
    precision: float
    recall: float


def predict_split(detector: OnnxDetector, directory: Path, split: str) -> list[Prediction]:
    predictions = []
    for record in read_records(directory, split):
        path = directory / record["file"]
        candidates = find_candidates(detector.predict_probabilities(path))
        expected = [
            Detection(box["label"], 1, Region(box["x"], box["y"], box["w"], box["h"]))
            for box in record["boxes"]
        ]
        predictions.append(Prediction(path, record.get("group"), candidates, expected))
    return predictions


def is_matched(detection: Detection, others: list[Detection], is_strict: bool = False) -> bool:
    """Test whether regions of the same class in others cover MIN_OVERLAP of detection.

    With is_strict, one of them must reach an intersection over union of MIN_OVERLAP.
    """
    region = detection.region
    overlaps = [
        (region.calculate_intersection_area(other.region), other.region.area)
        for other in others
        if other.label == detection.label
    ]
    if is_strict:
        return any(
            shared >= MIN_OVERLAP * (region.area + area - shared) for shared, area in overlaps
        )
    return sum(shared for shared, _ in overlaps) >= MIN_OVERLAP * region.area


def score_class(
    predictions: list[Prediction],
    thresholds: Mapping[str, float],
    label: str,
    is_strict: bool = False,
) -> ClassScore:
    flag_matches, expected_matches = [], []
    for prediction in predictions:
        flags, expected = select_detections(prediction.candidates, thresholds), prediction.expected
        flag_matches += [
            is_matched(item, expected, is_strict) for item in flags if item.label == label
        ]
        expected_matches += [
            is_matched(item, flags, is_strict) for item in expected if item.label == label
        ]
    return ClassScore(
        len(flag_matches),
        len(expected_matches),
        sum(flag_matches) / max(1, len(flag_matches)),
        sum(expected_matches) / max(1, len(expected_matches)),
    )


def count_flags(predictions: list[Prediction], thresholds: Mapping[str, float]) -> int:
    return sum(len(select_detections(item.candidates, thresholds)) for item in predictions)


def count_correctly_flagged_photos(
    predictions: list[Prediction], thresholds: Mapping[str, float]
) -> int:
    return sum(
        any(
            is_matched(flag, item.expected)
            for flag in select_detections(item.candidates, thresholds)
        )
        for item in predictions
    )
