"""The cursor of the project list's delta form."""

import hashlib
import json
import re
from typing import NamedTuple, Self

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func, select

from parapet.models import JsonObject, Notification, ProjectMember, User, db
from parapet.services.notifications import INBOX_SIZE
from parapet.services.sync.epochs import load_epochs

HASH_BYTE_COUNT = 6

_CURSOR_FORMAT = re.compile(r"\d{1,18}(\.\d{1,18})*(-[0-9a-f]+){4}", re.ASCII)


class ListCursor(NamedTuple):
    """What a reply reflected: a PostgreSQL snapshot, and hashes of what has no transaction ID.

    Writes to different projects share no lock, so no counter could follow their commit order.
    """

    next_transaction_id: int
    running_transaction_ids: list[int]
    scope_hash: str  # If it differs, the transaction IDs or all the listed records are obsolete.
    membership_hash: str
    profile_hash: str
    inbox_hash: str

    @classmethod
    def parse(cls, text: str) -> Self | None:
        if not _CURSOR_FORMAT.fullmatch(text):
            return None
        snapshot, *hashes = text.split("-")
        next_id, *running_ids = map(int, snapshot.split("."))
        return cls(next_id, running_ids, *hashes)

    def format(self) -> str:
        snapshot = ".".join(map(str, [self.next_transaction_id, *self.running_transaction_ids]))
        hashes = [self.scope_hash, self.membership_hash, self.profile_hash, self.inbox_hash]
        return "-".join([snapshot, *hashes])

    def build_change_filter(
        self, transaction_id: SQLColumnExpression[int], later_cursor: Self
    ) -> ColumnElement[bool]:
        """Select the rows whose last transaction committed between this cursor and later_cursor.

        The upper bound also excludes the IDs that a dump has brought from another cluster.
        """
        is_later = transaction_id.between(
            self.next_transaction_id, later_cursor.next_transaction_id - 1
        )
        return is_later | transaction_id.in_(self.running_transaction_ids)


def read_list_cursor(user: User, profile: JsonObject) -> ListCursor:
    """Return the present cursor. Read the rows afterwards, so that none is skipped."""
    inbox = (
        select(Notification.created_at, Notification.read_at)
        .where(Notification.user_id == user.id)
        .order_by(Notification.created_at.desc())
        .limit(INBOX_SIZE)
        .subquery()
    )
    types_hash = func.coalesce(func.hash_array(ProjectMember.report_types), 0)
    membership_hash = func.sum(func.uuid_hash_extended(ProjectMember.project_id, types_hash))
    inbox_summary = func.concat_ws(" ", func.max(inbox.c.created_at), func.count(inbox.c.read_at))
    snapshot, start_time, memberships, inbox_state = db.session.execute(
        select(
            cast(func.pg_current_snapshot(), Text),
            func.pg_postmaster_start_time(),  # A restarted cluster may reuse transaction IDs.
            select(membership_hash).where(ProjectMember.user_id == user.id).scalar_subquery(),
            select(inbox_summary).scalar_subquery(),
        )
    ).one()
    _oldest_id, next_id, running_ids = snapshot.split(":")
    scope = [load_epochs().current, start_time, user.id, user.role, user.change_transaction_id]
    return ListCursor(
        int(next_id),
        [int(running_id) for running_id in running_ids.split(",") if running_id],
        *map(_calculate_hash, [scope, memberships, profile, inbox_state]),
    )


def _calculate_hash(value: object) -> str:
    content = json.dumps(value, default=str).encode()
    return hashlib.blake2b(content, digest_size=HASH_BYTE_COUNT).hexdigest()
