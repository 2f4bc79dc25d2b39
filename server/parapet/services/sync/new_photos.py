"""Creates a batch's new photos together, since a submission can wait for hundreds of them."""

from collections.abc import Iterator
from itertools import groupby
from typing import Any

from sqlalchemy import exists, select

from parapet.models import AppliedMutation, JsonObject, Media, User, db
from parapet.services.media.media_records import create_media
from parapet.services.media.photo_edits import store_photo_edit
from parapet.services.permissions import get_writable_project
from parapet.services.sync.changes import record_project_change
from parapet.services.sync.push import PushResult
from parapet.services.sync.serialization import serialize_photo
from parapet.sql import acquire_advisory_locks, match_ids

# Each mutation holds an advisory lock, and PostgreSQL budgets 64 locks for a transaction.
MAX_GROUP_SIZE = 40


def group_new_photos(mutations: list[JsonObject]) -> Iterator[list[JsonObject]]:
    """Yield mutations in order. Only consecutive new photos of one project share a list."""
    for project_id, items in groupby(mutations, _get_new_photo_project_id):
        run = list(items)
        group_size = MAX_GROUP_SIZE if project_id else 1
        yield from (run[start : start + group_size] for start in range(0, len(run), group_size))


def _get_new_photo_project_id(mutation: JsonObject) -> object:
    photo = mutation.get("photo")
    is_new = isinstance(photo, dict) and photo.get("rev") == 0 and not photo.get("deletedAt")
    return mutation["photo"].get("projectId") if is_new else None


def push_new_photos(user: User, mutations: list[dict[str, Any]]) -> list[PushResult] | None:
    """Apply a loaded group in one transaction. Return None if an ID in it is known or repeated."""
    mutation_ids = {mutation["mutation_id"] for mutation in mutations}
    photo_ids = {mutation["values"]["id"] for mutation in mutations}
    if not len(mutation_ids) == len(photo_ids) == len(mutations):
        return None
    acquire_advisory_locks(mutation_ids)
    project = get_writable_project(user, mutations[0]["values"]["project_id"])
    change_sequence = record_project_change(project.id)
    has_known_id = exists().where(match_ids(Media.id, photo_ids)) | exists().where(
        AppliedMutation.user_id == user.id, match_ids(AppliedMutation.mutation_id, mutation_ids)
    )
    if db.session.scalar(select(has_known_id)):
        return None

    photos = []
    for mutation in mutations:
        photo = create_media(user.id, "photo", mutation["values"])
        store_photo_edit(photo, mutation["values"], change_sequence)
        photos.append(photo)
        db.session.add(
            AppliedMutation(
                user_id=user.id,
                mutation_id=mutation["mutation_id"],
                record_id=photo.id,
                rev=photo.rev,
            )
        )
    db.session.flush()
    results = [
        PushResult(
            photo.rev, "photo", serialize_photo(photo), (project.id, photo.id, change_sequence)
        )
        for photo in photos
    ]
    db.session.commit()
    return results
