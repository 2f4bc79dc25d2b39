"""Sending a report to someone, and seeing who has opened it."""

from marshmallow import fields

from parapet.catalog import LIMITS
from parapet.schemas.accounts import MAX_EMAIL_LENGTH, AuthorSchema
from parapet.schemas.base import ApiSchema
from parapet.schemas.fields import Integer, OptionalText, Text, Timestamp, Uuid
from parapet.schemas.projects import MemberSchema


class SendRequestSchema(ApiSchema):
    id = Uuid(load_default=None)
    email = Text(MAX_EMAIL_LENGTH, allow_blank=False, required=True)
    name = OptionalText(LIMITS["maxLabelLength"])
    message = OptionalText(LIMITS["maxCommentLength"])


class RecipientSchema(MemberSchema):
    email = fields.String(required=True)


class OpeningSchema(ApiSchema):
    snapshot_number = Integer(1, load_default=None)
    opened_at = Timestamp(load_default=None)


class ViewerOpeningSchema(AuthorSchema):
    opened_at = Timestamp(required=True, allow_none=True)
    snapshot_number = fields.Integer(required=True, allow_none=True)


class ReportViewersSchema(ApiSchema):
    viewers = fields.List(fields.Nested(ViewerOpeningSchema), required=True)
