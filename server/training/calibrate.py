"""Choose the detector's thresholds on real roofs, and print their cross-validated accuracy."""

import argparse
import hashlib
import json
from dataclasses import asdict
from pathlib import Path

from metrics import FlaggedPhoto, Prediction, predict_photo, print_scores
from PIL import ImageDraw

from parapet.analysis.detector import OnnxDetector
from parapet.analysis.regions import Thresholds, select_detections
from parapet.services.media.images import open_upright_image

MANIFEST_PATH = Path(__file__).with_name("real_roofs.json")
SCORE_STEPS = [percent / 100 for percent in range(1, 100)]
# Both limits leave a margin for photos from other sources.
MAX_FLAGS_PER_SOUND_PHOTO = 0.45
MIN_NAME_PRECISION = 0.7
# A name that is right on a few photos, or on one contractor's, is not shown to be reliable.
MIN_NAMED_FLAG_COUNT = 8
MIN_NAMED_REPOSITORY_COUNT = 3
DRAWING_LONG_SIDE_PX = 800

PredictionsByRepository = dict[str, list[Prediction]]


def predict_manifest(detector: OnnxDetector, photo_directory: Path) -> PredictionsByRepository:
    paths_by_hash = {
        hashlib.sha256(path.read_bytes()).hexdigest(): path
        for path in photo_directory.rglob("*")
        if path.is_file()
    }
    predictions: PredictionsByRepository = {}
    for case in json.loads(MANIFEST_PATH.read_text())["cases"]:
        if case["sha256"] not in paths_by_hash:
            raise SystemExit(f"photo_directory lacks {case['path']} of {case['repo']}")
        prediction = predict_photo(detector, paths_by_hash[case["sha256"]], case["boxes"])
        predictions.setdefault(case["repo"], []).append(prediction)
    return predictions


def find_min_damage_score(predictions: PredictionsByRepository) -> float:
    sound = [photo for photos in predictions.values() for photo in photos if not photo.boxes]
    scores = [candidate.damage_score for photo in sound for candidate in photo.candidates]
    return next(
        step
        for step in SCORE_STEPS
        if sum(score >= step for score in scores) <= MAX_FLAGS_PER_SOUND_PHOTO * len(sound)
    )


def find_min_class_score(
    predictions: PredictionsByRepository, min_damage_score: float, label: str
) -> float | None:
    """Return the lowest score from which label is a reliable name, or None."""
    flags = [
        (candidate.class_scores[label], repository, photo.is_on_defect(candidate.region, label))
        for repository, photos in predictions.items()
        for photo in photos
        for candidate in photo.candidates
        if candidate.damage_score >= min_damage_score and candidate.ranked_labels[0] == label
    ]
    for step in SCORE_STEPS:
        named = [(repository, is_right) for score, repository, is_right in flags if score >= step]
        right_repositories = [repository for repository, is_right in named if is_right]
        if (
            len(named) >= MIN_NAMED_FLAG_COUNT
            and len(set(right_repositories)) >= MIN_NAMED_REPOSITORY_COUNT
            and len(right_repositories) >= MIN_NAME_PRECISION * len(named)
        ):
            return step
    return None


def fit_thresholds(predictions: PredictionsByRepository) -> Thresholds:
    min_damage_score = find_min_damage_score(predictions)
    labels = {
        candidate.ranked_labels[0]
        for photos in predictions.values()
        for photo in photos
        for candidate in photo.candidates
    }
    min_class_scores = {
        label: score
        for label in sorted(labels)
        if (score := find_min_class_score(predictions, min_damage_score, label))
    }
    return Thresholds(min_damage_score, min_class_scores)


def flag_out_of_fold(predictions: PredictionsByRepository) -> list[FlaggedPhoto]:
    """Flag each repository's photos with thresholds that were fitted to all other repositories."""
    flagged_photos = []
    for repository, photos in predictions.items():
        other_predictions = {key: value for key, value in predictions.items() if key != repository}
        thresholds = fit_thresholds(other_predictions)
        flagged_photos += [
            (photo, select_detections(photo.candidates, thresholds)) for photo in photos
        ]
    return flagged_photos


def draw_flags(flagged_photos: list[FlaggedPhoto], output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    for index, (photo, flags) in enumerate(flagged_photos):
        image = open_upright_image(photo.path, DRAWING_LONG_SIDE_PX)
        draw = ImageDraw.Draw(image)
        for flag in flags:
            x, y, w, h = flag.region
            box = (x * image.width, y * image.height, (x + w) * image.width, (y + h) * image.height)
            draw.rectangle(box, outline="magenta", width=5)
            draw.text(box[:2], f" {flag.label} {flag.confidence:.2f}", "magenta", font_size=24)
        image.save(output_directory / f"{'defective' if photo.boxes else 'sound'}-{index}.jpg")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_directory", type=Path, help="holds the manifest's photos")
    parser.add_argument("--output-directory", type=Path, help="receives the flagged photos")
    arguments = parser.parse_args()
    detector = OnnxDetector()
    predictions = predict_manifest(detector, arguments.photo_directory)

    flagged_photos = flag_out_of_fold(predictions)
    print("Out of fold")
    print_scores(flagged_photos)
    if arguments.output_directory:
        draw_flags(flagged_photos, arguments.output_directory)

    thresholds = fit_thresholds(predictions)
    print(thresholds)
    detector.thresholds_path.write_text(json.dumps(asdict(thresholds), indent=2) + "\n")


if __name__ == "__main__":
    main()
