import os

from flask import Blueprint, current_app
from sqlalchemy import select

from parapet.api.routing import api_route
from parapet.errors import ApiError
from parapet.models import db
from parapet.schemas.base import ApiSchema
from parapet.schemas.fields import Choice

blueprint = Blueprint("health", __name__)


class HealthSchema(ApiSchema):
    status = Choice(["ok"], required=True)


@api_route(blueprint, "GET", "/health", reply=HealthSchema, is_public=True)
def get_health() -> dict[str, str]:
    """Check that the database answers and that the media directory is writable."""
    db.session.execute(select(1))
    if not os.access(current_app.config["MEDIA_DIRECTORY"], os.W_OK):
        raise ApiError("unavailable", "MEDIA_DIRECTORY is not writable")
    return {"status": "ok"}
