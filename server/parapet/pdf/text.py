"""Paragraphs. All users' text passes through `escape_text` before reportlab parses it."""

from html import escape

from reportlab.lib.colors import Color
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, KeepInFrame, Paragraph

from parapet.pdf import theme
from parapet.presentation.fonts import SEMIBOLD_FONT, to_printable_line

MAX_CELL_HEIGHT = 560
# Markup of up to this many characters cannot exceed MAX_CELL_HEIGHT, so it is not measured.
MAX_SHORT_MARKUP_LENGTH = 160


def escape_text(text: str) -> str:
    """Convert `text` to paragraph markup that prints it literally, with its line breaks."""
    lines = text.strip().splitlines()
    return "<br/>".join(escape(to_printable_line(line), quote=False) for line in lines)


def build_text(text: str, style: ParagraphStyle = theme.BODY, **overrides: object) -> Paragraph:
    """`overrides` replace attributes of `style`."""
    if overrides:
        style = ParagraphStyle(style.name, parent=style, **overrides)
    return Paragraph(escape_text(text), style)


def build_cell_text(text: str, style: ParagraphStyle, **overrides: object) -> Flowable:
    """Like `build_text`, for a table cell, which cannot continue on the next page."""
    paragraph = build_text(text, style, **overrides)
    if len(paragraph.text) <= MAX_SHORT_MARKUP_LENGTH:
        return paragraph
    return build_fitted([paragraph], MAX_CELL_HEIGHT)


def build_fitted(
    content: list[Flowable], max_height: float, max_width: float = theme.CONTENT_WIDTH
) -> Flowable:
    """Scale `content` down if it is taller than `max_height`."""
    return KeepInFrame(max_width, max_height, content, mode="shrink")


def format_strong(text: str, color: Color = theme.TEXT) -> str:
    return f'<font name="{SEMIBOLD_FONT}" color="{color.hexval()}">{escape_text(text)}</font>'


def format_link(text: str, target: str, color: Color = theme.LINK) -> str:
    """`target` is a URL, or "#name" for a bookmark in the document."""
    return f'<a href="{escape(target)}">{format_strong(text, color)}</a>'


def truncate_text(text: str, font_name: str, size: float, max_width: float) -> str:
    line = to_printable_line(text)
    if stringWidth(line, font_name, size) <= max_width:
        return line
    width = stringWidth("…", font_name, size)
    length = 0
    while (width := width + stringWidth(line[length], font_name, size)) <= max_width:
        length += 1
    return f"{line[:length].rstrip()}…"
