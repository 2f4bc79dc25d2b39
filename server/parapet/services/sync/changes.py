"""Orders the writes to a project and announces them to waiting long polls. Nothing here commits."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from parapet.clock import get_now
from parapet.models import Project, ProjectMember, User, db
from parapet.models.base import CURRENT_TRANSACTION_ID
from parapet.sql import match_ids

# A notification's payload is "<org ID>" or "<org ID>/<project ID>".
CHANGE_CHANNEL = "parapet_changes"


def record_project_change(project_id: UUID) -> int:
    """Lock the project until commit and return its next change_sequence.

    Call this before reading the rows to change, and assign the result to their change_sequence.
    The row lock makes sequence order equal commit order.
    """
    topic = func.concat(Project.org_id, "/", Project.id)
    statement = (
        update(Project)
        .where(Project.id == project_id)
        .values(change_sequence=Project.change_sequence + 1, last_activity_at=get_now())
        .returning(Project.change_sequence, func.pg_notify(CHANGE_CHANNEL, topic))
    )
    return db.session.execute(statement).one().change_sequence


def record_project_edit(project: Project) -> None:
    """Announce that project was created, or that its fields or members changed."""
    db.session.flush()
    record_project_change(project.id)
    publish_org_change(project.org_id)


def record_project_edits(org_id: UUID, project_ids: Collection[UUID]) -> None:
    """Lock many projects and announce their edits, without making them recently active."""
    if project_ids:
        _record_changes(org_id, match_ids(Project.id, project_ids))


def record_user_change(user: User) -> None:
    """Announce that user's name, role or status changed. Call it before removing memberships."""
    db.session.execute(
        update(User).where(User.id == user.id).values(change_transaction_id=CURRENT_TRANSACTION_ID)
    )
    is_affected: ColumnElement[bool] = Project.org_id == user.org_id
    if user.status != "deleted":  # Phones may hold a deleted user's name in any project.
        is_affected &= Project.id.in_(select(ProjectMember.project_id).filter_by(user_id=user.id))
    _record_changes(user.org_id, is_affected)


def _record_changes(org_id: UUID, is_affected: ColumnElement[bool]) -> None:
    locked_ids = (
        select(Project.id).where(is_affected).order_by(Project.id).with_for_update(key_share=True)
    )
    db.session.execute(
        update(Project)
        .where(Project.id.in_(locked_ids))
        .values(change_sequence=Project.change_sequence + 1)
    )
    publish_org_change(org_id)


def publish_org_change(org_id: UUID) -> None:
    """Wake the long polls of all the organisation's users once the transaction commits."""
    db.session.execute(select(func.pg_notify(CHANGE_CHANNEL, str(org_id))))
