"""Photos in justified rows with their captions."""

from collections.abc import Sequence
from functools import cached_property

from reportlab.platypus import Flowable, Spacer

from parapet.pdf import theme
from parapet.pdf.images import ImagePaths
from parapet.pdf.photo import StampedPhoto
from parapet.pdf.tables import build_layout
from parapet.pdf.text import Prefix, build_text, fit_text
from parapet.presentation.content.blocks import Photo
from parapet.presentation.fonts import to_printable_line
from parapet.presentation.photo_rotation import get_rotated_size
from parapet.presentation.report_document import ReportDocument

DEFAULT_ASPECT_RATIO = 4 / 3
MIN_ASPECT_RATIO, MAX_ASPECT_RATIO = 3 / 4, 2
# Two 4:3 photos fill a row at this height.
ROW_HEIGHT = (theme.CONTENT_WIDTH - theme.GUTTER) / 2 / DEFAULT_ASPECT_RATIO
MIN_ROW_HEIGHT, MAX_ROW_HEIGHT = 112, 245
MIN_LAST_ROW_HEIGHT = 140
SHRINK_STEP = 8
MAX_CAPTION_HEIGHT = 220
SIDE_TEXT_GAP = 16


class PhotoRow(Flowable):
    """One row, which shrinks down to MIN_ROW_HEIGHT if that lets it end the page."""

    def __init__(
        self,
        document: ReportDocument,
        images: ImagePaths,
        photos: Sequence[Photo],
        side_text: Sequence[Flowable] = (),
    ) -> None:
        super().__init__()
        self.document, self.images, self.photos, self.side_text = (
            document,
            images,
            photos,
            side_text,
        )
        self.text_below: Sequence[Flowable] = ()
        height = _calculate_justified_height(photos)
        self.full_image_height = ROW_HEIGHT if side_text or height > MAX_ROW_HEIGHT else height
        self.width, self.spaceAfter = theme.CONTENT_WIDTH, 12

    @cached_property
    def full_table(self) -> Flowable:
        return self._build_table(self.full_image_height)

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        self.table, image_height = self.full_table, self.full_image_height
        while True:
            _, self.height = self.table.wrapOn(self.canv, available_width, available_height)
            excess_height = self.height - available_height
            if excess_height <= 0 or image_height - excess_height < MIN_ROW_HEIGHT:
                return self.width, self.height
            image_height = max(image_height - max(excess_height, SHRINK_STEP), MIN_ROW_HEIGHT)
            self.table = self._build_table(image_height)

    def draw(self) -> None:
        self.table.drawOn(self.canv, 0, 0)

    def _build_table(self, image_height: float) -> Flowable:
        cells = [self._build_cell(photo, image_height) for photo in self.photos]
        widths = [cell[0].width + theme.GUTTER for cell in cells]
        widths[-1] -= theme.GUTTER
        if self.side_text:
            widths[-1] += SIDE_TEXT_GAP
            return build_layout(
                [[*cells, list(self.side_text)]], [*widths, self.width - sum(widths)]
            )
        table = build_layout([cells], widths)
        if self.text_below:
            return build_layout([[[table, Spacer(0, 6), *self.text_below]]], [self.width])
        return table

    def _build_cell(self, photo: Photo, height: float) -> list[Flowable]:
        width = height * _get_aspect_ratio(photo)
        link = self.document.get_photo_link(photo.id)
        caption = build_text(to_printable_line(photo.caption), theme.CAPTION, Prefix(photo.title))
        return [
            StampedPhoto(photo, self.images.get(photo.id), (width, height), link),
            Spacer(0, 4),
            fit_text(caption, MAX_CAPTION_HEIGHT, width),
        ]


def build_photo_rows(
    document: ReportDocument, images: ImagePaths, photos: Sequence[Photo]
) -> list[PhotoRow]:
    """A row takes two photos, and another if that leaves it at least ROW_HEIGHT tall.

    For the last photo, which would be alone in its row, MIN_LAST_ROW_HEIGHT is enough.
    """
    rows: list[list[Photo]] = []
    for number, photo in enumerate(photos, start=1):
        min_height = MIN_LAST_ROW_HEIGHT if number == len(photos) else ROW_HEIGHT
        if rows and (
            len(rows[-1]) == 1 or _calculate_justified_height([*rows[-1], photo]) >= min_height
        ):
            rows[-1].append(photo)
        else:
            rows.append([photo])
    return [PhotoRow(document, images, row) for row in rows]


def calculate_side_width(photo: Photo) -> float:
    """Return the width that a row with only `photo` leaves for `side_text`."""
    return theme.CONTENT_WIDTH - ROW_HEIGHT * _get_aspect_ratio(photo) - SIDE_TEXT_GAP


def _calculate_justified_height(photos: Sequence[Photo]) -> float:
    total_ratio = sum(map(_get_aspect_ratio, photos))
    return (theme.CONTENT_WIDTH - theme.GUTTER * (len(photos) - 1)) / total_ratio


def _get_aspect_ratio(photo: Photo) -> float:
    if not photo.record or not photo.record["remoteKey"]:
        return DEFAULT_ASPECT_RATIO
    width, height = get_rotated_size(photo.record)
    return min(max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO)
