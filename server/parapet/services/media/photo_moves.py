"""Moves photos between projects. Nothing here commits."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Text, cast, func, select

from parapet.errors import InvalidFieldError
from parapet.models import Media, PhotoMove, Report, db
from parapet.services.projects.roof_records import is_roof_background
from parapet.services.reports.snapshots import is_in_any_snapshot
from parapet.services.sync.changes import record_project_change
from parapet.sql import match_ids


def is_photo_referenced(photo: Media) -> bool:
    """Return whether a draft, snapshot or roof of photo's project references it."""
    in_draft = select(Report).where(
        Report.project_id == photo.project_id,
        Report.state == "draft",
        Report.deleted_at.is_(None),
        func.strpos(cast(Report.content, Text), f'"{photo.id}"') > 0,
    )
    return (
        bool(db.session.scalar(select(in_draft.exists())))
        or is_in_any_snapshot(photo)
        or is_roof_background(photo)
    )


def move_photo(photo: Media, target_project_id: UUID) -> None:
    """Change photo's project, as the revision that photo.rev already names."""
    assert photo.project_id  # Only a screenshot has none.
    db.session.merge(
        PhotoMove(
            id=photo.id,
            project_id=photo.project_id,
            target_project_id=target_project_id,
            rev=photo.rev,
            change_sequence=record_project_change(photo.project_id),
        )
    )
    photo.change_sequence = record_project_change(target_project_id)
    photo.project_id = photo.parent_id = target_project_id
    photo.parent_type = "project"


def move_photos_back(project_id: UUID, photo_ids: Collection[UUID], field_path: str) -> None:
    """Return to project_id those of photo_ids that left it before this reference arrived."""
    if not photo_ids:
        return
    query = (
        select(Media)
        .join(PhotoMove, PhotoMove.id == Media.id)
        .where(
            PhotoMove.project_id == project_id,
            Media.project_id != project_id,
            match_ids(PhotoMove.id, photo_ids),
        )
        .order_by(Media.project_id)
    )
    photos = db.session.scalars(query).all()
    for photo in photos:
        lock_media_projects(photo.id, project_id)
    # The app finds these IDs in the message, and offers to remove the photos.
    if referenced_ids := ", ".join(str(photo.id) for photo in photos if is_photo_referenced(photo)):
        message = f"must not contain a photo that another project now uses, got {referenced_ids}"
        raise InvalidFieldError(field_path, message)
    for photo in photos:
        photo.rev += 1
        move_photo(photo, project_id)


def lock_media_projects(media_id: UUID, project_id: UUID) -> dict[UUID, int]:
    """Lock project_id and the project that holds media_id, and reload that record.

    Returns the next change_sequence of each locked project.
    """
    sequences_by_project_id: dict[UUID, int] = {}
    while True:  # Repeats if the record was created or moved before its project was locked.
        media = db.session.get(Media, media_id, populate_existing=True)
        project_ids = {project_id, (media and media.project_id) or project_id}
        unlocked_ids = project_ids - sequences_by_project_id.keys()
        if not unlocked_ids:
            return sequences_by_project_id
        for unlocked_id in sorted(unlocked_ids):
            sequences_by_project_id[unlocked_id] = record_project_change(unlocked_id)
