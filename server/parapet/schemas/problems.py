from typing import Any
from uuid import uuid4

from marshmallow import fields, post_load

from parapet.catalog import LIMITS
from parapet.schemas.base import ApiSchema
from parapet.schemas.fields import BoundedList, Integer, OptionalText, Text, Timestamp, Uuid

MAX_LABEL_LENGTH = LIMITS["maxLabelLength"]
MAX_TEXT_LENGTH = LIMITS["maxSummaryLength"]


class ErrorLogEntrySchema(ApiSchema):
    operation = Text(MAX_LABEL_LENGTH, required=True)
    error_type = Text(MAX_TEXT_LENGTH, required=True)
    stack = OptionalText(MAX_TEXT_LENGTH)
    occurred_at = Timestamp(required=True)
    count = Integer(minimum=1, required=True)

    @post_load
    def convert_to_json(self, entry: dict[str, Any], **_options: Any) -> dict[str, Any]:
        """The entry is stored in a JSON column, which cannot hold a datetime."""
        return entry | {"occurred_at": entry["occurred_at"].isoformat()}


class DeviceInfoSchema(ApiSchema):
    model = OptionalText(MAX_LABEL_LENGTH)
    os = OptionalText(MAX_LABEL_LENGTH)
    os_version = OptionalText(MAX_LABEL_LENGTH)
    build_number = OptionalText(MAX_LABEL_LENGTH)
    screen_name = OptionalText(MAX_LABEL_LENGTH)
    error_details = OptionalText(MAX_TEXT_LENGTH)
    error_log = BoundedList(fields.Nested(ErrorLogEntrySchema), LIMITS["maxErrorLogEntries"])


class ProblemReportSchema(ApiSchema):
    id = Uuid(load_default=uuid4)
    text = Text(MAX_TEXT_LENGTH, allow_blank=False, required=True)
    screenshot_key = Uuid(load_default=None)
    app_version = OptionalText(MAX_LABEL_LENGTH)
    device_info = fields.Nested(DeviceInfoSchema, load_default=dict)


class ProblemReceiptSchema(ApiSchema):
    id = Uuid(required=True)
