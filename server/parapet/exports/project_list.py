"""The project list as CSV."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from flask import current_app

from parapet.catalog import LABELS
from parapet.exports.csv_writer import write_csv
from parapet.models import JsonObject
from parapet.presentation.formatting import round_number
from parapet.presentation.plan.sections import calculate_total_area, is_approximate
from parapet.presentation.units import DISPLAY_UNITS
from parapet.services.projects.project_overviews import ProjectOverview


def render_project_csv(
    overviews: Sequence[ProjectOverview],
    sections_by_id: Mapping[UUID, Sequence[JsonObject]],
    units: str,
) -> bytes:
    headings = [
        *("Building", "Customer", "Address", "Status", "Condition"),
        *("Open high", "Open medium", "Open low", "Repaired in 12 months", "Last inspection"),
        f"Roof area ({LABELS['unit'][DISPLAY_UNITS[units]['area']]})",
        *("Area is approximate", "Link"),
    ]
    rows = (_build_row(item, sections_by_id.get(item.id), units) for item in overviews)
    return write_csv([headings, *rows])


def _build_row(
    overview: ProjectOverview, sections: Sequence[JsonObject] | None, units: str
) -> list[object]:
    return [
        overview.name,
        overview.customer_name,
        overview.site_address_label,
        LABELS["projectStatus"][overview.status],
        LABELS["overallCondition"].get(overview.condition or ""),
        *overview.open_counts.values(),
        overview.repaired_count,
        overview.inspection_date,
        sections and round_number(calculate_total_area(sections, units), 0),
        sections and ("Yes" if is_approximate(sections) else "No"),
        f"{current_app.config['PUBLIC_URL']}/p/{overview.id}",
    ]
