from collections.abc import Sequence
from uuid import UUID

from flask import Blueprint, flash, g, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import func, select

from parapet.catalog import LABELS
from parapet.models import Project, ProjectMember, db
from parapet.services.accounts.users import build_user_query
from parapet.services.permissions import build_project_filter, get_visible_project
from parapet.services.projects import project_admin
from parapet.web.console.paging import load_page
from parapet.web.console.project_form import ProjectForm
from parapet.web.console.search import Condition, SearchTerm

FILTERS = {label: Project.status == status for status, label in LABELS["projectStatus"].items()}

blueprint = Blueprint("projects", __name__, url_prefix="/projects")


def match_project(term: SearchTerm) -> Condition:
    return term.match_text(Project.name, Project.site_address_label)


@blueprint.get("")
def list_projects() -> str:
    query = (
        select(Project)
        .where(build_project_filter(g.admin))
        .order_by(func.lower(Project.name), Project.id)
    )
    page = load_page(query, match_project, FILTERS)
    member_counts = _count_members(page.items)
    return render_template("console/projects.html", page=page, member_counts=member_counts)


@blueprint.route("/new", methods=["GET", "POST"])
def create_project() -> ResponseReturnValue:
    form = _build_form(None)
    if not form.validate_on_submit():
        return render_template("console/project_form.html", form=form, project=None)
    project_id = UUID(form.idempotency_key.data)
    project_admin.create_project(g.admin, project_id, form.get_project_fields(), form.get_members())
    flash(f"Created {form.name.data}.", "success")
    return redirect(url_for(".list_projects"))


@blueprint.route("/<uuid:project_id>", methods=["GET", "POST"])
def edit_project(project_id: UUID) -> ResponseReturnValue:
    project = get_visible_project(g.admin, project_id)
    form = _build_form(project)
    if not form.validate_on_submit():
        return render_template("console/project_form.html", form=form, project=project)
    project_admin.update_project(g.admin, project, form.get_project_fields(), form.get_members())
    flash(f"Saved {project.name}.", "success")
    return redirect(url_for(".list_projects"))


def _build_form(project: Project | None) -> ProjectForm:
    return ProjectForm(db.session.scalars(build_user_query(g.admin)).all(), project)


def _count_members(projects: Sequence[Project]) -> dict[UUID, int]:
    query = (
        select(ProjectMember.project_id, func.count())
        .where(ProjectMember.project_id.in_([project.id for project in projects]))
        .group_by(ProjectMember.project_id)
    )
    return dict(db.session.execute(query).all())
