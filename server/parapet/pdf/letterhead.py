"""The organisation's logo, contact details and disclaimer."""

from io import BytesIO

from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable

from parapet.pdf import theme
from parapet.pdf.graphics import draw_logo
from parapet.pdf.text import build_text
from parapet.presentation.letterhead import Letterhead

MAX_LOGO_ASPECT_RATIO = 3.5


def draw_company_logo(
    canvas: Canvas, letterhead: Letterhead, x: float, middle: float, max_height: float
) -> float:
    """Draw the organisation's logo, else Parapet's, from x to the right. Return its width."""
    if letterhead.logo is None:
        draw_logo(canvas, x, middle - max_height / 2, max_height)
        return max_height
    width, height = letterhead.fit_logo(MAX_LOGO_ASPECT_RATIO * max_height, max_height)
    canvas.drawImage(ImageReader(BytesIO(letterhead.logo)), x, middle - height / 2, width, height)
    return width


def build_contact_lines(letterhead: Letterhead) -> list[Flowable]:
    return [build_text(line, theme.CAPTION) for line in letterhead.contact_lines]


def build_disclaimer(letterhead: Letterhead) -> list[Flowable]:
    if not letterhead.disclaimer:
        return []
    return [build_text(letterhead.disclaimer, theme.FINE_PRINT, space_before=14)]
