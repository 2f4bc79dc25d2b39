from marshmallow import fields, validate

from parapet.schemas.base import ApiSchema
from parapet.schemas.fields import BoundedList, Choice, Text, Timestamp, Uuid

MAX_DEVICE_TOKEN_LENGTH = 1024
MAX_READ_ID_COUNT = 1000


class DeviceSchema(ApiSchema):
    platform = Choice(["ios", "android"], required=True)
    # An APNs token becomes a path segment of the request's URL.
    token = Text(
        MAX_DEVICE_TOKEN_LENGTH,
        required=True,
        validate=validate.Regexp(r"[A-Za-z0-9_:-]+\Z", error="must be an APNs or FCM token"),
    )


class NotificationSchema(ApiSchema):
    id = Uuid(required=True)
    kind = Choice(
        [
            "report_submitted",
            "report_commented",
            "report_reopened",
            "photos_omitted",
            "analysis_done",
        ],
        required=True,
    )
    title = fields.String(required=True)
    body = fields.String(required=True)
    report_id = Uuid(required=True)
    url = fields.String(required=True)
    created_at = Timestamp(required=True)
    read_at = Timestamp(required=True, allow_none=True)


class InboxSchema(ApiSchema):
    notifications = fields.List(fields.Nested(NotificationSchema), required=True)


class ReadNotificationsSchema(ApiSchema):
    ids = BoundedList(Uuid(), MAX_READ_ID_COUNT, required=True)
