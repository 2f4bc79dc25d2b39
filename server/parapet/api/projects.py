from typing import Any

from flask import Blueprint, Response, jsonify, request

from parapet.api.routing import api_route, get_current_auth_token
from parapet.models import User
from parapet.schemas.projects import ProjectListQuerySchema, ProjectListSchema
from parapet.services.projects.project_list import (
    calculate_projects_etag,
    get_visible_projects,
    wait_for_projects_change,
)
from parapet.services.projects.project_records import serialize_project
from parapet.services.sync.change_listener import SubscriberLimitError

LONG_POLL_RETRY_SECONDS = 10

blueprint = Blueprint("projects", __name__)


@api_route(
    blueprint,
    "GET",
    "/projects",
    query=ProjectListQuerySchema,
    reply=ProjectListSchema,
    is_conditional=True,
)
def list_projects(user: User, query: dict[str, Any]) -> Response:
    """List the user's projects. With timeoutSeconds, wait until they differ from If-None-Match."""
    etag = calculate_projects_etag(user)
    headers = {}
    if query["timeout_seconds"] and request.if_none_match.contains_weak(etag):
        try:
            etag = wait_for_projects_change(
                get_current_auth_token(), etag, query["timeout_seconds"]
            )
        except SubscriberLimitError:
            headers["Retry-After"] = str(LONG_POLL_RETRY_SECONDS)

    if request.if_none_match.contains_weak(etag):
        response = Response(status=304, headers=headers)
    else:
        projects = [serialize_project(project, user) for project in get_visible_projects(user)]
        response = jsonify(projects=projects)
    response.set_etag(etag)
    return response
