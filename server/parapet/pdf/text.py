"""Wrapped plain text. Unlike reportlab's Paragraph it parses no markup, and it wraps only once."""

from bisect import bisect_right
from dataclasses import replace
from itertools import accumulate
from typing import Any, NamedTuple

from reportlab.lib.colors import Color
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, KeepInFrame

from parapet.pdf import theme
from parapet.pdf.theme import TextStyle
from parapet.presentation.fonts import SEMIBOLD_FONT, to_printable_line

MIN_SPLIT_LINE_COUNT = 2
MAX_CELL_HEIGHT = 560
# Text of this many lines and characters fits any table cell or caption.
MAX_SHORT_LINE_COUNT, MAX_SHORT_LENGTH = 10, 160


class Prefix(NamedTuple):
    """A few emphasised words that open the first line of a left-aligned `Text`."""

    text: str
    color: Color = theme.TEXT


class Text(Flowable):
    """`link` is a URL, or "#key" for a bookmark. `paragraphs` hold only printable characters."""

    def __init__(
        self, paragraphs: list[str], style: TextStyle, prefix: Prefix | None, link: str | None
    ) -> None:
        super().__init__()
        self.paragraphs, self.text_style, self.prefix, self.link = paragraphs, style, prefix, link
        self.spaceBefore, self.spaceAfter = style.space_before, style.space_after
        self.indent = stringWidth(f"{prefix.text}  ", SEMIBOLD_FONT, style.size) if prefix else 0
        self.lines: list[str] = []
        self.width = 0.0

    def wrap(self, available_width: float, _available_height: float) -> tuple[float, float]:
        if available_width != self.width:
            self.width = available_width
            self.lines = [
                line
                for index, paragraph in enumerate(self.paragraphs)
                for line in _wrap_paragraph(
                    paragraph, self.text_style, available_width, 0 if index else self.indent
                )
            ]
            self.height = len(self.lines) * self.text_style.leading
        return self.width, self.height

    def split(self, available_width: float, available_height: float) -> list["Text"]:
        """Split between lines, leaving no single line on either page."""
        self.wrap(available_width, available_height)
        style = self.text_style
        count = min(int(available_height / style.leading), len(self.lines) - MIN_SPLIT_LINE_COUNT)
        if count < MIN_SPLIT_LINE_COUNT:
            return []
        return [
            Text(self.lines[:count], style, self.prefix, self.link),
            Text(self.lines[count:], style, None, self.link),
        ]

    def draw(self) -> None:
        style = self.text_style
        baseline = self.height - style.size
        text_object = self.canv.beginText(0, baseline)
        if self.prefix:
            text_object.setFont(SEMIBOLD_FONT, style.size)
            text_object.setFillColor(self.prefix.color)
            text_object.textOut(f"{self.prefix.text}  ")
        text_object.setFont(style.font_name, style.size, style.leading)
        text_object.setFillColor(style.color)
        for index, line in enumerate(self.lines):
            if style.alignment != theme.LEFT:
                x = (self.width - style.measure_width(line)) * style.alignment
                text_object.setTextOrigin(x, baseline - index * style.leading)
            text_object.textLine(line)
        self.canv.drawText(text_object)
        if self.link:
            self._add_link(self.link)

    def _add_link(self, link: str) -> None:
        box = (0, 0, self.width, self.height)
        if link.startswith("#"):
            self.canv.linkRect("", link.removeprefix("#"), box, relative=1)
        else:
            self.canv.linkURL(link, box, relative=1)


def build_text(
    text: str,
    style: TextStyle = theme.BODY,
    prefix: Prefix | None = None,
    link: str | None = None,
    **overrides: Any,
) -> Text:
    """Keeps the line breaks of `text`. `overrides` replace fields of `style`."""
    paragraphs = [to_printable_line(line) for line in text.strip().splitlines()]
    if prefix and not paragraphs:
        paragraphs = [""]
    return Text(paragraphs, replace(style, **overrides), prefix, link)


def build_cell_text(text: str, style: TextStyle, **overrides: Any) -> Flowable:
    """Like `build_text`, for a table cell, which cannot continue on the next page."""
    return fit_text(build_text(text, style, **overrides), MAX_CELL_HEIGHT)


def fit_text(text: Text, max_height: float, max_width: float = theme.CONTENT_WIDTH) -> Flowable:
    """Like `build_fitted`, which is slow, but return short `text` as it is."""
    lines = text.paragraphs
    if len(lines) <= MAX_SHORT_LINE_COUNT and sum(map(len, lines)) <= MAX_SHORT_LENGTH:
        return text
    return build_fitted([text], max_height, max_width)


def build_fitted(
    content: list[Flowable], max_height: float, max_width: float = theme.CONTENT_WIDTH
) -> Flowable:
    """Scale `content` down if it is taller than `max_height`."""
    return KeepInFrame(max_width, max_height, content, mode="shrink")


def truncate_text(text: str, style: TextStyle, max_width: float) -> str:
    line = to_printable_line(text)
    if style.measure_width(line) <= max_width:
        return line
    length = bisect_right(_measure_offsets(line, style), max_width - style.measure_width("…")) - 1
    return f"{line[:length].rstrip()}…"


def _wrap_paragraph(text: str, style: TextStyle, width: float, indent: float) -> list[str]:
    """Break at spaces, and inside a word only if it is wider than a whole line."""
    if style.measure_width(text) <= width - indent:
        return [text]
    offsets = _measure_offsets(text, style)
    lines: list[str] = []
    start = 0
    while start < len(text):
        line_width = width if lines else width - indent
        end = max(bisect_right(offsets, offsets[start] + line_width) - 1, start + 1)
        if end < len(text) and (space_index := text.rfind(" ", start, end + 1)) > start:
            end = space_index + 1
        lines.append(text[start:end].rstrip())
        start = end
    return lines


def _measure_offsets(text: str, style: TextStyle) -> list[float]:
    """Return the width of each prefix of `text`, from the empty one to the whole."""
    widths = {character: style.measure_width(character) for character in set(text)}
    return list(accumulate((widths[character] for character in text), initial=0.0))
