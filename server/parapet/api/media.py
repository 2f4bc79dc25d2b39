from typing import Any
from uuid import UUID

from flask import Blueprint, Response, request, send_file

from parapet.api.routing import api_route
from parapet.errors import InvalidFieldError, NotFoundError
from parapet.exports.stamped_photo import render_stamped_photo
from parapet.models import Media, User
from parapet.schemas.media import MediaQuerySchema, MediaUploadReplySchema, MediaUploadSchema
from parapet.services.media.integrity import check_original
from parapet.services.media.media_records import get_uploaded_media, get_visible_photo_record
from parapet.services.media.storage import get_media_path
from parapet.services.media.uploads import MAX_UPLOAD_BYTE_COUNT, receive_upload
from parapet.services.projects.project_records import serialize_project
from parapet.services.reports.report_view import get_report_photo_record
from parapet.sql import release_connection

CACHE_SECONDS = 365 * 24 * 60 * 60

blueprint = Blueprint("media", __name__)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BYTE_COUNT


@api_route(blueprint, "POST", "/media", form=MediaUploadSchema, reply=MediaUploadReplySchema)
def upload_media(user: User, form: dict[str, Any]) -> dict[str, Any]:
    """Upload the file of a photo, voice note or screenshot. Idempotent on id."""
    media = receive_upload(user, form, form["file"].stream)
    return {"remote_key": media.remote_key, media.media_type: media}


@api_route(
    blueprint,
    "GET",
    "/media/<uuid:media_id>",
    query=MediaQuerySchema,
    content_types=["image/*", "audio/*"],
    is_conditional=True,
)
def download_media(user: User, media_id: UUID, query: dict[str, Any]) -> Response:
    """Download a file as it was uploaded, or a scaled or stamped copy of a photo."""
    size = query["size"]
    media = get_uploaded_media(user, media_id, is_picture_only=size in ("thumbnail", "preview"))
    if not check_original(media):
        raise NotFoundError("media file")
    if size == "full":
        return _send_stored_file(media, size, media.content_type)
    if size != "stamped" and media.media_type != "voice_note":
        return _send_stored_file(media, size, "image/jpeg")
    if media.media_type == "photo" and media.project:
        report_id = query.get("report_id")
        photo = (
            get_report_photo_record(user, report_id, media)
            if report_id
            else get_visible_photo_record(user, media)
        )
        project = serialize_project(media.project, user)
        release_connection()
        return Response(render_stamped_photo(photo, project), mimetype="image/jpeg")
    raise InvalidFieldError("size", f"{size} is not available for mediaType {media.media_type}")


def _send_stored_file(media: Media, size: str, content_type: str | None) -> Response:
    release_connection()
    path = get_media_path(media.id, size)
    response = send_file(path, mimetype=content_type, etag=f"{media.sha256}-{size}")
    response.headers["Cache-Control"] = f"private, max-age={CACHE_SECONDS}, immutable"
    response.vary.add("Authorization")
    return response
