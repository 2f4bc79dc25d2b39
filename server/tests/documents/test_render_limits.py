from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from threading import Event, get_ident

import pytest

from parapet.exports.render_limits import (
    MAX_BUFFERED_BYTE_COUNT,
    MAX_SMALL_PHOTO_COUNT,
    render_within_limits,
)
from tests.support.concurrency import TIMEOUT_SECONDS

LARGE_PHOTO_COUNT = MAX_SMALL_PHOTO_COUNT + 1

pytestmark = pytest.mark.usefixtures("app")


def read_rendered_file(render, photo_count):
    return b"".join(render_within_limits(render, photo_count).chunks)


def submit_large_document(executor, render):
    return executor.submit(copy_context().run, read_rendered_file, render, LARGE_PHOTO_COUNT)


def test_file_that_is_spooled_to_disk_arrives_whole():
    content = bytes(range(256)) * (MAX_BUFFERED_BYTE_COUNT // 256 + 1)

    chunks, byte_count = render_within_limits(lambda: content, LARGE_PHOTO_COUNT)

    assert (b"".join(chunks) == content, byte_count) == (True, len(content))


def test_large_documents_are_rendered_by_one_thread():
    with ThreadPoolExecutor(4) as executor:
        futures = [submit_large_document(executor, lambda: b"%d" % get_ident()) for _ in range(4)]

    assert len({future.result() for future in futures}) == 1


def test_small_document_does_not_wait_for_large_one():
    large_started, small_finished = Event(), Event()

    def render_large_document():
        large_started.set()
        return b"finished last" if small_finished.wait(TIMEOUT_SECONDS) else b"timed out"

    with ThreadPoolExecutor(1) as executor:
        future = submit_large_document(executor, render_large_document)
        large_started.wait(TIMEOUT_SECONDS)
        read_rendered_file(lambda: b"small", MAX_SMALL_PHOTO_COUNT)
        small_finished.set()

    assert future.result() == b"finished last"
