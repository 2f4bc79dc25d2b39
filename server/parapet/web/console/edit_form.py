"""The base of the forms that edit a row without overwriting what others changed meanwhile."""

import json
from typing import Any

from flask_wtf import FlaskForm
from wtforms import BooleanField, Field, HiddenField, SelectMultipleField
from wtforms.fields.choices import SelectFieldBase

CONFLICT_MESSAGE = (
    "Someone {change} while you had this page open. Nothing is saved yet: "
    "save again to use your entry instead."
)


class EditForm(FlaskForm):
    """Merges three ways: the values that the page showed, the submitted ones and the stored ones.

    Lock the row before passing it as obj, and keep the lock until the save. After validate, each
    field's data is the value to store. Without obj, this is an ordinary form.
    """

    shown_values = HiddenField()

    def __init__(self, obj: object | None = None, **data: Any) -> None:
        super().__init__(obj=obj, **data)
        fields = [field for field in self if not isinstance(field, HiddenField)]
        self._merged_fields = fields if obj else []
        self._shown_values = _parse_shown_values(self.shown_values.data)
        # A page that is rendered again shows every stored value, in its field or in an error.
        self.shown_values.data = json.dumps(
            {field.name: _get_stored_value(field) for field in self._merged_fields}
        )

    def validate(self, extra_validators: Any = None) -> bool:
        conflicting_fields = [field for field in self._merged_fields if not self._merge(field)]
        is_valid = super().validate(extra_validators)
        for field in conflicting_fields:
            field.errors = [CONFLICT_MESSAGE.format(change=_describe_stored_value(field))]
        return is_valid and not conflicting_fields

    def _merge(self, field: Field) -> bool:
        """Set field.data to the merged value. Return False if both sides changed it differently."""
        shown_value, stored_value = self._shown_values.get(field.name), _get_stored_value(field)
        if isinstance(field, SelectMultipleField):
            shown_ids = set(map(str, shown_value)) if isinstance(shown_value, list) else set()
            submitted_ids = set(field.data or ())
            field.data = set(stored_value) - (shown_ids - submitted_ids) | submitted_ids - shown_ids
            return True
        if field.data in (shown_value, stored_value):
            field.data = field.object_data
            return True
        return stored_value == shown_value


def _parse_shown_values(text: str | None) -> dict[str, Any]:
    """Return {} for a page without the values, which makes every difference a conflict."""
    try:
        values = json.loads(text or "{}")
    except ValueError:
        return {}
    return values if isinstance(values, dict) else {}


def _get_stored_value(field: Field) -> Any:
    """Return the stored value as it would arrive from a page on which nobody touched it."""
    value = field.object_data
    if isinstance(field, SelectMultipleField):
        return sorted(map(str, value or ()))
    for apply_filter in field.filters:
        value = apply_filter(value)
    return value


def _describe_stored_value(field: Field) -> str:
    value = field.object_data
    if isinstance(field, BooleanField):
        return f"turned this {'on' if value else 'off'}"
    if isinstance(field, SelectFieldBase):
        value = next((choice[1] for choice in field.iter_choices() if choice[0] == value), value)
    return f"changed this to “{value}”" if value else "cleared this"
