"""Tells a decoder that ran out of memory from a damaged file.

libjpeg, libwebp and libavif report a failed allocation with the errors of damaged data.
"""

import mmap
from pathlib import Path

# WebP needs the most: two canvases, a copy of the frame and the image, at 4 bytes each.
MAX_BYTES_PER_PIXEL = 16
WEBP_HEADER_BYTE_COUNT = 30
MASK_14_BITS = 2**14 - 1


def require_decoder_memory(pixel_count: int) -> None:
    """Raise MemoryError unless the process can allocate enough to decode pixel_count pixels."""
    byte_count = max(1, pixel_count * MAX_BYTES_PER_PIXEL)
    try:
        mmap.mmap(-1, byte_count, flags=mmap.MAP_PRIVATE).close()
    except OSError as error:
        raise MemoryError(f"cannot allocate {byte_count} bytes to decode an image") from error


def read_webp_pixel_count(path: Path) -> int:
    """Return 0 for any other format. Pillow allocates a WebP canvas before it reports the size."""
    with path.open("rb") as file:
        header = file.read(WEBP_HEADER_BYTE_COUNT)

    def read_integer(start: int, end: int) -> int:
        return int.from_bytes(header[start:end], "little")

    match header[8:16]:
        case b"WEBPVP8X":
            return (read_integer(24, 27) + 1) * (read_integer(27, 30) + 1)
        case b"WEBPVP8L":
            bits = read_integer(21, 25)
            return ((bits & MASK_14_BITS) + 1) * ((bits >> 14 & MASK_14_BITS) + 1)
        case b"WEBPVP8 ":
            return (read_integer(26, 28) & MASK_14_BITS) * (read_integer(28, 30) & MASK_14_BITS)
    return 0
