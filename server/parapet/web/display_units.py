from flask import request, session

from parapet.presentation.units import DEFAULT_UNITS, DISPLAY_UNITS

IMPERIAL_REGIONS = {"US", "LR", "MM"}


def get_browser_units() -> str:
    """Return the units in the URL, else those chosen last, else those of the browser's region."""
    for units in (request.args.get("units"), session.get("units")):
        if units in DISPLAY_UNITS:
            return units
    _language, *subtags = (request.accept_languages.best or "").split("-")
    if not subtags:
        return DEFAULT_UNITS
    return "imperial" if subtags[-1].upper() in IMPERIAL_REGIONS else "metric"


def remember_browser_units() -> None:
    if (units := request.args.get("units")) in DISPLAY_UNITS:
        session["units"] = units
