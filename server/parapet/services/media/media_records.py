"""Media records: creation, lookup and photo edits."""

from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select

from parapet.clock import get_now
from parapet.errors import ApiError, NotFoundError
from parapet.models import JsonObject, Media, User, db
from parapet.schemas.media import CaptureFieldsSchema, EditablePhotoFieldsSchema
from parapet.services.media.photo_moves import is_photo_referenced, lock_media_projects, move_photo
from parapet.services.permissions import (
    get_visible_media,
    get_writable_project,
    has_capability,
    require_edit_permission,
)
from parapet.services.projects.roof_records import is_roof_background
from parapet.services.reports.snapshots import (
    get_published_photo_fields,
    get_submitted_reports,
    is_in_any_snapshot,
)
from parapet.services.sync.conflicts import require_current_rev
from parapet.services.sync.serialization import serialize_photo
from parapet.sql import match_ids

FIXED_FIELD_NAMES = ("id", "project_id", "parent_type", "parent_id", *CaptureFieldsSchema().fields)
EDITABLE_FIELD_NAMES = tuple(EditablePhotoFieldsSchema().fields)
MAX_CLOCK_LEAD = timedelta(minutes=1)


def create_media(author_id: UUID, media_type: str, values: dict[str, Any]) -> Media:
    """Add a record at rev 0, so that its first push applies whether or not the file came first."""
    fixed_fields = {name: values[name] for name in FIXED_FIELD_NAMES if name in values}
    media = Media(author_id=author_id, media_type=media_type, rev=0, **fixed_fields)
    if _is_taken_in_future(values):
        media.has_clock_skew = True
    db.session.add(media)
    return media


def _is_taken_in_future(values: dict[str, Any]) -> bool:
    """Detect a fast phone clock where no fix did. A library photo's time may lack its zone."""
    if values.get("source") != "camera" or not values.get("taken_at"):
        return False
    return values["taken_at"] > get_now() + MAX_CLOCK_LEAD


def get_media_record(media_id: UUID, media_type: str) -> Media | None:
    """Return the record, or None if media_id is unused. Raise if it has another media_type."""
    media = db.session.get(Media, media_id, populate_existing=True)
    if media and media.media_type != media_type:
        raise NotFoundError("media")
    return media


def get_media_by_id(project_id: UUID, media_ids: Iterable[UUID]) -> dict[UUID, Media]:
    query = select(Media).where(Media.project_id == project_id, match_ids(Media.id, media_ids))
    return {media.id: media for media in db.session.scalars(query)}


def get_uploaded_media(user: User, media_id: UUID, *, is_picture_only: bool = False) -> Media:
    media = get_visible_media(user, media_id, is_picture_only=is_picture_only)
    if media.remote_key is None:
        raise NotFoundError("media")
    return media


def get_visible_photo_record(user: User, photo: Media) -> JsonObject:
    """Return the record as user sees it: a viewer gets the published caption and markup."""
    record = serialize_photo(photo)
    if not has_capability(user, "readDrafts") and photo.project_id:
        record |= get_published_photo_fields(photo.project_id, [photo.id])[photo.id]
    return record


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

    for name, value in _get_editable_values(values).items():
        setattr(photo, name, value)
    photo.rev += 1
    photo.change_sequence = change_sequence
    if photo.project_id != project.id:
        move_photo(photo, project.id)
    if photo.deleted_at and is_in_any_snapshot(photo):
        photo.deleted_at = None  # The record arrived after a submission that references it.
    return photo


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
