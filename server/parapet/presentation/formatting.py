"""Numbers, dates and positions as users read them."""

import math
from collections.abc import Iterable
from datetime import date, datetime
from decimal import ROUND_HALF_UP, Decimal
from zoneinfo import ZoneInfo

from parapet.catalog import LABELS
from parapet.presentation.units import METERS_PER_FOOT

COMPASS_POINTS = ("N", "NE", "E", "SE", "S", "SW", "W", "NW")
COORDINATE_PRECISION = Decimal("0.00001")
METERS_PER_MILE = 1609.344


def join_parts(parts: Iterable[str | None]) -> str:
    """Join the non-empty `parts` with middle dots."""
    return " · ".join(part for part in parts if part)


def round_number(value: float, decimal_places: int = 2) -> Decimal:
    """Round halves away from zero, after dropping the floating-point error of 497.17499999."""
    exact_value = Decimal(f"{value:.{decimal_places + 4}f}")
    rounded = exact_value.quantize(Decimal(1).scaleb(-decimal_places), ROUND_HALF_UP)
    # Adding 0 removes the sign of -0 and the exponent that normalize() gives to 1200.
    return rounded.normalize() + 0


def format_number(value: float, decimal_places: int = 2) -> str:
    return f"{round_number(value, decimal_places):,f}"


def format_quantity(quantity: float, unit: str | None) -> str:
    number = format_number(quantity)
    return f"{number} {LABELS['unit'][unit]}" if unit else number


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_minutes(total_minutes: int) -> str:
    hours, minutes = divmod(total_minutes, 60)
    if not hours:
        return f"{minutes} min"
    return f"{hours} h {minutes} min" if minutes else f"{hours} h"


def format_temperature(celsius: float, units: str) -> str:
    if units == "metric":
        return f"{format_number(celsius, 1)} °C"
    return f"{format_number(celsius * 1.8 + 32, 1)} °F"


def format_speed(kilometers_per_hour: float, units: str) -> str:
    if units == "metric":
        return f"{format_number(kilometers_per_hour, 1)} km/h"
    return f"{format_number(kilometers_per_hour * 1000 / METERS_PER_MILE, 1)} mph"


def format_distance(meters: float, units: str) -> str:
    if units == "metric":
        is_long = meters >= 1000
        return (
            f"{format_number(meters / 1000, 1)} km" if is_long else f"{format_number(meters, 0)} m"
        )
    if meters >= METERS_PER_MILE / 2:
        return f"{format_number(meters / METERS_PER_MILE, 1)} mi"
    return f"{format_number(meters / METERS_PER_FOOT, 0)} ft"


def format_coordinates(lat: float, lng: float) -> str:
    # A float's format rounds exact halves to even, whereas the app rounds them away from zero.
    return ", ".join(
        str(Decimal(degrees).quantize(COORDINATE_PRECISION, ROUND_HALF_UP))
        for degrees in (lat, lng)
    )


def format_heading(degrees: float) -> str:
    return COMPASS_POINTS[math.floor(degrees / 45 + 0.5) % len(COMPASS_POINTS)]


def to_project_time(timestamp: str, time_zone: str) -> datetime:
    """Convert the ISO 8601 `timestamp` to the IANA zone `time_zone`."""
    return datetime.fromisoformat(timestamp).astimezone(ZoneInfo(time_zone))


def format_date(value: date) -> str:
    return f"{value:%b} {value.day}, {value.year}"


def format_date_time(value: datetime) -> str:
    return f"{format_date(value)}, {value.hour % 12 or 12}:{value:%M %p %Z}"
