"""Creates and updates projects from a table. An empty cell leaves the stored value."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert, select

from parapet.models import AdminAction, Project, ProjectMember, User, db
from parapet.parsing.text import build_match_key
from parapet.presentation.formatting import format_number, join_parts
from parapet.schemas.projects import MAX_LENGTH_BY_FIELD_NAME
from parapet.services.accounts.users import build_user_query
from parapet.services.imports.plans import ImportType, Plan, PlannedRow, RowError, describe_change
from parapet.services.imports.project_matching import Identity, ProjectMatcher, build_identity
from parapet.services.imports.project_rows import (
    CHOICES_BY_NAME,
    COLUMNS,
    LABELS_BY_NAME,
    NAME_COLUMN,
    parse_members,
    parse_project_values,
)
from parapet.services.imports.tables import TableRow
from parapet.services.projects.customers import Customers
from parapet.services.projects.memberships import add_members
from parapet.services.sync.changes import record_project_edits
from parapet.sql import match_ids

IDENTITY_FIELD_NAMES = ("name", "customer_name", "site_address_label")
# Every key is present, so that one statement inserts all the projects.
NEW_PROJECT_VALUES = dict.fromkeys(MAX_LENGTH_BY_FIELD_NAME, "") | {
    "roof_type": "flat",
    "status": "active",
    "position": (None, None),
}


class _Planner:
    def __init__(self, admin: User, rows: Sequence[TableRow], time_zone: str) -> None:
        self._time_zone = time_zone
        self._customers = Customers(admin.org_id)
        users = db.session.scalars(build_user_query(admin))
        self._users_by_email = {str(user.email): user for user in users}
        memberships = select(ProjectMember.project_id, ProjectMember.user_id).join(Project)
        self._memberships = set(db.session.execute(memberships.filter_by(org_id=admin.org_id)))
        self._values_by_number: dict[int, dict[str, Any]] = {}
        self._problems_by_number: dict[int, str] = {}
        for row in rows:
            try:
                self._values_by_number[row.number] = parse_project_values(row)
            except RowError as error:
                self._problems_by_number[row.number] = str(error)
        self._matcher = ProjectMatcher(
            db.session.scalars(select(Project).filter_by(org_id=admin.org_id)),
            set(map(_get_identity, self._values_by_number.values())),
        )

    def plan_row(self, row: TableRow) -> PlannedRow:
        title = row.values.get("name", "No name")
        if row.number in self._problems_by_number:
            return PlannedRow(row.number, title, "skip", self._problems_by_number[row.number])
        values = self._values_by_number[row.number]
        identity = _get_identity(values)
        try:
            members = parse_members(row, self._users_by_email)
            project = self._matcher.claim_project(identity, row.number)
        except RowError as error:
            return PlannedRow(row.number, title, "skip", str(error))
        if "customer_name" in values:
            values["customer_name"] = self._customers.unify_spelling(values["customer_name"])
        if project:
            return self._plan_update(row.number, project, values, members)
        return self._plan_creation(row.number, identity, values, members)

    def _plan_creation(
        self, number: int, identity: Identity, values: dict[str, Any], members: list[User]
    ) -> PlannedRow:
        values = {"time_zone": self._time_zone} | values
        details = [
            "Another project has this name" if self._matcher.has_name(identity) else "",
            *(
                _format_value(name, values[name])
                for name in ("customer_name", "site_address_label", "position", *CHOICES_BY_NAME)
                if name in values
            ),
            values["time_zone"],
            _describe_members(members),
        ]
        return PlannedRow(
            number,
            values["name"],
            "create",
            join_parts(details),
            values=NEW_PROJECT_VALUES | values,
            member_ids=[member.id for member in members],
        )

    def _plan_update(
        self, number: int, project: Project, values: dict[str, Any], members: list[User]
    ) -> PlannedRow:
        changes = {name: value for name, value in values.items() if _differs(project, name, value)}
        new_members = [user for user in members if (project.id, user.id) not in self._memberships]
        if not changes and not new_members:
            return PlannedRow(number, project.name, "unchanged", "It's already up to date.")
        descriptions = [
            describe_change(
                LABELS_BY_NAME[name],
                _format_value(name, _get_value(project, name)),
                _format_value(name, value),
            )
            for name, value in changes.items()
        ]
        reason = join_parts([*descriptions, _describe_members(new_members)])
        member_ids = [member.id for member in new_members]
        return PlannedRow(number, project.name, "update", reason, project.id, changes, member_ids)


def _get_identity(values: dict[str, Any]) -> Identity:
    return build_identity(*(values.get(name, "") for name in IDENTITY_FIELD_NAMES))


def _get_value(project: Project, name: str) -> Any:
    return (project.lat, project.lng) if name == "position" else getattr(project, name)


def _differs(project: Project, name: str, value: Any) -> bool:
    if name in IDENTITY_FIELD_NAMES:  # Another spelling of a name changes nothing.
        return build_match_key(value) != build_match_key(getattr(project, name))
    return value != _get_value(project, name)


def _format_value(name: str, value: Any) -> str:
    if name == "position":
        return ", ".join(format_number(angle, 7) for angle in value if angle is not None)
    return CHOICES_BY_NAME[name][value] if name in CHOICES_BY_NAME else value


def _describe_members(members: list[User]) -> str:
    return f"Adds {', '.join(member.name for member in members)}" if members else ""


def _split_position(values: dict[str, Any]) -> dict[str, Any]:
    columns = dict(values)
    if "position" in columns:
        columns["lat"], columns["lng"] = columns.pop("position")
    return columns


def build_project_plan(admin: User, rows: Sequence[TableRow], time_zone: str) -> Plan:
    return Plan(list(map(_Planner(admin, rows, time_zone).plan_row, rows)))


def lock_projects(admin: User) -> None:
    query = select(Project.id).filter_by(org_id=admin.org_id).order_by(Project.id)
    db.session.execute(query.with_for_update(key_share=True))


def apply_project_plan(admin: User, plan: Plan) -> None:
    created_rows = {uuid4(): row for row in plan.get_rows("create")}
    updated_rows = {row.record_id: row for row in plan.get_rows("update") if row.record_id}
    if created_rows:
        db.session.execute(
            insert(Project).execution_options(render_nulls=True),
            [
                {"id": project_id, "org_id": admin.org_id, **_split_position(row.values)}
                for project_id, row in created_rows.items()
            ],
        )
    edited_ids = [project_id for project_id, row in updated_rows.items() if row.values]
    for project in db.session.scalars(select(Project).where(match_ids(Project.id, edited_ids))):
        project.rev += 1
        for name, value in _split_position(updated_rows[project.id].values).items():
            setattr(project, name, value)
    _log_actions(admin, "project_created", list(created_rows))
    _log_actions(admin, "project_edited", edited_ids)

    rows_by_id = created_rows | updated_rows
    add_members(
        admin,
        [
            (project_id, user_id)
            for project_id, row in rows_by_id.items()
            for user_id in row.member_ids
        ],
    )
    record_project_edits(admin.org_id, rows_by_id)


def _log_actions(admin: User, action: str, project_ids: list[UUID]) -> None:
    db.session.add_all(
        AdminAction(org_id=admin.org_id, actor_id=admin.id, action=action, project_id=project_id)
        for project_id in project_ids
    )


PROJECT_IMPORT = ImportType(
    noun="project",
    matching_hint="A row updates the project with the same name and address, or creates one.",
    columns=COLUMNS,
    required_column=NAME_COLUMN,
    build_plan=build_project_plan,
    lock_records=lock_projects,
    apply_plan=apply_project_plan,
    needs_time_zone=True,
)
