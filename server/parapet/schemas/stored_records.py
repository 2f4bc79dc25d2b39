"""Reads records that are stored as JSON with the API's keys, guided by their schemas."""

from collections.abc import Iterator
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from marshmallow import Schema, fields, missing

from parapet.models import JsonObject
from parapet.schemas.fields import MediaId


class RecordLayout(NamedTuple):
    """A schema's fields by JSON key, grouped by how a record is traversed."""

    fields_with_default: dict[str, fields.Field[Any]]
    object_schemas: dict[str, Schema]
    line_schemas: dict[str, Schema]
    media_keys: list[str]


def fill_missing_keys(
    schema: Schema, record: JsonObject, previous: JsonObject | None = None
) -> JsonObject:
    """Return record with each missing key taken from previous, else from the field's default.

    This applies to nested objects and lines too. A line is matched with a previous one by its id.
    """
    layout = _get_layout(schema)
    previous = previous or {}
    result = dict(record)
    for key, field in layout.fields_with_default.items():
        if key not in result:
            result[key] = previous[key] if key in previous else _serialize_default(field)
    for key, object_schema in layout.object_schemas.items():
        if result.get(key) is not None:
            result[key] = fill_missing_keys(object_schema, result[key], previous.get(key))
    for key, line_schema in layout.line_schemas.items():
        previous_lines = {line["id"]: line for line in previous.get(key, []) if line.get("id")}
        result[key] = [
            fill_missing_keys(line_schema, line, previous_lines.get(line.get("id")))
            for line in result[key]
        ]
    return result


def collect_media_ids(schema: Schema, record: JsonObject) -> list[UUID]:
    """Return the distinct values of record's MediaId fields, those of its lines first."""
    return [UUID(media_id) for media_id in dict.fromkeys(_iterate_media_ids(schema, record))]


def _iterate_media_ids(schema: Schema, record: JsonObject) -> Iterator[str]:
    layout = _get_layout(schema)
    for key, line_schema in layout.line_schemas.items():
        for line in record[key]:
            yield from _iterate_media_ids(line_schema, line)
    for key, object_schema in layout.object_schemas.items():
        if record[key] is not None:
            yield from _iterate_media_ids(object_schema, record[key])
    for key in layout.media_keys:
        if isinstance(record[key], list):
            yield from record[key]
        elif record[key] is not None:
            yield record[key]


def _serialize_default(field: fields.Field[Any]) -> Any:
    default = field.load_default() if callable(field.load_default) else field.load_default
    return field.serialize("default", {"default": default})


@cache
def _get_layout(schema: Schema) -> RecordLayout:
    layout = RecordLayout({}, {}, {}, [])
    for field in schema.dump_fields.values():
        key = str(field.data_key)
        item_field = field.inner if isinstance(field, fields.List) else field
        if field.load_default is not missing:
            layout.fields_with_default[key] = field
        if isinstance(field, fields.Nested):
            layout.object_schemas[key] = field.schema
        elif isinstance(item_field, fields.Nested):
            layout.line_schemas[key] = item_field.schema
        elif isinstance(item_field, MediaId):
            layout.media_keys.append(key)
    return layout
