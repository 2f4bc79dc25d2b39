"""Loads what the PDF, the exports and the report page show."""

from uuid import UUID

from flask import current_app

from parapet.models import JsonObject, User
from parapet.presentation.letterhead import build_letterhead
from parapet.presentation.report_document import ReportDocument
from parapet.report_types import REPORT_TYPES
from parapet.services.media.integrity import check_original, check_report_photos
from parapet.services.media.media_records import get_media_by_id
from parapet.services.media.volume import is_volume_mounted
from parapet.services.projects.roof_records import get_project_roof, get_roof_content
from parapet.services.reports.report_view import get_report_view
from parapet.sql import release_connection


def load_report_document(
    user: User, report_id: UUID, units: str, snapshot_number: int | None = None
) -> ReportDocument:
    """Load snapshot `snapshot_number`, else the latest one, else the draft."""
    view = get_report_view(user, report_id, snapshot_number, prefer_snapshot=True)
    check_report_photos(view)
    roof = _get_roof(view[REPORT_TYPES[view["reportType"]].record_key])
    public_url, letterhead = current_app.config["PUBLIC_URL"], build_letterhead(user.org)
    document = ReportDocument(view, user.org.name, public_url, units, roof, letterhead)
    release_connection()
    return document


def get_current_roof(project_id: UUID) -> JsonObject | None:
    roof = get_project_roof(project_id)
    return _omit_missing_background(project_id, get_roof_content(roof)) if roof else None


def _get_roof(record: JsonObject) -> JsonObject | None:
    """Return the roof as it was submitted or, for a draft, as it is now."""
    if "roof" not in record:
        return None
    project_id, roof = UUID(record["projectId"]), record["roof"]
    if record["state"] == "draft" and (current_roof := get_current_roof(project_id)):
        return current_roof
    return _omit_missing_background(project_id, roof)


def _omit_missing_background(project_id: UUID, roof: JsonObject | None) -> JsonObject | None:
    if roof and roof["background"] and not _has_picture(project_id, roof["background"]):
        return roof | {"background": None}
    return roof


def _has_picture(project_id: UUID, background: JsonObject) -> bool:
    photo_id = UUID(background["photoId"])
    photo = get_media_by_id(project_id, [photo_id]).get(photo_id)
    if not photo or photo.media_type != "photo" or photo.deleted_at or not photo.remote_key:
        return False
    return is_volume_mounted() and check_original(photo)
