"""One photo with its markup, AI region and stamp, drawn as vectors over the image."""

from pathlib import Path

from reportlab.lib.colors import HexColor
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable

from parapet.models import JsonObject
from parapet.pdf import theme
from parapet.presentation import markup
from parapet.presentation.fonts import BOLD_FONT, SEMIBOLD_FONT, to_printable_line
from parapet.presentation.formatting import join_parts
from parapet.presentation.photo_stamp import format_photo_position, format_photo_time
from parapet.presentation.report_document import ReportDocument

STAMP_FONT_SIZE = 6.5
STAMP_LINE_HEIGHT = 8.5
STAMP_INSET = 5
STAMP_PADDING = 4
ROUND = 1  # The PDF code of round line caps and joins.
FILL_TEXT, STROKE_TEXT = 0, 1  # PDF text rendering modes.


def clip_to_rounded_box(canvas: Canvas, width: float, height: float) -> None:
    """Fill a rounded box with the current colour and clip later drawing to it."""
    path = canvas.beginPath()
    path.roundRect(0, 0, width, height, theme.RADIUS)
    canvas.clipPath(path, stroke=0, fill=1)


class StampedPhoto(Flowable):
    """The whole photo, never cropped, centred in `size`. Without `path` it is still uploading."""

    def __init__(
        self,
        document: ReportDocument,
        photo_id: str,
        path: Path | None,
        size: tuple[float, float],
        region: JsonObject | None,
    ) -> None:
        super().__init__()
        self.document, self.photo_id, self.path, self.region = document, photo_id, path, region
        self.width, self.height = size

    def draw(self) -> None:
        canvas = self.canv
        link = self.document.get_photo_link(self.photo_id)
        canvas.linkURL(link, (0, 0, self.width, self.height), relative=1)
        canvas.setFillColor(theme.MUTED)
        clip_to_rounded_box(canvas, self.width, self.height)
        photo = self.document.photos.get(self.photo_id)
        if photo and self.path:
            self._draw_image(photo)
        else:
            canvas.setFillColor(theme.SECONDARY_TEXT)
            canvas.setFont(SEMIBOLD_FONT, 9)
            canvas.drawCentredString(self.width / 2, self.height / 2, "Still uploading")
        if photo:
            self._draw_stamp(photo)

    def _draw_image(self, photo: JsonObject) -> None:
        scale = min(self.width / photo["width"], self.height / photo["height"])
        width, height = photo["width"] * scale, photo["height"] * scale
        self.canv.saveState()
        self.canv.translate((self.width - width) / 2, (self.height - height) / 2)
        self.canv.drawImage(str(self.path), 0, 0, width, height)
        self.canv.setLineCap(ROUND)
        self.canv.setLineJoin(ROUND)
        if self.region:
            _draw_region(self.canv, self.region, width, height)
        for shape in photo["markup"]:
            draw_shape = _draw_text_shape if shape["type"] == "text" else _draw_stroke_shape
            draw_shape(self.canv, shape, width, height)
        self.canv.restoreState()

    def _draw_stamp(self, photo: JsonObject) -> None:
        lines = [format_photo_position(photo), format_photo_time(photo, self.document.time_zone)]
        max_text_width = self.width - 2 * (STAMP_INSET + STAMP_PADDING)
        if stringWidth(join_parts(lines), SEMIBOLD_FONT, STAMP_FONT_SIZE) <= max_text_width:
            lines = [join_parts(lines)]
        text_width = max(stringWidth(line, SEMIBOLD_FONT, STAMP_FONT_SIZE) for line in lines)
        box_size = (text_width + 2 * STAMP_PADDING, len(lines) * STAMP_LINE_HEIGHT + 4)
        self.canv.setFillColor(theme.TEXT, alpha=0.82)
        self.canv.roundRect(STAMP_INSET, STAMP_INSET, *box_size, 3, stroke=0, fill=1)
        self.canv.setFillColor(theme.WHITE, alpha=1)
        self.canv.setFont(SEMIBOLD_FONT, STAMP_FONT_SIZE)
        for index, line in enumerate(lines):
            baseline = STAMP_INSET + 3.9 + (len(lines) - 1 - index) * STAMP_LINE_HEIGHT
            self.canv.drawString(STAMP_INSET + STAMP_PADDING, baseline, line)


def _draw_region(canvas: Canvas, region: JsonObject, width: float, height: float) -> None:
    left, bottom = region["x"] * width, (1 - region["y"] - region["h"]) * height
    for color, line_width in ((theme.WHITE, 3.2), (theme.TONES["ai"][0], 1.8)):
        canvas.setStrokeColor(color)
        canvas.setLineWidth(line_width)
        canvas.rect(left, bottom, region["w"] * width, region["h"] * height)


def _draw_stroke_shape(canvas: Canvas, shape: JsonObject, width: float, height: float) -> None:
    path = canvas.beginPath()
    for (start_x, start_y), *points in markup.build_polylines(shape, width, height):
        path.moveTo(start_x, height - start_y)
        for x, y in points:
            path.lineTo(x, height - y)
    canvas.setStrokeColor(HexColor(shape["color"]))
    canvas.setLineWidth(markup.STROKE_WIDTH_RATIO * max(width, height))
    canvas.drawPath(path)


def _draw_text_shape(canvas: Canvas, shape: JsonObject, width: float, height: float) -> None:
    x, y = markup.scale_points(shape, width, height)[0]
    canvas.setFont(BOLD_FONT, markup.FONT_SIZE_RATIO * max(width, height))
    canvas.setFillColor(HexColor(shape["color"]))
    canvas.setStrokeColor(theme.TEXT)
    canvas.setLineWidth(markup.STROKE_WIDTH_RATIO * max(width, height) / 2)
    for mode in (STROKE_TEXT, FILL_TEXT):
        canvas.saveState()
        canvas.drawString(x, height - y, to_printable_line(shape["text"]), mode=mode)
        canvas.restoreState()
