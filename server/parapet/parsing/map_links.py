"""Finds the position in a link to a map."""

import re

LINK = re.compile(r"(?:https?://|geo:|\.[a-z]{2,}/)\S*", re.IGNORECASE)
ESCAPED_ASCII = re.compile(r"%([2-7][0-9a-f])")
NUMBER = r"(-?\d+(?:\.\d+)?)"
PAIR = rf"{NUMBER}[,~_][ +]*{NUMBER}(?=$|[/?&#,;_(]|[ +]\()"
# In order of preference. A greedy prefix selects the last match, which is the selected place.
PIN_PATTERNS = [
    rf".*!3d{NUMBER}!4d{NUMBER}",
    rf"[?&]m?lat={NUMBER}&m?(?:lon|lng)={NUMBER}",
    rf"[?&](?:q|query|destination|daddr|coordinate|to|sp)=(?:loc:|ll\.|point\.)?{PAIR}",
    rf"/(?:place|search|dir/[^/]*)/{PAIR}/?(?:$|[@?]|data=)",
]
CENTER_PATTERNS = [
    rf"(?:@|[?&](?:ll|center|cp|map|viewpoint)=){PAIR}",
    rf"#map=[\d.]+/{NUMBER}/{NUMBER}",
    rf"^geo:(?!0,0\?){PAIR}",
]
# The centre of a map that shows a named place or a route can be far from the site.
NAMED_PLACE = re.compile(r"/(?:place|search|dir)/[^@?]|/(?:node|way|relation)/|[?&]route=")


def find_link(text: str) -> str | None:
    match = LINK.search(text)
    return match[0] if match else None


def find_link_position(link: str) -> tuple[str, str] | None:
    """Return the latitude and longitude of link's pin or, if it marks nothing, of its centre."""
    link = ESCAPED_ASCII.sub(lambda match: chr(int(match[1], 16)), link.lower()).rstrip(".,;)>")
    patterns = PIN_PATTERNS if NAMED_PLACE.search(link) else PIN_PATTERNS + CENTER_PATTERNS
    for pattern in patterns:
        if match := re.search(pattern, link):
            return match[1], match[2]
    return None
