"""Decides what a user may see and do. What a user may not see raises NotFoundError."""

from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, any_, false, select, true

from parapet.catalog import CAPABILITIES_BY_ROLE, LABELS
from parapet.errors import ApiError, NotFoundError
from parapet.models import (
    Comment,
    JsonObject,
    Media,
    Notification,
    Project,
    ProjectMember,
    Report,
    User,
    db,
)
from parapet.services.projects.roof_records import is_roof_background
from parapet.services.reports.snapshots import IS_LATEST_SNAPSHOT, get_published_photo_fields

Capability = Literal[
    "readAssignedProjects",
    "readAllProjects",
    "readDrafts",  # Also earlier snapshots, unpublished media and analysis jobs.
    "readCredits",
    "writeComments",
    "writeRecords",
    "editOthersRecords",
    "reopenReports",
    "administer",
]


def has_capability(user: User, capability: Capability) -> bool:
    """Return False for every capability or role that the catalog does not list."""
    return capability in CAPABILITIES_BY_ROLE.get(user.role, ())


def get_roles_with_capability(capability: Capability) -> list[str]:
    return [role for role, granted in CAPABILITIES_BY_ROLE.items() if capability in granted]


def require_capability(user: User, capability: Capability) -> None:
    if not has_capability(user, capability):
        raise ApiError("forbidden", f"role {user.role} lacks the capability {capability}")


def require_edit_permission(user: User, author_id: UUID) -> None:
    """Raise unless user may change a record by author_id."""
    require_capability(user, "writeRecords")
    if user.id != author_id:
        require_capability(user, "editOthersRecords")


def reaches_all_projects(user: User) -> bool:
    """has_access_to_all_projects counts for staff only, so it never widens a viewer's access."""
    return has_capability(user, "readAllProjects") or (
        user.has_access_to_all_projects and has_capability(user, "writeRecords")
    )


def get_assigned_users(project: Project) -> set[User]:
    """Return project's members and the staff who are assigned to all projects."""
    query = select(User).filter_by(org_id=project.org_id, has_access_to_all_projects=True)
    return {*project.members, *filter(reaches_all_projects, db.session.scalars(query))}


def build_project_filter(user: User) -> ColumnElement[bool]:
    """Return the condition on Project that selects the projects that user reaches."""
    is_same_org = Project.org_id == user.org_id
    if reaches_all_projects(user):
        return is_same_org
    if not has_capability(user, "readAssignedProjects"):
        return false()
    assigned_ids = select(ProjectMember.project_id).where(ProjectMember.user_id == user.id)
    return is_same_org & Project.id.in_(assigned_ids)


def get_visible_project(user: User, project_id: UUID) -> Project:
    project = db.session.scalar(
        select(Project).where(Project.id == project_id, build_project_filter(user))
    )
    if project is None:
        raise NotFoundError("project")
    return project


def get_writable_project(user: User, project_id: UUID) -> Project:
    project = get_visible_project(user, project_id)
    require_capability(user, "writeRecords")
    return project


def build_report_filter(user: User) -> ColumnElement[bool]:
    """Return the condition on Report that selects the reports that user may read."""
    condition = Report.project.has(build_project_filter(user)) & Report.deleted_at.is_(None)
    if has_capability(user, "readDrafts"):
        return condition
    is_type_granted = build_report_type_filter(user, Report.project_id, Report.report_type)
    return condition & (Report.snapshot_number > 0) & is_type_granted


def build_report_type_filter(
    user: User, project_id: SQLColumnExpression[UUID], report_type: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Return the condition that user reads report_type in a project that user reaches."""
    if has_capability(user, "readDrafts"):
        return true()
    membership = select(ProjectMember).where(
        ProjectMember.project_id == project_id,
        ProjectMember.user_id == user.id,
        ProjectMember.report_types.is_(None) | (report_type == any_(ProjectMember.report_types)),
    )
    return membership.correlate_except(ProjectMember).exists()


def get_viewer_report_types(project: Project) -> dict[User, list[str]]:
    """Return the report types that each of project's viewers reads, disabled viewers included."""
    types_by_id = {row.user_id: row.report_types for row in project.memberships}
    return {
        member: types_by_id.get(member.id) or [*LABELS["reportType"]]
        for member in project.members
        if not has_capability(member, "readDrafts")
    }


def get_report_viewers(report: Report) -> list[User]:
    """Return the active viewers who read report once it is submitted."""
    return [
        viewer
        for viewer, report_types in get_viewer_report_types(report.project).items()
        if viewer.status == "active" and report.report_type in report_types
    ]


def filter_report_readers(
    report: Report, users: Iterable[User], *, is_internal: bool = False
) -> list[User]:
    """Drop the viewers who may not read report. With is_internal, drop every viewer."""
    viewers = [] if is_internal or report.snapshot_number == 0 else get_report_viewers(report)
    return [user for user in users if has_capability(user, "readDrafts") or user in viewers]


def get_visible_report(user: User, report_id: UUID) -> Report:
    """Return the row. Its content may be a draft, so show a viewer only the snapshot."""
    report = db.session.scalar(
        select(Report).where(Report.id == report_id, build_report_filter(user))
    )
    if report is None:
        raise NotFoundError("report")
    return report


def build_comment_filter(user: User) -> ColumnElement[bool]:
    """Return the condition on Comment that selects what user may read within a visible project."""
    if has_capability(user, "readDrafts"):
        return true()
    return ~Comment.is_internal & Comment.report.has(build_report_filter(user))


def build_notification_filter(user: User) -> ColumnElement[bool]:
    """Return the condition on Notification, joined to its Report, for those that user may read."""
    condition = (Notification.user_id == user.id) & build_report_filter(user)
    # A viewer can have such notifications from an earlier role.
    is_about_draft = (
        Notification.analysis_job.has()
        | Notification.admin_action.has()
        | Notification.comment.has(is_internal=True)
    )
    return condition if has_capability(user, "readDrafts") else condition & ~is_about_draft


def get_visible_photo_fields(
    viewer: User, project_id: UUID, media_ids: Iterable[UUID]
) -> dict[UUID, JsonObject]:
    """Return the published fields of those of media_ids that are in a report that viewer reads."""
    return get_published_photo_fields(project_id, media_ids, build_report_filter(viewer))


def get_visible_media(user: User, media_id: UUID, *, is_picture_only: bool = False) -> Media:
    """With is_picture_only, the caller reveals neither the record nor the file's metadata."""
    media = db.session.get(Media, media_id)
    if media is None or not _can_see_media(user, media, is_picture_only):
        raise NotFoundError("media")
    return media


def _can_see_media(user: User, media: Media, is_picture_only: bool) -> bool:
    if media.media_type == "screenshot":
        return has_capability(user, "administer") and media.author.org_id == user.org_id
    project_query = select(Project.id).where(
        Project.id == media.project_id, build_project_filter(user)
    )
    project_id = db.session.scalar(project_query)
    if project_id is None:
        return False
    if has_capability(user, "readDrafts"):
        return True
    if media.id in get_visible_photo_fields(user, project_id, [media.id]):
        return True
    return (
        is_picture_only
        and not media.deleted_at
        and is_roof_background(media, IS_LATEST_SNAPSHOT, build_report_filter(user))
    )
