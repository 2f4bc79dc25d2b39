"""The text that states where, when and how a photo was taken."""

from parapet.models import JsonObject
from parapet.presentation.formatting import (
    format_coordinates,
    format_date_time,
    format_heading,
    join_parts,
    to_project_time,
)


def format_photo_position(photo: JsonObject) -> str:
    """Format the recorded fix. A pin moved on the roof plan never replaces it."""
    if photo["lat"] is None:
        return "No location"
    heading = photo["headingDeg"]
    return join_parts(
        [
            format_coordinates(photo["lat"], photo["lng"]),
            None if heading is None else f"facing {format_heading(heading)}",
        ]
    )


def format_photo_time(photo: JsonObject, time_zone: str) -> str:
    if photo["takenAt"] is None:
        return "No date"
    return format_date_time(to_project_time(photo["takenAt"], time_zone))


def format_photo_flags(photo: JsonObject) -> str:
    """Return the caveats on a photo's origin; empty for a camera photo with a real fix."""
    return join_parts(
        [
            "From library" if photo["source"] == "library" else None,
            "Simulated position" if photo["isLocationMocked"] else None,
        ]
    )


def get_stamp_lines(photo: JsonObject, project: JsonObject) -> list[str]:
    """Return the lines of a stamped copy: project, position, and time with the flags."""
    return [
        project["name"],
        format_photo_position(photo),
        join_parts([format_photo_time(photo, project["timeZone"]), format_photo_flags(photo)]),
    ]
