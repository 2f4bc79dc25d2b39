import zlib
from contextlib import suppress

from flask import Response, current_app, request
from sqlalchemy.exc import SQLAlchemyError
from werkzeug.exceptions import HTTPException

from parapet.services.sync.epochs import EPOCH_HEADER, get_cached_epoch
from parapet.versions import SERVER_VERSION, SERVER_VERSION_HEADER

DISCARD_CHUNK_BYTE_COUNT = 64 * 1024
COMPRESSED_TYPES = {"application/json", "text/html"}
MIN_COMPRESSED_BYTE_COUNT = 1024
GZIP_LEVEL = 6
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS
HSTS_SECONDS = 365 * 24 * 60 * 60


def compress_text(response: Response) -> Response:
    is_text = response.mimetype in COMPRESSED_TYPES and not response.is_streamed
    if is_text and (response.content_length or 0) >= MIN_COMPRESSED_BYTE_COUNT:
        response.vary.add("Accept-Encoding")
        if request.accept_encodings["gzip"]:
            response.set_data(_compress_gzip(response.get_data()))
            response.content_encoding = "gzip"
    return response


def discard_unread_body(response: Response) -> Response:
    """Read the request to its end, since a client that is still sending may miss the reply."""
    with suppress(HTTPException):  # The body is over the limit, or its sender has disconnected.
        while request.stream.read(DISCARD_CHUNK_BYTE_COUNT):
            pass
    return response


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    if current_app.config["REQUIRE_HTTPS"]:
        response.headers["Strict-Transport-Security"] = f"max-age={HSTS_SECONDS}"
    return response


def add_version_header(response: Response) -> Response:
    response.headers[SERVER_VERSION_HEADER] = SERVER_VERSION
    return response


def add_epoch_header(response: Response) -> Response:
    with suppress(SQLAlchemyError):  # A process that has never reached its database has no epoch.
        response.headers[EPOCH_HEADER] = get_cached_epoch()
    return response


def _compress_gzip(content: bytes) -> bytes:
    # Z_FILTERED skips short matches, which cost more than they save in IDs and hashes.
    compressor = zlib.compressobj(GZIP_LEVEL, wbits=GZIP_WINDOW_BITS, strategy=zlib.Z_FILTERED)
    return compressor.compress(content) + compressor.flush()
