"""Builds JPEG files of the frame types that Pillow cannot write."""

import struct


def build_segment(marker, payload):
    return bytes([0xFF, marker]) + struct.pack(">H", len(payload) + 2) + payload


def build_lossless_jpeg(width, height, component_count=3):
    """Return a valid mid-grey SOF3 file. Each sample is the 1-bit code of a zero difference."""
    component_ids = b"RGB"[:component_count]
    frame = struct.pack(">BHHB", 8, height, width, component_count)
    frame += b"".join(bytes([component_id, 0x11, 0]) for component_id in component_ids)
    scan = bytes([component_count])
    scan += b"".join(bytes([component_id, 0]) for component_id in component_ids) + b"\x01\0\0"
    return b"".join(
        [
            b"\xff\xd8",
            build_segment(0xC3, frame),
            build_segment(0xC4, b"\0\x01" + bytes(15) + b"\0"),
            build_segment(0xDA, scan),
            bytes(width * height * component_count // 8 + 1),
            b"\xff\xd9",
        ]
    )
