"""CSV that a spreadsheet opens with the right encoding and without evaluating users' text."""

import csv
import io
from collections.abc import Iterable, Sequence

FORMULA_PREFIXES = ("=", "+", "-", "@")


def write_csv(rows: Iterable[Sequence[object]]) -> bytes:
    """Encode `rows` as UTF-8 with the byte order mark that Excel needs to detect it."""
    output = io.StringIO()
    csv.writer(output).writerows([_escape_formula(value) for value in row] for row in rows)
    return output.getvalue().encode("utf-8-sig")


def _escape_formula(value: object) -> object:
    if isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value
