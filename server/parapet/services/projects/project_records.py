"""Converts a project to the API's record."""

from parapet.models import JsonObject, Project, User
from parapet.schemas.projects import STAFF_ONLY_FIELD_NAMES, ProjectSchema
from parapet.services.permissions import has_capability

_staff_schema = ProjectSchema()
_viewer_schema = ProjectSchema(exclude=STAFF_ONLY_FIELD_NAMES)


def serialize_project(project: Project, reader: User) -> JsonObject:
    schema = _staff_schema if has_capability(reader, "writeRecords") else _viewer_schema
    return schema.dump(project)
