from typing import Any

from marshmallow import ValidationError, fields, post_load

from parapet.catalog import LABELS, LIMITS
from parapet.schemas.accounts import AuthorSchema, MeSchema
from parapet.schemas.base import ApiSchema, mark_added_in
from parapet.schemas.fields import Boolean, Choice, Integer, Number, Text, Timestamp, Uuid

MAX_LONG_POLL_SECONDS = 25
MAX_LIST_CURSOR_LENGTH = 4000
STAFF_ONLY_FIELD_NAMES = ("contact_name", "contact_phone", "access_notes")
MAX_LENGTH_BY_FIELD_NAME = {
    "name": LIMITS["maxLabelLength"],
    "customer_name": LIMITS["maxLabelLength"],
    "site_address_label": LIMITS["maxAddressLength"],
    "contact_name": LIMITS["maxLabelLength"],
    "contact_phone": LIMITS["maxLabelLength"],
    "access_notes": LIMITS["maxNoteLength"],
}


class MemberSchema(AuthorSchema):
    role = Choice(LABELS["role"], required=True)


class ViewerSchema(AuthorSchema):
    report_types = fields.List(Choice(LABELS["reportType"]), required=True)


class ProjectSchema(ApiSchema):
    id = Uuid(required=True)
    org_id = Uuid(required=True)
    author_id = Uuid(attribute="field_creator_id", allow_none=True)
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
    viewers = fields.List(fields.Nested(ViewerSchema))  # A viewer gets only their own entry.


class ListedProjectSchema(ProjectSchema):
    last_activity_at = Timestamp(required=True)
    open_high_defect_count = fields.Integer(required=True)
    cover_photo_id = Uuid(required=True, allow_none=True)
    cover_rotation_deg = fields.Integer(required=True)


def _create_optional_text(name: str) -> fields.Field[Any]:
    return mark_added_in("1.1.0", Text(MAX_LENGTH_BY_FIELD_NAME[name], load_default=""))


class PushedProjectSchema(ApiSchema):
    """A project in POST /sync. An omitted key leaves the stored value."""

    id = Uuid(required=True)
    rev = Integer(required=True)
    name = Text(MAX_LENGTH_BY_FIELD_NAME["name"], allow_blank=False, required=True)
    customer_name = _create_optional_text("customer_name")
    site_address_label = _create_optional_text("site_address_label")
    contact_name = _create_optional_text("contact_name")
    contact_phone = _create_optional_text("contact_phone")
    access_notes = _create_optional_text("access_notes")
    lat = mark_added_in("1.1.0", Number(-90, 90, load_default=None))
    lng = mark_added_in("1.1.0", Number(-180, 180, load_default=None))
    roof_type = mark_added_in("1.1.0", Choice(LABELS["roofType"], load_default="flat"))
    time_zone = mark_added_in("1.1.0", Text(LIMITS["maxLabelLength"], load_default=""))
    org_id = Uuid(dump_only=True)
    author_id = Uuid(attribute="field_creator_id", dump_only=True, allow_none=True)
    status = Choice(LABELS["projectStatus"], dump_only=True)
    member_ids = fields.List(Uuid(), dump_only=True)
    members = fields.List(fields.Nested(MemberSchema), dump_only=True)

    @post_load(pass_original=True)
    def validate_position(self, values: dict[str, Any], data: Any, **_kwargs: Any) -> Any:
        is_set_by_key = {key: data[key] is not None for key in ("lat", "lng") if key in data}
        if is_set_by_key.get("lat") != is_set_by_key.get("lng"):
            raise ValidationError("must be given together with lng", "lat")
        return values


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
