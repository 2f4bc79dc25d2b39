"""Compares stored originals with their rows, and keeps Media.is_file_missing current."""

from uuid import UUID

from flask import current_app

from parapet.models import JsonObject, Media, db
from parapet.services.media.media_records import get_media_by_id
from parapet.services.media.storage import calculate_sha256, get_media_path
from parapet.services.media.volume import is_volume_mounted, require_mounted_volume
from parapet.services.sync.changes import record_project_change
from parapet.sql import acquire_advisory_lock, release_connection


def check_original(media: Media, should_verify_hash: bool = False) -> bool:
    """Return whether the uploaded file is intact. Commits if that differs from the row's flag.

    Without should_verify_hash, a file of the recorded size counts as intact unless it is flagged.
    """
    if _is_intact(media, should_verify_hash) == media.is_file_missing:
        require_mounted_volume()
        acquire_advisory_lock(media.id)  # An upload may be restoring the file.
        db.session.refresh(media)
        _set_missing_flag(media, not _is_intact(media, should_verify_hash=True))
        release_connection()
    return not media.is_file_missing


def check_report_photos(view: JsonObject) -> None:
    """Check the originals of a get_report_view result, and update its photos' isFileMissing."""
    if not is_volume_mounted():
        return  # The files are unreachable, not lost.
    photos = {UUID(photo["id"]): photo for photo in view["photos"] if photo["remoteKey"]}
    for media_id, media in get_media_by_id(UUID(view["project"]["id"]), photos).items():
        photos[media_id]["isFileMissing"] = not check_original(media)
    release_connection()


def _is_intact(media: Media, should_verify_hash: bool) -> bool:
    path = get_media_path(media.id)
    try:
        byte_count = path.stat().st_size
    except FileNotFoundError:
        return False
    if media.byte_count is not None and not (should_verify_hash or media.is_file_missing):
        return byte_count == media.byte_count
    if calculate_sha256(path) != media.sha256:
        return False
    if media.byte_count is None:
        _store_byte_count(media, byte_count)
    return True


def _store_byte_count(media: Media, byte_count: int) -> None:
    """Commit at once: writers lock the project before the row, so this lock must not be held."""
    media.byte_count = byte_count
    release_connection()


def _set_missing_flag(media: Media, is_file_missing: bool) -> None:
    if media.is_file_missing == is_file_missing:
        return
    if is_file_missing:
        current_app.logger.error("The original of media %s is missing or damaged", media.id)
    if media.project_id:
        media.change_sequence = record_project_change(media.project_id)
    media.is_file_missing = is_file_missing
