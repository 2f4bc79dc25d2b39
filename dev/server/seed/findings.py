"""Builds the seed's findings."""

from typing import Any
from uuid import uuid4

from parapet.catalog import DEFECT_TYPES
from parapet.models import JsonObject


def build_finding(
    defect_type: str,
    severity: str,
    qty: float | None,
    section: str,
    note: str,
    *photo_ids: str,
    **fields: Any,
) -> JsonObject:
    defect = DEFECT_TYPES[defect_type]
    return {
        "id": str(uuid4()),
        "category": defect["category"],
        "defectType": defect_type,
        "severity": severity,
        "qty": qty,
        "unit": defect["unit"],
        "roofSection": section,
        "note": note,
        "recommendation": defect["recommendation"],
        "photoIds": list(photo_ids),
        **fields,
    }
