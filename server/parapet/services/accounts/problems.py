"""Problem reports from the app."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from parapet.clock import get_now
from parapet.errors import NotFoundError
from parapet.models import JsonObject, Media, ProblemReport, User, db
from parapet.services.accounts.admin_log import record_admin_action


def create_problem_report(user: User, values: JsonObject) -> None:
    """Store the report, unless one with the same ID has been stored."""
    screenshot_key = str(values["screenshot_key"]) if values["screenshot_key"] else None
    row = values | {"org_id": user.org_id, "user_id": user.id, "screenshot_key": screenshot_key}
    db.session.execute(insert(ProblemReport).values(row).on_conflict_do_nothing())
    db.session.commit()


def get_problem_report(admin: User, problem_id: UUID) -> ProblemReport:
    problem = db.session.scalar(select(ProblemReport).filter_by(id=problem_id, org_id=admin.org_id))
    if problem is None:
        raise NotFoundError("problem report")
    return problem


def find_screenshot(problem: ProblemReport) -> Media | None:
    """Return None also while the file is still in the phone's upload queue."""
    if problem.screenshot_key is None:
        return None
    return db.session.scalar(
        select(Media).filter_by(
            id=UUID(problem.screenshot_key), media_type="screenshot", author_id=problem.user_id
        )
    )


def set_problem_resolved(admin: User, problem: ProblemReport, is_resolved: bool) -> None:
    if is_resolved == (problem.resolved_at is not None):
        return
    problem.resolved_at = get_now() if is_resolved else None
    action = "problem_resolved" if is_resolved else "problem_reopened"
    record_admin_action(admin.org, admin, action, target_user=problem.user)
    db.session.commit()
