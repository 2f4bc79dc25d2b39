"""Page templates, the running header and the footer."""

import io
import threading
from typing import Any

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from parapet.pdf import theme
from parapet.pdf.letterhead import draw_company_logo
from parapet.pdf.text import truncate_text
from parapet.presentation.fonts import REGULAR_FONT, SEMIBOLD_FONT
from parapet.presentation.formatting import format_date, join_parts
from parapet.presentation.report_document import ReportDocument

RIGHT_EDGE = theme.PAGE_WIDTH - theme.MARGIN
HEADER_BASELINE = theme.PAGE_HEIGHT - 43
FOOTER_BASELINE = 32
PAGE_CENTER = theme.PAGE_WIDTH / 2
FOOTER_LINK_BOX = (PAGE_CENTER - 36, FOOTER_BASELINE - 6, PAGE_CENTER + 36, FOOTER_BASELINE + 12)
FONT_SIZE = theme.CAPTION.size

# reportlab subsets a font through one read position that all documents share.
_save_lock = threading.Lock()


class NumberedCanvas(Canvas):
    """Prints "Page n of m" through forms that are defined once the page count is known."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.numbered_pages: list[int] = []

    def draw_page_number(self) -> None:
        self.numbered_pages.append(self.getPageNumber())
        self.doForm(f"page-number-{self.getPageNumber()}")

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in self.numbered_pages:
            self.beginForm(f"page-number-{page_number}")
            self.setFont(REGULAR_FONT, FONT_SIZE)
            self.setFillColor(theme.SECONDARY_TEXT)
            self.drawRightString(RIGHT_EDGE, FOOTER_BASELINE, f"Page {page_number} of {page_count}")
            self.endForm()
        with _save_lock:
            super().save()


def render_story(document: ReportDocument, story: list[Flowable], has_cover: bool) -> bytes:
    """With `has_cover`, the first flowable of `story` gets a whole page without margins."""
    body_frame = Frame(
        theme.MARGIN, theme.BOTTOM_MARGIN, theme.CONTENT_WIDTH, theme.BODY_HEIGHT, 0, 0, 0, 0
    )
    cover_frame = Frame(0, 0, theme.PAGE_WIDTH, theme.PAGE_HEIGHT, 0, 0, 0, 0)

    def decorate_page(canvas: NumberedCanvas, _template: BaseDocTemplate) -> None:
        if not canvas.hasForm("margins"):
            canvas.beginForm("margins")
            _draw_header(canvas, document)
            _draw_footer(canvas, document)
            canvas.endForm()
        canvas.doForm("margins")
        canvas.linkURL(document.link, FOOTER_LINK_BOX)
        canvas.draw_page_number()

    body = PageTemplate("body", [body_frame], onPage=decorate_page)
    cover = PageTemplate("cover", [cover_frame], autoNextPageTemplate="body")
    output = io.BytesIO()
    BaseDocTemplate(
        output,
        pagesize=(theme.PAGE_WIDTH, theme.PAGE_HEIGHT),
        pageTemplates=[cover, body] if has_cover else [body],
        initialFontName=REGULAR_FONT,
        title=join_parts([document.title, document.project["name"], format_date(document.date)]),
        subject=document.revision_label,
        author=document.org_name,
        creator="Parapet",
        lang="en-US",
        displayDocTitle=True,
    ).build(story, canvasmaker=NumberedCanvas)
    return output.getvalue()


def _draw_header(canvas: Canvas, document: ReportDocument) -> None:
    logo_width = draw_company_logo(
        canvas, document.letterhead, theme.MARGIN, HEADER_BASELINE + 3, 16
    )
    canvas.setFont(theme.STRONG_CELL.font_name, theme.STRONG_CELL.size)
    canvas.setFillColor(theme.TEXT)
    org_name = truncate_text(document.org_name, theme.STRONG_CELL, 206 - logo_width)
    canvas.drawString(theme.MARGIN + logo_width + 7, HEADER_BASELINE, org_name)

    canvas.setFont(REGULAR_FONT, FONT_SIZE)
    canvas.setFillColor(theme.SECONDARY_TEXT)
    subject = join_parts([document.project["name"], document.title])
    canvas.drawRightString(RIGHT_EDGE, HEADER_BASELINE, truncate_text(subject, theme.CAPTION, 285))

    canvas.setStrokeColor(theme.BORDER)
    canvas.setLineWidth(theme.HAIRLINE)
    canvas.line(theme.MARGIN, HEADER_BASELINE - 14, RIGHT_EDGE, HEADER_BASELINE - 14)


def _draw_footer(canvas: Canvas, document: ReportDocument) -> None:
    canvas.setFont(REGULAR_FONT, FONT_SIZE)
    canvas.setFillColor(theme.SECONDARY_TEXT)
    revision = join_parts([format_date(document.date), document.revision_label])
    canvas.drawString(theme.MARGIN, FOOTER_BASELINE, revision)

    canvas.setFont(SEMIBOLD_FONT, FONT_SIZE)
    canvas.setFillColor(theme.LINK)
    canvas.drawCentredString(PAGE_CENTER, FOOTER_BASELINE, "Open in Parapet")
