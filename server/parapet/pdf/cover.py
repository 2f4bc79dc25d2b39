"""The cover page."""

from reportlab.platypus import Flowable

from parapet.pdf import theme
from parapet.pdf.figures import build_facts
from parapet.pdf.graphics import draw_logo
from parapet.pdf.images import ImagePaths
from parapet.pdf.letterhead import build_contact_lines, draw_company_logo
from parapet.pdf.opening import QR_SIZE, build_qr_block
from parapet.pdf.page import FOOTER_BASELINE, RIGHT_EDGE
from parapet.pdf.photo import draw_rotated_image
from parapet.pdf.tables import build_layout
from parapet.pdf.text import build_fitted, build_text
from parapet.presentation.content.blocks import Content, Cover
from parapet.presentation.fonts import REGULAR_FONT, SEMIBOLD_FONT
from parapet.presentation.photo_rotation import get_rotated_size
from parapet.presentation.report_document import ReportDocument

# Edges of the page's horizontal bands, measured from the bottom.
PHOTO_TOP = 704
TITLE_TOP = 364
TITLE_BOTTOM = 224
FACTS_BOTTOM = 68
BAND_PADDING = 12
GRID_SPACING = 34


class CoverPage(Flowable):
    def __init__(
        self, document: ReportDocument, content: Content, cover: Cover, images: ImagePaths
    ) -> None:
        super().__init__()
        self.document, self.content, self.cover, self.images = document, content, cover, images
        self.width, self.height = theme.PAGE_WIDTH, theme.PAGE_HEIGHT

    def draw(self) -> None:
        self._draw_letterhead()
        self.canv.setFillColor(theme.NAVY)
        self.canv.rect(0, TITLE_BOTTOM, self.width, PHOTO_TOP - TITLE_BOTTOM, stroke=0, fill=1)
        self._draw_picture()
        self._draw_title()
        self._draw_facts()
        self._draw_footer()

    def _draw_footer(self) -> None:
        limitations = build_text(self.content.limitations, theme.FINE_PRINT)
        limitations.wrapOn(self.canv, theme.CONTENT_WIDTH, FACTS_BOTTOM)
        limitations.drawOn(self.canv, theme.MARGIN, FOOTER_BASELINE + 14)
        self.canv.setFont(REGULAR_FONT, 8)
        self.canv.setFillColor(theme.SECONDARY_TEXT)
        self.canv.drawString(theme.MARGIN, FOOTER_BASELINE, self.document.link)
        self.canv.draw_page_number()

    def _draw_centered(
        self, content: list[Flowable], left: float, width: float, bottom: float, top: float
    ) -> None:
        """Draw `content` midway between `bottom` and `top`, scaled down if it is too tall."""
        block = build_fitted(content, max_height=top - bottom - 2 * BAND_PADDING)
        _, height = block.wrapOn(self.canv, width, top - bottom)
        block.drawOn(self.canv, left, (bottom + top - height) / 2)

    def _draw_letterhead(self) -> None:
        middle = (PHOTO_TOP + self.height) / 2
        letterhead = self.document.letterhead
        indent = draw_company_logo(self.canv, letterhead, theme.MARGIN, middle, 36) + theme.GUTTER
        org_name = build_text(self.document.org_name, theme.TITLE, size=16, leading=20)
        lines = [org_name, *build_contact_lines(letterhead)]
        self._draw_centered(lines, theme.MARGIN + indent, 395 - indent, PHOTO_TOP, self.height)
        self.canv.setFont(SEMIBOLD_FONT, 10)
        self.canv.setFillColor(theme.SECONDARY_TEXT)
        self.canv.drawRightString(RIGHT_EDGE, middle - 4, self.cover.label)

    def _draw_picture(self) -> None:
        """Fill the band with the cover photo, or with a grid if it has none."""
        height = PHOTO_TOP - TITLE_TOP
        self.canv.saveState()
        self.canv.translate(0, TITLE_TOP)
        band = self.canv.beginPath()
        band.rect(0, 0, self.width, height)
        self.canv.clipPath(band, stroke=0)
        if self.cover.photo and (photo := self.cover.photo.record):
            pixel_width, pixel_height = get_rotated_size(photo)
            scale = max(self.width / pixel_width, height / pixel_height)
            size = (pixel_width * scale, pixel_height * scale)
            self.canv.translate((self.width - size[0]) / 2, (height - size[1]) / 2)
            draw_rotated_image(self.canv, self.images[photo["id"]], photo["rotationDeg"], *size)
        else:
            offsets = list(range(0, int(self.width) + 1, GRID_SPACING))
            self.canv.setStrokeColor(theme.WHITE, alpha=0.1)
            self.canv.grid(offsets, offsets)
            if self.document.letterhead.logo is None:
                draw_logo(self.canv, self.width / 2 - 48, height / 2 - 48, 96)
        self.canv.restoreState()

    def _draw_title(self) -> None:
        project = self.document.project
        lines = [
            build_text(self.content.title, theme.SUBHEADING, color=theme.AMBER, space_after=3),
            build_text(
                project["name"],
                theme.TITLE,
                color=theme.WHITE,
                size=30,
                leading=36,
                space_after=5,
            ),
            build_text(project["siteAddressLabel"], theme.LEAD, color=theme.TEXT_ON_NAVY, size=13),
        ]
        self._draw_centered(lines, theme.MARGIN, theme.CONTENT_WIDTH, TITLE_BOTTOM, TITLE_TOP)

    def _draw_facts(self) -> None:
        facts_width = theme.CONTENT_WIDTH - QR_SIZE - theme.GUTTER
        facts = build_facts(self.content.facts, facts_width, column_count=3)
        # Fitted alone, so that the QR code keeps its size and its place at the margin.
        max_height = TITLE_BOTTOM - FACTS_BOTTOM - 2 * BAND_PADDING
        layout = build_layout(
            [[build_fitted([facts], max_height, facts_width), "", build_qr_block(self.document)]],
            [facts_width, theme.GUTTER, QR_SIZE],
        )
        self._draw_centered([layout], theme.MARGIN, theme.CONTENT_WIDTH, FACTS_BOTTOM, TITLE_BOTTOM)
