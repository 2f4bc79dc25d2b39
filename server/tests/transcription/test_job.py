from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from sqlalchemy import select

from parapet.clock import get_now
from parapet.jobs.queue import LEASE_DURATION
from parapet.jobs.transcription import MAX_ATTEMPT_COUNT
from parapet.models import Job, db
from parapet.transcription.audio import read_samples
from parapet.transcription.transcriber import Transcript
from tests.support.factories import create_report, create_voice_note, run_due_jobs, sign_in
from tests.support.samples import DEMO_RECORDING_PATH
from tests.transcription.recordings import write_recording

TRANSCRIPT = Transcript("done", "Open lap.")


@pytest.fixture
def transcribe_recording(app):
    """The method of a fake transcriber."""
    app.extensions["transcriber"] = Mock(**{"transcribe_recording.return_value": TRANSCRIPT})
    return app.extensions["transcriber"].transcribe_recording


def get_result(user, voice_note):
    reply = sign_in(user).get(f"/voice/{voice_note.id}").json
    return reply["transcriptState"], reply["transcript"]


def test_voice_note_is_pending_until_the_job_runs(inspector, project):
    voice_note = create_voice_note(inspector, project)

    assert get_result(inspector, voice_note) == ("pending", None)


def test_job_stores_the_transcript(transcribe_recording, inspector, project):
    voice_note = create_voice_note(inspector, project)

    run_due_jobs()

    assert get_result(inspector, voice_note) == ("done", "Open lap.")


def test_transcript_is_pulled_without_changing_the_report(transcribe_recording, inspector, project):
    voice_note = create_voice_note(inspector, project)
    create_report(inspector, project, voiceNoteIds=[str(voice_note.id)])
    client = sign_in(inspector)
    cursor = client.get(f"/sync?projectId={project.id}&since=0").json["cursor"]

    run_due_jobs()

    changes = client.get(f"/sync?projectId={project.id}&since={cursor}").json
    assert [record["transcript"] for record in changes["voiceNotes"]] == ["Open lap."]
    assert changes["inspections"] == []


def test_progress_renews_the_lease(transcribe_recording, inspector, project):
    create_voice_note(inspector, project)
    progress_time = get_now() + timedelta(minutes=10)
    lease_ends = []

    def report_progress_later(_path, on_progress):
        with time_machine.travel(progress_time, tick=False):
            on_progress()
        lease_ends.append(db.session.scalar(select(Job.run_at)))
        return TRANSCRIPT

    transcribe_recording.side_effect = report_progress_later

    run_due_jobs()

    assert lease_ends == [progress_time + LEASE_DURATION]


def test_voice_note_fails_after_the_last_attempt(transcribe_recording, inspector, project):
    transcribe_recording.side_effect = RuntimeError("decoder crashed")
    voice_note = create_voice_note(inspector, project)

    for hours in range(1, MAX_ATTEMPT_COUNT + 1):
        with time_machine.travel(get_now() + timedelta(hours=hours)):
            run_due_jobs()

    assert get_result(inspector, voice_note) == ("failed", None)


def test_silent_recording_ends_as_silent(inspector, project):
    voice_note = create_voice_note(inspector, project)

    run_due_jobs()

    assert get_result(inspector, voice_note) == ("silent", None)


def test_intact_container_with_corrupt_packets_ends_as_failed(inspector, project, tmp_path):
    path = write_recording(tmp_path / "recording.m4a", read_samples(DEMO_RECORDING_PATH))
    content = bytearray(path.read_bytes())
    start_index, end_index = content.index(b"mdat") + 4, content.rindex(b"moov") - 4
    content[start_index:end_index] = bytes(end_index - start_index)
    voice_note = create_voice_note(inspector, project, bytes(content))

    run_due_jobs()

    assert get_result(inspector, voice_note) == ("failed", None)


def test_phone_recording_cut_off_by_a_crash_is_accepted(inspector, project, tmp_path):
    path = write_recording(tmp_path / "recording.aac", read_samples(DEMO_RECORDING_PATH))

    voice_note = create_voice_note(inspector, project, path.read_bytes()[:-50])

    assert (voice_note.content_type, voice_note.duration_sec) == ("audio/aac", 8)
