"""What precedes a PDF's sections: the title block and the notices."""

from collections.abc import Sequence

from reportlab.platypus import Flowable, Spacer

from parapet.catalog import LABELS
from parapet.pdf import theme
from parapet.pdf.figures import build_facts
from parapet.pdf.graphics import QrLink
from parapet.pdf.letterhead import build_contact_lines
from parapet.pdf.tables import build_layout, build_panel
from parapet.pdf.text import Prefix, build_fitted, build_text
from parapet.presentation.content.blocks import Content, Notice
from parapet.presentation.formatting import join_parts
from parapet.presentation.report_document import ReportDocument

QR_SIZE = 76


def build_qr_block(document: ReportDocument) -> list[Flowable]:
    caption = build_text("Open in Parapet", theme.CAPTION, alignment=theme.CENTER)
    return [QrLink(document.link, QR_SIZE), Spacer(0, 8), caption]


def build_title_block(document: ReportDocument, content: Content) -> list[Flowable]:
    """Return the opening of a PDF that has no cover page."""
    text_width = theme.CONTENT_WIDTH - QR_SIZE - 2 * theme.GUTTER
    site = join_parts([document.project["name"], document.project["siteAddressLabel"]])
    text = [
        build_text(LABELS["reportType"][document.report_type], theme.VALUE, color=theme.LINK),
        build_text(content.title, theme.TITLE, space_after=3),
        build_text(site, theme.LEAD, color=theme.SECONDARY_TEXT, space_after=12),
        build_facts(content.facts, text_width, column_count=3),
    ]
    cells = [build_fitted(text, max_height=300), "", build_qr_block(document)]
    contact_lines = build_contact_lines(document.letterhead)
    return [
        *([*contact_lines, Spacer(0, 14)] if contact_lines else []),
        build_layout([cells], [text_width, 2 * theme.GUTTER, QR_SIZE]),
        build_text(content.limitations, theme.FINE_PRINT, space_before=10),
        Spacer(0, 8),
    ]


def build_notices(notices: Sequence[Notice]) -> list[Flowable]:
    story: list[Flowable] = []
    for notice in notices:
        text = build_text(notice.text, theme.CELL, Prefix(notice.title, theme.TONES["medium"][0]))
        story += [build_panel([text], [theme.CONTENT_WIDTH], "medium"), Spacer(0, 8)]
    return story
