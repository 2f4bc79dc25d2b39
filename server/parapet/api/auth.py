from typing import Any

from flask import Blueprint

from parapet.api.routing import api_route, get_current_auth_token
from parapet.errors import InvalidFieldError
from parapet.models import User
from parapet.schemas.accounts import (
    CodeCredentialsSchema,
    CredentialsSchema,
    EmailRequestSchema,
    SessionSchema,
    UserIdsSchema,
)
from parapet.services.accounts.account_deletion import filter_deleted_user_ids
from parapet.services.accounts.auth import (
    authenticate_with_code,
    authenticate_with_password,
    request_code,
)
from parapet.services.accounts.sessions import create_session, encode_token, revoke_session

blueprint = Blueprint("auth", __name__)


@api_route(blueprint, "POST", "/auth/code", body=EmailRequestSchema, is_public=True)
def send_code(body: dict[str, Any]) -> None:
    """Mail a one-time code."""
    request_code(body["email"])


@api_route(
    blueprint, "POST", "/auth/verify", body=CredentialsSchema, reply=SessionSchema, is_public=True
)
def sign_in(body: dict[str, Any]) -> dict[str, Any]:
    """Sign in with either a code or a password."""
    if ("code" in body) == ("password" in body):
        raise InvalidFieldError("body", "must contain either code or password")
    if "code" in body:
        return _start_session(authenticate_with_code(body["email"], body["code"]))
    return _start_session(authenticate_with_password(body["email"], body["password"]))


@api_route(
    blueprint,
    "POST",
    "/auth/email-verify",
    body=CodeCredentialsSchema,
    reply=SessionSchema,
    is_public=True,
)
def verify_email(body: dict[str, Any]) -> dict[str, Any]:
    """Verify an address with its code, and sign in."""
    return _start_session(authenticate_with_code(body["email"], body["code"]))


@api_route(blueprint, "POST", "/auth/signout")
def sign_out(user: User) -> None:
    """Revoke this token and unregister its device."""
    revoke_session(get_current_auth_token().id)


@api_route(
    blueprint,
    "POST",
    "/auth/deleted-users",
    body=UserIdsSchema,
    reply=UserIdsSchema,
    is_public=True,
)
def get_deleted_users(body: dict[str, Any]) -> dict[str, Any]:
    """Get those of userIds whose accounts are deleted, for a phone that holds their data."""
    return {"user_ids": filter_deleted_user_ids(body["user_ids"])}


def _start_session(user: User) -> dict[str, Any]:
    auth_token = create_session(user)
    return {"token": encode_token(auth_token), "expires_at": auth_token.expires_at, "user": user}
