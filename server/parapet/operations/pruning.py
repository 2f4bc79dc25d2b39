"""Deletes what is no longer needed. Each step can be interrupted, repeated or run concurrently."""

from collections.abc import Iterable
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from flask import current_app
from sqlalchemy import Text, delete, exists, false, select
from sqlalchemy.orm import aliased

from parapet.clock import get_now
from parapet.models import AppliedMutation, Media, Report, db
from parapet.services.media.storage import delete_media_files
from parapet.services.media.volume import require_mounted_volume
from parapet.services.projects.roof_records import is_roof_background
from parapet.services.reports.snapshots import is_in_any_snapshot
from parapet.services.sync.changes import record_project_change
from parapet.sql import acquire_advisory_lock, release_connection

DELETED_PHOTO_RETENTION = timedelta(days=30)
MUTATION_RETENTION = timedelta(days=30)
DERIVED_IMAGE_RETENTION = timedelta(days=90)
STAGED_FILE_RETENTION = timedelta(days=1)
PART_RETENTION = timedelta(days=7)
PROVISIONAL_THUMBNAIL_RETENTION = timedelta(days=90)


def prune_installation() -> dict[str, int]:
    """Return how many items of each sort were deleted."""
    require_mounted_volume()
    return {
        "deleted photos": prune_deleted_photos(),
        "derived images": prune_derived_images(),
        "staged files": _delete_unused_files(_list_files("staging/*"), STAGED_FILE_RETENTION),
        "abandoned parts": _delete_unused_files(_list_files("parts/*"), PART_RETENTION),
        "provisional thumbnails": _delete_unused_files(
            _list_files("provisional/*/*.jpg"), PROVISIONAL_THUMBNAIL_RETENTION
        ),
        "mutations": prune_mutations(),
    }


def prune_deleted_photos() -> int:
    """Delete the files only. The row tells an offline phone of the deletion, and keeps the hash."""
    conditions = (
        Media.deleted_at.is_not(None),
        Media.deletion_received_at < get_now() - DELETED_PHOTO_RETENTION,
        Media.remote_key.is_not(None),
        Media.is_file_missing == false(),
    )
    pruned_count = 0
    for photo_id, project_id in db.session.execute(
        select(Media.id, Media.project_id).where(*conditions)
    ).all():
        assert project_id is not None  # Only a screenshot has no project.
        # Under these locks, no upload, restoration or new reference can overlap the deletion.
        acquire_advisory_lock(photo_id)
        change_sequence = record_project_change(project_id)
        query = select(Media).filter_by(id=photo_id, project_id=project_id).where(*conditions)
        photo = db.session.scalar(query)
        if photo is None or _is_referenced(photo):
            db.session.rollback()
            continue
        photo.is_file_missing = True
        photo.change_sequence = change_sequence
        delete_media_files(photo_id)
        db.session.commit()
        pruned_count += 1
    return pruned_count


def prune_derived_images() -> int:
    """Keep the copies of a missing original, since they cannot be made again."""
    missing_ids = set(db.session.scalars(select(Media.id).filter_by(is_file_missing=True)))
    release_connection()
    paths = (
        path for path in _list_files("derived/*/*/*.jpg") if UUID(path.stem) not in missing_ids
    )
    return _delete_unused_files(paths, DERIVED_IMAGE_RETENTION)


def prune_mutations() -> int:
    """Keep each user's newest mutation of a record: an offline phone may still repeat that one."""
    later = aliased(AppliedMutation)
    is_superseded = exists().where(
        later.user_id == AppliedMutation.user_id,
        later.record_id == AppliedMutation.record_id,
        later.rev > AppliedMutation.rev,
    )
    is_old = AppliedMutation.created_at < get_now() - MUTATION_RETENTION
    result = db.session.connection().execute(delete(AppliedMutation).where(is_old, is_superseded))
    db.session.commit()
    return result.rowcount


def _is_referenced(photo: Media) -> bool:
    is_in_report = exists().where(
        Report.project_id == photo.project_id,
        Report.deleted_at.is_(None),
        Report.content.cast(Text).contains(str(photo.id)),
    )
    return (
        is_in_any_snapshot(photo)
        or is_roof_background(photo)
        or bool(db.session.scalar(select(is_in_report)))
    )


def _list_files(pattern: str) -> Iterable[Path]:
    return current_app.config["MEDIA_DIRECTORY"].glob(pattern)


def _delete_unused_files(paths: Iterable[Path], retention: timedelta) -> int:
    min_timestamp = (get_now() - retention).timestamp()
    deleted_count = 0
    for path in paths:
        with suppress(FileNotFoundError):  # Another process has moved or deleted the file.
            status = path.stat()
            if max(status.st_atime, status.st_mtime) < min_timestamp:
                path.unlink()
                deleted_count += 1
    return deleted_count
