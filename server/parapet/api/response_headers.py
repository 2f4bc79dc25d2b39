import gzip

from flask import Response, current_app, request

MIN_COMPRESSED_BYTE_COUNT = 1024
GZIP_LEVEL = 6
HSTS_SECONDS = 365 * 24 * 60 * 60


def compress_json(response: Response) -> Response:
    if response.is_json and (response.content_length or 0) >= MIN_COMPRESSED_BYTE_COUNT:
        response.vary.add("Accept-Encoding")
        if request.accept_encodings["gzip"]:
            response.set_data(gzip.compress(response.get_data(), GZIP_LEVEL))
            response.content_encoding = "gzip"
    return response


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    if current_app.config["REQUIRE_HTTPS"]:
        response.headers["Strict-Transport-Security"] = f"max-age={HSTS_SECONDS}"
    return response
