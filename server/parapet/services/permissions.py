"""Decides what a user may see and do. What a user may not see raises NotFoundError."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, true

from parapet.errors import ApiError, NotFoundError
from parapet.models import Comment, Media, Notification, Project, ProjectMember, Report, User, db
from parapet.services.reports.snapshots import get_published_photo_fields


def is_admin(user: User) -> bool:
    return user.role == "admin"


def is_viewer(user: User) -> bool:
    return user.role == "viewer"


def require_admin(user: User) -> None:
    if not is_admin(user):
        raise ApiError("forbidden", f"role must be admin, got {user.role}")


def require_field_role(user: User) -> None:
    if is_viewer(user):
        raise ApiError("forbidden", "role viewer is read-only")


def require_author_or_admin(user: User, author_id: UUID) -> None:
    require_field_role(user)
    if user.id != author_id and not is_admin(user):
        raise ApiError("forbidden", "Only the author or an admin may change this record")


def build_project_filter(user: User) -> ColumnElement[bool]:
    """Return the condition on Project that selects the projects that user reaches."""
    is_same_org = Project.org_id == user.org_id
    if is_admin(user):
        return is_same_org
    assigned_ids = select(ProjectMember.project_id).where(ProjectMember.user_id == user.id)
    return is_same_org & Project.id.in_(assigned_ids)


def get_visible_project(user: User, project_id: UUID) -> Project:
    project = db.session.scalar(
        select(Project).where(Project.id == project_id, build_project_filter(user))
    )
    if project is None:
        raise NotFoundError("project")
    return project


def build_report_filter(user: User) -> ColumnElement[bool]:
    """Return the condition on Report that selects the reports that user may read."""
    condition = Report.project.has(build_project_filter(user)) & Report.deleted_at.is_(None)
    return condition & (Report.snapshot_number > 0) if is_viewer(user) else condition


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
    return ~Comment.is_on_draft if is_viewer(user) else true()


def build_notification_filter(user: User) -> ColumnElement[bool]:
    """Return the condition on Notification, joined to its Report, for those that user may read."""
    condition = (Notification.user_id == user.id) & build_report_filter(user)
    # A viewer can have such notifications from an earlier role.
    is_about_draft = Notification.analysis_job.has() | Notification.comment.has(is_on_draft=True)
    return condition & ~is_about_draft if is_viewer(user) else condition


def get_visible_media(user: User, media_id: UUID) -> Media:
    media = db.session.get(Media, media_id)
    if media is None or not _can_see_media(user, media):
        raise NotFoundError("media")
    return media


def _can_see_media(user: User, media: Media) -> bool:
    if media.media_type == "screenshot":
        return is_admin(user) and media.author.org_id == user.org_id
    project_query = select(Project.id).where(
        Project.id == media.project_id, build_project_filter(user)
    )
    project_id = db.session.scalar(project_query)
    if project_id is None:
        return False
    return not is_viewer(user) or media.id in get_published_photo_fields(project_id, [media.id])
