"""Sets the report types that a viewer reads in a project."""

from uuid import UUID

from flask import flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue

from parapet.catalog import LABELS
from parapet.services.permissions import get_visible_project
from parapet.services.projects.project_admin import update_viewer_types


def save_viewer_types(project_id: UUID) -> ResponseReturnValue:
    project = get_visible_project(g.admin, project_id)
    viewer_id = request.form.get("viewer_id", type=UUID)
    report_types = LABELS["reportType"].keys() & request.form.getlist("report_types")
    if not report_types:
        flash("Choose at least one type of report, or take the viewer off the project.", "error")
    elif viewer := update_viewer_types(g.admin, project, viewer_id, report_types):
        flash(f"Saved the reports that {viewer.name} reads.", "success")
    else:
        flash("Nothing was saved, because this person is no longer a viewer here.", "error")
    return redirect(url_for(".edit_project", project_id=project_id))
