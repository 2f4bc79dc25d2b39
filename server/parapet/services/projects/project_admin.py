"""Creating and editing projects."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from parapet.models import Project, User, db
from parapet.services.accounts.admin_log import record_admin_action
from parapet.services.permissions import get_viewer_report_types
from parapet.services.projects.memberships import set_report_types
from parapet.services.sync.changes import record_project_edit


@dataclass(frozen=True)
class ProjectFields:
    name: str
    site_address_label: str
    lat: float | None
    lng: float | None
    roof_type: str
    status: str
    time_zone: str
    customer_name: str = ""
    contact_name: str = ""
    contact_phone: str = ""
    access_notes: str = ""


def lock_project(project: Project) -> None:
    """Reload project, and block other writes to it until the transaction ends."""
    db.session.refresh(project, with_for_update={"key_share": True})


def create_project(
    admin: User, project_id: UUID, fields: ProjectFields, members: list[User]
) -> None:
    """Idempotent on project_id, so that a form submitted twice creates one project."""
    project = db.session.scalar(
        insert(Project)
        .values(id=project_id, org_id=admin.org_id, **vars(fields))
        .on_conflict_do_nothing()
        .returning(Project)
    )
    if project is None:
        return
    record_admin_action(admin.org, admin, "project_created", project=project)
    _set_members(admin, project, members)
    record_project_edit(project)
    db.session.commit()


def update_project(
    admin: User, project: Project, fields: ProjectFields, members: list[User]
) -> None:
    """The caller has held lock_project since it read the values that fields and members keep."""
    for name, value in vars(fields).items():
        setattr(project, name, value)
    if db.session.is_modified(project):
        project.rev += 1
        record_admin_action(admin.org, admin, "project_edited", project=project)
    _set_members(admin, project, members)
    record_project_edit(project)
    db.session.commit()


def update_viewer_types(
    admin: User, project: Project, viewer_id: UUID | None, report_types: Collection[str]
) -> User | None:
    """Return the viewer, or None if viewer_id names none of project's viewers."""
    lock_project(project)
    viewer = next((user for user in get_viewer_report_types(project) if user.id == viewer_id), None)
    if viewer:
        set_report_types(admin, project, viewer, report_types)
    db.session.commit()
    return viewer


def _set_members(admin: User, project: Project, members: list[User]) -> None:
    for user in set(members) ^ set(project.members):
        action = "member_added" if user in members else "member_removed"
        record_admin_action(admin.org, admin, action, target_user=user, project=project)
    project.members = members
