"""Administration of whole organisations."""

from uuid import UUID

from sqlalchemy import delete, select

from parapet.models import AuthToken, Org, User, db
from parapet.services.accounts.admin_log import record_admin_action
from parapet.services.accounts.credits import grant_credits
from parapet.services.accounts.users import create_user, enable_user, update_user
from parapet.services.sync.changes import publish_org_change


def create_org(name: str, *, admin_email: str, admin_name: str) -> User:
    """Create the organisation and its first admin in one transaction, and return the admin."""
    org = Org(name=name)
    db.session.add(org)
    db.session.flush()
    record_admin_action(org, None, "org_created")
    return create_user(None, org, email=admin_email, name=admin_name, role="admin")


def set_org_status(org: Org, status: str) -> None:
    if org.status == status:
        return
    org.status = status
    if status == "active":
        # A phone that the suspension signed out could not revoke its session or push token.
        db.session.execute(delete(AuthToken).where(AuthToken.user.has(org_id=org.id)))
    record_admin_action(org, None, "org_reactivated" if status == "active" else "org_suspended")
    publish_org_change(org.id)
    db.session.commit()


def lock_org(org: Org) -> None:
    """Reload org, and block other writes to it until the transaction ends."""
    db.session.refresh(org, with_for_update={"key_share": True})


def set_default_time_zone(admin: User, time_zone: str | None) -> None:
    org = admin.org
    if time_zone != org.default_time_zone:
        org.default_time_zone = time_zone
        record_admin_action(org, admin, "time_zone_changed", detail=time_zone or "none")
        publish_org_change(org.id)
    db.session.commit()


def appoint_admin(org: Org, *, email: str, name: str) -> User:
    """Make the org's user with email an active admin. name is used if that user must be created."""
    user = db.session.scalar(select(User).filter_by(org_id=org.id, email=email))
    if user is None:
        return create_user(None, org, email=email, name=name, role="admin")
    enable_user(None, user)
    update_user(None, user, name=user.name, role="admin")
    return user


def add_credits(admin: User, *, entry_id: UUID, amount: int, note: str) -> None:
    """Idempotent on entry_id, so that a form submitted twice adds the credits once."""
    if grant_credits(admin.org_id, amount, admin, note, entry_id):
        record_admin_action(admin.org, admin, "credits_added", detail=str(amount))
    db.session.commit()
