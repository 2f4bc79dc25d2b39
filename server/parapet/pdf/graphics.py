"""Small vector drawings: the logo, the QR code, badges and numbered pins."""

from itertools import groupby

from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable

from parapet.pdf import theme
from parapet.presentation.fonts import BOLD_FONT, SEMIBOLD_FONT
from parapet.presentation.qr_matrix import build_qr_matrix

CAP_HEIGHT_RATIO = 0.727


def draw_logo(canvas: Canvas, x: float, y: float, size: float) -> None:
    """Draw assets/logo.svg, in its own 64-unit coordinates, with the lower left corner at x, y."""
    canvas.saveState()
    canvas.translate(x, y + size)
    canvas.scale(size / 64, -size / 64)
    canvas.setFillColor(theme.PRIMARY)
    canvas.roundRect(0, 0, 64, 64, 15, stroke=0, fill=1)
    canvas.setFillColor(theme.WHITE)
    for rectangle in ((11, 33, 8, 18), (45, 33, 8, 18), (11, 42, 42, 9)):
        canvas.rect(*rectangle, stroke=0, fill=1)
    pin = canvas.beginPath()
    pin.arc(23, 12, 41, 30, startAng=180, extent=180)
    pin.curveTo(41, 28, 32, 37, 32, 37)
    pin.curveTo(32, 37, 23, 28, 23, 21)
    canvas.setFillColor(theme.AMBER)
    canvas.drawPath(pin, stroke=0, fill=1)
    canvas.setFillColor(theme.PRIMARY)
    canvas.circle(32, 21, 3.4, stroke=0, fill=1)
    canvas.restoreState()


def draw_pin(canvas: Canvas, x: float, y: float, radius: float, number: int, tone: str) -> None:
    font_size = radius * (1.05 if number < 100 else 0.8)
    canvas.setFillColor(theme.TONES[tone][0])
    canvas.setStrokeColor(theme.WHITE)
    canvas.setLineWidth(radius / 8)
    canvas.circle(x, y, radius, stroke=1, fill=1)
    canvas.setFillColor(theme.WHITE)
    canvas.setFont(BOLD_FONT, font_size)
    canvas.drawCentredString(x, y - font_size * CAP_HEIGHT_RATIO / 2, str(number))


class Pin(Flowable):
    def __init__(self, number: int, tone: str, diameter: float) -> None:
        super().__init__()
        self.number, self.tone = number, tone
        self.width = self.height = diameter

    def draw(self) -> None:
        radius = self.width / 2
        draw_pin(self.canv, radius, radius, radius, self.number, self.tone)


class Badge(Flowable):
    FONT_SIZE = 8

    def __init__(self, text: str, tone: str) -> None:
        super().__init__()
        self.text, self.tone = text, tone
        self.width = stringWidth(text, SEMIBOLD_FONT, self.FONT_SIZE) + 13
        self.height = 15

    def draw(self) -> None:
        foreground, background = theme.TONES[self.tone]
        self.canv.setFillColor(background)
        self.canv.roundRect(0, 0, self.width, self.height, 4, stroke=0, fill=1)
        self.canv.setFillColor(foreground)
        self.canv.setFont(SEMIBOLD_FONT, self.FONT_SIZE)
        baseline = (self.height - self.FONT_SIZE * CAP_HEIGHT_RATIO) / 2
        self.canv.drawCentredString(self.width / 2, baseline, self.text)


class QrLink(Flowable):
    """A QR code of `url` that is also a link. The caller leaves the quiet zone around it."""

    def __init__(self, url: str, size: float) -> None:
        super().__init__()
        self.url = url
        self.width = self.height = size

    def draw(self) -> None:
        matrix = build_qr_matrix(self.url)
        self.canv.linkURL(self.url, (0, 0, self.width, self.height), relative=1)
        # One path, because viewers show seams between separately filled rectangles.
        path = self.canv.beginPath()
        for y, row in enumerate(reversed(matrix)):
            x = 0
            for is_dark, modules in groupby(row):
                run_length = len(list(modules))
                if is_dark:
                    path.rect(x, y, run_length, 1)
                x += run_length
        module_size = self.width / len(matrix)
        self.canv.scale(module_size, module_size)
        self.canv.setFillColor(theme.NAVY)
        self.canv.drawPath(path, stroke=0, fill=1)


class Bookmark(Flowable):
    """A link target named `key`, listed in the viewer's outline as `title`."""

    def __init__(self, key: str, title: str, level: int = 0) -> None:
        super().__init__()
        self.key, self.title, self.level = key, title, level

    def draw(self) -> None:
        self.canv.bookmarkHorizontal(self.key, 0, theme.GUTTER)
        self.canv.addOutlineEntry(self.title, self.key, self.level)
