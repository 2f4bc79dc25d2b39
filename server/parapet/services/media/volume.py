"""Checks that MEDIA_DIRECTORY is the installation's volume and can take another upload."""

import os
import shutil
from pathlib import Path
from tempfile import TemporaryFile

from flask import current_app
from sqlalchemy import exists, select

from parapet.errors import ApiError
from parapet.models import Media, db

MIN_FREE_MB = 100  # Two uploads of the largest size.
RETRY_SECONDS = 60


def is_volume_mounted() -> bool:
    """A mount point without its volume has no originals, although the database lists some."""
    directory: Path = current_app.config["MEDIA_DIRECTORY"] / "originals"
    if not directory.is_dir():
        return False
    with os.scandir(directory) as entries:
        if any(entries):
            return True
    return not db.session.scalar(select(exists().where(Media.remote_key.is_not(None))))


def require_mounted_volume() -> None:
    if not is_volume_mounted():
        raise _build_error("holds none of the stored originals; check that its volume is mounted")


def require_writable_volume() -> None:
    """Call before storing anything that a reply acknowledges."""
    require_mounted_volume()
    directory = current_app.config["MEDIA_DIRECTORY"]
    if shutil.disk_usage(directory).free < MIN_FREE_MB * 2**20:
        raise _build_error(f"has less than {MIN_FREE_MB} MB of free space")
    try:
        TemporaryFile(dir=directory).close()
    except OSError as error:
        raise _build_error(f"is not writable: {error.strerror}") from error


def _build_error(problem: str) -> ApiError:
    return ApiError("unavailable", f"MEDIA_DIRECTORY {problem}", retry_after_seconds=RETRY_SECONDS)
