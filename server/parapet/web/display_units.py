from flask import request

from parapet.presentation.units import DEFAULT_UNITS

IMPERIAL_REGIONS = {"US", "LR", "MM"}


def get_browser_units() -> str:
    """Follow the region of the browser's first language, as the app follows the phone's."""
    _language, *subtags = (request.accept_languages.best or "").split("-")
    if not subtags:
        return DEFAULT_UNITS
    return "imperial" if subtags[-1].upper() in IMPERIAL_REGIONS else "metric"
