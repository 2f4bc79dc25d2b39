"""The list of the reports of all projects, or of one."""

from dataclasses import replace
from uuid import UUID

from flask import Blueprint, g, render_template, request

from parapet.catalog import LABELS
from parapet.models import Report
from parapet.services.permissions import get_visible_project
from parapet.services.reports.report_list import (
    SHOWN_RECORD,
    build_report_query,
    load_shown_records,
)
from parapet.web.paging import load_page
from parapet.web.search import match_report

FILTERS = {f"{label}s": Report.report_type == key for key, label in LABELS["reportType"].items()}

blueprint = Blueprint("reports", __name__)


@blueprint.get("/reports")
def list_reports() -> str:
    query, project = build_report_query(g.user), None
    if project_id := request.args.get("project", type=UUID):
        project = get_visible_project(g.user, project_id)
        query = query.where(Report.project_id == project_id)
    page = load_page(
        query,
        lambda term: match_report(term, SHOWN_RECORD),
        FILTERS,
        {"project": str(project_id) if project_id else None},
    )
    page = replace(page, items=load_shown_records(page.items))
    return render_template("site/reports.html", page=page, project=project)
