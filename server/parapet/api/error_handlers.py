"""Turns every failure into the API's error body."""

from collections.abc import Iterator
from typing import Any

from flask import Flask, Response, current_app, jsonify, request
from marshmallow import ValidationError
from marshmallow.exceptions import SCHEMA
from sqlalchemy import exc as database_errors
from werkzeug.exceptions import ClientDisconnected, HTTPException, RequestEntityTooLarge

from parapet.errors import ApiError, InvalidFieldsError

UNAVAILABLE_RETRY_SECONDS = 5
ERROR_CODE_BY_HTTP_STATUS = {
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    500: "internal_error",
}
TRANSIENT_ERROR_TYPES = (
    database_errors.OperationalError,
    database_errors.InterfaceError,
    database_errors.TimeoutError,
    ClientDisconnected,
    MemoryError,
    OSError,
)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(ValidationError, _handle_validation_error)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_request)
    app.register_error_handler(HTTPException, _handle_http_error)
    for error_type in TRANSIENT_ERROR_TYPES:
        app.register_error_handler(error_type, _handle_transient_error)


def build_error_response(error: ApiError) -> Response:
    response = jsonify(error.build_body())
    response.status_code = error.status
    if error.status == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def convert_item_error(error: Exception) -> ApiError:
    """Describe the failure of one item of a batch. A transient error fails the whole request."""
    if isinstance(error, TRANSIENT_ERROR_TYPES):
        raise error
    if isinstance(error, ValidationError):
        return _convert_validation_error(error)
    if isinstance(error, ApiError):
        return error
    current_app.logger.error("An item of %s failed", request.path, exc_info=error)
    return ApiError("internal_error", "Internal Server Error")


def _handle_validation_error(error: ValidationError) -> Response:
    return build_error_response(_convert_validation_error(error))


def _convert_validation_error(error: ValidationError) -> ApiError:
    return InvalidFieldsError(dict(_flatten_messages(error.messages, [])))


def _flatten_messages(messages: Any, path: list[str]) -> Iterator[tuple[str, list[str]]]:
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from _flatten_messages(
                nested_messages, path if key == SCHEMA else [*path, str(key)]
            )
    else:
        yield ".".join(path) or "body", messages


def _handle_oversized_request(_error: RequestEntityTooLarge) -> Response:
    limit_mb = (request.max_content_length or 0) // 2**20
    message = f"Request body must be at most {limit_mb} MB"
    return build_error_response(ApiError("payload_too_large", message))


def _handle_http_error(error: HTTPException) -> Response:
    status = error.code or 500
    code = ERROR_CODE_BY_HTTP_STATUS.get(status, "validation_failed")
    response = build_error_response(ApiError(code, error.name))
    response.status_code = status
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _handle_transient_error(error: Exception) -> Response:
    current_app.logger.error("%s %s is unavailable: %s", request.method, request.path, error)
    return build_error_response(
        ApiError(
            "unavailable",
            "The request could not be completed; retry it",
            retry_after_seconds=UNAVAILABLE_RETRY_SECONDS,
        )
    )
