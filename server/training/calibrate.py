"""Choose each class's confidence threshold on the validation splits and store it with the model."""

import argparse
import json
from pathlib import Path

from metrics import Prediction, count_flags, predict_split, score_class
from samples import CLASS_INDICES

from parapet.analysis.detector import OnnxDetector

CANDIDATE_THRESHOLDS = [percent / 100 for percent in range(40, 96)]
# Above the target of 0.8, because the validation split is small.
MIN_PRECISION = 0.85
MIN_FLAG_COUNT = 10
MAX_FALSE_FLAGS_PER_PHOTO = {"ponding_water": 0.15}
DEFAULT_MAX_FALSE_FLAGS_PER_PHOTO = 0.07


def find_threshold(label: str, rendered: list[Prediction], real: list[Prediction]) -> float | None:
    """Return the lowest threshold that meets the limits on both sets, or None."""
    max_rate = MAX_FALSE_FLAGS_PER_PHOTO.get(label, DEFAULT_MAX_FALSE_FLAGS_PER_PHOTO)
    groups = [[item for item in real if item.group == name] for name in ("sound", "no_roof")]
    for threshold in CANDIDATE_THRESHOLDS:
        thresholds = {label: threshold}
        score = score_class(rendered, thresholds, label)
        rate = max(count_flags(group, thresholds) / len(group) for group in groups)
        if (
            score.precision >= MIN_PRECISION
            and score.flag_count >= MIN_FLAG_COUNT
            and rate <= max_rate
        ):
            return threshold
    return None


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    data_directory = parser.parse_args().data_directory
    detector = OnnxDetector()
    rendered = predict_split(detector, data_directory / "rendered-roofs", "validation")
    real = predict_split(detector, data_directory / "real-photos", "validation")
    thresholds = {label: find_threshold(label, rendered, real) for label in CLASS_INDICES}
    print(thresholds)
    reported = {label: threshold for label, threshold in thresholds.items() if threshold}
    detector.thresholds_path.write_text(json.dumps(reported, indent=2) + "\n")


if __name__ == "__main__":
    main()
