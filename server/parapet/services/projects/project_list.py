"""A user's projects, and the long poll that waits for them to change."""

import time

from flask import current_app
from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from parapet.models import AuthToken, Project, User, db
from parapet.services.accounts.sessions import get_active_session
from parapet.services.permissions import build_project_filter
from parapet.sql import release_connection


def get_visible_projects(user: User) -> list[Project]:
    query = (
        select(Project)
        .where(build_project_filter(user))
        .order_by(Project.name, Project.id)
        .options(selectinload(Project.members))
    )
    return list(db.session.scalars(query))


def calculate_projects_etag(user: User) -> str:
    """Return a value that changes with user's role, set of projects, or any change_sequence."""
    project_hash = func.uuid_hash_extended(Project.id, Project.change_sequence)
    hash_sum = db.session.scalar(select(func.sum(project_hash)).where(build_project_filter(user)))
    return f"{user.role}-{int(hash_sum or 0) % 2**64:x}"


def wait_for_projects_change(auth_token: AuthToken, known_etag: str, timeout_seconds: float) -> str:
    """Return the projects' ETag once it differs from known_etag, or at the timeout.

    Raises SubscriberLimitError if too many requests are waiting in this process.
    """
    deadline = time.monotonic() + timeout_seconds
    auth_token_id = auth_token.id
    with current_app.extensions["change_listener"].subscribe(
        {str(auth_token.user.org_id)}, current_app.config["MAX_WAITING_REQUEST_COUNT"]
    ) as subscription:
        project_ids = db.session.scalars(
            select(Project.id).where(build_project_filter(auth_token.user))
        )
        subscription.topics.update(map(str, project_ids))
        while True:
            subscription.change_event.clear()
            etag = calculate_projects_etag(get_active_session(auth_token_id).user)
            if etag != known_etag:
                return etag
            release_connection()
            if not subscription.change_event.wait(max(0, deadline - time.monotonic())):
                return etag
