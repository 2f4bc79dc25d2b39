"""The ZIP of a report's photos as uploaded, with a CSV manifest."""

import io
import zipfile
from collections.abc import Iterator, Mapping
from pathlib import Path

from PIL import Image

from parapet.exports.csv_writer import write_csv
from parapet.exports.file_names import build_file_name
from parapet.models import JsonObject
from parapet.presentation.formatting import to_project_time
from parapet.presentation.report_document import ReportDocument, get_finding_title
from parapet.services.media.images import ACCEPTED_FORMATS

MANIFEST_NAME = "photos.csv"
MANIFEST_COLUMNS = (
    "Photo",
    "File",
    "Status",
    "Findings",
    "Caption",
    "Latitude",
    "Longitude",
    "Accuracy (m)",
    "Heading (degrees)",
    "Simulated position",
    "Plan latitude",
    "Plan longitude",
    "Taken at",
    "Received at",
    "Taken by",
    "Source",
    "SHA-256",
    "Link",
)
EXTENSIONS = {"JPEG": "jpg", "MPO": "jpg", "PNG": "png", "WEBP": "webp", "AVIF": "avif"}


class _DrainableBuffer(io.BytesIO):
    """A seekable stream that holds only the bytes written since the last `take_bytes`.

    `zipfile` seeks back to write each entry's size and CRC into its header. On an unseekable
    stream it appends data descriptors instead, which some extractors reject for stored entries.
    """

    drained_byte_count = 0

    def tell(self) -> int:
        return self.drained_byte_count + super().tell()

    def seek(self, offset: int, whence: int = io.SEEK_SET) -> int:
        super().seek(offset - self.drained_byte_count if whence == io.SEEK_SET else offset, whence)
        return self.tell()

    def take_bytes(self) -> bytes:
        content = self.getvalue()
        self.drained_byte_count += len(content)
        super().seek(0)
        self.truncate()
        return content


def stream_photo_archive(
    document: ReportDocument, photo_paths: Mapping[str, Path]
) -> Iterator[bytes]:
    """Return the archive in chunks of one photo. `photo_paths` maps photo IDs to original files.

    Every file is opened before the first chunk, so an absent volume fails the request instead of
    truncating the download.
    """
    entry_names = {
        photo_id: _build_entry_name(document, photo_id, path)
        for photo_id, path in photo_paths.items()
    }
    files = {entry_names[photo_id]: path for photo_id, path in photo_paths.items()}
    return _generate_chunks(_build_manifest(document, entry_names), files)


def _generate_chunks(manifest: bytes, files: Mapping[str, Path]) -> Iterator[bytes]:
    buffer = _DrainableBuffer()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_STORED, strict_timestamps=False) as archive:
        archive.writestr(MANIFEST_NAME, manifest)
        for entry_name, path in files.items():
            archive.write(path, entry_name)
            yield buffer.take_bytes()
    yield buffer.take_bytes()


def _build_entry_name(document: ReportDocument, photo_id: str, path: Path) -> str:
    parts = [f"{document.photo_numbers[photo_id]:04d}"]
    if finding_numbers := document.finding_numbers_by_photo[photo_id]:
        number = finding_numbers[0]
        parts += [f"finding {number}", get_finding_title(document.findings[number - 1]).lower()]
    else:
        parts += _describe_defect_photo(document, photo_id)
    with Image.open(path, formats=ACCEPTED_FORMATS) as image:
        return build_file_name(parts, EXTENSIONS[str(image.format)])


def _describe_defect_photo(document: ReportDocument, photo_id: str) -> list[str]:
    """Return the name parts of a repair's after photo or of an earlier photo; else none."""
    for line in (*document.repair_items, *document.findings):
        defect = document.defects.get(line["defectId"])
        if defect and (photo_id in line["photoIds"] or photo_id in defect["photoIds"]):
            stage = "after" if photo_id in line["photoIds"] else "before"
            return [f"defect {defect['number']}", get_finding_title(defect).lower(), stage]
    return []


def _build_manifest(document: ReportDocument, entry_names: Mapping[str, str]) -> bytes:
    rows: list[list[object]] = [list(MANIFEST_COLUMNS)]
    for photo_id, number in document.photo_numbers.items():
        values: dict[str, object] = {
            "Photo": number,
            "File": entry_names.get(photo_id),
            "Status": "Uploaded"
            if photo_id in entry_names
            else document.describe_absent_photo(photo_id),
            "Findings": "; ".join(map(str, document.finding_numbers_by_photo[photo_id])),
            "Link": document.get_photo_link(photo_id),
        }
        if photo := document.photos.get(photo_id):
            values |= _get_photo_values(document, photo)
        rows.append([values.get(column) for column in MANIFEST_COLUMNS])
    return write_csv(rows)


def _get_photo_values(document: ReportDocument, photo: JsonObject) -> dict[str, object]:
    return {
        "Caption": photo["caption"],
        "Latitude": photo["lat"],
        "Longitude": photo["lng"],
        "Accuracy (m)": photo["accuracyM"],
        "Heading (degrees)": photo["headingDeg"],
        "Simulated position": "Yes" if photo["isLocationMocked"] else "No",
        "Plan latitude": photo["planLat"],
        "Plan longitude": photo["planLng"],
        "Taken at": _format_timestamp(photo["takenAt"], document.time_zone),
        "Received at": _format_timestamp(photo["receivedAt"], document.time_zone),
        "Taken by": document.author_names[photo["authorId"]],
        "Source": photo["source"].capitalize(),
        "SHA-256": photo["sha256"],
    }


def _format_timestamp(timestamp: str | None, time_zone: str) -> str | None:
    if timestamp is None:
        return None
    return to_project_time(timestamp, time_zone).isoformat(timespec="seconds")
