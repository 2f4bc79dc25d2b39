from marshmallow import fields

from parapet.catalog import LABELS
from parapet.schemas.accounts import AuthorSchema, MeSchema
from parapet.schemas.base import ApiSchema
from parapet.schemas.fields import Boolean, Choice, Number, Text, Timestamp, Uuid

MAX_LONG_POLL_SECONDS = 25
MAX_LIST_CURSOR_LENGTH = 4000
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


class ListedProjectSchema(ProjectSchema):
    last_activity_at = Timestamp(required=True)
    high_finding_count = fields.Integer(required=True)
    cover_photo_id = Uuid(required=True, allow_none=True)
    cover_rotation_deg = fields.Integer(required=True)


class ProjectListQuerySchema(ApiSchema):
    since = Text(MAX_LIST_CURSOR_LENGTH)
    timeout_seconds = Number(0, MAX_LONG_POLL_SECONDS, load_default=0)


class ProjectListSchema(ApiSchema):
    projects = fields.List(fields.Nested(ListedProjectSchema), required=True)
    # Only in the reply to a request with since.
    cursor = fields.String()
    project_ids = fields.List(Uuid(), allow_none=True)
    authors = fields.List(fields.Nested(AuthorSchema))
    profile = fields.Nested(MeSchema)
    has_inbox_change = Boolean()
