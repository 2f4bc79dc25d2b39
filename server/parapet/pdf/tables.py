"""Ruled data tables, and unruled tables for layout."""

from collections.abc import Sequence
from typing import TypeAlias

from reportlab.platypus import Flowable, LongTable, Table

from parapet.pdf import theme
from parapet.pdf.graphics import Badge, Pin
from parapet.pdf.text import build_cell_text, build_text
from parapet.presentation.content import blocks
from parapet.presentation.fonts import REGULAR_FONT, SEMIBOLD_FONT
from parapet.presentation.report_document import ReportDocument

Cell: TypeAlias = str | Flowable | list[Flowable]

ALL_CELLS = ((0, 0), (-1, -1))
BASE_COMMANDS = [("FONTNAME", *ALL_CELLS, REGULAR_FONT), ("VALIGN", *ALL_CELLS, "TOP")]
COLUMN_STYLES = {
    "plain": theme.CELL,
    "strong": theme.STRONG_CELL,
    "caption": theme.CAPTION,
    "compact": theme.TextStyle(REGULAR_FONT, 7.5, 11),
    "fine": theme.FINE_PRINT,
}
# More than a heading and one row, and more than one row, if a row has up to two lines.
MIN_FIRST_PART_HEIGHT, MIN_LAST_PART_HEIGHT = 92, 40


class DataTable(LongTable):
    """Leaves no single short row at the end or the start of a page.

    reportlab's `rowSplitRange` counts rows, so it cannot split a table of a few very tall ones.
    """

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        _, height = self.wrap(available_width, available_height)
        first_height = min(available_height, height - MIN_LAST_PART_HEIGHT)
        if first_height < MIN_FIRST_PART_HEIGHT:
            return []
        return super().split(available_width, first_height)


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


def build_data_table(table: blocks.Table, document: ReportDocument) -> Table:
    """Return a full-width table whose heading repeats on each page."""
    columns, rows, total_rows = table.columns, table.rows, table.total_rows

    def build_row(cells: Sequence[blocks.Cell], style: theme.TextStyle | None = None) -> list[Cell]:
        return [
            _build_cell(cell, column, style or COLUMN_STYLES[column.style], document)
            for column, cell in zip(columns, cells, strict=True)
        ]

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
    return DataTable(
        [
            build_row([column.heading for column in columns], theme.LABEL),
            *(build_row(row) for row in rows),
            *(build_row(row, theme.STRONG_CELL) for row in total_rows),
        ],
        [column.width or flexible_width for column in columns],
        style=commands,
        repeatRows=1,
    )


def _build_cell(
    cell: blocks.Cell, column: blocks.Column, style: theme.TextStyle, document: ReportDocument
) -> Cell:
    match cell:
        case blocks.Badge():
            return Badge(cell.text, cell.tone)
        case blocks.Pin():
            return Pin(cell.number, cell.tone, 17)
        case blocks.Reference():
            link, color = cell.anchor and f"#{cell.anchor}", style.color
            if cell.photo_id:
                link, color = document.get_photo_link(cell.photo_id), theme.LINK
            return [
                build_text(cell.text, style, link=link, font_name=SEMIBOLD_FONT, color=color),
                build_cell_text(
                    cell.detail, theme.CAPTION, size=min(style.size, theme.CAPTION.size)
                ),
            ]
    alignment = theme.RIGHT if column.is_numeric else theme.LEFT
    return build_cell_text(cell, style, alignment=alignment) if cell else ""
