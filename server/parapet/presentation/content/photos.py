"""Photos with their stamps and captions, and the index of their times, positions and hashes."""

from collections.abc import Iterable

from parapet.models import JsonObject
from parapet.presentation.content.blocks import (
    Badge,
    Block,
    Caption,
    Cell,
    Column,
    Photo,
    Photos,
    Reference,
    Section,
    Table,
)
from parapet.presentation.formatting import format_distance, join_parts
from parapet.presentation.photo_stamp import (
    format_photo_flags,
    format_photo_position,
    format_photo_time,
    is_fix_approximate,
)
from parapet.presentation.report_document import ReportDocument

INDEX_COLUMNS = [
    Column("Photo", 70, style="compact"),
    Column("Taken", 128, style="compact"),
    Column("Recorded position", style="compact"),
    Column("SHA-256", 152, style="fine"),
]
INDEX_INTRODUCTION = (
    "Positions are latitude and longitude as recorded with each photo. The SHA-256 identifies the "
    "file as it was uploaded, without stamps or markup. A photo's number opens it."
)


def build_photo(
    document: ReportDocument,
    photo_id: str,
    region: JsonObject | None = None,
    badge: Badge | None = None,
) -> Photo:
    """`photo_id` must be in `document.photo_numbers`. `region` is drawn if it names the photo."""
    record = document.photos.get(photo_id)
    caption: list[str | None] = [document.format_finding_reference(photo_id)]
    stamp = []
    if record:
        caption += [record["caption"], _format_pairing(document, record), _format_caveats(record)]
        stamp = [
            format_photo_position(record, document.units),
            format_photo_time(record, document.time_zone),
        ]
    is_shown = record and record["remoteKey"] and not record["isFileMissing"]
    return Photo(
        id=photo_id,
        record=record,
        title=f"Photo {document.photo_numbers[photo_id]}",
        caption=join_parts(caption),
        stamp=stamp,
        absence=None if is_shown else document.describe_absent_photo(photo_id),
        region=region if region and region["photoId"] == photo_id else None,
        badge=badge,
    )


def build_dated_photo(
    document: ReportDocument, photo_id: str, label: str, tone: str = "neutral"
) -> Photo:
    """Return the photo under a badge such as "Before · Jan 5, 2027"."""
    taken_at = document.photos.get(photo_id, {}).get("takenAt")
    text = join_parts([label, taken_at and document.format_day(taken_at)])
    return build_photo(document, photo_id, badge=Badge(text, tone))


def build_photos(
    document: ReportDocument, photo_ids: Iterable[str], region: JsonObject | None = None
) -> list[Block]:
    photos = [build_photo(document, photo_id, region) for photo_id in photo_ids]
    return [Photos(photos)] if photos else []


def build_cover_photo(document: ReportDocument) -> Photo | None:
    """Return the author's choice if it is an uploaded photo of the report, else the first one."""
    chosen_id = document.record.get("coverPhotoId")
    own_ids = set(document.own_photo_ids)
    uploaded_ids = [key for key in document.uploaded_photo_ids if key in own_ids]
    photo_id = chosen_id if chosen_id in uploaded_ids else next(iter(uploaded_ids), None)
    return build_photo(document, photo_id) if photo_id else None


def build_photo_index(document: ReportDocument) -> Section:
    rows = [_build_index_row(document, photo_id) for photo_id in document.photo_numbers]
    blocks: list[Block] = [Caption(INDEX_INTRODUCTION), Table(INDEX_COLUMNS, rows)]
    return Section("Photo index", blocks if rows else [], is_evidence=True)


def _format_pairing(document: ReportDocument, photo: JsonObject) -> str | None:
    if not photo["beforePhotoId"]:
        return None
    before_number = document.photo_numbers.get(photo["beforePhotoId"])
    return f"After photo; compare photo {before_number}" if before_number else "After photo"


def _format_caveats(photo: JsonObject) -> str:
    placement = None if photo["planLat"] is None else "Pin placed by hand"
    return join_parts([format_photo_flags(photo), placement])


def _build_index_row(document: ReportDocument, photo_id: str) -> list[Cell]:
    reference = Reference(
        f"Photo {document.photo_numbers[photo_id]}",
        document.format_finding_reference(photo_id),
        photo_id=photo_id,
    )
    photo = document.photos.get(photo_id)
    if photo is None:
        return [reference, "", "", "Still uploading"]

    accuracy, sha256 = photo["accuracyM"], photo["sha256"]
    remarks = [
        document.describe_absent_photo(photo_id) if photo["isFileMissing"] else None,
        None
        if accuracy is None or is_fix_approximate(photo)
        else f"±{format_distance(accuracy, document.units)}",
        _format_caveats(photo),
    ]
    author_name = document.author_names[photo["authorId"]]
    return [
        reference,
        f"{format_photo_time(photo, document.time_zone)}\n{author_name}",
        f"{format_photo_position(photo, document.units)}\n{join_parts(remarks)}",
        f"{sha256[:32]}\n{sha256[32:]}" if sha256 else "Still uploading",
    ]
