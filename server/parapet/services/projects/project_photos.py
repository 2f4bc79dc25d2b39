"""A project's photos as a user may see them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select

from parapet.models import JsonObject, Media, Report, SnapshotMedia, User
from parapet.services.permissions import (
    build_report_filter,
    get_visible_photo_fields,
    has_capability,
)
from parapet.services.reports.snapshots import IS_IN_LATEST_SNAPSHOT
from parapet.services.sync.serialization import serialize_photo


def build_photo_query(user: User, project_id: UUID) -> Select[Media]:
    """Select the photos whose files have arrived, newest first. user must reach the project."""
    query = select(Media).where(
        Media.project_id == project_id,
        Media.media_type == "photo",
        Media.remote_key.is_not(None),
        ~Media.is_file_missing,
    )
    published_ids = (
        select(SnapshotMedia.media_id)
        .join(Report, IS_IN_LATEST_SNAPSHOT)
        .where(Report.project_id == project_id, build_report_filter(user))
    )
    can_read_drafts = has_capability(user, "readDrafts")
    is_shown = Media.deleted_at.is_(None) if can_read_drafts else Media.id.in_(published_ids)
    return query.where(is_shown).order_by(Media.taken_at.desc().nulls_last(), Media.id)


def serialize_visible_photos(
    user: User, project_id: UUID, photos: Sequence[Media]
) -> list[JsonObject]:
    """A viewer gets the published caption and markup."""
    if has_capability(user, "readDrafts"):
        return [serialize_photo(photo) for photo in photos]
    fields_by_id = get_visible_photo_fields(user, project_id, [photo.id for photo in photos])
    return [
        serialize_photo(photo) | fields_by_id[photo.id]
        for photo in photos
        if photo.id in fields_by_id
    ]
