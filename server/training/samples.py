"""Loads data sets as samples with partial labels.

A data set is a directory with a labels.json; docs/ai-analysis.md describes the format.
"""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import cv2
import numpy as np

CLASS_INDICES = {
    "crack": 1,
    "ponding_water": 2,
    "rust": 3,
    "debris": 4,
    "blister": 5,
    "membrane_break": 8,
}
CHANNEL_NAMES = [*CLASS_INDICES, "roof"]
IGNORE_INDEX = 255
MAX_LONG_SIDE = 448


@dataclass(frozen=True)
class Source:
    """How one data set is used in training."""

    sampling_weight: float
    # Value of the roof mask for images that have no file in roof_masks/.
    default_roof_value: int = IGNORE_INDEX
    # Classes that can occur in the background without a label.
    unlabelled_classes: tuple[str, ...] = ()
    # Classes whose labels are not visible in the images.
    ignored_classes: tuple[str, ...] = ()
    # Whether compositing adds backgrounds and defects. It needs complete labels and roof masks.
    is_composited: bool = False


SOURCES = {
    "rendered-roofs": Source(0.48, is_composited=True),
    "cluttered-roofs": Source(0.07, is_composited=True),
    "licensed-roofs": Source(0.09, is_composited=True),
    "roofd-flat-roof": Source(
        0.01,
        default_roof_value=1,
        unlabelled_classes=("ponding_water",),
        ignored_classes=("blister",),
    ),
    "standing-water": Source(0.09, unlabelled_classes=("debris", "crack", "rust")),
    "road-puddles": Source(0.02, unlabelled_classes=("debris", "crack", "membrane_break")),
    "concrete-cracks": Source(0.015, default_roof_value=1),
    "pavement-cracks": Source(0.03, default_roof_value=1),
    "peeling-coatings": Source(0.02, default_roof_value=1, unlabelled_classes=("crack", "blister")),
    "leaf-litter": Source(
        0.025, default_roof_value=1, unlabelled_classes=("crack", "membrane_break")
    ),
    "taco-debris": Source(0.02, unlabelled_classes=("debris", "crack")),
    "rusted-metal": Source(0.015, unlabelled_classes=("debris", "crack", "membrane_break")),
    "corrosion": Source(0.01, unlabelled_classes=("rust", "crack", "membrane_break")),
    "scenery": Source(0.025, default_roof_value=0),
    "site-scenery": Source(0.045, default_roof_value=0),
    "surface-textures": Source(0.015, default_roof_value=1),
    # For overlays. A source needs a weight above 0 to be drawn.
    "defect-textures": Source(0.001),
}


@dataclass
class Sample:
    image: np.ndarray
    mask: np.ndarray
    roof_mask: np.ndarray
    source: Source


def read_records(directory: Path, split: str) -> list[dict[str, Any]]:
    records = json.loads((directory / "labels.json").read_text())
    return [record for record in records if record["split"] == split]


def read_mask(path: Path, size: tuple[int, int], default_value: int) -> np.ndarray:
    if not path.exists():
        return np.full(size[::-1], default_value, np.uint8)
    return cv2.resize(
        cv2.imread(str(path), cv2.IMREAD_GRAYSCALE), size, interpolation=cv2.INTER_NEAREST
    )


def load_sample(directory: Path, record: dict[str, Any]) -> Sample:
    source = SOURCES[directory.name]
    image = cv2.imread(str(directory / record["file"]), cv2.IMREAD_COLOR_RGB)
    scale = min(1, MAX_LONG_SIDE / max(image.shape))
    size = (round(image.shape[1] * scale), round(image.shape[0] * scale))
    mask_name = f"{Path(record['file']).stem}.png"
    mask = read_mask(directory / "masks" / mask_name, size, 0)
    for name in source.ignored_classes:
        mask[mask == CLASS_INDICES[name]] = IGNORE_INDEX
    return Sample(
        cv2.resize(image, size, interpolation=cv2.INTER_AREA),
        mask,
        read_mask(directory / "roof_masks" / mask_name, size, source.default_roof_value),
        source,
    )


def load_training_samples(data_directory: Path) -> dict[str, list[Sample]]:
    return {
        name: [
            load_sample(data_directory / name, record)
            for record in read_records(data_directory / name, "train")
        ]
        for name in SOURCES
    }
