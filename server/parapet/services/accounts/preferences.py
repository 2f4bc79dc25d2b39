from typing import Any

from parapet.models import JsonObject, User, db
from parapet.schemas.accounts import PreferencesSchema
from parapet.services.sync.conflicts import require_current_rev


def serialize_preferences(user: User) -> JsonObject:
    return PreferencesSchema().dump(user)


def apply_preferences_mutation(user: User, values: dict[str, Any]) -> User:
    db.session.refresh(user, with_for_update={"key_share": True, "of": User})
    require_current_rev(values["rev"], "preferences", serialize_preferences(user))
    user.notify_prefs = user.notify_prefs | values["notify_prefs"]
    user.rev += 1
    return user


def save_notify_prefs(user: User, notify_prefs: JsonObject) -> None:
    """Change the given toggles. The caller has locked user."""
    apply_preferences_mutation(user, {"rev": user.rev, "notify_prefs": notify_prefs})
    db.session.commit()
