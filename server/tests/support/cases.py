"""Reads the tables of cases in tests/cases/, which the app's tests read too."""

import json
from pathlib import Path

CASE_DIRECTORY = Path(__file__).parents[1] / "cases"


def load_case_table(name):
    return json.loads((CASE_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
