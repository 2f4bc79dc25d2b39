"""Photos in justified rows with their captions."""

from reportlab.platypus import Flowable, Spacer

from parapet.models import JsonObject
from parapet.pdf import theme
from parapet.pdf.blocks import build_heading
from parapet.pdf.images import ImagePaths
from parapet.pdf.photo import StampedPhoto
from parapet.pdf.tables import ALL_CELLS, build_layout
from parapet.pdf.text import Prefix, build_fitted, build_text
from parapet.presentation.fonts import to_printable_line
from parapet.presentation.formatting import join_parts
from parapet.presentation.photo_rotation import get_rotated_size
from parapet.presentation.photo_stamp import format_photo_flags
from parapet.presentation.report_document import ReportDocument

DEFAULT_ASPECT_RATIO = 4 / 3
MIN_ASPECT_RATIO, MAX_ASPECT_RATIO = 3 / 4, 2
# Two 4:3 photos fill a row at this height.
ROW_HEIGHT = (theme.CONTENT_WIDTH - theme.GUTTER) / 2 / DEFAULT_ASPECT_RATIO
MAX_ROW_HEIGHT = 245
MAX_CAPTION_HEIGHT = 220


def build_photo_section(document: ReportDocument, images: ImagePaths, title: str) -> list[Flowable]:
    """Return the section of the photos that belong to the report itself, not to a finding."""
    rows = build_photo_rows(document, images, document.record["photoIds"])
    if not rows:
        return []
    _, first_row_height = rows[0].wrap(theme.CONTENT_WIDTH, theme.PAGE_HEIGHT)
    return [*build_heading(title, first_row_height), *rows]


def build_photo_rows(
    document: ReportDocument,
    images: ImagePaths,
    photo_ids: list[str],
    region: JsonObject | None = None,
) -> list[Flowable]:
    """`region` is a finding's `aiRegion`; it is drawn on the photo that it names."""
    rows = []
    for row_ids in _split_into_rows(document, photo_ids):
        height = _calculate_justified_height(document, row_ids)
        if height > MAX_ROW_HEIGHT:
            height = ROW_HEIGHT
        cells = [
            build_photo_cell(document, images, photo_id, height, region) for photo_id in row_ids
        ]
        widths = [cell[0].width + theme.GUTTER for cell in cells]
        widths[-1] -= theme.GUTTER
        rows.append(build_layout([cells], widths, ("BOTTOMPADDING", *ALL_CELLS, 9)))
    return rows


def build_photo_cell(
    document: ReportDocument,
    images: ImagePaths,
    photo_id: str,
    height: float,
    region: JsonObject | None,
) -> list[Flowable]:
    """Return the photo, followed by its caption."""
    width = height * _get_aspect_ratio(document, photo_id)
    own_region = region if region and region["photoId"] == photo_id else None
    return [
        StampedPhoto(document, photo_id, images.get(photo_id), (width, height), own_region),
        Spacer(0, 4),
        build_fitted([_build_caption(document, photo_id)], MAX_CAPTION_HEIGHT, width),
    ]


def _split_into_rows(document: ReportDocument, photo_ids: list[str]) -> list[list[str]]:
    """A row takes two photos, and a third if that leaves it at least ROW_HEIGHT tall."""
    rows: list[list[str]] = []
    for photo_id in photo_ids:
        if rows and (
            len(rows[-1]) == 1
            or _calculate_justified_height(document, [*rows[-1], photo_id]) >= ROW_HEIGHT
        ):
            rows[-1].append(photo_id)
        else:
            rows.append([photo_id])
    return rows


def _calculate_justified_height(document: ReportDocument, photo_ids: list[str]) -> float:
    total_ratio = sum(_get_aspect_ratio(document, photo_id) for photo_id in photo_ids)
    return (theme.CONTENT_WIDTH - theme.GUTTER * (len(photo_ids) - 1)) / total_ratio


def _get_aspect_ratio(document: ReportDocument, photo_id: str) -> float:
    photo = document.photos.get(photo_id)
    if not photo or not photo["remoteKey"]:
        return DEFAULT_ASPECT_RATIO
    width, height = get_rotated_size(photo)
    return min(max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO)


def _build_caption(document: ReportDocument, photo_id: str) -> Flowable:
    parts: list[str | None] = [document.format_finding_reference(photo_id)]
    if photo := document.photos.get(photo_id):
        parts += [photo["caption"], _format_pairing(document, photo), format_photo_flags(photo)]
    title = Prefix(f"Photo {document.photo_numbers[photo_id]}")
    return build_text(to_printable_line(join_parts(parts)), theme.CAPTION, title)


def _format_pairing(document: ReportDocument, photo: JsonObject) -> str | None:
    if not photo["beforePhotoId"]:
        return None
    before_number = document.photo_numbers.get(photo["beforePhotoId"])
    return f"After photo; compare photo {before_number}" if before_number else "After photo"
