"""Geometry of photo markup. Coordinates grow right and down from the upright image's corner."""

import math

from parapet.models import JsonObject

Point = tuple[float, float]

# Fractions of the image's long side.
STROKE_WIDTH_RATIO = 0.008
FONT_SIZE_RATIO = 0.04
ARROW_HEAD_RATIO = 0.045

ARROW_HEAD_ANGLE = math.radians(30)
ELLIPSE_SEGMENT_COUNT = 120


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
    radius_x = (opposite_corner[0] - corner[0]) / 2
    radius_y = (opposite_corner[1] - corner[1]) / 2
    step = math.tau / ELLIPSE_SEGMENT_COUNT
    return [
        (
            corner[0] + radius_x * (1 + math.cos(index * step)),
            corner[1] + radius_y * (1 + math.sin(index * step)),
        )
        for index in range(ELLIPSE_SEGMENT_COUNT + 1)
    ]
