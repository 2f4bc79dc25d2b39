"""Ruled data tables, and unruled tables for layout."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypeAlias

from reportlab.platypus import Flowable, LongTable, Table

from parapet.pdf import theme
from parapet.pdf.text import build_cell_text
from parapet.presentation.fonts import REGULAR_FONT

Cell: TypeAlias = str | Flowable | list[Flowable]

ALL_CELLS = ((0, 0), (-1, -1))
BASE_COMMANDS = [("FONTNAME", *ALL_CELLS, REGULAR_FONT), ("VALIGN", *ALL_CELLS, "TOP")]


@dataclass(frozen=True)
class Column:
    """A column whose `width` is None shares the width that the others leave."""

    heading: str
    width: float | None = None
    is_numeric: bool = False
    style: theme.TextStyle = theme.CELL


def build_padding(horizontal: float, vertical: float) -> list[tuple]:
    sides = {"LEFT": horizontal, "RIGHT": horizontal, "TOP": vertical, "BOTTOM": vertical}
    return [(f"{side}PADDING", *ALL_CELLS, padding) for side, padding in sides.items()]


def build_layout(
    rows: Sequence[Sequence[Cell]], widths: Sequence[float], *commands: tuple
) -> Table:
    """Return a table without padding or rules. `commands` are reportlab table style commands."""
    return Table(
        rows, widths, style=[*BASE_COMMANDS, *build_padding(0, 0), *commands], hAlign="LEFT"
    )


def build_panel(
    cells: Sequence[Cell], widths: Sequence[float], tone: str, *commands: tuple
) -> Table:
    """Return one row of `cells` on a rounded background."""
    return build_layout(
        [cells],
        widths,
        *build_padding(12, 10),
        ("BACKGROUND", *ALL_CELLS, theme.TONES[tone][1]),
        ("ROUNDEDCORNERS", [theme.RADIUS] * 4),
        *commands,
    )


def build_data_table(
    columns: Sequence[Column],
    rows: Sequence[Sequence[Cell]],
    total_rows: Sequence[Sequence[str]] = (),
) -> Table:
    """Return a full-width table whose heading repeats on each page."""
    fixed_widths = [column.width for column in columns if column.width]
    flexible_width = (theme.CONTENT_WIDTH - sum(fixed_widths)) / (len(columns) - len(fixed_widths))
    commands = [
        *BASE_COMMANDS,
        *build_padding(5, 5),
        ("VALIGN", *ALL_CELLS, "MIDDLE"),
        ("LEFTPADDING", (0, 0), (0, -1), 0),
        ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
        ("LINEBELOW", (0, 1), (-1, len(rows)), theme.HAIRLINE, theme.BORDER),
        ("LINEBELOW", (0, 0), (-1, 0), 0.9, theme.NAVY),
    ]
    if total_rows:
        commands.append(("LINEBELOW", (0, len(rows)), (-1, len(rows)), 0.9, theme.NAVY))
    return LongTable(
        [
            _build_row(columns, [column.heading for column in columns], theme.LABEL),
            *(_build_row(columns, row) for row in rows),
            *(_build_row(columns, row, theme.STRONG_CELL) for row in total_rows),
        ],
        [column.width or flexible_width for column in columns],
        style=commands,
        repeatRows=1,
    )


def _build_row(
    columns: Sequence[Column], cells: Sequence[Cell], style: theme.TextStyle | None = None
) -> list[Cell]:
    return [
        build_cell_text(
            cell, style or column.style, alignment=theme.RIGHT if column.is_numeric else theme.LEFT
        )
        if isinstance(cell, str) and cell
        else cell
        for column, cell in zip(columns, cells, strict=True)
    ]
