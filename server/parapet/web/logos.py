"""Organisations' logos. They need no session, because mail clients load them."""

from uuid import UUID

from flask import Blueprint, Response
from sqlalchemy import select

from parapet.errors import NotFoundError
from parapet.models import Org, db

CACHE_SECONDS = 24 * 60 * 60

blueprint = Blueprint("logos", __name__)


@blueprint.get("/logos/<uuid:org_id>.png")
def download_logo(org_id: UUID) -> Response:
    logo = db.session.scalar(select(Org.logo).filter_by(id=org_id))
    if logo is None:
        raise NotFoundError("logo")
    headers = {"Cache-Control": f"public, max-age={CACHE_SECONDS}"}
    return Response(logo, mimetype="image/png", headers=headers)
