"""Form fields shared by the pages, and the forms that identify a user."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from flask_wtf import FlaskForm
from wtforms import Field, HiddenField, PasswordField, StringField
from wtforms.validators import UUID, DataRequired, Length

from parapet.catalog import LIMITS
from parapet.email_addresses import normalize_email
from parapet.errors import ApiError
from parapet.presentation.formatting import format_count
from parapet.schemas.accounts import MAX_EMAIL_LENGTH

# For a text input, because "Name <address>" is not a valid value of type="email".
EMAIL_INPUT_ATTRIBUTES = {"inputmode": "email", "autocapitalize": "none", "spellcheck": "false"}
SIGN_IN_MESSAGES = {
    "unknown_email": "Ask your organisation admin for access",
    "invalid_code": "That code is wrong or has expired. Check it, or send a new one.",
    "invalid_password": "That password is wrong. Try again, or sign in with a code.",
    "org_suspended": "Your organisation's account is suspended.",
    "rate_limited": "Too many attempts. Try again in {delay}.",
    "unavailable": "We couldn't send the e-mail. Try again in a minute.",
}


def limit_length(max_length: int = LIMITS["maxLabelLength"]) -> Length:
    return Length(max=max_length, message="Use at most %(max)d characters.")


def create_idempotency_field() -> HiddenField:
    """Return a field with a new UUID per rendered form, for use as the ID of the created row."""
    return HiddenField(validators=[UUID()], default=uuid4, filters=[str])


@contextmanager
def show_sign_in_errors(field: Field) -> Iterator[None]:
    """Catch a rejection by the auth service and show it as the error of field."""
    try:
        yield
    except ApiError as error:
        if error.code not in SIGN_IN_MESSAGES:
            raise
        delay = format_count(math.ceil((error.retry_after_seconds or 0) / 60), "minute")
        field.errors = [SIGN_IN_MESSAGES[error.code].format(delay=delay)]


class EmailForm(FlaskForm):
    email = StringField(
        "Work e-mail",
        [DataRequired("Enter your work e-mail."), limit_length(MAX_EMAIL_LENGTH)],
        filters=[lambda text: normalize_email(text or "")],
        render_kw={"autocomplete": "username", **EMAIL_INPUT_ATTRIBUTES},
    )


class PasswordForm(EmailForm):
    password = PasswordField(
        "Password",
        [DataRequired("Enter your password.")],
        render_kw={"autocomplete": "current-password"},
    )


class CodeForm(FlaskForm):
    code = StringField(
        "6-digit code",
        [DataRequired("Enter the code from the e-mail.")],
        render_kw={"autocomplete": "one-time-code", "inputmode": "numeric", "autofocus": True},
    )
