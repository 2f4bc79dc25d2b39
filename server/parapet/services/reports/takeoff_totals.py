"""Totals of a takeoff. tests/cases/takeoff-totals.json holds the cases shared with the app."""

import math
from collections import defaultdict
from dataclasses import dataclass

from parapet.catalog import LABELS
from parapet.models import JsonObject
from parapet.presentation.units import DISPLAY_UNITS, convert_quantity, convert_to_squares


@dataclass(frozen=True)
class Subtotal:
    label: str
    total: float
    total_with_waste: float


@dataclass(frozen=True)
class KindTotal:
    """The totals of one kind of line, in `unit`. `squares` is None except for areas."""

    unit: str
    total: float
    total_with_waste: float
    squares: float | None
    squares_with_waste: float | None
    subtotals: list[Subtotal]


def calculate_takeoff_totals(items: list[JsonObject], units: str) -> dict[str, KindTotal]:
    """Return the totals by kind in the system `units`. A line without `qty` is skipped."""
    measured_items = [item for item in items if item["qty"] is not None]
    return {
        kind: _calculate_kind_total(
            kind, [item for item in measured_items if item["kind"] == kind], unit
        )
        for kind, unit in DISPLAY_UNITS[units].items()
    }


def sum_items(items: list[JsonObject], unit: str) -> tuple[float, float]:
    """Return the sum of `items` less deductions in `unit`, without and with each line's waste."""
    quantities = [
        convert_quantity(-item["qty"] if item["isDeduction"] else item["qty"], item["unit"], unit)
        for item in items
    ]
    waste_quantities = [
        _calculate_waste(quantity, item) for item, quantity in zip(items, quantities, strict=True)
    ]
    return math.fsum(quantities), math.fsum(quantities + waste_quantities)


def describe_kind_total(kind: str) -> str:
    """Name the sum of a kind, which may add up several layers of the same roof."""
    return f"All {LABELS['takeoffKind'][kind].lower()} added up"


def _calculate_waste(quantity: float, item: JsonObject) -> float:
    """Pieces are bought whole, so a count's waste is rounded up."""
    waste: float = quantity * (item["wastePercent"] or 0) / 100
    is_count = item["kind"] == "count"
    return math.copysign(math.ceil(round(abs(waste), 6)), waste) if is_count else waste


def _calculate_kind_total(kind: str, items: list[JsonObject], unit: str) -> KindTotal:
    total, total_with_waste = sum_items(items, unit)
    is_area = kind == "area"
    return KindTotal(
        unit=unit,
        total=total,
        total_with_waste=total_with_waste,
        squares=convert_to_squares(total, unit) if is_area else None,
        squares_with_waste=convert_to_squares(total_with_waste, unit) if is_area else None,
        subtotals=_calculate_subtotals(items, unit),
    )


def _calculate_subtotals(items: list[JsonObject], unit: str) -> list[Subtotal]:
    """Group by label, ignoring case and spacing. A group is named as its first line spells it."""
    groups = defaultdict(list)
    for item in items:
        groups[_normalize_spacing(item["label"]).lower()].append(item)
    return [
        Subtotal(_normalize_spacing(group[0]["label"]), *sum_items(group, unit))
        for group in groups.values()
    ]


def _normalize_spacing(label: str) -> str:
    return " ".join(label.split())
