"""Saves a user's page in the console, and withdraws invitations."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from parapet.models import SignInAttempt, SignInCode, User, db
from parapet.services.accounts.account_deletion import erase_personal_data
from parapet.services.accounts.admin_log import record_admin_action
from parapet.services.accounts.users import EmailInUseError, apply_user_edit, lock_user
from parapet.services.projects.memberships import change_assignments
from parapet.services.sync.changes import record_user_change


class InvitationChangedError(Exception):
    """The user has signed in, or the address is no longer the one that the admin saw."""


@dataclass(frozen=True)
class UserEdit:
    name: str
    email: str
    role: str
    has_access_to_all_projects: bool
    added_project_ids: Collection[UUID]
    removed_project_ids: Collection[UUID]


def save_user_edit(admin: User, user: User, edit: UserEdit) -> None:
    """Store all of edit or, on any error, none of it."""
    apply_user_edit(admin, user, edit.name, edit.role, edit.has_access_to_all_projects)
    if edit.email != user.email:
        _correct_address(admin, user, edit.email)
    change_assignments(admin, user, edit.added_project_ids, edit.removed_project_ids)
    db.session.commit()


def withdraw_invitation(admin: User, user: User, shown_email: str) -> None:
    """Erase a user who has never signed in, so that the address can be invited again."""
    lock_user(user)
    if user.email_verified or user.email != shown_email:
        raise InvitationChangedError(f"user {user.id} has signed in or has another address")
    record_user_change(user)
    erase_personal_data(user)
    record_admin_action(user.org, admin, "invitation_withdrawn", target_user=user)
    db.session.commit()


def _correct_address(admin: User, user: User, email: str) -> None:
    if user.email_verified:
        db.session.rollback()
        raise InvitationChangedError(f"user {user.id} has signed in")
    # A code that was mailed to the wrong address must not open the account.
    for model in (SignInCode, SignInAttempt):
        db.session.execute(delete(model).filter_by(user_id=user.id))
    record_admin_action(user.org, admin, "invitation_corrected", target_user=user)
    user.email = email
    try:
        db.session.flush()
    except IntegrityError as error:
        db.session.rollback()
        raise EmailInUseError(f"email {email} belongs to an existing user") from error
