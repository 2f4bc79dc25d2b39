from typing import Any

from marshmallow import ValidationError, fields

from parapet.catalog import LABELS, LIMITS
from parapet.email_addresses import normalize_email
from parapet.schemas.base import ApiSchema
from parapet.schemas.fields import Boolean, BoundedList, Choice, Integer, Text, Timestamp, Uuid

MAX_EMAIL_LENGTH = 320
MAX_CODE_LENGTH = 32
MAX_PASSWORD_LENGTH = 200
MAX_USER_ID_COUNT = 1000


class Email(Text):
    """An address as typed or pasted. It loads in the form in which addresses are stored."""

    def __init__(self) -> None:
        super().__init__(MAX_EMAIL_LENGTH, required=True)

    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> str:
        email = normalize_email(super()._deserialize(value))
        if "@" not in email:
            raise ValidationError("must be an e-mail address")
        return email


class NotifyPrefsSchema(ApiSchema):
    # The keys are stored as they are sent.
    report_submitted = Boolean(attribute="reportSubmitted")
    report_commented = Boolean(attribute="reportCommented")
    analysis_done = Boolean(attribute="analysisDone")


class PreferencesSchema(ApiSchema):
    rev = Integer(required=True)
    notify_prefs = fields.Nested(NotifyPrefsSchema, required=True)


class AuthorSchema(ApiSchema):
    id = Uuid(required=True)
    name = fields.String(required=True, attribute="display_name")


class UserSchema(AuthorSchema, PreferencesSchema):
    org_id = Uuid(required=True)
    email = fields.String(required=True)
    role = Choice(LABELS["role"], required=True)
    email_verified = Boolean(required=True)
    status = Choice(["active", "disabled", "deleted"], required=True)
    has_password = Boolean(required=True)
    has_access_to_all_projects = Boolean()


class OrgSchema(ApiSchema):
    id = Uuid(required=True)
    name = fields.String(required=True)
    status = Choice(["active", "suspended"], required=True)
    default_time_zone = fields.String(allow_none=True)
    credit_balance = fields.Integer(required=True, allow_none=True)
    is_only_admin = Boolean()


class MeSchema(ApiSchema):
    user = fields.Nested(UserSchema, required=True)
    org = fields.Nested(OrgSchema, required=True)


class EmailRequestSchema(ApiSchema):
    email = Email()


class CodeCredentialsSchema(EmailRequestSchema):
    code = Text(MAX_CODE_LENGTH, required=True)


class CredentialsSchema(EmailRequestSchema):
    code = Text(MAX_CODE_LENGTH)
    password = Text(MAX_PASSWORD_LENGTH)


class SessionSchema(ApiSchema):
    token = fields.String(required=True)
    expires_at = Timestamp(required=True)
    user = fields.Nested(UserSchema, required=True)


class UserIdsSchema(ApiSchema):
    user_ids = BoundedList(Uuid(), MAX_USER_ID_COUNT, required=True)


def _validate_password_length(password: str) -> None:
    if len(password) < LIMITS["minPasswordLength"]:
        raise ValidationError(f"must be at least {LIMITS['minPasswordLength']} characters long")


class NewPasswordSchema(ApiSchema):
    password = Text(MAX_PASSWORD_LENGTH, required=True, validate=_validate_password_length)
    current_password = Text(MAX_PASSWORD_LENGTH)
    code = Text(MAX_CODE_LENGTH)
