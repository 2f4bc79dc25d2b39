"""Revocable sessions: an AuthToken row, and the signed token that names it."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from parapet.clock import get_now
from parapet.errors import ApiError
from parapet.models import AuthToken, User, db

SESSION_LIFETIME = timedelta(days=30)


def create_session(user: User, lifetime: timedelta = SESSION_LIFETIME) -> AuthToken:
    db.session.execute(
        delete(AuthToken).where(AuthToken.user_id == user.id, AuthToken.expires_at <= get_now())
    )
    auth_token = AuthToken(user=user, expires_at=get_now() + lifetime)
    db.session.add(auth_token)
    db.session.commit()
    return auth_token


def encode_token(auth_token: AuthToken) -> str:
    return create_access_token(
        identity=str(auth_token.user_id),
        expires_delta=auth_token.expires_at - get_now(),
        additional_claims={"jti": str(auth_token.id)},
    )


def authenticate_token(encoded_token: str) -> AuthToken:
    try:
        claims = decode_token(encoded_token, allow_expired=True)
    except (PyJWTError, JWTExtendedException) as error:
        raise ApiError("token_invalid", "Token is malformed or has a wrong signature") from error
    try:
        if claims["exp"] <= get_now().timestamp():
            raise ApiError("token_expired", "Token has expired")
        return get_active_session(UUID(claims["jti"]))
    except ApiError as error:
        # Deletion removes the user's AuthToken rows, so only the signed claim identifies them.
        if db.session.scalar(select(User.status).filter_by(id=UUID(claims["sub"]))) == "deleted":
            raise ApiError("account_deleted", "Account has been deleted") from error
        raise


def get_active_session(auth_token_id: UUID) -> AuthToken:
    """Return the session, or raise a 401 ApiError that says why it has ended."""
    auth_token = db.session.get(
        AuthToken,
        auth_token_id,
        options=[joinedload(AuthToken.user).joinedload(User.org)],
        populate_existing=True,
    )
    if auth_token is None or auth_token.user.status == "deleted":
        raise ApiError("token_invalid", "Token has been revoked")
    if auth_token.expires_at <= get_now():
        raise ApiError("token_expired", "Token has expired")
    if auth_token.user.status == "disabled":
        raise ApiError("user_disabled", "User is disabled")
    require_active_org(auth_token.user)
    return auth_token


def require_active_org(user: User) -> None:
    if user.org.status != "active":
        raise ApiError("org_suspended", "Organisation is suspended")


def revoke_session(auth_token_id: UUID) -> None:
    db.session.execute(delete(AuthToken).where(AuthToken.id == auth_token_id))
    db.session.commit()
