"""The routes that get a file across a weak link: parts, and thumbnails ahead of the file."""

from typing import Any
from uuid import UUID

from flask import Blueprint, Response, send_file

from parapet.api.media import download_media, raise_body_limit
from parapet.api.routing import api_route
from parapet.errors import NotFoundError
from parapet.models import User
from parapet.schemas.uploads import (
    PartConflictReplySchema,
    PartUploadReplySchema,
    PartUploadSchema,
    ThumbnailUploadReplySchema,
    ThumbnailUploadSchema,
)
from parapet.services.media.provisional_thumbnails import receive_thumbnail
from parapet.services.media.storage import build_provisional_path
from parapet.services.media.upload_parts import receive_part
from parapet.services.permissions import get_visible_media

blueprint = Blueprint("uploads", __name__)
blueprint.before_request(raise_body_limit)


@api_route(
    blueprint,
    "POST",
    "/media/parts",
    form=PartUploadSchema,
    reply=PartUploadReplySchema,
    conflict_reply=PartConflictReplySchema,
)
def upload_part(user: User, form: dict[str, Any]) -> dict[str, Any]:
    """Append a part to a file. The reply to the last part is that of POST /media."""
    stored_byte_count, media = receive_part(user, form, form["file"].stream)
    file_reply = {"remote_key": media.remote_key, media.media_type: media} if media else {}
    return {"stored_byte_count": stored_byte_count, **file_reply}


@api_route(
    blueprint,
    "POST",
    "/media/thumbnails",
    form=ThumbnailUploadSchema,
    reply=ThumbnailUploadReplySchema,
)
def upload_thumbnail(user: User, form: dict[str, Any]) -> dict[str, Any]:
    """Upload a thumbnail that stands in for a photo until its file arrives. Idempotent on id."""
    return {"photo": receive_thumbnail(user, form, form["file"].stream)}


@api_route(blueprint, "GET", "/media/<uuid:media_id>/provisional", content_types=["image/jpeg"])
def download_provisional_thumbnail(user: User, media_id: UUID) -> Response:
    """Download the thumbnail that a phone sent ahead or, once the file has arrived, the file's."""
    media = get_visible_media(user, media_id)
    if media.remote_key:
        return download_media(user, media_id, {"size": "thumbnail"})
    path = build_provisional_path(media_id)
    if not path.exists():
        raise NotFoundError("thumbnail")
    response = send_file(path, mimetype="image/jpeg", etag=False)
    response.headers["Cache-Control"] = "no-store"
    return response
