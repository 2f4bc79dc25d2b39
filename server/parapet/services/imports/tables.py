"""Finds the table in a spreadsheet, and maps its columns to an import's."""

import re
import unicodedata
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice
from typing import NamedTuple

from parapet.parsing.text import fold_text, normalize_line, normalize_lines
from parapet.services.imports.spreadsheets import ImportFileError, Sheet, read_sheets

MAX_ROW_COUNT = 5000
HEADER_SEARCH_ROW_COUNT = 50
EMPTY_VALUES = {"-", "–", "—", "n/a", "null"}
INVISIBLE_CHARACTER = re.compile("[\u200b\ufeff]")
# How exports keep a spreadsheet from evaluating text: ="02134" and '+1 312 555 0142.
PROTECTED_TEXT = re.compile(r"""^(?:="(.*)"|'([-+=@].*))$""", re.DOTALL)
TOTAL_LABEL = re.compile(r"(?:grand |sub ?)?totals?:?(?: [\d,.]+(?: \w+)?)?", re.IGNORECASE)
FOOTER_TEXT = re.compile(
    r"page \d+(?: ?(?:of|/) ?\d+)?$|[\d,.]+ (?:records?|rows?|projects?|results?)$|©"
    r"|copyright (?:©|\(c\)|\d{4})|(?:printed|generated|exported)(?::| on | by\b| from | \d)",
    re.IGNORECASE,
)
FOOTER_PROBLEM = "It looks like a note under the table. To import it, fill in a second column."
FORMULA_ERROR = re.compile(r"#(?:N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|ERROR!)")


@dataclass(frozen=True)
class Column:
    name: str
    label: str
    aliases: tuple[str, ...] = ()
    hint: str = ""  # A column with a hint is in the template.


class TableRow(NamedTuple):
    number: int
    values: dict[str, str]  # By column name, without empty cells.
    problem: str


class Table(NamedTuple):
    rows: list[TableRow]
    ignored_headings: list[str]


class _Header(NamedTuple):
    headings: list[str]
    columns: list[Column | None]
    remaining_rows: Iterator[tuple[int, list[str]]]

    @property
    def known_column_count(self) -> int:
        return len(set(self.columns) - {None})


def read_table(content: bytes, columns: Sequence[Column], required_column: Column) -> Table:
    """Raise ImportFileError unless content holds a header and 1 to MAX_ROW_COUNT rows."""
    columns_by_key = {
        _build_heading_key(heading): column
        for column in columns
        for heading in (column.label, *column.aliases)
    }
    headers = [
        header
        for sheet in read_sheets(content)
        for header in _list_possible_headers(sheet, columns_by_key)
        if required_column in header.columns
    ]
    if not headers:
        raise ImportFileError(
            f"The file has no “{required_column.label}” column. Use the template's headings."
        )
    header = max(headers, key=lambda header: header.known_column_count)
    _require_distinct_columns(header)
    rows = list(islice(_read_rows(header), MAX_ROW_COUNT + 1))
    if not rows:
        raise ImportFileError("The file has no rows under its headings.")
    if len(rows) > MAX_ROW_COUNT:
        raise ImportFileError(f"The file has more than {MAX_ROW_COUNT:,} rows. Split it in parts.")
    ignored_headings = [
        heading
        for heading, column in zip(header.headings, header.columns, strict=True)
        if heading and column is None
    ]
    return Table(_mark_footer(rows), ignored_headings)


def _build_heading_key(heading: str) -> str:
    """Ignore case, punctuation, spaces and remarks, as in "E-mail (required)"."""
    return "".join(filter(str.isalnum, re.sub(r"\(.*\)|\[.*\]", "", fold_text(heading))))


def _list_possible_headers(sheet: Sheet, columns_by_key: dict[str, Column]) -> Iterator[_Header]:
    rows: Iterator[tuple[int, list[str]]] = (
        (number, cells) for number, cells in enumerate(sheet, 1) if any(map(str.strip, cells))
    )
    first_rows: list[tuple[int, list[str]]] = []
    try:
        first_rows.extend(islice(rows, HEADER_SEARCH_ROW_COUNT))
    except ImportFileError as error:  # It counts only if this is the sheet with the header.
        rows = _raise_on_iteration(error)
    for index, (_number, cells) in enumerate(first_rows):
        headings = [normalize_line(cell) for cell in cells]
        columns = [columns_by_key.get(_build_heading_key(heading)) for heading in headings]
        yield _Header(headings, columns, chain(first_rows[index + 1 :], rows))


def _raise_on_iteration(error: ImportFileError) -> Iterator[tuple[int, list[str]]]:
    yield from ()
    raise error


def _require_distinct_columns(header: _Header) -> None:
    [(column, count)] = Counter(filter(None, header.columns)).most_common(1)
    if count > 1:
        first, second, *_others = (
            heading
            for heading, other in zip(header.headings, header.columns, strict=True)
            if other == column
        )
        raise ImportFileError(
            f"The columns “{first}” and “{second}” both mean {column.label}. Remove one of them."
        )


def _read_rows(header: _Header) -> Iterator[TableRow]:
    for number, cells in header.remaining_rows:
        if list(map(normalize_line, cells)) == header.headings:  # Repeated on each printed page.
            continue
        texts = list(map(_clean_cell, cells))
        values = {
            column.name: text
            for column, text in zip(header.columns, texts, strict=False)
            if column and text
        }
        if values:
            yield TableRow(number, values, _find_problem(header, texts, values))


def _mark_footer(rows: list[TableRow]) -> list[TableRow]:
    """Set FOOTER_PROBLEM if the only single-value rows are the last ones, after an empty row."""
    start_index = next((index for index, row in enumerate(rows) if len(row.values) == 1), 0)
    footer_rows = rows[start_index:]
    if (
        start_index == 0
        or footer_rows[0].number == rows[start_index - 1].number + 1
        or any(len(row.values) > 1 for row in footer_rows)
    ):
        return rows
    return rows[:start_index] + [
        row._replace(problem=row.problem or FOOTER_PROBLEM) for row in footer_rows
    ]


def _clean_cell(cell: str) -> str:
    text = normalize_lines(unicodedata.normalize("NFC", INVISIBLE_CHARACTER.sub("", cell)))
    return "" if text.lower() in EMPTY_VALUES else PROTECTED_TEXT.sub(r"\1\2", text)


def _find_problem(header: _Header, texts: list[str], values: dict[str, str]) -> str:
    if any(texts[len(header.headings) :]):
        return "It has more cells than there are headings. Text with a comma needs quotation marks."
    first_text, *other_texts = filter(None, texts)
    if TOTAL_LABEL.fullmatch(first_text):
        return "It's a total."
    if FOOTER_TEXT.match(first_text) and not other_texts:
        return FOOTER_PROBLEM
    for text in filter(FORMULA_ERROR.fullmatch, values.values()):
        return f"A cell holds the formula error {text}."
    return ""
