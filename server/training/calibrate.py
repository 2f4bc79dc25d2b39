"""Choose each class's confidence threshold on the validation splits and store it with the model."""

import argparse
import json
from pathlib import Path

from metrics import Prediction, count_flags, predict_split, score_class
from samples import CLASS_INDICES

from parapet.analysis.detector import OnnxDetector

# On real roofs, debris flags below 40% are nearly all tools, people and stains.
MIN_THRESHOLD_PERCENTS = {"debris": 40}
DEFAULT_MIN_THRESHOLD_PERCENT = 25
# The limits are stricter than their targets, 0.8 and 0.5, because the validation splits are small.
# Thin defects need the widest margin: how many sound lines resemble them varies between scenes.
MIN_PRECISIONS = {"crack": 0.92, "membrane_break": 0.92}
DEFAULT_MIN_PRECISION = 0.85
MAX_FALSE_FLAGS_PER_PHOTO = 0.35


def find_precise_threshold(label: str, rendered: list[Prediction]) -> float | None:
    """Return the lowest threshold at which label reaches its minimum precision, or None."""
    min_precision = MIN_PRECISIONS.get(label, DEFAULT_MIN_PRECISION)
    for percent in range(MIN_THRESHOLD_PERCENTS.get(label, DEFAULT_MIN_THRESHOLD_PERCENT), 100):
        if score_class(rendered, {label: percent / 100}, label).precision >= min_precision:
            return percent / 100
    return None


def limit_false_flags(thresholds: dict[str, float], negatives: list[Prediction]) -> None:
    """Raise the threshold of the class with the most flags until negatives meet the limit."""
    while count_flags(negatives, thresholds) > MAX_FALSE_FLAGS_PER_PHOTO * len(negatives):
        label = max(thresholds, key=lambda name: count_flags(negatives, {name: thresholds[name]}))
        thresholds[label] = round(thresholds[label] + 0.01, 2)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    data_directory = parser.parse_args().data_directory
    detector = OnnxDetector()
    rendered = predict_split(detector, data_directory / "rendered-roofs", "validation")
    real = predict_split(detector, data_directory / "real-photos", "validation")
    thresholds = {
        label: threshold
        for label in CLASS_INDICES
        if (threshold := find_precise_threshold(label, rendered))
    }
    for group in ("sound", "no_roof"):
        limit_false_flags(thresholds, [item for item in real if item.group == group])
    print(thresholds)
    detector.thresholds_path.write_text(json.dumps(thresholds, indent=2) + "\n")


if __name__ == "__main__":
    main()
