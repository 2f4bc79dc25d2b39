"""Applies a pushed photo record."""

from typing import Any

from parapet.errors import ApiError, NotFoundError
from parapet.models import Media, User
from parapet.schemas.media import EditablePhotoFieldsSchema
from parapet.services.media.media_records import create_media, get_media_record
from parapet.services.media.photo_moves import is_photo_referenced, lock_media_projects, move_photo
from parapet.services.permissions import (
    get_visible_media,
    get_writable_project,
    require_edit_permission,
)
from parapet.services.projects.roof_records import is_roof_background
from parapet.services.reports.snapshots import get_submitted_reports, is_in_any_snapshot
from parapet.services.reports.submissions import lock_completed_inspections
from parapet.services.sync.conflicts import require_current_rev
from parapet.services.sync.serialization import serialize_photo

EDITABLE_FIELD_NAMES = tuple(EditablePhotoFieldsSchema().fields)


def apply_photo_mutation(user: User, values: dict[str, Any]) -> Media:
    """Create, edit or move a photo's record. An existing record keeps its capture fields."""
    project = get_writable_project(user, values["project_id"])
    change_sequence = lock_media_projects(values["id"], project.id)[project.id]
    photo = get_media_record(values["id"], "photo")
    if photo:
        _validate_photo_edit(user, photo, values)
    elif values["rev"] == 0:
        photo = create_media(user.id, "photo", values)
    else:
        raise NotFoundError("media")

    store_photo_edit(photo, values, change_sequence)
    if photo.project_id != project.id:
        move_photo(photo, project.id)
        lock_completed_inspections(photo)  # A submission may have arrived before the move.
    if photo.deleted_at and is_in_any_snapshot(photo):
        photo.deleted_at = None  # The record arrived after a submission that references it.
    return photo


def store_photo_edit(photo: Media, values: dict[str, Any], change_sequence: int) -> None:
    for name, value in _get_editable_values(values).items():
        setattr(photo, name, value)
    photo.rev += 1
    photo.change_sequence = change_sequence


def _get_editable_values(values: dict[str, Any]) -> dict[str, Any]:
    """An added field that the request omitted is absent from values, and its column stays."""
    return {name: values[name] for name in EDITABLE_FIELD_NAMES if name in values}


def _validate_photo_edit(user: User, photo: Media, values: dict[str, Any]) -> None:
    is_moved = photo.project_id != values["project_id"]
    if is_moved:
        get_visible_media(user, photo.id)
    require_edit_permission(user, photo.author_id)
    record = serialize_photo(photo)
    is_changed = any(
        getattr(photo, name) != value for name, value in _get_editable_values(values).items()
    )
    if (is_changed and get_submitted_reports(photo)) or (
        values["deleted_at"] and is_in_any_snapshot(photo)
    ):
        raise ApiError(
            "report_locked", "photo is part of a submitted report", extra={"photo": record}
        )
    if values["deleted_at"] and not photo.deleted_at and is_roof_background(photo):
        raise ApiError("invalid_state", "photo is a roof's background", extra={"photo": record})
    require_current_rev(values["rev"], "photo", record)
    if is_moved and is_photo_referenced(photo):
        message = "photo.projectId cannot change while a report or roof references the photo"
        raise ApiError("invalid_state", message, extra={"photo": record})
