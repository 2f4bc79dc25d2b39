"""The estimator's takeoffs: one final and one draft."""

from typing import Any
from uuid import uuid4

from dev.server.seed.visit import start_visit
from parapet.models import JsonObject, Project, User
from parapet.presentation.units import KIND_BY_UNIT


def _build_item(
    label: str, qty: float, unit: str, expression: str = "", **fields: Any
) -> JsonObject:
    return {
        "id": str(uuid4()),
        "kind": KIND_BY_UNIT[unit],
        "label": label,
        "qty": qty,
        "unit": unit,
        "expression": expression,
        **fields,
    }


def seed_takeoffs(estimator: User, projects: dict[str, Project]) -> None:
    with start_visit(estimator, projects["northgate"], "takeoff", days_ago=38) as visit:
        visit.submit_report(
            name="Section B re-roof",
            items=[
                _build_item("Main field", 12_975, "sq_ft", "150' x 86'6\"", wastePercent=10),
                _build_item("Loading canopy", 1105, "sq_ft", "65' x 17'", wastePercent=10),
                _build_item("Skylights", 96, "sq_ft", "12 x 8", isDeduction=True),
                _build_item("Coping", 300, "ft", "150 + 150", wastePercent=5),
                _build_item("Coping", 173, "ft", "86'6\" + 86'6\"", wastePercent=5),
                _build_item("Gutter", 51, "ft"),
                _build_item("Pipe boots", 9, "each"),
                _build_item("Drains", 3, "each"),
                _build_item("Curbs", 2, "each"),
            ],
            photoIds=[
                visit.take_photo("pipe-boot", (36, -11), "Typical vent stack"),
                visit.take_photo("rusted-coping", (40, 24), "Coping to be replaced"),
            ],
        )
    with start_visit(estimator, projects["harbor"], "takeoff", days_ago=2, hour=11) as visit:
        visit.save_draft(
            name="Main roof recover",
            items=[
                _build_item("Main field", 24_890, "sq_ft", "190 x 131", wastePercent=12),
                _build_item("Penthouse", 480, "sq_ft", "24 x 20", isDeduction=True),
                _build_item("Wall flashing", 642, "ft", "190 + 131 + 190 + 131", wastePercent=10),
                _build_item("Drains", 6, "each"),
            ],
        )
