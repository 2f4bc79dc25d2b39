"""Report downloads. The web pages call the `send_` functions with their own session's user."""

from collections.abc import Iterator
from functools import partial
from uuid import UUID

from flask import Blueprint, Response

from parapet.api.routing import api_route
from parapet.errors import NotFoundError
from parapet.exports.file_names import build_download_name
from parapet.exports.photo_archive import stream_photo_archive
from parapet.exports.render_limits import render_within_limits
from parapet.exports.takeoff_export import render_takeoff_csv, render_takeoff_xlsx
from parapet.models import JsonObject, User
from parapet.pdf import render_report_pdf
from parapet.presentation.report_document import ReportDocument
from parapet.presentation.units import DEFAULT_UNITS
from parapet.schemas.documents import (
    PdfQuerySchema,
    SnapshotQuerySchema,
    TakeoffExportQuerySchema,
)
from parapet.services.media.storage import get_media_path
from parapet.services.reports.documents import load_report_document

MIME_TYPES = {
    "pdf": "application/pdf",
    "zip": "application/zip",
    "csv": "text/csv",
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
TAKEOFF_RENDERERS = {"csv": render_takeoff_csv, "xlsx": render_takeoff_xlsx}

blueprint = Blueprint("documents", __name__)


@api_route(
    blueprint,
    "GET",
    "/reports/<uuid:report_id>/pdf",
    query=PdfQuerySchema,
    content_types=[MIME_TYPES["pdf"]],
)
def get_report_pdf(user: User, report_id: UUID, query: JsonObject) -> Response:
    """Download a report as a PDF. For audience customer, it has no photo index."""
    return send_report_pdf(user, report_id, query["audience"], query["units"], query["snapshot"])


@api_route(
    blueprint,
    "GET",
    "/reports/<uuid:report_id>/photos.zip",
    query=SnapshotQuerySchema,
    content_types=[MIME_TYPES["zip"]],
)
def get_photo_archive(user: User, report_id: UUID, query: JsonObject) -> Response:
    """Download a report's photos as uploaded, with a CSV of their positions, times and hashes."""
    return send_photo_archive(user, report_id, query["snapshot"])


@api_route(
    blueprint,
    "GET",
    "/takeoffs/<uuid:report_id>/export",
    query=TakeoffExportQuerySchema,
    content_types=[MIME_TYPES["csv"], MIME_TYPES["xlsx"]],
)
def export_takeoff(user: User, report_id: UUID, query: JsonObject) -> Response:
    """Download a takeoff as CSV or XLSX."""
    return send_takeoff_export(user, report_id, query["format"], query["units"], query["snapshot"])


def send_report_pdf(
    user: User, report_id: UUID, audience: str, units: str, snapshot_number: int | None = None
) -> Response:
    document = load_report_document(user, report_id, units, snapshot_number)
    render = partial(render_report_pdf, document, has_evidence=audience == "insurer")
    pdf = render_within_limits(render, len(document.photos))
    response = _build_report_download(pdf.chunks, document, "pdf", disposition="inline")
    response.content_length = pdf.byte_count
    return response


def send_photo_archive(user: User, report_id: UUID, snapshot_number: int | None = None) -> Response:
    document = load_report_document(user, report_id, DEFAULT_UNITS, snapshot_number)
    photo_paths = {
        photo_id: get_media_path(photo_id, "full") for photo_id in document.uploaded_photo_ids
    }
    return _build_report_download(stream_photo_archive(document, photo_paths), document, "zip")


def send_takeoff_export(
    user: User,
    report_id: UUID,
    file_format: str,
    units: str = DEFAULT_UNITS,
    snapshot_number: int | None = None,
) -> Response:
    document = load_report_document(user, report_id, units, snapshot_number)
    if document.report_type != "takeoff":
        raise NotFoundError("Takeoff")
    return _build_report_download(TAKEOFF_RENDERERS[file_format](document), document, file_format)


def _build_report_download(
    body: bytes | Iterator[bytes],
    document: ReportDocument,
    extension: str,
    disposition: str = "attachment",
) -> Response:
    return build_download(body, build_download_name(document, extension), disposition)


def build_download(
    body: bytes | Iterator[bytes], file_name: str, disposition: str = "attachment"
) -> Response:
    response = Response(body, mimetype=MIME_TYPES[file_name.rpartition(".")[2]])
    response.headers.set("Content-Disposition", disposition, filename=file_name)
    return response
