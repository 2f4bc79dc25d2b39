"""User administration. actor is the admin who acts, or None for the operator's commands."""

from uuid import UUID, uuid4

from email_validator import validate_email
from flask import current_app
from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from parapet.email_addresses import normalize_email
from parapet.errors import NotFoundError
from parapet.mail import MailError, send_invitation
from parapet.models import AuthToken, Org, User, db
from parapet.services.accounts.admin_log import record_admin_action
from parapet.services.permissions import get_roles_with_capability
from parapet.services.sync.changes import record_user_change


class EmailInUseError(Exception):
    """The address belongs to an existing user, of any organisation."""


class LastAdminError(Exception):
    """The change would leave the organisation without an active admin."""


def parse_email_address(text: str) -> str:
    """Return the normalised address in "a@b.com" or "Name <a@b.com>", or raise ValueError."""
    address = validate_email(
        normalize_email(text),
        check_deliverability=False,
        test_environment=True,  # Accepts the .test domains of staging systems.
    )
    return address.normalized


def build_user_query(admin: User) -> Select[User]:
    return (
        select(User)
        .where(User.org_id == admin.org_id, User.status != "deleted")
        .order_by(func.lower(User.name), User.id)
    )


def get_org_user(admin: User, user_id: UUID) -> User:
    user = db.session.scalar(build_user_query(admin).where(User.id == user_id))
    if user is None:
        raise NotFoundError("user")
    return user


def create_user(
    actor: User | None, org: Org, *, email: str, name: str, role: str, user_id: UUID | None = None
) -> User:
    user = db.session.scalar(
        insert(User)
        .values(id=user_id or uuid4(), org_id=org.id, email=email, name=name, role=role)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        db.session.rollback()
        raise EmailInUseError(f"email {email} belongs to an existing user")
    record_admin_action(org, actor, "user_invited", target_user=user, detail=role)
    db.session.commit()
    return user


def deliver_invitation(actor: User | None, user: User) -> bool:
    """Return whether the mail was accepted. The user can sign in without it."""
    try:
        send_invitation(user, actor)
    except MailError as error:
        current_app.logger.error("Invitation for user %s was not sent: %s", user.id, error)
        return False
    return True


def update_user(actor: User | None, user: User, *, name: str, role: str) -> None:
    lock_user_and_admins(user)
    apply_user_edit(actor, user, name, role, user.has_access_to_all_projects)
    db.session.commit()


def apply_user_edit(
    actor: User | None, user: User, name: str, role: str, has_access_to_all_projects: bool
) -> None:
    """The caller has locked user and the admins, and commits."""
    if role != user.role and role not in get_roles_with_capability("administer"):
        _require_other_admin(user)
    has_access = has_access_to_all_projects and role in get_roles_with_capability("writeRecords")
    if (name, role, has_access) == (user.name, user.role, user.has_access_to_all_projects):
        return
    if name != user.name:
        record_admin_action(user.org, actor, "user_renamed", target_user=user)
    if role != user.role:
        record_admin_action(user.org, actor, "role_changed", target_user=user, detail=role)
    if has_access != user.has_access_to_all_projects:
        action = "all_projects_granted" if has_access else "all_projects_revoked"
        record_admin_action(user.org, actor, action, target_user=user)
    user.name = name
    user.role = role
    user.has_access_to_all_projects = has_access
    record_user_change(user)


def disable_user(actor: User, user: User) -> None:
    """The sessions are kept, so that the user's next request is refused with the reason."""
    _require_other_admin(user)
    lock_user(user)
    if user.status == "active":
        user.status = "disabled"
        record_admin_action(user.org, actor, "user_disabled", target_user=user)
        record_user_change(user)
    db.session.commit()


def enable_user(actor: User | None, user: User) -> None:
    lock_user(user)
    if user.status == "disabled":
        # A session from before, for example on a lost phone, must not become valid again.
        db.session.execute(delete(AuthToken).filter_by(user_id=user.id))
        user.status = "active"
        record_admin_action(user.org, actor, "user_enabled", target_user=user)
        record_user_change(user)
    db.session.commit()


def lock_user(user: User) -> None:
    """Serialise with account deletion, so that an edit cannot restore erased data."""
    db.session.refresh(user, with_for_update={"key_share": True, "of": User})
    if user.status == "deleted":
        raise NotFoundError("user")


def lock_user_and_admins(user: User) -> None:
    """Lock the admins first, as every change of role or status does, to avoid a deadlock."""
    lock_admins(user.org_id)
    lock_user(user)


def lock_admins(org_id: UUID) -> list[UUID]:
    """Return the active admins' IDs. The locks prevent two admins from removing each other."""
    query = (
        select(User.id)
        .filter_by(org_id=org_id, status="active")
        .where(User.role.in_(get_roles_with_capability("administer")))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    return list(db.session.scalars(query))


def _require_other_admin(user: User) -> None:
    if lock_admins(user.org_id) == [user.id]:
        raise LastAdminError(f"user {user.id} is the only active admin")
