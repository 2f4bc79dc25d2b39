"""Which viewers have opened a report."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from parapet.clock import get_now
from parapet.models import ReportOpening, User, db
from parapet.services.permissions import (
    get_report_viewers,
    get_visible_report,
    has_capability,
    require_capability,
)


@dataclass(frozen=True)
class ViewerOpening:
    """The newest revision that a viewer has opened, and when they first did. None if never."""

    id: UUID
    display_name: str
    snapshot_number: int | None
    opened_at: datetime | None


def record_opening(
    user: User,
    report_id: UUID,
    snapshot_number: int | None = None,
    opened_at: datetime | None = None,
) -> None:
    """A phone, which may have been offline, passes snapshot_number and opened_at."""
    report = get_visible_report(user, report_id)
    if has_capability(user, "readDrafts"):
        return
    now = get_now()
    statement = insert(ReportOpening).values(
        report_id=report.id,
        user_id=user.id,
        snapshot_number=min(snapshot_number or report.snapshot_number, report.snapshot_number),
        opened_at=min(opened_at or now, now),
    )
    db.session.execute(statement.on_conflict_do_nothing())
    db.session.commit()


def get_viewer_openings(user: User, report_id: UUID) -> list[ViewerOpening]:
    report = get_visible_report(user, report_id)
    require_capability(user, "readDrafts")
    query = select(ReportOpening).filter_by(report_id=report.id)
    latest_by_user_id = {
        opening.user_id: (opening.snapshot_number, opening.opened_at)
        for opening in db.session.scalars(query.order_by(ReportOpening.snapshot_number))
    }
    return [
        ViewerOpening(viewer.id, viewer.name, *latest_by_user_id.get(viewer.id, (None, None)))
        for viewer in get_report_viewers(report)
    ]
