from uuid import UUID

from flask import Blueprint, flash, g, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_wtf import FlaskForm
from sqlalchemy import select
from sqlalchemy.orm import defer, selectinload
from wtforms import HiddenField, TextAreaField
from wtforms.validators import DataRequired

from parapet.catalog import LIMITS
from parapet.models import Report, ReportSnapshot, db
from parapet.parsing.text import normalize_line
from parapet.services.permissions import get_visible_report
from parapet.services.reports.submissions import reopen_report
from parapet.web.console.sending import send_report
from parapet.web.forms import limit_length
from parapet.web.paging import load_page
from parapet.web.search import match_report

FILTERS = {
    "Submitted": Report.state != "draft",
    "Reopened": (Report.state == "draft") & (Report.snapshot_number > 0),
    "Drafts": Report.snapshot_number == 0,
}

blueprint = Blueprint("reports", __name__, url_prefix="/reports")
blueprint.add_url_rule("/<uuid:report_id>/send", view_func=send_report, methods=["GET", "POST"])


class ReopenForm(FlaskForm):
    shown_snapshot_number = HiddenField()
    reason = TextAreaField(
        "Reason",
        [DataRequired("Say why you're reopening it."), limit_length(LIMITS["maxCaptionLength"])],
        filters=[normalize_line],
        description="The author sees it on the draft, and it's kept in the activity log.",
    )


@blueprint.get("")
def list_reports() -> str:
    query = (
        select(Report)
        .filter_by(org_id=g.admin.org_id, deleted_at=None)
        .options(selectinload(Report.project), selectinload(Report.author))
        .order_by(Report.updated_at.desc(), Report.id)
    )
    return render_template("console/reports.html", page=load_page(query, match_report, FILTERS))


@blueprint.route("/<uuid:report_id>", methods=["GET", "POST"])
def manage_report(report_id: UUID) -> ResponseReturnValue:
    report = get_visible_report(g.admin, report_id)
    form = ReopenForm()
    if form.validate_on_submit():
        if report.state == "draft":
            flash("The report is already a draft, and can be edited in the app.", "info")
            return redirect(url_for(".manage_report", report_id=report_id))
        if form.shown_snapshot_number.data == str(report.snapshot_number):
            reopen_report(g.admin, report_id, form.reason.data)
            flash("The report is a draft again, and can be edited in the app.", "success")
            return redirect(url_for(".manage_report", report_id=report_id))
        form.reason.errors = [
            f"Revision {report.snapshot_number} was submitted while you had this page open. "
            "Read it before you reopen the report."
        ]
    form.shown_snapshot_number.data = report.snapshot_number
    snapshots = db.session.scalars(
        select(ReportSnapshot)
        .filter_by(report_id=report_id)
        .options(defer(ReportSnapshot.record))
        .order_by(ReportSnapshot.number.desc())
    ).all()
    return render_template("console/report.html", report=report, snapshots=snapshots, form=form)
