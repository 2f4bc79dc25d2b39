"""Derives labels.json from the class masks of a rendered data set."""

import json

import cv2
import numpy as np
from geometry import BLISTER, CRACK, DEBRIS, MEMBRANE_BREAK, PONDING_WATER, RUST

CLASS_NAMES = {
    CRACK: "crack",
    PONDING_WATER: "ponding_water",
    RUST: "rust",
    DEBRIS: "debris",
    BLISTER: "blister",
    MEMBRANE_BREAK: "membrane_break",
}


def extract_boxes(mask):
    """Return normalised boxes of connected components (9x9 closing, at least 16 pixels)."""
    boxes = []
    for class_index, label in CLASS_NAMES.items():
        closed = cv2.morphologyEx(
            (mask == class_index).astype(np.uint8), cv2.MORPH_CLOSE, np.ones((9, 9), np.uint8)
        )
        for statistics in cv2.connectedComponentsWithStats(closed)[2][1:]:
            if statistics[cv2.CC_STAT_AREA] >= 16:
                boxes.append(
                    {
                        "label": label,
                        **dict(
                            zip(
                                "xywh",
                                (statistics[:4] / (mask.shape[::-1] * 2)).round(4).tolist(),
                                strict=False,
                            )
                        ),
                    }
                )
    return boxes


def write_labels(output_directory):
    records = []
    for path in sorted((output_directory / "masks").glob("*.png")):
        mask, scene_index = (
            cv2.imread(str(path), cv2.IMREAD_GRAYSCALE),
            int(path.stem.split("-")[0]),
        )
        split = {5: "validation", 6: "test"}.get(scene_index % 7, "train")
        records.append(
            {
                "file": f"images/{path.stem}.jpg",
                "width": mask.shape[1],
                "height": mask.shape[0],
                "boxes": extract_boxes(mask),
                "mask": f"masks/{path.name}",
                "split": split,
                "group": f"scene_{scene_index}",
            }
        )
    (output_directory / "labels.json").write_text(json.dumps(records))
