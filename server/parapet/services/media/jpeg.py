"""Reads the structure of a JPEG file without decoding it."""

import mmap
import re
from dataclasses import dataclass
from pathlib import Path

START_OF_IMAGE = b"\xff\xd8"
START_OF_SCAN = b"\xff\xda"
END_OF_IMAGE = b"\xff\xd9"
FRAME_MARKER = re.compile(rb"\xff[\xc0-\xc3\xc5-\xcb\xcd-\xcf\xde]")
SEQUENTIAL_FRAME_MARKERS = (b"\xff\xc0", b"\xff\xc1")
PROGRESSIVE_FRAME_MARKER = b"\xff\xc2"
# A marker that is followed by the length of its segment.
SEGMENT_START = re.compile(rb"(\xff[\xc0-\xcf\xda-\xfe])(..)", re.DOTALL)
# Within scan data, 0xFF is otherwise followed by a stuffed zero, a restart number or padding.
SCAN_TERMINATOR = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")


@dataclass(frozen=True)
class JpegLayout:
    """The defaults describe any file that is not a well-formed JPEG with DCT coding."""

    # libjpeg ignores a reduced scale for a lossless frame, and then overruns Pillow's buffer.
    is_scalable: bool = False
    # A complete file with one sequential scan, less the scan data. libjpeg decodes any scan data
    # that runs up to END_OF_IMAGE, so this is decodable exactly if the file is, at little cost.
    stripped_content: bytes | None = None


def read_jpeg_layout(path: Path) -> JpegLayout:
    with path.open("rb") as file:
        if file.read(len(START_OF_IMAGE)) != START_OF_IMAGE:
            return JpegLayout()
        with mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ) as content:
            frame_marker, scan_offset = _read_header(content)
            if frame_marker not in SEQUENTIAL_FRAME_MARKERS:
                return JpegLayout(is_scalable=frame_marker == PROGRESSIVE_FRAME_MARKER)
            terminator = SCAN_TERMINATOR.search(content, scan_offset)
            is_single_scan = terminator and terminator[0] == END_OF_IMAGE
            stripped_content = content[:scan_offset] + END_OF_IMAGE if is_single_scan else None
            return JpegLayout(is_scalable=True, stripped_content=stripped_content)


def _read_header(content: mmap.mmap) -> tuple[bytes | None, int]:
    """Return the only frame marker, or None, and the offset of the first scan's data."""
    frame_markers = []
    offset = len(START_OF_IMAGE)
    while segment := SEGMENT_START.match(content, offset):
        offset = segment.start(2) + int.from_bytes(segment[2])
        if FRAME_MARKER.match(segment[1]):
            frame_markers.append(segment[1])
        elif segment[1] == START_OF_SCAN and len(frame_markers) == 1:
            return frame_markers[0], offset
        elif segment[1] == START_OF_SCAN:
            break
    return None, offset
