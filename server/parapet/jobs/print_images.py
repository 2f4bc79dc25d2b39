"""Scales an uploaded photo for PDFs, so that a report's first download does not have to."""

from parapet.jobs.queue import ClaimedJob, register_job_handler
from parapet.services.media_storage import get_media_path


def create_print_image(job: ClaimedJob) -> None:
    get_media_path(job.payload["photoId"], "print")


register_job_handler("print_image", create_print_image, max_attempt_count=2)
