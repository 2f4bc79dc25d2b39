from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import func, select

from parapet.clock import get_now
from parapet.errors import ApiError, NotFoundError
from parapet.models import Comment, Report, User, db
from parapet.services.notifications import notify_report_commented
from parapet.services.permissions import get_visible_report, has_capability, require_capability
from parapet.services.sync.changes import record_project_change
from parapet.services.sync.resending import is_resending
from parapet.services.sync.serialization import serialize_comment

TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)  # Of the API, by which phones sort.


def apply_comment_mutation(user: User, values: dict[str, Any]) -> Comment:
    """Append a comment to its report's thread."""
    report = get_visible_report(user, values["report_id"])
    require_capability(user, "writeComments")
    change_sequence = record_project_change(report.project_id)
    if stored_comment := db.session.get(Comment, values["id"]):
        _validate_repeat(user, stored_comment, values)
        return stored_comment

    created_at = _choose_creation_time(report, values["created_at"])
    comment = Comment(
        id=values["id"],
        project_id=report.project_id,
        report=report,
        author=user,
        text=values["text"],
        created_at=created_at,
        is_internal=_is_internal(user, report, created_at, values["is_internal"]),
        change_sequence=change_sequence,
    )
    db.session.add(comment)
    db.session.flush()
    notify_report_commented(comment)
    return comment


def _choose_creation_time(report: Report, written_at: datetime | None) -> datetime:
    """Keep written_at, from the phone's clock, only if it sorts the comment last and is not ahead.

    A comment that is resent after a restore has a time that the server chose before.
    """
    now = get_now()
    created_at = min(written_at or now, now)
    query = select(func.max(Comment.created_at)).where(Comment.report_id == report.id)
    latest_time = db.session.scalar(query)
    if latest_time is None or is_resending() or created_at >= latest_time + TIMESTAMP_RESOLUTION:
        return created_at
    return max(now, latest_time + TIMESTAMP_RESOLUTION)


def _is_internal(author: User, report: Report, created_at: datetime, choice: bool | None) -> bool:
    if not has_capability(author, "readDrafts"):
        return False
    if choice is not None:
        return choice
    # After a restore, a comment can be resent later than the submission that followed it.
    if is_resending() and report.submitted_at:
        return created_at < report.submitted_at
    return report.state == "draft"


def _validate_repeat(user: User, comment: Comment, values: dict[str, Any]) -> None:
    if (comment.author_id, comment.report_id) != (user.id, values["report_id"]):
        raise NotFoundError("comment")
    if comment.text != values["text"]:
        raise ApiError(
            "rev_conflict",
            "comment cannot be edited",
            extra={"comment": serialize_comment(comment)},
        )
