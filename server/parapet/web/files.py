"""The API's downloads for a browser session. They are outside /r/, whose URLs open the app."""

from uuid import UUID

from flask import Blueprint, Response, request
from flask_login import login_required

from parapet.api.documents import send_photo_archive, send_report_pdf, send_takeoff_export
from parapet.api.media import download_media
from parapet.api.uploads import download_provisional_thumbnail
from parapet.web.authentication import get_signed_in_user
from parapet.web.display_units import get_browser_units

blueprint = Blueprint("files", __name__, url_prefix="/files")


@blueprint.get("/reports/<uuid:report_id>/pdf")
@login_required
def download_pdf(report_id: UUID) -> Response:
    snapshot_number = request.args.get("snapshot", type=int)
    audience = request.args.get("audience", "customer")
    user = get_signed_in_user()
    return send_report_pdf(user, report_id, audience, get_browser_units(), snapshot_number)


@blueprint.get("/reports/<uuid:report_id>/photos.zip")
@login_required
def download_photos(report_id: UUID) -> Response:
    return send_photo_archive(get_signed_in_user(), report_id)


@blueprint.get("/reports/<uuid:report_id>/takeoff.xlsx")
@login_required
def download_takeoff(report_id: UUID) -> Response:
    return send_takeoff_export(get_signed_in_user(), report_id, "xlsx", get_browser_units())


@blueprint.get(
    "/images/<uuid:media_id>/<any(thumbnail, print, preview, stamped, provisional):size>"
)
@login_required
def download_image(media_id: UUID, size: str) -> Response:
    if size == "provisional":
        return download_provisional_thumbnail(get_signed_in_user(), media_id)
    query = {"size": size, "report_id": request.args.get("report", type=UUID)}
    return download_media(get_signed_in_user(), media_id, query)


@blueprint.get("/recordings/<uuid:media_id>")
@login_required
def download_recording(media_id: UUID) -> Response:
    return download_media(get_signed_in_user(), media_id, {"size": "full"})
