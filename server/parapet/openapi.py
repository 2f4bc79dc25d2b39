"""Builds openapi.json from the routes' own schemas."""

import json
import re
from pathlib import Path
from typing import Any

import click
from flask import Flask, current_app
from flask.cli import with_appcontext
from marshmallow import Schema, fields, missing

from parapet.api.routing import OPERATIONS_BY_ENDPOINT, Operation
from parapet.models import JsonObject
from parapet.schemas.base import (
    ADDED_IN_KEYWORD,
    VIEWER_ONLY_KEYWORD,
    ErrorReplySchema,
    convert_to_camel_case,
)
from parapet.schemas.fields import OptionalText
from parapet.versions import SERVER_VERSION

DOCUMENT_PATH = Path(__file__).parents[1] / "openapi.json"
# The first matching class applies. A field of no listed class states its type in its metadata.
KEYWORDS_BY_FIELD_CLASS: dict[type, JsonObject] = {
    fields.UUID: {"type": "string", "format": "uuid"},
    fields.Date: {"type": "string", "format": "date"},
    fields.String: {"type": "string"},
    fields.Integer: {"type": "integer"},
    fields.Float: {"type": "number"},
    fields.Boolean: {"type": "boolean"},
    fields.Dict: {"type": "object"},
}
ID_PARAMETER = {
    "name": "id",
    "in": "path",
    "required": True,
    "schema": {"type": "string", "format": "uuid"},
}
ETAG_PARAMETER = {"name": "If-None-Match", "in": "header", "schema": {"type": "string"}}


class SchemaConverter:
    """Converts marshmallow schemas to JSON Schema, for either requests or replies."""

    def __init__(self, is_request: bool) -> None:
        self.is_request = is_request
        self.components: JsonObject = {}

    def build_reference(self, schema: Schema) -> JsonObject:
        name = type(schema).__name__.removesuffix("Schema") + ("Input" if self.is_request else "")
        if name not in self.components:
            self.components[name] = self._convert_schema(schema)
        return {"$ref": f"#/components/schemas/{name}"}

    def convert_field(self, field: fields.Field[Any]) -> JsonObject:
        keywords = self._get_type_keywords(field) | dict(field.metadata)
        loads_null_as_default = isinstance(field, OptionalText) or ADDED_IN_KEYWORD in keywords
        is_nullable = field.allow_none or (self.is_request and loads_null_as_default)
        return {"anyOf": [keywords, {"type": "null"}]} if is_nullable else keywords

    def _convert_schema(self, schema: Schema) -> JsonObject:
        schema_fields = (schema.load_fields if self.is_request else schema.dump_fields).values()
        return {
            "type": "object",
            "properties": {field.data_key: self.convert_field(field) for field in schema_fields},
            "required": [field.data_key for field in schema_fields if self._is_required(field)],
        }

    def _is_required(self, field: fields.Field[Any]) -> bool:
        is_always_sent = field.dump_only and VIEWER_ONLY_KEYWORD not in field.metadata
        is_always_stored = is_always_sent or field.load_default is not missing
        return field.required or (is_always_stored and not self.is_request)

    def _get_type_keywords(self, field: fields.Field[Any]) -> JsonObject:
        if isinstance(field, fields.Nested):
            reference = self.build_reference(field.schema)
            return {"type": "array", "items": reference} if field.many else reference
        if isinstance(field, fields.List):
            return {"type": "array", "items": self.convert_field(field.inner)}
        if isinstance(field, fields.Dict) and field.value_field:
            return {"type": "object", "additionalProperties": self.convert_field(field.value_field)}
        for field_class, keywords in KEYWORDS_BY_FIELD_CLASS.items():
            if isinstance(field, field_class):
                return keywords
        return {}


def build_openapi_document(app: Flask) -> JsonObject:
    requests, replies = SchemaConverter(is_request=True), SchemaConverter(is_request=False)
    paths: JsonObject = {}
    for rule in sorted(app.url_map.iter_rules(), key=lambda rule: rule.rule):
        if operation := OPERATIONS_BY_ENDPOINT.get(rule.endpoint):
            path = re.sub(r"<uuid:\w+>", "{id}", rule.rule)
            blueprint_name, view_name = rule.endpoint.split(".")
            paths.setdefault(path, {})[operation.method.lower()] = {
                "operationId": convert_to_camel_case(view_name),
                "summary": operation.summary,
                "tags": [blueprint_name],
                "security": [] if operation.is_public else [{"bearerToken": []}],
                **_describe_request(path, operation, requests),
                "responses": _describe_responses(operation, replies),
            }
    return {
        "openapi": "3.1.0",
        "info": {"title": "Parapet API", "version": SERVER_VERSION},
        "paths": paths,
        "components": {
            "securitySchemes": {"bearerToken": {"type": "http", "scheme": "bearer"}},
            "schemas": dict(sorted((requests.components | replies.components).items())),
        },
    }


def _describe_request(path: str, operation: Operation, converter: SchemaConverter) -> JsonObject:
    parameters: list[JsonObject] = [ID_PARAMETER] if "{id}" in path else []
    if operation.is_conditional:
        parameters.append(ETAG_PARAMETER)
    for field in operation.query.load_fields.values() if operation.query else ():
        parameters.append(
            {
                "name": field.data_key,
                "in": "query",
                "required": field.required,
                "schema": converter.convert_field(field),
            }
        )

    description: JsonObject = {"parameters": parameters}
    if schema := operation.body or operation.form:
        content_type = "application/json" if operation.body else "multipart/form-data"
        content = {content_type: {"schema": converter.build_reference(schema)}}
        description["requestBody"] = {"required": True, "content": content}
    return description


def _describe_responses(operation: Operation, converter: SchemaConverter) -> JsonObject:
    def describe_json(description: str, schema: Schema) -> JsonObject:
        content = {"application/json": {"schema": converter.build_reference(schema)}}
        return {"description": description, "content": content}

    success: JsonObject = {"description": "Success"}
    if operation.reply:
        success = describe_json("Success", operation.reply)
    elif operation.content_types:
        file_content = {"schema": {"type": "string", "format": "binary"}}
        success["content"] = dict.fromkeys(operation.content_types, file_content)

    responses = {str(operation.status): success}
    if operation.is_conditional:
        responses["304"] = {"description": "Not modified"}
    if operation.conflict_reply:
        responses["409"] = describe_json(
            "Conflict, with the server's record", operation.conflict_reply
        )
    return responses | {"default": describe_json("Error", ErrorReplySchema())}


@click.command("generate-openapi")
@click.option("--check", "is_check", is_flag=True, help="Fail if the file is stale; write nothing.")
@with_appcontext
def generate_openapi_command(is_check: bool) -> None:
    """Write openapi.json."""
    text = json.dumps(build_openapi_document(current_app), indent=2) + "\n"
    if not is_check:
        DOCUMENT_PATH.write_text(text)
    elif not DOCUMENT_PATH.exists() or DOCUMENT_PATH.read_text() != text:
        raise click.ClickException("openapi.json is stale; run `npm run api:generate`")
