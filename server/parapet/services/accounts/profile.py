from typing import Any

from sqlalchemy import select

from parapet.models import User, db
from parapet.services.accounts.credits import get_credit_balance
from parapet.services.permissions import get_roles_with_capability, has_capability


def get_profile(user: User) -> dict[str, Any]:
    """Return the values of MeSchema."""
    org = user.org
    credit_balance = get_credit_balance(org.id) if has_capability(user, "readCredits") else None
    return {
        "user": user,
        "org": {
            "id": org.id,
            "name": org.name,
            "status": org.status,
            "default_time_zone": org.default_time_zone,
            "credit_balance": credit_balance,
            "is_only_admin": is_only_admin(user),
        },
    }


def is_only_admin(user: User) -> bool:
    """Check whether user is the one active admin of their organisation."""
    if not has_capability(user, "administer"):
        return False
    query = (
        select(User.id)
        .filter_by(org_id=user.org_id, status="active")
        .where(User.role.in_(get_roles_with_capability("administer")))
        .limit(2)
    )
    return list(db.session.scalars(query)) == [user.id]
