from flask import Blueprint

from parapet.api.routing import api_route
from parapet.models import JsonObject, User
from parapet.schemas.accounts import EmailRequestSchema
from parapet.services.accounts import account_deletion

blueprint = Blueprint("account", __name__)


@api_route(blueprint, "DELETE", "/me", body=EmailRequestSchema)
def delete_account(user: User, body: JsonObject) -> None:
    """Delete the user's account. email must be its address."""
    account_deletion.delete_account(user, body["email"], source="app")
