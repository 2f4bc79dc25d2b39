from typing import Any
from uuid import UUID

from flask import Blueprint, Response, jsonify

from parapet.api.routing import api_route
from parapet.models import User
from parapet.schemas.reports import ReopenRequestSchema
from parapet.schemas.sync import ConflictReplySchema, ReportViewSchema
from parapet.services.reports import submissions
from parapet.services.reports.report_view import get_report_view

blueprint = Blueprint("reports", __name__)


@api_route(blueprint, "GET", "/reports/<uuid:report_id>", reply=ReportViewSchema)
def get_report(user: User, report_id: UUID) -> Response:
    """Get a report with its project, media and comments. A viewer gets the last snapshot."""
    return jsonify(get_report_view(user, report_id))


@api_route(
    blueprint,
    "POST",
    "/reports/<uuid:report_id>/reopen",
    body=ReopenRequestSchema,
    reply=ReportViewSchema,
    conflict_reply=ConflictReplySchema,
)
def reopen_report(user: User, report_id: UUID, body: dict[str, Any]) -> Response:
    """Make a submitted report a draft again. Admins only."""
    submissions.reopen_report(user, report_id, body["reason"])
    return jsonify(get_report_view(user, report_id))
