"""Turns each kind of block of the document model into flowables."""

from collections.abc import Sequence
from typing import assert_never

from reportlab.platypus import CondPageBreak, Flowable, Spacer

from parapet.pdf import theme
from parapet.pdf.figures import build_facts, build_framed_facts, build_key_figures
from parapet.pdf.graphics import Badge, Bookmark, Pin
from parapet.pdf.images import ImagePaths
from parapet.pdf.pagination import keep_with_next, measure_height
from parapet.pdf.photo_rows import PhotoRow, build_photo_rows, calculate_side_width
from parapet.pdf.roof_plan import build_roof_plan
from parapet.pdf.tables import ALL_CELLS, build_data_table, build_padding, build_panel
from parapet.pdf.text import build_cell_text, build_text
from parapet.presentation.content import blocks
from parapet.presentation.fonts import SEMIBOLD_FONT
from parapet.presentation.report_document import ReportDocument

BLOCK_GAP = 10
HEADER_LINK = theme.TextStyle(SEMIBOLD_FONT, 8, 10, theme.LINK, alignment=theme.RIGHT)
# In less space, an entry's text would end the page without any of its photos.
MIN_PHOTO_ENTRY_SPACE = theme.BODY_HEIGHT / 4
MAX_SIDE_TEXT_HEIGHT = 200
MAX_TEXT_BELOW_HEIGHT = 120
MIN_SIDE_TEXT_WIDTH = 190


class StoryBuilder:
    def __init__(self, document: ReportDocument, images: ImagePaths) -> None:
        self.document, self.images = document, images

    def build_sections(self, sections: Sequence[blocks.Section]) -> list[Flowable]:
        story = []
        for section in sections:
            if title := section.title:
                story += keep_with_next(Bookmark(title, title), build_text(title, theme.HEADING))
            story += self._build_blocks(section.blocks)
        return story

    def _build_blocks(self, model_blocks: Sequence[blocks.Block]) -> list[Flowable]:
        return [flowable for block in model_blocks for flowable in self._build_block(block)]

    def _build_block(self, block: blocks.Block) -> list[Flowable]:
        match block:
            case blocks.Badge():
                return keep_with_next(Badge(block.text, block.tone), Spacer(0, 7))
            case blocks.Caption():
                return keep_with_next(build_text(block.text, theme.CAPTION, space_after=4))
            case blocks.Entry():
                return self._build_entry(block)
            case blocks.Facts(is_framed=True):
                return _add_gap(build_framed_facts(block.figures))
            case blocks.Facts():
                column_count = min(max(len(block.figures), 3), 4)
                return _add_gap(build_facts(block.figures, theme.CONTENT_WIDTH, column_count))
            case blocks.KeyFigures():
                return _add_gap(build_key_figures(block.figures))
            case blocks.Paragraph():
                label = keep_with_next(build_text(block.label, theme.LABEL)) if block.label else []
                return [*label, build_text(block.text, space_after=8)]
            case blocks.Photos():
                return [*build_photo_rows(self.document, self.images, block.photos)]
            case blocks.Plan():
                return build_roof_plan(block, self.images, self.document.units)
            case blocks.Recording():
                return []
            case blocks.Table():
                return _add_gap(build_data_table(block, self.document))
            case _:
                assert_never(block)

    def _build_entry(self, entry: blocks.Entry) -> list[Flowable]:
        number = entry.pin.number
        bookmark = Bookmark(entry.pin.anchor or str(number), f"{number}. {entry.title}", level=1)
        header, body = _build_entry_header(entry), self._build_entry_body(entry.blocks)
        if not body:
            return [*keep_with_next(bookmark), header]
        has_photos = any(isinstance(flowable, PhotoRow) for flowable in body)
        page_break = [CondPageBreak(MIN_PHOTO_ENTRY_SPACE)] if has_photos else []
        return [*page_break, *keep_with_next(bookmark, header), *body]

    def _build_entry_body(self, model_blocks: Sequence[blocks.Block]) -> list[Flowable]:
        """Short text joins the row of a single photo that follows it, or the row above it."""
        match model_blocks:
            case [*text_blocks, blocks.Photos(photos=[photo])]:
                text, text_width = self._build_blocks(text_blocks), calculate_side_width(photo)
                if (
                    text_width > MIN_SIDE_TEXT_WIDTH
                    and measure_height(text, text_width) <= MAX_SIDE_TEXT_HEIGHT
                ):
                    return [PhotoRow(self.document, self.images, [photo], side_text=text)]
        return _attach_trailing_text(self._build_blocks(model_blocks))


def _attach_trailing_text(body: list[Flowable]) -> list[Flowable]:
    for index, flowable in reversed(list(enumerate(body))):
        if isinstance(flowable, PhotoRow):
            text = body[index + 1 :]
            if measure_height(text) > MAX_TEXT_BELOW_HEIGHT:
                break
            flowable.text_below = text
            return body[: index + 1]
    return body


def _add_gap(flowable: Flowable) -> list[Flowable]:
    flowable.spaceAfter = BLOCK_GAP
    return [flowable]


def _build_entry_header(entry: blocks.Entry) -> Flowable:
    title = [
        build_text(entry.title, theme.SUBHEADING),
        build_cell_text(entry.details, theme.CELL, color=theme.SECONDARY_TEXT),
    ]
    link = build_text("Open in Parapet", HEADER_LINK, link=entry.link) if entry.link else ""
    badge = Badge(entry.badge.text, entry.badge.tone)
    badge_width = badge.width + 20
    header = build_panel(
        [Pin(entry.pin.number, entry.pin.tone, 24), title, link, badge],
        [41, theme.CONTENT_WIDTH - 41 - 80 - badge_width, 80, badge_width],
        "neutral",
        *build_padding(0, 6),
        ("VALIGN", *ALL_CELLS, "MIDDLE"),
        ("ALIGN", *ALL_CELLS, "CENTER"),
    )
    header.spaceAfter = 9
    return header
