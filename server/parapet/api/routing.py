"""Declares API routes. One declaration drives authentication, validation and openapi.json."""

import gzip
import json
import zlib
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import wraps
from io import BytesIO
from typing import Any

from flask import Blueprint, Response, g, jsonify, request
from marshmallow import Schema
from werkzeug.exceptions import RequestEntityTooLarge

from parapet.errors import ApiError
from parapet.models import AuthToken
from parapet.schemas.fields import Boolean, Number
from parapet.services.accounts.sessions import authenticate_token
from parapet.sql import release_connection
from parapet.versions import APP_VERSION_HEADER, require_supported_app_version

View = Callable[..., Any]


@dataclass(frozen=True)
class Operation:
    method: str
    summary: str
    body: Schema | None
    query: Schema | None
    form: Schema | None
    reply: Schema | None
    conflict_reply: Schema | None
    status: int
    content_types: Sequence[str]
    is_public: bool
    is_conditional: bool


OPERATIONS_BY_ENDPOINT: dict[str, Operation] = {}


def api_route(
    blueprint: Blueprint,
    method: str,
    path: str,
    *,
    body: type[Schema] | None = None,
    query: type[Schema] | None = None,
    form: type[Schema] | None = None,
    reply: type[Schema] | None = None,
    conflict_reply: type[Schema] | None = None,
    status: int = 200,
    content_types: Sequence[str] = (),
    is_public: bool = False,
    is_conditional: bool = False,
) -> Callable[[View], View]:
    """Register a view, whose docstring is the operation's summary.

    The view receives the path's variables, user (unless is_public), and body, query and form as
    loaded by their schemas. A Response that it returns is sent as it is. Any other value is
    serialised by reply; with neither reply nor content_types the reply is an empty 204.
    is_conditional documents that the view answers If-None-Match with 304.
    """

    def register_view(view: View) -> View:
        operation = Operation(
            method=method,
            summary=(view.__doc__ or "").partition("\n")[0],
            body=body() if body else None,
            query=query() if query else None,
            form=form() if form else None,
            reply=reply() if reply else None,
            conflict_reply=conflict_reply() if conflict_reply else None,
            status=status if reply or content_types else 204,
            content_types=content_types,
            is_public=is_public,
            is_conditional=is_conditional,
        )

        @wraps(view)
        def handle_request(**path_arguments: Any) -> Response:
            if app_version := request.headers.get(APP_VERSION_HEADER):
                require_supported_app_version(app_version)
            result = view(**path_arguments, **_load_arguments(operation))
            return _build_response(operation, result)

        OPERATIONS_BY_ENDPOINT[f"{blueprint.name}.{view.__name__}"] = operation
        blueprint.add_url_rule(path, view_func=handle_request, methods=[method])
        return view

    return register_view


def get_current_auth_token() -> AuthToken:
    return g.auth_token


def _load_arguments(operation: Operation) -> dict[str, Any]:
    arguments: dict[str, Any] = {}
    if not operation.is_public:
        g.auth_token = authenticate_token(_get_bearer_token())
        arguments["user"] = g.auth_token.user
    if operation.query:
        arguments["query"] = operation.query.load(_decode_strings(operation.query, request.args))
    if operation.body or operation.form:
        release_connection()  # Over a weak link the body takes minutes to arrive.
    if operation.body:
        arguments["body"] = operation.body.load(_read_json_body())
    if operation.form:
        values = _decode_strings(operation.form, request.form) | request.files.to_dict()
        arguments["form"] = operation.form.load(values)
    return arguments


def _get_bearer_token() -> str:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise ApiError("token_invalid", "Authorization header must be 'Bearer <token>'")
    return token.strip()


def _read_json_body() -> Any:
    content = request.get_data()
    request.stream.read(1)  # Raises 413 if get_data() cut a chunked body off at the limit.
    # Some clients cannot set Content-Encoding on a binary body.
    if request.content_encoding == "gzip" or request.mimetype == "application/gzip":
        content = _decompress_body(content)
    try:
        return json.loads(content or b"{}")
    except (ValueError, RecursionError) as error:
        raise ApiError("malformed_json", f"Request body is not valid JSON: {error}") from error


def _decompress_body(content: bytes) -> bytes:
    """The limit on a request's size also applies to its decompressed body."""
    max_byte_count = request.max_content_length or 0
    try:
        body = gzip.GzipFile(fileobj=BytesIO(content)).read(max_byte_count + 1)
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise ApiError("malformed_json", f"Request body is not valid gzip: {error}") from error
    if len(body) > max_byte_count:
        raise RequestEntityTooLarge
    return body


def _decode_strings(schema: Schema, strings: Mapping[str, str]) -> dict[str, Any]:
    """Convert query or form strings to the JSON types of schema. An empty string is omitted."""
    values: dict[str, Any] = {}
    for field in schema.load_fields.values():
        key = str(field.data_key)
        if text := strings.get(key):
            values[key] = _parse_scalar(text) if isinstance(field, Number | Boolean) else text
    return values


def _parse_scalar(text: str) -> Any:
    try:
        return json.loads(text.lower())
    except (ValueError, RecursionError):
        return text  # The field rejects it with its own message.


def _build_response(operation: Operation, result: Any) -> Response:
    if isinstance(result, Response):
        return result
    response = jsonify(operation.reply.dump(result)) if operation.reply else Response()
    response.status_code = operation.status
    return response
