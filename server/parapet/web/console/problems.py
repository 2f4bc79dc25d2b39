from datetime import datetime
from uuid import UUID

from flask import Blueprint, flash, g, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from parapet.models import ProblemReport
from parapet.services.accounts import problems
from parapet.web.paging import load_page
from parapet.web.search import Condition, SearchTerm

FILTERS = {
    "Open": ProblemReport.resolved_at.is_(None),
    "Resolved": ProblemReport.resolved_at.is_not(None),
}

blueprint = Blueprint("problems", __name__, url_prefix="/problems")


def match_problem(term: SearchTerm) -> Condition:
    model = ProblemReport.device_info["model"].astext
    is_in_report = term.match_text(ProblemReport.text, ProblemReport.app_version, model)
    return is_in_report | term.match_user(ProblemReport.user_id)


@blueprint.get("")
def list_problems() -> str:
    query = (
        select(ProblemReport)
        .filter_by(org_id=g.admin.org_id)
        .options(selectinload(ProblemReport.user))
        .order_by(ProblemReport.created_at.desc(), ProblemReport.id)
    )
    return render_template("console/problems.html", page=load_page(query, match_problem, FILTERS))


@blueprint.get("/<uuid:problem_id>")
def show_problem(problem_id: UUID) -> str:
    problem = problems.get_problem_report(g.admin, problem_id)
    screenshot = problems.find_screenshot(problem)
    error_log = [
        entry | {"occurred_at": datetime.fromisoformat(entry["occurred_at"])}
        for entry in problem.device_info.get("error_log", [])
    ]
    return render_template(
        "console/problem.html", problem=problem, screenshot=screenshot, error_log=error_log
    )


@blueprint.post("/<uuid:problem_id>")
def update_problem(problem_id: UUID) -> ResponseReturnValue:
    problem = problems.get_problem_report(g.admin, problem_id)
    is_resolved = "resolve" in request.form
    problems.set_problem_resolved(g.admin, problem, is_resolved)
    flash("Marked as resolved." if is_resolved else "Marked as open.", "success")
    return redirect(url_for(".list_problems"))
