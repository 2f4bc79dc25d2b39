"""A finding's quantity in the reader's unit system."""

from parapet.models import JsonObject
from parapet.presentation.formatting import format_quantity
from parapet.presentation.units import convert_quantity, get_display_unit


def convert_extent(finding: JsonObject, units: str) -> tuple[float, str | None]:
    """Return the `qty` and `unit` of a finding that has a `qty`, in the system `units`."""
    if finding["unit"] is None:
        return finding["qty"], None
    unit = get_display_unit(finding["unit"], units)
    return convert_quantity(finding["qty"], finding["unit"], unit), unit


def format_extent(finding: JsonObject, units: str) -> str:
    return "" if finding["qty"] is None else format_quantity(*convert_extent(finding, units))
