from flask import Flask

from parapet.api import (
    account,
    analysis,
    auth,
    devices,
    documents,
    health,
    me,
    media,
    notifications,
    problems,
    projects,
    reports,
    sync,
    uploads,
    voice,
)
from parapet.api.error_handlers import register_error_handlers
from parapet.api.response_hooks import (
    add_epoch_header,
    add_security_headers,
    add_version_header,
    compress_text,
    discard_unread_body,
)

ROUTE_MODULES = (
    account,
    analysis,
    auth,
    devices,
    documents,
    health,
    me,
    media,
    notifications,
    problems,
    projects,
    reports,
    sync,
    uploads,
    voice,
)


def register_api(app: Flask) -> None:
    for module in ROUTE_MODULES:
        app.register_blueprint(module.blueprint)
    register_error_handlers(app)
    app.after_request(discard_unread_body)
    app.after_request(compress_text)
    app.after_request(add_security_headers)
    app.after_request(add_version_header)
    app.after_request(add_epoch_header)
