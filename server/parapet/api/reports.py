from typing import Any
from uuid import UUID

from flask import Blueprint, Response, jsonify

from parapet.api.routing import api_route
from parapet.models import User
from parapet.schemas.readers import (
    OpeningSchema,
    RecipientSchema,
    ReportViewersSchema,
    SendRequestSchema,
)
from parapet.schemas.reports import ReopenRequestSchema
from parapet.schemas.sync import ConflictReplySchema, ReportViewSchema
from parapet.services.reports import openings, recipients, submissions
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


@api_route(
    blueprint,
    "POST",
    "/reports/<uuid:report_id>/send",
    body=SendRequestSchema,
    reply=RecipientSchema,
)
def send_report(user: User, report_id: UUID, body: dict[str, Any]) -> User:
    """Give an address access to a report and mail it the link. Admins only. Idempotent on id."""
    return recipients.send_report(user, report_id, recipients.SendRequest(**body))


@api_route(blueprint, "GET", "/reports/<uuid:report_id>/viewers", reply=ReportViewersSchema)
def list_report_viewers(user: User, report_id: UUID) -> dict[str, Any]:
    """List a report's viewers, and when each opened it. Staff only."""
    return {"viewers": openings.get_viewer_openings(user, report_id)}


@api_route(blueprint, "POST", "/reports/<uuid:report_id>/openings", body=OpeningSchema)
def record_report_opening(user: User, report_id: UUID, body: dict[str, Any]) -> None:
    """Record that a viewer opened a revision of a report. It is ignored for staff."""
    openings.record_opening(user, report_id, body["snapshot_number"], body["opened_at"])
