"""Applies one mutation, exactly once."""

from collections.abc import Callable
from functools import partial
from typing import Any, NamedTuple
from uuid import UUID

from parapet.errors import InvalidFieldError
from parapet.models import (
    AnalysisJob,
    AppliedMutation,
    Comment,
    JsonObject,
    Media,
    Report,
    User,
    db,
)
from parapet.report_types import REPORT_TYPES
from parapet.schemas.analysis import AnalysisJobSchema
from parapet.services.accounts.preferences import apply_preferences_mutation, serialize_preferences
from parapet.services.analysis import apply_analysis_job_mutation
from parapet.services.media.media_records import apply_photo_mutation
from parapet.services.permissions import get_visible_project, require_field_role
from parapet.services.reports.comments import apply_comment_mutation
from parapet.services.reports.report_edits import apply_report_mutation
from parapet.services.sync.serialization import serialize_comment, serialize_photo, serialize_report
from parapet.sql import acquire_advisory_lock


class MutationHandler(NamedTuple):
    model: type[Any]
    apply: Callable[[User, dict[str, Any]], Any]  # Authorises, and returns the row uncommitted.
    serialize: Callable[[Any], JsonObject]


HANDLERS_BY_RECORD_KEY = {
    **{
        report_type.record_key: MutationHandler(
            Report, partial(apply_report_mutation, name), serialize_report
        )
        for name, report_type in REPORT_TYPES.items()
    },
    "photo": MutationHandler(Media, apply_photo_mutation, serialize_photo),
    "comment": MutationHandler(Comment, apply_comment_mutation, serialize_comment),
    "analysisJob": MutationHandler(
        AnalysisJob, apply_analysis_job_mutation, AnalysisJobSchema().dump
    ),
    "preferences": MutationHandler(User, apply_preferences_mutation, serialize_preferences),
}


def push_mutation(
    user: User, mutation_id: UUID, record_key: str, values: dict[str, Any]
) -> JsonObject:
    """Apply values, or acknowledge a repeat of mutation_id. Return the body of the reply."""
    handler = HANDLERS_BY_RECORD_KEY[record_key]
    record_id = values.get("id", user.id)
    # A repeat may arrive while the first request is still running.
    acquire_advisory_lock(mutation_id)
    mutation = db.session.get(AppliedMutation, (user.id, mutation_id))
    if mutation:
        row = _get_mutated_row(user, mutation, record_key, record_id)
    else:
        row = handler.apply(user, values)
        db.session.flush()
        mutation = AppliedMutation(
            user_id=user.id, mutation_id=mutation_id, record_id=record_id, rev=row.rev
        )
        db.session.add(mutation)
    reply = {"appliedRev": mutation.rev, record_key: handler.serialize(row)}
    db.session.commit()
    return reply


def _get_mutated_row(
    user: User, mutation: AppliedMutation, record_key: str, record_id: UUID
) -> Any:
    """Return the row in its present state, if user may still read it."""
    row = db.session.get(HANDLERS_BY_RECORD_KEY[record_key].model, record_id)
    is_other_type = (
        isinstance(row, Report) and REPORT_TYPES[row.report_type].record_key != record_key
    )
    if row is None or is_other_type or record_id != mutation.record_id:
        raise InvalidFieldError("mutationId", "has already been used for another record")
    if not isinstance(row, User):
        get_visible_project(user, row.project_id)
    if not isinstance(row, User | Comment):
        require_field_role(user)
    return row
