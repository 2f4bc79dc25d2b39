from typing import Any

from flask import Blueprint

from parapet.api.routing import api_route, get_current_auth_token
from parapet.models import User
from parapet.schemas.accounts import MeSchema, NewPasswordSchema
from parapet.services.accounts.password_change import change_password
from parapet.services.accounts.profile import get_profile

blueprint = Blueprint("me", __name__)


@api_route(blueprint, "GET", "/me", reply=MeSchema)
def get_me(user: User) -> dict[str, Any]:
    """Get the signed-in user and their organisation."""
    return get_profile(user)


@api_route(blueprint, "PUT", "/me/password", body=NewPasswordSchema)
def update_password(user: User, body: dict[str, Any]) -> None:
    """Set the password, given currentPassword or a fresh code. A change ends other sessions."""
    change_password(
        get_current_auth_token(), body["password"], body.get("current_password"), body.get("code")
    )
