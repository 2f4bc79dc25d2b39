"""Enum labels, role capabilities, limits and defect types. The app reads the same catalog.json."""

import json
from pathlib import Path
from typing import Any

_CATALOG = json.loads(Path(__file__).with_name("catalog.json").read_text(encoding="utf-8"))

LABELS: dict[str, dict[str, str]] = _CATALOG["labels"]
CAPABILITIES_BY_ROLE: dict[str, list[str]] = _CATALOG["capabilitiesByRole"]
LIMITS: dict[str, int] = _CATALOG["limits"]
DEFECT_TYPES: dict[str, dict[str, Any]] = {
    defect_type["id"]: defect_type for defect_type in _CATALOG["defectTypes"]
}
