"""Applies one mutation, exactly once."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import select

from parapet.errors import InvalidFieldError
from parapet.models import AppliedMutation, JsonObject, User, db
from parapet.services.sync.record_types import RECORD_TYPES, RecordType
from parapet.sql import acquire_advisory_lock

PUSHED_TYPES_BY_KEY = {
    record_type.key: (record_type, record_type.push)
    for record_type in RECORD_TYPES
    if record_type.push
}


class PushResult(NamedTuple):
    applied_rev: int
    record_key: str
    record: JsonObject  # As it is now.
    change: tuple[UUID, UUID, int] | None  # A pulled row's project_id, id and change_sequence.


def push_mutation(
    user: User, mutation_id: UUID, record_key: str, values: dict[str, Any]
) -> PushResult:
    """Apply values, or acknowledge a repeat of mutation_id."""
    record_type, handler = PUSHED_TYPES_BY_KEY[record_key]
    record_id = values.get("id", user.id)
    # A repeat may arrive while the first request is still running.
    acquire_advisory_lock(mutation_id)
    mutation = db.session.get(AppliedMutation, (user.id, mutation_id))
    if mutation:
        row = _get_mutated_row(mutation, record_type, record_id)
        handler.authorize_repeat(user, row)
    else:
        row = handler.apply(user, values)
        db.session.flush()
        mutation = AppliedMutation(
            user_id=user.id, mutation_id=mutation_id, record_id=record_id, rev=row.rev
        )
        db.session.add(mutation)
    change = (row.project_id, row.id, row.change_sequence) if record_type.pull else None
    result = PushResult(mutation.rev, record_key, handler.serialize(row), change)
    db.session.commit()
    return result


def _get_mutated_row(mutation: AppliedMutation, record_type: RecordType, record_id: UUID) -> Any:
    """Return the row in its present state."""
    row = db.session.scalar(
        select(record_type.model).filter_by(id=record_id).where(*record_type.row_filters)
    )
    if row is None or record_id != mutation.record_id:
        raise InvalidFieldError("mutationId", "has already been used for another record")
    return row
