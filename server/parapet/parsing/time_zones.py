"""The time zones that an admin can choose, and the names that people give them."""

import re
from functools import cache
from zoneinfo import available_timezones

from parapet.parsing.text import build_match_key

US_TIME_ZONES = {
    "America/New_York": "Eastern (New York)",
    "America/Chicago": "Central (Chicago)",
    "America/Denver": "Mountain (Denver)",
    "America/Phoenix": "Arizona (Phoenix)",
    "America/Los_Angeles": "Pacific (Los Angeles)",
    "America/Anchorage": "Alaska (Anchorage)",
    "Pacific/Honolulu": "Hawaii (Honolulu)",
}
ABBREVIATIONS = {
    "America/New_York": "et est edt",
    "America/Chicago": "ct cst cdt",
    "America/Denver": "mt mst mdt",
    "America/Los_Angeles": "pt pst pdt",
    "America/Anchorage": "akst akdt",
    "Pacific/Honolulu": "hst",
}
OPTIONAL_WORDS = re.compile(r"\((?:us & canada|utc.*?|gmt.*?)\)|\b(?:standard|daylight|time)\b")


@cache
def get_time_zone_choices() -> dict[str, list[tuple[str, str]]]:
    """Return (name, label) pairs by group."""
    # Names without an area, such as "localtime" and "Factory", are unknown to the app.
    names = [
        name
        for name in sorted(available_timezones() - set(US_TIME_ZONES))
        if "/" in name and not name.startswith("Etc/")
    ]
    return {
        "United States": list(US_TIME_ZONES.items()),
        "Other time zones": [(name, name.replace("_", " ")) for name in [*names, "UTC"]],
    }


def find_time_zone(text: str) -> str | None:
    """Return the IANA name for text such as "america/chicago", "Central Time" or "CST"."""
    return _get_names_by_key().get(_build_key(text))


def _build_key(text: str) -> str:
    return build_match_key(OPTIONAL_WORDS.sub("", text.lower().replace("_", " ")))


@cache
def _get_names_by_key() -> dict[str, str]:
    pairs = [(name, name) for group in get_time_zone_choices().values() for name, _ in group]
    pairs += [(text, name) for name, texts in ABBREVIATIONS.items() for text in texts.split()]
    for name, label in US_TIME_ZONES.items():
        pairs += [(label, name), (label.split()[0], name)]
    return {_build_key(text): name for text, name in pairs}
