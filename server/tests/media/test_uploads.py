import errno
import hashlib
import os
import shutil
from functools import partial
from io import BytesIO

import av
import pytest
from sqlalchemy import select

from parapet.models import Job, Media, db
from parapet.services.media import uploads
from tests.support.assertions import assert_error, capture_stored_state
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_photo,
    count_rows,
    create_photo,
    create_screenshot,
    create_voice_note,
    sign_in,
)
from tests.support.files import build_image, build_recording


def raise_disk_full(*_arguments):
    raise OSError(errno.ENOSPC, "No space left on device")


def compress_recording(content, container_format, codec):
    output = BytesIO()
    with av.open(BytesIO(content)) as source, av.open(output, "w", container_format) as target:
        stream = target.add_stream(codec, rate=48_000)
        for frame in [*source.decode(audio=0), None]:
            target.mux(stream.encode(frame))
    return output.getvalue()


def test_upload_stores_position_time_and_hash(project, inspector):
    content = build_image()
    record = build_photo(project, headingDeg=271.5, isLocationMocked=True, source="library")

    photo = sign_in(inspector).upload(record, content).json["photo"]

    assert record.items() <= photo.items()
    assert photo["sha256"] == hashlib.sha256(content).hexdigest()
    assert (photo["authorId"], photo["width"], photo["height"]) == (str(inspector.id), 640, 480)


@pytest.mark.parametrize("empty_value", [None, ""])
def test_photo_without_location_or_date_keeps_nulls(project, inspector, empty_value):
    keys = ["lat", "lng", "accuracyM", "takenAt"]
    record = build_photo(project, **dict.fromkeys(keys, empty_value))

    photo = sign_in(inspector).upload(record, build_image()).json["photo"]

    assert [photo[key] for key in keys] == [None] * 4


def test_retry_after_lost_reply_yields_one_row_and_the_same_reply(project, inspector):
    client, record = sign_in(inspector), build_photo(project)

    replies = [client.upload(record, build_image()).json for _ in range(2)]

    assert replies[0]["remoteKey"] and replies[0] == replies[1]
    assert (count_rows(Media), project.change_sequence) == (1, 1)


def test_stored_bytes_never_change(project, inspector):
    client, record, content = sign_in(inspector), build_photo(project), build_image(color="red")
    client.upload(record, content)

    client.upload(record, build_image(color="blue"))

    assert client.get(f"/media/{record['id']}?size=full").data == content


def test_concurrent_uploads_of_one_id_agree_with_the_stored_file(project, inspector):
    record = build_photo(project)
    contents = [build_image(color=color) for color in ("red", "green", "blue")]

    responses = run_concurrently(
        *[partial(sign_in(inspector).upload, record, content) for content in contents]
    )

    stored_hash = hashlib.sha256(sign_in(inspector).get(f"/media/{record['id']}").data).hexdigest()
    assert [response.json["photo"]["sha256"] for response in responses] == [stored_hash] * 3


def test_only_the_author_attaches_a_file(project, inspector, admin):
    photo = create_photo(inspector, project, is_uploaded=False)

    response = sign_in(admin).upload(build_photo(project, id=str(photo.id)), build_image())

    assert_error(response, 403, "forbidden")


def test_full_disk_gets_503_and_stores_nothing(project, inspector, monkeypatch):
    client = sign_in(inspector)
    initial_state = capture_stored_state()
    monkeypatch.setattr(os, "fsync", raise_disk_full)

    assert_error(client.upload(build_photo(project), build_image()), 503, "unavailable")
    assert capture_stored_state() == initial_state


def test_retry_succeeds_after_failure_between_file_and_commit(project, inspector, monkeypatch):
    client, record, content = sign_in(inspector), build_photo(project), build_image(color="red")
    with monkeypatch.context() as patches:
        patches.setattr(uploads, "lock_completed_inspections", raise_disk_full)
        assert_error(client.upload(record, build_image(color="blue")), 503, "unavailable")

    client.upload(record, content)

    assert client.get(f"/media/{record['id']}").data == content


def test_deleted_thumbnail_is_recreated(app, project, inspector):
    client = sign_in(inspector)
    path = f"/media/{create_photo(inspector, project).id}?size=thumbnail"
    thumbnail = client.get(path).data

    shutil.rmtree(app.config["MEDIA_DIRECTORY"] / "derived")

    assert client.get(path).data == thumbnail


def test_download_is_privately_cacheable(project, inspector):
    client, path = sign_in(inspector), f"/media/{create_photo(inspector, project).id}?size=preview"

    response = client.get(path)

    assert response.cache_control.private and not response.cache_control.public
    assert client.get(path, headers={"If-None-Match": response.headers["ETag"]}).status_code == 304


def test_voice_note_is_measured_and_queued_for_transcription_once(project, inspector):
    client, record = sign_in(inspector), build_photo(project, mediaType="voice_note")

    client.upload(record, build_recording(3))
    voice_note = client.upload(record, build_recording(3)).json["voiceNote"]

    assert (voice_note["durationSec"], voice_note["transcriptState"]) == (3, "pending")
    assert db.session.scalars(select(Job.payload)).all() == [{"voiceNoteId": record["id"]}]


@pytest.mark.parametrize(
    ("container_format", "codec", "expected_type"),
    [("mp4", "aac", "audio/mp4"), ("adts", "aac", "audio/aac"), ("webm", "libopus", "audio/webm")],
)
def test_compressed_recording_is_measured_and_typed_by_content(
    project, inspector, container_format, codec, expected_type
):
    voice_note = create_voice_note(
        inspector, project, compress_recording(build_recording(3), container_format, codec)
    )

    assert (voice_note.duration_sec, voice_note.content_type) == (3, expected_type)


def test_voice_note_supports_range_requests(project, inspector):
    voice_note = create_voice_note(inspector, project)

    response = sign_in(inspector).get(f"/media/{voice_note.id}", headers={"Range": "bytes=0-3"})

    assert (response.status_code, response.mimetype, response.data) == (206, "audio/wav", b"RIFF")


@pytest.mark.parametrize("size", ["thumbnail", "stamped"])
def test_voice_note_has_no_image_sizes(project, inspector, size):
    voice_note = create_voice_note(inspector, project)

    assert_error(
        sign_in(inspector).get(f"/media/{voice_note.id}?size={size}"), 422, "validation_failed"
    )


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"not audio",
        build_image(),
        build_recording(0),
        b"ffconcat version 1.0\nfile other.wav\n",
    ],
    ids=["empty", "text", "image", "no-samples", "playlist"],
)
def test_voice_note_that_is_not_audio_stores_nothing(project, inspector, content):
    client = sign_in(inspector)
    initial_state = capture_stored_state()

    response = client.upload(build_photo(project, mediaType="voice_note"), content)

    assert_error(response, 415, "unsupported_media")
    assert capture_stored_state() == initial_state


def test_only_admins_see_a_screenshot(admin, viewer):
    path = f"/media/{create_screenshot(viewer).id}"

    assert sign_in(admin).get(path).status_code == 200
    assert_error(sign_in(viewer).get(path), 404, "not_found")


def test_screenshot_never_enters_a_project(project, viewer):
    sign_in(viewer).upload(build_photo(project, mediaType="screenshot"), build_image())

    assert db.session.scalars(select(Media.project_id)).all() == [None]
