"""The page that a report link opens when the app does not."""

import re
from dataclasses import dataclass
from urllib.parse import urlencode
from uuid import UUID

from flask import Blueprint, current_app, render_template, request
from flask.typing import ResponseReturnValue

from parapet.errors import NotFoundError
from parapet.presentation.report_document import ReportDocument
from parapet.services.media.integrity import check_report_photos
from parapet.services.reports.report_view import get_report_view
from parapet.web.authentication import get_signed_in_user, is_signed_in
from parapet.web.display_units import get_browser_units
from parapet.web.error_pages import Message, render_message
from parapet.web.forms import EmailForm
from parapet.web.qr_code import render_qr_code
from parapet.web.report_summary import build_report_summary

# Anything but a letter or digit may follow, because mail clients include trailing punctuation.
LEADING_ID = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(?![0-9a-z])")
TYPOGRAPHIC_DASH = re.compile("[\u2010-\u2015]")
TARGET_PARAMETERS = ("finding", "photo")
DAMAGED_LINK = Message(
    "alert",
    "This link is damaged",
    "Part of it may have been cut off. Ask the sender to share it again.",
)

blueprint = Blueprint("report_link", __name__)


@dataclass(frozen=True)
class ReportLink:
    report_id: str
    target_ids: dict[str, str]

    @property
    def path(self) -> str:
        return f"/r/{self.report_id}?{urlencode(self.target_ids)}".removesuffix("?")

    @property
    def app_url(self) -> str:
        return f"parapet:/{self.path}"


@blueprint.get("/r/", defaults={"link_text": ""})
@blueprint.get("/r/<path:link_text>")
@blueprint.get("/R/<path:link_text>")
def show_report(link_text: str) -> ResponseReturnValue:
    report_id = _parse_id(link_text)
    if report_id is None:
        return render_message(DAMAGED_LINK, 404)
    link = ReportLink(report_id, _parse_target_ids())
    public_url = current_app.config["PUBLIC_URL"]
    context = {"link": link, "qr_code": render_qr_code(public_url + link.path)}
    if not is_signed_in():
        # The report is not looked up, so the page cannot reveal whether it exists.
        return render_template("report_link/signed_out.html", form=EmailForm(), **context)

    user = get_signed_in_user()
    try:
        view = get_report_view(user, UUID(report_id), prefer_snapshot=True)
    except NotFoundError:
        return render_template("report_link/unavailable.html", user=user, **context), 404
    check_report_photos(view)
    document = ReportDocument(view, user.org.name, public_url, get_browser_units())
    return render_template(
        "report_link/report.html",
        user=user,
        document=document,
        summary=build_report_summary(document),
        **context,
    )


def _parse_id(text: str) -> str | None:
    match = LEADING_ID.match(TYPOGRAPHIC_DASH.sub("-", text).lower())
    return match[0] if match else None


def _parse_target_ids() -> dict[str, str]:
    return {
        name.lower(): target_id
        for name, value in request.args.items()
        if name.lower() in TARGET_PARAMETERS and (target_id := _parse_id(value))
    }
