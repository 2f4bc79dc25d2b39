"""Assembles a file from parts. The size of its file in parts/ is the upload's offset."""

import hashlib
import shutil
from pathlib import Path
from typing import IO, Any

from flask import current_app

from parapet.errors import ApiError, InvalidFieldError
from parapet.models import Media, User
from parapet.services.media.uploads import (
    authorize_upload,
    has_intact_file,
    measure_stream,
    receive_upload,
    validate_file_size,
)
from parapet.services.media.volume import require_writable_volume
from parapet.sql import acquire_advisory_lock, release_connection


def receive_part(user: User, upload: dict[str, Any], part: IO[bytes]) -> tuple[int, Media | None]:
    """Return the number of stored bytes and, once they are the whole file, its record."""
    byte_count = upload["byte_count"]
    # A request that was given up on may still be running when its repeat arrives.
    acquire_advisory_lock(upload["id"])
    media = authorize_upload(user, upload)
    if media and has_intact_file(media):
        return byte_count, media
    require_writable_volume()
    validate_file_size(byte_count, upload["media_type"])

    # The user and the hash keep the parts of different files apart.
    file_name = f"{upload['id']}-{user.id}-{upload['sha256']}"
    path = current_app.config["MEDIA_DIRECTORY"] / "parts" / file_name
    stored_byte_count = _append_part(path, part, upload["offset"], byte_count)
    if stored_byte_count < byte_count:
        release_connection()
        return stored_byte_count, None

    with path.open("rb") as file:
        if hashlib.file_digest(file, "sha256").hexdigest() != upload["sha256"]:
            path.unlink()
            message = f"The assembled file does not have SHA-256 {upload['sha256']}"
            raise ApiError("checksum_mismatch", message, extra={"storedByteCount": 0})
        media = receive_upload(user, upload, file)
    path.unlink(missing_ok=True)
    return byte_count, media


def _append_part(path: Path, part: IO[bytes], offset: int, byte_count: int) -> int:
    end_offset = offset + measure_stream(part)
    if end_offset > byte_count:
        raise InvalidFieldError("file", f"must end within byteCount {byte_count}, got {end_offset}")
    stored_byte_count = path.stat().st_size if path.exists() else 0
    if offset > stored_byte_count:
        message = f"offset must be at most {stored_byte_count}, got {offset}"
        raise ApiError("wrong_offset", message, extra={"storedByteCount": stored_byte_count})

    # After a lost reply, the part starts with bytes that are already stored.
    part.seek(stored_byte_count - offset)
    path.parent.mkdir(exist_ok=True)
    with path.open("ab") as file:
        shutil.copyfileobj(part, file)
    return max(stored_byte_count, end_offset)
