"""Conversion between the imperial and metric units of quantities."""

SQUARE_FEET_PER_SQUARE_METER = 10.7639
METERS_PER_FOOT = 0.3048
SQUARE_FEET_PER_ROOFING_SQUARE = 100

DEFAULT_UNITS = "imperial"
DISPLAY_UNITS = {
    "imperial": {"area": "sq_ft", "length": "ft", "count": "each"},
    "metric": {"area": "sq_m", "length": "m", "count": "each"},
}
KIND_BY_UNIT = {unit: kind for units in DISPLAY_UNITS.values() for kind, unit in units.items()}

# The size of each unit in the base unit of its kind: square feet, meters or pieces.
_UNIT_SIZES = {
    "sq_ft": 1,
    "sq_m": SQUARE_FEET_PER_SQUARE_METER,
    "ft": METERS_PER_FOOT,
    "m": 1,
    "each": 1,
}


def get_display_unit(unit: str, units: str) -> str:
    """Return the unit of the system `units` that measures the same kind as `unit`."""
    return DISPLAY_UNITS[units][KIND_BY_UNIT[unit]]


def convert_quantity(quantity: float, source_unit: str, target_unit: str) -> float:
    if source_unit == target_unit:
        return quantity
    return quantity * _UNIT_SIZES[source_unit] / _UNIT_SIZES[target_unit]


def convert_to_squares(area: float, unit: str) -> float:
    return convert_quantity(area, unit, "sq_ft") / SQUARE_FEET_PER_ROOFING_SQUARE
