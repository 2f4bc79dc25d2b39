"""Labelled values: as a grid, as a strip of large figures, and in ruled cells."""

from collections.abc import Sequence

from reportlab.platypus import Flowable

from parapet.pdf import theme
from parapet.pdf.tables import ALL_CELLS, build_layout, build_padding, build_panel
from parapet.pdf.text import build_cell_text, build_text
from parapet.presentation.content.blocks import Figure


def build_facts(figures: Sequence[Figure], width: float, column_count: int) -> Flowable:
    cells = [_build_fact(figure) for figure in figures]
    cells += [[]] * (-len(cells) % column_count)
    return build_layout(
        [cells[index : index + column_count] for index in range(0, len(cells), column_count)],
        [width / column_count] * column_count,
        ("RIGHTPADDING", (0, 0), (-2, -1), theme.GUTTER),
        ("TOPPADDING", (0, 1), (-1, -1), 14),
    )


def build_framed_facts(figures: Sequence[Figure]) -> Flowable:
    return build_layout(
        [[_build_fact(figure) for figure in figures]],
        [theme.CONTENT_WIDTH / len(figures)] * len(figures),
        *build_padding(12, 8),
        ("GRID", *ALL_CELLS, theme.HAIRLINE, theme.BORDER),
        ("ROUNDEDCORNERS", [theme.RADIUS] * 4),
    )


def build_key_figures(figures: Sequence[Figure]) -> Flowable:
    """Return a strip of large values, sized so that the longest fits its cell."""
    width = theme.CONTENT_WIDTH / len(figures)
    longest_width = max(theme.FIGURE.measure_width(figure.value) for figure in figures)
    font_size = theme.FIGURE.size * min(1, (width - 26) / longest_width)
    cells = [
        [
            build_text(
                figure.value, theme.FIGURE, color=theme.TONES[figure.tone][0], size=font_size
            ),
            build_text(figure.label, theme.CAPTION),
        ]
        for figure in figures
    ]
    divider = ("LINEBEFORE", (1, 0), (-1, 0), 1.5, theme.WHITE)
    return build_panel(cells, [width] * len(figures), "neutral", divider)


def _build_fact(figure: Figure) -> list[Flowable]:
    return [
        build_text(figure.label, theme.CAPTION),
        build_cell_text(figure.value, theme.VALUE, color=theme.TONES[figure.tone][0]),
    ]
