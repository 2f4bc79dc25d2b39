from uuid import uuid4

from marshmallow import fields

from parapet.catalog import LIMITS
from parapet.schemas.base import ApiSchema
from parapet.schemas.fields import OptionalText, Text, Uuid

MAX_LABEL_LENGTH = LIMITS["maxLabelLength"]
MAX_TEXT_LENGTH = LIMITS["maxSummaryLength"]


class DeviceInfoSchema(ApiSchema):
    model = OptionalText(MAX_LABEL_LENGTH)
    os = OptionalText(MAX_LABEL_LENGTH)
    os_version = OptionalText(MAX_LABEL_LENGTH)
    build_number = OptionalText(MAX_LABEL_LENGTH)
    screen_name = OptionalText(MAX_LABEL_LENGTH)
    error_details = OptionalText(MAX_TEXT_LENGTH)


class ProblemReportSchema(ApiSchema):
    id = Uuid(load_default=uuid4)
    text = Text(MAX_TEXT_LENGTH, allow_blank=False, required=True)
    screenshot_key = Uuid(load_default=None)
    app_version = OptionalText(MAX_LABEL_LENGTH)
    device_info = fields.Nested(DeviceInfoSchema, load_default=dict)


class ProblemReceiptSchema(ApiSchema):
    id = Uuid(required=True)
