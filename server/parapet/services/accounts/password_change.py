"""Sets a password once its user has proved their identity again."""

from datetime import timedelta

from parapet.clock import get_now
from parapet.errors import ApiError, InvalidFieldError
from parapet.models import AuthToken
from parapet.services.accounts.auth import (
    CODE_TTL_MINUTES,
    authenticate_with_code,
    authenticate_with_password,
)
from parapet.services.accounts.passwords import set_password

# Clients end their session on a 401, so a wrong proof is reported as an invalid field.
FIELD_ERRORS_BY_CODE = {
    "invalid_password": ("currentPassword", "is wrong"),
    "invalid_code": ("code", "is wrong or has expired"),
}


def change_password(
    auth_token: AuthToken, password: str, current_password: str | None, code: str | None
) -> None:
    """Set password, given current_password or a code from POST /auth/code."""
    user = auth_token.user
    if user.email and not _is_first_password_after_sign_in(auth_token):
        _verify_identity(user.email, user.has_password, current_password, code)
    set_password(auth_token, password)


def _is_first_password_after_sign_in(auth_token: AuthToken) -> bool:
    """A user without a password has signed in with a code, which counts while it is fresh."""
    session_age = get_now() - auth_token.created_at
    return not auth_token.user.has_password and session_age < timedelta(minutes=CODE_TTL_MINUTES)


def _verify_identity(
    email: str, has_password: bool, current_password: str | None, code: str | None
) -> None:
    try:
        if code:
            authenticate_with_code(email, code)
        elif not has_password:
            raise InvalidFieldError("code", "is required to set a first password")
        elif current_password:
            authenticate_with_password(email, current_password)
        else:
            raise InvalidFieldError("currentPassword", "or code is required to change a password")
    except ApiError as error:
        if error.code not in FIELD_ERRORS_BY_CODE:
            raise
        raise InvalidFieldError(*FIELD_ERRORS_BY_CODE[error.code]) from error
