from typing import Any

from flask import Blueprint, Response, jsonify

from parapet.api.routing import api_route
from parapet.models import User
from parapet.schemas.sync import (
    ConflictReplySchema,
    MutationReplySchema,
    MutationSchema,
    PullQuerySchema,
    PullReplySchema,
)
from parapet.services.sync.pull import pull_changes
from parapet.services.sync.push import push_mutation

blueprint = Blueprint("sync", __name__)


@api_route(blueprint, "GET", "/sync", query=PullQuerySchema, reply=PullReplySchema)
def pull_records(user: User, query: dict[str, Any]) -> Response:
    """Get one page of a project's changes after the cursor in since."""
    return jsonify(pull_changes(user, query["project_id"], query["since"]))


@api_route(
    blueprint,
    "POST",
    "/sync",
    body=MutationSchema,
    reply=MutationReplySchema,
    conflict_reply=ConflictReplySchema,
)
def push_record(user: User, body: dict[str, Any]) -> Response:
    """Create or change one record, whose rev is the base revision. Idempotent on mutationId."""
    return jsonify(push_mutation(user, **body))
