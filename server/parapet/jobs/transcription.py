from uuid import UUID

from flask import current_app

from parapet.jobs.queue import ClaimedJob, register_job_handler
from parapet.models import Media, db
from parapet.services.media.storage import get_media_path
from parapet.services.sync.changes import record_project_change
from parapet.transcription.transcriber import Transcriber, Transcript

MAX_ATTEMPT_COUNT = 3


def transcribe_voice_note(job: ClaimedJob) -> None:
    transcriber: Transcriber = current_app.extensions["transcriber"]
    path = get_media_path(job.payload["voiceNoteId"])
    _store_transcript(job, transcriber.transcribe_recording(path, on_progress=job.renew_lease))


def mark_transcription_failed(job: ClaimedJob) -> None:
    _store_transcript(job, Transcript("failed"))


def _store_transcript(job: ClaimedJob, transcript: Transcript) -> None:
    voice_note = db.session.get_one(Media, UUID(job.payload["voiceNoteId"]))
    assert voice_note.project_id is not None  # Only a screenshot has no project.
    voice_note.change_sequence = record_project_change(voice_note.project_id)
    voice_note.transcript_state = transcript.state
    voice_note.transcript = transcript.text


register_job_handler(
    "transcription", transcribe_voice_note, mark_transcription_failed, MAX_ATTEMPT_COUNT
)
