from typing import Any

from parapet.models import User
from parapet.services.accounts.credits import get_credit_balance
from parapet.services.permissions import has_capability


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
        },
    }
