"""The text that states where, when and how a photo was taken."""

from datetime import datetime, timedelta

from parapet.models import JsonObject
from parapet.presentation.formatting import (
    format_coordinates,
    format_date_time,
    format_distance,
    format_heading,
    join_parts,
    to_project_time,
)
from parapet.presentation.units import DEFAULT_UNITS

MAX_PRECISE_ACCURACY_M = 20
MAX_GPS_TIME_DIFFERENCE = timedelta(minutes=10)


def format_photo_position(photo: JsonObject, units: str) -> str:
    """Format the recorded fix. A pin moved on the roof plan never replaces it."""
    if photo["lat"] is None:
        return "No location"
    heading = photo["headingDeg"]
    return join_parts(
        [
            format_coordinates(photo["lat"], photo["lng"]),
            f"approximate, ±{format_distance(photo['accuracyM'], units)}"
            if is_fix_approximate(photo)
            else None,
            None if heading is None else f"facing {format_heading(heading)}",
        ]
    )


def is_fix_approximate(photo: JsonObject) -> bool:
    return (photo["accuracyM"] or 0) > MAX_PRECISE_ACCURACY_M


def format_photo_time(photo: JsonObject, time_zone: str) -> str:
    """Format the capture time, followed by the GPS time if the camera's clock disagrees with it."""
    taken_at, gps_time = photo["takenAt"], photo["gpsTime"]
    if taken_at is None:
        return "No date"
    text = format_date_time(to_project_time(taken_at, time_zone))
    difference = datetime.fromisoformat(gps_time or taken_at) - datetime.fromisoformat(taken_at)
    if abs(difference) <= MAX_GPS_TIME_DIFFERENCE:
        return text
    return join_parts([text, f"GPS time {format_date_time(to_project_time(gps_time, time_zone))}"])


def format_photo_flags(photo: JsonObject) -> str:
    """Return the caveats on a photo's origin; empty for a camera photo with a real fix."""
    return join_parts(
        [
            "From library" if photo["source"] == "library" else None,
            "Simulated position" if photo["isLocationMocked"] else None,
            "Phone clock was wrong" if photo["hasClockSkew"] else None,
        ]
    )


def get_stamp_lines(photo: JsonObject, project: JsonObject) -> list[str]:
    """Return the lines of a stamped copy: project, position, and time with the flags."""
    return [
        project["name"],
        format_photo_position(photo, DEFAULT_UNITS),
        join_parts([format_photo_time(photo, project["timeZone"]), format_photo_flags(photo)]),
    ]
