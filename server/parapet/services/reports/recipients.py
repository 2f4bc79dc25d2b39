"""An admin's "Send to…": access to a report for an address, and a mail with the link."""

from dataclasses import dataclass
from uuid import UUID, uuid4, uuid5

from sqlalchemy import select

from parapet.errors import ApiError, InvalidFieldError
from parapet.jobs.invitations import enqueue_report_link
from parapet.models import AdminAction, Report, User, db
from parapet.parsing.text import normalize_line
from parapet.services.accounts import users
from parapet.services.permissions import (
    get_viewer_report_types,
    get_visible_report,
    has_capability,
    reaches_all_projects,
    require_capability,
)
from parapet.services.projects.memberships import change_assignments, set_report_types
from parapet.services.projects.project_admin import lock_project

# The app and the console show these beside the address field.
INVALID_ADDRESS_MESSAGE = "Enter one address, like name@company.com."
FOREIGN_ADDRESS_MESSAGE = "This address has a Parapet account with another company. Use another."
DISABLED_USER_MESSAGE = "This person's account is disabled. Re-enable it in the console first."


@dataclass(frozen=True)
class SendRequest:
    id: UUID | None  # A repeat with the same id and recipient mails nothing.
    email: str
    name: str  # For a new user only. If blank, it is the part of the address before the @.
    message: str


def send_report(admin: User, report_id: UUID, request: SendRequest) -> User:
    """Return the recipient. An existing user keeps their role, and their access only widens."""
    report = get_visible_report(admin, report_id)
    require_capability(admin, "administer")
    if report.snapshot_number == 0:
        raise ApiError("invalid_state", "report must be submitted before it is sent")
    recipient = _get_or_create_user(admin, request)
    if recipient.org_id != admin.org_id:
        raise InvalidFieldError("email", FOREIGN_ADDRESS_MESSAGE)
    users.lock_user(recipient)
    if recipient.status != "active":
        raise InvalidFieldError("email", DISABLED_USER_MESSAGE)

    # Derived from the recipient too, so that a form that is reused for another address is sent.
    action_id = uuid5(request.id or uuid4(), f"{report.id} {recipient.id}")
    if db.session.get(AdminAction, action_id) is None:
        _grant_access(admin, recipient, report)
        db.session.add(
            AdminAction(
                id=action_id,
                org_id=admin.org_id,
                actor_id=admin.id,
                action="report_sent",
                target_user_id=recipient.id,
                project_id=report.project_id,
                report_id=report.id,
            )
        )
        enqueue_report_link(recipient, admin, report, request.message.strip())
    db.session.commit()
    return recipient


def _get_or_create_user(admin: User, request: SendRequest) -> User:
    try:
        email = users.parse_email_address(request.email)
    except ValueError as error:
        raise InvalidFieldError("email", INVALID_ADDRESS_MESSAGE) from error
    name = normalize_line(request.name) or email.partition("@")[0]
    try:
        return users.create_user(admin, admin.org, email=email, name=name, role="viewer")
    except users.EmailInUseError:
        return db.session.scalars(select(User).filter_by(email=email)).one()


def _grant_access(admin: User, recipient: User, report: Report) -> None:
    project = report.project
    lock_project(project)
    if not has_capability(recipient, "readDrafts"):
        report_types = get_viewer_report_types(project).get(recipient, [])
        set_report_types(admin, project, recipient, [*report_types, report.report_type])
    elif not reaches_all_projects(recipient):
        change_assignments(admin, recipient, added_ids=[project.id], removed_ids=[])
