"""Scales an uploaded photo for PDFs, so that a report's first download does not have to."""

from parapet.jobs.queue import ClaimedJob, register_job_handler
from parapet.services.media.storage import get_media_path


def create_print_images(job: ClaimedJob) -> None:
    # Any photo can become a cover, which embeds the preview. The app's report view loads it too.
    for size in ("print", "preview"):
        get_media_path(job.payload["photoId"], size)


register_job_handler("print_image", create_print_images, max_attempt_count=2)
