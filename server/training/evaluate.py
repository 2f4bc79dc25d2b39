"""Print the accuracy of the bundled model and thresholds on one split of a data set."""

import argparse
from pathlib import Path

from metrics import predict_photo, print_scores
from samples import read_records

from parapet.analysis.detector import OnnxDetector
from parapet.analysis.regions import select_detections


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("directory", type=Path, help="a data set, such as rendered-roofs")
    parser.add_argument("--split", choices=["validation", "test"], default="test")
    arguments = parser.parse_args()
    detector = OnnxDetector()
    photos = [
        predict_photo(detector, arguments.directory / record["file"], record["boxes"])
        for record in read_records(arguments.directory, arguments.split)
    ]
    print_scores(
        [(photo, select_detections(photo.candidates, detector.thresholds)) for photo in photos]
    )


if __name__ == "__main__":
    main()
