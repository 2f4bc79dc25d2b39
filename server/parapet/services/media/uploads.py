"""Receives the file of a photo, voice note or screenshot."""

import os
from dataclasses import asdict
from functools import partial
from pathlib import Path
from typing import IO, Any
from uuid import UUID

from parapet.clock import get_now
from parapet.errors import ApiError, InvalidFieldError, NotFoundError
from parapet.jobs.queue import enqueue_job
from parapet.models import Media, User, db
from parapet.services.media.audio import inspect_uploaded_audio
from parapet.services.media.images import inspect_uploaded_image
from parapet.services.media.integrity import check_original
from parapet.services.media.media_records import create_media, get_media_record
from parapet.services.media.photo_moves import lock_media_projects
from parapet.services.media.storage import (
    build_provisional_path,
    calculate_sha256,
    stage_file,
    store_original,
)
from parapet.services.media.volume import require_writable_volume
from parapet.services.permissions import get_writable_project
from parapet.services.reports.submissions import lock_completed_inspections
from parapet.sql import acquire_advisory_lock, release_connection

MEGABYTE = 2**20
MAX_FILE_MB_BY_MEDIA_TYPE = {"photo": 40, "screenshot": 40, "voice_note": 15}
MAX_FORM_FIELD_BYTE_COUNT = 64 * 1024
MAX_UPLOAD_BYTE_COUNT = (
    max(MAX_FILE_MB_BY_MEDIA_TYPE.values()) * MEGABYTE + MAX_FORM_FIELD_BYTE_COUNT
)


def receive_upload(user: User, upload: dict[str, Any], stream: IO[bytes]) -> Media:
    """Attach the file to its record, creating that if needed.

    A repeat changes nothing, unless the stored file is missing or damaged: then it restores it.
    """
    upload = _remove_unused_fields(upload)
    media = authorize_upload(user, upload)
    if media and has_intact_file(media):
        return media
    require_writable_volume()
    validate_file_size(measure_stream(stream), upload["media_type"])
    release_connection()

    is_audio = upload["media_type"] == "voice_note"
    inspect_file = inspect_uploaded_audio if is_audio else inspect_uploaded_image
    with stage_file(iter(partial(stream.read, MEGABYTE), b"")) as staged_path:
        file_fields = asdict(inspect_file(staged_path)) | {
            "sha256": calculate_sha256(staged_path),
            "byte_count": staged_path.stat().st_size,
        }
        media = _attach_file(user.id, upload, staged_path, file_fields)
    release_connection()
    build_provisional_path(upload["id"]).unlink(missing_ok=True)
    return media


def authorize_upload(user: User, upload: dict[str, Any]) -> Media | None:
    """Raise unless user may upload the file. Return its record, or None if there is none yet."""
    upload = _remove_unused_fields(upload)
    if upload["project_id"]:
        get_writable_project(user, upload["project_id"])
    return _get_own_media(user.id, upload)


def lock_upload_project(upload: dict[str, Any]) -> int:
    """Lock the project that holds the upload's record now, and return its next change_sequence."""
    sequences_by_project_id = lock_media_projects(upload["id"], upload["project_id"])
    media = db.session.get(Media, upload["id"])
    return sequences_by_project_id[(media and media.project_id) or upload["project_id"]]


def has_intact_file(media: Media) -> bool:
    return media.remote_key is not None and check_original(media, should_verify_hash=True)


def measure_stream(stream: IO[bytes]) -> int:
    """Return the number of bytes in stream, and rewind it."""
    byte_count = stream.seek(0, os.SEEK_END)
    stream.seek(0)
    return byte_count


def validate_file_size(byte_count: int, media_type: str) -> None:
    max_mb = MAX_FILE_MB_BY_MEDIA_TYPE[media_type]
    if byte_count > max_mb * MEGABYTE:
        message = f"file must be at most {max_mb} MB for {media_type}, got {byte_count} bytes"
        raise ApiError("payload_too_large", message)


def _attach_file(
    author_id: UUID, upload: dict[str, Any], staged_path: Path, file_fields: dict[str, Any]
) -> Media:
    acquire_advisory_lock(upload["id"])
    change_sequence = lock_upload_project(upload) if upload["project_id"] else 0
    media = _get_own_media(author_id, upload)
    if media is None:
        media = create_media(author_id, upload["media_type"], upload)
    elif media.is_file_missing:
        _restore_file(media, staged_path, file_fields)
        media.change_sequence = change_sequence
        return media
    elif media.remote_key:  # A concurrent request has attached its file first.
        return media

    for name, value in file_fields.items():
        setattr(media, name, value)
    media.remote_key = str(media.id)
    media.received_at = get_now()
    media.has_thumbnail = False
    media.change_sequence = change_sequence
    if media.media_type == "photo":
        enqueue_job("print_image", {"photoId": str(media.id)})
    elif media.media_type == "voice_note":
        _store_or_request_transcript(media, upload.get("transcript", "").strip())
    db.session.flush()
    store_original(media.id, staged_path)
    lock_completed_inspections(media)
    return media


def _store_or_request_transcript(voice_note: Media, phone_transcript: str) -> None:
    if phone_transcript:
        voice_note.transcript_state = "done"
        voice_note.transcript = phone_transcript
    else:
        voice_note.transcript_state = "pending"
        enqueue_job("transcription", {"voiceNoteId": str(voice_note.id)})


def _restore_file(media: Media, staged_path: Path, file_fields: dict[str, Any]) -> None:
    if file_fields["sha256"] != media.sha256:
        raise InvalidFieldError("file", f"must have the recorded SHA-256 {media.sha256}")
    store_original(media.id, staged_path)
    media.byte_count = file_fields["byte_count"]
    media.is_file_missing = False


def _get_own_media(author_id: UUID, upload: dict[str, Any]) -> Media | None:
    """A photo is matched by its ID alone, because it may have moved since the upload started."""
    media = get_media_record(upload["id"], upload["media_type"])
    is_in_other_project = media and media.project_id != upload["project_id"]
    if (
        media
        and is_in_other_project
        and (media.media_type, media.author_id) != ("photo", author_id)
    ):
        raise NotFoundError("media")
    if media and media.author_id != author_id:
        if media.media_type == "screenshot":
            raise NotFoundError("media")
        raise ApiError("forbidden", "Only the author may upload this file")
    return media


def _remove_unused_fields(upload: dict[str, Any]) -> dict[str, Any]:
    if upload["media_type"] == "screenshot":
        return {"id": upload["id"], "media_type": "screenshot", "project_id": None}
    return upload
