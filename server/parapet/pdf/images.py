"""The JPEG files that a PDF embeds."""

from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from pathlib import Path

from parapet.presentation.content.blocks import Content
from parapet.presentation.report_document import ReportDocument
from parapet.services.media.storage import get_media_path

ImagePaths = dict[str, Path]

THREAD_COUNT = 4


def load_report_images(document: ReportDocument, content: Content) -> ImagePaths:
    """Map each uploaded photo's ID to its file. The cover and the background get a larger size.

    Sizes that are not cached yet are derived in threads, because Pillow releases the GIL.
    """
    sizes = dict.fromkeys(document.uploaded_photo_ids, "print")
    if content.cover and content.cover.photo:
        sizes[content.cover.photo.id] = "preview"
    if document.roof and document.roof["background"]:
        sizes[document.roof["background"]["photoId"]] = "preview"
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        futures = {
            photo_id: executor.submit(copy_context().run, get_media_path, photo_id, size)
            for photo_id, size in sizes.items()
        }
    return {photo_id: future.result() for photo_id, future in futures.items()}
