"""The seed's photo files, and markup that matches what they show."""

import io

from PIL import Image

from parapet.models import JsonObject
from tests.support.samples import DEMO_PHOTO_DIRECTORY

Crop = tuple[float, float, float, float]  # Left, top, right and bottom, from 0 to 1.

SURVEY_CROPS: list[Crop] = [
    (0.45, 0.15, 1, 0.7),
    (0, 0.45, 0.55, 1),
    (0.2, 0.22, 0.7, 0.72),
    (0.5, 0.42, 1, 0.92),
    (0, 0.1, 0.55, 0.65),
    (0.25, 0.5, 0.75, 1),
    (0.3, 0.25, 1, 0.95),
    (0, 0.25, 0.7, 0.95),
    (0.15, 0.05, 0.85, 0.75),
]


def render_demo_photo(name: str, crop: Crop | None, photo_id: str) -> bytes:
    """`photo_id` is stored as a JPEG comment, so that every file has its own SHA-256."""
    output = io.BytesIO()
    with Image.open(DEMO_PHOTO_DIRECTORY / f"{name}.jpg") as image:
        left, top, right, bottom = crop or (0, 0, 1, 1)
        box = (left * image.width, top * image.height, right * image.width, bottom * image.height)
        image.crop(box).save(output, "JPEG", quality=85, comment=photo_id)
    return output.getvalue()


def _build_shape(shape_type: str, *points: list[float], **fields: str) -> JsonObject:
    return {"type": shape_type, "color": "#FBBF24", "points": list(points), **fields}


MARKUP = {
    "open-lap-1": [
        _build_shape("circle", [0.12, 0.34], [0.8, 0.79]),
        _build_shape("arrow", [0.82, 0.27], [0.62, 0.48]),
        _build_shape("text", [0.74, 0.24], text="6 ft open"),
    ],
    "pipe-boot": [_build_shape("arrow", [0.88, 0.4], [0.62, 0.55], color="#EF4444")],
    "puncture": [_build_shape("circle", [0.39, 0.35], [0.63, 0.66], color="#EF4444")],
    "fishmouth": [_build_shape("arrow", [0.7, 0.82], [0.56, 0.58])],
    "split": [
        _build_shape("freehand", [0.2, 0.76], [0.36, 0.72], [0.52, 0.66], [0.68, 0.59], [0.8, 0.5]),
        _build_shape("text", [0.54, 0.76], text="3 ft"),
    ],
}
