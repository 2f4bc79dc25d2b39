from collections.abc import Callable
from typing import Any
from uuid import UUID

from flask import Blueprint, Response, jsonify, request

from parapet.api.routing import api_route, get_current_auth_token
from parapet.models import JsonObject, User
from parapet.schemas.defects import DefectListSchema
from parapet.schemas.projects import ProjectListQuerySchema, ProjectListSchema
from parapet.services.projects.project_cards import serialize_listed_projects
from parapet.services.projects.project_delta import get_project_delta
from parapet.services.projects.project_list import (
    calculate_projects_etag,
    get_visible_projects,
    wait_for_projects_change,
)
from parapet.services.reports.defects import get_project_defects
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
    """List the user's projects, or their changes after since. timeoutSeconds waits for one."""
    if "since" in query:
        return _list_changes(query["since"], query["timeout_seconds"])

    def has_new_etag(current_user: User) -> bool:
        return not request.if_none_match.contains_weak(calculate_projects_etag(current_user))

    headers = _wait_for_change(has_new_etag, query["timeout_seconds"])
    etag = calculate_projects_etag(user)
    if request.if_none_match.contains_weak(etag):
        response = Response(status=304, headers=headers)
    else:
        response = jsonify(projects=serialize_listed_projects(get_visible_projects(user), user))
    response.set_etag(etag)
    return response


@api_route(blueprint, "GET", "/projects/<uuid:project_id>/defects", reply=DefectListSchema)
def list_defects(user: User, project_id: UUID) -> Response:
    """List a project's defects with their history, from the reports that the user may read."""
    return jsonify(defects=get_project_defects(user, project_id))


def _list_changes(since: str, timeout_seconds: float) -> Response:
    delta: JsonObject = {}

    def has_new_cursor(user: User) -> bool:
        delta.update(get_project_delta(user, since))
        return delta["cursor"] != since

    headers = _wait_for_change(has_new_cursor, timeout_seconds)
    response = jsonify(delta or get_project_delta(get_current_auth_token().user, since))
    response.headers.update(headers)
    return response


def _wait_for_change(has_changed: Callable[[User], bool], timeout_seconds: float) -> dict[str, str]:
    """Return the reply's headers, which delay the next poll if this one could not wait."""
    if timeout_seconds:
        try:
            wait_for_projects_change(get_current_auth_token(), has_changed, timeout_seconds)
        except SubscriberLimitError:
            return {"Retry-After": str(LONG_POLL_RETRY_SECONDS)}
    return {}
