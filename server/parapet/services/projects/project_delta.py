"""The delta form of GET /projects, whose cost does not grow with the number of projects."""

from sqlalchemy import ColumnElement, Text, or_, select

from parapet.models import Comment, JsonObject, Media, Project, Report, User, db
from parapet.schemas.accounts import MeSchema
from parapet.services.accounts.profile import get_profile
from parapet.services.permissions import build_project_filter
from parapet.services.projects.list_cursor import ListCursor, read_list_cursor
from parapet.services.projects.project_cards import serialize_listed_projects
from parapet.services.projects.project_list import get_visible_projects
from parapet.services.sync.serialization import get_authors

_profile_schema = MeSchema()


def get_project_delta(user: User, since: str) -> JsonObject:
    """Return what changed after the cursor since. The reply's cursor is since if nothing did."""
    profile = _profile_schema.dump(get_profile(user))
    cursor = read_list_cursor(user, profile)
    known_cursor = ListCursor.parse(since)
    if known_cursor and known_cursor.scope_hash == cursor.scope_hash:
        delta = _get_changes(user, known_cursor, cursor)
        if not any(delta.values()) and known_cursor.profile_hash == cursor.profile_hash:
            cursor = known_cursor
    else:
        delta = _get_whole_list(user, has_pulled=known_cursor is not None)
    return delta | {"profile": profile, "cursor": cursor.format()}


def _get_whole_list(user: User, has_pulled: bool) -> JsonObject:
    projects = serialize_listed_projects(get_visible_projects(user), user)
    return {
        "projects": projects,
        "projectIds": [project["id"] for project in projects],
        "authors": _get_changed_authors(user, User.change_transaction_id > 0) if has_pulled else [],
        "hasInboxChange": True,
    }


def _get_changes(user: User, known_cursor: ListCursor, cursor: ListCursor) -> JsonObject:
    projects = get_visible_projects(
        user, known_cursor.build_change_filter(Project.change_transaction_id, cursor)
    )
    authors = _get_changed_authors(
        user, known_cursor.build_change_filter(User.change_transaction_id, cursor)
    )
    has_new_memberships = known_cursor.membership_hash != cursor.membership_hash
    visible_ids = select(Project.id.cast(Text)).where(build_project_filter(user))
    return {
        "projects": serialize_listed_projects(projects, user),
        "projectIds": db.session.scalars(visible_ids).all() if has_new_memberships else None,
        "authors": authors,
        # An inbox entry quotes names, and is hidden when its project is lost.
        "hasInboxChange": (
            known_cursor.inbox_hash != cursor.inbox_hash or has_new_memberships or bool(authors)
        ),
    }


def _get_changed_authors(user: User, is_changed: ColumnElement[bool]) -> list[JsonObject]:
    """Return the changed users who have written in a project that user reaches."""
    changed_users = (User.org_id == user.org_id) & is_changed
    if not db.session.scalar(select(User.id).where(changed_users).limit(1)):
        return []
    project_ids = select(Project.id).where(build_project_filter(user))
    has_written = or_(
        *(
            select(model.id)
            .where(model.author_id == User.id, model.project_id.in_(project_ids))
            .exists()
            for model in (Report, Comment, Media)
        )
    )
    return get_authors([], changed_users & has_written)
