"""Receives the file of a photo, voice note or screenshot."""

import hashlib
import os
from functools import partial
from pathlib import Path
from typing import IO, Any
from uuid import UUID

from parapet.clock import get_now
from parapet.errors import ApiError, NotFoundError
from parapet.jobs.queue import enqueue_job
from parapet.models import Media, User, db
from parapet.services.audio import inspect_uploaded_audio
from parapet.services.changes import record_project_change
from parapet.services.images import decode_uploaded_image
from parapet.services.media import create_media, get_project_media
from parapet.services.media_storage import (
    DERIVED_SIZES,
    stage_file,
    store_derived_image,
    store_original,
)
from parapet.services.permissions import get_visible_project, require_field_role
from parapet.services.submissions import lock_completed_inspections
from parapet.sql import acquire_advisory_lock, release_connection

MEGABYTE = 2**20
MAX_FILE_MB_BY_MEDIA_TYPE = {"photo": 40, "screenshot": 40, "voice_note": 15}
MAX_FORM_FIELD_BYTE_COUNT = 64 * 1024
MAX_UPLOAD_BYTE_COUNT = (
    max(MAX_FILE_MB_BY_MEDIA_TYPE.values()) * MEGABYTE + MAX_FORM_FIELD_BYTE_COUNT
)


def receive_upload(user: User, upload: dict[str, Any], stream: IO[bytes]) -> Media:
    """Attach the file to its record, creating that if needed. A repeat changes nothing."""
    if upload["media_type"] == "screenshot":
        upload = {"id": upload["id"], "media_type": "screenshot", "project_id": None}
    else:
        get_visible_project(user, upload["project_id"])
        require_field_role(user)
    author_id = user.id
    media = _get_own_media(author_id, upload)
    if media and media.remote_key:
        return media
    _validate_file_size(stream, upload["media_type"])
    release_connection()

    with stage_file(iter(partial(stream.read, MEGABYTE), b"")) as staged_path:
        if upload["media_type"] == "voice_note":
            return _receive_recording(author_id, upload, staged_path)
        return _receive_image(author_id, upload, staged_path)


def _receive_image(author_id: UUID, upload: dict[str, Any], staged_path: Path) -> Media:
    scaled = decode_uploaded_image(staged_path, DERIVED_SIZES["thumbnail"].max_side_px)
    file_fields = {
        "content_type": scaled.content_type,
        "width": scaled.width,
        "height": scaled.height,
    }
    media, is_attached = _attach_file(author_id, upload, staged_path, file_fields)
    if is_attached and media.media_type == "photo":
        enqueue_job("print_image", {"photoId": str(media.id)})
    release_connection()
    if is_attached:
        store_derived_image(upload["id"], "thumbnail", scaled.image)
    return media


def _receive_recording(author_id: UUID, upload: dict[str, Any], staged_path: Path) -> Media:
    audio = inspect_uploaded_audio(staged_path)
    file_fields = {
        "content_type": audio.content_type,
        "duration_sec": audio.duration_sec,
        "transcript_state": "pending",
    }
    media, is_attached = _attach_file(author_id, upload, staged_path, file_fields)
    if is_attached:
        enqueue_job("transcription", {"voiceNoteId": str(media.id)})
    db.session.commit()
    return media


def _attach_file(
    author_id: UUID, upload: dict[str, Any], staged_path: Path, file_fields: dict[str, Any]
) -> tuple[Media, bool]:
    """Return the record, and False if a concurrent request has attached its file first."""
    with staged_path.open("rb") as file:
        sha256 = hashlib.file_digest(file, "sha256").hexdigest()

    acquire_advisory_lock(upload["id"])
    change_sequence = record_project_change(upload["project_id"]) if upload["project_id"] else 0
    media = _get_own_media(author_id, upload) or create_media(
        author_id, upload["media_type"], upload
    )
    if media.remote_key:
        return media, False

    for name, value in file_fields.items():
        setattr(media, name, value)
    media.remote_key = str(media.id)
    media.sha256 = sha256
    media.received_at = get_now()
    media.change_sequence = change_sequence
    db.session.flush()
    store_original(media.id, staged_path)
    lock_completed_inspections(media)
    return media, True


def _get_own_media(author_id: UUID, upload: dict[str, Any]) -> Media | None:
    media = get_project_media(upload["id"], upload["project_id"], upload["media_type"])
    if media and media.author_id != author_id:
        if media.media_type == "screenshot":
            raise NotFoundError("media")
        raise ApiError("forbidden", "Only the author may upload this file")
    return media


def _validate_file_size(stream: IO[bytes], media_type: str) -> None:
    max_mb = MAX_FILE_MB_BY_MEDIA_TYPE[media_type]
    byte_count = stream.seek(0, os.SEEK_END)
    stream.seek(0)
    if byte_count > max_mb * MEGABYTE:
        message = f"file must be at most {max_mb} MB for {media_type}, got {byte_count} bytes"
        raise ApiError("payload_too_large", message)
