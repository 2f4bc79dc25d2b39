"""Converts a project to the API's record."""

from parapet.models import JsonObject, Project, User
from parapet.schemas.projects import STAFF_ONLY_FIELD_NAMES, ProjectSchema
from parapet.services.permissions import get_viewer_report_types, has_capability

_staff_schema = ProjectSchema()
_viewer_schema = ProjectSchema(exclude=STAFF_ONLY_FIELD_NAMES)


def serialize_project(project: Project, reader: User) -> JsonObject:
    is_staff = has_capability(reader, "writeRecords")
    viewers = [
        {"id": str(viewer.id), "name": viewer.name, "reportTypes": report_types}
        for viewer, report_types in get_viewer_report_types(project).items()
        if viewer.status == "active" and (is_staff or viewer == reader)
    ]
    return (_staff_schema if is_staff else _viewer_schema).dump(project) | {"viewers": viewers}
