"""The project list as CSV."""

from collections.abc import Sequence

from flask import current_app

from parapet.catalog import LABELS
from parapet.exports.csv_writer import write_csv
from parapet.presentation.units import DISPLAY_UNITS
from parapet.services.projects.project_overviews import ProjectOverview


def render_project_csv(overviews: Sequence[ProjectOverview], units: str) -> bytes:
    headings = [
        *("Building", "Customer", "Address", "Status", "Condition"),
        *("Open high", "Open medium", "Open low", "Repaired in 12 months", "Last inspection"),
        f"Roof area ({LABELS['unit'][DISPLAY_UNITS[units]['area']]})",
        *("Area is approximate", "Link"),
    ]
    rows = (_build_row(overview, units) for overview in overviews)
    return write_csv([headings, *rows])


def _build_row(overview: ProjectOverview, units: str) -> list[object]:
    area = overview.get_roof_area(units)
    return [
        overview.name,
        overview.customer_name,
        overview.site_address_label,
        LABELS["projectStatus"][overview.status],
        LABELS["overallCondition"].get(overview.condition or ""),
        *overview.open_counts.values(),
        overview.repaired_count,
        overview.inspection_date,
        area,
        None if area is None else ("Yes" if overview.is_area_approximate else "No"),
        f"{current_app.config['PUBLIC_URL']}/p/{overview.id}",
    ]
