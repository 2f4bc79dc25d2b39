"""Exports a project's daily reports for a date range."""

from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from flask import Blueprint, g, render_template, request
from flask.typing import ResponseReturnValue
from wtforms import DateField, Field, Form, ValidationError

from parapet.api.documents import build_download
from parapet.clock import get_now
from parapet.exports.daily_export import render_daily_xlsx
from parapet.exports.file_names import build_file_name
from parapet.models import Report, db
from parapet.presentation.formatting import format_count
from parapet.services.permissions import get_writable_project
from parapet.services.reports.report_list import (
    SHOWN_RECORD,
    build_report_query,
    load_shown_records,
)
from parapet.web.display_units import get_browser_units

blueprint = Blueprint("daily_export", __name__)


class DateRangeForm(Form):
    start = DateField("From")
    end = DateField("To")

    def validate_start(self, field: Field) -> None:
        _require_date(field)

    def validate_end(self, field: Field) -> None:
        _require_date(field)
        if self.start.data and field.data < self.start.data:
            raise ValidationError("Choose a day that isn't before the first one.")


def _require_date(field: Field) -> None:
    if field.errors or field.data is None:
        field.errors.clear()
        raise ValidationError("Choose a date.")


@blueprint.get("/p/<uuid:project_id>/daily-reports")
def export_daily_reports(project_id: UUID) -> ResponseReturnValue:
    """Show the form, or send the workbook if the URL has a range with submitted reports."""
    project = get_writable_project(g.user, project_id)
    today = get_now().astimezone(ZoneInfo(project.time_zone)).date()
    form = DateRangeForm(request.args, start=today.replace(day=1), end=today)
    if "start" in request.args and form.validate():
        start, end = form.start.data, form.end.data
        reports = _get_daily_reports(project_id, start, end)
        submitted_reports = [report for report in reports if report.snapshot_number]
        draft_count = len(reports) - len(submitted_reports)
        if submitted_reports:
            listed = load_shown_records(submitted_reports)
            content = render_daily_xlsx(
                project, listed, (start, end), draft_count, get_browser_units()
            )
            name_parts = [project.name, "daily reports", start.isoformat(), end.isoformat()]
            return build_download(content, build_file_name(name_parts, "xlsx"))
        drafts = f" They have {format_count(draft_count, 'draft')}." if draft_count else ""
        form.end.errors = [f"No daily report was submitted for these days.{drafts}"]
    return render_template("site/daily_export.html", project=project, form=form)


def _get_daily_reports(project_id: UUID, start: date, end: date) -> list[Report]:
    query = build_report_query(g.user).where(
        Report.project_id == project_id, Report.report_type == "daily_report"
    )
    # A revision in progress can have changed Report.report_date.
    shown_date = SHOWN_RECORD["date"].astext
    query = query.where(shown_date.between(start.isoformat(), end.isoformat()))
    return list(db.session.scalars(query.order_by(None).order_by(shown_date, Report.created_at)))
