from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from parapet.catalog import LABELS, LIMITS
from parapet.schemas.base import ApiSchema, convert_to_camel_case, mark_added_in
from parapet.schemas.fields import (
    Boolean,
    BoundedList,
    Choice,
    File,
    Integer,
    Number,
    OptionalText,
    Text,
    Timestamp,
    Uuid,
)

PARENT_TYPES = [*LABELS["reportType"], "project"]
MAX_ACCURACY_M = 20_000_000
ROTATIONS_DEG = (0, 90, 180, 270)
POINT_COUNT_BY_SHAPE_TYPE = {"arrow": 2, "circle": 2, "text": 1}


def _require_together(record: dict[str, Any], first_name: str, second_name: str) -> None:
    if (record[first_name] is None) != (record[second_name] is None):
        other_key = convert_to_camel_case(second_name)
        raise ValidationError(f"must be given together with {other_key}", first_name)


class Rotation(Integer):
    """Clockwise quarter turns, in degrees."""

    def __init__(self, **options: Any) -> None:
        validator = validate.OneOf(ROTATIONS_DEG, error="must be one of {choices}, got {input}")
        super().__init__(0, max(ROTATIONS_DEG), validate=validator, **options)
        self.metadata = {**self.metadata, "multipleOf": 90}


class MarkupShapeSchema(ApiSchema):
    type = Choice(["arrow", "circle", "freehand", "text"], required=True)
    color = fields.String(
        required=True,
        validate=validate.Regexp(r"#[0-9a-fA-F]{6}\Z", error="must be #RRGGBB"),
        metadata={"pattern": "^#[0-9a-fA-F]{6}$"},
    )
    points = BoundedList(
        BoundedList(
            Number(0, 1), 2, required=True, validate=validate.Length(min=2, error="must be [x, y]")
        ),
        LIMITS["maxMarkupPointCount"],
        required=True,
        validate=validate.Length(min=1, error="must not be empty"),
    )
    text = Text(LIMITS["maxLabelLength"])

    @validates_schema
    def validate_shape(self, shape: dict[str, Any], **_kwargs: Any) -> None:
        point_count = len(shape["points"])
        expected_count = POINT_COUNT_BY_SHAPE_TYPE.get(shape["type"], point_count)
        if point_count != expected_count:
            raise ValidationError(
                f"must have length {expected_count} for type {shape['type']}, got {point_count}",
                "points",
            )
        if shape["type"] == "text" and "text" not in shape:
            raise ValidationError("is required for type text", "text")


class CaptureFieldsSchema(ApiSchema):
    """A photo's fields that the first request to name the photo fixes."""

    source = Choice(["camera", "library"], load_default="camera")
    lat = Number(-90, 90, load_default=None)
    lng = Number(-180, 180, load_default=None)
    accuracy_m = Number(0, MAX_ACCURACY_M, load_default=None)
    heading_deg = Number(0, 360, load_default=None)
    is_location_mocked = Boolean(load_default=False)
    taken_at = Timestamp(load_default=None)
    gps_time = mark_added_in("1.1.0", Timestamp(load_default=None))
    has_clock_skew = mark_added_in("1.1.0", Boolean(load_default=False))

    @validates_schema
    def validate_position(self, photo: dict[str, Any], **_kwargs: Any) -> None:
        _require_together(photo, "lat", "lng")


class EditablePhotoFieldsSchema(ApiSchema):
    caption = OptionalText(LIMITS["maxCaptionLength"])
    markup = BoundedList(fields.Nested(MarkupShapeSchema), LIMITS["maxMarkupShapeCount"])
    plan_lat = Number(-90, 90, load_default=None)
    plan_lng = Number(-180, 180, load_default=None)
    rotation_deg = mark_added_in("1.1.0", Rotation(load_default=0))
    before_photo_id = Uuid(load_default=None)
    deleted_at = Timestamp(load_default=None)

    @validates_schema
    def validate_plan_position(self, photo: dict[str, Any], **_kwargs: Any) -> None:
        _require_together(photo, "plan_lat", "plan_lng")


class ProjectMediaSchema(ApiSchema):
    id = Uuid(required=True)
    project_id = Uuid(required=True)
    parent_type = Choice(PARENT_TYPES, required=True)
    parent_id = Uuid(required=True)
    author_id = Uuid(dump_only=True)
    remote_key = fields.String(dump_only=True, allow_none=True)


class PhotoSchema(ProjectMediaSchema, CaptureFieldsSchema, EditablePhotoFieldsSchema):
    width = Integer(dump_only=True, allow_none=True)
    height = Integer(dump_only=True, allow_none=True)
    sha256 = fields.String(dump_only=True, allow_none=True)
    received_at = Timestamp(dump_only=True, allow_none=True)
    is_file_missing = Boolean(dump_only=True)
    has_thumbnail = Boolean(dump_only=True)
    rev = Integer(required=True)


class MovedPhotoSchema(ApiSchema):
    """A photo that left the pulled project at revision rev."""

    id = Uuid(required=True)
    target_project_id = Uuid(required=True)
    rev = Integer(required=True)


class VoiceNoteSchema(ProjectMediaSchema):
    duration_sec = Integer(dump_only=True)
    transcript = fields.String(dump_only=True, allow_none=True)
    transcript_state = Choice(["pending", "done", "unclear", "silent", "failed"], dump_only=True)
    created_at = Timestamp(dump_only=True)


class MediaUploadSchema(CaptureFieldsSchema):
    file = File()
    id = Uuid(required=True)
    media_type = Choice(["photo", "voice_note", "screenshot"], load_default="photo")
    project_id = Uuid(load_default=None)
    parent_type = Choice(PARENT_TYPES, load_default=None)
    parent_id = Uuid(load_default=None)
    # A voice note's transcript from the phone's recogniser. If it is blank, the server transcribes.
    transcript = OptionalText(LIMITS["maxTranscriptLength"])

    @validates_schema
    def validate_parent(self, upload: dict[str, Any], **_kwargs: Any) -> None:
        for name in ("project_id", "parent_type", "parent_id"):
            if upload[name] is None and upload["media_type"] != "screenshot":
                raise ValidationError(f"is required for mediaType {upload['media_type']}", name)


class MediaUploadReplySchema(ApiSchema):
    remote_key = fields.String(required=True)
    photo = fields.Nested(PhotoSchema)
    voice_note = fields.Nested(VoiceNoteSchema)


class MediaQuerySchema(ApiSchema):
    size = Choice(["thumbnail", "preview", "full", "stamped"], load_default="full")
    # The report whose last submission gives a stamped copy its markup and rotation.
    report_id = Uuid(load_default=None)
