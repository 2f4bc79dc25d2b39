"""HTML error pages."""

from typing import NamedTuple

from flask import Blueprint, Response, current_app, make_response, render_template, request
from werkzeug.exceptions import HTTPException, MethodNotAllowed, NotFound

from parapet.api.error_handlers import TRANSIENT_ERROR_TYPES
from parapet.errors import ApiError
from parapet.web.security import add_page_headers


class Message(NamedTuple):
    icon: str
    title: str
    text: str


NOT_FOUND = Message(
    "search", "We can't find this page", "Check the address, or ask for the link to be sent again."
)
UNEXPECTED_ERROR = Message(
    "alert",
    "Something went wrong",
    "Go back and try again. If it keeps happening, tell your admin.",
)
MESSAGES_BY_STATUS = {
    400: Message(
        "time",
        "This page has expired",
        "Go back, reload it and try again. Cookies must be allowed.",
    ),
    404: NOT_FOUND,
    405: NOT_FOUND,
    413: Message("alert", "That's too large", "Go back, and use less text or a file under 4 MB."),
    503: Message("time", "Parapet is unavailable", "Nothing is lost. Try again in a minute."),
}


def render_message(message: Message, status: int = 200) -> Response:
    return make_response(render_template("message.html", message=message), status)


def register_error_pages(blueprint: Blueprint) -> None:
    # A handler for a status code, such as the API's for 413, takes precedence over HTTPException.
    for key in (HTTPException, 413):
        blueprint.register_error_handler(key, lambda error: _render_error(error.code))
    blueprint.register_error_handler(ApiError, lambda error: _render_error(error.status))
    for error_type in TRANSIENT_ERROR_TYPES:
        blueprint.register_error_handler(error_type, _render_transient_error)


def render_routing_error() -> Response | None:
    """Answer a browser's request for an unknown URL. Other clients get the API's JSON error."""
    error = request.routing_exception
    if isinstance(error, NotFound | MethodNotAllowed) and _prefers_html():
        return add_page_headers(_render_error(error.code))
    return None


def _prefers_html() -> bool:
    return request.accept_mimetypes.best_match(["application/json", "text/html"]) == "text/html"


def _render_error(status: int) -> Response:
    return render_message(MESSAGES_BY_STATUS.get(status, UNEXPECTED_ERROR), status)


def _render_transient_error(error: Exception) -> Response:
    current_app.logger.error("Page %s is unavailable: %s", request.path, error)
    return _render_error(503)
