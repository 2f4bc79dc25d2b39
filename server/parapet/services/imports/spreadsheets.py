"""Reads the cells of a CSV or XLSX file as text."""

import csv
import io
import math
import zipfile
from collections.abc import Iterator
from typing import Any

import openpyxl
from charset_normalizer import from_bytes

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]  # What Excel writes, in order of preference.
MAX_COLUMN_COUNT = 200
MAX_UNCOMPRESSED_BYTE_COUNT = 64 * 1024 * 1024
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
UNREADABLE_MESSAGE = "This file isn't a CSV or XLSX file, or it's damaged. Save it again as XLSX."

# Every row of one possible reading of a file, empty rows included.
Sheet = Iterator[list[str]]


class ImportFileError(Exception):
    """The whole file is refused. The message is for the admin."""


def read_sheets(content: bytes) -> list[Sheet]:
    """Return each visible worksheet, or a CSV file split at each of the delimiters.

    Iterating a sheet can raise ImportFileError too.
    """
    if content.startswith(OLE_SIGNATURE):
        raise ImportFileError(
            "This is an old XLS file, or it has a password. Save it as XLSX without a password."
        )
    if content.startswith(ZIP_SIGNATURE):
        return list(map(_read_worksheet, _open_worksheets(content)))
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    if not matches:
        raise ImportFileError(UNREADABLE_MESSAGE)
    # The library's own ranking can prefer Windows-1252 for valid UTF-8.
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding))
    return [_read_csv(str(match), delimiter) for delimiter in DELIMITERS]


def _read_csv(text: str, delimiter: str) -> Sheet:
    lines = io.StringIO(text, newline=None)
    row_number = 1
    try:
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            yield cells
            row_number += 1
    except csv.Error as error:
        raise ImportFileError(
            f"Row {row_number} has a quotation mark out of place. Correct it, or save as XLSX."
        ) from error


def _open_worksheets(content: bytes) -> list[Any]:
    try:
        entries = zipfile.ZipFile(io.BytesIO(content)).infolist()
        if sum(entry.file_size for entry in entries) > MAX_UNCOMPRESSED_BYTE_COUNT:
            raise ImportFileError("This workbook is too large. Copy the list into a new one.")
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    except ImportFileError:
        raise
    except Exception as error:  # openpyxl has no common type for the faults of a damaged file.
        raise ImportFileError(UNREADABLE_MESSAGE) from error
    return [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]


def _read_worksheet(worksheet: Any) -> Sheet:
    try:
        worksheet.reset_dimensions()  # Some programs declare fewer rows than they write.
        for cells in worksheet.iter_rows():
            yield list(map(_format_cell, cells[:MAX_COLUMN_COUNT]))
    except Exception as error:
        raise ImportFileError(UNREADABLE_MESSAGE) from error


def _format_cell(cell: Any) -> str:
    if isinstance(cell.value, bool) or not isinstance(cell.value, int | float):
        return "" if cell.value is None else str(cell.value).replace("_x000D_", "")
    text = f"{cell.value:.10f}".rstrip("0").rstrip(".")
    # A ZIP code is stored as a number, and only its format has the leading zeros.
    return text.zfill(len(cell.number_format)) if set(cell.number_format) == {"0"} else text
