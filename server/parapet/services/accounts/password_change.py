"""Replaces a password once its user has proved their identity again."""

from parapet.errors import ApiError, InvalidFieldError
from parapet.models import AuthToken
from parapet.services.accounts.auth import authenticate_with_code, authenticate_with_password
from parapet.services.accounts.passwords import set_password

# Clients end their session on a 401, so a wrong proof is reported as an invalid field.
FIELD_ERRORS_BY_CODE = {
    "invalid_password": ("currentPassword", "is wrong"),
    "invalid_code": ("code", "is wrong or has expired"),
}


def change_password(
    auth_token: AuthToken, password: str, current_password: str | None, code: str | None
) -> None:
    """Set password. Replacing one requires current_password, or a code from POST /auth/code."""
    user = auth_token.user
    if user.has_password and user.email:
        _verify_identity(user.email, current_password, code)
    set_password(auth_token, password)


def _verify_identity(email: str, current_password: str | None, code: str | None) -> None:
    try:
        if code:
            authenticate_with_code(email, code)
        elif current_password:
            authenticate_with_password(email, current_password)
        else:
            raise InvalidFieldError("currentPassword", "or code is required to change a password")
    except ApiError as error:
        if error.code not in FIELD_ERRORS_BY_CODE:
            raise
        raise InvalidFieldError(*FIELD_ERRORS_BY_CODE[error.code]) from error
