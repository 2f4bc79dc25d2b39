import pytest

from parapet.catalog import LIMITS
from parapet.models import Job
from tests.media.test_upload_parts import send_part
from tests.support.assertions import assert_error
from tests.support.factories import build_photo, count_rows, sign_in
from tests.support.files import build_recording

TRANSCRIPT = "La junta está abierta, 6 ft al este de RTU-3."
RECORDING = build_recording()


def upload_whole(client, record):
    return client.upload(record, RECORDING)


def upload_in_parts(client, record):
    send_part(client, record, 0, 100, content=RECORDING)
    return send_part(client, record, 100, content=RECORDING)


def get_result(response):
    voice_note = response.json["voiceNote"]
    return voice_note["transcriptState"], voice_note["transcript"]


@pytest.fixture
def record(project):
    return build_photo(project, mediaType="voice_note")


@pytest.fixture
def author(inspector):
    return sign_in(inspector)


@pytest.mark.parametrize("upload_recording", [upload_whole, upload_in_parts])
def test_phone_transcript_is_stored_without_a_job(author, record, upload_recording):
    response = upload_recording(author, record | {"transcript": TRANSCRIPT})

    assert get_result(response) == ("done", TRANSCRIPT)
    assert count_rows(Job) == 0


@pytest.mark.parametrize("fields", [{}, {"transcript": ""}, {"transcript": " \n"}])
def test_server_transcribes_without_a_phone_transcript(author, record, fields):
    response = upload_whole(author, record | fields)

    assert get_result(response) == ("pending", None)
    assert count_rows(Job) == 1


def test_repeated_upload_keeps_the_first_transcript(author, record):
    upload_whole(author, record | {"transcript": TRANSCRIPT})

    response = upload_whole(author, record | {"transcript": "Another text."})

    assert get_result(response) == ("done", TRANSCRIPT)


def test_longest_transcript_is_accepted(author, record):
    transcript = "屋" * LIMITS["maxTranscriptLength"]

    response = upload_whole(author, record | {"transcript": transcript})

    assert get_result(response) == ("done", transcript)


def test_transcript_over_the_limit_is_rejected(author, record):
    transcript = "a" * (LIMITS["maxTranscriptLength"] + 1)

    response = upload_whole(author, record | {"transcript": transcript})

    assert_error(response, 422, "validation_failed")
