"""The table of every photo's time, position and hash."""

from reportlab.platypus import Flowable

from parapet.pdf import theme
from parapet.pdf.blocks import build_heading
from parapet.pdf.tables import Cell, Column, build_data_table
from parapet.pdf.text import build_cell_text, build_text
from parapet.presentation.fonts import REGULAR_FONT, SEMIBOLD_FONT
from parapet.presentation.formatting import format_distance, join_parts
from parapet.presentation.photo_stamp import (
    format_photo_flags,
    format_photo_position,
    format_photo_time,
    is_fix_approximate,
)
from parapet.presentation.report_document import ReportDocument

ENTRY = theme.TextStyle(REGULAR_FONT, 7.5, 11)
ENTRY_LINK = theme.TextStyle(SEMIBOLD_FONT, 7.5, 11, theme.LINK)
COLUMNS = [
    Column("Photo", 70),
    Column("Taken", 128, style=ENTRY),
    Column("Recorded position", style=ENTRY),
    Column("SHA-256", 152, style=theme.FINE_PRINT),
]
INTRODUCTION = (
    "Positions are latitude and longitude as recorded with each photo. The SHA-256 identifies the "
    "file as it was uploaded, without stamps or markup. A photo's number opens it in Parapet."
)


def build_photo_index(document: ReportDocument) -> list[Flowable]:
    if not document.photo_numbers:
        return []
    rows = [_build_row(document, photo_id) for photo_id in document.photo_numbers]
    return [
        *build_heading("Photo index", content_height=110),
        build_text(INTRODUCTION, theme.CAPTION, space_after=4),
        build_data_table(COLUMNS, rows),
    ]


def _build_row(document: ReportDocument, photo_id: str) -> list[Cell]:
    title = f"Photo {document.photo_numbers[photo_id]}"
    reference = [
        build_text(title, ENTRY_LINK, link=document.get_photo_link(photo_id)),
        build_cell_text(document.format_finding_reference(photo_id), ENTRY),
    ]
    photo = document.photos.get(photo_id)
    if photo is None:
        return [reference, "", "", "Still uploading"]

    accuracy, sha256 = photo["accuracyM"], photo["sha256"]
    remarks = [
        document.describe_absent_photo(photo_id) if photo["isFileMissing"] else None,
        None
        if accuracy is None or is_fix_approximate(photo)
        else f"±{format_distance(accuracy, document.units)}",
        format_photo_flags(photo),
        None if photo["planLat"] is None else "Pin placed by hand",
    ]
    author_name = document.author_names[photo["authorId"]]
    return [
        reference,
        f"{format_photo_time(photo, document.time_zone)}\n{author_name}",
        f"{format_photo_position(photo, document.units)}\n{join_parts(remarks)}",
        f"{sha256[:32]}\n{sha256[32:]}" if sha256 else "Still uploading",
    ]
