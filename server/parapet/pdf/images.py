"""The JPEG files that a PDF embeds."""

from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from pathlib import Path

from parapet.presentation.report_document import ReportDocument
from parapet.services.media.storage import get_media_path

ImagePaths = dict[str, Path]

THREAD_COUNT = 4


def get_cover_photo_id(document: ReportDocument) -> str | None:
    """Return the author's choice if it is an uploaded photo of the report, else the first one."""
    chosen_id = document.record.get("coverPhotoId")
    uploaded_ids = document.uploaded_photo_ids
    return chosen_id if chosen_id in uploaded_ids else next(iter(uploaded_ids), None)


def load_report_images(document: ReportDocument) -> ImagePaths:
    """Map each uploaded photo's ID to its file. The cover photo gets a larger size.

    Sizes that are not cached yet are derived in threads, because Pillow releases the GIL.
    """
    cover_id = get_cover_photo_id(document)
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        futures = {
            photo_id: executor.submit(
                copy_context().run,
                get_media_path,
                photo_id,
                "preview" if photo_id == cover_id else "print",
            )
            for photo_id in document.uploaded_photo_ids
        }
    return {photo_id: future.result() for photo_id, future in futures.items()}
