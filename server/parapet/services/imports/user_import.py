"""Invites and updates users from a table. An empty cell leaves the stored value."""

from collections.abc import Sequence
from typing import Any
from uuid import uuid4

from sqlalchemy import Text, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from parapet.catalog import LABELS, LIMITS
from parapet.jobs.invitations import enqueue_invitation
from parapet.models import AdminAction, User, db
from parapet.parsing.text import normalize_line
from parapet.presentation.formatting import join_parts
from parapet.schemas.accounts import MAX_EMAIL_LENGTH
from parapet.services.accounts.users import apply_user_edit, parse_email_address
from parapet.services.imports.plans import (
    ImportType,
    Plan,
    PlannedRow,
    RowError,
    describe_change,
    parse_choice,
    require_max_length,
)
from parapet.services.imports.tables import Column, TableRow
from parapet.services.permissions import get_roles_with_capability
from parapet.sql import match_ids

ALL_PROJECTS = "has_access_to_all_projects"
EMAIL_COLUMN = Column("email", "E-mail", ("E-mail address", "Work e-mail", "Mail"), "Required")
COLUMNS = [
    Column("name", "Full name", ("Name", "Employee name"), "Or First name and Last name"),
    Column("first_name", "First name", ("First", "Given name")),
    Column("last_name", "Last name", ("Last", "Surname", "Family name")),
    EMAIL_COLUMN,
    Column("role", "Role", (), ", ".join(LABELS["role"].values())),
    Column(ALL_PROJECTS, "All projects", (), "Yes or No; not for viewers"),
]
LABELS_BY_NAME = {column.name: column.label for column in COLUMNS}
BOOLEANS_BY_TEXT = dict.fromkeys(("yes", "y", "true", "1", "x", "✓"), True) | dict.fromkeys(
    ("no", "n", "false", "0"), False
)


def build_user_plan(admin: User, rows: Sequence[TableRow], _time_zone: str) -> Plan:
    planned_rows = []
    values_by_number = {}
    for row in rows:
        try:
            values_by_number[row.number] = _parse_values(row)
        except RowError as error:
            title = _get_name(row) or row.values.get("email", "No name")
            planned_rows.append(PlannedRow(row.number, title, "skip", str(error)))

    emails = [values["email"] for values in values_by_number.values()]
    users = db.session.scalars(select(User).where(User.email == any_(literal(emails, ARRAY(Text)))))
    users_by_email = {user.email: user for user in users}
    numbers_by_email: dict[str, int] = {}
    for number, values in values_by_number.items():
        email = values["email"]
        try:
            if email in numbers_by_email:
                raise RowError(f"It has the same e-mail as row {numbers_by_email[email]}.")
            user = users_by_email.get(email)
            planned_rows.append(
                _plan_update(admin, number, user, values)
                if user
                else _plan_creation(number, values)
            )
            numbers_by_email[email] = number
        except RowError as error:
            planned_rows.append(PlannedRow(number, values.get("name", email), "skip", str(error)))
    return Plan(sorted(planned_rows, key=lambda row: row.number))


def _get_name(row: TableRow) -> str:
    parts = (row.values.get("first_name", ""), row.values.get("last_name", ""))
    return normalize_line(row.values.get("name") or " ".join(parts))


def _parse_values(row: TableRow) -> dict[str, Any]:
    cells = row.values
    if row.problem:
        raise RowError(row.problem)
    if "email" not in cells:
        raise RowError("It has no e-mail.")
    require_max_length("E-mail", cells["email"], MAX_EMAIL_LENGTH)
    try:
        values: dict[str, Any] = {"email": parse_email_address(cells["email"])}
    except ValueError as error:
        raise RowError(f"“{cells['email']}” isn't one address, like name@company.com.") from error
    if name := _get_name(row):
        require_max_length("The name", name, LIMITS["maxLabelLength"])
        values["name"] = name
    if "role" in cells:
        values["role"] = parse_choice("Role", cells["role"], LABELS["role"])
    if ALL_PROJECTS in cells:
        if cells[ALL_PROJECTS].lower() not in BOOLEANS_BY_TEXT:
            raise RowError(f"All projects “{cells[ALL_PROJECTS]}” isn't Yes or No.")
        values[ALL_PROJECTS] = BOOLEANS_BY_TEXT[cells[ALL_PROJECTS].lower()]
    return values


def _plan_creation(number: int, values: dict[str, Any]) -> PlannedRow:
    for name in ("name", "role"):
        if name not in values:
            raise RowError(f"A new user needs a {name}.")
    values = {ALL_PROJECTS: False} | _limit_access(values, values["role"])
    reason = join_parts(
        [
            f"Invites {values['email']} as {LABELS['role'][values['role']]}",
            "All projects" if values[ALL_PROJECTS] else "",
        ]
    )
    return PlannedRow(number, values["name"], "create", reason, values=values)


def _plan_update(admin: User, number: int, user: User, values: dict[str, Any]) -> PlannedRow:
    if user.org_id != admin.org_id:
        raise RowError("This address already has a Parapet account.")
    if user.status == "disabled":
        raise RowError("This user is disabled. Re-enable them on their page first.")
    values = _limit_access(values, values.get("role", user.role))
    changes = {name: value for name, value in values.items() if value != getattr(user, name)}
    if user == admin and "role" in changes:  # This also keeps one admin in the organisation.
        raise RowError("An import can't change your own role.")
    if not changes:
        return PlannedRow(number, user.name, "unchanged", "It's already up to date.")
    reason = join_parts(
        describe_change(
            LABELS_BY_NAME[name],
            _format_value(name, getattr(user, name)),
            _format_value(name, value),
        )
        for name, value in changes.items()
    )
    return PlannedRow(number, user.name, "update", reason, user.id, changes)


def _limit_access(values: dict[str, Any], role: str) -> dict[str, Any]:
    if role in get_roles_with_capability("writeRecords"):
        return values
    if values.get(ALL_PROJECTS):
        raise RowError("A viewer can't have all projects.")
    return values | {ALL_PROJECTS: False}


def _format_value(name: str, value: Any) -> str:
    if name == ALL_PROJECTS:
        return "Yes" if value else "No"
    return LABELS["role"][value] if name == "role" else value


def lock_users(admin: User) -> None:
    query = select(User.id).filter_by(org_id=admin.org_id).order_by(User.id)
    db.session.execute(query.with_for_update(key_share=True))


def apply_user_plan(admin: User, plan: Plan) -> None:
    _invite_users(admin, [row.values for row in plan.get_rows("create")])
    changes_by_id = {row.record_id: row.values for row in plan.get_rows("update") if row.record_id}
    for user in db.session.scalars(select(User).where(match_ids(User.id, changes_by_id))).all():
        changes = changes_by_id[user.id]
        name, role, has_access = (
            changes.get(name, getattr(user, name)) for name in ("name", "role", ALL_PROJECTS)
        )
        apply_user_edit(admin, user, name, role, has_access)


def _invite_users(admin: User, rows: list[dict[str, Any]]) -> None:
    if not rows:
        return
    created_users = db.session.execute(
        insert(User).returning(User.id, User.role),
        [{"id": uuid4(), "org_id": admin.org_id, **values} for values in rows],
    )
    for user_id, role in created_users:
        db.session.add(
            AdminAction(
                org_id=admin.org_id,
                actor_id=admin.id,
                action="user_invited",
                target_user_id=user_id,
                detail=role,
            )
        )
        enqueue_invitation(user_id, admin)


USER_IMPORT = ImportType(
    noun="user",
    matching_hint="A row updates the user with the same e-mail, or invites a new one by e-mail.",
    columns=COLUMNS,
    required_column=EMAIL_COLUMN,
    build_plan=build_user_plan,
    lock_records=lock_users,
    apply_plan=apply_user_plan,
)
