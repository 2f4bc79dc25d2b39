"""The state of each roof that a user reaches, in a fixed number of queries."""

from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, select, true

from parapet.clock import get_now
from parapet.models import (
    DefectSummary,
    Project,
    Report,
    ReportSnapshot,
    Roof,
    User,
    db,
)
from parapet.presentation.formatting import to_project_time
from parapet.presentation.plan.sections import round_areas
from parapet.services.permissions import build_project_filter, build_report_type_filter
from parapet.services.projects.defect_summaries import build_summary_condition
from parapet.services.reports.snapshots import IS_LATEST_SNAPSHOT

REPAIR_PERIOD = timedelta(days=365)
INSPECTION_INTERVAL = timedelta(days=183)


class ProjectOverview(NamedTuple):
    id: UUID
    name: str
    customer_name: str
    site_address_label: str
    status: str
    time_zone: str
    high_count: int
    medium_count: int
    low_count: int
    repaired_count: int  # Within REPAIR_PERIOD.
    inspection_id: UUID | None
    inspection_started_at: str | None
    condition: str | None
    are_inspections_readable: bool
    net_areas_sq_m: list[float] | None
    is_area_approximate: bool | None

    @property
    def open_counts(self) -> dict[str, int]:
        return {"high": self.high_count, "medium": self.medium_count, "low": self.low_count}

    @property
    def inspection_date(self) -> date | None:
        started_at = self.inspection_started_at
        return to_project_time(started_at, self.time_zone).date() if started_at else None

    @property
    def is_inspection_due(self) -> bool:
        earliest_date = (get_now() - INSPECTION_INTERVAL).date()
        is_tracked = self.status != "closed" and self.are_inspections_readable
        return is_tracked and (self.inspection_date or date.min) < earliest_date

    def get_roof_area(self, units: str) -> int | None:
        """Return None if the roof has no sections."""
        return sum(round_areas(self.net_areas_sq_m, units)) if self.net_areas_sq_m else None


def get_project_overviews(user: User, *conditions: ColumnElement[bool]) -> list[ProjectOverview]:
    """Return the matching projects by name. Only the reports that user may read count."""
    repair_time = func.unnest(DefectSummary.repair_times).column_valued()
    inspection = (
        select(
            ReportSnapshot.record["startedAt"].astext.label("started_at"),
            ReportSnapshot.record["overallCondition"].astext.label("condition"),
        )
        .join(Report, IS_LATEST_SNAPSHOT)
        .where(Report.id == DefectSummary.last_inspection_id)
        .limit(1)  # Keeps this an index lookup, however many other reports there are.
        .lateral()
    )
    query = (
        select(
            Project.id,
            Project.name,
            Project.customer_name,
            Project.site_address_label,
            Project.status,
            Project.time_zone,
            func.coalesce(DefectSummary.open_high_count, 0),
            func.coalesce(DefectSummary.open_medium_count, 0),
            func.coalesce(DefectSummary.open_low_count, 0),
            select(func.count()).where(repair_time >= get_now() - REPAIR_PERIOD).scalar_subquery(),
            DefectSummary.last_inspection_id,
            inspection.c.started_at,
            inspection.c.condition,
            build_report_type_filter(user, Project.id, literal("inspection")),
            Roof.net_areas_sq_m,
            Roof.is_area_approximate,
        )
        .select_from(Project)
        .outerjoin(DefectSummary, build_summary_condition(user))
        .outerjoin(inspection, true())
        .outerjoin(Roof, Roof.project_id == Project.id)
        .where(build_project_filter(user), *conditions)
        .order_by(Project.sort_name, Project.id)
    )
    return [ProjectOverview(*row) for row in db.session.execute(query)]
