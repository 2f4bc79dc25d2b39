"""A user's projects, and the long poll that waits for them to change."""

import time
from collections.abc import Callable

from flask import current_app
from sqlalchemy import ColumnElement, Text, func, select
from sqlalchemy.orm import selectinload

from parapet.models import AuthToken, Project, User, db
from parapet.services.accounts.sessions import get_active_session
from parapet.services.permissions import build_project_filter
from parapet.sql import release_connection

# A long poll whose user reaches more projects is woken by every project of the organisation.
MAX_WATCHED_PROJECT_COUNT = 200


def get_visible_projects(user: User, *conditions: ColumnElement[bool]) -> list[Project]:
    query = (
        select(Project)
        .where(build_project_filter(user), *conditions)
        .order_by(Project.name, Project.id)
        .options(selectinload(Project.members), selectinload(Project.memberships))
    )
    return list(db.session.scalars(query))


def calculate_projects_etag(user: User) -> str:
    """Return a value that changes with user's role, set of projects, or any change_sequence."""
    project_hash = func.uuid_hash_extended(Project.id, Project.change_sequence)
    hash_sum = db.session.scalar(select(func.sum(project_hash)).where(build_project_filter(user)))
    return f"{user.role}-{int(hash_sum or 0) % 2**64:x}"


def wait_for_projects_change(
    auth_token: AuthToken, has_changed: Callable[[User], bool], timeout_seconds: float
) -> None:
    """Call has_changed at once and after each announced change, until it is true or time is up.

    Raises SubscriberLimitError if too many requests are waiting in this process.
    """
    deadline = time.monotonic() + timeout_seconds
    auth_token_id = auth_token.id
    with current_app.extensions["change_listener"].subscribe(
        str(auth_token.user.org_id), current_app.config["MAX_WAITING_REQUEST_COUNT"]
    ) as subscription:
        subscription.project_ids = _get_watched_project_ids(auth_token.user)
        while True:
            subscription.change_event.clear()
            if has_changed(get_active_session(auth_token_id).user):
                return
            release_connection()
            if not subscription.change_event.wait(max(0, deadline - time.monotonic())):
                return


def _get_watched_project_ids(user: User) -> set[str] | None:
    query = select(Project.id.cast(Text)).where(build_project_filter(user))
    project_ids = set(db.session.scalars(query.limit(MAX_WATCHED_PROJECT_COUNT + 1)))
    return project_ids if len(project_ids) <= MAX_WATCHED_PROJECT_COUNT else None
