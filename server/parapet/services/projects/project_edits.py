"""Applies a pushed project. Its status and members are changed only in the console."""

from typing import Any

from parapet.errors import NotFoundError
from parapet.models import JsonObject, Project, User, db
from parapet.parsing.time_zones import find_time_zone
from parapet.schemas.projects import PushedProjectSchema
from parapet.services.accounts.admin_log import record_admin_action
from parapet.services.permissions import get_writable_project, require_capability
from parapet.services.projects.project_admin import lock_project
from parapet.services.sync.changes import record_project_change, record_project_edit
from parapet.services.sync.conflicts import require_current_rev
from parapet.sql import acquire_advisory_lock

_schema = PushedProjectSchema()


def serialize_pushed_project(project: Project) -> JsonObject:
    return _schema.dump(project)


def apply_project_mutation(user: User, values: dict[str, Any]) -> Project:
    acquire_advisory_lock(values["id"])  # A project that is being created has no row to lock.
    if db.session.get(Project, values["id"]) is None:
        return _create_project(user, values)

    project = get_writable_project(user, values["id"])
    lock_project(project)
    require_current_rev(values["rev"], "project", serialize_pushed_project(project))
    _set_fields(project, values)
    project.rev += 1
    record_project_change(project.id)
    return project


def _create_project(user: User, values: dict[str, Any]) -> Project:
    if values["rev"] > 0:
        raise NotFoundError("project")
    require_capability(user, "writeRecords")
    project = Project(
        id=values["id"],
        org_id=user.org_id,
        field_creator_id=user.id,
        time_zone=user.org.default_time_zone or "UTC",
        members=[user],
    )
    _set_fields(project, values)
    db.session.add(project)
    record_admin_action(user.org, user, "project_created", project=project)
    record_project_edit(project)
    return project


def _set_fields(project: Project, values: dict[str, Any]) -> None:
    for name in values.keys() - {"id", "rev", "time_zone"}:
        value = values[name]
        setattr(project, name, value.strip() if isinstance(value, str) else value)
    # Phones report zones that the server does not list. A refusal would hold back all their work.
    project.time_zone = find_time_zone(values.get("time_zone", "")) or project.time_zone
