"""Checks that a JPEG file is complete without decoding it."""

import mmap
import re
from pathlib import Path

START_OF_IMAGE = b"\xff\xd8"
START_OF_SCAN = b"\xff\xda"
END_OF_IMAGE = b"\xff\xd9"
# A marker that is followed by the length of its segment.
SEGMENT_START = re.compile(rb"(\xff[\xc0-\xcf\xda-\xfe])(..)", re.DOTALL)
# Within scan data, 0xFF is otherwise followed by a stuffed zero, a restart number or padding.
SCAN_TERMINATOR = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")


def strip_scan_data(path: Path) -> bytes | None:
    """Return a complete single-scan JPEG without its scan data, or None for any other file.

    libjpeg decodes any scan data that runs up to END_OF_IMAGE, so the result is decodable exactly
    if the file is, at a small fraction of the cost.
    """
    with path.open("rb") as file:
        if file.read(len(START_OF_IMAGE)) != START_OF_IMAGE:
            return None
        with mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ) as content:
            scan_offset = _find_scan_offset(content)
            terminator = SCAN_TERMINATOR.search(content, scan_offset) if scan_offset else None
            if terminator and terminator[0] == END_OF_IMAGE:
                return content[:scan_offset] + END_OF_IMAGE
    return None


def _find_scan_offset(content: mmap.mmap) -> int | None:
    offset = len(START_OF_IMAGE)
    while segment := SEGMENT_START.match(content, offset):
        offset = segment.start(2) + int.from_bytes(segment[2])
        if segment[1] == START_OF_SCAN:
            return offset
    return None
