from typing import Any

from marshmallow import EXCLUDE, Schema, fields

from parapet.errors import STATUS_BY_ERROR_CODE


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class ApiSchema(Schema):
    """camelCase in JSON, snake_case in Python. Unknown and dump_only keys are ignored on load."""

    error_messages = {"type": "must be an object"}

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)
        field_obj.error_messages |= {"required": "is required", "null": "must not be null"}


class ErrorSchema(ApiSchema):
    code = fields.String(required=True, metadata={"enum": list(STATUS_BY_ERROR_CODE)})
    message = fields.String(required=True)
    field_messages = fields.Dict(
        keys=fields.String(), values=fields.List(fields.String()), data_key="fields"
    )


class ErrorReplySchema(ApiSchema):
    error = fields.Nested(ErrorSchema, required=True)
