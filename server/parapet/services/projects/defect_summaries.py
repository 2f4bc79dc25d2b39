"""Defect counts for lists of projects, stored so that reading them does not slow with history."""

from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, insert, select

from parapet.defects.derivation import derive_defects, is_open_defect
from parapet.models import DefectSummary, JsonObject, Project, Report, User, db
from parapet.services.permissions import build_report_filter
from parapet.services.reports.defects import get_last_submissions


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
            Report.project_id == Project.id,
            Report.report_type == report_type,
            Report.snapshot_number > 0,
            build_report_filter(user),
        )
        return query.correlate(Project).limit(1).scalar_subquery().is_not(None)

    # The tests refer to Project, which makes them join keys. As filters of DefectSummary, they make
    # PostgreSQL expect one row, and join every project with every summary.
    return (
        (DefectSummary.project_id == Project.id)
        & (DefectSummary.has_inspections == build_readable_test("inspection"))
        & (DefectSummary.has_repair_reports == build_readable_test("repair_report"))
    )
