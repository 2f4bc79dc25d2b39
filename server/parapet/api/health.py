from typing import Any

from flask import Blueprint
from marshmallow import fields

from parapet.api.routing import api_route
from parapet.operations.health import get_queue_statuses, require_current_schema
from parapet.schemas.base import ApiSchema
from parapet.schemas.fields import Boolean, Choice, Integer
from parapet.services.media.volume import require_writable_volume

blueprint = Blueprint("health", __name__)


class HealthSchema(ApiSchema):
    status = Choice(["ok"], required=True)


class QueueStatusSchema(ApiSchema):
    kind = fields.String(required=True)
    is_worker_running = Boolean(required=True)
    oldest_job_age_seconds = Integer(required=True)


class JobHealthSchema(ApiSchema):
    status = Choice(["ok", "degraded"], required=True)
    queues = fields.List(fields.Nested(QueueStatusSchema), required=True)


@api_route(blueprint, "GET", "/health", reply=HealthSchema, is_public=True)
def get_health() -> dict[str, str]:
    """Check that the database is migrated and that the media volume can take an upload."""
    require_current_schema()
    require_writable_volume()
    return {"status": "ok"}


@api_route(blueprint, "GET", "/health/jobs", reply=JobHealthSchema, is_public=True)
def get_job_health() -> dict[str, Any]:
    """Report each job kind's worker and oldest job. A problem is a status, not an HTTP error."""
    require_current_schema()
    queues = get_queue_statuses()
    return {
        "status": "ok" if all(queue.is_healthy for queue in queues) else "degraded",
        "queues": queues,
    }
