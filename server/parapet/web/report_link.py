"""The page that a report link opens when the app does not."""

import re
from dataclasses import dataclass, replace
from urllib.parse import urlencode
from uuid import UUID

from flask import Blueprint, current_app, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from parapet.errors import NotFoundError
from parapet.models import User
from parapet.presentation.content import build_content
from parapet.presentation.content.blocks import Content, Notice
from parapet.presentation.content.defects import build_history_section
from parapet.presentation.report_document import ReportDocument
from parapet.services.reports.defects import get_project_defects
from parapet.services.reports.documents import load_report_document
from parapet.services.reports.openings import record_opening
from parapet.services.sync.serialization import get_authors
from parapet.web.authentication import get_signed_in_user, is_signed_in
from parapet.web.display_units import get_browser_units, remember_browser_units
from parapet.web.error_pages import Message, render_message
from parapet.web.forms import EmailForm
from parapet.web.qr_code import render_qr_code
from parapet.web.readers import get_readers
from parapet.web.report_comments import CommentForm, list_comments, save_comment

# Anything but a letter or digit may follow, because mail clients include trailing punctuation.
LEADING_ID = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(?![0-9a-z])")
TYPOGRAPHIC_DASH = re.compile("[\u2010-\u2015]")
TARGET_PARAMETERS = ("finding", "photo", "defect")
DAMAGED_LINK = Message(
    "alert",
    "This link is damaged",
    "Part of it may have been cut off. Ask the sender to share it again.",
)
REMOVED_DEFECT = Notice("Removed.", "The defect that was shared is no longer in any report.")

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
    remember_browser_units()
    return _render_report(ReportLink(report_id, _parse_target_ids()), CommentForm())


@blueprint.post("/r/<uuid:report_id>/comments")
def add_comment(report_id: UUID) -> ResponseReturnValue:
    link, form = ReportLink(str(report_id), {}), CommentForm()
    if not is_signed_in():
        return redirect(url_for("web.sign_in.enter_email", next=link.path))
    if not form.validate():
        return _render_report(link, form)
    comment_id = save_comment(get_signed_in_user(), report_id, form)
    return redirect(f"{link.path}#comment-{comment_id}")


def _render_report(link: ReportLink, comment_form: CommentForm) -> ResponseReturnValue:
    public_url = current_app.config["PUBLIC_URL"]
    context = {"link": link, "qr_code": render_qr_code(public_url + link.path)}
    if not is_signed_in():
        # The report is not looked up, so the page cannot reveal whether it exists.
        return render_template("report_link/signed_out.html", form=EmailForm(), **context)

    user = get_signed_in_user()
    try:
        document = load_report_document(user, UUID(link.report_id), get_browser_units())
    except NotFoundError:
        return render_template("report_link/unavailable.html", user=user, **context), 404
    record_opening(user, UUID(link.report_id))
    readers = get_readers(user, document)
    comment_form.audience.data = comment_form.audience.data or readers.default_audience
    return render_template(
        "report_link/report.html",
        user=user,
        document=document,
        content=_build_page_content(user, document, link.target_ids.get("defect")),
        comments=list_comments(document),
        comment_form=comment_form,
        readers=readers,
        **context,
    )


def _build_page_content(user: User, document: ReportDocument, defect_id: str | None) -> Content:
    """A link to a defect opens the report under that defect's current status and history."""
    content = build_content(document)
    if defect_id is None:
        return content
    defects = get_project_defects(user, UUID(document.project["id"]))
    defect = next((defect for defect in defects if defect["id"] == defect_id), None)
    if defect is None:
        return replace(content, notices=[*content.notices, REMOVED_DEFECT])
    author_names = {author["id"]: author["name"] for author in get_authors(defect["history"])}
    history = build_history_section(document, defect, author_names)
    return replace(content, sections=[history, *content.sections])


def _parse_id(text: str) -> str | None:
    match = LEADING_ID.match(TYPOGRAPHIC_DASH.sub("-", text).lower())
    return match[0] if match else None


def _parse_target_ids() -> dict[str, str]:
    return {
        name.lower(): target_id
        for name, value in request.args.items()
        if name.lower() in TARGET_PARAMETERS and (target_id := _parse_id(value))
    }
