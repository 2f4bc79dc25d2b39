from collections.abc import Iterable
from contextlib import suppress
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    any_,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import OperationalError

from parapet.models import db


def match_ids(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like column.in_(ids), but with one bound parameter however many IDs there are."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def acquire_advisory_lock(key: UUID) -> None:
    """Block until no other transaction holds key, then hold it until this one ends."""
    acquire_advisory_locks([key])


def acquire_advisory_locks(keys: Iterable[UUID]) -> None:
    """Acquire the locks of keys in one statement, in a fixed order that rules out deadlocks."""
    lock_ids = sorted(int.from_bytes(key.bytes[8:], signed=True) for key in keys)
    lock_id = func.unnest(literal(lock_ids, ARRAY(BigInteger))).column_valued()
    db.session.execute(select(func.pg_advisory_xact_lock(lock_id)))


def release_connection() -> None:
    """Commit and return the connection to the pool before slow work. Loaded rows stay readable."""
    session = db.session()
    session.expire_on_commit = False
    try:
        session.commit()
    finally:
        session.expire_on_commit = True


def close_session(_error: BaseException | None) -> None:
    """Close the session at teardown, where an exception would replace the reply with a 500."""
    with suppress(OperationalError):  # The connection was lost, which also ended its transaction.
        db.session.close()
