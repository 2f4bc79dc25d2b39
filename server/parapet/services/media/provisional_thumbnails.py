"""Receives the thumbnail that a phone sends ahead of a photo's file.

Nothing proves that it shows the same scene as the file, so no document or analysis reads it.
"""

from typing import IO, Any

from parapet.errors import ApiError
from parapet.models import Media, User
from parapet.services.media.images import encode_jpeg, inspect_uploaded_image, open_upright_image
from parapet.services.media.media_records import create_media
from parapet.services.media.storage import stage_file, store_provisional_thumbnail
from parapet.services.media.uploads import authorize_upload, lock_upload_project, measure_stream
from parapet.services.media.volume import require_writable_volume
from parapet.sql import acquire_advisory_lock, release_connection

MAX_THUMBNAIL_BYTE_COUNT = 512 * 1024
MAX_SIDE_PX = 480
JPEG_QUALITY = 75


def receive_thumbnail(user: User, upload: dict[str, Any], stream: IO[bytes]) -> Media:
    """Store the thumbnail, creating the photo's record if needed. The first one stays."""
    photo = authorize_upload(user, upload)
    if photo and _has_image(photo):
        return photo
    require_writable_volume()
    release_connection()

    with stage_file([_reencode_thumbnail(stream)]) as staged_path:
        acquire_advisory_lock(upload["id"])
        change_sequence = lock_upload_project(upload)
        photo = authorize_upload(user, upload) or create_media(user.id, "photo", upload)
        if not _has_image(photo):
            photo.has_thumbnail = True
            photo.change_sequence = change_sequence
            store_provisional_thumbnail(photo.id, staged_path)
    release_connection()
    return photo


def _has_image(photo: Media) -> bool:
    return bool(photo.remote_key or photo.has_thumbnail)


def _reencode_thumbnail(stream: IO[bytes]) -> bytes:
    """Return a JPEG of the server's own, so that no unchecked bytes reach a colleague."""
    byte_count = measure_stream(stream)
    if byte_count > MAX_THUMBNAIL_BYTE_COUNT:
        message = f"file must be at most {MAX_THUMBNAIL_BYTE_COUNT} bytes, got {byte_count}"
        raise ApiError("payload_too_large", message)
    with stage_file([stream.read()]) as path:
        inspect_uploaded_image(path)
        return encode_jpeg(open_upright_image(path, MAX_SIDE_PX), JPEG_QUALITY)
