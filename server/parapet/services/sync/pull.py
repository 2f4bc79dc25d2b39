"""Reads a project's changes in pages of whole transactions."""

from itertools import chain
from uuid import UUID

from sqlalchemy import func, select

from parapet.models import JsonObject, User, db
from parapet.services.permissions import (
    get_viewer_report_types,
    get_visible_project,
    has_capability,
)
from parapet.services.sync.epochs import load_epochs
from parapet.services.sync.page_records import Page
from parapet.services.sync.record_types import RECORD_TYPES, PullHandler
from parapet.services.sync.serialization import get_authors

PULL_HANDLERS = [record_type.pull for record_type in RECORD_TYPES if record_type.pull]
# A page ends with the transaction in which one of the tables reaches its row count.
PAGE_ROW_COUNTS = {
    record_type.model: record_type.pull.page_row_count
    for record_type in RECORD_TYPES
    if record_type.pull
}


def pull_changes(
    user: User, project_id: UUID, since: int, backup_epoch: str | None = None
) -> JsonObject:
    """Return the body of GET /sync.

    A row that changes between these queries moves past the page's end and is in a later page.
    If the restored backup was made in backup_epoch, its unchanged rows get pages of their own.
    """
    project = get_visible_project(user, project_id)
    is_viewer = not has_capability(user, "readDrafts")
    report_types = get_viewer_report_types(project).get(user) if is_viewer else None
    is_from_backup = (
        backup_epoch is not None
        and since < project.backup_sequence
        and backup_epoch == load_epochs().backup
    )
    end = project.backup_sequence if is_from_backup else project.change_sequence
    page = _get_page(Page(user, project.id, since, end))
    records = {handler.list_key: _get_records(handler, page) for handler in PULL_HANDLERS}
    # Read again, so that hasMore covers a row that left the page during these queries.
    db.session.refresh(project, ["change_sequence"])
    # Deleted users are always listed, so that phones overwrite the names that they hold.
    is_former_user = (User.org_id == user.org_id) & (User.status == "deleted")
    return {
        **records,
        "authors": get_authors(chain.from_iterable(records.values()), is_former_user),
        "cursor": page.end,
        "hasMore": page.end < project.change_sequence,
        "isFromBackup": is_from_backup,
        "role": user.role,
        "reportTypes": report_types,
    }


def _get_page(remaining: Page) -> Page:
    end_candidates = [
        select(model.change_sequence)
        .where(remaining.build_filter(model))
        .order_by(model.change_sequence)
        .offset(row_count - 1)
        .limit(1)
        .scalar_subquery()
        for model, row_count in PAGE_ROW_COUNTS.items()
    ]
    end = db.session.scalar(select(func.least(*end_candidates)))  # LEAST ignores nulls.
    return remaining._replace(end=end or remaining.end)


def _get_records(handler: PullHandler, page: Page) -> list[JsonObject]:
    if has_capability(page.user, "readDrafts"):
        return handler.get_current(page)
    return handler.get_published(page) if handler.get_published else []
