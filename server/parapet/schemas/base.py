from functools import cached_property
from typing import Any

from marshmallow import EXCLUDE, Schema, fields, missing, post_load, pre_load

from parapet.errors import STATUS_BY_ERROR_CODE

ADDED_IN_KEYWORD = "x-added-in"
VIEWER_ONLY_KEYWORD = "x-viewer-only"  # Marks a key that the records for staff omit.


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


def mark_added_in(version: str, field: fields.Field[Any]) -> fields.Field[Any]:
    """Declare a key of a pushed record that apps before version do not send.

    If a request omits the key, it is absent from the loaded values, so that the stored value
    stays. null loads as the field's default, which is also what older stored records read as.
    """
    if field.load_default is missing:
        raise ValueError(f"A field added in {version} must have a load_default")
    field.metadata = {**field.metadata, ADDED_IN_KEYWORD: version}
    return field


class ApiSchema(Schema):
    """camelCase in JSON, snake_case in Python. Unknown and dump_only keys are ignored on load."""

    error_messages = {"type": "must be an object"}

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)
        field_obj.error_messages |= {"required": "is required", "null": "must not be null"}

    @cached_property
    def added_names_by_key(self) -> dict[str, str]:
        return {
            str(field.data_key): name
            for name, field in self.load_fields.items()
            if ADDED_IN_KEYWORD in field.metadata
        }

    @pre_load
    def remove_cleared_keys(self, data: Any, **_kwargs: Any) -> Any:
        """Make an added key that is null load as its default."""
        if not self.added_names_by_key or not isinstance(data, dict):
            return data
        return {
            key: value
            for key, value in data.items()
            if value is not None or key not in self.added_names_by_key
        }

    @post_load(pass_original=True)
    def remove_omitted_values(self, values: dict[str, Any], data: Any, **_kwargs: Any) -> Any:
        """Remove the defaults of omitted added keys. Schema validators have already run."""
        for key, name in self.added_names_by_key.items():
            if key not in data:
                del values[name]
        return values


class ErrorSchema(ApiSchema):
    code = fields.String(required=True, metadata={"enum": list(STATUS_BY_ERROR_CODE)})
    message = fields.String(required=True)
    field_messages = fields.Dict(
        keys=fields.String(), values=fields.List(fields.String()), data_key="fields"
    )


class ErrorReplySchema(ApiSchema):
    error = fields.Nested(ErrorSchema, required=True)
