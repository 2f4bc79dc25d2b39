"""Keeps deleted photos out of a submission."""

from typing import Any

from parapet.models import Media, Report
from parapet.report_types import get_referenced_media_ids
from parapet.services.media.media_records import get_media_by_id


def omit_deleted_photos(report: Report) -> list[Media]:
    """Remove the deleted photos from report's content, and return them.

    A phone removes a photo that it deletes from its user's drafts, but not from a colleague's.
    """
    media_by_id = get_media_by_id(report.project_id, get_referenced_media_ids(report))
    photos = [media for media in media_by_id.values() if media.deleted_at]
    if photos:
        report.content = _remove_photo_ids(report.content, {str(photo.id) for photo in photos})
    return photos


def _remove_photo_ids(value: Any, photo_ids: set[str]) -> Any:
    if isinstance(value, list):
        return [_remove_photo_ids(item, photo_ids) for item in value]
    if not isinstance(value, dict):
        return value
    if value.get("photoId") in photo_ids:  # An object about one photo, such as an AI region.
        return None
    result = {key: _remove_photo_ids(item, photo_ids) for key, item in value.items()}
    if "photoIds" in result:
        result["photoIds"] = [item for item in result["photoIds"] if item not in photo_ids]
    return result
