"""Positions as points: complex numbers of meters east and north of an origin."""

import math

from parapet.models import JsonObject

Position = tuple[float, float]  # Latitude and longitude.

EQUATORIAL_RADIUS_M = 6_378_137
ECCENTRICITY_SQUARED = 0.00669438


def get_position(record: JsonObject) -> Position:
    return record["lat"], record["lng"]


def get_photo_position(photo: JsonObject) -> Position | None:
    """Return where the photo's pin was placed by hand, else its fix."""
    if photo["planLat"] is not None:
        return photo["planLat"], photo["planLng"]
    return None if photo["lat"] is None else get_position(photo)


def project_position(position: Position, origin: Position) -> complex:
    """Project onto the plane that touches the WGS 84 ellipsoid at `origin`."""
    latitude = math.radians(origin[0])
    curvature = 1 - ECCENTRICITY_SQUARED * math.sin(latitude) ** 2
    degree_length = math.radians(EQUATORIAL_RADIUS_M) / math.sqrt(curvature)
    longitude_delta = (position[1] - origin[1] + 180) % 360 - 180
    return complex(
        longitude_delta * degree_length * math.cos(latitude),
        (position[0] - origin[0]) * degree_length * (1 - ECCENTRICITY_SQUARED) / curvature,
    )


def project_outline(section: JsonObject, origin: Position) -> list[complex]:
    return [project_position(get_position(corner), origin) for corner in section["outline"]]
