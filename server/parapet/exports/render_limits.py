"""Bounds the memory that concurrent PDFs take in one process, and returns it afterwards.

reportlab holds a whole document, with several copies of each image, until it is written.
"""

import ctypes
import gc
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from tempfile import SpooledTemporaryFile
from typing import IO, NamedTuple

from flask import current_app

MAX_SMALL_PHOTO_COUNT = 100
MAX_BUFFERED_BYTE_COUNT = 16 * 2**20  # A longer file waits on disk for its client.
CHUNK_BYTE_COUNT = 2**20

# Fixed threads, because malloc keeps a separate heap for each thread. Small documents have their
# own, so that they never wait for a large one.
_large_document_executor = ThreadPoolExecutor(1, "large-pdf")
_small_document_executor = ThreadPoolExecutor(2, "small-pdf")
# Only glibc keeps freed heap memory until it is asked, and only glibc has this function.
_malloc_trim = getattr(ctypes.CDLL(None), "malloc_trim", None)


class RenderedFile(NamedTuple):
    chunks: Iterator[bytes]
    byte_count: int


def render_within_limits(render: Callable[[], bytes], photo_count: int) -> RenderedFile:
    """Wait for a free thread, and call render in it with the caller's application context."""
    is_large = photo_count > MAX_SMALL_PHOTO_COUNT
    executor = _large_document_executor if is_large else _small_document_executor
    file = executor.submit(copy_context().run, _render_to_file, render, is_large).result()
    return RenderedFile(_read_chunks(file), byte_count=file.tell())


def _render_to_file(render: Callable[[], bytes], should_release_memory: bool) -> IO[bytes]:
    directory = current_app.config["MEDIA_DIRECTORY"]  # The system's directory may be in memory.
    file = SpooledTemporaryFile(MAX_BUFFERED_BYTE_COUNT, dir=directory)  # noqa: SIM115
    try:
        content = memoryview(render())
        for offset in range(0, len(content), CHUNK_BYTE_COUNT):
            file.write(content[offset : offset + CHUNK_BYTE_COUNT])
        del content
    except BaseException:
        file.close()
        raise
    finally:
        if should_release_memory:
            _release_memory()
    return file


def _release_memory() -> None:
    gc.collect()  # A reportlab document is full of reference cycles.
    if _malloc_trim:
        _malloc_trim(0)


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTE_COUNT):
            yield chunk
