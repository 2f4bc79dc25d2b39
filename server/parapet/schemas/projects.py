from marshmallow import fields

from parapet.catalog import LABELS
from parapet.schemas.accounts import AuthorSchema
from parapet.schemas.base import ApiSchema
from parapet.schemas.fields import Choice, Number, Uuid

MAX_LONG_POLL_SECONDS = 25
STAFF_ONLY_FIELD_NAMES = ("contact_name", "contact_phone", "access_notes")


class MemberSchema(AuthorSchema):
    role = Choice(LABELS["role"], required=True)


class ProjectSchema(ApiSchema):
    id = Uuid(required=True)
    org_id = Uuid(required=True)
    name = fields.String(required=True)
    rev = fields.Integer()
    customer_name = fields.String()
    site_address_label = fields.String(required=True)
    lat = fields.Float(required=True, allow_none=True)
    lng = fields.Float(required=True, allow_none=True)
    roof_type = Choice(LABELS["roofType"], required=True)
    status = Choice(LABELS["projectStatus"], required=True)
    time_zone = fields.String(required=True)
    contact_name = fields.String()
    contact_phone = fields.String()
    access_notes = fields.String()
    change_sequence = fields.Integer(required=True)
    member_ids = fields.List(Uuid(), required=True)
    members = fields.List(fields.Nested(MemberSchema), required=True)


class ProjectListQuerySchema(ApiSchema):
    timeout_seconds = Number(0, MAX_LONG_POLL_SECONDS, load_default=0)


class ProjectListSchema(ApiSchema):
    projects = fields.List(fields.Nested(ProjectSchema), required=True)
