"""Cookies, CSRF protection and response headers of the pages. The API uses no cookies."""

from flask import Flask, Response
from flask_wtf import CSRFProtect

CONTENT_SECURITY_POLICY = (
    "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)

csrf = CSRFProtect()


def configure_security(app: Flask) -> None:
    is_https = app.config["PUBLIC_URL"].startswith("https://")
    app.config.update(
        SESSION_COOKIE_NAME="__Host-parapet" if is_https else "parapet",
        SESSION_COOKIE_SECURE=is_https,
        SESSION_COOKIE_SAMESITE="Lax",
        WTF_CSRF_CHECK_DEFAULT=False,
        WTF_CSRF_TIME_LIMIT=None,
        # The strict check compares Referer with Host, which a reverse proxy may rewrite.
        WTF_CSRF_SSL_STRICT=False,
    )
    csrf.init_app(app)


def add_page_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    response.headers["Referrer-Policy"] = "same-origin"
    response.headers["X-Robots-Tag"] = "noindex"
    return response
