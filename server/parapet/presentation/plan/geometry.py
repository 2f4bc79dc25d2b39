"""A roof and its photos as points around one origin."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from statistics import median_low
from typing import NamedTuple

from parapet.models import JsonObject
from parapet.presentation.plan.projection import (
    Position,
    get_photo_position,
    get_position,
    project_outline,
    project_position,
)

EMPTY_ROOF: JsonObject = {"sections": [], "landmarks": [], "background": None}
# The roof's radius starts at MIN_ROOF_RADIUS_M and grows to include each photo that is at most
# ROOF_GROWTH_FACTOR times as far from the origin as the previous one.
MIN_ROOF_RADIUS_M = 150
MAX_ROOF_RADIUS_M = 1000
ROOF_GROWTH_FACTOR = 2
# A finding this close to the origin is on the roof even if no photo lies between them.
FINDING_RADIUS_M = 400
OUTLINE_MARGIN_M = 30


class Background(NamedTuple):
    """A picture with a corner at `top_left`. `across` and `down` are the vectors of its edges."""

    photo_id: str
    top_left: complex
    across: complex
    down: complex

    @property
    def corners(self) -> list[complex]:
        return [self.top_left + x * self.across + y * self.down for x in (0, 1) for y in (0, 1)]


@dataclass(frozen=True)
class PlanGeometry:
    points: dict[str, complex]  # By the ID of each photo on the roof.
    pin_photo_ids: dict[int, str]  # The photo that places each pin on the roof, by number.
    accuracies_m: dict[int, float]  # Of each pin that stands at a fix, by number.
    outlier_ids: list[str]  # Located photos that are too far away to draw.
    sections: list[tuple[JsonObject, list[complex]]]
    landmarks: list[tuple[JsonObject, complex]]
    background: Background | None

    @property
    def framed_points(self) -> list[complex]:
        """The points that a drawing must contain. A background gives way to an outline."""
        corners = [corner for _, polygon in self.sections for corner in polygon]
        if not corners and self.background:
            corners = self.background.corners
        return [*corners, *self.points.values(), *(point for _, point in self.landmarks)]


def build_plan_geometry(
    photos: Mapping[str, JsonObject],
    photo_ids_by_number: Mapping[int, Sequence[str]],
    project: JsonObject,
    roof: JsonObject | None = None,
) -> PlanGeometry | None:
    """Return None if neither `roof` nor any photo has a position."""
    roof = roof or EMPTY_ROOF
    positions = {
        photo_id: position
        for photo_id, photo in photos.items()
        if (position := get_photo_position(photo))
    }
    origin_candidates = _list_roof_positions(roof) or list(positions.values())
    if not origin_candidates:
        return None
    origin = _find_origin(origin_candidates, project)
    points = {key: project_position(position, origin) for key, position in positions.items()}
    pins = {
        number: located_ids[0]
        for number, photo_ids in photo_ids_by_number.items()
        if (located_ids := [photo_id for photo_id in photo_ids if photo_id in points])
    }
    sections = [(section, project_outline(section, origin)) for section in roof["sections"]]
    landmarks = [(mark, project_position(get_position(mark), origin)) for mark in roof["landmarks"]]
    radius = _calculate_roof_radius(
        [abs(point) for point in points.values()],
        [abs(points[photo_id]) for photo_id in pins.values()],
        [abs(corner) for _, polygon in sections for corner in polygon],
    )
    roof_points = {photo_id: point for photo_id, point in points.items() if abs(point) <= radius}
    roof_pins = {number: photo_id for number, photo_id in pins.items() if photo_id in roof_points}
    return PlanGeometry(
        points=roof_points,
        pin_photo_ids=roof_pins,
        accuracies_m={
            number: photos[photo_id]["accuracyM"]
            for number, photo_id in roof_pins.items()
            if photos[photo_id]["accuracyM"] and photos[photo_id]["planLat"] is None
        },
        outlier_ids=[photo_id for photo_id in points if photo_id not in roof_points],
        sections=sections,
        landmarks=[(landmark, point) for landmark, point in landmarks if abs(point) <= radius],
        background=roof["background"] and _place_background(roof["background"], origin),
    )


def _list_roof_positions(roof: JsonObject) -> list[Position]:
    corners = [corner for section in roof["sections"] for corner in section["outline"]]
    control_points = roof["background"]["controlPoints"] if roof["background"] else []
    return [get_position(record) for record in corners or roof["landmarks"] or control_points]


def _place_background(background: JsonObject, origin: Position) -> Background:
    """Put the first two control points at their positions, without distorting the picture."""
    aspect_ratio, control_points = background["aspectRatio"], background["controlPoints"][:2]
    sources = [complex(point["x"] * aspect_ratio, -point["y"]) for point in control_points]
    targets = [project_position(get_position(point), origin) for point in control_points]
    factor = (targets[1] - targets[0]) / (sources[1] - sources[0])
    top_left = targets[0] - sources[0] * factor
    return Background(background["photoId"], top_left, aspect_ratio * factor, -1j * factor)


def _find_origin(positions: list[Position], project: JsonObject) -> Position:
    """Return the most central of the positions at the site, or of all if none is at the site."""
    site = get_position(project)
    candidates = [
        position
        for position in positions
        if None not in site and abs(project_position(position, site)) <= FINDING_RADIUS_M
    ] or positions
    median = (median_low(lat for lat, _ in candidates), median_low(lng for _, lng in candidates))
    return min(candidates, key=lambda position: abs(project_position(position, median)))


def _calculate_roof_radius(
    distances: list[float], finding_distances: list[float], corner_distances: list[float]
) -> float:
    radius = max(
        [
            MIN_ROOF_RADIUS_M,
            *(distance for distance in finding_distances if distance <= FINDING_RADIUS_M),
            *(distance + OUTLINE_MARGIN_M for distance in corner_distances),
        ]
    )
    for distance in sorted(distances):
        if distance > radius:
            break
        radius = max(radius, min(distance * ROOF_GROWTH_FACTOR, MAX_ROOF_RADIUS_M))
    return radius
