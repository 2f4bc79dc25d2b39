"""Defect counts for lists of projects, stored so that reading them does not slow with history."""

from collections import Counter
from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, insert, select

from parapet.defects.derivation import derive_defects, is_open_defect
from parapet.models import DefectSummary, JsonObject, Project, Report, User, db
from parapet.services.permissions import build_report_filter
from parapet.services.reports.defects import get_last_submissions
from parapet.sql import match_ids


class DefectCounts(NamedTuple):
    high: int = 0
    medium: int = 0
    low: int = 0
    repaired: int = 0


def update_defect_summaries(project_id: UUID) -> None:
    """Store a summary for each combination of readable types. The caller holds the project lock."""
    reports = get_last_submissions(project_id)
    inspections = [report for report in reports if report["reportType"] == "inspection"]
    repair_reports = [report for report in reports if report["reportType"] != "inspection"]
    combinations = [(inspections, []), ([], repair_reports), (inspections, repair_reports)]
    combinations_by_key = {(bool(pair[0]), bool(pair[1])): pair for pair in combinations}
    rows = [
        {"project_id": project_id, **_summarize_reports(*pair)}
        for key, pair in combinations_by_key.items()
        if any(key)
    ]
    db.session.execute(delete(DefectSummary).filter_by(project_id=project_id))
    db.session.execute(insert(DefectSummary), rows)


def _summarize_reports(
    inspections: list[JsonObject], repair_reports: list[JsonObject]
) -> JsonObject:
    defects = derive_defects([*inspections, *repair_reports])
    open_counts = Counter(defect["severity"] for defect in defects if is_open_defect(defect))
    last = max(inspections, key=lambda report: (report["startedAt"], report["id"]), default=None)
    return {
        "has_inspections": bool(inspections),
        "has_repair_reports": bool(repair_reports),
        "open_high_count": open_counts["high"],
        "open_medium_count": open_counts["medium"],
        "open_low_count": open_counts["low"],
        "repair_times": [
            datetime.fromisoformat(defect["statusAt"])
            for defect in defects
            if defect["status"] == "repaired"
        ],
        "last_inspection_id": UUID(last["id"]) if last else None,
    }


def build_summary_condition(user: User) -> ColumnElement[bool]:
    """Return the condition that joins Project to the DefectSummary of what user may read."""

    def build_readable_test(report_type: str) -> ColumnElement[bool]:
        # PostgreSQL may answer EXISTS by reading every report; LIMIT 1 stops at the first.
        query = select(Report.id).where(
            Report.project_id == DefectSummary.project_id,
            Report.report_type == report_type,
            Report.snapshot_number > 0,
            build_report_filter(user),
        )
        return query.correlate(DefectSummary).limit(1).scalar_subquery().is_not(None)

    return (
        (DefectSummary.project_id == Project.id)
        & (DefectSummary.has_inspections == build_readable_test("inspection"))
        & (DefectSummary.has_repair_reports == build_readable_test("repair_report"))
    )


def get_defect_counts(
    user: User, project_ids: Collection[UUID], repaired_since: datetime
) -> dict[UUID, DefectCounts]:
    """Return each project's open defects by severity and its recent repairs, in one query."""
    repair_time = func.unnest(DefectSummary.repair_times).column_valued()
    rows = db.session.execute(
        select(
            Project.id,
            DefectSummary.open_high_count,
            DefectSummary.open_medium_count,
            DefectSummary.open_low_count,
            select(func.count()).where(repair_time >= repaired_since).scalar_subquery(),
        )
        .join(DefectSummary, build_summary_condition(user))
        .where(match_ids(Project.id, project_ids))
    )
    counts_by_id = {project_id: DefectCounts(*counts) for project_id, *counts in rows}
    return dict.fromkeys(project_ids, DefectCounts()) | counts_by_id
