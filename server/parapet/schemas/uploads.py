from marshmallow import fields, validate

from parapet.schemas.base import ApiSchema, ErrorReplySchema
from parapet.schemas.fields import Choice, Integer
from parapet.schemas.media import MediaUploadReplySchema, MediaUploadSchema, PhotoSchema

SHA256_PATTERN = "^[0-9a-f]{64}$"


class PartUploadSchema(MediaUploadSchema):
    """file is the part. byteCount and sha256 describe the whole file."""

    offset = Integer(required=True)
    byte_count = Integer(1, required=True)
    sha256 = fields.String(
        required=True,
        validate=validate.Regexp(r"[0-9a-f]{64}\Z", error="must be 64 lowercase hex digits"),
        metadata={"pattern": SHA256_PATTERN},
    )


class PartUploadReplySchema(MediaUploadReplySchema):
    stored_byte_count = Integer(required=True)
    remote_key = fields.String()  # Absent until the file is complete.


class PartConflictReplySchema(ErrorReplySchema):
    stored_byte_count = Integer(required=True)


class ThumbnailUploadSchema(MediaUploadSchema):
    media_type = Choice(["photo"], load_default="photo")


class ThumbnailUploadReplySchema(ApiSchema):
    photo = fields.Nested(PhotoSchema, required=True)
