"""Geometry of photo markup. Coordinates grow right and down from the upright image's corner."""

import math
from typing import NamedTuple

from parapet.models import JsonObject
from parapet.presentation.fonts import BOLD_FONT, get_text_width_em, to_printable_line

Point = tuple[float, float]

# Fractions of the image's long side.
STROKE_WIDTH_RATIO = 0.008
FONT_SIZE_RATIO = 0.04
ARROW_HEAD_RATIO = 0.045

ARROW_HEAD_ANGLE = math.radians(30)
ELLIPSE_SEGMENT_COUNT = 120
# An ellipse's short axis is at least this fraction of its long one.
MIN_ELLIPSE_AXIS_RATIO = 0.25


class TextLayout(NamedTuple):
    text: str
    x: float
    y: float  # The baseline.
    font_size: float


def lay_out_text(shape: JsonObject, width: float, height: float) -> TextLayout:
    """Move a text `shape`, and shrink it if it is wider than the image, so that none is cut off."""
    text = to_printable_line(shape["text"])
    x, y = scale_points(shape, width, height)[0]
    margin = min(STROKE_WIDTH_RATIO * max(width, height), width / 4)
    width_em = max(get_text_width_em(text, BOLD_FONT), 1)
    font_size = min(FONT_SIZE_RATIO * max(width, height), (width - 2 * margin) / width_em)
    return TextLayout(
        text,
        max(margin, min(x, width - margin - width_em * font_size)),
        min(max(y, font_size), height - font_size / 3),
        font_size,
    )


def scale_points(shape: JsonObject, width: float, height: float) -> list[Point]:
    return [(x * width, y * height) for x, y in shape["points"]]


def build_polylines(shape: JsonObject, width: float, height: float) -> list[list[Point]]:
    """Return the strokes of an arrow, circle or freehand `shape` on an image of the given size."""
    points = scale_points(shape, width, height)
    if shape["type"] == "arrow":
        return _build_arrow(points[0], points[-1], ARROW_HEAD_RATIO * max(width, height))
    if shape["type"] == "circle":
        return [_build_ellipse(points[0], points[-1])]
    # The repeated end point makes a single tap a visible dot.
    return [[*points, points[-1]]]


def _build_arrow(tail: Point, head: Point, head_length: float) -> list[list[Point]]:
    shaft_angle = math.atan2(tail[1] - head[1], tail[0] - head[0])
    left, right = (
        (head[0] + head_length * math.cos(angle), head[1] + head_length * math.sin(angle))
        for angle in (shaft_angle - ARROW_HEAD_ANGLE, shaft_angle + ARROW_HEAD_ANGLE)
    )
    return [[tail, head], [left, head, right]]


def _build_ellipse(corner: Point, opposite_corner: Point) -> list[Point]:
    """Widen a flat box, so that a level or upright drag does not draw a line."""
    width, height = abs(opposite_corner[0] - corner[0]), abs(opposite_corner[1] - corner[1])
    min_axis = MIN_ELLIPSE_AXIS_RATIO * max(width, height)
    radius_x, radius_y = max(width, min_axis) / 2, max(height, min_axis) / 2
    step = math.tau / ELLIPSE_SEGMENT_COUNT
    return [
        (
            (corner[0] + opposite_corner[0]) / 2 + radius_x * math.cos(index * step),
            (corner[1] + opposite_corner[1]) / 2 + radius_y * math.sin(index * step),
        )
        for index in range(ELLIPSE_SEGMENT_COUNT + 1)
    ]
