"""A shareable JPEG copy of a photo, with its markup and stamp drawn and its position in EXIF."""

import io
import math

from PIL import Image, ImageDraw, ImageFont
from PIL.ExifTags import GPS, IFD, Base
from PIL.TiffImagePlugin import IFDRational

from parapet.models import JsonObject
from parapet.presentation.fonts import BOLD_FONT, REGULAR_FONT, get_font_path, to_printable_line
from parapet.presentation.formatting import to_project_time
from parapet.presentation.markup import STROKE_WIDTH_RATIO, build_polylines, lay_out_text
from parapet.presentation.photo_rotation import get_rotated_markup
from parapet.presentation.photo_stamp import get_stamp_lines
from parapet.services.media.storage import get_media_path, open_upright_image

MAX_SIDE_PX = 2600
JPEG_QUALITY = 88
STAMP_FONT_SIZE_RATIO = 0.025
STAMP_BACKGROUND = (14, 21, 29)
TEXT_OUTLINE_COLOR = (14, 21, 29)


def render_stamped_photo(photo: JsonObject, project: JsonObject) -> bytes:
    """Return an upright JPEG of the uploaded `photo`. The stored file is not modified."""
    image = open_upright_image(get_media_path(photo["id"], "full"), MAX_SIDE_PX)
    image = image.rotate(-photo["rotationDeg"], expand=True)
    for shape in get_rotated_markup(photo):
        _draw_shape(image, shape)
    image = _append_stamp(image, photo, project)
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, exif=_build_exif(photo, project["timeZone"]))
    return output.getvalue()


def _load_font(font_name: str, size: float) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(get_font_path(font_name), max(size, 1))


def _draw_shape(image: Image.Image, shape: JsonObject) -> None:
    draw = ImageDraw.Draw(image)
    long_side = max(image.size)
    stroke_width = math.ceil(STROKE_WIDTH_RATIO * long_side)
    if shape["type"] == "text":
        text, x, y, font_size = lay_out_text(shape, *image.size)
        draw.text(
            (x, y),
            text,
            fill=shape["color"],
            font=_load_font(BOLD_FONT, font_size),
            anchor="ls",
            stroke_width=stroke_width / 4,
            stroke_fill=TEXT_OUTLINE_COLOR,
        )
        return
    for points in build_polylines(shape, *image.size):
        draw.line(points, fill=shape["color"], width=stroke_width)
        # Pillow has no line caps, so a disc on each vertex rounds the caps and joins.
        for point in points:
            draw.circle(point, (stroke_width - 1) / 2, fill=shape["color"])


def _append_stamp(image: Image.Image, photo: JsonObject, project: JsonObject) -> Image.Image:
    """Return `image` with the stamp in a band below it, where it hides nothing."""
    title, *details = get_stamp_lines(photo, project)
    lines = [(BOLD_FONT, to_printable_line(title)), *((REGULAR_FONT, text) for text in details)]
    font_size = STAMP_FONT_SIZE_RATIO * min(image.size)
    line_height, padding = font_size * 1.35, font_size * 0.7
    max_text_width = image.width - 2 * padding
    text_widths = [_load_font(name, font_size).getlength(text) for name, text in lines]
    band_height = math.ceil(2 * padding + line_height * len(lines))

    stamped = Image.new("RGB", (image.width, image.height + band_height), STAMP_BACKGROUND)
    stamped.paste(image)
    draw = ImageDraw.Draw(stamped)
    for index, (font_name, text) in enumerate(lines):
        fitted_size = font_size * max_text_width / max(text_widths[index], max_text_width)
        position = (padding, image.height + padding + line_height * (index + 0.5))
        draw.text(position, text, "white", _load_font(font_name, fitted_size), anchor="lm")
    return stamped


def _build_exif(photo: JsonObject, time_zone: str) -> Image.Exif:
    exif = Image.Exif()
    exif[Base.Software] = "Parapet"
    exif[Base.Orientation] = 1
    if photo["takenAt"] is not None:
        taken_at = to_project_time(photo["takenAt"], time_zone)
        offset = f"{taken_at:%z}"
        exif[IFD.Exif] = {
            Base.ExifVersion: b"0231",
            Base.DateTimeOriginal: f"{taken_at:%Y:%m:%d %H:%M:%S}",
            Base.OffsetTimeOriginal: f"{offset[:3]}:{offset[3:5]}",
        }
    if photo["lat"] is not None:
        exif[IFD.GPSInfo] = _build_gps_tags(photo)
    return exif


def _build_gps_tags(photo: JsonObject) -> dict[int, object]:
    tags: dict[int, object] = {
        GPS.GPSVersionID: bytes([2, 3, 0, 0]),
        GPS.GPSLatitudeRef: "S" if photo["lat"] < 0 else "N",
        GPS.GPSLatitude: _to_degrees_minutes_seconds(photo["lat"]),
        GPS.GPSLongitudeRef: "W" if photo["lng"] < 0 else "E",
        GPS.GPSLongitude: _to_degrees_minutes_seconds(photo["lng"]),
    }
    if photo["accuracyM"] is not None:
        tags[GPS.GPSHPositioningError] = IFDRational(round(photo["accuracyM"] * 100), 100)
    if photo["headingDeg"] is not None:
        tags[GPS.GPSImgDirectionRef] = "T"
        tags[GPS.GPSImgDirection] = IFDRational(round(photo["headingDeg"] * 100) % 36_000, 100)
    return tags


def _to_degrees_minutes_seconds(coordinate: float) -> tuple[IFDRational, ...]:
    total_minutes, milliseconds = divmod(round(abs(coordinate) * 3_600_000), 60_000)
    degrees, minutes = divmod(total_minutes, 60)
    return IFDRational(degrees), IFDRational(minutes), IFDRational(milliseconds, 1000)
