"""Projection of photo positions for the roof plan."""

import math
from dataclasses import dataclass
from statistics import median_low

from parapet.models import JsonObject
from parapet.presentation.markup import Point
from parapet.presentation.report_document import ReportDocument

Position = tuple[float, float]  # Latitude and longitude.

EQUATORIAL_RADIUS_M = 6_378_137
ECCENTRICITY_SQUARED = 0.00669438
# The roof's radius starts at MIN_ROOF_RADIUS_M and grows to include each photo that is at most
# ROOF_GROWTH_FACTOR times as far from the origin as the previous one.
MIN_ROOF_RADIUS_M = 150
MAX_ROOF_RADIUS_M = 1000
ROOF_GROWTH_FACTOR = 2
# A finding this close to the origin is on the roof even if no photo lies between them.
FINDING_RADIUS_M = 400


@dataclass(frozen=True)
class PlanGeometry:
    points: dict[str, Point]  # Meters east and north, by the ID of each photo on the roof.
    pin_photo_ids: dict[int, str]  # The photo that places each finding on the roof, by number.
    outlier_ids: list[str]  # Located photos that are too far away to draw.


def build_plan_geometry(document: ReportDocument) -> PlanGeometry | None:
    """Return None if no photo has a position."""
    positions = {
        photo_id: position
        for photo_id, photo in document.photos.items()
        if (position := _get_position(photo))
    }
    if not positions:
        return None
    origin = _find_origin(list(positions.values()), document.project)
    points = {
        photo_id: _project_position(position, origin) for photo_id, position in positions.items()
    }
    distances = {photo_id: math.hypot(*point) for photo_id, point in points.items()}
    pins = {
        number: located_ids[0]
        for number, finding in enumerate(document.findings, start=1)
        if (located_ids := [photo_id for photo_id in finding["photoIds"] if photo_id in points])
    }
    radius = _calculate_roof_radius(
        list(distances.values()), [distances[photo_id] for photo_id in pins.values()]
    )
    roof_points = {
        photo_id: point for photo_id, point in points.items() if distances[photo_id] <= radius
    }
    return PlanGeometry(
        points=roof_points,
        pin_photo_ids={
            number: photo_id for number, photo_id in pins.items() if photo_id in roof_points
        },
        outlier_ids=[photo_id for photo_id in points if photo_id not in roof_points],
    )


def _get_position(photo: JsonObject) -> Position | None:
    if photo["planLat"] is not None:
        return photo["planLat"], photo["planLng"]
    return None if photo["lat"] is None else (photo["lat"], photo["lng"])


def _project_position(position: Position, origin: Position) -> Point:
    """Return meters east and north of `origin` on the WGS 84 ellipsoid."""
    latitude = math.radians(origin[0])
    curvature = 1 - ECCENTRICITY_SQUARED * math.sin(latitude) ** 2
    degree_length = math.radians(EQUATORIAL_RADIUS_M) / math.sqrt(curvature)
    longitude_delta = (position[1] - origin[1] + 180) % 360 - 180
    return (
        longitude_delta * degree_length * math.cos(latitude),
        (position[0] - origin[0]) * degree_length * (1 - ECCENTRICITY_SQUARED) / curvature,
    )


def _calculate_distance(position: Position, origin: Position) -> float:
    return math.hypot(*_project_position(position, origin))


def _find_origin(positions: list[Position], project: JsonObject) -> Position:
    """Return the most central of the positions at the site, or of all if none is at the site."""
    site = (project["lat"], project["lng"])
    candidates = [
        position
        for position in positions
        if None not in site and _calculate_distance(position, site) <= FINDING_RADIUS_M
    ] or positions
    median = (median_low(lat for lat, _ in candidates), median_low(lng for _, lng in candidates))
    return min(candidates, key=lambda position: _calculate_distance(position, median))


def _calculate_roof_radius(distances: list[float], finding_distances: list[float]) -> float:
    near_distances = [distance for distance in finding_distances if distance <= FINDING_RADIUS_M]
    radius = max([MIN_ROOF_RADIUS_M, *near_distances])
    for distance in sorted(distances):
        if distance > radius:
            break
        radius = min(max(radius, distance * ROOF_GROWTH_FACTOR), MAX_ROOF_RADIUS_M)
    return radius
