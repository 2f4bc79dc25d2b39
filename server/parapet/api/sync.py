from typing import Any

from flask import Blueprint, Response, jsonify

from parapet.api.error_handlers import convert_item_error
from parapet.api.routing import api_route
from parapet.models import User
from parapet.schemas.sync import (
    BatchReplySchema,
    BatchSchema,
    ConflictReplySchema,
    MutationReplySchema,
    MutationSchema,
    PullQuerySchema,
    PullReplySchema,
)
from parapet.services.sync.epochs import require_current_epoch
from parapet.services.sync.pull import pull_changes
from parapet.services.sync.push import push_mutation
from parapet.services.sync.push_batch import push_batch

blueprint = Blueprint("sync", __name__)
_mutation_schema = MutationSchema()


@api_route(blueprint, "GET", "/sync", query=PullQuerySchema, reply=PullReplySchema)
def pull_records(user: User, query: dict[str, Any]) -> Response:
    """Get one page of a project's changes after the cursor in since."""
    return jsonify(pull_changes(user, **query))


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
    result = push_mutation(user, **body)
    return jsonify({"appliedRev": result.applied_rev, result.record_key: result.record})


@api_route(blueprint, "POST", "/sync/batch", body=BatchSchema, reply=BatchReplySchema)
def push_records(user: User, body: dict[str, Any]) -> Response:
    """Apply bodies of POST /sync in order. Each succeeds or fails by itself."""
    if "epoch" in body:
        require_current_epoch(body["epoch"])
    return jsonify(push_batch(user, body["mutations"], _mutation_schema.load, convert_item_error))
