from collections.abc import Sequence
from uuid import UUID

from flask import Blueprint, flash, g, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import func, select

from parapet.catalog import LABELS
from parapet.models import Project, ProjectMember, db
from parapet.parsing.text import normalize_line
from parapet.services.accounts.users import build_user_query
from parapet.services.imports.project_import import PROJECT_IMPORT
from parapet.services.permissions import (
    build_project_filter,
    get_viewer_report_types,
    get_visible_project,
)
from parapet.services.projects import duplicates, project_admin
from parapet.services.projects.customers import Customers
from parapet.sql import match_ids
from parapet.web.console.imports import add_import_routes
from parapet.web.console.project_form import ProjectForm
from parapet.web.console.viewer_types import save_viewer_types
from parapet.web.paging import load_page
from parapet.web.search import match_project

FILTERS = {label: Project.status == status for status, label in LABELS["projectStatus"].items()}

blueprint = Blueprint("projects", __name__, url_prefix="/projects")
blueprint.add_url_rule("/<uuid:project_id>/viewers", view_func=save_viewer_types, methods=["POST"])
add_import_routes(blueprint, PROJECT_IMPORT, ".list_projects")


@blueprint.get("")
def list_projects() -> str:
    query = (
        select(Project).where(build_project_filter(g.admin)).order_by(Project.sort_name, Project.id)
    )
    customers = Customers(g.admin.org_id)
    customer_name = normalize_line(request.args.get("customer")) or None
    if customer_name:
        query = query.where(customers.build_filter(customer_name))
    duplicate_ids = duplicates.find_likely_duplicates(g.admin.org_id).keys()
    filters = FILTERS | {"Duplicates": match_ids(Project.id, duplicate_ids)}
    page = load_page(
        query, match_project, filters if duplicate_ids else FILTERS, {"customer": customer_name}
    )
    return render_template(
        "console/projects.html",
        page=page,
        member_counts=_count_members(page.items),
        customer_names=customers.get_names(),
        duplicate_ids=duplicate_ids,
    )


@blueprint.route("/new", methods=["GET", "POST"])
def create_project() -> ResponseReturnValue:
    form = _build_form(None)
    if not form.validate_on_submit():
        return _render_form(form, None)
    project_id = UUID(form.idempotency_key.data)
    project_admin.create_project(g.admin, project_id, form.get_project_fields(), form.get_members())
    flash(f"Created {form.name.data}.", "success")
    return redirect(url_for(".list_projects"))


@blueprint.route("/<uuid:project_id>", methods=["GET", "POST"])
def edit_project(project_id: UUID) -> ResponseReturnValue:
    project = get_visible_project(g.admin, project_id)
    if request.method == "POST":
        project_admin.lock_project(project)
    form = _build_form(project)
    if not form.validate_on_submit():
        return _render_form(form, project)
    project_admin.update_project(g.admin, project, form.get_project_fields(), form.get_members())
    flash(f"Saved {project.name}.", "success")
    return redirect(url_for(".list_projects"))


@blueprint.post("/<uuid:project_id>/distinct")
def dismiss_duplicate(project_id: UUID) -> ResponseReturnValue:
    project = get_visible_project(g.admin, project_id)
    duplicates.dismiss_duplicate(g.admin, project)
    flash(f"{project.name} is no longer flagged as a duplicate.", "success")
    return redirect(url_for(".list_projects"))


def _build_form(project: Project | None) -> ProjectForm:
    return ProjectForm(g.admin.org, db.session.scalars(build_user_query(g.admin)).all(), project)


def _render_form(form: ProjectForm, project: Project | None) -> str:
    originals = None
    if project and project.field_creator_id:
        originals = duplicates.find_likely_duplicates(project.org_id).get(project.id)
    return render_template(
        "console/project_form.html",
        form=form,
        project=project,
        originals=originals,
        report_types_by_viewer=get_viewer_report_types(project) if project else {},
        customer_names=Customers(g.admin.org_id).get_names(),
    )


def _count_members(projects: Sequence[Project]) -> dict[UUID, int]:
    query = (
        select(ProjectMember.project_id, func.count())
        .where(ProjectMember.project_id.in_([project.id for project in projects]))
        .group_by(ProjectMember.project_id)
    )
    return dict(db.session.execute(query).all())
