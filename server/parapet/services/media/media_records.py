"""Media records: creation, lookup and photo edits."""

from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select

from parapet.clock import get_now
from parapet.errors import NotFoundError
from parapet.models import JsonObject, Media, User, db
from parapet.schemas.media import CaptureFieldsSchema
from parapet.services.permissions import (
    get_visible_media,
    get_visible_photo_fields,
    has_capability,
)
from parapet.services.sync.serialization import serialize_photo
from parapet.sql import match_ids

FIXED_FIELD_NAMES = ("id", "project_id", "parent_type", "parent_id", *CaptureFieldsSchema().fields)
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
        record |= get_visible_photo_fields(user, photo.project_id, [photo.id])[photo.id]
    return record
