"""Parses a position as people paste it from a map."""

import re

from parapet.parsing.map_links import find_link, find_link_position

MESSAGES_BY_PROBLEM = {
    "unreadable": "Enter a latitude and a longitude, like 41.878, -87.629, or paste a map link.",
    "out_of_range": "Enter a latitude up to 90, then a longitude up to 180, like 41.878, -87.629.",
    "no_position": (
        "This link doesn't contain the site's position. Open it, then copy the pin's coordinates."
    ),
}
MAX_TEXT_LENGTH = 4000
CHARACTER_REPLACEMENTS = str.maketrans("−–—º˚′‘’″“”", "---°°'''\"\"\"")
DROPPED_CHARACTER = re.compile(r"[()\[\]\u200b-\u200f\u202a-\u202e\ufeff]")
LABELLED_PAIR = re.compile(r"^LAT[A-Z]*[.:= ]*(.+?)[,; ]+LO?N[A-Z]*[.:= ]*(.+)$")
NUMBER = r"\d+(?:[.,]\d+)?"
ANGLE = re.compile(
    rf"""(?P<prefix>[NSEW])?(?P<sign>[-+])?\ ?(?P<degrees>{NUMBER})
    (?:\ ?°(?:\ ?(?P<minutes>{NUMBER})\ ?'(?:\ ?(?P<seconds>{NUMBER})\ ?(?:"|''))?)?)?
    (?(prefix)|\ ?(?P<suffix>[NSEW])?)""",
    re.VERBOSE,
)
SEPARATOR = re.compile(r" ?[,;/] ?| ")


class CoordinatesError(ValueError):
    def __init__(self, problem: str) -> None:
        super().__init__(f"text must hold exactly one position in range: {problem}")
        self.problem = problem
        self.user_message = MESSAGES_BY_PROBLEM[problem]


def parse_coordinates(text: str) -> tuple[float, float]:
    """Return (lat, lng) from decimal degrees, degrees with minutes and seconds, or a map's URL.

    Raises CoordinatesError unless text has exactly one reading and that reading is in range.
    """
    if len(text) > MAX_TEXT_LENGTH:
        raise CoordinatesError("unreadable")
    link = find_link(text)
    if link is None:
        return _parse_angle_pair(_normalize_text(text))
    angles = find_link_position(link)
    if angles is None:
        raise CoordinatesError("no_position")
    return _parse_angle_pair("; ".join(angles))


def _normalize_text(text: str) -> str:
    text = DROPPED_CHARACTER.sub("", text.upper().translate(CHARACTER_REPLACEMENTS))
    return LABELLED_PAIR.sub(r"\1; \2", " ".join(text.split()).rstrip(".,;"))


def _parse_angle_pair(text: str) -> tuple[float, float]:
    # A comma is either the separator or a decimal mark, so every split is tried.
    readings = [
        (latitude, longitude)
        for separator in SEPARATOR.finditer(text)
        if (latitude := ANGLE.fullmatch(text[: separator.start()]))
        and (longitude := ANGLE.fullmatch(text[separator.end() :]))
    ]
    if len(readings) != 1 or ANGLE.fullmatch(text):
        raise CoordinatesError("unreadable")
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
        raise CoordinatesError("out_of_range")
    return -magnitude if is_negative else magnitude
