"""Parses a position as people paste it from a map."""

import re

CHARACTER_REPLACEMENTS = str.maketrans("−–—º˚′‘’″“”", "---°°'''\"\"\"", "()[]")
MAP_URL_POSITION = re.compile(r"HTTPS?://\S*?[@=](-?\d+\.\d+)(?:,|%2C)\+?(-?\d+\.\d+)\S*")
NUMBER = r"\d+(?:[.,]\d+)?"
ANGLE = re.compile(
    rf"""(?P<prefix>[NSEW])?(?P<sign>[-+])?\ ?(?P<degrees>{NUMBER})
    (?:\ ?°(?:\ ?(?P<minutes>{NUMBER})\ ?'(?:\ ?(?P<seconds>{NUMBER})\ ?(?:"|''))?)?)?
    (?(prefix)|\ ?(?P<suffix>[NSEW])?)""",
    re.VERBOSE,
)
SEPARATOR = re.compile(r" ?[,;/] ?| ")


def parse_coordinates(text: str) -> tuple[float, float]:
    """Return (lat, lng) from decimal degrees, degrees with minutes and seconds, or a map's URL.

    Raises ValueError unless text has exactly one reading and that reading is in range.
    """
    text = " ".join(text.upper().translate(CHARACTER_REPLACEMENTS).split()).rstrip(".,;")
    text = MAP_URL_POSITION.sub(r"\1 \2", text)
    # A comma is either the separator or a decimal mark, so every split is tried.
    readings = [
        (latitude, longitude)
        for separator in SEPARATOR.finditer(text)
        if (latitude := ANGLE.fullmatch(text[: separator.start()]))
        and (longitude := ANGLE.fullmatch(text[separator.end() :]))
    ]
    if len(readings) != 1 or ANGLE.fullmatch(text):
        raise ValueError(f"text must be one latitude and one longitude, got {text!r}")
    [(latitude, longitude)] = readings
    return _convert_angle(latitude, "NS", 90), _convert_angle(longitude, "EW", 180)


def _convert_angle(angle: re.Match[str], hemispheres: str, max_degrees: int) -> float:
    degrees, minutes, seconds = (
        float((angle[name] or "0").replace(",", ".")) for name in ("degrees", "minutes", "seconds")
    )
    magnitude = round(degrees + minutes / 60 + seconds / 3600, 7)
    markers = {angle["prefix"], angle["sign"], angle["suffix"]} - {None, "+"}
    is_negative = bool(markers & {"-", hemispheres[1]})
    allowed_markers = {"-", hemispheres[1]} if is_negative else {hemispheres[0]}
    if magnitude > max_degrees or max(minutes, seconds) >= 60 or not markers <= allowed_markers:
        raise ValueError(f"angle must be at most {max_degrees}° in {hemispheres}, got {angle[0]!r}")
    return -magnitude if is_negative else magnitude
