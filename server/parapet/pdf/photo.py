"""One photo with its markup, AI region and stamp, drawn as vectors over the image."""

from pathlib import Path

from reportlab.lib.colors import HexColor
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable

from parapet.models import JsonObject
from parapet.pdf import theme
from parapet.pdf.graphics import Badge
from parapet.presentation import markup
from parapet.presentation.content.blocks import Photo
from parapet.presentation.fonts import BOLD_FONT, SEMIBOLD_FONT
from parapet.presentation.formatting import join_parts
from parapet.presentation.photo_rotation import get_rotated_markup, get_rotated_size, rotate_region

STAMP_FONT_SIZE = 6.5
STAMP_LINE_HEIGHT = 8.5
STAMP_PADDING = 6
ROUND = 1  # The PDF code of round line caps and joins.
FILL_TEXT, STROKE_TEXT = 0, 1  # PDF text rendering modes.


def clip_to_rounded_box(canvas: Canvas, width: float, height: float) -> None:
    """Fill a rounded box with the current colour and clip later drawing to it."""
    path = canvas.beginPath()
    path.roundRect(0, 0, width, height, theme.RADIUS)
    canvas.clipPath(path, stroke=0, fill=1)


def draw_rotated_image(
    canvas: Canvas, path: Path, rotation_deg: int, width: float, height: float
) -> None:
    """Fill the box from the origin to (`width`, `height`) with the image, turned clockwise."""
    image_width, image_height = (height, width) if rotation_deg % 180 else (width, height)
    canvas.saveState()
    canvas.translate(width / 2, height / 2)
    canvas.rotate(-rotation_deg)
    canvas.drawImage(str(path), -image_width / 2, -image_height / 2, image_width, image_height)
    canvas.restoreState()


class StampedPhoto(Flowable):
    """The whole photo, never cropped, centred in `size`, with its stamp in a band below."""

    def __init__(
        self, photo: Photo, path: Path | None, size: tuple[float, float], link: str
    ) -> None:
        super().__init__()
        self.photo, self.path, self.link = photo, path, link
        self.width, self.image_height = size
        self.stamp_lines = self._build_stamp_lines()
        self.stamp_height = len(self.stamp_lines) * STAMP_LINE_HEIGHT + 4 if self.stamp_lines else 0
        self.height = self.image_height + self.stamp_height

    def draw(self) -> None:
        canvas = self.canv
        canvas.linkURL(self.link, (0, 0, self.width, self.height), relative=1)
        canvas.setFillColor(theme.MUTED)
        clip_to_rounded_box(canvas, self.width, self.height)
        if self.photo.absence:
            canvas.setFillColor(theme.SECONDARY_TEXT)
            canvas.setFont(SEMIBOLD_FONT, 9)
            canvas.drawCentredString(self.width / 2, self.height / 2, self.photo.absence)
        elif self.photo.record and self.path:
            self._draw_image(self.photo.record, self.path)
        if self.photo.badge:
            badge = Badge(self.photo.badge.text, self.photo.badge.tone)
            badge.drawOn(canvas, STAMP_PADDING, self.height - STAMP_PADDING - badge.height)
        self._draw_stamp()

    def _draw_image(self, photo: JsonObject, path: Path) -> None:
        pixel_width, pixel_height = get_rotated_size(photo)
        scale = min(self.width / pixel_width, self.image_height / pixel_height)
        width, height = pixel_width * scale, pixel_height * scale
        self.canv.saveState()
        self.canv.translate(
            (self.width - width) / 2, self.stamp_height + (self.image_height - height) / 2
        )
        draw_rotated_image(self.canv, path, photo["rotationDeg"], width, height)
        self.canv.setLineCap(ROUND)
        self.canv.setLineJoin(ROUND)
        if region := self.photo.region:
            _draw_region(self.canv, rotate_region(region, photo["rotationDeg"]), width, height)
        for shape in get_rotated_markup(photo):
            draw_shape = _draw_text_shape if shape["type"] == "text" else _draw_stroke_shape
            draw_shape(self.canv, shape, width, height)
        self.canv.restoreState()

    def _build_stamp_lines(self) -> list[str]:
        lines = self._wrap_stamp_text(join_parts(self.photo.stamp))
        if len(lines) == 1:
            return lines
        return [line for text in self.photo.stamp for line in self._wrap_stamp_text(text)]

    def _wrap_stamp_text(self, text: str) -> list[str]:
        """If `text` is too wide for one line, each of its parts starts a new one."""
        width = self.width - 2 * STAMP_PADDING
        if stringWidth(text, SEMIBOLD_FONT, STAMP_FONT_SIZE) <= width:
            return [text] if text else []
        return simpleSplit(text.replace(" · ", "\n"), SEMIBOLD_FONT, STAMP_FONT_SIZE, width)

    def _draw_stamp(self) -> None:
        self.canv.setFillColor(theme.TEXT)
        self.canv.rect(0, 0, self.width, self.stamp_height, stroke=0, fill=1)
        self.canv.setFillColor(theme.WHITE)
        self.canv.setFont(SEMIBOLD_FONT, STAMP_FONT_SIZE)
        for index, line in enumerate(self.stamp_lines, start=1):
            baseline = self.stamp_height - index * STAMP_LINE_HEIGHT
            self.canv.drawString(STAMP_PADDING, baseline, line)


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
    text, x, y, font_size = markup.lay_out_text(shape, width, height)
    canvas.setFont(BOLD_FONT, font_size)
    canvas.setFillColor(HexColor(shape["color"]))
    canvas.setStrokeColor(theme.TEXT)
    canvas.setLineWidth(markup.STROKE_WIDTH_RATIO * max(width, height) / 2)
    for mode in (STROKE_TEXT, FILL_TEXT):
        canvas.saveState()
        canvas.drawString(x, height - y, text, mode=mode)
        canvas.restoreState()
