"""The geometry of the report page's SVG drawings: the plan, and the marks over a photo."""

import math
from typing import NamedTuple

from parapet.models import JsonObject
from parapet.presentation import markup
from parapet.presentation.content.blocks import Photo, Plan
from parapet.presentation.photo_rotation import get_rotated_markup, get_rotated_size, rotate_region
from parapet.presentation.plan.drawing import AREA_PER_PIN, calculate_plan_height, lay_out_plan
from parapet.presentation.plan.shapes import Shape

MIN_PLAN_WIDTH = 288
MAX_PLAN_HEIGHT_RATIO = 1.1
OVERLAY_SIZE = 1000


class PlanDrawing(NamedTuple):
    width: int
    height: int
    shapes: list[Shape]


class PhotoOverlay(NamedTuple):
    width: float
    height: float
    stroke_width: float
    paths: list[tuple[str, str]]  # The colour and the path data.
    texts: list[tuple[str, markup.TextLayout]]
    region: JsonObject | None


def draw_plan(plan: Plan, units: str) -> PlanDrawing:
    """A plan with many pins is wider than its card, and scrolls."""
    width = max(MIN_PLAN_WIDTH, round(math.sqrt(1.5 * AREA_PER_PIN * len(plan.pins))))
    height = round(min(calculate_plan_height(plan, width), MAX_PLAN_HEIGHT_RATIO * width))
    return PlanDrawing(width, height, lay_out_plan(plan, width, height, units))


def build_photo_overlay(photo: Photo) -> PhotoOverlay | None:
    """Return None for a photo without markup or an AI region."""
    record = photo.record
    if not record or not (record["markup"] or photo.region):
        return None
    pixel_size = get_rotated_size(record)
    width, height = (OVERLAY_SIZE * side / max(pixel_size) for side in pixel_size)
    paths, texts = [], []
    for shape in get_rotated_markup(record):
        if shape["type"] == "text":
            texts.append((shape["color"], markup.lay_out_text(shape, width, height)))
        else:
            path_data = "".join(
                "M" + " ".join(f"{x:.1f},{y:.1f}" for x, y in polyline)
                for polyline in markup.build_polylines(shape, width, height)
            )
            paths.append((shape["color"], path_data))
    region = rotate_region(photo.region, record["rotationDeg"]) if photo.region else None
    return PhotoOverlay(
        width, height, markup.STROKE_WIDTH_RATIO * OVERLAY_SIZE, paths, texts, region
    )
