"""What an import will do with each row. A preview shows the plan, and a confirmation runs it."""

import hashlib
from collections import Counter
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any, Literal, TypeVar
from uuid import UUID

from parapet.models import User, db
from parapet.parsing.text import build_match_key, normalize_line
from parapet.services.accounts.users import lock_admins
from parapet.services.imports.tables import Column, TableRow

Value = TypeVar("Value")
Action = Literal["skip", "update", "create", "unchanged"]


class RowError(Exception):
    """The row is skipped. The message tells the admin why."""


@dataclass(frozen=True)
class PlannedRow:
    number: int
    title: str
    action: Action
    reason: str  # For an update, it names each old and new value.
    record_id: UUID | None = None
    values: dict[str, Any] = field(default_factory=dict)  # The attributes to store.
    member_ids: Sequence[UUID] = ()  # The users to add to a project.


@dataclass(frozen=True)
class Plan:
    rows: list[PlannedRow]

    def count_actions(self) -> Counter[Action]:
        return Counter(row.action for row in self.rows)

    def get_rows(self, *actions: Action) -> list[PlannedRow]:
        return [row for action in actions for row in self.rows if row.action == action]

    def calculate_digest(self) -> str:
        return hashlib.sha256(repr(self.get_rows("create", "update")).encode()).hexdigest()


@dataclass(frozen=True)
class ImportType:
    noun: str
    matching_hint: str
    columns: Sequence[Column]
    required_column: Column
    # Takes the admin, the rows and the time zone for projects that name none.
    build_plan: Callable[[User, Sequence[TableRow], str], Plan]
    lock_records: Callable[[User], None]
    apply_plan: Callable[[User, Plan], None]
    needs_time_zone: bool = False


def run_import(
    import_type: ImportType,
    admin: User,
    rows: Sequence[TableRow],
    time_zone: str,
    previewed_digest: str,
) -> tuple[Plan, bool]:
    """Plan again under locks, and store the plan only if it is the previewed one.

    Returns the current plan, and whether it was stored.
    """
    lock_admins(admin.org_id)  # Serialises the organisation's imports.
    import_type.lock_records(admin)
    plan = import_type.build_plan(admin, rows, time_zone)
    is_previewed = plan.calculate_digest() == previewed_digest
    if is_previewed:
        import_type.apply_plan(admin, plan)
    db.session.commit()
    return plan, is_previewed


def parse_choice(label: str, text: str, labels_by_value: Mapping[Value, str]) -> Value:
    """Return the value whose label text spells, or raise RowError."""
    key = build_match_key(text.replace("_", " "))
    for value, value_label in labels_by_value.items():
        if key == build_match_key(value_label):
            return value
    raise RowError(f"{label} “{text}” isn't one of: {', '.join(labels_by_value.values())}.")


def require_max_length(label: str, text: str, max_length: int) -> None:
    if len(text) > max_length:
        raise RowError(f"{label} is longer than {max_length:,} characters.")


def describe_change(label: str, old_text: str, new_text: str) -> str:
    return normalize_line(f"{label}: {old_text or 'empty'} → {new_text}")
