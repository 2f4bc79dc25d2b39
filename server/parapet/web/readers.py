"""What staff are told about a report's viewers: who has opened it, and who reads a comment."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from parapet.models import Report, User
from parapet.presentation.formatting import format_date_time, to_project_time
from parapet.presentation.report_document import ReportDocument
from parapet.schemas.fields import format_timestamp
from parapet.services.permissions import get_visible_report, has_capability
from parapet.services.reports.openings import ViewerOpening, get_viewer_openings


class ViewerStatus(NamedTuple):
    name: str
    description: str


class Readers(NamedTuple):
    is_staff: bool = False
    can_send: bool = False
    statuses: Sequence[ViewerStatus] = ()
    default_audience: str | None = None  # A choice of CommentForm.audience.
    audience_notes: Sequence[str] = ()  # One for each of those choices.


def get_readers(user: User, document: ReportDocument) -> Readers:
    if not has_capability(user, "readDrafts"):
        return Readers()
    report = get_visible_report(user, UUID(document.record["id"]))
    statuses = list_viewer_statuses(user, report)
    names = ", ".join(status.name for status in statuses) or "any viewer who is added"
    condition = "" if report.snapshot_number else ", once it's submitted"
    return Readers(
        is_staff=True,
        can_send=has_capability(user, "administer"),
        statuses=statuses,
        default_audience="team" if report.state == "draft" else "everyone",
        audience_notes=[f"Your team and {names}{condition}", "Viewers never see it"],
    )


def list_viewer_statuses(user: User, report: Report) -> list[ViewerStatus]:
    return [
        ViewerStatus(opening.display_name, _describe_opening(opening, report))
        for opening in get_viewer_openings(user, report.id)
    ]


def _describe_opening(opening: ViewerOpening, report: Report) -> str:
    if opening.opened_at is None:
        return "Not opened yet"
    time = to_project_time(format_timestamp(opening.opened_at), report.project.time_zone)
    if opening.snapshot_number == report.snapshot_number:
        return f"Opened {format_date_time(time)}"
    return f"Opened revision {opening.snapshot_number} only, {format_date_time(time)}"
