"""One request past each size limit, and a server that has little memory to answer them with."""

import json
import resource
import struct
import zlib
from pathlib import Path

from parapet import create_app
from parapet.config import REQUIRED_SETTINGS
from tests.support.factories import build_finding, build_photo, build_report, create_id
from tests.support.files import build_image, build_recording
from tests.support.gunicorn import run_gunicorn

MEGABYTE = 2**20
MEMORY_ALLOWANCE_MB = 256


def create_memory_capped_app():
    """Return the app, in a process that can map only MEMORY_ALLOWANCE_MB more. Linux only."""
    app = create_app()
    mapped_page_count = int(Path("/proc/self/statm").read_text().split()[0])
    limit = mapped_page_count * resource.getpagesize() + MEMORY_ALLOWANCE_MB * MEGABYTE
    resource.setrlimit(resource.RLIMIT_AS, (limit, limit))
    return app


def run_memory_capped_server(settings):
    # Each further malloc arena would reserve 64 MB of the allowance without using it.
    environment = {name: settings[name] for name in REQUIRED_SETTINGS} | {"MALLOC_ARENA_MAX": "1"}
    return run_gunicorn(f"{__name__}:create_memory_capped_app()", environment, "--workers", "1")


def build_blank_png(width, height):
    """Return a 1-bit PNG without allocating its decoded pixels."""

    def build_chunk(kind, content):
        checksum = zlib.crc32(kind + content)
        return struct.pack(">I", len(content)) + kind + content + struct.pack(">I", checksum)

    rows = bytes((1 + (width + 7) // 8) * height)
    return (
        b"\x89PNG\r\n\x1a\n"
        + build_chunk(b"IHDR", struct.pack(">IIBBBBB", width, height, 1, 0, 0, 0, 0))
        + build_chunk(b"IDAT", zlib.compress(rows))
        + build_chunk(b"IEND", b"")
    )


def build_upload(project, content, **fields):
    return {"url": "/media", "data": build_photo(project, **fields), "files": {"file": content}}


def build_push(project, report_type="inspection", **fields):
    mutation = {
        "mutationId": create_id(),
        report_type: build_report(project, report_type, **fields),
    }
    return {"url": "/sync", "content": json.dumps(mutation).encode()}


def create_ids(count):
    return [create_id() for _ in range(count)]


# Per case: the text that the rejection must contain, and a function from project to request.
LIMIT_CASES = {
    "JSON body": ("4 MB", lambda project: build_push(project, padding="x" * 4 * MEGABYTE)),
    "chunked JSON body": (
        "4 MB",
        lambda _project: {"url": "/sync", "content": [b" " * MEGABYTE] * 5},
    ),
    "photo file": (
        "40 MB",
        lambda project: build_upload(project, build_image().ljust(40 * MEGABYTE + 1)),
    ),
    "upload body": ("40 MB", lambda project: build_upload(project, bytes(41 * MEGABYTE))),
    "photo pixels": (
        "120 megapixels",
        lambda project: build_upload(project, build_blank_png(12_000, 10_001)),
    ),
    "photo pixels, far over": (
        "120 megapixels",
        lambda project: build_upload(project, build_blank_png(20_000, 20_000)),
    ),
    "voice note file": (
        "15 MB",
        lambda project: build_upload(project, bytes(15 * MEGABYTE + 1), mediaType="voice_note"),
    ),
    "voice note duration": (
        "5 minutes",
        lambda project: build_upload(project, build_recording(303), mediaType="voice_note"),
    ),
    "findings": (
        "500 items",
        lambda project: build_push(project, findings=[build_finding() for _ in range(501)]),
    ),
    "takeoff lines, far over": (
        "500 items",
        lambda project: build_push(project, "takeoff", items=[{}] * 1_000_000),
    ),
    "photos in one list": (
        "1000 items",
        lambda project: build_push(project, photoIds=create_ids(1001)),
    ),
    "photos across findings": (
        "1000 photos",
        lambda project: build_push(
            project, findings=[build_finding(photoIds=create_ids(3)) for _ in range(334)]
        ),
    ),
}
