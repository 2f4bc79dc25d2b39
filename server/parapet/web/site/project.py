"""A project's page and its photos."""

from collections.abc import Sequence
from uuid import UUID

from flask import Blueprint, g, render_template
from sqlalchemy import true

from parapet.defects.derivation import is_open_defect
from parapet.models import JsonObject, Media, Project, Report, db
from parapet.presentation.content.blocks import Figure, Photo
from parapet.presentation.content.common import build_condition_badge
from parapet.presentation.content.project import (
    build_defect_entries,
    build_project_photo,
    build_project_plan,
)
from parapet.presentation.content.roof import build_section_table
from parapet.presentation.formatting import format_date, format_number
from parapet.presentation.plan.sections import describe_area
from parapet.services.permissions import get_visible_project
from parapet.services.projects.project_overviews import ProjectOverview, get_project_overviews
from parapet.services.projects.project_photos import build_photo_query, serialize_visible_photos
from parapet.services.projects.project_records import serialize_project
from parapet.services.reports.defects import get_last_submissions, get_project_defects
from parapet.services.reports.documents import get_current_roof
from parapet.services.reports.report_list import build_report_query, load_shown_records
from parapet.web.display_units import get_browser_units
from parapet.web.paging import load_page

RECENT_REPORT_COUNT = 6
RECENT_PHOTO_COUNT = 6

blueprint = Blueprint("project", __name__, url_prefix="/p/<uuid:project_id>")


@blueprint.get("", strict_slashes=False)
def show_project(project_id: UUID) -> str:
    project, units = get_visible_project(g.user, project_id), get_browser_units()
    (overview,) = get_project_overviews(g.user, Project.id == project_id)
    inspection = next(
        iter(get_last_submissions(project_id, Report.id == overview.inspection_id)), {}
    )
    roof, defects = get_current_roof(project_id), get_project_defects(g.user, project_id)
    closed_defects = [defect for defect in defects if not is_open_defect(defect)]
    open_defects = list(filter(is_open_defect, defects))
    report_query = build_report_query(g.user).where(Report.project_id == project_id)
    reports = db.session.scalars(report_query.limit(RECENT_REPORT_COUNT)).all()
    photos = db.session.scalars(build_photo_query(g.user, project_id).limit(RECENT_PHOTO_COUNT))
    return render_template(
        "site/project.html",
        project=project,
        units=units,
        figures=_build_figures(overview, roof, units),
        overview=overview,
        plan=build_project_plan(serialize_project(project, g.user), roof, inspection, defects),
        section_blocks=build_section_table(roof, inspection, units),
        open_entries=build_defect_entries(open_defects, roof, project.time_zone, units),
        closed_entries=build_defect_entries(closed_defects, roof, project.time_zone, units),
        reports=load_shown_records(reports),
        photos=_build_photos(project, photos.all()),
    )


@blueprint.get("/photos")
def list_photos(project_id: UUID) -> str:
    project = get_visible_project(g.user, project_id)
    page = load_page(build_photo_query(g.user, project_id), lambda _term: true())
    photos = _build_photos(project, page.items)
    return render_template("site/photos.html", project=project, page=page, photos=photos)


def _build_photos(project: Project, photos: Sequence[Media]) -> list[Photo]:
    return [
        build_project_photo(record, project.time_zone, get_browser_units())
        for record in serialize_visible_photos(g.user, project.id, photos)
    ]


def _build_figures(overview: ProjectOverview, roof: JsonObject | None, units: str) -> list[Figure]:
    condition, inspection_date = build_condition_badge(overview.condition), overview.inspection_date
    sections = roof and roof["sections"]
    open_count = sum(overview.open_counts.values())
    area = Figure("Roof area", describe_area(sections, units) if sections else "Not drawn")
    if not overview.are_inspections_readable:
        return [area]
    return [
        Figure("Condition", condition.text, condition.tone),
        Figure(
            "Open defects", format_number(open_count), "high" if overview.high_count else "neutral"
        ),
        Figure("Last inspection", format_date(inspection_date) if inspection_date else "None"),
        area,
    ]
