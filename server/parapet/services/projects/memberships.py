"""Changes memberships. Nothing here commits."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from parapet.catalog import LABELS
from parapet.models import AdminAction, Project, ProjectMember, User, db
from parapet.services.accounts.admin_log import record_admin_action
from parapet.services.sync.changes import record_project_edits
from parapet.sql import match_ids


def get_member_project_ids(user: User) -> set[UUID]:
    return set(db.session.scalars(select(ProjectMember.project_id).filter_by(user_id=user.id)))


def change_assignments(
    admin: User, user: User, added_ids: Collection[UUID], removed_ids: Collection[UUID]
) -> None:
    """Add user to the projects with added_ids, and remove user from those with removed_ids."""
    record_project_edits(admin.org_id, [*added_ids, *removed_ids])
    add_members(admin, [(project_id, user.id) for project_id in added_ids])
    removed_pairs = db.session.execute(
        delete(ProjectMember)
        .where(ProjectMember.user_id == user.id, match_ids(ProjectMember.project_id, removed_ids))
        .returning(ProjectMember.project_id, ProjectMember.user_id)
    )
    _log_changes(admin, "member_removed", removed_pairs)


def add_members(admin: User, pairs: Collection[tuple[UUID, UUID]]) -> None:
    """Store (project_id, user_id) pairs. The caller announces the projects' edits."""
    if not pairs:
        return
    added_pairs = db.session.execute(
        insert(ProjectMember)
        .on_conflict_do_nothing()
        .returning(ProjectMember.project_id, ProjectMember.user_id),
        [{"project_id": project_id, "user_id": user_id} for project_id, user_id in pairs],
    )
    _log_changes(admin, "member_added", added_pairs)


def set_report_types(
    admin: User, project: Project, viewer: User, report_types: Collection[str]
) -> None:
    """Make viewer a member of project who reads report_types."""
    labels = {key: label for key, label in LABELS["reportType"].items() if key in report_types}
    if not labels:
        raise ValueError(f"report_types must name a report type, got {report_types}")
    stored_types = None if labels == LABELS["reportType"] else list(labels)
    record_project_edits(admin.org_id, [project.id])
    add_members(admin, [(project.id, viewer.id)])
    membership = db.session.get_one(ProjectMember, (project.id, viewer.id), populate_existing=True)
    if membership.report_types != stored_types:
        membership.report_types = stored_types
        detail = ", ".join(labels.values())
        record_admin_action(
            admin.org,
            admin,
            "report_types_changed",
            target_user=viewer,
            project=project,
            detail=detail,
        )


def _log_changes(admin: User, action: str, pairs: Iterable[tuple[UUID, UUID]]) -> None:
    db.session.add_all(
        AdminAction(
            org_id=admin.org_id,
            actor_id=admin.id,
            action=action,
            project_id=project_id,
            target_user_id=user_id,
        )
        for project_id, user_id in pairs
    )
