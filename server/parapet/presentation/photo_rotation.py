"""A photo's `rotationDeg` turns it clockwise for display.

Its file, markup and AI regions are stored in the coordinates of the unrotated image.
"""

from parapet.models import JsonObject
from parapet.presentation.markup import Point


def get_rotated_size(photo: JsonObject) -> tuple[int, int]:
    size = photo["width"], photo["height"]
    return size[::-1] if photo["rotationDeg"] % 180 else size


def get_rotated_markup(photo: JsonObject) -> list[JsonObject]:
    return [
        shape | {"points": [rotate_point(point, photo["rotationDeg"]) for point in shape["points"]]}
        for shape in photo["markup"]
    ]


def rotate_region(region: JsonObject, rotation_deg: int) -> JsonObject:
    start_x, start_y = rotate_point((region["x"], region["y"]), rotation_deg)
    end_x, end_y = rotate_point(
        (region["x"] + region["w"], region["y"] + region["h"]), rotation_deg
    )
    return {
        "x": min(start_x, end_x),
        "y": min(start_y, end_y),
        "w": abs(end_x - start_x),
        "h": abs(end_y - start_y),
    }


def rotate_point(point: Point, rotation_deg: int) -> Point:
    x, y = point
    for _ in range(rotation_deg // 90):
        x, y = 1 - y, x
    return x, y
