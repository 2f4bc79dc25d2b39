"""Print the bundled model's accuracy, with rendered and real photos apart."""

import argparse
from collections.abc import Mapping
from pathlib import Path

from metrics import (
    Prediction,
    count_correctly_flagged_photos,
    count_flags,
    predict_split,
    score_class,
)
from PIL import Image, ImageDraw

from parapet.analysis.detector import OnnxDetector
from parapet.analysis.regions import select_detections

LABELS_BY_PUBLIC_SET = {"concrete-cracks": "crack", "taco-debris": "debris"}


def print_class_score(
    predictions: list[Prediction], thresholds: Mapping[str, float], label: str
) -> None:
    score = score_class(predictions, thresholds, label)
    strict_score = score_class(predictions, thresholds, label, is_strict=True)
    print(
        f"  {label}: precision {score.precision:.2f} of {score.flag_count} flags, "
        f"recall {score.recall:.2f} of {score.expected_count} regions; "
        f"by IoU {strict_score.precision:.2f} and {strict_score.recall:.2f}"
    )


def print_real_scores(predictions: list[Prediction], thresholds: Mapping[str, float]) -> None:
    for name in ("sound", "no_roof", "defective"):
        group = [prediction for prediction in predictions if prediction.group == name]
        flag_count = count_flags(group, thresholds)
        rate = flag_count / len(group)
        print(f"  {name}: {flag_count} flags on {len(group)} photos, {rate:.2f} a photo")
    correct_count = count_correctly_flagged_photos(predictions, thresholds)
    print(f"  defective photos with a correct flag: {correct_count}")
    for label in thresholds:
        print_class_score(predictions, thresholds, label)


def draw_flags(prediction: Prediction, thresholds: Mapping[str, float]) -> Image.Image:
    image = Image.open(prediction.path).convert("RGB")
    draw = ImageDraw.Draw(image)
    for flag in select_detections(prediction.candidates, thresholds):
        x, y, w, h = flag.region
        box = (x * image.width, y * image.height, (x + w) * image.width, (y + h) * image.height)
        draw.rectangle(box, outline="magenta", width=5)
        draw.text(box[:2], f" {flag.label} {flag.confidence:.2f}", "magenta", font_size=36)
    return image


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("--split", choices=["validation", "test"], default="test")
    parser.add_argument(
        "--output-directory", type=Path, help="receives the real photos with their flags"
    )
    arguments = parser.parse_args()
    detector = OnnxDetector()

    def predict_data_set(name: str) -> list[Prediction]:
        print(name)
        return predict_split(detector, arguments.data_directory / name, arguments.split)

    rendered = predict_data_set("rendered-roofs")
    for label in detector.thresholds:
        print_class_score(rendered, detector.thresholds, label)
    for name, label in LABELS_BY_PUBLIC_SET.items():
        print_class_score(predict_data_set(name), detector.thresholds, label)
    real = predict_data_set("real-photos")
    print_real_scores(real, detector.thresholds)
    if arguments.output_directory:
        arguments.output_directory.mkdir(parents=True, exist_ok=True)
        for prediction in real:
            image = draw_flags(prediction, detector.thresholds)
            image.save(arguments.output_directory / prediction.path.name)


if __name__ == "__main__":
    main()
