"""Lists reports as their links show them: the latest snapshot, else the first draft."""

from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload

from parapet.models import JsonObject, Report, ReportSnapshot, User, db
from parapet.services.permissions import build_report_filter
from parapet.services.reports.snapshots import IS_LATEST_SNAPSHOT
from parapet.services.sync.serialization import serialize_report, serialize_snapshot
from parapet.sql import match_ids

# Valid in a query of build_report_query.
SHOWN_RECORD = func.coalesce(ReportSnapshot.record, Report.content, type_=Report.content.type)


class ListedReport(NamedTuple):
    report: Report
    record: JsonObject


def build_report_query(user: User) -> Select[Report]:
    return (
        select(Report)
        .outerjoin(ReportSnapshot, IS_LATEST_SNAPSHOT)
        .where(Report.org_id == user.org_id, build_report_filter(user))
        .options(joinedload(Report.project), joinedload(Report.author))
        .order_by(Report.created_at.desc(), Report.id)
    )


def load_shown_records(reports: Sequence[Report]) -> list[ListedReport]:
    query = (
        select(ReportSnapshot)
        .join(Report, IS_LATEST_SNAPSHOT)
        .where(match_ids(Report.id, [report.id for report in reports]))
    )
    snapshots = {snapshot.report_id: snapshot for snapshot in db.session.scalars(query)}
    return [
        ListedReport(
            report,
            serialize_snapshot(report, snapshots[report.id])
            if report.snapshot_number
            else serialize_report(report),
        )
        for report in reports
    ]
