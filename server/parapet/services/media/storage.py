"""The files in MEDIA_DIRECTORY: originals/ never changes, and derived/ is a cache."""

import hashlib
import os
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import NamedTuple
from uuid import UUID, uuid4

from flask import current_app

from parapet.services.media.images import encode_jpeg, open_upright_image


class DerivedSize(NamedTuple):
    max_side_px: int
    jpeg_quality: int
    source_size: str = "full"


DERIVED_SIZES = {
    # The worker creates "print" after each upload, so a thumbnail rarely has to wait for a decode.
    "thumbnail": DerivedSize(400, 78, source_size="print"),
    "print": DerivedSize(840, 68),
    "preview": DerivedSize(1280, 82),
}


def get_media_path(media_id: UUID | str, size: str = "full") -> Path:
    """Return the uploaded file for size "full", else the upright JPEG, creating it if needed."""
    if size == "full":
        return _build_original_path(media_id)
    path = _build_derived_path(media_id, size)
    if not path.exists():
        max_side_px, jpeg_quality, source_size = DERIVED_SIZES[size]
        image = open_upright_image(get_media_path(media_id, source_size), max_side_px)
        with stage_file([encode_jpeg(image, jpeg_quality)]) as staged_path:
            _move_file(staged_path, path)
    return path


def store_original(media_id: UUID, staged_path: Path) -> None:
    """Move a staged file to its permanent path, so that it survives a power failure."""
    path = _build_original_path(media_id)
    _move_file(staged_path, path)
    for directory in path.parents[:3]:  # Up to MEDIA_DIRECTORY; any of them may be new.
        _sync_directory(directory)


def store_provisional_thumbnail(media_id: UUID, staged_path: Path) -> None:
    _move_file(staged_path, build_provisional_path(media_id))


def build_provisional_path(media_id: UUID | str) -> Path:
    """Return the path of the thumbnail that a phone sent ahead of the photo's file."""
    return _build_sharded_path("provisional", f"{media_id}.jpg")


def calculate_sha256(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def delete_media_files(media_id: UUID) -> None:
    _build_original_path(media_id).unlink(missing_ok=True)
    build_provisional_path(media_id).unlink(missing_ok=True)
    for size in DERIVED_SIZES:
        _build_derived_path(media_id, size).unlink(missing_ok=True)


@contextmanager
def stage_file(chunks: Iterable[bytes]) -> Iterator[Path]:
    """Write chunks durably to a temporary file, which is removed on exit unless it was moved."""
    directory = current_app.config["MEDIA_DIRECTORY"] / "staging"
    directory.mkdir(parents=True, exist_ok=True)
    path = directory / uuid4().hex
    try:
        with path.open("wb") as file:
            file.writelines(chunks)
            file.flush()
            os.fsync(file.fileno())
        yield path
    finally:
        path.unlink(missing_ok=True)


def _build_original_path(media_id: UUID | str) -> Path:
    return _build_sharded_path("originals", str(media_id))


def _build_derived_path(media_id: UUID | str, size: str) -> Path:
    return _build_sharded_path(f"derived/{size}", f"{media_id}.jpg")


def _build_sharded_path(directory_name: str, file_name: str) -> Path:
    return current_app.config["MEDIA_DIRECTORY"] / directory_name / file_name[:2] / file_name


def _move_file(source_path: Path, target_path: Path) -> None:
    target_path.parent.mkdir(parents=True, exist_ok=True)
    source_path.replace(target_path)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
