"""Applies a pushed roof. Any member who writes records may edit it."""

from typing import Any

from parapet.errors import ApiError, NotFoundError
from parapet.models import Project, Roof, User, db
from parapet.presentation.plan.sections import calculate_net_areas_sq_m, is_approximate
from parapet.schemas.stored_records import fill_missing_keys
from parapet.services.media.photo_moves import move_photos_back
from parapet.services.permissions import get_writable_project
from parapet.services.projects.roof_records import (
    ROOF_CONTENT_SCHEMA,
    get_project_roof,
    serialize_roof,
)
from parapet.services.sync.changes import record_project_change
from parapet.services.sync.conflicts import require_current_rev


def apply_roof_mutation(user: User, values: dict[str, Any]) -> Roof:
    project = get_writable_project(user, values["project_id"])
    content = ROOF_CONTENT_SCHEMA.dump(values)
    net_areas_sq_m = calculate_net_areas_sq_m(content["sections"])  # Before the project is locked.
    change_sequence = record_project_change(project.id)
    roof = _get_editable_roof(user, project, values)
    if values.get("background"):
        photo_ids = [values["background"]["photo_id"]]
        move_photos_back(project.id, photo_ids, "roof.background.photoId")
    roof.content = fill_missing_keys(ROOF_CONTENT_SCHEMA, content, roof.content)
    roof.net_areas_sq_m = net_areas_sq_m
    roof.is_area_approximate = is_approximate(roof.content["sections"])
    roof.rev += 1
    roof.change_sequence = change_sequence
    db.session.add(roof)
    return roof


def _get_editable_roof(user: User, project: Project, values: dict[str, Any]) -> Roof:
    roof = get_project_roof(project.id)
    if roof is None:
        if values["rev"] > 0 or db.session.get(Roof, values["id"]):
            raise NotFoundError("roof")
        return Roof(id=values["id"], project_id=project.id, author_id=user.id, rev=0)
    if roof.id != values["id"]:
        raise ApiError(
            "duplicate_roof",
            f"project {project.id} already has roof {roof.id}",
            extra={"roof": serialize_roof(roof)},
        )
    require_current_rev(values["rev"], "roof", serialize_roof(roof))
    return roof
