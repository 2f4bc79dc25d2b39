"""Orders the writes to a project and announces them to waiting long polls. Nothing here commits."""

from uuid import UUID

from sqlalchemy import func, select, update

from parapet.models import Project, ProjectMember, User, db

CHANGE_CHANNEL = "parapet_changes"


def record_project_change(project_id: UUID) -> int:
    """Lock the project until commit and return its next change_sequence.

    Call this before reading the rows to change, and assign the result to their change_sequence.
    The row lock makes sequence order equal commit order.
    """
    statement = (
        update(Project)
        .where(Project.id == project_id)
        .values(change_sequence=Project.change_sequence + 1)
        .returning(Project.change_sequence, func.pg_notify(CHANGE_CHANNEL, str(project_id)))
    )
    return db.session.execute(statement).one().change_sequence


def record_project_edit(project: Project) -> None:
    """Announce that project was created, or that its fields or members changed."""
    db.session.flush()
    record_project_change(project.id)
    publish_org_change(project.org_id)


def record_user_change(user: User) -> None:
    """Announce that user's name, role or status changed. Call it before removing memberships."""
    if user.status == "deleted":  # Phones may hold the name as an author's in any project.
        project_ids = select(Project.id).where(Project.org_id == user.org_id)
    else:
        project_ids = select(ProjectMember.project_id).where(ProjectMember.user_id == user.id)
    for project_id in sorted(db.session.scalars(project_ids)):
        record_project_change(project_id)
    publish_org_change(user.org_id)


def publish_org_change(org_id: UUID) -> None:
    """Wake the long polls of all the organisation's users once the transaction commits."""
    db.session.execute(select(func.pg_notify(CHANGE_CHANNEL, str(org_id))))
