"""The project list and its CSV."""

from collections.abc import Sequence
from typing import Any, NamedTuple

from flask import Blueprint, Response, g, render_template, request

from parapet.api.documents import build_download
from parapet.catalog import LABELS
from parapet.exports.file_names import build_file_name
from parapet.exports.project_list import render_project_csv
from parapet.presentation.content.blocks import Figure
from parapet.presentation.formatting import format_number
from parapet.presentation.plan.sections import format_area
from parapet.services.projects.project_cards import get_project_cards
from parapet.services.projects.project_overviews import ProjectOverview, get_project_overviews
from parapet.web.display_units import get_browser_units
from parapet.web.paging import build_search_conditions, slice_page
from parapet.web.search import match_project

CONDITION_RANKS = {key: rank for rank, key in enumerate(LABELS["overallCondition"], start=1)}
DEFAULT_SORT = "defects"


class SortColumn(NamedTuple):
    heading: str
    first_order: str  # The order of the first click: "asc" or "desc".


SORT_COLUMNS = {
    "name": SortColumn("Building", "asc"),
    "condition": SortColumn("Condition", "desc"),
    "defects": SortColumn("Open defects", "desc"),
    "inspection": SortColumn("Last inspection", "desc"),
    "area": SortColumn("Roof area", "desc"),
}

blueprint = Blueprint("projects", __name__)


@blueprint.get("/")
def list_projects() -> str:
    sort, order = _get_sort()
    overviews = _load_sorted_overviews(sort, order)
    page = slice_page(overviews, {"sort": sort, "order": order})
    project_ids = [overview.id for overview in page.items]
    units = get_browser_units()
    return render_template(
        "site/projects.html",
        page=page,
        figures=_build_figures(overviews),
        columns=SORT_COLUMNS,
        sort=sort,
        order=order,
        cards=get_project_cards(project_ids, g.user),
        areas={
            overview.id: format_area(area, bool(overview.is_area_approximate), units)
            for overview in page.items
            if (area := overview.get_roof_area(units)) is not None
        },
    )


@blueprint.get("/files/projects.csv")
def download_projects() -> Response:
    overviews = _load_sorted_overviews(*_get_sort())
    content = render_project_csv(overviews, get_browser_units())
    return build_download(content, build_file_name([g.user.org.name, "projects"], "csv"))


def _get_sort() -> tuple[str, str]:
    sort, order = request.args.get("sort", ""), request.args.get("order")
    sort = sort if sort in SORT_COLUMNS else DEFAULT_SORT
    return sort, order if order in ("asc", "desc") else SORT_COLUMNS[sort].first_order


def _load_sorted_overviews(sort: str, order: str) -> list[ProjectOverview]:
    """Ties stay in order of name, and projects without a value come last in either order."""
    overviews = get_project_overviews(g.user, *build_search_conditions(match_project))
    values = _get_sort_values(overviews, sort)
    pairs = list(zip(values, overviews, strict=True))
    valued_pairs = [pair for pair in pairs if pair[0] is not None]
    valued_pairs.sort(key=lambda pair: pair[0], reverse=order == "desc")
    return [overview for _, overview in valued_pairs + [pair for pair in pairs if pair[0] is None]]


def _get_sort_values(overviews: Sequence[ProjectOverview], sort: str) -> Sequence[Any]:
    match sort:
        case "condition":
            return [CONDITION_RANKS.get(overview.condition or "") for overview in overviews]
        case "defects":
            return [tuple(overview.open_counts.values()) for overview in overviews]
        case "inspection":
            return [overview.inspection_date for overview in overviews]
        case "area":
            units = get_browser_units()
            return [overview.get_roof_area(units) for overview in overviews]
    return range(len(overviews))


def _build_figures(overviews: Sequence[ProjectOverview]) -> list[Figure]:
    counts = [
        ("Roof" if len(overviews) == 1 else "Roofs", len(overviews), "neutral"),
        ("Open high-severity defects", sum(item.high_count for item in overviews), "high"),
        ("Repaired in 12 months", sum(item.repaired_count for item in overviews), "success"),
        ("Not inspected in 6 months", sum(item.is_inspection_due for item in overviews), "medium"),
    ]
    return [
        Figure(label, format_number(count), tone if count else "neutral")
        for label, count, tone in counts
    ]
