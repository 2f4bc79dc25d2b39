"""The JPEG files that a PDF embeds."""

from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from pathlib import Path

from parapet.presentation.report_document import ReportDocument
from parapet.services.media.storage import get_media_path

ImagePaths = dict[str, Path]

THREAD_COUNT = 4


def load_report_images(document: ReportDocument) -> ImagePaths:
    """Map each uploaded photo's ID to its file. The first, the cover photo, gets a larger size.

    Sizes that are not cached yet are derived in threads, because Pillow releases the GIL.
    """
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        futures = {
            photo_id: executor.submit(
                copy_context().run, get_media_path, photo_id, "print" if index else "preview"
            )
            for index, photo_id in enumerate(document.uploaded_photo_ids)
        }
    return {photo_id: future.result() for photo_id, future in futures.items()}
